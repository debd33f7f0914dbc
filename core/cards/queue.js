import {byDueTime, byPosition} from './due.js';

export const ROUND_SIZE = 25;

/** The first `count` of `cards` by `order`, without sorting a large pile. */
const firstBy = (cards, order, count) => {
  const best = [];
  for (const card of cards) {
    if (best.length < count || order(card, best[count - 1]) < 0) {
      let place = best.length;
      while (place > 0 && order(card, best[place - 1]) < 0) {
        place -= 1;
      }
      best.splice(place, 0, card);
      best.length = Math.min(best.length, count);
    }
  }
  return best;
};

/** (cards) → the one due first, or undefined. */
export const soonest = cards => firstBy(cards, byDueTime, 1)[0];

const ripeCards = (collection, deckId, now) =>
  collection.dueCards(deckId, 'learning').filter(card => card.dueAt <= now);

/**
 * (collection, deckId?, now: ISO) → the cards of one round: learning cards whose time has come,
 * then reviews, then new cards. With `early`, the learning cards that are still waiting instead.
 */
export const planRound = (collection, deckId, now, early = false) => {
  if (early) {
    return firstBy(
      collection.dueCards(deckId, 'learning'),
      byDueTime,
      ROUND_SIZE,
    );
  }
  const plan = firstBy(
    ripeCards(collection, deckId, now),
    byDueTime,
    ROUND_SIZE,
  );
  for (const [state, order] of [
    ['review', byDueTime],
    ['new', byPosition],
  ]) {
    if (plan.length < ROUND_SIZE) {
      plan.push(
        ...firstBy(
          collection.dueCards(deckId, state),
          order,
          ROUND_SIZE - plan.length,
        ),
      );
    }
  }
  return plan;
};

/** (collection, deckId?, a card as it was planned) → the card, unless rated, moved or deleted since. */
export const stillPlanned = (collection, deckId, planned) => {
  const card = collection.card(planned.id);
  return card?.scheduleId === planned.scheduleId &&
    (!deckId || card.deckId === deckId)
    ? card
    : undefined;
};

/** (collection, deckId?, now: ISO, plan, ratings so far) → what is left of a round, next card first. */
export const restOfRound = (collection, deckId, now, plan, rated) => {
  const ripe = firstBy(
    ripeCards(collection, deckId, now),
    byDueTime,
    ROUND_SIZE,
  );
  const planned = plan
    .map(card => stillPlanned(collection, deckId, card))
    .filter(Boolean);
  return [...new Set([...ripe, ...planned])].slice(
    0,
    Math.max(0, ROUND_SIZE - rated),
  );
};
