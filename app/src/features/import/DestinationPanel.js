import {deckNameProblem} from '@exam-prep/core';
import {useTranslation} from 'react-i18next';
import {Field, LanguageSelect, Panel} from '../../components';
import {errorText} from '../../services/i18n';
import {DeckSelect} from '../decks';
import {DECKS_OF_FILE, NEW_DECK} from './useDestination';

const DestinationPanel = ({destination}) => {
  const {t} = useTranslation();
  const {deck, byDeck, namesDecks, fields, setField} = destination;
  const nameProblem = deckNameProblem(fields.name);
  const newDeck = {value: NEW_DECK, label: t('study.newDeck'), icon: 'plus'};
  const decksOfFile = {
    value: DECKS_OF_FILE,
    label: t('import.decksOfFile'),
    icon: 'layers',
  };
  return (
    <Panel>
      <DeckSelect
        label={t('import.destination')}
        text={deck?.name ?? (byDeck ? decksOfFile : newDeck).label}
        value={deck?.id}
        others={namesDecks ? [newDeck, decksOfFile] : [newDeck]}
        onChange={destination.choose}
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
    </Panel>
  );
};

export default DestinationPanel;
