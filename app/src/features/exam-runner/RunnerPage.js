import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Screen, Segments, Text} from '../../components';
import {skillColors, space} from '../../config/theme';
import {useLargeText} from '../../store/settings';
import {partName} from '../attempts';
import Countdown from './Countdown';
import QuestionsPage from './QuestionsPage';
import ReferenceButton from './ReferenceButton';
import RunnerFooter from './RunnerFooter';
import SpeakingPage from './SpeakingPage';
import WritingPage from './WritingPage';
import {pageOf} from './page';

const BODIES = {
  listening: QuestionsPage,
  reading: QuestionsPage,
  writing: WritingPage,
  speaking: SpeakingPage,
};

const RunnerPage = ({sitting, paper}) => {
  const {t} = useTranslation();
  const isLarge = useLargeText();
  const page = pageOf(sitting, paper);
  const {skill} = page.set;
  const Body = BODIES[skill];
  const isWriting = skill === 'writing';
  const {stages, stage, timed, deadline} = sitting;

  const heading = (
    <View role="heading" accessible>
      <Text variant="label">{t(`exams.skills.${skill}`)}</Text>
      <Text
        variant="small"
        tone="muted"
        numberOfLines={isLarge ? undefined : 1}>
        {partName(page.set)}
      </Text>
    </View>
  );
  const actions = (
    <View style={styles.actions}>
      <ReferenceButton page={page} />
      {timed && skill !== 'speaking' && (
        <Countdown label={t('exams.timeLeft')} until={deadline} />
      )}
    </View>
  );
  return (
    <Screen
      title={!isLarge && heading}
      actions={actions}
      scroll={!isWriting}
      footer={<RunnerFooter sitting={sitting} page={page} />}>
      {stages.length > 1 && (
        <Segments
          label={t('exams.partOf', {n: stage + 1, total: stages.length})}
          done={stage + 1}
          total={stages.length}
          fills={stages.map(one => skillColors[one.skill])}
        />
      )}
      {isLarge && !isWriting && heading}
      <Body sitting={sitting} page={page} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  actions: {flexDirection: 'row', alignItems: 'center', paddingEnd: space.md},
});

export default RunnerPage;
