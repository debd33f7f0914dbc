import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {beforeEach, test} from 'node:test';
import fc from 'fast-check';
import {
  Collection,
  RATINGS,
  ROUND_SIZE,
  endOfLocalDay,
  planRound,
  restOfRound,
} from '../index.js';
import {Replica, actions} from '../sync/index.js';

beforeEach(() => {
  process.env.TZ = 'America/Toronto';
});

const NOON = new Date('2027-01-10T17:00Z');
const later = minutes => new Date(NOON.getTime() + minutes * 60_000);
const fronts = cards => cards.map(card => card.front);

const start = words => {
  const collection = new Collection(NOON);
  const replica = new Replica(collection, 0);
  const act = (action, now = NOON) => {
    const changes = action({collection, now, newId: randomUUID});
    changes.forEach(change => replica.apply(change));
    return changes;
  };
  const addDeck = list =>
    act(
      actions.addDeck(
        {name: 'French', frontLang: 'fr', backLang: 'en'},
        list.map(front => ({front, back: 'x'})),
      ),
    ).map(({record}) => record.id);
  const [deckId, ...ids] = addDeck(words);
  return {collection, act, addDeck, deckId, ids};
};

test('Again at noon leaves the count as it was, and Good lowers it', () => {
  const {collection, act, deckId, ids} = start(['un', 'deux', 'trois']);
  act(actions.rateCard(ids[0], 'again'));
  assert.deepEqual(collection.dueCount(), {
    learning: 1,
    review: 0,
    new: 2,
    total: 3,
  });
  act(actions.rateCard(ids[1], 'good'));
  assert.deepEqual(
    [collection.dueCount().total, collection.dueCount(deckId).total],
    [2, 2],
  );
});

test('the count follows the time zone and midnight, and dueAt does not move', () => {
  const {collection, act, ids} = start(['un']);
  const now = new Date('2027-01-10T20:00Z');
  act(actions.postponeCards(new Map([[ids[0], '2027-01-11T06:00:00.000Z']])));
  const countIn = (zone, time) => {
    process.env.TZ = zone;
    collection.setToday(time);
    return collection.dueCount().total;
  };
  assert.equal(countIn('America/Toronto', now), 0);
  assert.equal(countIn('America/Vancouver', now), 1);
  assert.equal(countIn('America/Toronto', new Date('2027-01-11T04:59:59Z')), 0);
  assert.equal(countIn('America/Toronto', new Date('2027-01-11T05:00:00Z')), 1);
  assert.equal(collection.card(ids[0]).dueAt, '2027-01-11T06:00:00.000Z');
});

test('a round takes ripe learning cards, then the most overdue reviews, then new cards in order', () => {
  const {collection, act, ids} = start([
    'new 1',
    'waiting',
    'late',
    'new 2',
    'very late',
    'ripe',
  ]);
  act(actions.rateCard(ids[1], 'again'));
  act(actions.rateCard(ids[2], 'good'), later(-2 * 1440));
  act(actions.rateCard(ids[4], 'good'), later(-5 * 1440));
  act(actions.rateCard(ids[5], 'again'), later(-11));
  const plan = planRound(collection, undefined, NOON.toISOString());
  assert.deepEqual(fronts(plan), [
    'ripe',
    'very late',
    'late',
    'new 1',
    'new 2',
  ]);

  act(actions.rateCard(ids[5], 'good'));
  assert.deepEqual(
    fronts(
      restOfRound(collection, undefined, later(10).toISOString(), plan, 1),
    ),
    ['waiting', 'very late', 'late', 'new 1', 'new 2'],
  );
});

test('a large pile comes a round at a time, and waiting cards only when asked for', () => {
  const {collection, act, ids} = start(
    Array.from({length: 60}, (_, index) => `word ${index}`),
  );
  assert.deepEqual(
    planRound(collection, undefined, NOON.toISOString()).map(card => card.id),
    ids.slice(0, ROUND_SIZE),
  );
  ids.forEach(id => act(actions.rateCard(id, 'again')));
  assert.equal(planRound(collection, undefined, NOON.toISOString()).length, 0);
  assert.equal(
    planRound(collection, undefined, NOON.toISOString(), true).length,
    ROUND_SIZE,
  );
});

for (const [first, second] of [
  ['café', 'cafe\u0301'],
  ['Bonjour', ' bonjour '],
  ['au revoir', 'au\u00a0 revoir'],
  ["l'eau", 'L’eau'],
  ['کتابی', 'كتابي'],
]) {
  test(`"${second}" repeats "${first}" when added, edited or moved`, () => {
    const {collection, act, addDeck, deckId, ids} = start([first, 'other']);
    const [, elsewhere] = addDeck([second]);
    const duplicate = {code: 'duplicate'};
    assert.throws(
      () => act(actions.addCard(deckId, {front: second, back: 'y'})),
      duplicate,
    );
    assert.throws(
      () => act(actions.editCard(ids[1], {front: second})),
      duplicate,
    );
    assert.throws(() => act(actions.editCard(elsewhere, {deckId})), duplicate);
    assert.deepEqual(act(actions.moveCards([elsewhere], deckId)), []);
    assert.equal(collection.cardCount(deckId), 2);
  });
}

test('accents count, and a deleted or renamed front is free again', () => {
  const {collection, act, deckId, ids} = start(['ou', 'et']);
  act(actions.addCard(deckId, {front: 'où', back: 'where'}));
  act(actions.deleteCards([ids[0]]));
  act(actions.editCard(ids[1], {front: 'Et puis'}));
  act(
    actions.addCards(deckId, [
      {front: 'ou', back: 'or'},
      {front: 'et', back: 'and'},
    ]),
  );
  assert.deepEqual(fronts(collection.cards(deckId)).sort(), [
    'Et puis',
    'et',
    'ou',
    'où',
  ]);
});

test('text past a limit, or empty, is refused with its reason', () => {
  const {act, deckId} = start([]);
  for (const [text, code] of [
    [{front: ' ', back: 'x'}, 'front_empty'],
    [{front: 'x', back: '\u200b \u200f'}, 'back_empty'],
    [{front: 'x'.repeat(501), back: 'x'}, 'front_long'],
    [{front: 'x', back: 'x'.repeat(2001)}, 'back_long'],
    [{front: 'x', back: 'x', example: 'x'.repeat(1001)}, 'example_long'],
    [{front: 'x\0', back: 'x'}, 'text_invalid'],
  ]) {
    assert.throws(() => act(actions.addCard(deckId, text)), {code});
  }
  assert.equal(
    act(actions.addCard(deckId, {front: '🍁'.repeat(500), back: 'x'})).length,
    1,
  );
});

test('after any changes, the kept count equals a count from scratch', () => {
  const steps = fc.array(
    fc.tuple(
      fc.constantFrom(...RATINGS, 'delete', 'move', 'reset', 'sleep'),
      fc.nat(5),
      fc.boolean(),
    ),
    {maxLength: 40, size: 'max'},
  );
  const property = fc.property(steps, history => {
    const {collection, act, addDeck, deckId, ids} = start([
      'a',
      'b',
      'c',
      'd',
      'e',
      'f',
    ]);
    const [otherId] = addDeck([]);
    let now = NOON;
    for (const [kind, index, takenBack] of history) {
      const id = ids[index];
      if (kind === 'sleep') {
        now = new Date(now.getTime() + 86_400_000);
        collection.setToday(now);
      } else if (kind === 'move') {
        act(actions.moveCards([id], takenBack ? deckId : otherId), now);
      } else if (collection.card(id)) {
        const changes = act(
          {delete: actions.deleteCards([id]), reset: actions.resetCards([id])}[
            kind
          ] ?? actions.rateCard(id, kind),
          now,
        );
        act(actions.undo(takenBack ? changes : []), now);
      }
      for (const scope of [undefined, deckId, otherId]) {
        const due = [...collection.allCards.values()].filter(
          card =>
            !card.deletedAt &&
            (scope ?? card.deckId) === card.deckId &&
            card.dueAt <= endOfLocalDay(now),
        );
        assert.equal(collection.dueCount(scope).total, due.length);
      }
    }
  });
  fc.assert(property, {seed: 2, numRuns: 200});
});
