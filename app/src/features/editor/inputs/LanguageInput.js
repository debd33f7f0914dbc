import {LanguageSelect} from '../../../components';

const LanguageInput = ({labels, value, onChange}) => (
  <LanguageSelect {...labels} value={value} onChange={onChange} />
);

export default LanguageInput;
