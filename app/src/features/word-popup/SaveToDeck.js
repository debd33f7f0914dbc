import DeckSelect from './DeckSelect';
import SaveButton from './SaveButton';
import {useSaving} from './useSaving';

/** Saves a card in one tap, to a deck that can be changed first. Its other props are those of `useSaving`. */
const SaveToDeck = ({label, ...props}) => {
  const saving = useSaving(props);
  return (
    <SaveButton label={label} saving={saving}>
      <DeckSelect hideLabel saving={saving} />
    </SaveButton>
  );
};

export default SaveToDeck;
