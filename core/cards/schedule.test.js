import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {RATINGS, newSchedule, schedule} from '../index.js';

process.env.TZ = 'America/Toronto';

const NOON = new Date('2027-01-10T12:00:00');
const MINUTE = 1 / 1440;
const fresh = newSchedule(NOON.toISOString());
const reviewed = {
  ...fresh,
  intervalDays: 10,
  reps: 4,
  lapses: 1,
  state: 'review',
};
const lapsed = schedule({...reviewed, ease: 2.2}, 'again', NOON);

const near = (actual, expected) =>
  assert.ok(Math.abs(actual - expected) < 1e-9, `${actual} is not ${expected}`);

for (const [name, card, intervals] of [
  ['a new card', fresh, [10 * MINUTE, 12 * MINUTE, 1, 3.25]],
  ['a lapsed card', lapsed, [10 * MINUTE, 12 * MINUTE, 1, 2.6]],
  [
    'a card at 22 hours',
    {...lapsed, intervalDays: 22 / 24},
    [10 * MINUTE, 1, 1, 2.6],
  ],
  ['a card at 10 days', reviewed, [10 * MINUTE, 12, 25, 32.5]],
]) {
  test(`the four intervals of ${name}`, () => {
    RATINGS.forEach((rating, index) =>
      near(schedule(card, rating, NOON).intervalDays, intervals[index]),
    );
  });
}

test('Again brings a card back in 10 minutes, with a lapse and less ease', () => {
  assert.deepEqual(schedule(reviewed, 'again', NOON), {
    dueAt: '2027-01-10T17:10:00.000Z',
    intervalDays: 10 / 1440,
    ease: 2.3,
    reps: 5,
    lapses: 2,
    state: 'learning',
  });
});

test('ease moves only with Again and Easy, and stops at 1.3', () => {
  assert.deepEqual(
    RATINGS.map(rating => schedule(reviewed, rating, NOON).ease),
    [2.3, 2.5, 2.5, 2.65],
  );
  assert.equal(schedule({...reviewed, ease: 1.4}, 'again', NOON).ease, 1.3);
});

test('Easy 30 times stops at 36,500 days, on a real date', () => {
  const card = Array.from({length: 30}).reduce(
    before => schedule(before, 'easy', NOON),
    fresh,
  );
  assert.deepEqual(
    [card.intervalDays, card.dueAt.slice(0, 4)],
    [36_500, '2126'],
  );
});

test('"tomorrow" holds when the clocks change', () => {
  const dueAfterGood = local =>
    new Date(schedule(fresh, 'good', new Date(local)).dueAt).toLocaleString(
      'sv',
    );
  assert.equal(dueAfterGood('2027-11-07T00:30'), '2027-11-08 00:30:00');
  assert.equal(dueAfterGood('2027-03-13T23:30'), '2027-03-14 23:30:00');
});

test('Again is ten real minutes in the hour that comes twice', () => {
  assert.equal(
    schedule(fresh, 'again', new Date('2027-11-07T06:30Z')).dueAt,
    '2027-11-07T06:40:00.000Z',
  );
});

test('an unknown rating is refused by name', () => {
  assert.throws(
    () => schedule(fresh, 'perfect', NOON),
    /Unknown rating "perfect"/,
  );
});

const histories = fc.array(fc.constantFrom(...RATINGS), {
  maxLength: 60,
  size: 'max',
});
const moments = fc.oneof(
  fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2030-01-01'),
    noInvalidDate: true,
  }),
  ...['2027-03-12', '2027-11-05'].map(day =>
    fc
      .integer({min: 0, max: 72 * 60})
      .map(minutes => new Date(Date.parse(day) + minutes * 60_000)),
  ),
);

test('after any history, Again ≤ Hard ≤ Good ≤ Easy, and none is zero', () => {
  const property = fc.property(histories, moments, (history, now) => {
    const card = history.reduce(
      (before, rating) => schedule(before, rating, now),
      fresh,
    );
    const options = RATINGS.map(rating => schedule(card, rating, now));
    options.forEach((next, index) => {
      assert.ok(next.intervalDays > 0 && next.dueAt > now.toISOString());
      assert.ok(
        index === 0 ||
          (next.intervalDays >= options[index - 1].intervalDays &&
            next.dueAt >= options[index - 1].dueAt),
      );
      assert.equal(next.state, next.intervalDays < 1 ? 'learning' : 'review');
      assert.ok(next.ease >= 1.3 && next.ease === Number(next.ease.toFixed(2)));
    });
    assert.deepEqual(
      [card.reps, card.lapses],
      [history.length, history.filter(rating => rating === 'again').length],
    );
  });
  fc.assert(property, {seed: 1, numRuns: 2000});
});
