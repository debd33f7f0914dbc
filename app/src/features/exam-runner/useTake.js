import {hasOpenTake} from '@exam-prep/core/exams';
import {useEffect} from 'react';
import {useNow} from '../../components';
import {beginTake, endTake, useRecorderStatus} from '../attempts';
import {useMicrophone} from './useMicrophone';

const phaseOf = (sitting, item, recorder) => {
  if (recorder !== 'idle') {
    return recorder;
  }
  if (hasOpenTake(sitting)) {
    return 'cutOff';
  }
  return sitting.recorded.includes(item.id) ? 'recorded' : 'prepare';
};

/**
 * (sitting, its page's item) → {phase, until, microphone, record()}. Under a timer, the take starts
 * when the preparation ends and stops at zero.
 */
export const useTake = (sitting, item) => {
  const {timed, deadline} = sitting;
  const microphone = useMicrophone();
  const phase = phaseOf(sitting, item, useRecorderStatus());
  const record = () => beginTake(sitting, item).catch(microphone.refuse);

  useNow(250);
  const speakAt = deadline - 1000 * item.timeLimitSec;
  const isPreparing = phase === 'prepare' && Date.now() < speakAt;
  const startsNow =
    timed &&
    phase === 'prepare' &&
    !isPreparing &&
    microphone.status === 'granted';
  const stopsNow = timed && phase === 'recording' && Date.now() >= deadline;
  useEffect(() => {
    if (startsNow) {
      record();
    } else if (stopsNow) {
      endTake();
    }
  });
  useEffect(
    () => () => {
      endTake();
    },
    [],
  );

  return {phase, until: isPreparing ? speakAt : deadline, microphone, record};
};
