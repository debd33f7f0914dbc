import {useController} from 'react-hook-form';
import {errorText} from '../services/i18n';
import Field from './Field';

/** A Field in a react-hook-form. `problem(value)` is one of core's checks, and errors are its codes. */
const FormField = ({control, name, problem, ...rest}) => {
  const {field, fieldState} = useController({
    control,
    name,
    rules: {validate: value => problem?.(value) ?? true},
  });
  return (
    <Field
      ref={field.ref}
      value={field.value}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error && errorText({code: fieldState.error.message})}
      {...rest}
    />
  );
};

export default FormField;
