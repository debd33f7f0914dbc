import DeckSelect from './DeckSelect';
import SaveButton from './SaveButton';
import {useSaving} from './useSaving';

/** Saves a card in one tap, to a deck that can be changed first. Its props are those of `useSaving`. */
const SaveToDeck = props => {
  const saving = useSaving(props);
  return (
    <SaveButton saving={saving}>
      <DeckSelect hideLabel saving={saving} />
    </SaveButton>
  );
};

export default SaveToDeck;
