import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Select} from '../../components';
import {DeckPicker} from '../deck-forms';
import NewDeckDialog from './NewDeckDialog';

const DeckSelect = ({
  saving: {deckId, deckName, chooseDeck, addDeck},
  ...rest
}) => {
  const {t} = useTranslation();
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);
  return (
    <>
      <Select
        label={t('cardForm.deck')}
        text={deckName}
        onPress={() => setSheet('pick')}
        {...rest}
      />
      {sheet && (
        <DeckPicker
          value={deckId}
          footer={
            <Button
              kind="second"
              icon="plus"
              label={t('study.newDeck')}
              onPress={() => setSheet('new')}
            />
          }
          onPick={id => {
            close();
            chooseDeck(id);
          }}
          onClose={close}>
          {sheet === 'new' && (
            <NewDeckDialog
              onCreate={name => addDeck(name).then(close)}
              onClose={() => setSheet('pick')}
            />
          )}
        </DeckPicker>
      )}
    </>
  );
};

export default DeckSelect;
