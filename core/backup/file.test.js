import assert from 'node:assert/strict';
import {test} from 'node:test';
import {parseCards} from '../index.js';
import {actions} from '../sync/index.js';
import {NOON, emptyCollection} from '../testing/collection.js';
import {checksumOf} from './file.js';
import {readBackup, writeBackup} from './index.js';

const {collection, act, addDeck} = emptyCollection();
addDeck([
  {front: 'été', back: 'summer'},
  {front: 'eau', back: 'water'},
]);
const [{record: review}] = act(
  actions.rateCard(collection.cards()[0].id, 'good'),
);
const text = writeBackup(collection, [review], NOON);

const refuses = (changed, code) =>
  assert.throws(() => readBackup(changed), {code});

test('a backup survives an editor that only lays it out again', () => {
  const laidOut = `\ufeff${JSON.stringify(JSON.parse(text), null, 2).replaceAll('\n', '\r\n')}\r\n`;
  assert.deepEqual(readBackup(laidOut), readBackup(text));
  assert.equal(readBackup(text).decks[0].cards[0].reviews[0][1], 'good');
});

test('a backup cut short or changed at any one place is refused', () => {
  for (let at = 0; at < text.length; at++) {
    const other = text[at] === '7' ? '8' : '7';
    for (const changed of [
      text.slice(0, at),
      text.slice(0, at) + other + text.slice(at + 1),
    ]) {
      assert.throws(() => readBackup(changed), {code: /^backup_/}, changed);
    }
  }
  refuses(text.replace('summer', 'winter'), 'backup_damaged');
  refuses(text.slice(0, -9), 'backup_damaged');
});

test('a right checksum does not let a bad record through', () => {
  const faults = [
    card => Object.assign(card, {front: ' '}),
    card => Object.assign(card, {back: 7}),
    card => Object.assign(card, {ease: 0.5}),
    card => Object.assign(card, {state: 'buried'}),
    card => Object.assign(card, {dueAt: 'tomorrow'}),
    card => Object.assign(card, {id: 'one'}),
    card => card.reviews.push(null),
    card => card.reviews[0].splice(1, 1, 'great'),
    (card, deck) => deck.cards.push(card),
    (card, deck) => Object.assign(deck, {frontLang: 'French'}),
    (card, deck) => Object.assign(deck, {cards: null}),
  ];
  for (const spoil of faults) {
    const file = JSON.parse(text);
    const [deck] = file.data.decks;
    spoil(deck.cards[0], deck);
    refuses(
      JSON.stringify({...file, checksum: checksumOf(file.data)}),
      'backup_damaged',
    );
  }
});

test('other files and later versions are named as such', () => {
  ['', 'null', '[]', 'pain,bread'].forEach(other =>
    refuses(other, 'backup_unknown'),
  );
  refuses(text.replace('"version":1', '"version":2'), 'backup_newer');
  assert.deepEqual(parseCards(text).skipped, [{line: 1, reason: 'is_backup'}]);
});
