import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {LIMITS} from '#core';
import {actions} from '#core/sync';
import {
  FRENCH,
  agreedView,
  ratingsOf,
  syncAll,
  twoDevices,
  words,
} from './support/account.js';
import {
  Device,
  losingReplies,
  losingRequests,
  reliable,
} from './support/Device.js';
import {startWorld} from './support/world.js';

const {server, wait} = await startWorld();

test('deck, card and review changes all queue offline, outlive the app, and sync later', async () => {
  const {a, b, cardId} = await twoDevices(server);
  a.network = losingRequests;
  await a.commit(actions.addDeck({...FRENCH, name: 'Offline'}, words(2)));
  await a.commit(actions.editCard(cardId, {back: 'loaf'}));
  await a.commit(actions.rateCard(cardId, 'good'));
  await assert.rejects(a.sync(), {code: 'offline'});
  const before = await a.view();

  await a.start();
  assert.deepEqual(await a.view(), before);
  assert.equal(a.store.unsent.size, 5);

  a.network = reliable;
  const {decks, cards, reviews} = await agreedView(a, b);
  assert.deepEqual([decks.length, cards.length, reviews.length], [2, 3, 1]);
  assert.deepEqual(a.disk.keysUnder('journal'), []);
});

test('a rating does not wait for a sync that hangs', async () => {
  const {a, cardId} = await twoDevices(server);
  a.network = () => new Promise(() => {});
  a.sync();
  await a.commit(actions.rateCard(cardId, 'good'));
  assert.equal(a.collection.card(cardId).reps, 1);
});

test('a rating does not wait while a sync stores a page, and that page does not erase it', async () => {
  const {a, b, cardId} = await twoDevices(server);
  await b.commit(actions.editCard(cardId, {back: 'loaf'}));
  await b.sync();
  a.disk.beforeSet = key =>
    key.includes('/cards/') && a.commit(actions.rateCard(cardId, 'good'));
  await a.sync();
  const {back, reps} = a.collection.card(cardId);
  assert.deepEqual(
    {back, reps, unsent: a.store.unsent.size},
    {back: 'loaf', reps: 1, unsent: 1},
  );
});

test('a write that fails is refused with its reason, and leaves no trace', async () => {
  const {a, b, cardId, deckId} = await twoDevices(server);
  const before = await a.view();
  a.disk.room = 1;
  await assert.rejects(a.commit(actions.addCards(deckId, words(400))), {
    code: 'storage',
  });
  await assert.rejects(a.commit(actions.rateCard(cardId, 'good')), {
    code: 'storage',
  });
  assert.deepEqual(await a.view(), before);
  assert.deepEqual(a.disk.keysUnder('journal'), []);
  a.disk.room = Infinity;
  assert.deepEqual(await agreedView(await a.start(), b), before);
});

test('an import that is killed half-way is wholly absent, and takes no room', async () => {
  const {a, deckId} = await twoDevices(server);
  a.disk.fuse = 2;
  await assert.rejects(a.commit(actions.addCards(deckId, words(400))));
  assert.equal(a.disk.keysUnder('journal').length, 2);
  await a.start();
  assert.equal(a.collection.cardCount(), 1);
  assert.deepEqual(a.disk.keysUnder('journal'), []);
});

test('killed at each write of a sync that compacts, the app reopens with everything', async () => {
  let finished = false;
  for (let writes = 0; !finished; writes += 1) {
    const {a, b, deckId, cardId} = await twoDevices(server);
    const added = await a.commit(actions.addCards(deckId, words(300)));
    await a.sync();
    await a.commit(actions.resetCards(added.map(({record}) => record.id)));
    await a.commit(actions.rateCard(cardId, 'good'));
    a.disk.fuse = writes;
    await a.sync().catch(() => {});
    finished = a.app.alive;
    assert.equal(a.store.snapshot.cardRows === 301 || !finished, true);
    a.disk.fuse = Infinity;

    await a.start();
    assert.deepEqual(
      [a.collection.cardCount(), a.collection.card(cardId).reps],
      [301, 1],
    );
    assert.deepEqual(ratingsOf(await agreedView(a, b)), ['good']);
  }
});

test('with no room to compact, sync still succeeds and leaves no half copy', async () => {
  const {a, deckId} = await twoDevices(server);
  const added = await a.commit(actions.addCards(deckId, words(600)));
  await a.sync();
  await a.commit(actions.resetCards(added.map(({record}) => record.id)));
  let segments;
  a.disk.beforeSet = key => {
    if (key.endsWith('/state')) {
      segments = a.disk.keysUnder('cards');
      a.disk.room = 2;
    }
  };
  await a.sync();
  assert.ok(a.disk.room < 0);
  assert.deepEqual(a.disk.keysUnder('cards'), segments);
});

test('the server stores 2 reviews and the reply is lost: 2 in the log, and nothing missed', async () => {
  const {a, b, cardId, deckId} = await twoDevices(server);
  await a.commit(actions.rateCard(cardId, 'again'));
  wait(10);
  await a.commit(actions.rateCard(cardId, 'good'));
  a.network = losingReplies;
  await assert.rejects(a.sync(), {code: 'offline'});
  await b.commit(actions.addCard(deckId, {front: 'eau', back: 'water'}));
  await b.sync();
  assert.equal((await b.view()).reviews.length, 2);

  a.network = reliable;
  await a.sync();
  const view = await a.view();
  assert.deepEqual(ratingsOf(view), ['again', 'good']);
  assert.deepEqual([view.cards.length, a.collection.card(cardId).reps], [2, 2]);
});

test('a portal that answers in place of the server drops nothing from the queue', async () => {
  const {a, b, cardId} = await twoDevices(server);
  await a.commit(actions.rateCard(cardId, 'good'));
  a.network = async () => ({status: 200, body: {signIn: 'required'}});
  await assert.rejects(a.sync());
  a.network = reliable;
  assert.deepEqual(ratingsOf(await agreedView(a, b)), ['good']);
});

test('a 401 keeps the queue for that account, and the next account sees none of it', async () => {
  const {a, b, cardId} = await twoDevices(server);
  await a.commit(actions.rateCard(cardId, 'good'));
  await a.expireToken();
  await assert.rejects(a.sync(), {status: 401});
  await a.store.close(false);

  const next = await new Device(server, randomUUID(), {disk: a.disk}).signIn();
  assert.deepEqual(await agreedView(next), {decks: [], cards: [], reviews: []});
  await next.store.close(true);

  await a.signIn();
  assert.equal(a.store.unsent.size, 1);
  assert.deepEqual(ratingsOf(await agreedView(a, b)), ['good']);
});

test('signing out with nothing unsent leaves nothing behind, even in the middle of a sync', async () => {
  const {a, b, cardId} = await twoDevices(server);
  await b.commit(actions.rateCard(cardId, 'good'));
  await b.sync();
  a.network = deliver => a.store.close(true).then(deliver);
  await a.sync();
  assert.equal(a.disk.values.size, 0);
});

test('a change that the server refuses is listed and taken back, and blocks no other', async () => {
  const {a, b, cardId, deckId} = await twoDevices(server);
  const stray = context =>
    actions
      .addCard(deckId, {front: 'eau', back: 'water'})(context)
      .map(change => ({
        ...change,
        record: {...change.record, deckId: randomUUID()},
      }));
  await a.commit(stray);
  await a.commit(actions.rateCard(cardId, 'good'));
  assert.deepEqual(ratingsOf(await agreedView(a, b)), ['good']);
  assert.equal(a.collection.allCards.size, 1);
  await a.start();
  assert.deepEqual(
    a.store.state.refused.map(({code, record}) => [code, record.front]),
    [['not_found', 'eau']],
  );
});

test('a large import travels in small calls, and goes on from where the network dropped', async () => {
  const {a, b, deckId} = await twoDevices(server);
  const long = words(1200).map(text => ({
    ...text,
    back: 'é'.repeat(LIMITS.back),
  }));
  await a.commit(actions.addCards(deckId, long));
  const sizes = [];
  let calls = 0;
  a.network = (deliver, {body}) => {
    calls += 1;
    if (calls === 5) {
      return losingRequests();
    }
    sizes.push(body?.cards.length ?? 0);
    return deliver();
  };
  await assert.rejects(a.sync());
  await syncAll(a, b);
  assert.equal(
    sizes.reduce((sum, size) => sum + size),
    1200,
  );
  assert.ok(Math.max(...sizes) <= 100);
  assert.equal((await agreedView(a, b)).cards.length, 1201);
});
