import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {Loading, Screen} from '../../components';
import {useSitting, useSittings} from '../attempts';
import StoredResults from './StoredResults';
import Submitted from './Submitted';

const ResultsScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const attemptId = route.params?.attemptId;
  const isLoaded = useSittings(state => state.isLoaded);
  const state = useSitting(attemptId)?.state;
  useEffect(() => {
    if (state === 'in_progress') {
      navigation.replace('ExamRunner', {attemptId});
    }
  }, [state, navigation, attemptId]);

  return (
    <Screen title={t('exams.results.title')} scroll={Boolean(state)}>
      {!isLoaded && <Loading />}
      {state === 'submitted' && <Submitted />}
      {isLoaded && !state && <StoredResults attemptId={attemptId} />}
    </Screen>
  );
};

export default ResultsScreen;
