import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {MINUTE_MS} from '#core';
import {addCommunityDeck, copyOf} from '#core/community';
import {actions} from '#core/sync';
import {startServer} from '../server/testing/server.js';
import {agreedView, ratingsOf, twoDevices} from './support/account.js';
import {inProcess} from './support/servers.js';
import {holdTime} from './support/time.js';

const {app, signUp} = await startServer();
const listed = await (await signUp()).get('/community-decks?lang=en');
const [source] = listed.body.decks;
const {copyId} = source;
const time = holdTime(Date.now());
after(time.stop);

const act = (device, action) => {
  time.advance(MINUTE_MS);
  return device.commit(action);
};
const add = device => act(device, addCommunityDeck(source));
const cardAt = (device, place) =>
  device.collection
    .cards(copyId)
    .find(card => card.front === source.cards[place].front);
const rate = (device, place, rating) =>
  act(device, actions.rateCard(cardAt(device, place).id, rating));

/** Syncs, and shows that both devices hold one copy with each card once. */
const settle = async (a, b) => {
  const view = await agreedView(a, b);
  const textsOf = cards => cards.map(({front, back}) => [front, back]).sort();
  assert.deepEqual([...a.store.state.refused, ...b.store.state.refused], []);
  assert.equal(
    a.collection.decks().filter(deck => deck.sourceCommunityId).length,
    1,
  );
  assert.deepEqual(textsOf(a.collection.cards(copyId)), textsOf(source.cards));
  return view;
};

for (const order of ['first', 'last']) {
  const inOrder = (a, b) => (order === 'first' ? settle(a, b) : settle(b, a));

  test(`two devices add one deck and review it, and the earlier syncs ${order}`, async () => {
    const {a, b} = await twoDevices(inProcess(app));
    await add(a);
    await act(a, actions.editDeck(copyId, {name: 'Mine'}));
    await rate(a, 0, 'again');
    await rate(a, 1, 'good');
    await add(b);
    await rate(b, 0, 'easy');

    assert.deepEqual(ratingsOf(await inOrder(a, b)), ['again', 'good', 'easy']);
    assert.deepEqual(
      [0, 1, 2].map(place => cardAt(b, place).intervalDays),
      [3.25, 1, 0],
    );
    assert.equal(copyOf(b.collection, source).name, 'Mine');
  });

  test(`a deleted copy is added afresh on both devices, and the earlier syncs ${order}`, async () => {
    const {a, b} = await twoDevices(inProcess(app));
    await add(a);
    await rate(a, 0, 'easy');
    await act(a, actions.editDeck(copyId, {name: 'Mine'}));
    await act(a, actions.addCard(copyId, {front: 'own', back: 'card'}));
    await act(a, actions.deleteDeck(copyId));
    await agreedView(a, b);
    await add(a);
    assert.equal(a.collection.dueCount(copyId).new, source.cards.length);
    await add(b);
    await rate(b, 1, 'good');

    await inOrder(a, b);
    assert.deepEqual(
      [0, 1].map(place => cardAt(a, place).reps),
      [0, 1],
    );
    assert.equal(copyOf(a.collection, source).name, source.name);
  });
}

test('a deletion that a device never saw does not take its copy', async () => {
  const {a, b} = await twoDevices(inProcess(app));
  await add(a);
  await act(a, actions.deleteDeck(copyId));
  await a.sync();
  await add(b);
  await rate(b, 0, 'good');
  await settle(a, b);
  assert.equal(cardAt(a, 0).intervalDays, 1);
});

test('a copy is added, deleted and added again with no sync between', async () => {
  const {a, b} = await twoDevices(inProcess(app));
  await add(a);
  await rate(a, 0, 'easy');
  await act(a, actions.deleteDeck(copyId));
  await add(a);
  await settle(a, b);
  assert.equal(b.collection.dueCount(copyId).new, source.cards.length);
});
