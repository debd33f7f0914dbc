import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {errorText} from '../../services/i18n';
import {hasFailed, useSync, useUnsentCount} from '../../store/sync';

/** How this device stands with the server. */
const SyncStatus = () => {
  const {t} = useTranslation();
  const online = useSync(state => state.online);
  const error = useSync(state => hasFailed(state) && state.error);
  const count = useUnsentCount();
  const queue = count > 0 ? t('sync.unsent', {count}) : '';

  if (!online) {
    return (
      <Notice icon="cloud-off" text={`${t('sync.offline')} ${queue}`.trim()} />
    );
  }
  if (error) {
    return (
      <Notice
        kind="warning"
        text={`${t('sync.failed')} ${errorText(error)} ${queue}`.trim()}
      />
    );
  }
  return count > 0 ? (
    <Notice icon="upload-cloud" text={queue} />
  ) : (
    <Notice kind="success" text={t('sync.done')} />
  );
};

export default SyncStatus;
