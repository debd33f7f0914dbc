import {scheduleOf} from '../cards/schedule.js';
import {toIso} from '../time.js';

const textChange = (type, stored, fields, updatedAt) => {
  const {id, deletedAt, textId, savedAt} = stored;
  return {
    type,
    record: {
      id,
      ...fields,
      updatedAt,
      deletedAt,
      // A text that the server still has is known by its id, and changes nothing.
      changeId: deletedAt ? `${id}@${savedAt}` : textId,
    },
  };
};

const deckChange = deck => {
  const {name, frontLang, backLang, typeAnswer, sourceCommunityId} = deck;
  return textChange(
    'deck',
    deck,
    {name, frontLang, backLang, typeAnswer, sourceCommunityId},
    deck.updatedAt,
  );
};

const cardChange = card => {
  const {deckId, front, back, example, position} = card;
  return textChange(
    'card',
    card,
    {deckId, front, back, example, position},
    toIso(card.savedAt),
  );
};

/**
 * What a device can give back to a server that has lost everything since a time: the decks and
 * cards saved since then, with the history of those cards. The server ignores what it has.
 * ({decks, cards}: Maps as last pulled, Map of reviews, lostSince: ms, newId()) → changes
 */
export const lostChanges = (replica, reviews, lostSince, newId) => {
  const isLost = stored => stored?.savedAt >= lostSince;
  const cards = [...replica.cards.values()].filter(isLost);

  const ratings = [...reviews.values()].flatMap(review => {
    const card = replica.cards.get(review.cardId);
    const schedule = card?.scheduleId === review.id ? scheduleOf(card) : null;
    return isLost(card) ? {type: 'review', record: {...review, schedule}} : [];
  });
  const resetsAndSpreads = cards
    .filter(card => card.scheduleId && !reviews.has(card.scheduleId))
    .map(card => ({
      type: 'reschedule',
      record: {
        id: newId(),
        cardId: card.id,
        kind: 'restore',
        reviewedAt: toIso(card.savedAt),
        schedule: scheduleOf(card),
      },
    }));
  return [
    ...[...replica.decks.values()].filter(isLost).map(deckChange),
    ...cards.map(cardChange),
    ...ratings,
    ...resetsAndSpreads,
  ];
};
