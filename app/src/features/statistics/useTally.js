import {tallyReviews} from '@exam-prep/core/habits';
import {useEffect, useState} from 'react';
import {accountValue} from '../../store/accountValue';
import {readHistory, useCollectionStore} from '../../store/collection';
import {useSync} from '../../store/sync';

const stored = accountValue('tally', null);

// The revision moves with every change of the cards, the account, the day or the time zone.
let counted = {revision: null};

const recount = () => {
  const {device, revision} = useCollectionStore.getState();
  const count = async () => {
    const tally = tallyReviews(await readHistory(), new Date());
    if (!device.closed) {
      // A full disk should not hide what has just been counted.
      await stored.set(tally).catch(() => {});
    }
  };
  if (counted.revision !== revision) {
    counted = {revision, done: count()};
    counted.done.catch(() => (counted = {revision: null}));
  }
  return counted.done;
};

// A long history is slow to read, so a new device counts it as soon as it has downloaded it.
useSync.subscribe(async ({syncing, error}, before) => {
  if (before.syncing && !syncing && !error) {
    await stored.loaded();
    if (stored.get() === null && useCollectionStore.getState().device) {
      recount();
    }
  }
});

/** () → {data: reviews by day, error, reload}. The last tally shows while the history is read again. */
export const useTally = () => {
  const tally = stored.use() ?? {};
  const revision = useCollectionStore(state => state.revision);
  const syncing = useSync(state => state.syncing);
  const [outcome, setOutcome] = useState(null);
  const reload = () =>
    recount().then(
      () => setOutcome({}),
      error => setOutcome({error}),
    );
  // A sync comes in many pages, which are not counted one by one.
  const settled = syncing ? null : revision;
  useEffect(() => {
    reload();
  }, [settled]);

  // "No reviews yet" must not show from an old tally.
  const isShown = Object.keys(tally).length > 0 || (outcome && !outcome.error);
  return {data: isShown ? tally : undefined, error: outcome?.error, reload};
};
