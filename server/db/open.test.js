import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {test} from 'node:test';
import {expect} from '@playwright/test';
import {readSettings} from '../settings.js';
import {scratchDatabase} from '../testing/database.js';
import {caller, startServer} from '../testing/server.js';
import {openDatabase} from './open.js';

// An account as release 0.1.0 stored and served it. Never write this file again.
const FIRST_RELEASE = JSON.parse(
  readFileSync(new URL('../testing/fixtures/schema-007.json', import.meta.url)),
  (key, value) => (value?.type === 'Buffer' ? Buffer.from(value) : value),
);

/** (test context, {migration?, tables}) → the environment of a database that holds those rows. */
const databaseWith = async (context, {migration, tables}) => {
  const {env, remove} = await scratchDatabase();
  context.after(remove);
  const db = await openDatabase(readSettings(env), migration);
  for (const [table, rows] of Object.entries(tables)) {
    await db.insertInto(table).values(rows).execute();
  }
  await db.destroy();
  return env;
};

test("the first release's database opens with the whole account", async context => {
  const {app, guest} = await startServer(
    await databaseWith(context, FIRST_RELEASE),
  );
  const {token} = (await guest.post('/auth/login', FIRST_RELEASE.credentials))
    .body;
  const learner = caller(app, token);
  for (const [path, reply] of Object.entries(FIRST_RELEASE.replies)) {
    expect((await learner.get(path)).body).toMatchObject(reply);
  }
  const [{attemptId, itemId, audio}] = FIRST_RELEASE.tables.answerRecordings;
  assert.deepEqual(
    (await learner.get(`/attempts/${attemptId}/recordings/${itemId}`)).body,
    audio,
  );
});

test('a database that a newer server has upgraded is refused with that reason', async context => {
  const env = await databaseWith(context, {
    tables: {
      kysely_migration: [
        {name: '999-later', timestamp: new Date().toISOString()},
      ],
    },
  });
  await assert.rejects(
    openDatabase(readSettings(env)),
    /a newer version of this server/,
  );
});
