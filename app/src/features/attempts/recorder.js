import {
  RECORDING_BYTES,
  hasOpenTake,
  keepTake,
  openTake,
} from '@exam-prep/core/exams';
import {create} from 'zustand';
import {attemptFiles} from '../../services/attemptFiles';
import {stopAudio} from '../../services/audio';
import {inTurn} from '../../services/inTurn';
import {startRecording} from '../../services/recording';
import {answerName} from './media';
import {advance, getSitting, storeThenShow} from './sittings';

// Outside React, since a take is still being stored when its page has been left.
const useRecorder = create(() => ({status: 'idle'}));
const inOrder = inTurn();
let take = null;

/** () → 'idle' | 'starting' | 'recording', which lasts until the take is stored. */
export const useRecorderStatus = () => useRecorder(({status}) => status);

const keep = async ({attemptId, itemId}, audio, isWhole) => {
  if (attemptFiles.sizeOf(audio) < RECORDING_BYTES.min) {
    throw new Error('The recording is empty.');
  }
  await attemptFiles.keep(attemptId, answerName(itemId), audio);
  await storeThenShow(attemptId, sitting => keepTake(sitting, itemId, isWhole));
};

/** Stops and stores the running take, if any. Gives false if that failed, which leaves it open. */
export const endTake = ({isWhole = true} = {}) =>
  inOrder(async () => {
    try {
      if (take) {
        await keep(take, await take.stop(), isWhole);
      }
      return true;
    } catch {
      return false;
    } finally {
      take = null;
      useRecorder.setState({status: 'idle'});
    }
  });

const keepPart = (own, audio) =>
  inOrder(() => take === own && keep(own, audio, false)).catch(() => {});

/** (sitting, the item of its page) starts a take, unless that page has closed meanwhile. */
export const beginTake = (sitting, item) =>
  inOrder(async () => {
    if (take) {
      return;
    }
    const noted = advance(sitting, (current, now) =>
      openTake(current, item, now),
    );
    if (!hasOpenTake(getSitting(sitting.id))) {
      return;
    }
    useRecorder.setState({status: 'starting'});
    const own = {attemptId: sitting.id, itemId: item.id};
    try {
      await noted;
      stopAudio();
      own.stop = await startRecording({
        onPart: audio => keepPart(own, audio),
        onCut: () => endTake({isWhole: false}),
      });
      take = own;
    } finally {
      useRecorder.setState({status: take ? 'recording' : 'idle'});
    }
  });
