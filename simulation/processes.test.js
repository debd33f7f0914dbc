import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {toIso} from '#core';
import {actions} from '#core/sync';
import {reviewRecord} from '../server/testing/records.js';
import {
  FRENCH,
  agreedView,
  syncAll,
  twoDevices,
  words,
} from './support/account.js';
import {Device} from './support/Device.js';
import {serve} from './support/served.js';

const times = (count, make) => Promise.all(Array.from({length: count}, make));

test('kill -9 under load loses nothing that was acknowledged, and keeps no half batch', async context => {
  const {
    servers: [server],
    stop,
    start,
  } = await serve(context);
  const accounts = await times(8, () => twoDevices(server));
  const batches = [];

  for (const killAfter of [30, 77, 120]) {
    let acknowledged = 0;
    let killed;
    const keepRating = async ({a, cardId}, size) => {
      for (;;) {
        const reviews = Array.from({length: size}, () =>
          reviewRecord({id: cardId}, 'good'),
        );
        const batch = {ids: reviews.map(({id}) => id)};
        batches.push(batch);
        const body = {sentAt: toIso(Date.now()), reviews};
        const reply = await server(
          'POST',
          '/reviews/sync',
          body,
          a.token,
        ).catch(() => null);
        if (!reply) {
          return;
        }
        assert.deepEqual(reply.body.accepted, batch.ids);
        batch.acknowledged = true;
        if ((acknowledged += 1) === killAfter) {
          killed = stop('SIGKILL');
        }
      }
    };
    await Promise.all(
      accounts.flatMap(account =>
        [1, 1, 70].map(size => keepRating(account, size)),
      ),
    );
    assert.ok(killed);
    await killed;
    await start();
  }

  const views = await Promise.all(accounts.map(({a, b}) => agreedView(a, b)));
  const stored = new Set(views.flatMap(view => view.reviews.map(({id}) => id)));
  assert.ok(batches.some(batch => !batch.acknowledged));
  for (const {ids, acknowledged} of batches) {
    const kept = ids.filter(id => stored.has(id)).length;
    assert.ok(kept === ids.length || (kept === 0 && !acknowledged));
  }
});

test(
  'processes that start together on an empty PostgreSQL sync one user at once',
  {skip: !process.env.TEST_DATABASE_URL && 'needs TEST_DATABASE_URL'},
  async context => {
    const {servers} = await serve(context, 2);
    const deviceKey = randomUUID();
    const devices = await times(4, (_, index) => {
      // Like a load balancer, so that a push and the pull after it meet different processes.
      let turn = index;
      const balanced = (...request) =>
        servers[(turn += 1) % servers.length](...request);
      return new Device(balanced, deviceKey).signIn();
    });
    const [deck, card] = await devices[0].commit(
      actions.addDeck(FRENCH, words(1, 'first')),
    );
    await syncAll(...devices);

    await Promise.all(
      devices.map(async (device, index) => {
        for (const {front} of words(25)) {
          if (!device.collection.hasFront(deck.record.id, front)) {
            await device.commit(
              actions.addCard(deck.record.id, {front, back: `from ${index}`}),
            );
          }
          await device.commit(actions.rateCard(card.record.id, 'hard'));
          await device.sync();
        }
      }),
    );
    const {cards, reviews} = await agreedView(...devices);
    assert.deepEqual([cards.length, reviews.length], [26, 100]);
  },
);
