import {useTranslation} from 'react-i18next';
import {EmptyState, Remote} from '../../components';
import {getAttempt} from '../../services/api/exams';
import {refreshProfile} from '../../store/profile';
import {useRemote} from '../../store/useRemote';
import ResultsList from './ResultsList';

const fetchResults = async attemptId => {
  const results = await getAttempt(attemptId);
  // A failure has returned its unit, perhaps since the quota was last read.
  if (results.feedback.some(({status}) => status === 'failed')) {
    await refreshProfile();
  }
  return results;
};

const StoredResults = ({attemptId}) => {
  const {t} = useTranslation();
  const state = useRemote(`attempt/${attemptId}`, () =>
    fetchResults(attemptId),
  );
  return (
    <Remote state={state}>
      {data =>
        data.attempt.state === 'in_progress' ? (
          <EmptyState
            icon="clock"
            title={t('exams.results.open')}
            text={t('exams.results.openElsewhere')}
          />
        ) : (
          <ResultsList data={data} reload={state.reload} />
        )
      }
    </Remote>
  );
};

export default StoredResults;
