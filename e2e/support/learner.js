import {randomUUID} from 'node:crypto';
import {
  cardRecord,
  deckRecord,
  pullAll,
  push,
} from '../../server/testing/records.js';

/** (server address, token?) → {call, get, post, patch, put, delete}, each giving {status, body}. */
export const httpCaller = (url, token) => {
  const call = async (method, path, body) => {
    const response = await fetch(url + path, {
      method: method.toUpperCase(),
      headers: {
        'content-type': 'application/json',
        ...(token && {authorization: `Bearer ${token}`}),
      },
      body: body && JSON.stringify(body),
    });
    return {
      status: response.status,
      body: response.status === 204 ? null : await response.json(),
    };
  };
  const verbs = ['get', 'post', 'patch', 'put', 'delete'].map(verb => [
    verb,
    (...args) => call(verb, ...args),
  ]);
  return {call, ...Object.fromEntries(verbs)};
};

/** (server address, settings?) → a new account, as seen through the API. */
export const newLearner = async (url, settings) => {
  const credentials = {
    email: `${randomUUID()}@example.com`,
    password: 'correct horse',
  };
  const {body} = await httpCaller(url).post('/auth/signup', {
    ...credentials,
    settings,
  });
  const api = httpCaller(url, body.token);

  /** ([[front, back, example?]], deck fields?) → {deck, cards} */
  const addDeck = async (rows, fields) => {
    const deck = deckRecord(fields);
    const cards = rows.map(([front, back, example]) =>
      cardRecord(deck, front, back, {example}),
    );
    await push(api, 'decks', [deck]);
    for (let start = 0; start < cards.length; start += 1000) {
      await push(api, 'cards', cards.slice(start, start + 1000));
    }
    return {deck, cards};
  };
  return {
    url,
    ...credentials,
    ...body,
    ...api,
    addDeck,
    pull: () => pullAll(api),
  };
};
