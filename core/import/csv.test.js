import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import Papa from 'papaparse';
import {byPosition, cardProblem, cardText, parseCards} from '../index.js';
import {actions} from '../sync/index.js';
import {emptyCollection} from '../testing/collection.js';
import {addCardsByDeck, cardsOfTable, cardsToCsv, readTable} from './index.js';

const textsOf = (collection, deckId) =>
  collection.cards(deckId).sort(byPosition).map(cardText);

test('any deck exports with no live formula and imports back unchanged', () => {
  const side = fc
    .array(
      fc.constantFrom(
        ...'=+-@\'",;|\t\n é\\نa1',
        '<b>',
        '</b>',
        '&amp;',
        '[sound:a]',
        '#html:true',
        'Front',
        'Back',
      ),
      {maxLength: 8},
    )
    .map(pieces => pieces.join(''));
  const card = fc
    .record({front: side, back: side, example: side})
    .filter(text => !cardProblem(text));
  fc.assert(
    fc.property(fc.array(card), cards => {
      const {collection, addDeck} = emptyCollection();
      const deckId = addDeck(cards, {name: '=Deck'});
      const csv = cardsToCsv(collection, deckId);
      assert.deepEqual(parseCards(csv), {
        cards: textsOf(collection, deckId),
        skipped: [],
      });
      const cells = Papa.parse(csv, {delimiter: ','}).data.flat();
      assert.deepEqual(
        cells.filter(cell => /^[=+\-@\t\r]/.test(cell)),
        [],
      );
    }),
    {seed: 1, numRuns: 1000},
  );
});

test('an export of all decks comes back as those decks, even where they share a front', () => {
  const source = emptyCollection();
  source.addDeck([{front: 'pain', back: 'bread'}], {name: '-er verbs'});
  source.addDeck([{front: 'pain', back: 'درد'}], {
    name: 'English',
    frontLang: 'en',
    backLang: 'fa',
  });
  const csv = cardsToCsv(source.collection);
  const {collection, act} = emptyCollection();
  const action = addCardsByDeck(
    cardsOfTable(readTable(csv), {byDeck: true}).cards,
    {frontLang: 'de', backLang: 'es'},
  );
  act(action);
  assert.equal(cardsToCsv(collection), csv);
  assert.deepEqual(act(action), []);
});

test("Anki's deck column names the decks", () => {
  const table = readTable(
    '#separator:tab\n#deck column:1\nFR::Food\tpain\tbread\nFR::Home\tbail\tlease',
  );
  const {collection, act} = emptyCollection();
  act(
    addCardsByDeck(cardsOfTable(table, {byDeck: true}).cards, {
      frontLang: 'fr',
      backLang: 'ar',
    }),
  );
  assert.deepEqual(
    collection.decks().map(({name, backLang}) => [name, backLang]),
    [
      ['FR::Food', 'ar'],
      ['FR::Home', 'ar'],
    ],
  );
});

test('a file imported, reviewed, grown by a row and imported again adds one card', () => {
  const {collection, act, addDeck} = emptyCollection();
  const deckId = addDeck(parseCards('pain,bread\neau,water').cards);
  act(actions.rateCard(collection.cards()[0].id, 'good'));
  const before = collection.cards();
  act(
    actions.addCards(
      deckId,
      parseCards('pain,bread\neau,water\nsel,salt').cards,
    ),
  );
  assert.deepEqual(collection.cards().slice(0, 2), before);
  assert.equal(collection.cardCount(), 3);
});
