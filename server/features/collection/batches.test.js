import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {DAY_MS, LIMITS, MINUTE_MS, scheduleOf, toIso} from '#core';
import {
  cardRecord,
  deckRecord,
  pullAll,
  push,
  reviewRecord,
} from '../../testing/records.js';
import {startServer} from '../../testing/server.js';
import {Batch} from './Batch.js';
import {saveCards} from './saveCards.js';
import {saveDecks} from './saveDecks.js';

// These records carry only the fields that the API requires, as another client's would.

const {app, guest, signUp} = await startServer();
const YEAR_MS = 365 * DAY_MS;
const ago = minutes => Date.now() - minutes * MINUTE_MS;

const withCard = async () => {
  const learner = await signUp();
  const updatedAt = toIso(ago(60));
  const deck = deckRecord({updatedAt});
  const card = cardRecord(deck, 'pain', 'bread', {updatedAt});
  await push(learner, 'decks', [deck]);
  await push(learner, 'cards', [card]);
  return {learner, deck, card};
};

const codesOf = reply => reply.rejected.map(({code}) => code);
const liveCards = async learner =>
  (await pullAll(learner)).cards.filter(card => !card.deletedAt);

test('a deck, a card and a review come back with the fields that were sent', async () => {
  const {learner, deck, card} = await withCard();
  const {schedule, ...review} = reviewRecord(card, 'hard', ago(1));
  assert.deepEqual(await push(learner, 'reviews', [{...review, schedule}]), {
    accepted: [review.id],
    rejected: [],
  });

  const {decks, cards, reviews} = await pullAll(learner);
  assert.deepEqual(decks[0], {
    ...decks[0],
    ...deck,
    ownerId: learner.user.id,
    deletedAt: null,
  });
  assert.deepEqual(cards[0], {
    ...cards[0],
    ...card,
    ...schedule,
    example: null,
    deletedAt: null,
  });
  assert.deepEqual(reviews, [review]);
  assert.deepEqual((await learner.get('/decks')).body, {decks});
});

test('every batch is safe to send twice, also after later changes', async () => {
  const {learner, deck, card} = await withCard();
  const review = reviewRecord(card, 'good', ago(30));
  // Each time that it arrived, this edit would be placed at that moment.
  const edit = {...card, back: 'loaf', updatedAt: toIso(Date.now() + YEAR_MS)};
  await push(learner, 'reviews', [review, review]);
  await push(learner, 'cards', [edit]);
  await push(learner, 'cards', [
    {...card, back: 'roll', updatedAt: toIso(Date.now() + 2)},
  ]);
  const {cursor} = (await learner.get('/changes')).body;

  for (const [key, record] of [
    ['decks', deck],
    ['cards', card],
    ['cards', edit],
    ['reviews', review],
  ]) {
    assert.deepEqual(await push(learner, key, [record]), {
      accepted: [record.id],
      rejected: [],
    });
  }
  assert.equal((await learner.get('/changes')).body.cursor, cursor);
  assert.equal((await pullAll(learner)).reviews.length, 1);
});

test('the same batch arriving several times at once is applied once', async () => {
  const {learner, deck} = await withCard();
  const card = cardRecord(deck, 'eau', 'water');
  const review = reviewRecord(card, 'good');
  await Promise.all(
    [1, 2, 3, 4].map(async () => {
      await push(learner, 'cards', [card]);
      assert.deepEqual((await push(learner, 'reviews', [review])).accepted, [
        review.id,
      ]);
    }),
  );
  const {cards, reviews} = await pullAll(learner);
  assert.deepEqual([cards.length, reviews.length], [2, 1]);
});

test('the time of the act decides, not the order of arrival, and text leaves the schedule alone', async () => {
  const {learner, card} = await withCard();
  const later = reviewRecord(card, 'again', ago(10));
  await push(learner, 'reviews', [later]);
  await push(learner, 'reviews', [reviewRecord(card, 'easy', ago(20))]);
  await push(learner, 'cards', [
    {...card, back: 'new', updatedAt: toIso(ago(2))},
  ]);
  await push(learner, 'cards', [
    {...card, back: 'old', updatedAt: toIso(ago(4))},
  ]);
  const {cards, reviews} = await pullAll(learner);
  assert.deepEqual(
    [cards[0].back, scheduleOf(cards[0]), reviews.length],
    ['new', later.schedule, 2],
  );
});

test('a deleted card or deck stays deleted through a later edit', async () => {
  const {learner, deck, card} = await withCard();
  for (const [key, record] of [
    ['cards', card],
    ['decks', deck],
  ]) {
    await push(learner, key, [
      {...record, deletedAt: toIso(ago(5)), updatedAt: toIso(ago(5))},
    ]);
    await push(learner, key, [
      {...record, deletedAt: null, updatedAt: toIso(ago(1))},
    ]);
    assert.ok((await pullAll(learner))[key][0].deletedAt);
  }
  assert.deepEqual((await learner.get('/decks')).body.decks, []);
});

test('twins become one card with both meanings, and an edit can then remove one', async () => {
  const {learner, deck, card} = await withCard();
  const twin = cardRecord(deck, ' PAIN', 'loaf', {updatedAt: toIso(ago(30))});
  await push(learner, 'reviews', [reviewRecord(card, 'again', ago(40))]);
  assert.deepEqual((await push(learner, 'cards', [twin])).accepted, [twin.id]);
  await push(learner, 'reviews', [reviewRecord(twin, 'good', ago(20))]);
  assert.deepEqual(
    (await liveCards(learner)).map(({id, back, state}) => [id, back, state]),
    [[card.id, 'bread; loaf', 'review']],
  );
  assert.deepEqual(
    (await pullAll(learner)).reviews.map(({cardId}) => cardId),
    [card.id, card.id],
  );

  await push(learner, 'cards', [{...card, updatedAt: toIso(ago(1))}]);
  assert.equal((await liveCards(learner))[0].back, 'bread');
});

for (const [name, error] of Object.entries({
  'a year ahead': YEAR_MS,
  'a year behind': -YEAR_MS,
  'four seconds ahead': 4000,
})) {
  test(`a clock ${name} is corrected by sentAt`, async () => {
    const {learner, card} = await withCard();
    const ratedAt = ago(5);
    await push(
      learner,
      'reviews',
      [reviewRecord(card, 'again', ratedAt + error)],
      Date.now() + error,
    );
    const {cards, reviews} = await pullAll(learner);
    assert.ok(Math.abs(Date.parse(reviews[0].reviewedAt) - ratedAt) < 3000);
    assert.ok(
      Math.abs(Date.parse(cards[0].dueAt) - ratedAt - 10 * MINUTE_MS) < 5000,
    );

    const other = reviewRecord(card, 'easy', ago(1));
    await push(learner, 'reviews', [other]);
    assert.deepEqual(
      scheduleOf((await pullAll(learner)).cards[0]),
      other.schedule,
    );
  });
}

test('quick ratings from a clock a little ahead keep their order', async () => {
  const {learner, card} = await withCard();
  const sentAt = Date.now() + 4900;
  const reviews = Array.from({length: 20}, (_, turn) =>
    reviewRecord({...card, reps: turn}, 'good', sentAt - 20 + turn),
  );
  await push(learner, 'reviews', reviews, sentAt);
  assert.equal((await pullAll(learner)).cards[0].reps, 20);
});

test('no time in the future or before 1970 is stored, whatever the clocks say', async () => {
  const {learner, card} = await withCard();
  const far = Date.UTC(8999, 0);
  for (const [actedAt, sentAt] of [
    [far, Date.now()],
    [0, far],
    [far, 0],
    [0, 0],
  ]) {
    const edit = {...card, updatedAt: toIso(actedAt)};
    assert.deepEqual(codesOf(await push(learner, 'cards', [edit], sentAt)), []);
    const review = reviewRecord(card, 'good', actedAt);
    assert.deepEqual(
      codesOf(await push(learner, 'reviews', [review], sentAt)),
      [],
    );
  }
  const {cards, reviews} = await pullAll(learner);
  for (const time of [
    cards[0].updatedAt,
    ...reviews.map(review => review.reviewedAt),
  ]) {
    assert.ok(time >= toIso(0) && time <= toIso(Date.now()), time);
  }
});

test('bad records are refused one by one with a reason, and the good among them are kept', async () => {
  const {learner, deck, card} = await withCard();
  const {schedule} = reviewRecord(card, 'good');
  const cases = {
    decks: [
      () => deckRecord(),
      [{name: ' '}, 'name_empty'],
      [{name: 'n'.repeat(LIMITS.deckName + 1)}, 'name_long'],
      [{name: 'a\0'}, 'text_invalid'],
      [{frontLang: 'French!'}, 'invalid'],
      [{id: 7}, 'invalid'],
    ],
    cards: [
      () => cardRecord(deck, randomUUID(), 'back'),
      [{front: ''}, 'front_empty'],
      [{front: 'f'.repeat(LIMITS.front + 1)}, 'front_long'],
      [{back: 'b'.repeat(LIMITS.back + 1)}, 'back_long'],
      [{example: 'e'.repeat(LIMITS.example + 1)}, 'example_long'],
      [{front: 'a\0'}, 'text_invalid'],
      [{front: '\ud800'}, 'text_invalid'],
      [{deckId: randomUUID()}, 'not_found'],
      [{back: undefined}, 'invalid'],
      [{updatedAt: 'yesterday'}, 'invalid'],
    ],
    reviews: [
      () => reviewRecord(card, 'good'),
      [{rating: 'perfect'}, 'invalid'],
      [{cardId: randomUUID()}, 'not_found'],
      [{reviewedAt: '2027-02-30T00:00:00Z'}, 'invalid'],
      [{schedule: {...schedule, ease: 1}}, 'invalid'],
      [{schedule: {...schedule, reps: 1e12}}, 'invalid'],
      [{schedule: undefined}, 'invalid'],
    ],
  };
  for (const [key, [make, ...faults]] of Object.entries(cases)) {
    for (const [fault, code] of [...faults, [null, 'invalid']]) {
      const records = [make(), fault && {...make(), ...fault}, make()];
      const {accepted, rejected} = await push(learner, key, records);
      assert.deepEqual(accepted, [records[0].id, records[2].id]);
      assert.deepEqual(codesOf({rejected}), [code]);
      assert.ok(rejected[0].message);
    }
  }
  const {decks, cards, reviews} = await pullAll(learner);
  assert.deepEqual([decks.length, cards.length, reviews.length], [13, 21, 14]);
});

test('texts at their limits are stored unchanged, in any script', async () => {
  const {learner, deck} = await withCard();
  // NFC turns each of these notes into three characters of four bytes.
  const notes = Array.from({length: LIMITS.front}, () =>
    String.fromCodePoint(
      0x1d160 + (parseInt(randomUUID().slice(0, 2), 16) % 5),
    ),
  );
  const card = cardRecord(deck, notes.join(''), '😀'.repeat(LIMITS.back), {
    example: `'); -- ${'م'.repeat(LIMITS.example - 7)}`,
  });
  assert.deepEqual(codesOf(await push(learner, 'cards', [card])), []);
  const stored = (await liveCards(learner)).at(-1);
  assert.deepEqual(stored, {...stored, ...card});
});

test('a batch holds 1,000 records; more, or a broken envelope, is a 400 and stores nothing', async () => {
  const {learner, deck} = await withCard();
  const cards = Array.from({length: LIMITS.batch + 1}, (_, index) =>
    cardRecord(deck, `${index}`, 'b'),
  );
  const sentAt = toIso(Date.now());
  for (const body of [
    {sentAt, cards},
    {cards: []},
    {sentAt: 'now', cards: []},
    {sentAt, cards: {}},
  ]) {
    const reply = await learner.post('/cards', body);
    assert.deepEqual([reply.status, reply.body.code], [400, 'invalid']);
  }
  assert.equal((await liveCards(learner)).length, 1);
  assert.deepEqual(await push(learner, 'cards', []), {
    accepted: [],
    rejected: [],
  });
  assert.equal(
    (await push(learner, 'cards', cards.slice(1))).accepted.length,
    LIMITS.batch,
  );
});

test('the card limit counts live cards alone, through deletions, merges and moves', async context => {
  const {cardsPerAccount} = LIMITS;
  context.after(() => Object.assign(LIMITS, {cardsPerAccount}));
  LIMITS.cardsPerAccount = 3;
  const {learner, deck, card} = await withCard();
  const other = deckRecord();
  await push(learner, 'decks', [other]);
  const send = async (...records) =>
    codesOf(await push(learner, 'cards', records));
  const fresh = (where = deck) => cardRecord(where, randomUUID(), 'back');
  const now = () => toIso(Date.now());

  assert.deepEqual(await send(cardRecord(deck, 'Pain', 'twin')), []);
  assert.deepEqual(await send(fresh(), fresh(), fresh()), ['card_limit']);
  assert.deepEqual(
    await send({...card, deckId: other.id, updatedAt: now()}),
    [],
  );
  assert.deepEqual(await send(fresh(other)), ['card_limit']);
  assert.deepEqual(
    await send({...card, deletedAt: now()}, fresh(other), fresh()),
    ['card_limit'],
  );
  await push(learner, 'decks', [{...deck, deletedAt: now()}]);
  assert.deepEqual(await send(fresh(other), fresh(other), fresh(other)), [
    'card_limit',
  ]);
});

test("one account cannot read or change another's records, even with their ids", async () => {
  const {learner, deck, card} = await withCard();
  const before = await pullAll(learner);
  const other = await signUp();
  assert.deepEqual(
    codesOf(await push(other, 'cards', [{...card, back: 'mine'}])),
    ['not_found'],
  );
  assert.deepEqual(
    codesOf(await push(other, 'reviews', [reviewRecord(card, 'good')])),
    ['not_found'],
  );
  await push(other, 'decks', [{...deck, deletedAt: toIso(Date.now())}]);
  assert.deepEqual((await pullAll(other)).cards, []);
  assert.deepEqual(await pullAll(learner), before);
  assert.equal((await guest.get('/changes')).status, 401);
  assert.equal((await guest.post('/cards', {})).status, 401);
});

test('a batch that fails is undone whole, and those committed along with it are not', async () => {
  const {user, ...learner} = await signUp();
  const addDeck = (name, andThen) =>
    Batch.run(app.db, user.id, toIso(Date.now()), async batch => {
      const deck = deckRecord({name});
      await saveDecks(batch, [deck]);
      await saveCards(batch, [cardRecord(deck, name, 'back')]);
      await andThen?.();
    });
  const results = await Promise.allSettled([
    addDeck('one'),
    addDeck('two', () => Promise.reject(new Error('failed'))),
    addDeck('three'),
  ]);
  assert.deepEqual(
    results.map(({status}) => status),
    ['fulfilled', 'rejected', 'fulfilled'],
  );
  assert.deepEqual((await liveCards(learner)).map(({front}) => front).sort(), [
    'one',
    'three',
  ]);
});
