import {useTranslation} from 'react-i18next';
import {Dialog, Notice, Panel, Remote, Text, useTask} from '../../components';
import {setAiConsent} from '../../store/profile';
import {useAiStatus} from './useAiStatus';

const SHARED = ['messages', 'answers', 'profile'];

/** Says what goes to which host, and records the learner's answer on the server. */
const ConsentSheet = ({onAccepted, onDeclined}) => {
  const {t} = useTranslation();
  // Never a stored answer: the learner agrees to the hosts of today.
  const status = useAiStatus({keep: false});
  const accept = useTask(async () => {
    await setAiConsent(true);
    onAccepted?.();
  });

  const hostsText = ({chatHost, transcriptionHost}) => {
    const hosts = [...new Set([chatHost, transcriptionHost])]
      .filter(Boolean)
      .join(', ');
    return hosts ? t('consent.hosts', {hosts}) : t('consent.noProvider');
  };
  return (
    <Dialog
      title={t('consent.title')}
      confirmLabel={t('consent.accept')}
      cancelLabel={t('consent.decline')}
      busy={accept.busy || !(status.data || status.error)}
      onConfirm={status.data ? accept.run : status.reload}
      onCancel={onDeclined}>
      <Remote state={status}>{data => <Text>{hostsText(data)}</Text>}</Remote>
      <Panel>
        {SHARED.map(item => (
          <Text key={item}>{t(`consent.${item}`)}</Text>
        ))}
      </Panel>
      {status.data?.isFake && (
        <Notice kind="warning" text={t('consent.fake')} />
      )}
      <Text variant="small" tone="muted">
        {t('consent.never')}
      </Text>
      <Notice error={accept.error} />
    </Dialog>
  );
};

export default ConsentSheet;
