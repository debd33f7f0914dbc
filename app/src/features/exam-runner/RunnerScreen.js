import {EXAMS} from '@exam-prep/core/exams';
import {useEffect, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  LeaveGuard,
  Loading,
  Notice,
  Screen,
  useStayAwake,
} from '../../components';
import {readPaper, runClock, useSitting, useSittings} from '../attempts';
import {PaperContext} from './PaperContext';
import RunnerPage from './RunnerPage';

const TICK_MS = 250;

const RunnerScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const attemptId = route.params?.attemptId;
  const isLoaded = useSittings(state => state.isLoaded);
  const sitting = useSitting(attemptId);
  const isOpen = sitting?.state === 'in_progress';
  const [{paper, error}, setPaper] = useState({});

  // Minutes of listening pass without a touch.
  useStayAwake('exam');

  useEffect(() => {
    readPaper(attemptId).then(
      stored => setPaper({paper: stored}),
      failure => setPaper({error: failure}),
    );
    runClock(attemptId);
    const timer = setInterval(() => runClock(attemptId), TICK_MS);
    return () => clearInterval(timer);
  }, [attemptId]);

  useEffect(() => {
    if (isLoaded && !isOpen) {
      navigation.replace('ExamResults', {attemptId});
    }
  }, [isLoaded, isOpen, navigation, attemptId]);

  const lang = EXAMS[sitting?.exam]?.lang;
  const isAided = !sitting?.timed;
  const context = useMemo(
    () => ({attemptId, lang, isAided, translatesInto: () => isAided}),
    [attemptId, lang, isAided],
  );

  if (!isOpen || !paper) {
    return <Screen>{error ? <Notice error={error} /> : <Loading />}</Screen>;
  }
  return (
    <PaperContext value={context}>
      <RunnerPage
        key={`${sitting.stage}/${sitting.page}`}
        sitting={sitting}
        paper={paper}
      />
      <LeaveGuard
        when
        danger={false}
        title={t('exams.leave.title')}
        text={t(sitting.timed ? 'exams.leave.timed' : 'exams.leave.untimed')}
        confirmLabel={t('exams.leave.confirm')}
        cancelLabel={t('exams.leave.stay')}
      />
    </PaperContext>
  );
};

export default RunnerScreen;
