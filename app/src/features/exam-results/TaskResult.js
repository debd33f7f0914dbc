import {answeredTasks} from '@exam-prep/core/exams';
import {useTranslation} from 'react-i18next';
import {Notice, Panel, Text} from '../../components';
import {askForFeedback, bandText, choiceName} from '../attempts';
import {AnswerPlayback, ExamText, Task} from '../exam-runner';
import Assessment from './Assessment';
import Captioned from './Captioned';
import FeedbackState from './FeedbackState';
import Folded from './Folded';

/** One Writing or Speaking task. `ai` is the server's AI status, once known. */
const TaskResult = ({item, set, attempt, feedback, ai, onChange}) => {
  const {t} = useTranslation();
  const loss = attempt.lostRecordings[item.id];
  const isAnswered = answeredTasks([item], attempt).length > 0;
  const isRecorded = attempt.recorded.includes(item.id);
  const isDone = feedback?.status === 'done';
  const words = feedback?.transcript ?? attempt.answers[item.id];
  const ask = async () => {
    await askForFeedback(attempt.id, [item]);
    onChange();
  };

  return (
    <Panel>
      <Text variant="heading">{choiceName(item)}</Text>
      {!isAnswered &&
        (loss ? (
          <Notice error={{code: loss}} />
        ) : (
          <Text tone="muted">{t('exams.results.skipped')}</Text>
        ))}
      {isDone && ai?.isFake && (
        <Notice kind="warning" text={t('consent.fake')} />
      )}
      {isDone && attempt.itemIds.length > 1 && (
        <Text variant="label">
          {t('exams.feedback.band', {
            band: bandText(attempt.exam, feedback.band),
          })}
        </Text>
      )}
      {isDone && <Assessment exam={attempt.exam} feedback={feedback} />}
      {isAnswered && !isDone && (
        <FeedbackState
          feedback={feedback}
          isSetUp={
            !ai || Boolean(ai.chatHost && (ai.transcriptionHost || !isRecorded))
          }
          onAsk={ask}
        />
      )}
      {isRecorded && <AnswerPlayback itemId={item.id} />}
      <Folded label={t('exams.results.taskAndAnswer')}>
        <Task inset page={{set, items: [item]}} />
        {Boolean(words) && (
          <Captioned caption={t('exams.yourAnswer')}>
            <ExamText selectable text={words} />
          </Captioned>
        )}
        <Captioned caption={t('exams.results.strong')}>
          <ExamText text={item.explanation} />
        </Captioned>
      </Folded>
    </Panel>
  );
};

export default TaskResult;
