import assert from 'node:assert/strict';
import {test} from 'node:test';
import {startServer} from '../../testing/server.js';
import {checker} from '../../validation.js';
import {communityDeckKind} from './kind.js';

const {guest, signUp} = await startServer();
const learner = await signUp();
const decksFor = async lang =>
  (await learner.get(`/community-decks?lang=${lang}`)).body;

test('every starter deck passes the checks that an editor’s must', async () => {
  const decks = await communityDeckKind.starter();
  const check = checker(communityDeckKind.schema);
  assert.equal(new Set(decks.map(deck => deck.id)).size, 20 * 14);
  for (const deck of decks) {
    assert.equal(check(deck), null, deck.id);
    assert.deepEqual(communityDeckKind.problems(deck), [], deck.id);
  }
});

test('a language gets each topic in English and French, in the table’s order', async () => {
  const {decks} = await decksFor('fa');
  assert.equal(decks.length, 40);
  assert.ok(decks.every(deck => deck.lang === 'fa'));
  const french = decks.filter(deck => deck.targetLang === 'fr');
  assert.equal(french[0].name, 'ساکن شدن در کانادا (فرانسوی)');
  assert.deepEqual(french[0].cards[0], {front: 'un pays', back: 'کشور'});
  assert.equal(french.at(-1).id, 'fr-fa-connectors');
});

test('the id of a deck’s copies is the same in every release', async () => {
  const {decks} = await decksFor('en');
  assert.equal(
    decks.find(deck => deck.id === 'fr-en-housing').copyId,
    'e24c7d88-482e-8783-813a-7b86ebea90cf',
  );
});

test('French nouns show their gender, and English verbs their "to"', async () => {
  const {decks} = await decksFor('en');
  const fronts = new Map(
    decks.flatMap(deck => deck.cards.map(card => [card.back, card.front])),
  );
  assert.deepEqual(
    ['house', 'doctor', 'snow', 'water', 'money', 'shame', 'to eat'].map(back =>
      fronts.get(back),
    ),
    [
      'une maison',
      'un/une médecin',
      'la neige',
      'l’eau (f.)',
      'l’argent (m.)',
      'la honte',
      'manger',
    ],
  );
});

test('with no language given, the learner’s own is used', async () => {
  const speaker = await signUp();
  await speaker.patch('/me', {nativeLang: 'hi'});
  const {body} = await speaker.get('/community-decks');
  assert.deepEqual(body, await decksFor('hi'));
});

test('a language with no decks is told which languages have some', async () => {
  assert.deepEqual(await decksFor('de'), {
    decks: [],
    langs: ['ar', 'en', 'es', 'fa', 'fr', 'hi', 'pt', 'zh'],
  });
});

test('a malformed language and a missing token are refused', async () => {
  assert.equal((await learner.get('/community-decks?lang=%00')).status, 400);
  assert.equal((await guest.get('/community-decks?lang=en')).status, 401);
});

test('blank and repeated cards are named for the editor', () => {
  const fields = deck => communityDeckKind.problems(deck).map(p => p.field);
  assert.deepEqual(fields({name: ' ', cards: []}), ['name', 'cards']);
  const cards = [
    {front: 'l’eau', back: 'water'},
    {front: "L'eau ", back: ' '},
    {front: '', back: 'bread'},
  ];
  assert.deepEqual(fields({name: 'Food', cards}), [
    'cards.1.front',
    'cards.1.back',
    'cards.2.front',
  ]);
});
