import {useTranslation} from 'react-i18next';
import {EmptyState, Remote} from '../../components';
import {getAttempt} from '../../services/api/exams';
import {useRemote} from '../../store/useRemote';
import ResultsList from './ResultsList';

const StoredResults = ({attemptId}) => {
  const {t} = useTranslation();
  const state = useRemote(`attempt/${attemptId}`, () => getAttempt(attemptId));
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
