import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Row} from '../../components';

// Each button takes the last one's place, so a double tap would skip a step.
const PAUSE_MS = 300;

const ExerciseButtons = ({verdict, hasAnswer, onCheck, onJudge, onNext}) => {
  const {t} = useTranslation();
  const [paused, setPaused] = useState(true);
  useEffect(() => {
    const timer = setTimeout(() => setPaused(false), PAUSE_MS);
    return () => clearTimeout(timer);
  }, []);

  const button = (key, onPress, kind) => (
    <Button
      grow
      undimmed
      kind={kind}
      disabled={paused}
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
