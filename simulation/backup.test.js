import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import fc from 'fast-check';
import {DAY_MS, MINUTE_MS, byPosition, scheduleOf, toIso} from '#core';
import {readBackup, restoreBackup, writeBackup} from '#core/backup';
import {actions} from '#core/sync';
import {checksumOf} from '../core/backup/file.js';
import {startServer} from '../server/testing/server.js';
import {FRENCH, words} from './support/account.js';
import {Device} from './support/Device.js';
import {inProcess} from './support/servers.js';
import {holdTime} from './support/time.js';

const {app} = await startServer();
const time = holdTime(Date.now());
after(time.stop);

const newDevice = (deviceKey = randomUUID()) =>
  new Device(inProcess(app), deviceKey).signIn();
const cardOf = (device, front) =>
  device.collection.cards().find(card => card.front === front);
const act = (device, action) => {
  time.advance(MINUTE_MS);
  return device.commit(action);
};
const rate = (device, front, rating) =>
  act(device, actions.rateCard(cardOf(device, front).id, rating));

const backUp = async device =>
  readBackup(
    writeBackup(
      device.collection,
      await device.store.history(),
      new Date(Date.now()),
    ),
  );

const restore = async (device, backup) =>
  act(
    device,
    restoreBackup(
      backup,
      await device.store.history(),
      device.store.state.skew,
    ),
  );

/** All that a backup must carry, whatever the ids. */
const contentsOf = async device => {
  const {reviews} = await device.view();
  return device.collection
    .decks()
    .map(({id, name, frontLang, backLang, typeAnswer}) => ({
      name,
      frontLang,
      backLang,
      typeAnswer,
      cards: device.collection
        .cards(id)
        .sort(byPosition)
        .map(card => ({
          text: [card.front, card.back, card.example],
          ...scheduleOf(card),
          reviews: reviews
            .filter(review => review.cardId === card.id)
            .map(({cardId, ...review}) => review),
        })),
    }));
};

/** Syncs, and shows that the server agrees with what the device had shown. */
const settle = async device => {
  const shown = await contentsOf(device);
  await device.sync();
  assert.deepEqual(device.store.state.refused, []);
  assert.deepEqual(await contentsOf(device), shown);
  return shown;
};

/** An account with a card in every state, and its backup. */
const studied = async () => {
  const device = await newDevice();
  const texts = ['pain', 'eau', 'lait', 'sel', 'riz'].map(front => ({
    front,
    back: `${front}!`,
    example: front === 'eau' ? 'De l’eau.' : null,
  }));
  await act(device, actions.addDeck({...FRENCH, typeAnswer: true}, texts));
  await act(
    device,
    actions.addDeck({name: 'فارسی', frontLang: 'fa', backLang: 'en'}, [
      {front: 'نان', back: 'bread'},
    ]),
  );
  for (const [front, rating] of [
    ['pain', 'good'],
    ['eau', 'again'],
    ['lait', 'easy'],
    ['sel', 'good'],
  ]) {
    await rate(device, front, rating);
  }
  time.advance(2 * DAY_MS);
  await rate(device, 'pain', 'easy');
  await act(device, actions.resetCards([cardOf(device, 'lait').id]));
  await act(
    device,
    actions.postponeCards(
      new Map([[cardOf(device, 'sel').id, toIso(Date.now() + 3 * DAY_MS)]]),
    ),
  );
  const contents = await settle(device);
  const backup = await backUp(device);
  time.advance(DAY_MS);
  return {device, backup, contents};
};

test('an empty account gets every deck, card, schedule and review, once', async () => {
  const {backup, contents} = await studied();
  const device = await newDevice();
  await restore(device, backup);
  assert.deepEqual(await restore(device, backup), []);
  assert.deepEqual(await settle(device), contents);
  assert.deepEqual(await restore(device, backup), []);
});

test('a device whose clock is wrong restores the true times', async () => {
  const {backup, contents} = await studied();
  for (const error of [365 * DAY_MS, -365 * DAY_MS]) {
    const device = await newDevice();
    device.clockError = error;
    await device.sync();
    await restore(device, backup);
    await device.sync();
    const other = await newDevice(device.deviceKey);
    await other.sync();
    assert.deepEqual(await contentsOf(other), contents);
  }
});

test('over the same account, deletions return and newer work stays', async () => {
  const {device, backup} = await studied();
  assert.deepEqual(await restore(device, backup), []);
  const [french, persian] = device.collection.decks();
  await rate(device, 'pain', 'again');
  await act(device, actions.resetCards([cardOf(device, 'sel').id]));
  await act(
    device,
    actions.editCard(cardOf(device, 'riz').id, {front: 'le riz'}),
  );
  await act(device, actions.addCard(french.id, {front: 'thé', back: 'tea'}));
  await rate(device, 'eau', 'good');
  const newer = await settle(device);

  await act(device, actions.deleteCards([cardOf(device, 'eau').id]));
  await act(device, actions.deleteDeck(persian.id));
  await device.sync();
  await restore(device, backup);
  assert.deepEqual(await settle(device), newer);
  assert.deepEqual(await restore(device, backup), []);
});

test('a card that went with a later deck returns to its own', async () => {
  const {device, backup, contents} = await studied();
  const [{record}] = await act(
    device,
    actions.addDeck({...FRENCH, name: 'Later'}),
  );
  await act(device, actions.moveCards([cardOf(device, 'pain').id], record.id));
  await act(device, actions.deleteDeck(record.id));
  await device.sync();
  await restore(device, backup);
  assert.deepEqual(await settle(device), contents);
});

test('a device that has pulled nothing yet overwrites no newer work', async () => {
  const {device, backup} = await studied();
  await rate(device, 'pain', 'again');
  await act(
    device,
    actions.editCard(cardOf(device, 'eau').id, {back: 'water'}),
  );
  await act(
    device,
    actions.editDeck(device.collection.decks()[0].id, {name: 'Food'}),
  );
  const newer = await settle(device);

  const fresh = await newDevice(device.deviceKey);
  await restore(fresh, backup);
  await fresh.sync();
  assert.deepEqual(await contentsOf(fresh), newer);
});

test('a review made offline before the restore still wins', async () => {
  const {device: source, backup} = await studied();
  const device = await newDevice();
  await restore(device, backup);
  await device.sync();
  const away = await newDevice(device.deviceKey);
  await away.sync();

  await rate(source, 'pain', 'easy');
  await rate(source, 'eau', 'good');
  await rate(away, 'pain', 'again');
  await restore(device, await backUp(source));
  await device.sync();
  await away.sync();
  assert.equal(cardOf(away, 'pain').state, 'learning');
  assert.deepEqual(
    scheduleOf(cardOf(away, 'eau')),
    scheduleOf(cardOf(source, 'eau')),
  );
});

test("another account's deck of the same name takes the cards, with both histories", async () => {
  const {device: source, backup} = await studied();
  const device = await newDevice();
  await act(
    device,
    actions.addDeck(
      FRENCH,
      ['Pain', 'eau', 'vin'].map(front => ({front, back: 'mine'})),
    ),
  );
  await rate(device, 'Pain', 'hard');
  const own = scheduleOf(cardOf(device, 'Pain'));

  await restore(device, backup);
  const french = (await settle(device)).find(deck => deck.name === 'French');
  assert.equal(device.collection.decks().length, 2);
  assert.deepEqual(
    french.cards.map(card => card.text[0]),
    ['Pain', 'eau', 'vin', 'lait', 'sel', 'riz'],
  );
  assert.equal(french.cards[0].reviews.length, 3);
  assert.deepEqual(scheduleOf(cardOf(device, 'Pain')), own);
  assert.deepEqual(
    scheduleOf(cardOf(device, 'eau')),
    scheduleOf(cardOf(source, 'eau')),
  );
  assert.deepEqual(await restore(device, backup), []);
});

test('a restore that the disk cannot hold writes nothing', async () => {
  const source = await newDevice();
  await act(source, actions.addDeck(FRENCH, words(400)));
  const device = await newDevice();
  device.disk.room = 1;
  await assert.rejects(restore(device, await backUp(source)), {
    code: 'storage',
  });
  await device.start();
  assert.deepEqual(await contentsOf(device), []);
});

test('a card that was merged after the backup, then deleted with its twin, returns', async () => {
  const first = await newDevice();
  const [{record: deck}] = await act(first, actions.addDeck(FRENCH));
  await first.sync();
  const second = await newDevice(first.deviceKey);
  await second.sync();
  await act(first, actions.addCard(deck.id, {front: 'pain', back: 'bread'}));
  await act(second, actions.addCard(deck.id, {front: 'pain', back: 'loaf'}));
  await rate(second, 'pain', 'easy');
  const backup = await backUp(second);
  await first.sync();
  await second.sync();
  await act(second, actions.deleteCards([cardOf(second, 'pain').id]));
  await second.sync();

  await restore(second, backup);
  await second.sync();
  assert.equal(cardOf(second, 'pain')?.intervalDays, 3.25);
  assert.deepEqual(await restore(second, backup), []);
});

const ODD_VALUES = [
  ...[undefined, null, true, [], {}, -1, 0, 0.5, 36_501, 1e9 + 1, 1e308],
  ...['', ' ', '\0', '\ud800', 'x'.repeat(65), 'x'.repeat(2001)],
  ...['02-30T00', '01-01T24', '13-01T00'].map(day => `2025-${day}:00:00.000Z`),
  ...['1969', '1970', '8999', '9999'].map(
    year => `${year}-01-01T00:00:00.000Z`,
  ),
  'ABCDEF00-0000-4000-8000-000000000000',
];

/** (a JSON value) → [holder, key] of everything in it. */
const placesIn = value =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap(key => [[value, key], ...placesIn(value[key])])
    : [];

test('a backup with any value spoilt is refused, or else restores whole', async () => {
  const {backup} = await studied();
  const places = placesIn(backup);
  const spoilt = fc.nat(places.length - 1).chain(place => {
    // The value of the same field elsewhere makes a repeated id.
    const twins = places.filter(([, key]) => key === places[place][1]);
    return fc.tuple(
      fc.constant(place),
      fc.constantFrom(
        ...ODD_VALUES,
        ...twins.map(([holder, key]) => holder[key]),
      ),
    );
  });
  const outcomes = new Set();
  const check = async ([place, value]) => {
    const data = structuredClone(backup);
    const [holder, key] = placesIn(data)[place];
    holder[key] = value;
    const text = JSON.stringify({
      format: 'language-exam-prep-backup',
      version: 1,
      checksum: checksumOf(data),
      data,
    });
    let read;
    try {
      read = readBackup(text);
    } catch (error) {
      assert.equal(error.code, 'backup_damaged');
      outcomes.add('refused');
      return;
    }
    const device = await newDevice();
    await restore(device, read);
    await device.sync();
    assert.deepEqual(device.store.state.refused, [], key);
    assert.equal(device.collection.decks().length, read.decks.length, key);
    const fronts = read.decks.map(
      deck => new Set(deck.cards.map(card => card.front)).size,
    );
    assert.equal(
      device.collection.cardCount(),
      fronts.reduce((a, b) => a + b, 0),
      key,
    );
    outcomes.add('restored');
  };
  await fc.assert(fc.asyncProperty(spoilt, check), {seed: 1, numRuns: 600});
  assert.equal(outcomes.size, 2);
});
