import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Chip, Labelled, PickerSheet, Row} from '../../../components';
import {useForm} from '../FormContext';

/** The grammar guide's rules that a sentence shows. Pressing one takes it off. */
const RulesInput = ({labels, value, onChange}) => {
  const {t, i18n} = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const options = useForm().choices.rules.map(({id, titles}) => ({
    value: id,
    label: titles[i18n.language],
  }));
  const add = id => {
    setOpen(false);
    onChange([...value, id]);
  };
  return (
    <Labelled {...labels}>
      <Row>
        {value.map(id => (
          <Chip
            key={id}
            selected
            role="checkbox"
            label={options.find(one => one.value === id)?.label ?? id}
            onPress={() => onChange(value.filter(other => other !== id))}
          />
        ))}
        <Button
          kind="plain"
          icon="plus"
          label={t('editor.add')}
          aria-label={`${t('editor.add')}: ${labels.label}`}
          onPress={() => setOpen(true)}
        />
      </Row>
      {isOpen && (
        <PickerSheet
          title={labels.label}
          options={options.filter(one => !value.includes(one.value))}
          onPick={add}
          onClose={() => setOpen(false)}
        />
      )}
    </Labelled>
  );
};

export default RulesInput;
