import {LIMITS} from '@exam-prep/core';
import {addCardsByDeck, deckLike} from '@exam-prep/core/import';
import {actions} from '@exam-prep/core/sync';
import {useCallback, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {getCollection} from '../../store/collection';
import {useCollection} from '../../store/useCollection';
import {suggestedLanguages} from '../deck-forms';

export const NEW_DECK = 'new';
export const DECKS_OF_FILE = 'file';

const nameFrom = file =>
  [...(file?.name.replace(/\.\w+$/, '').trim() ?? '')]
    .slice(0, LIMITS.deckName)
    .join('');

/** Where the cards go: one of the learner's decks, a new one, or the decks that the file names. */
export const useDestination = ({file, table, options}, deckId) => {
  const {t} = useTranslation();
  const [chosen, choose] = useState(deckId);
  const [typed, setTyped] = useState({});
  const namesDecks = Boolean(table?.deckColumns);

  const suggested = suggestedLanguages();
  const named = [table?.frontLang, table?.backLang];
  const [frontLang = suggested.frontLang, backLang = suggested.backLang] =
    options.swap ? named.reverse() : named;
  const name = nameFrom(file) || t('import.deckName');
  const fields = {name, frontLang, backLang, ...typed};
  // A list that is imported again goes where it went before.
  const isOpen = !chosen && !namesDecks && Object.keys(typed).length === 0;
  const deck = useCollection(
    collection =>
      isOpen
        ? deckLike(collection.decks(), {name, frontLang, backLang})
        : collection.deck(chosen),
    [isOpen, chosen, name, frontLang, backLang],
  );
  const byDeck = !deck && namesDecks && chosen !== NEW_DECK;

  const id = deck?.id;
  const isKnown = useCallback(
    card => {
      const collection = getCollection();
      const target = card.deck
        ? deckLike(collection.decks(), card.deck)?.id
        : id;
      return Boolean(target) && collection.hasFront(target, card.front);
    },
    [id],
  );
  const actionFor = cards => {
    if (byDeck) {
      return addCardsByDeck(cards, fields);
    }
    return deck ? actions.addCards(id, cards) : actions.addDeck(fields, cards);
  };

  return {
    deck,
    byDeck,
    namesDecks,
    namesLanguages: table?.deckColumns?.length > 1,
    choose,
    fields,
    setField: (key, value) => setTyped(old => ({...old, [key]: value})),
    isKnown,
    actionFor,
  };
};
