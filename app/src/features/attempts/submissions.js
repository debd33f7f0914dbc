import {RECORDING_FAULTS, answeredTasks} from '@exam-prep/core/exams';
import * as api from '../../services/api/exams';
import {attemptFiles} from '../../services/attemptFiles';
import {inTurn} from '../../services/inTurn';
import {refreshProfile} from '../../store/profile';
import {addSyncTask, syncSoon} from '../../store/sync';
import {answerName, pruneMedia} from './media';
import {
  allSittings,
  getSitting,
  loadSittings,
  readPaper,
  removeSitting,
  runClock,
  updateSitting,
  useSittings,
} from './sittings';

// Sending the same thing again would meet the same answer.
const isFinal = ({status}) => [400, 404, 409, 413, 415].includes(status);

// Pasted text can hold what no database stores: NUL, or half of an emoji.
const storable = answers =>
  Object.fromEntries(
    Object.entries(answers).map(([id, answer]) => [
      id,
      typeof answer === 'string'
        ? answer.replace(/[\0\ud800-\udfff]/gu, '')
        : answer,
    ]),
  );

const sendRecording = async (id, itemId) => {
  const file = await attemptFiles.formPart(id, answerName(itemId));
  const refusal = file
    ? await api
        .sendRecording(id, itemId, file)
        .catch(error => (isFinal(error) ? error : Promise.reject(error)))
    : {};
  const lost = refusal && {
    [itemId]: RECORDING_FAULTS.includes(refusal.code)
      ? refusal.code
      : 'recording_lost',
  };
  await updateSitting(id, sitting => ({
    ...sitting,
    sent: [...sitting.sent, itemId],
    lostRecordings: {...sitting.lostRecordings, ...lost},
  }));
};

/** Asks for each item's AI feedback in turn, then fetches what is left of the quota. */
export const askForFeedback = async (attemptId, items) => {
  for (const item of items) {
    await api.askForFeedback(attemptId, item.id);
  }
  refreshProfile().catch(() => {});
};

const send = async id => {
  const {recorded, sent, answers} = getSitting(id);
  for (const itemId of recorded.filter(one => !sent.includes(one))) {
    await sendRecording(id, itemId);
  }
  const {attempt} = await api.submitAttempt(id, {
    answers: storable(answers),
    lostRecordings: getSitting(id).lostRecordings,
  });
  const tasks = answeredTasks((await readPaper(id)).items, attempt);
  if (tasks.length > 0) {
    // Without consent or a provider this is refused, and Results says what to do.
    await askForFeedback(id, tasks).catch(() => {});
  }
  await removeSitting(id);
  pruneMedia().catch(() => {});
};

const submittedIn = byId =>
  Object.values(byId).filter(({state}) => state === 'submitted');

const inOrder = inTurn();

const sendSubmitted = () =>
  inOrder(async () => {
    let failure = null;
    for (const {id} of submittedIn(useSittings.getState().byId)) {
      await send(id).catch(error => (failure = error));
    }
    if (failure) {
      throw failure;
    }
  });

addSyncTask(async () => {
  await loadSittings();
  allSittings().forEach(({id}) => runClock(id));
  await sendSubmitted();
});

// Results do not wait behind the cards' sync.
useSittings.subscribe(({byId}, before) => {
  if (submittedIn(byId).length > submittedIn(before.byId).length) {
    sendSubmitted().catch(syncSoon);
  }
});
