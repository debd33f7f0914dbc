import assert from 'node:assert/strict';
import {test} from 'node:test';
import {DAY_MS, scheduleOf, toIso} from '#core';
import {actions} from '#core/sync';
import {
  FRENCH,
  agreedView,
  ratingsOf,
  syncAll,
  twoDevices,
} from './support/account.js';
import {losingReplies, reliable} from './support/Device.js';
import {startWorld} from './support/world.js';

const {server, wait} = await startWorld();

/** Runs the test once for each device as the first to sync. `meet()` syncs and gives the view. */
const eitherFirst = (name, run) =>
  ['a', 'b'].forEach(first =>
    test(`${name} (${first.toUpperCase()} syncs first)`, async () => {
      const account = await twoDevices(server);
      const {a, b} = account;
      wait(1);
      await run({
        ...account,
        meet: () => agreedView(...(first === 'a' ? [a, b] : [b, a])),
      });
    }),
  );

const inDays = (cardId, days) =>
  actions.postponeCards(new Map([[cardId, toIso(Date.now() + days * DAY_MS)]]));

eitherFirst(
  'A rates Again offline and B then edits the back: the new back and the lapse',
  async ({a, b, cardId, meet}) => {
    await a.commit(actions.rateCard(cardId, 'again'));
    wait(1);
    await b.commit(actions.editCard(cardId, {back: 'loaf'}));
    const [{back, lapses, ease}] = (await meet()).cards;
    assert.deepEqual(
      {back, lapses, ease},
      {back: 'loaf', lapses: 1, ease: 2.3},
    );
  },
);

eitherFirst(
  'the later rating gives the schedule, and both stay in the log',
  async ({a, b, cardId, meet}) => {
    await a.commit(actions.rateCard(cardId, 'again'));
    wait(1);
    await b.commit(actions.rateCard(cardId, 'easy'));
    const view = await meet();
    assert.equal(view.cards[0].intervalDays, 3.25);
    assert.deepEqual(ratingsOf(view), ['again', 'easy']);
  },
);

eitherFirst(
  'the later edit gives the text',
  async ({a, b, cardId, deckId, meet}) => {
    await a.commit(actions.editCard(cardId, {back: 'loaf'}));
    await b.commit(actions.editDeck(deckId, {name: 'Food'}));
    wait(1);
    await b.commit(actions.editCard(cardId, {back: 'roll'}));
    await a.commit(actions.editDeck(deckId, {name: 'Bakery'}));
    const {cards, decks} = await meet();
    assert.deepEqual([cards[0].back, decks[0].name], ['roll', 'Bakery']);
  },
);

eitherFirst(
  'at the same instant, the greater id wins',
  async ({a, b, cardId, meet}) => {
    const [{record: one}] = await a.commit(actions.rateCard(cardId, 'again'));
    const [{record: other}] = await b.commit(actions.rateCard(cardId, 'easy'));
    assert.equal(
      (await meet()).cards[0].scheduleId,
      [one.id, other.id].sort()[1],
    );
  },
);

eitherFirst(
  'deletion wins over a late review and a late edit',
  async ({a, b, cardId, meet}) => {
    await a.commit(actions.deleteCards([cardId]));
    wait(1);
    await b.commit(actions.rateCard(cardId, 'good'));
    await b.commit(actions.editCard(cardId, {back: 'loaf'}));
    const view = await meet();
    assert.deepEqual(view.cards, []);
    assert.deepEqual(ratingsOf(view), ['good']);
    assert.ok(b.collection.allCards.get(cardId).deletedAt);
  },
);

eitherFirst(
  'a deleted deck stays deleted through a late rename',
  async ({a, b, deckId, meet}) => {
    await a.commit(actions.deleteDeck(deckId));
    wait(1);
    await b.commit(actions.editDeck(deckId, {name: 'Food'}));
    assert.deepEqual(await meet(), {decks: [], cards: [], reviews: []});
  },
);

eitherFirst(
  'the same front added on two devices is one card with both meanings and histories',
  async ({a, b, deckId, meet}) => {
    for (const [device, front, back, rating] of [
      [a, 'café', 'coffee', 'again'],
      [b, ' Cafe\u0301', 'coffee shop', 'easy'],
    ]) {
      const [{record}] = await device.commit(
        actions.addCard(deckId, {front, back}),
      );
      await device.commit(actions.rateCard(record.id, rating));
      wait(1);
    }
    const view = await meet();
    const twins = view.cards.filter(card => card.front !== 'pain');
    assert.equal(twins.length, 1);
    const [{id, back, intervalDays}] = twins;
    assert.deepEqual(back.split('; ').sort(), ['coffee', 'coffee shop']);
    assert.equal(intervalDays, 3.25);
    assert.deepEqual(
      view.reviews.map(review => review.cardId),
      [id, id],
    );
  },
);

eitherFirst(
  'a front typed wrongly and put right offline merges with nothing',
  async ({a, b, deckId, meet}) => {
    await a.commit(actions.addCard(deckId, {front: 'poisson', back: 'fish'}));
    const [{record}] = await b.commit(
      actions.addCard(deckId, {front: 'poisson', back: 'poison'}),
    );
    await b.commit(actions.editCard(record.id, {front: 'poison'}));
    assert.deepEqual(
      (await meet()).cards.map(card => `${card.front}: ${card.back}`).sort(),
      ['pain: bread', 'poison: poison', 'poisson: fish'],
    );
  },
);

for (const editIsLater of [true, false]) {
  eitherFirst(
    `an edit made ${editIsLater ? 'after' : 'before'} a twin was added elsewhere keeps both meanings`,
    async ({a, b, deckId, meet}) => {
      const [{record}] = await a.commit(
        actions.addCard(deckId, {front: 'vol', back: 'fligt'}),
      );
      await a.sync();
      const acts = [
        () => a.commit(actions.editCard(record.id, {back: 'flight'})),
        () => b.commit(actions.addCard(deckId, {front: 'vol', back: 'theft'})),
      ];
      for (const act of editIsLater ? acts.reverse() : acts) {
        wait(1);
        await act();
      }
      await meet();
      assert.equal(b.collection.card(record.id).back, 'flight; theft');

      await b.commit(actions.editCard(record.id, {back: 'flight'}));
      await meet();
      assert.equal(a.collection.card(record.id).back, 'flight');
    },
  );
}

eitherFirst(
  'a spread never hides a review that it had not seen',
  async ({a, b, cardId, meet}) => {
    await a.commit(actions.rateCard(cardId, 'easy'));
    wait(1);
    await b.commit(inDays(cardId, 20));
    assert.equal((await meet()).cards[0].intervalDays, 3.25);
  },
);

test('a device that has not heard of a merge still edits and rates the one card', async () => {
  const {a, b, deckId} = await twoDevices(server);
  const [{record: kept}] = await a.commit(
    actions.addCard(deckId, {front: 'vol', back: 'flight'}),
  );
  await a.sync();
  const [{record}] = await b.commit(
    actions.addCard(deckId, {front: 'vol', back: 'theft'}),
  );
  b.network = losingReplies;
  await assert.rejects(b.sync());
  wait(1);
  await a.commit(actions.editCard(kept.id, {front: 'le vol'}));
  await a.sync();
  await b.commit(actions.editCard(record.id, {back: 'robbery'}));
  await b.commit(actions.rateCard(record.id, 'good'));
  b.network = reliable;

  assert.equal((await agreedView(b, a)).cards.length, 2);
  const {back, reps} = a.collection.card(kept.id);
  assert.deepEqual({back, reps}, {back: 'flight; theft; robbery', reps: 1});
});

test('a new device with its own deck signs in: both decks, and nothing refused', async () => {
  const {a, another} = await twoDevices(server);
  const newcomer = await another();
  await newcomer.commit(
    actions.addDeck({...FRENCH, name: 'Mine'}, [{front: 'pain', back: 'loaf'}]),
  );
  const {decks, cards} = await agreedView(newcomer, a);
  assert.deepEqual(decks.map(deck => deck.name).sort(), ['French', 'Mine']);
  assert.equal(cards.length, 2);
  assert.deepEqual(newcomer.store.state.refused, []);
});

for (const [name, act] of Object.entries({
  Good: id => actions.rateCard(id, 'good'),
  Again: id => actions.rateCard(id, 'again'),
  Reset: id => actions.resetCards([id]),
  Spread: id => inDays(id, 5),
  'Delete card': id => actions.deleteCards([id]),
  'Delete deck': (id, deckId) => actions.deleteDeck(deckId),
})) {
  for (const earlier of [[], ['good', 'easy']]) {
    test(`${name}, sync, Undo: a card with ${earlier.length} reviews is as before on both devices`, async () => {
      const {a, b, cardId, deckId} = await twoDevices(server);
      for (const rating of earlier) {
        wait(1);
        await a.commit(actions.rateCard(cardId, rating));
      }
      const before = scheduleOf(a.collection.card(cardId));
      wait(1);
      const changes = await a.commit(act(cardId, deckId));
      await syncAll(a, b);

      await a.commit(actions.undo(changes));
      assert.deepEqual(scheduleOf(a.collection.card(cardId)), before);
      const view = await agreedView(a, b);
      assert.deepEqual(scheduleOf(view.cards[0]), before);
      assert.deepEqual(ratingsOf(view), earlier);
    });
  }
}

test('Undo leaves the schedule of a later review, and takes its own out of the log', async () => {
  const {a, b, cardId} = await twoDevices(server);
  const changes = await a.commit(actions.rateCard(cardId, 'good'));
  await syncAll(a, b);
  wait(1);
  const [{record}] = await b.commit(actions.rateCard(cardId, 'again'));
  await b.sync();
  await a.commit(actions.undo(changes));
  const view = await agreedView(a, b);
  assert.deepEqual(scheduleOf(view.cards[0]), record.schedule);
  assert.deepEqual(ratingsOf(view), ['again']);
});

test('Easy 30 times gives a date that syncs', async () => {
  const {a, b, cardId} = await twoDevices(server);
  for (let turn = 0; turn < 30; turn += 1) {
    await a.commit(actions.rateCard(cardId, 'easy'));
  }
  const [{reps, intervalDays, dueAt}] = (await agreedView(a, b)).cards;
  assert.deepEqual(
    [reps, intervalDays, dueAt.slice(0, 4)],
    [30, 36_500, '2126'],
  );
});
