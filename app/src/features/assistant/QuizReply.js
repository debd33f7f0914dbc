import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Row, Segments, Text, useTask} from '../../components';
import {colors} from '../../config/theme';
import {useOnline} from '../../store/sync';
import QuizQuestion from './QuizQuestion';
import {answerQuestion} from './chat';

const isOpen = question => question.chosen === undefined;
const isRight = question => question.chosen === question.answerIndex;

/** One question at a time, each marked by the server as it is answered. */
const QuizReply = ({asked, lang, title, questions}) => {
  const {t} = useTranslation();
  const online = useOnline();
  const total = questions.length;
  const answered = questions.filter(question => !isOpen(question));
  const [index, setIndex] = useState(Math.min(answered.length, total - 1));
  const answer = useTask(choice =>
    answerQuestion(asked.id, {question: index, choice}),
  );
  const question = questions[index];
  const place = t('assistant.question', {n: index + 1, total});

  return (
    <>
      <Text variant="label">{title}</Text>
      <Segments
        label={place}
        done={answered.length}
        total={total}
        fills={answered.map(each =>
          isRight(each) ? colors.green : colors.coral,
        )}
      />
      <Text variant="small" tone="muted">
        {place}
      </Text>
      <QuizQuestion
        {...question}
        lang={lang}
        disabled={!online || answer.busy}
        onChoose={answer.run}
      />
      <Notice error={answer.error} />
      {answered.length === total && (
        <Text variant="heading">
          {t('assistant.score', {n: answered.filter(isRight).length, total})}
        </Text>
      )}
      {!isOpen(question) && (
        <Row>
          {index > 0 && (
            <Button
              grow
              kind="plain"
              label={t('assistant.previous')}
              onPress={() => setIndex(index - 1)}
            />
          )}
          {index < total - 1 && (
            <Button
              grow
              kind="second"
              label={t('assistant.next')}
              onPress={() => setIndex(index + 1)}
            />
          )}
        </Row>
      )}
    </>
  );
};

export default QuizReply;
