import {useTranslation} from 'react-i18next';
import NumberInput from './NumberInput';

/** [fewest, most] words. */
const RangeInput = ({field, labels, value, onChange}) => {
  const {t} = useTranslation();
  const range = value ?? [null, null];
  return [labels, {label: t('editor.fields.mostWords')}].map((own, end) => (
    <NumberInput
      key={end}
      field={field}
      labels={own}
      value={range[end]}
      onChange={number => onChange(range.with(end, number))}
    />
  ));
};

export default RangeInput;
