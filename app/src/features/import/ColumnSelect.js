import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {PickerSheet, Select} from '../../components';

const SAMPLE_LENGTH = 60;

/** One of a table's `columns`, by index. With `optional`, null stands for none. */
const ColumnSelect = ({label, columns, optional, value, onChange}) => {
  const {t} = useTranslation();
  const [open, setOpen] = useState(false);
  const options = [
    ...(optional ? [{value: null, label: t('import.noColumn')}] : []),
    ...columns.map(({index, name, sample}) => ({
      value: index,
      label:
        name?.slice(0, SAMPLE_LENGTH) ?? t('import.column', {n: index + 1}),
      detail: sample.slice(0, SAMPLE_LENGTH),
    })),
  ];
  const pick = index => {
    setOpen(false);
    onChange(index);
  };
  return (
    <>
      <Select
        label={label}
        text={
          options.find(option => option.value === value)?.label ??
          t('import.noColumn')
        }
        onPress={() => setOpen(true)}
      />
      {open && (
        <PickerSheet
          title={label}
          options={options}
          value={value}
          onPick={pick}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  );
};

export default ColumnSelect;
