import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY_MS, toIso} from '#core';
import {deckRecord, push} from '../../testing/records.js';
import {startServer} from '../../testing/server.js';

const {app, guest, signUp} = await startServer();

const listener = async () => {
  const learner = await signUp();
  const deck = deckRecord();
  await push(learner, 'decks', [deck]);
  const save = (fields, {agoMs = 0, skewMs = 0, as = learner} = {}) =>
    as.post('/shadow-sessions', {
      sentAt: toIso(Date.now() + skewMs),
      session: {
        id: randomUUID(),
        deckId: deck.id,
        cardIndex: 4,
        repeats: 3,
        gapSec: 1.5,
        speed: 0.8,
        updatedAt: toIso(Date.now() + skewMs - agoMs),
        ...fields,
      },
    });
  const list = async () =>
    (await learner.get('/shadow-sessions')).body.sessions;
  return {learner, deck, save, list};
};

test('a deck keeps one session for each mode', async () => {
  const {save, list} = await listener();
  const place = {cardId: randomUUID(), cardPosition: Date.now() * 1000};
  await save({cardIndex: 1});
  await save(place);
  await save({mode: 'auto', cardIndex: 2});
  const sessions = await list();
  const {id, deckId, updatedAt, ...shadowing} = sessions.find(
    session => session.mode === 'shadowing',
  );
  assert.equal(sessions.length, 2);
  assert.deepEqual(shadowing, {
    ...place,
    mode: 'shadowing',
    cardIndex: 4,
    repeats: 3,
    gapSec: 1.5,
    speed: 0.8,
  });
});

test('the latest place stands, whatever a device’s clock says', async () => {
  const {save} = await listener();
  const standing = async (...how) =>
    (await save(...how)).body.session.cardIndex;
  assert.equal(await standing({cardIndex: 1}, {skewMs: 365 * DAY_MS}), 1);
  assert.equal(await standing({cardIndex: 2}, {agoMs: 60_000}), 1);
  await save({mode: 'auto', cardIndex: 1}, {skewMs: DAY_MS, agoMs: 60_000});
  assert.equal(await standing({mode: 'auto', cardIndex: 3}), 3);
});

test('settings out of range are refused', async () => {
  const {save, list} = await listener();
  for (const wrong of [
    {repeats: 0},
    {repeats: 11},
    {gapSec: -1},
    {speed: 3},
    {cardIndex: 1.5},
    {mode: 'loud'},
    {updatedAt: 'yesterday'},
  ]) {
    assert.equal((await save(wrong)).status, 400, JSON.stringify(wrong));
  }
  assert.deepEqual(await list(), []);
});

test('sessions are private, and go with their deck and their account', async () => {
  const {learner, deck, save, list} = await listener();
  const stranger = await signUp();
  await save();
  assert.equal((await save({}, {as: stranger})).status, 404);
  assert.equal((await save({}, {as: guest})).status, 401);
  assert.deepEqual((await stranger.get('/shadow-sessions')).body.sessions, []);

  const deletedAt = toIso(Date.now());
  await push(learner, 'decks', [{...deck, updatedAt: deletedAt, deletedAt}]);
  assert.deepEqual(await list(), []);
  assert.equal((await save()).status, 404);
  await learner.delete('/account');
  const rows = app.db.selectFrom('shadowSessions').select('id');
  assert.deepEqual(await rows.where('deckId', '=', deck.id).execute(), []);
});
