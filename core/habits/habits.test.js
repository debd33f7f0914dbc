import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import fc from 'fast-check';
import {Collection, addDays, scheduleOf} from '../index.js';
import {Replica, actions} from '../sync/index.js';
import * as habits from './index.js';

beforeEach(() => {
  process.env.TZ = 'America/Toronto';
});

// The clocks go forward two days later.
const NOW = new Date('2027-03-13T04:30Z');
const sum = counts => counts.reduce((total, count) => total + count, 0);

const deckOf = size => {
  const collection = new Collection(NOW);
  const replica = new Replica(collection, 0);
  const act = (action, daysAgo = 0) => {
    const now = addDays(NOW, -daysAgo);
    const changes = action({collection, now, newId: randomUUID});
    changes.forEach(change => replica.apply(change));
    return changes;
  };
  const words = Array.from({length: size}, (_, n) => ({
    front: `mot ${n}`,
    back: 'word',
  }));
  const fields = {name: 'Pile', frontLang: 'fr', backLang: 'en'};
  const ids = act(actions.addDeck(fields, words), 30)
    .slice(1)
    .map(change => change.record.id);
  const load = days => habits.dailyLoad(collection.cards(), NOW, days);
  return {collection, act, ids, load};
};

test('levelling moves the whole pile and leaves no day needlessly heavy', () => {
  const counts = fc.array(fc.nat(300), {minLength: 2, maxLength: 40});
  fc.assert(
    fc.property(counts, fc.nat(3000), ([today, ...rest], pile) => {
      const {shares, load} = habits.levelLoad([today + pile, ...rest], pile);
      assert.equal(sum(shares), pile);
      assert.equal(sum(load), today + pile + sum(rest));
      shares.forEach((share, day) => {
        assert.ok(share >= 0);
        assert.ok(share === 0 || load[day] <= Math.min(...load) + 1);
      });
    }),
    {seed: 3},
  );
});

test('a spread gives the load that its preview showed, across a change of clocks', () => {
  const {collection, act, ids, load} = deckOf(110);
  ids.slice(0, 10).forEach(id => act(actions.rateCard(id, 'good')));
  const preview = habits.levelLoad(load(4), 100).load;
  act(habits.spreadPile(undefined, 4));
  assert.deepEqual(preview, [28, 28, 27, 27]);
  assert.deepEqual(load(5), [...preview, 0]);
  assert.equal(collection.dueCount().total, 28);
});

test('learning cards stay, short intervals come first and new cards last', () => {
  const {collection, act, ids} = deckOf(6);
  act(actions.rateCard(ids[5], 'again'), 1);
  act(actions.rateCard(ids[4], 'easy'), 20);
  act(actions.rateCard(ids[3], 'good'), 2);
  const before = ids.map(id => collection.card(id));
  act(habits.spreadPile(undefined, 6));

  const dayOf = id =>
    habits.dailyLoad([collection.card(id)], NOW, 6).indexOf(1);
  assert.deepEqual(ids.map(dayOf), [3, 4, 5, 1, 2, 0]);
  for (const card of before) {
    assert.deepEqual(
      {...scheduleOf(collection.card(card.id)), dueAt: card.dueAt},
      scheduleOf(card),
    );
  }
});

test('undo restores every card but those rated or deleted since', () => {
  const {collection, act, ids} = deckOf(9);
  const expected = new Map(ids.map(id => [id, collection.card(id)]));
  const moves = act(habits.spreadPile(undefined, 3)).map(habits.toMove);
  act(actions.rateCard(ids[7], 'easy'));
  act(actions.deleteCards([ids[8]]));
  ids.slice(7).forEach(id => expected.set(id, collection.card(id)));

  assert.equal(act(habits.undoMoves(moves)).length, 4);
  expected.forEach((card, id) => assert.deepEqual(collection.card(id), card));
  assert.deepEqual(act(habits.undoMoves(moves)), []);
});

test('a spread takes 2 to 365 whole days', () =>
  assert.deepEqual(
    [1, 2, 2.5, 365, 366, NaN].filter(habits.isSpreadLength),
    [2, 365],
  ));

const review = (reviewedAt, rating = 'good', prevInterval = 1) => ({
  reviewedAt: new Date(reviewedAt).toISOString(),
  rating,
  prevInterval,
});
const summary = (reviews, now, length) =>
  habits.summarize(
    habits.tallyReviews(reviews, new Date(now)),
    new Date(now),
    length,
  );

test('reviews fall on local days, oldest first', () => {
  const reviews = ['11T06:00Z', '11T04:59Z', '10T20:00Z', '08T12:00Z'].map(at =>
    review(`2027-01-${at}`),
  );
  const perDay = () =>
    summary(reviews, '2027-01-11T20:00Z', 4).days.map(day => day.reviews);
  assert.deepEqual(perDay(), [1, 0, 2, 1]);
  process.env.TZ = 'America/Vancouver';
  assert.deepEqual(perDay(), [1, 0, 3, 0]);
});

test('the share remembered counts only cards that waited a day', () => {
  const {days, share, reviews} = summary(
    [
      review('2027-01-09T15:00Z', 'again', 0),
      review('2027-01-10T15:00Z', 'again', 2.5),
      review('2027-01-10T15:10Z', 'good', 0.007),
      ...['hard', 'good', 'easy'].map(how => review('2027-01-10T16:00Z', how)),
    ],
    '2027-01-10T20:00Z',
    2,
  );
  assert.deepEqual(
    [days[0].share, days[1].share, share, reviews],
    [null, 0.75, 0.75, 6],
  );
});

test('a streak outlives a change of clocks, the period shown and an unfinished day', () => {
  const reviews = [1, 2, 3, 4, 5, 12, 13, 14, 15].map(day =>
    review(new Date(2027, 2, day, 23, 45)),
  );
  const on = day => summary(reviews, new Date(2027, 2, day, 9), 3);
  assert.deepEqual(
    on(16).days.map(day => day.streak),
    [3, 4, 0],
  );
  assert.deepEqual([on(16).streak, on(17).streak], [4, 0]);
  assert.equal(on(17).bestStreak, 5);
});

test('a rating from a faster clock counts today, and no history gives zeros', () => {
  assert.equal(summary([review('2028-01-01T00:00Z')], NOW, 2).streak, 1);
  const {days, ...totals} = summary([], NOW, 30);
  assert.equal(days.length, 30);
  assert.deepEqual(totals, {reviews: 0, share: null, streak: 0, bestStreak: 0});
});
