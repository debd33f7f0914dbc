import {LIMITS} from '@exam-prep/core';

// Decks go before their cards and cards before their reviews. Within a stage, order is kept.
const CALLS = {
  deck: {stage: 0, path: '/decks', key: 'decks'},
  card: {stage: 1, path: '/cards', key: 'cards'},
  review: {stage: 2, path: '/reviews/sync', key: 'reviews'},
  reschedule: {stage: 2, path: '/reschedules', key: 'reschedules'},
};

// A call must end within its timeout on a slow network, or it would be tried for ever.
const CHARACTERS_PER_CALL = 200_000;

const lengthOf = ({front = '', back = '', example}) =>
  front.length + back.length + (example?.length ?? 0);

/** (changes) → [{path, key, changes}], the calls that send them, in order. */
export const toBatches = changes => {
  const batches = [];
  let room = 0;
  for (const stage of [0, 1, 2]) {
    for (const change of changes) {
      const call = CALLS[change.type];
      if (call.stage === stage) {
        const last = batches.at(-1);
        if (
          last?.key === call.key &&
          last.changes.length < LIMITS.batch &&
          room > 0
        ) {
          last.changes.push(change);
        } else {
          batches.push({...call, changes: [change]});
          room = CHARACTERS_PER_CALL;
        }
        room -= lengthOf(change.record);
      }
    }
  }
  return batches;
};
