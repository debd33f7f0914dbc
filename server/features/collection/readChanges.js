import {toIso} from '#core';
import {timeOfSeq} from './Batch.js';

// Small enough that a phone takes a page in without dropping a tap.
export const PAGE = {cards: 1000, reviews: 2000};

export const toDeck = row => ({
  ...row,
  ownerId: row.userId,
  savedAt: timeOfSeq(row.seq),
});

/**
 * (rows, cursor) → one page of changes. The cursor holds a change number for each table, so a new
 * device gets all its cards before any history.
 */
export const readChanges = async (rows, since = '0.0.0') => {
  const [deckSeq, cardSeq, reviewSeq] = since.split('.').map(Number);
  const cards = await rows.since('cards', cardSeq, PAGE.cards);
  // Read after the cards, so that no card arrives without its deck.
  const decks = await rows.since('decks', deckSeq);
  const log =
    cards.length < PAGE.cards
      ? await rows.since('reviews', reviewSeq, PAGE.reviews)
      : [];
  const ratings = log.filter(entry => entry.rating);

  for (const card of cards) {
    card.deletedAt ??= card.mergedInto && card.updatedAt;
    card.savedAt = timeOfSeq(card.seq);
  }
  return {
    decks: decks.map(toDeck),
    cards,
    reviews: ratings.filter(review => !review.undone),
    undone: ratings.filter(review => review.undone).map(review => review.id),
    cursor: [
      decks.at(-1)?.seq ?? deckSeq,
      cards.at(-1)?.seq ?? cardSeq,
      log.at(-1)?.seq ?? reviewSeq,
    ].join('.'),
    more: cards.length === PAGE.cards || log.length === PAGE.reviews,
    // Read last, so that it covers every row above.
    mark: await rows.markUpTo(),
    now: toIso(Date.now()),
  };
};
