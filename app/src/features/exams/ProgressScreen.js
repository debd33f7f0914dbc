import {EXAM_NAMES, SKILLS} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {
  Button,
  EmptyState,
  List,
  Panel,
  Remote,
  Screen,
  Text,
} from '../../components';
import {LevelSummary} from '../exam-results';
import ExamChoice from './ExamChoice';
import PastAttempt from './PastAttempt';
import SkillChart from './SkillChart';
import {useExam} from './preferences';
import {useProgress} from './useProgress';

const ProgressScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const [picked] = useExam();
  const exam = EXAM_NAMES.find(name => name === route.params?.exam) ?? picked;
  const progress = useProgress(exam);
  const {estimate, charts, attempts = []} = progress.data ?? {};

  const header = (
    <>
      <ExamChoice
        value={exam}
        onChange={name => navigation.setParams({exam: name})}
      />
      {attempts.length > 0 && (
        <>
          <Panel main>
            <LevelSummary exam={exam} estimate={estimate} />
          </Panel>
          {SKILLS.map(skill => (
            <SkillChart
              key={skill}
              exam={exam}
              skill={skill}
              level={estimate.skills[skill]}
              sittings={charts[skill]}
            />
          ))}
          <Text variant="heading">{t('exams.progress.latest')}</Text>
        </>
      )}
    </>
  );
  const empty = (
    <Remote state={progress}>
      {() => (
        <EmptyState
          icon="bar-chart-2"
          title={t('exams.progress.empty')}
          text={t('exams.level.invite')}>
          <Button
            label={t('exams.practice')}
            onPress={() => navigation.popTo('Tabs', {screen: 'Exams'})}
          />
        </EmptyState>
      )}
    </Remote>
  );
  return (
    <Screen title={t('exams.progress.title')} scroll={false}>
      <List
        header={header}
        empty={empty}
        data={[...attempts].reverse()}
        keyExtractor={({id}) => id}
        renderItem={({item}) => <PastAttempt attempt={item} />}
      />
    </Screen>
  );
};

export default ProgressScreen;
