import assert from 'node:assert/strict';
import {test} from 'node:test';
import {LIMITS, toIso} from '#core';
import {
  cardRecord,
  deckRecord,
  push,
  reviewRecord,
} from '../../testing/records.js';
import {startServer} from '../../testing/server.js';
import {PAGE} from './readChanges.js';

const {signUp} = await startServer();

const pushAll = async (learner, key, records) => {
  for (let start = 0; start < records.length; start += LIMITS.batch) {
    await push(learner, key, records.slice(start, start + LIMITS.batch));
  }
};

const withCards = async count => {
  const learner = await signUp();
  const deck = deckRecord();
  const cards = Array.from({length: count}, (_, index) =>
    cardRecord(deck, `mot ${index}`, 'word'),
  );
  await push(learner, 'decks', [deck]);
  await pushAll(learner, 'cards', cards);
  const page = async (since = '') =>
    (await learner.get(`/changes?since=${since}`)).body;
  return {learner, deck, cards, page};
};

const idsOf = records => records.map(({id}) => id);

test('a new account has no changes, and a cursor to go on from', async () => {
  const {body} = await (await signUp()).get('/changes');
  assert.deepEqual(
    [body.decks, body.cards, body.reviews, body.more],
    [[], [], [], false],
  );
  assert.equal(typeof body.cursor, 'string');
});

test('pages give every record once: decks first, then the cards, then the history', async () => {
  const {learner, cards, page} = await withCards(PAGE.cards * 2);
  const reviews = [...cards, ...cards.slice(0, 1)].map(card =>
    reviewRecord(card, 'good'),
  );
  await pushAll(learner, 'reviews', reviews);

  const pages = [await page()];
  while (pages.at(-1).more) {
    pages.push(await page(pages.at(-1).cursor));
  }
  assert.deepEqual(
    pages.map(each => [
      each.decks.length,
      each.cards.length,
      each.reviews.length,
    ]),
    [
      [1, PAGE.cards, 0],
      [0, PAGE.cards, 0],
      [0, 0, PAGE.reviews],
      [0, 0, 1],
    ],
  );
  assert.deepEqual(
    idsOf(pages.flatMap(each => each.cards)).sort(),
    idsOf(cards).sort(),
  );
  assert.deepEqual(idsOf(pages.flatMap(each => each.reviews)), idsOf(reviews));
});

test('what changes between two pages is in a later one', async () => {
  const {learner, cards, page} = await withCards(PAGE.cards + 1);
  const first = await page();
  const deck = deckRecord();
  await push(learner, 'decks', [deck]);
  await push(learner, 'cards', [
    {...cards[0], deckId: deck.id, updatedAt: toIso(Date.now())},
  ]);
  const second = await page(first.cursor);
  assert.deepEqual(idsOf(second.decks), [deck.id]);
  assert.deepEqual(idsOf(second.cards), idsOf([cards.at(-1), cards[0]]));
});

test('a cursor gives only what came after it, deletions too, and can be used again', async () => {
  const {learner, cards, page} = await withCards(3);
  const {cursor} = await page();
  await push(learner, 'cards', [{...cards[1], deletedAt: toIso(Date.now())}]);
  const next = await page(cursor);
  assert.deepEqual(idsOf(next.cards), [cards[1].id]);
  assert.ok(next.cards[0].deletedAt);
  assert.deepEqual((await page(cursor)).cards, next.cards);
  assert.deepEqual((await page(next.cursor)).cards, []);
});

test('a cursor or mark of the wrong form is a 400, and a mark never given a 409', async () => {
  const {learner, page} = await withCards(1);
  for (const query of [
    'since=abc',
    'since=1.2',
    'since=-1.0.0',
    'mark=x',
    'mark=-1',
  ]) {
    assert.equal((await learner.get(`/changes?${query}`)).status, 400, query);
  }
  const huge = '9'.repeat(16);
  assert.deepEqual((await page(`${huge}.${huge}.${huge}`)).cards, []);

  const {mark} = await page();
  assert.equal((await learner.get(`/changes?mark=${mark}`)).status, 200);
  const {status, body} = await learner.get(`/changes?mark=${mark + 1}`);
  assert.deepEqual([status, body.code], [409, 'restored']);
});
