import {request} from './request';

const PATH = '/assistant/messages';
// A reply can take two provider calls, of two minutes each by default.
const REPLY_TIMEOUT_MS = 250_000;

/** ({id, text, skill?, lang?, level?}) → {message}. The same id again gives the same reply. */
export const postMessage = ({id, text, skill, lang, level}) =>
  request('POST', PATH, {
    body: {id, text, skill, lang, level},
    timeoutMs: REPLY_TIMEOUT_MS,
  });

/** (before?) → {messages, earlier}, oldest first. `earlier` is the next `before`, or null. */
export const fetchMessages = before => request('GET', PATH, {query: {before}});

export const deleteMessages = () => request('DELETE', PATH);

/** (the learner's message id, {question, choice}) → {message}: its quiz, with that answer marked. */
export const postAnswer = (id, body) =>
  request('POST', `${PATH}/${id}/answers`, {body});

/** (studied language) → {topics: [{names}], points: [{names, level}]} */
export const fetchSuggestions = lang =>
  request('GET', '/assistant/suggestions', {query: {lang}});
