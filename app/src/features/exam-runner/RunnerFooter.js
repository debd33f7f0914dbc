import {
  canGoBack,
  endsSitting,
  endsStage,
  goBack,
  goForward,
  isAnswer,
} from '@exam-prep/core/exams';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, IconButton, Row, useSettled} from '../../components';
import {advance, endTake, setHeard, useRecorderStatus} from '../attempts';

/** The ids that going on would close for good. */
const closingIds = (sitting, {items, stageIds}) => {
  if (!sitting.timed) {
    return endsSitting(sitting)
      ? sitting.stages.flatMap(({pages}) => pages.flat())
      : [];
  }
  if (sitting.stages[sitting.stage].revisit) {
    return endsStage(sitting) ? stageIds : [];
  }
  return items.map(item => item.id);
};

const RunnerFooter = ({sitting, page}) => {
  const {t} = useTranslation();
  const [isAsking, setAsking] = useState(false);
  const isRecording = useRecorderStatus() !== 'idle';
  const {id, answers, recorded} = sitting;
  const guard = {
    disabled: !useSettled(Boolean(page.hidesQuestions), null),
    undimmed: true,
  };
  if (page.hidesQuestions) {
    return (
      <Button
        kind="plain"
        label={t('exams.audio.skip')}
        onPress={() => setHeard(id, page.clip.key, true)}
        {...guard}
      />
    );
  }

  const closing = closingIds(sitting, page);
  const count = closing.filter(
    itemId =>
      !isAnswer(answers[itemId]) &&
      !recorded.includes(itemId) &&
      !(isRecording && itemId === page.items[0].id),
  ).length;
  // Submit sits just above the keyboard, where a thumb can stray.
  const closesWriting = page.set.skill === 'writing' && closing.length > 0;
  const label = t(
    endsSitting(sitting) || closesWriting ? 'exams.submit' : 'exams.next',
  );
  // A take that could not be stored keeps its page open, to be recorded again.
  const turn = async step => {
    setAsking(false);
    if (await endTake()) {
      advance(sitting, step);
    }
  };
  const goOn = () => turn(goForward);
  return (
    <Row>
      {canGoBack(sitting) && (
        <IconButton
          filled
          icon="chevron-left"
          label={t('exams.previous')}
          onPress={() => turn(goBack)}
          {...guard}
        />
      )}
      <Button
        grow
        label={label}
        onPress={count > 0 || closesWriting ? () => setAsking(true) : goOn}
        {...guard}
      />
      {isAsking && (
        <Dialog
          title={
            count > 0 ? t('exams.unanswered', {count}) : t('exams.writing.done')
          }
          text={t('exams.noReturn')}
          confirmLabel={t('exams.goOn')}
          onConfirm={goOn}
          onCancel={() => setAsking(false)}
        />
      )}
    </Row>
  );
};

export default RunnerFooter;
