import {searchKey} from '#core';
import {meaningLanguage} from '#core/words';
import {readContentFolder} from '../../content/files.js';
import {communityDeckKind} from '../community/kind.js';

const TOPICS = (await readContentFolder('vocabulary')).map(({id, names}) => ({
  id,
  names,
}));

/** ({language: name}, text) → whether the text is one of those names. */
export const isNamed = (names, text) =>
  Object.values(names).some(name => searchKey(name) === searchKey(text));

/**
 * ({app, user, lang}) → [{names, deck}]: the vocabulary topics, with meanings in the learner's own
 * language, or else in the interface language.
 */
export const readyTopics = async ({app, user, lang}) => {
  const decks = await app.content.published(communityDeckKind.name);
  return TOPICS.map(({id, names}) => {
    const own = names[user.nativeLang] ? user.nativeLang : user.uiLang;
    const deckId = `${lang}-${meaningLanguage(lang, own)}-${id}`;
    return {names, deck: decks.find(deck => deck.id === deckId)};
  }).filter(topic => topic.deck);
};
