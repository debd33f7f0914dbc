import {kindOf, stagesOf, startSitting} from '@exam-prep/core/exams';
import {startAttempt} from '../../services/api/exams';
import {RequestError} from '../../services/api/request';
import {askForMicrophone} from '../../services/audio';
import {downloadMedia, pruneMedia} from './media';
import {addSitting} from './sittings';

const failWith = code => () => Promise.reject(new RequestError(code));

/**
 * (id, {exam, skill?, part?}, learningMode, onProgress(share), isWanted()) fetches an attempt and,
 * if the learner is still waiting for it, starts its clock.
 */
export const beginSitting = async (
  id,
  choice,
  learningMode,
  onProgress,
  isWanted,
) => {
  const paper = await startAttempt({
    id,
    kind: kindOf(choice),
    learningMode,
    ...choice,
  });
  const {attempt, items, sets} = paper;
  await pruneMedia().catch(() => {});
  await downloadMedia(paper, onProgress).catch(failWith('media_missing'));
  if (!isWanted()) {
    return;
  }
  // Asked now, the system's question takes no exam time. The task itself deals with a refusal.
  if (items.some(item => item.skill === 'speaking')) {
    await askForMicrophone().catch(() => {});
  }
  const sitting = {
    id,
    ...choice,
    ...startSitting(stagesOf(items), !attempt.learningMode, Date.now()),
    heard: {},
    sent: [],
    revision: 0,
  };
  await addSitting(sitting, {items, sets}).catch(failWith('storage'));
};
