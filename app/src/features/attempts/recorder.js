import {create} from 'zustand';
import {attemptFiles} from '../../services/attemptFiles';
import {startRecording} from '../../services/audio';
import {inTurn} from '../../services/inTurn';
import {showError} from '../../store/toast';
import {answerName} from './media';
import {updateSitting} from './sittings';

// Outside React, since a take outlives its page: the timer turns the page, then the take is stored.
const useRecorder = create(() => ({take: null}));
const inOrder = inTurn();

/** () → the id of the item being recorded, if any. */
export const useRecordingItem = () => useRecorder(({take}) => take?.itemId);

const store = async ({attemptId, itemId, stop}) => {
  await attemptFiles.keep(attemptId, answerName(itemId), await stop());
  updateSitting(attemptId, sitting => ({
    ...sitting,
    recorded: [...new Set([...sitting.recorded, itemId])],
  }));
};

/** Resolves when the running take of this attempt, if it has one, has been stored. */
export const endTake = attemptId =>
  inOrder(async () => {
    const {take} = useRecorder.getState();
    if (take?.attemptId === attemptId) {
      await store(take).catch(() => showError({code: 'recording_lost'}));
      useRecorder.setState({take: null});
    }
  });

export const beginTake = (attemptId, itemId) =>
  inOrder(async () => {
    if (!useRecorder.getState().take) {
      useRecorder.setState({
        take: {attemptId, itemId, stop: await startRecording()},
      });
    }
  });
