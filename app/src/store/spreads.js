import {spreadPile, toMove, undoMoves} from '@exam-prep/core/habits';
import {RowLog} from '../services/collection/RowLog';
import {newId} from '../services/ids';
import {accountValue} from './accountValue';
import {commit, getCollection, refreshToday} from './collection';
import {accountStorage} from './session';
import {useCollection} from './useCollection';

// [{id, deckId, until}], oldest first. The moves can run to megabytes, so only Undo reads them.
const spreads = accountValue('spreads', []);

const movesOf = id => new RowLog(accountStorage(), `spread/${id}`);

const forget = async isOver => {
  const storage = accountStorage();
  const over = spreads.get().filter(isOver);
  await spreads.set(spreads.get().filter(spread => !isOver(spread)));
  for (const {id} of over) {
    await storage.remove(await storage.keys(movesOf(id).prefix));
  }
};

const isPast = (spread, collection) => spread.until <= collection.due.dayEnd;

/** (deckId | undefined, days) → {id, moved}. What Undo needs is stored before any card moves. */
export const spreadOver = async (deckId, days) => {
  await spreads.loaded();
  refreshToday();
  const id = newId();
  const planned = spreadPile(
    deckId,
    days,
  )({collection: getCollection(), now: new Date(), newId});
  if (planned.length === 0) {
    return {id, moved: 0};
  }
  const until = planned.at(-1).record.schedule.dueAt;
  try {
    await forget(spread => isPast(spread, getCollection()));
    await spreads.set([...spreads.get(), {id, deckId, until}]);
    await movesOf(id).append(planned.map(toMove));
    // A sync may have brought in ratings meanwhile.
    const changes = await commit(({collection}) =>
      planned.filter(
        ({record}) =>
          collection.card(record.cardId)?.scheduleId === record.after,
      ),
    );
    return {id, moved: changes.length};
  } catch (error) {
    await forget(spread => spread.id === id).catch(() => {});
    throw Object.assign(error, {code: 'storage'});
  }
};

/** (spread id) → how many cards came back. */
export const undoSpread = async id => {
  const moves = [];
  await movesOf(id).read(move => moves.push(move));
  const changes = await commit(undoMoves(moves));
  await forget(spread => spread.id === id);
  return changes.length;
};

/** (deckId?) → the latest {id, until} of that deck, or of any, whose last day is still to come. */
export const useLatestSpread = deckId => {
  const all = spreads.use();
  return useCollection(
    collection =>
      all
        .filter(
          spread =>
            !isPast(spread, collection) &&
            (!deckId || spread.deckId === deckId) &&
            collection.cardCount(spread.deckId) > 0,
        )
        .at(-1),
    [all, deckId],
  );
};
