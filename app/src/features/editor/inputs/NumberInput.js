import {parseNumber} from '@exam-prep/core';
import {Field} from '../../../components';

/** Text that is no whole number stays as typed, and is reported on saving. */
const NumberInput = ({field, labels, value, onChange}) => {
  const change = text => {
    const number = /[.,]/.test(text) ? NaN : parseNumber(text);
    const empty = field.optional ? undefined : null;
    onChange(Number.isSafeInteger(number) ? number : text || empty);
  };
  return (
    <Field
      {...labels}
      inputMode="numeric"
      value={String(value ?? '')}
      onChangeText={change}
    />
  );
};

export default NumberInput;
