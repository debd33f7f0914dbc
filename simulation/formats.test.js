import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {scheduleOf} from '#core';
import {ratingsOf} from './support/account.js';
import {Device} from './support/Device.js';
import {startWorld} from './support/world.js';

// An account's keys as format 1 wrote them. Never write this file again: a later app must open it.
const FORMAT_1 = JSON.parse(
  readFileSync(new URL('./fixtures/device-format-1.json', import.meta.url)),
);

const {server} = await startWorld();

const deviceHolding = async values => {
  const device = await new Device(server, randomUUID()).signIn();
  for (const [key, value] of Object.entries(values)) {
    device.disk.values.set(
      `account/${device.userId}/${key}`,
      JSON.stringify(value),
    );
  }
  return device;
};

const assertHoldsTheFixture = view => {
  const {decks, cards} = view;
  const deckOf = card => decks.find(deck => deck.id === card.deckId).name;
  assert.deepEqual(
    cards
      .map(card => [
        deckOf(card),
        card.front,
        card.back,
        card.example,
        card.dueAt,
      ])
      .sort(),
    [
      ['Cuisine', 'eau', 'water', null, '2027-01-09T15:00:00.000Z'],
      [
        'Cuisine',
        'pain',
        'bread; loaf',
        'Du pain frais.',
        '2027-01-05T15:02:00.000Z',
      ],
      ['Persian', 'سلام', 'hello', null, '2027-01-04T15:17:00.000Z'],
    ],
  );
  assert.deepEqual(scheduleOf(cards.find(card => card.front === 'pain')), {
    dueAt: '2027-01-05T15:02:00.000Z',
    intervalDays: 1,
    ease: 2.5,
    reps: 1,
    lapses: 0,
    state: 'review',
  });
  assert.deepEqual(ratingsOf(view), ['good', 'again']);
};

test('a format 1 device opens with its cards, history and queue', async () => {
  const device = await (await deviceHolding(FORMAT_1)).start();
  assertHoldsTheFixture(await device.view());
  assert.equal(device.store.unsent.size, 5);
});

test('the server takes all that a format 1 device holds and has queued', async () => {
  const device = await (await deviceHolding(FORMAT_1)).start();
  await device.sync();
  const other = await new Device(server, device.deviceKey).signIn();
  await other.sync();
  assertHoldsTheFixture(await other.view());
});

test('a newer format is refused, and left as it is', async () => {
  const device = await deviceHolding({
    ...FORMAT_1,
    state: {...FORMAT_1.state, format: 2},
  });
  const before = new Map(device.disk.values);
  await assert.rejects(device.start(), {code: 'newer_format'});
  assert.deepEqual(device.disk.values, before);
});
