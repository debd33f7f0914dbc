import {useTranslation} from 'react-i18next';
import {useForm} from './FormContext';
import {isShown, isWithin} from './paths';

/**
 * Draws one object of the record. A field is {name, Input, label?, hint?, when?(parent, record),
 * empty?}, with whatever else its Input reads. `label` and `hint` are string keys, and `empty` is
 * saved in place of null while the field is not shown.
 */
const Fields = ({fields, value: parent, path: prefix}) => {
  const {t} = useTranslation();
  const {record, problems, set} = useForm();
  return fields
    .filter(field => isShown(field, parent, record))
    .map(field => {
      const {name, Input, label = `editor.fields.${name}`, hint} = field;
      const path = prefix ? `${prefix}.${name}` : name;
      const error = problems
        .filter(one =>
          field.fields ? one.field === path : isWithin(one.field, path),
        )
        .map(one => one.message)
        .join(' ');
      return (
        <Input
          key={name}
          field={field}
          path={path}
          parent={parent}
          labels={{
            label: t(label),
            hint: hint && t(hint),
            error: error || null,
          }}
          value={parent[name]}
          onChange={value => set(path, value)}
        />
      );
    });
};

export default Fields;
