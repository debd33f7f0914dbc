import {Toggle} from '../../../components';

const ToggleInput = ({labels, value, onChange}) => (
  <Toggle label={labels.label} value={Boolean(value)} onChange={onChange} />
);

export default ToggleInput;
