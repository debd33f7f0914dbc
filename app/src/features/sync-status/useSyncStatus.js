import {useTranslation} from 'react-i18next';
import {errorText} from '../../services/i18n';
import {useSync, useUnsentCount} from '../../store/sync';

/** () → {text, kind, icon, isTrouble}: how this device stands with the server. */
export const useSyncStatus = () => {
  const {t} = useTranslation();
  const online = useSync(state => state.online);
  const error = useSync(state => state.error);
  const count = useUnsentCount();
  const queue = count > 0 ? t('sync.unsent', {count}) : '';

  if (!online) {
    return {
      text: `${t('sync.offline')} ${queue}`.trim(),
      kind: 'info',
      icon: 'cloud-off',
      isTrouble: true,
    };
  }
  if (error && error.code !== 'offline') {
    return {
      text: `${t('sync.failed')} ${errorText(error)} ${queue}`.trim(),
      kind: 'warning',
      isTrouble: true,
    };
  }
  return count > 0
    ? {text: queue, kind: 'info', icon: 'upload-cloud'}
    : {text: t('sync.done'), kind: 'success'};
};
