import {catchUp, isAnswer} from '@exam-prep/core/exams';
import {create} from 'zustand';
import {inTurn} from '../../services/inTurn';
import {accountStorage, useSession} from '../../store/session';
import {setWaiting} from '../../store/sync';
import {showError} from '../../store/toast';

export const SITTING_KEY = 'exams/sitting/';
const PAPER_KEY = 'exams/paper/';

/**
 * The attempts that this device has started and the server has not yet received, by id. Each is a
 * sitting of `core/exams` with {id, exam, skill, part, heard, sent, revision}.
 */
export const useSittings = create(() => ({byId: {}, isLoaded: false}));

export const useSitting = id => useSittings(({byId}) => byId[id]);

export const getSitting = id => useSittings.getState().byId[id];

export const allSittings = () => Object.values(useSittings.getState().byId);

const inOrder = inTurn();

const publish = sittings =>
  useSittings.setState({
    byId: Object.fromEntries(sittings.map(sitting => [sitting.id, sitting])),
    isLoaded: true,
  });

/** Reads them again, since another browser tab may have gone further. */
export const loadSittings = () =>
  inOrder(async () => {
    const {user} = useSession.getState();
    if (!user) {
      return;
    }
    const storage = accountStorage();
    const stored = await Promise.all(
      (await storage.keys(SITTING_KEY)).map(storage.read),
    );
    if (useSession.getState().user?.id === user.id) {
      const newest = one =>
        getSitting(one.id)?.revision >= one.revision ? getSitting(one.id) : one;
      publish(stored.filter(Boolean).map(newest));
    }
  });

export const addSitting = (sitting, paper) => {
  const storage = accountStorage();
  return inOrder(async () => {
    await storage.write(PAPER_KEY + sitting.id, paper);
    await storage.write(SITTING_KEY + sitting.id, sitting);
    publish([...allSittings(), sitting]);
  });
};

/** (id) → {items, sets}, as the server gave them at the start. */
export const readPaper = id => accountStorage().read(PAPER_KEY + id);

export const removeSitting = id => {
  const storage = accountStorage();
  return inOrder(async () => {
    await storage.remove([SITTING_KEY + id, PAPER_KEY + id]);
    publish(allSittings().filter(sitting => sitting.id !== id));
  });
};

const revised = sitting => ({...sitting, revision: sitting.revision + 1});

/** (id, change(sitting) → sitting) shows the change at once. Resolves when it is stored. */
export const updateSitting = async (id, change) => {
  const before = getSitting(id);
  const after = before && change(before);
  if (after === before) {
    return;
  }
  publish([...allSittings(), revised(after)]);
  const storage = accountStorage();
  await inOrder(
    () => getSitting(id) && storage.write(SITTING_KEY + id, getSitting(id)),
  ).catch(() => showError({code: 'storage'}));
};

/** As `updateSitting`, for a change that nothing may act on until it would survive a crash. */
export const storeThenShow = (id, change) =>
  inOrder(async () => {
    await accountStorage().write(
      SITTING_KEY + id,
      revised(change(getSitting(id))),
    );
    publish([...allSittings(), revised(change(getSitting(id)))]);
  });

/** (id) closes the pages whose time is up. */
export const runClock = id =>
  updateSitting(id, sitting => catchUp(sitting, Date.now()));

/** ({id, stage, page}, step(sitting, now) → sitting) applies a step made on that page, if it is still open. */
export const advance = ({id, stage, page}, step) =>
  updateSitting(id, sitting => {
    const now = Date.now();
    const current = catchUp(sitting, now);
    return current.state === 'in_progress' &&
      current.stage === stage &&
      current.page === page
      ? step(current, now)
      : current;
  });

export const setAnswer = (id, itemId, answer) =>
  advance(getSitting(id), sitting => ({
    ...sitting,
    answers: {...sitting.answers, [itemId]: answer},
  }));

/** (id, clip key, ms heard so far | true for all of it) */
export const setHeard = (id, key, heard) =>
  updateSitting(id, sitting =>
    sitting.heard[key] === true
      ? sitting
      : {...sitting, heard: {...sitting.heard, [key]: heard}},
  );

const holdsWork = ({state, answers, recorded}) =>
  state === 'submitted' ||
  recorded.length > 0 ||
  Object.values(answers).some(isAnswer);

let waiting = 0;

// Signing out erases the account's data unless something is waiting.
useSittings.subscribe(() => {
  const count = allSittings().filter(holdsWork).length;
  if (count !== waiting) {
    waiting = count;
    setWaiting('exams', count);
  }
});

useSession.subscribe(({user}, before) => {
  if (user?.id !== before.user?.id) {
    useSittings.setState({byId: {}, isLoaded: false});
    loadSittings().catch(showError);
  }
});
