import assert from 'node:assert/strict';
import {test} from 'node:test';
import {readSettings} from '../settings.js';
import {scratchDatabase} from '../testing/database.js';
import {openDatabase} from './open.js';

const emptyDatabase = async context => {
  const {env, remove} = await scratchDatabase();
  context.after(remove);
  const settings = readSettings(env);
  return async work => {
    const db = await openDatabase(settings);
    return Promise.resolve(work?.(db)).finally(() => db.destroy());
  };
};

test('a database that a newer server has upgraded is refused with that reason', async context => {
  const open = await emptyDatabase(context);
  await open(db =>
    db
      .insertInto('kysely_migration')
      .values({name: '999-later', timestamp: new Date().toISOString()})
      .execute(),
  );
  await assert.rejects(open(), /a newer version of this server/);
});
