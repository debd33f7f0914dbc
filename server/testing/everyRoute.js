import {randomUUID} from 'node:crypto';
import {sendRecording, startExam} from './exams.js';
import {cardRecord, deckRecord, push, reviewRecord} from './records.js';

/** (caller) → every documented call, as {method, path, isPublic, summary, params, query, body}. */
export const listRoutes = async api => {
  const {paths} = (await api.get('/openapi.json')).body;
  return Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(
      ([method, {summary, security, parameters = [], requestBody}]) => {
        const part = place => ({
          type: 'object',
          properties: Object.fromEntries(
            parameters
              .filter(given => given.in === place)
              .map(({name, schema}) => [name, schema]),
          ),
          required: parameters
            .filter(given => given.in === place && given.required)
            .map(({name}) => name),
        });
        const body = requestBody?.content['application/json']?.schema;
        return {
          method,
          path,
          summary,
          isPublic: security.length === 0,
          params: part('path'),
          query: part('query'),
          body,
        };
      },
    ),
  );
};

/** (schema, (property name, parent's name) → a value or undefined) → a value that fits. */
const exampleOf = (schema, known, name, parent) => {
  const value = known(name, parent);
  if (value !== undefined) {
    return value;
  }
  if (schema.enum) {
    return schema.enum[0];
  }
  switch (schema.type) {
    case 'object':
      return Object.fromEntries(
        Object.entries(schema.properties ?? {})
          .filter(
            ([key]) =>
              schema.required?.includes(key) || known(key, name) !== undefined,
          )
          .map(([key, inner]) => [key, exampleOf(inner, known, key, name)]),
      );
    case 'array':
      return [exampleOf(schema.items, known, name, parent)];
    case 'string':
      return (
        {uuid: randomUUID(), 'time-stamp': new Date().toISOString()}[
          schema.format
        ] ?? 'fr'
      );
    case 'boolean':
      return false;
    default:
      return schema.minimum ?? 1;
  }
};

/** (route, known) → {params, query, body} that fit its schemas. */
export const exampleCall = (route, known) => ({
  params: exampleOf(route.params, known, route.path.split('/')[1]),
  query: exampleOf(route.query, known, 'query'),
  body: route.body && exampleOf(route.body, known, 'body'),
});

export const callRoute = (api, {method, path}, {params, query, body}) => {
  const url = path.replace(/{(\w+)}/g, (_, name) =>
    encodeURIComponent(String(params?.[name]).toWellFormed()),
  );
  const search = new URLSearchParams(
    Object.entries(query ?? {}).map(([name, value]) => [name, String(value)]),
  );
  return api.call(method, `${url}?${search}`, JSON.stringify(body), {
    'content-type': 'application/json',
  });
};

/** Gives the learner a record of every kind, each holding `words`. Returns `known`, for their ids. */
export const fillAccount = async (learner, words) => {
  const deck = deckRecord({name: words});
  const card = cardRecord(deck, words, words);
  const review = reviewRecord(card, 'good');
  const now = new Date().toISOString();
  await push(learner, 'decks', [deck]);
  await push(learner, 'cards', [card]);
  await push(learner, 'reviews', [review]);
  const session = {
    id: randomUUID(),
    deckId: deck.id,
    cardIndex: 0,
    repeats: 1,
    gapSec: 1,
    speed: 1,
    updatedAt: now,
  };
  await learner.post('/shadow-sessions', {sentAt: now, session});
  await learner.patch('/me', {aiConsent: true});

  const {attempt, items} = await startExam(learner, {
    exam: 'celpip',
    skill: 'speaking',
    part: 1,
  });
  const task = {attemptId: attempt.id, itemId: items[0].id};
  await sendRecording(
    learner,
    task.attemptId,
    task.itemId,
    Buffer.from(words.repeat(500)),
  );
  await learner.post(`/attempts/${attempt.id}/submit`, {answers: {}});
  await learner.post('/ai/score', task);
  const messageId = randomUUID();
  await learner.post('/assistant/messages', {id: messageId, text: words});

  const ids = {
    decks: deck.id,
    cards: card.id,
    reviews: review.id,
    reschedules: review.id,
    session: session.id,
    attempts: attempt.id,
    body: attempt.id,
    assistant: messageId,
  };
  return (name, parent) =>
    name === 'id'
      ? ids[parent]
      : {...task, deckId: deck.id, cardId: card.id}[name];
};

/** (db, userId) → that user's rows in every table that the schema says can hold some. */
export const rowsOf = async (db, userId) => {
  const rows = {};
  for (const {name, columns} of await db.introspection.getTables()) {
    const column =
      name === 'users'
        ? 'id'
        : columns.find(found => found.name === 'userId')?.name;
    if (column) {
      const found = await db
        .selectFrom(name)
        .selectAll()
        .where(column, '=', userId)
        .execute();
      rows[name] = found.map(row => JSON.stringify(row)).sort();
    }
  }
  return rows;
};
