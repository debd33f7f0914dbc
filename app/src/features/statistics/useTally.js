import {tallyReviews} from '@exam-prep/core/habits';
import {useEffect, useRef} from 'react';
import {readHistory, useCollectionStore} from '../../store/collection';
import {useSync} from '../../store/sync';
import {useRemote} from '../../store/useRemote';

let last = null;

// The revision moves with every change of the cards, the account, the day or the time zone.
const count = async () => {
  const {revision} = useCollectionStore.getState();
  if (last?.revision !== revision) {
    last = {revision, tally: tallyReviews(await readHistory(), new Date())};
  }
  return last.tally;
};

/** () → {data: reviews by day, error, reload}. The last tally shows while a long history is read. */
export const useTally = () => {
  const tally = useRemote('statistics', count);
  const revision = useCollectionStore(state => state.revision);
  const syncing = useSync(state => state.syncing);
  const counted = useRef(revision);
  const {reload} = tally;

  // A first download comes in many pages; count once, when it has ended.
  useEffect(() => {
    if (!syncing && counted.current !== revision) {
      counted.current = revision;
      reload();
    }
  }, [revision, syncing, reload]);
  return tally;
};
