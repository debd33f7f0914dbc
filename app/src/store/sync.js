import {create} from 'zustand';
import {useCollectionStore} from './collection';

const SETTLE_MS = 1000;
const POLL_MS = 60_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 30_000;

/** `waiting` counts, by task, what other features have queued; `error` is the last sync's. */
export const useSync = create(() => ({
  online: true,
  syncing: false,
  error: null,
  waiting: {},
}));

export const useOnline = () => useSync(state => state.online);

/** Whether the last sync reached the server and failed there. */
export const hasFailed = ({error}) =>
  Boolean(error) && error.code !== 'offline';

const sum = counts =>
  Object.values(counts).reduce((total, count) => total + count, 0);

export const useUnsentCount = () =>
  useCollectionStore(state => state.unsent) +
  useSync(state => sum(state.waiting));

export const unsentCount = () =>
  useCollectionStore.getState().unsent + sum(useSync.getState().waiting);

/** (task name, count) */
export const setWaiting = (name, count) =>
  useSync.setState(({waiting}) => ({waiting: {...waiting, [name]: count}}));

const tasks = [() => useCollectionStore.getState().device.sync()];

/** (task()) joins every sync while someone is signed in. It throws to be tried again soon. */
export const addSyncTask = task => tasks.push(task);

let timer = null;
let dueAt = Infinity;
let failures = 0;
let running = null;
let queued = null;

const syncWithin = delay => {
  if (Date.now() + delay < dueAt) {
    clearTimeout(timer);
    dueAt = Date.now() + delay;
    timer = setTimeout(syncNow, delay);
  }
};

export const cancelSync = () => {
  clearTimeout(timer);
  dueAt = Infinity;
};

const runTasks = async () => {
  cancelSync();
  const {device} = useCollectionStore.getState();
  if (!device) {
    return;
  }
  useSync.setState({syncing: true});
  let error = null;
  for (const task of tasks) {
    try {
      if (!device.closed) {
        await task();
      }
    } catch (failure) {
      error ??= failure;
    }
  }
  failures = error ? failures + 1 : 0;
  useSync.setState({syncing: false, error});
  if (!device.closed) {
    syncWithin(
      error
        ? Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), LONGEST_RETRY_MS)
        : POLL_MS,
    );
  }
};

/** Resolves, never rejecting, when a sync that started after this call has ended. */
export const syncNow = () => {
  if (running) {
    queued ??= running.then(() => {
      queued = null;
      return syncNow();
    });
    return queued;
  }
  running = runTasks().finally(() => {
    running = null;
  });
  return running;
};

/** Waits a moment, so that quick changes travel together. */
export const syncSoon = () => syncWithin(SETTLE_MS);

useCollectionStore.subscribe(
  ({unsent}, before) => unsent > before.unsent && syncSoon(),
);

/** Whether this device is still fetching the account's cards for the first time. */
export const useDownloading = () => {
  const downloaded = useCollectionStore(state => state.downloaded);
  return useSync(state => !downloaded && state.syncing && !state.error);
};
