import {exclusively, matching} from '../../db/ownRows.js';

// A `key` is {userId, id}, and a turn is {position, asked, reply}.

const turnOf = ({position, asked, reply}) => ({
  position,
  asked: JSON.parse(asked),
  reply: JSON.parse(reply),
});

export const findTurn = async (db, key) => {
  const row = await db
    .selectFrom('chatTurns')
    .selectAll()
    .where(matching(key))
    .executeTakeFirst();
  return row && turnOf(row);
};

/** The latest turns, or the latest `before` a position, oldest first. */
export const readTurns = async (db, userId, {limit, before}) => {
  const rows = await db
    .selectFrom('chatTurns')
    .selectAll()
    .where('userId', '=', userId)
    .$if(before !== undefined, query => query.where('position', '<', before))
    .orderBy('position', 'desc')
    .limit(limit)
    .execute();
  return rows.map(turnOf).reverse();
};

/** Stores a learner's message and gives its turn. The same id again gives the first one's. */
export const openTurn = (db, key, fields) =>
  exclusively(db, key.userId, async trx => {
    const known = await findTurn(trx, key);
    if (known) {
      return known;
    }
    const [last] = await readTurns(trx, key.userId, {limit: 1});
    const position = (last?.position ?? 0) + 1;
    const asked = {...fields, ...key, createdAt: new Date().toISOString()};
    await trx
      .insertInto('chatTurns')
      .values({...key, position, asked: JSON.stringify(asked)})
      .execute();
    return {position, asked, reply: null};
  });

export const storeReply = (db, key, reply) =>
  db
    .updateTable('chatTurns')
    .set({reply: JSON.stringify(reply)})
    .where(matching(key))
    .execute();

export const deleteTurns = (db, userId) =>
  db.deleteFrom('chatTurns').where('userId', '=', userId).execute();

export const findCommunityCopy = (db, userId, sourceCommunityId) =>
  db
    .selectFrom('decks')
    .select(['id', 'name', 'liveCards'])
    .where(matching({userId, sourceCommunityId}))
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
