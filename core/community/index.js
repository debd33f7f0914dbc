import {cardText} from '../cards/rules.js';
import {addDeck} from '../sync/actions.js';

/** (collection, community deck) → the learner's copy of it, or undefined. */
export const copyOf = (collection, {id}) =>
  collection.decks().find(deck => deck.sourceCommunityId === id);

/**
 * An action: (community deck). It adds a copy, unless there is one. Every device gives it the same
 * id, so two that add it before they sync end with one deck, whose cards the server merges.
 * A copy that was deleted starts afresh.
 */
export const addCommunityDeck = source => context => {
  const {collection, newId} = context;
  if (copyOf(collection, source)) {
    return [];
  }
  const {id, copyId, name, lang, targetLang, cards} = source;
  const fields = {
    name,
    frontLang: targetLang,
    backLang: lang,
    sourceCommunityId: id,
  };
  const [{record: deck}, ...added] = addDeck(fields, cards)(context);
  const change = (type, record, changeId = newId()) => ({
    type,
    record: {updatedAt: deck.updatedAt, ...record, changeId},
  });
  const copy = {...deck, id: copyId};
  const deleted = collection.allDecks.get(copyId);
  const oldCards = [...(collection.byDeck.get(copyId)?.values() ?? [])];

  return [
    // All devices name the first version alike, so a later add undoes no renaming.
    deleted
      ? change('deck', {...copy, after: deleted.textId})
      : change('deck', copy, copyId),
    // Also outlives a deletion that this device has not heard of.
    change('deck', {...copy, restore: true}),
    ...oldCards.map(card =>
      change('card', {
        id: card.id,
        deckId: copyId,
        ...cardText(card),
        deletedAt: deck.updatedAt,
      }),
    ),
    ...added.map(({record}) => change('card', {...record, deckId: copyId})),
  ];
};
