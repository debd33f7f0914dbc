import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  Button,
  Icon,
  Notice,
  Panel,
  Row,
  Segments,
  Text,
} from '../../components';
import {setHeard} from '../attempts';
import {usePaper} from './PaperContext';
import Transcript from './Transcript';
import {playRecording} from './clips';

const STEPS = 20;
const SAVE_EVERY_MS = 2000;

/** Plays a clip through. After an interruption it goes on from `heardMs`, never from the start. */
const PlayOnce = ({clip: {key, recording, isQuestion}, heardMs = 0}) => {
  const {t} = useTranslation();
  const {attemptId} = usePaper();
  const [tries, setTries] = useState(0);
  const [isStuck, setStuck] = useState(false);
  const [step, setStep] = useState(0);
  const savedMs = useRef(heardMs);

  useEffect(() => {
    let isCurrent = true;
    const onProgress = ({positionMs, durationMs}) => {
      setStep(Math.ceil((STEPS * positionMs) / durationMs) || 0);
      if (positionMs - savedMs.current >= SAVE_EVERY_MS) {
        savedMs.current = Math.floor(positionMs);
        setHeard(attemptId, key, savedMs.current);
      }
    };
    const {ended, stop} = playRecording(attemptId, recording, {
      fromMs: savedMs.current,
      onProgress,
    });
    ended.then(
      outcome =>
        isCurrent &&
        (outcome === 'done' ? setHeard(attemptId, key, true) : setStuck(true)),
    );
    return () => {
      isCurrent = false;
      stop();
    };
  }, [attemptId, key, recording, tries]);

  const retry = () => {
    setStuck(false);
    setTries(tries + 1);
  };
  return isStuck ? (
    <Panel>
      <Notice kind="warning" text={t('exams.audio.stuck')} />
      <Button
        kind="second"
        icon="play"
        label={t('exams.audio.play')}
        onPress={retry}
      />
      <Transcript recording={recording} />
    </Panel>
  ) : (
    <Panel>
      <Row>
        <Icon name="volume-2" />
        <Text variant="label">
          {t(isQuestion ? 'exams.audio.question' : 'exams.audio.once')}
        </Text>
      </Row>
      <Segments label={t('exams.audio.progress')} done={step} total={STEPS} />
    </Panel>
  );
};

export default PlayOnce;
