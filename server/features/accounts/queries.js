import {randomBytes, randomUUID} from 'node:crypto';
import {DEFAULT_SETTINGS} from '#core';
import {runCompiled} from '../../db/compiled.js';
import {sha256} from '../../hash.js';

export const findUser = (db, column, value) =>
  db
    .selectFrom('users')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();

/** Gives nothing when the email or device key is taken. */
export const insertUser = (db, fields) =>
  db
    .insertInto('users')
    .values({
      ...DEFAULT_SETTINGS,
      ...fields,
      id: randomUUID(),
      createdAt: new Date().toISOString(),
    })
    .onConflict(conflict => conflict.doNothing())
    .returningAll()
    .executeTakeFirst();

export const updateUser = (db, id, fields) =>
  db
    .updateTable('users')
    // `fields` may be empty, and an update must set something.
    .set(({ref}) => ({createdAt: ref('createdAt'), ...fields}))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();

export const startSession = async (db, userId) => {
  const token = randomBytes(32).toString('base64url');
  await db
    .insertInto('sessions')
    .values({
      userId,
      tokenHash: sha256(token),
      createdAt: new Date().toISOString(),
    })
    .execute();
  return token;
};

export const userForToken = async (db, token) => {
  const [user] = await runCompiled(db, 'userForToken', [sha256(token)], hash =>
    db
      .selectFrom('sessions')
      .innerJoin('users', 'users.id', 'sessions.userId')
      .selectAll('users')
      .where('tokenHash', '=', hash),
  );
  return user;
};

export const endSession = (db, token) =>
  db.deleteFrom('sessions').where('tokenHash', '=', sha256(token)).execute();

/** Changes how a user signs in, and signs out every session but the one with `keptToken`. */
export const setCredentials = (db, userId, fields, keptToken = '') =>
  db.transaction().execute(async trx => {
    const user = await updateUser(trx, userId, {
      ...fields,
      deviceKeyHash: null,
    });
    await trx
      .deleteFrom('sessions')
      .where('userId', '=', userId)
      .where('tokenHash', '!=', sha256(keptToken))
      .execute();
    return user;
  });
