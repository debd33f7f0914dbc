import {useTranslation} from 'react-i18next';
import {Button, Row, useSettled} from '../../components';

const ExerciseButtons = ({verdict, hasAnswer, onCheck, onJudge, onNext}) => {
  const {t} = useTranslation();
  // Each button takes the last one's place, so a double tap would skip a step.
  const ready = useSettled(true, false);

  const button = (key, onPress, kind) => (
    <Button
      grow
      undimmed
      kind={kind}
      disabled={!ready}
      label={t(key)}
      onPress={onPress}
    />
  );
  if (verdict === 'unsure') {
    return (
      <Row>
        {button('sentences.missedIt', () => onJudge(false), 'plain')}
        {button('sentences.gotIt', () => onJudge(true))}
      </Row>
    );
  }
  if (verdict) {
    return button('sentences.next', onNext);
  }
  return hasAnswer
    ? button('sentences.check', onCheck)
    : button('review.showAnswer', onCheck, 'second');
};

export default ExerciseButtons;
