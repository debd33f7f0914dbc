import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {byPosition, searchKey} from '../index.js';
import {actions} from '../sync/index.js';
import {emptyCollection} from '../testing/collection.js';
import {findCards} from './index.js';

const withCards = rows => {
  const world = emptyCollection();
  world.addDeck(rows.map(([front, back, example]) => ({front, back, example})));
  const find = options =>
    findCards(world.collection, options).map(card => card.front);
  return {...world, find};
};

test('search ignores case, accents, vowel marks and letter variants', () => {
  const {find} = withCards([
    ['L’été', 'summer'],
    ['cœur', 'heart', 'Par cœur, ça va ?'],
    ['كِتَاب', 'book'],
    ['می‌روم', 'I go'],
  ]);
  const cases = {
    "l'ETE": 'L’été',
    coeur: 'cœur',
    ' va   ca ': 'cœur',
    '?': 'cœur',
    کتاب: 'كِتَاب',
    ميروم: 'می‌روم',
  };
  for (const [query, front] of Object.entries(cases)) {
    assert.deepEqual(find({query}), [front], query);
  }
  assert.deepEqual(find({query: 'etesummer'}), []);
  assert.deepEqual(find({query: '.*'}), []);
});

test('the word itself comes first, then fronts that start with it or hold it', () => {
  const {find} = withCards([
    ['douleur', 'pain'],
    ['copain', 'friend'],
    ['pain perdu', 'French toast'],
    ['Pain', 'bread'],
  ]);
  assert.deepEqual(find({query: 'pain'}), [
    'Pain',
    'pain perdu',
    'copain',
    'douleur',
  ]);
});

test('filters pick due, new and often forgotten cards, and combine with a query', () => {
  const {collection, act, find} = withCards(
    ['a', 'b', 'c', 'd', 'e'].map(front => [front, 'x']),
  );
  const [a, b, c, d] = collection.cards();
  for (const [card, agains] of [
    [a, 3],
    [b, 4],
    [c, 2],
  ]) {
    Array.from({length: agains}, () => act(actions.rateCard(card.id, 'again')));
  }
  [a, b, c].forEach(card => act(actions.rateCard(card.id, 'easy')));
  act(actions.postponeCards(new Map([[d.id, '2030-01-01T00:00:00.000Z']])));
  assert.deepEqual(find({filter: 'forgotten'}), ['b', 'a']);
  assert.deepEqual(find({filter: 'new'}), ['d', 'e']);
  assert.deepEqual(find({filter: 'due'}), ['e']);
  assert.deepEqual(find({filter: 'new', query: 'd'}), ['d']);
});

test('after any changes, the index finds what a plain scan finds', () => {
  const step = fc.record({
    kind: fc.constantFrom('add', 'edit', 'rate', 'move', 'delete', 'undelete'),
    from: fc.nat(700),
    count: fc.constantFrom(1, 3, 300, 600),
    query: fc.constantFrom('', '1', 'e 2', 'mot 10', 'neuf'),
  });
  fc.assert(
    fc.property(fc.array(step, {minLength: 8}), steps => {
      const {collection, act, addDeck} = emptyCollection();
      let made = 0;
      const words = length =>
        Array.from({length}, () => ({
          front: `mot ${(made += 1)}`,
          back: `é ${made % 7}`,
        }));
      const decks = [addDeck(words(600)), addDeck([])];
      let deletion = [];
      for (const {kind, from, count, query} of steps) {
        const deckId = decks[from % 2];
        const ids = collection
          .cards()
          .slice(from, from + count)
          .map(card => card.id);
        ({
          add: () => act(actions.addCards(deckId, words(count))),
          edit: () =>
            ids.forEach(id => act(actions.editCard(id, {back: 'neuf'}))),
          rate: () => ids.forEach(id => act(actions.rateCard(id, 'good'))),
          move: () => act(actions.moveCards(ids, deckId)),
          delete: () => (deletion = act(actions.deleteCards(ids))),
          undelete: () => act(actions.undo(deletion)),
        })[kind]();

        const all = decks.flatMap(id => collection.cards(id).sort(byPosition));
        const scanned = all.filter(card =>
          query
            .split(' ')
            .every(word =>
              searchKey(`${card.front} ${card.back}`).includes(word),
            ),
        );
        const found = findCards(collection, {query});
        const listed = findCards(collection, {});
        assert.ok(
          listed.length === all.length &&
            listed.every((card, at) => card === all[at]),
        );
        assert.deepEqual(
          found.map(card => card.id).sort(),
          scanned.map(card => card.id).sort(),
        );
      }
    }),
    {seed: 1, numRuns: 25},
  );
});
