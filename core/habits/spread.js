import {byDueTime, byPosition} from '../cards/due.js';
import {ROUND_SIZE} from '../cards/queue.js';
import {scheduleOf} from '../cards/schedule.js';
import {postponeCards, undo} from '../sync/actions.js';
import {addDays, toIso} from '../time.js';
import {dailyLoad} from './load.js';

export const SPREAD_DAYS = {min: 2, max: 365};

/** (due count) → how many cards a spread can move. Learning cards return within the day, and stay. */
export const pileSize = due => due.review + due.new;

/** (due count) → whether it is worth offering a spread. */
export const isLargePile = due => pileSize(due) > 2 * ROUND_SIZE;

/** (number) → whether a pile can be spread over that many days. */
export const isSpreadLength = days =>
  Number.isInteger(days) && days >= SPREAD_DAYS.min && days <= SPREAD_DAYS.max;

/** (due count) → a first offer: two rounds a day, within a month. */
export const suggestedSpread = due =>
  Math.min(
    30,
    Math.max(SPREAD_DAYS.min, Math.ceil(pileSize(due) / (2 * ROUND_SIZE))),
  );

/**
 * (load: cards due on each day, pile: how many of today's can move) → {shares, load}: each day's
 * part of the pile, and its load afterwards. The lightest days fill first.
 */
export const levelLoad = (load, pile) => {
  const fixed = load.map((count, day) => (day === 0 ? count - pile : count));
  let level = Infinity;
  let sum = pile;
  [...fixed]
    .sort((a, b) => a - b)
    .forEach((count, lighter) => {
      sum += count;
      level = Math.min(level, Math.floor(sum / (lighter + 1)));
    });
  const shares = fixed.map(count => Math.max(0, level - count));
  let rest = shares.reduce((left, share) => left - share, pile);
  fixed.forEach((count, day) => {
    if (rest > 0 && count <= level) {
      shares[day] += 1;
      rest -= 1;
    }
  });
  return {shares, load: fixed.map((count, day) => count + shares[day])};
};

// A memory with a short interval fades soonest, and a new card has nothing to lose by waiting.
const byUrgency = (a, b) => a.intervalDays - b.intervalDays || byDueTime(a, b);

/** (deckId | undefined, days) → the action that spreads today's pile, today being the first day. */
export const spreadPile = (deckId, days) => context => {
  const {collection, now} = context;
  const pile = [
    ...collection.dueCards(deckId, 'review').sort(byUrgency),
    ...collection.dueCards(deckId, 'new').sort(byPosition),
  ];
  const {shares} = levelLoad(
    dailyLoad(collection.cards(deckId), now, days),
    pile.length,
  );
  const dueTimes = new Map();
  let next = shares[0];
  for (let day = 1; day < days; day += 1) {
    const dueAt = toIso(addDays(now, day));
    pile
      .slice(next, next + shares[day])
      .forEach(card => dueTimes.set(card.id, dueAt));
    next += shares[day];
  }
  return postponeCards(dueTimes)(context);
};

/** (a change of a spread) → [change id, card id, schedule id before, due time before]: all that Undo needs. */
export const toMove = ({record, restores}) => [
  record.id,
  record.cardId,
  record.after,
  restores.dueAt,
];

/** (moves) → the action that brings back the cards that have not been rated or moved again since. */
export const undoMoves = moves => context => {
  const reviewedAt = toIso(context.now);
  const standing = moves.flatMap(([id, cardId, after, dueAt]) => {
    const card = context.collection.card(cardId);
    if (card?.scheduleId !== id) {
      return [];
    }
    const schedule = scheduleOf(card);
    return {
      type: 'reschedule',
      record: {id, cardId, reviewedAt, after, kind: 'spread', schedule},
      restores: {...schedule, dueAt},
    };
  });
  return undo(standing)(context);
};
