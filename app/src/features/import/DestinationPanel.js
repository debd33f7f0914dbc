import {deckNameProblem} from '@exam-prep/core';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Field, LanguageSelect, Panel, Select} from '../../components';
import {errorText} from '../../services/i18n';
import {DeckPicker} from '../deck-forms';
import {DECKS_OF_FILE, NEW_DECK} from './useDestination';

const DestinationPanel = ({destination}) => {
  const {t} = useTranslation();
  const [picking, setPicking] = useState(false);
  const {deck, byDeck, namesDecks, fields, setField} = destination;
  const nameProblem = deckNameProblem(fields.name);
  const pick = choice => {
    destination.choose(choice);
    setPicking(false);
  };
  return (
    <Panel>
      <Select
        label={t('import.destination')}
        text={deck?.name ?? t(byDeck ? 'import.decksOfFile' : 'study.newDeck')}
        onPress={() => setPicking(true)}
      />
      {!deck && !byDeck && (
        <Field
          label={t('deckForm.name')}
          error={nameProblem && errorText({code: nameProblem})}
          value={fields.name}
          onChangeText={name => setField('name', name)}
        />
      )}
      {!deck &&
        !(byDeck && destination.namesLanguages) &&
        ['frontLang', 'backLang'].map(side => (
          <LanguageSelect
            key={side}
            label={t(`deckForm.${side}`)}
            value={fields[side]}
            onChange={code => setField(side, code)}
          />
        ))}
      {picking && (
        <DeckPicker
          value={deck?.id}
          onPick={pick}
          onClose={() => setPicking(false)}>
          <Button
            kind="plain"
            icon="plus"
            label={t('study.newDeck')}
            onPress={() => pick(NEW_DECK)}
          />
          {namesDecks && (
            <Button
              kind="plain"
              icon="layers"
              label={t('import.decksOfFile')}
              onPress={() => pick(DECKS_OF_FILE)}
            />
          )}
        </DeckPicker>
      )}
    </Panel>
  );
};

export default DestinationPanel;
