import {useTranslation} from 'react-i18next';
import {Button, EmptyState, Loading, Notice} from '../../components';
import {syncNow, useSync} from '../../store/sync';

/** An attempt that is over, and still on its way to the server. */
const Submitted = () => {
  const {t} = useTranslation();
  const {online, error, syncing} = useSync();
  return (
    <EmptyState
      icon="check"
      title={t('exams.results.submitted')}
      text={t(online ? 'exams.results.sending' : 'exams.results.queued')}>
      {online && (error ? <Notice error={error} /> : <Loading />)}
      {Boolean(error) && (
        <Button
          kind="second"
          label={t('common.retry')}
          busy={syncing}
          onPress={syncNow}
        />
      )}
    </EmptyState>
  );
};

export default Submitted;
