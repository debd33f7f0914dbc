import {overallScore} from '@exam-prep/core/exams';
import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {formatDate, listText} from '../../services/format';
import {bandText, choiceName, percentText} from '../attempts';

const PastAttempt = ({attempt}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {share, band} = overallScore(attempt.results);
  const score =
    share === undefined
      ? band !== null && bandText(attempt.exam, band)
      : percentText(share);
  return (
    <ListRow
      title={choiceName(attempt)}
      detail={listText([
        formatDate(attempt.submittedAt),
        score || t('exams.notScored'),
        attempt.learningMode && t('exams.learning'),
      ])}
      onPress={() =>
        navigation.navigate('ExamResults', {attemptId: attempt.id})
      }
    />
  );
};

export default PastAttempt;
