import {languageName} from '@exam-prep/core';
import {actions} from '@exam-prep/core/sync';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useTask} from '../../components';
import {accountValue} from '../../store/accountValue';
import {commit} from '../../store/collection';
import {showError} from '../../store/toast';
import {useCollection} from '../../store/useCollection';

// By the words' language, since a deck reads its fronts aloud in one language.
const lastDecks = accountValue('lastDecks', {});

/**
 * The state that a DeckSelect and a SaveButton share. `card` ({front, back, example}) goes to the
 * deck last used for `frontLang`, else to one in that language, else to a new one.
 */
export const useSaving = ({card, frontLang, backLang, onSaved}) => {
  const {t, i18n} = useTranslation();
  const [attempted, setAttempted] = useState(null);
  const lastId = lastDecks.use()[frontLang];
  const deck = useCollection(
    collection =>
      collection.deck(lastId) ??
      collection.decks().find(each => each.frontLang === frontLang),
    [lastId, frontLang],
  );
  const deckName =
    deck?.name ??
    t('lookup.defaultDeck', {language: languageName(frontLang, i18n.language)});

  const chooseDeck = id =>
    lastDecks.set({...lastDecks.get(), [frontLang]: id}).catch(showError);
  const addDeck = async (name, cards) => {
    const [{record}] = await commit(
      actions.addDeck({name, frontLang, backLang}, cards),
    );
    await chooseDeck(record.id);
  };
  const task = useTask(async () => {
    setAttempted({front: card.front, deckName});
    if (deck) {
      await commit(actions.addCard(deck.id, card));
      await chooseDeck(deck.id);
    } else {
      await addDeck(deckName, [card]);
    }
    onSaved?.();
  });
  const isSettled =
    !task.busy &&
    attempted?.front === card.front &&
    attempted.deckName === deckName;

  return {
    deckId: deck?.id,
    deckName,
    chooseDeck,
    addDeck,
    canSave: Boolean(card.back),
    save: () => task.run(),
    isSaved: isSettled && !task.error,
    error: isSettled ? task.error : null,
  };
};
