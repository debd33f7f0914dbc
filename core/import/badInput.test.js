import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {LIMITS, cardProblem, frontKey, parseCards} from '../index.js';
import {emptyCollection} from '../testing/collection.js';
import {
  IMPORT_LIMITS,
  addCardsByDeck,
  cardsOfTable,
  readTable,
} from './index.js';

const refusalOf = text => {
  const {cards, skipped} = parseCards(text);
  assert.deepEqual(cards, []);
  assert.equal(skipped.length, 1);
  return skipped[0];
};

test('a legacy code page is refused whole, not imported with holes', () => {
  assert.deepEqual(
    refusalOf(Buffer.from('chat,cat\nété,summer', 'latin1').toString()),
    {line: 2, reason: 'not_utf8'},
  );
});

test('a workbook, a document and JSON are named as such', () => {
  for (const start of ['PK\x03\x04\0', '%PDF-1.7', '{\\rtf1', '[\n{"front":']) {
    assert.equal(refusalOf(`${start}\nchat,cat`).reason, 'not_plain_text');
  }
});

const scraps = (...pieces) =>
  fc
    .array(fc.constantFrom(...pieces), {maxLength: 40, size: 'max'})
    .map(chosen => chosen.join(''));

const jumble = scraps(
  ...'\t\n\r,;|"\' ab<>&#*\ud800',
  ...['</b>', '&#0;', '&#xd800;', '---', '1. ', ' - ', '\ta\tb\n'],
  ...['#separator:', '#deck column:', '#columns:', 'sep=', 'front', 'back'],
  'x'.repeat(LIMITS.front),
);

const separator = fc.constantFrom(...',"\n[\\ ', '.*', '');
const column = fc.constantFrom(-1, 0, 1, 2, 1e9, null);
const anyOptions = fc.record(
  {
    separator,
    rowSeparator: separator,
    header: fc.boolean(),
    html: fc.boolean(),
    swap: fc.boolean(),
    columns: fc.record({front: column, back: column, example: column}),
  },
  {requiredKeys: []},
);

test('with any text and options, each row is a storable card or is skipped with a reason', () => {
  let made = 0;
  fc.assert(
    fc.property(
      jumble,
      fc.oneof(fc.constant({}), anyOptions),
      (text, options) => {
        const {cards, skipped} = parseCards(text, options);
        assert.deepEqual(cards.filter(cardProblem), []);
        assert.equal(
          new Set(cards.map(card => frontKey(card.front))).size,
          cards.length,
        );
        assert.equal(
          cards.length + skipped.length,
          readTable(text, options).rows?.length ?? 1,
        );
        assert.ok(skipped.every(({line, reason}) => line >= 1 && reason));
        made += cards.length;
      },
    ),
    {seed: 1, numRuns: 3000},
  );
  assert.ok(made > 300, 'too few of the texts held a card');
});

test('whatever decks a file names, the cards of its preview are those added', () => {
  const cell = scraps(..."ab '=\ud800😀", 'x'.repeat(LIMITS.deckName));
  fc.assert(
    fc.property(fc.array(fc.tuple(cell, cell, cell)), rows => {
      const lines = rows.map(cells => cells.join('\t'));
      const table = readTable(
        ['#separator:tab', '#deck column:1', 'A\tb\tc', ...lines].join('\n'),
      );
      const {cards} = cardsOfTable(table, {byDeck: true});
      const {collection, act} = emptyCollection();
      act(addCardsByDeck(cards, {frontLang: 'fr', backLang: 'en'}));
      assert.equal(collection.cardCount(), cards.length);
    }),
    {seed: 1, numRuns: 300},
  );
});

test('an import that would pass the account’s limit is refused whole', () => {
  const {collection, act} = emptyCollection();
  const {cards} = cardsOfTable(readTable('#deck column:1\nA,a,b\nB,a,b'), {
    byDeck: true,
  });
  collection.cardCount = () => LIMITS.cardsPerAccount - 1;
  assert.throws(() => act(addCardsByDeck(cards, {})), {code: 'card_limit'});
  assert.deepEqual(collection.decks(), []);
});

test('text past a limit is refused without being split into cells', context => {
  const parse = context.mock.method(Papa, 'parse');
  const row = fc.constantFrom('a,b', '"a', ',"', '<b>', '');
  fc.assert(
    fc.property(row, fc.constantFrom('\n', '\r', '\r\n'), (cells, end) => {
      const line = cells + end;
      const fitting = Math.floor(IMPORT_LIMITS.bytes / line.length);
      assert.equal(refusalOf(line.repeat(fitting)).reason, 'rows_limit');
      assert.equal(refusalOf(line.repeat(fitting + 1)).reason, 'file_large');
    }),
    {seed: 1, numRuns: 8},
  );
  assert.equal(parse.mock.callCount(), 0);
});
