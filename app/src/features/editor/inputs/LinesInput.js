import {Field} from '../../../components';

/** A list of texts in one box, split at the field's `separator`. */
const LinesInput = ({field, labels, value, onChange}) => {
  const {separator = '\n', lines = 4} = field;
  return (
    <Field
      {...labels}
      lines={lines}
      value={value?.join(separator) ?? ''}
      onChangeText={text => onChange(text ? text.split(separator) : [])}
    />
  );
};

export default LinesInput;
