import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, toIso} from '#core';
import {actions} from '#core/sync';
import {ratingsOf, syncAll, twoDevices} from './support/account.js';
import {startWorld} from './support/world.js';

const {server, wait} = await startWorld();
const YEAR_MS = 365 * DAY_MS;

for (const first of ['a', 'b']) {
  test(`A is a year ahead and rates, B rates five minutes later: both logged, B's stands (${first.toUpperCase()} syncs first)`, async () => {
    const account = await twoDevices(server);
    const {a, b, cardId} = account;
    a.clockError = YEAR_MS;
    const ratedAt = toIso(Date.now());
    await a.commit(actions.rateCard(cardId, 'easy'));
    wait(5);
    const [{record}] = await b.commit(actions.rateCard(cardId, 'again'));
    wait(1);
    await syncAll(account[first], a, b);

    for (const device of [a, b]) {
      const view = await device.view();
      assert.deepEqual(ratingsOf(view), ['easy', 'again']);
      assert.ok(view.reviews.some(review => review.reviewedAt === ratedAt));
      assert.equal(view.cards[0].dueAt, record.schedule.dueAt);
    }
  });
}

test('a device that is a year behind still wins with the later act', async () => {
  const {a, b, cardId} = await twoDevices(server);
  a.clockError = -YEAR_MS;
  await b.commit(actions.editCard(cardId, {back: 'loaf'}));
  wait(5);
  await a.commit(actions.editCard(cardId, {back: 'roll'}));
  await syncAll(a, b);
  assert.equal(b.collection.card(cardId).back, 'roll');
});

for (const [name, error] of Object.entries({
  ahead: YEAR_MS,
  behind: -YEAR_MS,
})) {
  test(`Good on a device a year ${name} is due tomorrow there, and on the others`, async () => {
    const {a, b, cardId} = await twoDevices(server);
    a.clockError = error;
    await a.commit(actions.rateCard(cardId, 'good'));
    await syncAll(a, b);
    for (const device of [a, b]) {
      await device.start();
      const {dueAt} = device.collection.card(cardId);
      assert.equal(dueAt, toIso(Date.now() + device.clockError + DAY_MS));
      assert.equal(device.collection.dueCount().total, 0);
    }
  });
}

test('an act from the future, sent once the clock is right, is placed now and loses to the next', async () => {
  const {a, b, cardId} = await twoDevices(server);
  a.clockError = YEAR_MS;
  await a.commit(actions.rateCard(cardId, 'easy'));
  await a.commit(actions.editCard(cardId, {back: 'loaf'}));
  a.clockError = 0;
  await a.sync();
  assert.equal((await a.view()).reviews[0].reviewedAt, toIso(Date.now()));

  wait(1);
  await b.commit(actions.rateCard(cardId, 'again'));
  await b.commit(actions.editCard(cardId, {back: 'roll'}));
  await syncAll(b, a);
  const {state, back} = a.collection.card(cardId);
  assert.deepEqual({state, back}, {state: 'learning', back: 'roll'});
});

test('an act stands after the version that it was made on, though the clock was set back', async () => {
  const {a, b, cardId} = await twoDevices(server);
  await b.commit(actions.rateCard(cardId, 'easy'));
  await b.commit(actions.editCard(cardId, {back: 'loaf'}));
  await syncAll(b, a);
  wait(1);
  a.clockError = -YEAR_MS;
  await a.commit(actions.rateCard(cardId, 'again'));
  await a.commit(actions.editCard(cardId, {back: 'roll'}));
  a.clockError = 0;
  await syncAll(a, b);
  const {lapses, back} = b.collection.card(cardId);
  assert.deepEqual({lapses, back}, {lapses: 1, back: 'roll'});
});
