import {useTranslation} from 'react-i18next';
import {
  Button,
  LeaveGuard,
  Notice,
  Screen,
  Text,
  useLeave,
  useTask,
} from '../../components';
import {commit, getCollection} from '../../store/collection';
import {showToast} from '../../store/toast';
import {suggestedLanguages} from '../deck-forms';
import DestinationPanel from './DestinationPanel';
import Preview from './Preview';
import SourcePanel from './SourcePanel';
import {useDestination} from './useDestination';
import {useImport} from './useImport';
import {usePreview} from './usePreview';

const ImportScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const deckId = route.params?.deckId;
  const draft = useImport(getCollection().deck(deckId) ?? suggestedLanguages());
  const destination = useDestination(draft, deckId);
  const preview = usePreview(draft, destination.byDeck, destination.isKnown);
  const [isLeaving, leave] = useLeave();
  const count = preview.cards.length;

  const save = useTask(async () => {
    const changes = await commit(destination.actionFor(preview.cards));
    const added = changes.filter(({type}) => type === 'card');
    const deckIds = [...new Set(added.map(({record}) => record.deckId))];
    showToast(t('import.added', {count: added.length}));
    leave(() =>
      deckIds.length === 1
        ? navigation.popTo('Deck', {deckId: deckIds[0]})
        : navigation.popTo('Tabs', {screen: 'Study'}),
    );
  });

  return (
    <Screen
      title={t('study.import')}
      footer={
        draft.hasSource && (
          <>
            <Notice error={save.error} />
            {preview.skipped.length > 0 && (
              <Text center variant="small" tone="muted">
                {t('import.leftOut', {count: preview.skipped.length})}
              </Text>
            )}
            <Button
              label={t('import.add', {count})}
              busy={save.busy}
              disabled={count === 0 || isLeaving || draft.isStale}
              onPress={save.run}
            />
          </>
        )
      }>
      <SourcePanel draft={draft} />
      {draft.hasSource && (
        <>
          <Preview
            draft={draft}
            preview={preview}
            languages={destination.deck ?? destination.fields}
          />
          {draft.table && <DestinationPanel destination={destination} />}
        </>
      )}
      <LeaveGuard when={draft.pasted.trim() !== '' && !isLeaving} />
    </Screen>
  );
};

export default ImportScreen;
