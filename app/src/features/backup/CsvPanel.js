import {IMPORT_LIMITS, cardsToCsv} from '@exam-prep/core/import';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Text} from '../../components';
import {getCollection} from '../../store/collection';
import {useCollection} from '../../store/useCollection';
import {DeckSelect} from '../decks';
import {useExport} from './useExport';

const CsvPanel = () => {
  const {t} = useTranslation();
  const [deckId, setDeckId] = useState();
  const deck = useCollection(collection => collection.deck(deckId), [deckId]);
  const count = useCollection(
    collection => collection.cardCount(deck?.id),
    [deck],
  );
  const save = useExport(deck?.name ?? 'exam prep cards', 'csv', () =>
    cardsToCsv(getCollection(), deck?.id),
  );
  return (
    <Panel>
      <Text variant="heading">{t('backup.csvTitle')}</Text>
      <Text tone="muted">{t('backup.csvText')}</Text>
      <DeckSelect
        label={t('cardForm.deck')}
        text={deck?.name ?? t('backup.allDecks')}
        value={deck?.id}
        others={[{label: t('backup.allDecks'), icon: 'layers'}]}
        onChange={setDeckId}
      />
      {count > IMPORT_LIMITS.rows && (
        <Notice kind="warning" text={t('backup.csvLarge')} />
      )}
      <Notice error={save.error} />
      <Button
        kind="plain"
        icon="upload"
        label={t('backup.csv')}
        busy={save.busy}
        onPress={save.run}
      />
    </Panel>
  );
};

export default CsvPanel;
