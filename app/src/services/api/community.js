import {request} from './request';

/** (the learner's language) → {decks: [{id, copyId, name, lang, targetLang, cards}], langs} */
export const getCommunityDecks = lang =>
  request('GET', '/community-decks', {query: {lang}});
