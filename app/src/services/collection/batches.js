import {LIMITS} from '@exam-prep/core';

// Decks go before their cards and cards before their reviews. Within a stage, order is kept.
const CALLS = {
  deck: {stage: 0, path: '/decks', key: 'decks'},
  card: {stage: 1, path: '/cards', key: 'cards'},
  review: {stage: 2, path: '/reviews/sync', key: 'reviews'},
  reschedule: {stage: 2, path: '/reschedules', key: 'reschedules'},
};

/** (changes) → [{path, key, changes}], the calls that send them, in order. */
export const toBatches = changes => {
  const batches = [];
  for (const stage of [0, 1, 2]) {
    for (const change of changes) {
      const call = CALLS[change.type];
      if (call.stage === stage) {
        const last = batches.at(-1);
        if (last?.key === call.key && last.changes.length < LIMITS.batch) {
          last.changes.push(change);
        } else {
          batches.push({...call, changes: [change]});
        }
      }
    }
  }
  return batches;
};
