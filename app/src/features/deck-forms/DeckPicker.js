import {useTranslation} from 'react-i18next';
import {PickerSheet} from '../../components';
import {useCollection} from '../../store/useCollection';

/** A sheet of the learner's decks. It takes PickerSheet's props, and `onPick` gets a deck id. */
const DeckPicker = props => {
  const {t} = useTranslation();
  const options = useCollection(
    collection =>
      collection.decks().map(deck => ({
        value: deck.id,
        label: deck.name,
        detail: t('common.cards', {count: collection.cardCount(deck.id)}),
      })),
    [t],
  );
  return (
    <PickerSheet title={t('deckForm.choose')} options={options} {...props} />
  );
};

export default DeckPicker;
