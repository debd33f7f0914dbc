import assert from 'node:assert/strict';
import {copyFile, readdir, rm, stat} from 'node:fs/promises';
import {join} from 'node:path';
import {test} from 'node:test';
import {actions} from '#core/sync';
import {runCommand} from '../server/testing/process.js';
import {
  FRENCH,
  agreedView,
  ratingsOf,
  syncAll,
  twoDevices,
  words,
} from './support/account.js';
import {losingRequests, reliable} from './support/Device.js';
import {serve} from './support/served.js';

const onSqlite = {
  skip: Boolean(process.env.TEST_DATABASE_URL) && 'SQLite only',
};

const essentials = ({decks, cards, reviews}) => ({
  decks: decks.map(({id, name}) => [id, name]),
  cards: cards.map(({savedAt, textId, scheduleId, dueAt, ...card}) => ({
    ...card,
    dueAt: card.state === 'new' || dueAt,
  })),
  reviews,
});

test('a backup', onSqlite, async context => {
  const {
    env,
    servers: [server],
    stop,
    start,
  } = await serve(context);
  const inFolder = name => join(env.DATA_DIR, name);
  const file = inFolder('copy.sqlite');

  // Each account has its own story. All share one backup, and one restore.
  const [busy, idle, active, split, interrupted] = await Promise.all(
    [1, 2, 3, 4, 5].map(() => twoDevices(server)),
  );
  const [doomed] = await active.a.commit(
    actions.addCards(active.deckId, words(3, 'old')),
  );
  await active.a.commit(actions.rateCard(active.cardId, 'again'));
  await syncAll(active.a, active.b);

  await context.test(
    'is made while the server takes writes, for the operator alone',
    async () => {
      let done = false;
      const backup = runCommand(['backup', file], env).finally(
        () => (done = true),
      );
      while (!done) {
        await busy.a.commit(actions.rateCard(busy.cardId, 'hard'));
        await busy.a.sync();
      }
      assert.match((await backup).stdout, /Backed up/);
      assert.equal((await stat(file)).mode % 0o1000, 0o600);
    },
  );

  await context.test(
    'refuses what it cannot do, and leaves nothing behind',
    async () => {
      const before = await readdir(env.DATA_DIR);
      for (const [args, variables, message] of [
        [[file], {}, /exists already/],
        [[], {}, /Name the file/],
        [[inFolder('missing/copy')], {}, /could not be written/],
        [[inFolder('other')], {DATA_DIR: inFolder('empty')}, /no database/],
        [
          [inFolder('other')],
          {DATABASE_URL: 'postgres://127.0.0.1/none'},
          /pg_dump/,
        ],
      ]) {
        await assert.rejects(
          runCommand(['backup', ...args], {...env, ...variables}),
          {stderr: message},
        );
      }
      assert.deepEqual(await readdir(env.DATA_DIR), before);
    },
  );

  // Work that the backup does not hold.
  const [, added, reset] = await active.a.commit(
    actions.addDeck({...FRENCH, name: 'New'}, words(2)),
  );
  for (const action of [
    actions.rateCard(added.record.id, 'again'),
    actions.rateCard(added.record.id, 'good'),
    actions.rateCard(reset.record.id, 'easy'),
    actions.resetCards([reset.record.id]),
    actions.rateCard(active.cardId, 'easy'),
    actions.editCard(active.cardId, {back: 'loaf'}),
    actions.editDeck(active.deckId, {name: 'Renamed'}),
    actions.deleteCards([doomed.record.id]),
  ]) {
    await active.a.commit(action);
  }
  await active.a.sync();

  await split.a.commit(actions.rateCard(split.cardId, 'again'));
  await syncAll(split.a, split.b);
  await split.b.commit(actions.rateCard(split.cardId, 'easy'));
  await split.b.sync();

  await interrupted.a.commit(actions.rateCard(interrupted.cardId, 'good'));
  interrupted.a.network = (deliver, {method}) =>
    method === 'GET' ? losingRequests() : deliver();
  await assert.rejects(interrupted.a.sync());
  interrupted.a.network = reliable;

  const lostCursor = active.a.store.state.cursor;
  await stop('SIGKILL');
  for (const suffix of ['', '-wal', '-shm']) {
    await rm(inFolder(`data.sqlite${suffix}`));
  }
  await copyFile(file, inFolder('data.sqlite'));
  await start();

  await context.test(
    'restores, and a cursor from before it fetches only what is new',
    async () => {
      const {a, b, cardId} = idle;
      await b.commit(actions.rateCard(cardId, 'good'));
      await b.sync();
      const paths = [];
      a.network = (deliver, {path}) => paths.push(path) && deliver();
      await a.sync();
      assert.deepEqual(paths, ['/changes']);
      assert.deepEqual(ratingsOf(await a.view()), ['good']);
    },
  );

  await context.test('leaves a cursor from after it working too', async () => {
    const {b, deckId} = active;
    await b.commit(actions.addCard(deckId, {front: 'eau', back: 'water'}));
    await b.sync();
    assert.equal((await b.view()).reviews.length, 1);
    const {body} = await server(
      'GET',
      `/changes?since=${lostCursor}`,
      undefined,
      b.token,
    );
    assert.deepEqual(
      body.cards.map(card => card.front),
      ['eau'],
    );
  });

  await context.test(
    'gets back what a device holds, then the queue that builds on it',
    async () => {
      const {a, b, another} = active;
      await a.commit(actions.rateCard(added.record.id, 'good'));
      const held = essentials(await a.view());
      const view = await agreedView(a, b, await another());
      const cards = view.cards.filter(card => card.front !== 'eau');
      assert.equal(cards.length, view.cards.length - 1);
      const withoutTimes = each => ({
        ...each,
        reviews: each.reviews.map(({id, rating}) => [id, rating]),
      });
      assert.deepEqual(
        withoutTimes(essentials({...view, cards})),
        withoutTimes(held),
      );
      assert.deepEqual(a.store.state.refused, []);
    },
  );

  await context.test(
    'takes the later schedule when devices saw different parts of what was lost',
    async () => {
      const view = await agreedView(split.a, split.b);
      assert.deepEqual(ratingsOf(view), ['again', 'easy']);
      assert.equal(view.cards[0].reps, 2);
    },
  );

  await context.test(
    'gets again what it had acknowledged to a sync that never ended',
    async () => {
      assert.deepEqual(
        ratingsOf(await agreedView(interrupted.a, interrupted.b)),
        ['good'],
      );
    },
  );

  await context.test(
    'ends with each rating that was given while it was made, once',
    async () => {
      const {reps} = busy.a.collection.card(busy.cardId);
      const view = await agreedView(busy.b, busy.a);
      assert.deepEqual([view.reviews.length, view.cards[0].reps], [reps, reps]);
    },
  );
});
