import assert from 'node:assert/strict';
import {test} from 'node:test';
import {expect} from '@playwright/test';
import {buildApp} from '../../app.js';
import {rowsOf} from '../../testing/everyRoute.js';
import {cardRecord, deckRecord, push} from '../../testing/records.js';
import {startServer} from '../../testing/server.js';
import {setCredentials} from './queries.js';

const PATIENT = {timeout: 60_000};

const {app, signUp} = await startServer();

const learnerWith = async thousands => {
  const learner = await signUp();
  const deck = deckRecord();
  await push(learner, 'decks', [deck]);
  for (let batch = 0; batch < thousands; batch += 1) {
    await push(
      learner,
      'cards',
      Array.from({length: 1000}, (_, index) =>
        cardRecord(deck, `${batch} ${index}`, 'word'),
      ),
    );
  }
  return learner;
};

const rowCount = async ({user}) =>
  Object.values(await rowsOf(app.db, user.id)).flat().length;

test('a large account is closed at once and then erased whole', async () => {
  const [large, other] = [await learnerWith(3), await learnerWith(1)];
  const others = await rowCount(other);
  assert.equal((await large.delete('/account')).status, 204);
  assert.equal((await large.get('/me')).status, 401);
  await expect.poll(() => rowCount(large), PATIENT).toBe(0);
  assert.equal(await rowCount(other), others);
});

test('the next start finishes a deletion that was cut off, and touches no other account', async () => {
  const closed = await learnerWith(1);
  const kept = [
    await signUp(),
    await signUp({email: 'kept@example.com', password: 'correct horse'}),
  ];
  await setCredentials(app.db, closed.user.id, {email: null});
  const restarted = await buildApp(app.settings);
  try {
    await restarted.ready();
    await expect.poll(() => rowCount(closed), PATIENT).toBe(0);
  } finally {
    await restarted.close();
  }
  for (const learner of kept) {
    assert.equal((await learner.get('/me')).status, 200);
  }
});
