import {SKILLS, partsOf, sizeOf} from '@exam-prep/core/exams';
import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  ListRow,
  Notice,
  Panel,
  Row,
  Screen,
  Tag,
  Text,
  useTask,
} from '../../components';
import {skillColors} from '../../config/theme';
import {newId} from '../../services/ids';
import {
  beginSitting,
  choiceName,
  partName,
  percentText,
  sizeText,
} from '../attempts';
import LearningSwitch from './LearningSwitch';
import UnitsNotice from './UnitsNotice';
import {useLearningMode} from './preferences';

const StartPlan = ({choice}) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {exam, skill, part} = choice;
  const isLearning = useLearningMode()[0] && Boolean(skill);
  const {tasks} = sizeOf(choice);
  // A retry asks for the same attempt, which has its mode for good.
  const [ids] = useState(() => [newId(), newId()]);
  const attemptId = ids[Number(isLearning)];
  const [fetched, setFetched] = useState(0);
  const start = useTask(async () => {
    await beginSitting(
      attemptId,
      choice,
      isLearning,
      setFetched,
      navigation.isFocused,
    );
    if (navigation.isFocused()) {
      navigation.replace('ExamRunner', {attemptId});
    }
  });

  const footer = (
    <>
      <Notice error={start.error} />
      <Button
        label={
          start.busy && fetched > 0
            ? t('exams.start.fetching', {share: percentText(fetched)})
            : t('exams.start.go')
        }
        busy={start.busy}
        onPress={start.run}
      />
    </>
  );
  return (
    <Screen title={t(`examName.${exam}`)} footer={footer}>
      <Panel main>
        <Text variant="heading">{choiceName(choice)}</Text>
        <Text variant="label">{sizeText(choice, !isLearning)}</Text>
        {skill && !isLearning && (
          <Text>{t(`exams.about.${exam}.${skill}`)}</Text>
        )}
        {!skill &&
          SKILLS.map(one => (
            <Row spread key={one}>
              <Tag label={t(`exams.skills.${one}`)} color={skillColors[one]} />
              <Text variant="small">{sizeText({exam, skill: one}, true)}</Text>
            </Row>
          ))}
        <Text variant="small" tone="muted">
          {t(isLearning ? 'exams.start.untimed' : 'exams.start.timed')}
        </Text>
        {tasks > 0 && <UnitsNotice tasks={tasks} />}
      </Panel>
      {Boolean(skill) && <LearningSwitch />}
      {Boolean(skill) && !part && (
        <Text variant="heading">{t('exams.start.onePart')}</Text>
      )}
      {(skill && !part ? partsOf(choice) : []).map(one => {
        const only = {...choice, part: one.part};
        return (
          <ListRow
            key={one.part}
            title={partName(only)}
            detail={sizeText(only, !isLearning)}
            onPress={() => navigation.push('ExamStart', only)}
          />
        );
      })}
    </Screen>
  );
};

export default StartPlan;
