import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '../../components';
import {colors} from '../../config/theme';
import {useSettings} from '../../store/settings';
import {levelName} from '../attempts';
import {useExam} from './preferences';
import {useProgress} from './useProgress';

/** Home's estimate. A learner who prepares for no exam sees it only once there is one. */
const LevelRow = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const target = useSettings(state => state.examTarget);
  const [picked] = useExam();
  const exam = target === 'none' ? picked : target;
  const {data} = useProgress(exam);
  const {level = null, lowestSkill} = data?.estimate ?? {};
  const row = {icon: 'award', accent: colors.green};

  if (level !== null) {
    return (
      <ListRow
        {...row}
        title={t('exams.level.estimate', {level: levelName(exam, level)})}
        detail={t('exams.level.lowest', {
          skill: t(`exams.skills.${lowestSkill}`),
        })}
        onPress={() => navigation.navigate('ExamProgress', {exam})}
      />
    );
  }
  return (
    target !== 'none' && (
      <ListRow
        {...row}
        title={t(`examName.${exam}`)}
        detail={t('exams.level.invite')}
        onPress={() => navigation.navigate('Exams')}
      />
    )
  );
};

export default LevelRow;
