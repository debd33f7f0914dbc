import {byPosition} from '../cards/due.js';

export const PLAYER_RANGES = {
  repeats: {min: 1, max: 10, step: 1},
  gapSec: {min: 0, max: 10, step: 0.5},
  speed: {min: 0.5, max: 2, step: 0.1},
};

export const PLAYER_DEFAULTS = {
  auto: {repeats: 1, gapSec: 2, speed: 1},
  shadowing: {repeats: 3, gapSec: 3, speed: 1},
};

export const PLAYER_MODES = Object.keys(PLAYER_DEFAULTS);

/** (cards in order, index) → {cardIndex, cardId, cardPosition}: a place that outlives deletions. */
export const bookmarkAt = (cards, cardIndex) => ({
  cardIndex,
  cardId: cards[cardIndex].id,
  cardPosition: cards[cardIndex].position,
});

export const START_OF_DECK = {cardIndex: 0, cardId: null, cardPosition: null};

/** (cards in order, bookmark) → the index of its card, or of the next if that is gone; else -1. */
export const findBookmark = (cards, {cardIndex, cardId, cardPosition}) => {
  if (!cardId) {
    return cardIndex < cards.length ? cardIndex : -1;
  }
  const own = cards.findIndex(card => card.id === cardId);
  const gone = {id: cardId, position: cardPosition};
  return own >= 0 ? own : cards.findIndex(card => byPosition(card, gone) > 0);
};

/** (index) → the place where that card begins. */
export const startOfCard = index => ({index, repeat: 0, step: 'word'});

/** ({index, repeat, step}, repeats) → the next place: word, meaning, gap, so many times a card. */
export const nextPlace = ({index, repeat, step}, repeats) => {
  if (step !== 'gap') {
    return {index, repeat, step: step === 'word' ? 'meaning' : 'gap'};
  }
  return repeat + 1 < repeats
    ? {index, repeat: repeat + 1, step: 'word'}
    : startOfCard(index + 1);
};

/** (text, speed) → ms for which a text with no voice stays on show. */
export const readingTime = (text, speed) =>
  Math.min(1000 + 50 * text.length, 15_000) / speed;
