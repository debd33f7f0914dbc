import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Text} from '../../components';
import {errorText} from '../../services/i18n';
import {useCollectionStore} from '../../store/collection';
import {syncNow, useSync} from '../../store/sync';
import {showError} from '../../store/toast';
import SyncStatus from './SyncStatus';

const dismissRefused = () =>
  useCollectionStore.getState().device.dismissRefused().catch(showError);

const SyncPanel = () => {
  const {t} = useTranslation();
  const syncing = useSync(state => state.syncing);
  const refused = useCollectionStore(state => state.refused);
  const nameOf = record =>
    record.name ??
    (record.front ? `${record.front} — ${record.back}` : t('sync.aRating'));

  return (
    <Panel>
      <Text variant="heading">{t('sync.title')}</Text>
      <SyncStatus />
      {refused.length > 0 && (
        <Notice kind="warning" text={t('sync.refused')}>
          {refused.map((refusal, index) => (
            <Text key={index} selectable variant="small">
              {nameOf(refusal.record)}: {errorText(refusal)}
            </Text>
          ))}
          <Button
            kind="plain"
            label={t('common.dismiss')}
            onPress={dismissRefused}
          />
        </Notice>
      )}
      <Button
        kind="plain"
        icon="refresh-cw"
        label={t('sync.now')}
        busy={syncing}
        onPress={syncNow}
      />
    </Panel>
  );
};

export default SyncPanel;
