import {
  SENTENCE_LENGTH,
  answerLanguage,
  judgeSentence,
} from '@exam-prep/core/sentences';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Field, LeaveGuard, Screen, Segments, Text} from '../../components';
import Breakdown from './Breakdown';
import ExerciseButtons from './ExerciseButtons';
import SentencePanel from './SentencePanel';
import Verdict from './Verdict';

const MOST_SEGMENTS = 20;

const Exercise = ({
  sentence,
  mode,
  guide,
  n,
  total,
  onCheck,
  onResult,
  onNext,
}) => {
  const {t} = useTranslation();
  const [typed, setTyped] = useState('');
  const [outcome, setOutcome] = useState(null);
  const hasAnswer = typed.trim() !== '';

  const check = () => {
    const judged = judgeSentence(sentence, mode, typed);
    setOutcome(judged);
    onCheck();
    if (judged.verdict !== 'unsure') {
      onResult(judged.verdict === 'right');
    }
  };
  const judgeOwn = right => onResult(right).then(onNext);

  const progress = t('review.progress', {n, total});
  const segments = Math.min(total, MOST_SEGMENTS);
  return (
    <Screen
      title={<Text variant="label">{progress}</Text>}
      footer={
        <ExerciseButtons
          key={outcome?.verdict}
          verdict={outcome?.verdict}
          hasAnswer={hasAnswer}
          onCheck={check}
          onJudge={judgeOwn}
          onNext={onNext}
        />
      }>
      <Segments
        label={progress}
        done={Math.floor(((outcome ? n : n - 1) * segments) / total)}
        total={segments}
      />
      <SentencePanel sentence={sentence} mode={mode} revealed={!!outcome} />
      {outcome ? (
        <>
          <Verdict {...outcome} typed={typed} lang={answerLanguage(mode)} />
          <Breakdown sentence={sentence} guide={guide} />
        </>
      ) : (
        <Field
          autoFocus
          label={t(`sentences.fields.${mode}`)}
          value={typed}
          lines={2}
          maxLength={SENTENCE_LENGTH}
          autoCorrect={false}
          autoComplete="off"
          spellCheck={false}
          enterKeyHint="done"
          // A browser knows only the older of these two.
          blurOnSubmit
          submitBehavior="blurAndSubmit"
          onChangeText={setTyped}
          onSubmitEditing={() => hasAnswer && check()}
        />
      )}
      <LeaveGuard when={hasAnswer && !outcome} />
    </Screen>
  );
};

export default Exercise;
