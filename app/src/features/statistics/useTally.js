import {tallyReviews} from '@exam-prep/core/habits';
import {useEffect, useRef} from 'react';
import {readHistory, useCollectionStore} from '../../store/collection';
import {useSync} from '../../store/sync';
import {useRemote} from '../../store/useRemote';

/** () → {data: reviews by day, error, reload}. The last tally shows while a long history is read. */
export const useTally = () => {
  const tally = useRemote('statistics', async () =>
    tallyReviews(await readHistory(), new Date()),
  );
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
