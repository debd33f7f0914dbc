import {useState} from 'react';
import {Button, Select} from '../../components';
import {DeckPicker} from '../deck-forms';

/** A field for one of the learner's decks, or for one of `others`, each {value, label, icon}. */
const DeckSelect = ({label, text, value, others, onChange}) => {
  const [open, setOpen] = useState(false);
  const pick = choice => {
    setOpen(false);
    onChange(choice);
  };
  return (
    <>
      <Select label={label} text={text} onPress={() => setOpen(true)} />
      {open && (
        <DeckPicker value={value} onPick={pick} onClose={() => setOpen(false)}>
          {others.map(other => (
            <Button
              key={other.label}
              kind="plain"
              icon={other.icon}
              label={other.label}
              onPress={() => pick(other.value)}
            />
          ))}
        </DeckPicker>
      )}
    </>
  );
};

export default DeckSelect;
