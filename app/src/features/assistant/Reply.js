import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Panel, Row, Tag, Text} from '../../components';
import {colors} from '../../config/theme';
import CorrectionReply from './CorrectionReply';
import DeckReply from './DeckReply';
import LessonsReply from './LessonsReply';
import QuizReply from './QuizReply';
import TaskReply from './TaskReply';
import WordReply from './WordReply';

const BODIES = {
  word: WordReply,
  deck: DeckReply,
  task: TaskReply,
  correction: CorrectionReply,
  quiz: QuizReply,
  lessons: LessonsReply,
};

/** The assistant's bubble, which always says whether AI wrote it. */
const Reply = ({asked, reply: {source, text, result, actions}}) => {
  const {t} = useTranslation();
  const Body = BODIES[result.kind];
  return (
    <Panel style={styles.bubble}>
      <Row>
        <Tag
          label={t(`assistant.source.${source}`)}
          color={source === 'ai' ? colors.brand : undefined}
        />
      </Row>
      {Body ? (
        <Body {...result} asked={asked} actions={actions} />
      ) : (
        <Text paragraph selectable>
          {result.code ? t(`assistant.notices.${result.code}`) : text}
        </Text>
      )}
    </Panel>
  );
};

const styles = StyleSheet.create({
  bubble: {borderBottomStartRadius: 0},
});

export default Reply;
