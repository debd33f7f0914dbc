import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import {
  START_OF_DECK,
  bookmarkAt,
  findBookmark,
  splitForSpeech,
} from './index.js';

const cards = [...'abcdef'].map((id, position) => ({id, position}));
const without = ids => cards.filter(card => !ids.includes(card.id));

test('a bookmark keeps its card when earlier ones go, and takes the next when its own does', () => {
  const bookmark = bookmarkAt(cards, 4);
  const found = gone =>
    without(gone)[findBookmark(without(gone), bookmark)]?.id;
  assert.deepEqual(['', 'ab', 'e', 'abe', 'ef'].map(found), [
    'e',
    'e',
    'f',
    'f',
    undefined,
  ]);
});

test('a session with no card named goes by its index', () => {
  assert.equal(findBookmark(cards, START_OF_DECK), 0);
  assert.equal(findBookmark(cards, {cardIndex: 4}), 4);
  assert.equal(findBookmark(cards, {cardIndex: 6}), -1);
});

test('a long text is cut after a sentence, or else a word', () => {
  assert.deepEqual(splitForSpeech('Il pleut. Je reste ici ce soir.', 16), [
    'Il pleut. ',
    'Je reste ici ce ',
    'soir.',
  ]);
  assert.deepEqual(splitForSpeech('pain', 4), ['pain']);
});

test('the pieces are the whole text, within the limit, with no character cut in two', () =>
  fc.assert(
    fc.property(
      fc.string({unit: fc.constantFrom(...'a😀中 .\n'), maxLength: 80}),
      fc.integer({min: 2, max: 20}),
      (text, limit) => {
        const pieces = splitForSpeech(text, limit);
        assert.equal(pieces.join(''), text);
        assert.ok(
          pieces.every(one => one.length <= limit && one.isWellFormed()),
        );
      },
    ),
    {seed: 4},
  ));
