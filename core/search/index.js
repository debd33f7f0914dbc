import {isDue} from '../cards/due.js';
import {CardIndex} from './CardIndex.js';

export const OFTEN_FORGOTTEN_LAPSES = 3;

const FILTERS = {
  due: (cards, {due}) => cards.filter(card => isDue(card, due.dayEnd)),
  new: cards => cards.filter(card => card.state === 'new'),
  forgotten: cards =>
    cards
      .filter(card => card.lapses >= OFTEN_FORGOTTEN_LAPSES)
      .sort((a, b) => b.lapses - a.lapses),
};

export const CARD_FILTERS = Object.keys(FILTERS);

const indexes = new WeakMap();

/** (collection) → its one CardIndex. */
export const cardIndexOf = collection => {
  if (!indexes.has(collection)) {
    indexes.set(collection, new CardIndex(collection));
  }
  return indexes.get(collection);
};

/** (collection, {deckId?, query?, filter?: one of CARD_FILTERS}) → cards, in the order to show them. */
export const findCards = (collection, {deckId, query = '', filter}) => {
  const cards = cardIndexOf(collection).search(deckId, query);
  return filter ? FILTERS[filter](cards, collection) : cards;
};
