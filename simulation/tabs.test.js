import assert from 'node:assert/strict';
import {test} from 'node:test';
import {actions} from '#core/sync';
import {agreedView, ratingsOf, twoDevices, words} from './support/account.js';
import {Dice} from './support/Dice.js';
import {reliable} from './support/Device.js';
import {startWorld} from './support/world.js';

const {server, wait} = await startWorld();

const twoTabs = async () => {
  const account = await twoDevices(server);
  return {...account, tab: await account.another({disk: account.a.disk})};
};

test('two tabs that work offline at once both keep their changes', async () => {
  const {a, tab, cardId, deckId} = await twoTabs();
  await Promise.all([
    a.commit(actions.rateCard(cardId, 'good')),
    tab.commit(actions.addCard(deckId, {front: 'eau', back: 'water'})),
  ]);
  await a.start();
  assert.deepEqual(
    [a.collection.cardCount(), a.collection.card(cardId).reps],
    [2, 1],
  );
});

test("one tab's sync does not drop a change of the other that it has not read", async () => {
  const {a, b, tab, cardId} = await twoTabs();
  await tab.commit(actions.rateCard(cardId, 'again'));
  wait(1);
  await a.commit(actions.rateCard(cardId, 'good'));
  await a.sync();
  assert.deepEqual(ratingsOf(await agreedView(await tab.start(), a, b)), [
    'again',
    'good',
  ]);
});

test('a slow reply to one tab does not overwrite the newer copy that the other stored', async () => {
  const {a, b, tab, cardId} = await twoTabs();
  await b.commit(actions.editCard(cardId, {back: 'loaf'}));
  await b.sync();
  a.network = async deliver => {
    const stale = await deliver();
    a.network = reliable;
    wait(1);
    await b.commit(actions.editCard(cardId, {back: 'roll'}));
    await b.sync();
    await tab.sync();
    return stale;
  };
  await a.sync();
  assert.equal(a.collection.card(cardId).back, 'roll');
  assert.equal((await tab.start()).collection.card(cardId).back, 'roll');
});

test('a tab that opens during an import in the other does not take it for a broken one', async () => {
  const {a, tab, deckId} = await twoTabs();
  const openings = [];
  a.disk.beforeSet = () => {
    openings.push(tab.store.load());
    return new Promise(setImmediate);
  };
  await a.commit(actions.addCards(deckId, words(400)));
  await Promise.all(openings);
  assert.equal((await a.start()).collection.cardCount(), 401);
});

test('two tabs that rate, sync and reload all at once lose nothing', async () => {
  const {a, b, tab, cardId} = await twoTabs();
  const dice = new Dice(1);
  let ratings = 0;
  const work = async device => {
    const syncs = [];
    for (let turn = 0; turn < 60; turn += 1) {
      if (dice.chance(15)) {
        await device.store.load();
      }
      await device.commit(actions.rateCard(cardId, 'hard'));
      ratings += 1;
      if (dice.chance(40)) {
        syncs.push(device.sync());
      }
      await new Promise(setImmediate);
    }
    await Promise.all(syncs);
  };
  await Promise.all([work(a), work(tab)]);
  assert.equal((await agreedView(a, tab, b)).reviews.length, ratings);
  assert.deepEqual(a.disk.keysUnder('journal'), []);
});
