import {SKILLS} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {ListRow, Screen, Text} from '../../components';
import {colors, skillColors} from '../../config/theme';
import {SKILL_ICONS, choiceName, sizeText} from '../attempts';
import ExamChoice from './ExamChoice';
import LearningSwitch from './LearningSwitch';
import UnfinishedRows from './UnfinishedRows';
import {useExam, useLearningMode} from './preferences';

const ExamsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [exam, pickExam] = useExam();
  const [isLearning] = useLearningMode();
  const rowFor = (choice, timed) => ({
    title: choiceName(choice),
    detail: sizeText(choice, timed),
    onPress: () => navigation.navigate('ExamStart', choice),
  });

  return (
    <Screen title={t('tabs.exams')}>
      <ExamChoice value={exam} onChange={pickExam} />
      <UnfinishedRows canDiscard />
      <Text variant="heading">{t('exams.practice')}</Text>
      {SKILLS.map(skill => (
        <ListRow
          key={skill}
          icon={SKILL_ICONS[skill]}
          accent={skillColors[skill]}
          {...rowFor({exam, skill}, !isLearning)}
        />
      ))}
      <LearningSwitch />
      <Text variant="heading">{t('exams.examDay')}</Text>
      <ListRow icon="award" {...rowFor({exam}, true)} />
      <ListRow
        icon="bar-chart-2"
        accent={colors.brand}
        title={t('exams.progress.title')}
        detail={t('exams.progress.detail')}
        onPress={() => navigation.navigate('ExamProgress', {exam})}
      />
      <Text variant="small" tone="muted">
        {t('settings.independence')}
      </Text>
    </Screen>
  );
};

export default ExamsScreen;
