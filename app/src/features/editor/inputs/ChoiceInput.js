import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Choice, PickerSheet, Select} from '../../../components';
import {useForm} from '../FormContext';

const MOST_CHIPS = 6;

/** One of the field's `options({parent, record, choices})`, each {value, label}. */
const ChoiceInput = ({field, parent, labels, value = null, onChange}) => {
  const {t} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const options = [
    ...(field.nullable ? [{value: null, label: t('import.noColumn')}] : []),
    ...field.options({...useForm(), parent}),
  ];
  const pick = picked => {
    setOpen(false);
    onChange(picked);
  };
  if (options.length <= MOST_CHIPS) {
    return (
      <Choice {...labels} options={options} value={value} onChange={pick} />
    );
  }
  return (
    <>
      <Select
        {...labels}
        text={options.find(one => one.value === value)?.label ?? '…'}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <PickerSheet
          title={labels.label}
          options={options}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ChoiceInput;
