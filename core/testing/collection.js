import {Collection} from '../index.js';
import {Replica, actions} from '../sync/index.js';

export const NOON = new Date('2027-01-10T12:00Z');

/** () → an empty {collection}, with `act(action)` and `addDeck(cards, fields?)` → its id, to fill it. */
export const emptyCollection = () => {
  const collection = new Collection(NOON);
  const replica = new Replica(collection, 0);
  let count = 0;
  const newId = () =>
    `00000000-0000-4000-8000-${String((count += 1)).padStart(12, '0')}`;
  const act = action => {
    const changes = action({collection, now: NOON, newId});
    changes.forEach(change => replica.apply(change));
    return changes;
  };
  const addDeck = (cards, fields) =>
    act(
      actions.addDeck(
        {name: 'French', frontLang: 'fr', backLang: 'en', ...fields},
        cards,
      ),
    )[0].record.id;
  return {collection, act, addDeck};
};
