import {Field} from '../../../components';

/** An `optional` text that is emptied leaves the record. */
const TextInput = ({field: {lines, optional}, labels, value, onChange}) => (
  <Field
    {...labels}
    lines={lines}
    value={value ?? ''}
    onChangeText={text => onChange(optional && !text ? undefined : text)}
  />
);

export default TextInput;
