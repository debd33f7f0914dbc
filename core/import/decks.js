import {LIMITS} from '../cards/rules.js';
import {Refusal, addCards, addDeck} from '../sync/actions.js';
import {deckKey} from './cards.js';

/** (decks, {name, frontLang?, backLang?}) → the first of them with that name and those languages. */
export const deckLike = (decks, {name, frontLang, backLang}) =>
  decks.find(
    deck =>
      deck.name === name &&
      deck.frontLang === (frontLang ?? deck.frontLang) &&
      deck.backLang === (backLang ?? deck.backLang),
  );

/** An action: (cards that each name their `deck`, {frontLang, backLang} for new decks that name none) */
export const addCardsByDeck = (cards, languages) => context => {
  const {collection} = context;
  if (collection.cardCount() + cards.length > LIMITS.cardsPerAccount) {
    throw new Refusal('card_limit');
  }
  const groups = new Map();
  for (const card of cards) {
    const key = deckKey(card.deck);
    if (!groups.has(key)) {
      groups.set(key, []);
    }
    groups.get(key).push(card);
  }
  return [...groups.values()].flatMap(group => {
    const {deck} = group[0];
    const {
      name,
      frontLang = languages.frontLang,
      backLang = languages.backLang,
    } = deck;
    const existing = deckLike(collection.decks(), deck);
    const action = existing
      ? addCards(existing.id, group)
      : addDeck({name, frontLang, backLang}, group);
    return action(context);
  });
};
