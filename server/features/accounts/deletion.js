import {setTimeout} from 'node:timers/promises';
import {setCredentials} from './queries.js';

// One statement for a large account would hold SQLite, and so every other learner, for seconds.
const LARGE_TABLES = ['reviews', 'edits', 'cards'];
const ROWS_PER_STEP = 500;
const PAUSE_MS = 20;

/** Erases a step's rows of each large table. Gives true when that was all, and the user is gone. */
const eraseSome = async (db, userId) => {
  const own = query => query.where('userId', '=', userId);
  for (const table of LARGE_TABLES) {
    const {numDeletedRows} = await db
      .deleteFrom(table)
      .$call(own)
      .where(
        'id',
        'in',
        db.selectFrom(table).select('id').$call(own).limit(ROWS_PER_STEP),
      )
      .executeTakeFirst();
    if (numDeletedRows >= ROWS_PER_STEP) {
      return false;
    }
  }
  // Every other table cascades from this row.
  await db.deleteFrom('users').where('id', '=', userId).execute();
  return true;
};

/** Closes every way into the account and erases it. Gives false if `finishDeletions` must go on. */
export const deleteAccount = async (db, userId) => {
  await setCredentials(db, userId, {email: null, passwordHash: null});
  return eraseSome(db, userId);
};

/** (db, AbortSignal) erases the closed accounts, which are those with no email and no device key. */
export const finishDeletions = async (db, signal) => {
  const closed = await db
    .selectFrom('users')
    .select('id')
    .where('email', 'is', null)
    .where('deviceKeyHash', 'is', null)
    .execute();
  for (const {id} of closed) {
    do {
      await setTimeout(PAUSE_MS, null, {signal});
    } while (!(await eraseSome(db, id)));
  }
};
