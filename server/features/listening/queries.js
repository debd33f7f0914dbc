const KEY = ['userId', 'deckId', 'mode'];

const liveDecks = (db, userId) =>
  db
    .selectFrom('decks')
    .select('decks.id')
    .where('decks.userId', '=', userId)
    .where('decks.deletedAt', 'is', null);

const sessionsOf = (db, userId) =>
  db.selectFrom('shadowSessions').selectAll().where('userId', '=', userId);

export const hasDeck = async (db, userId, deckId) =>
  Boolean(
    await liveDecks(db, userId).where('id', '=', deckId).executeTakeFirst(),
  );

export const listSessions = (db, userId) =>
  sessionsOf(db, userId).where('deckId', 'in', liveDecks(db, userId)).execute();

/** Stores the row unless a later one is there, and gives the one that stands. */
export const saveSession = async (db, row) => {
  await db
    .insertInto('shadowSessions')
    .values(row)
    .onConflict(conflict =>
      conflict
        .columns(KEY)
        .doUpdateSet(row)
        .where('shadowSessions.updatedAt', '<=', row.updatedAt),
    )
    .execute();
  return sessionsOf(db, row.userId)
    .where('deckId', '=', row.deckId)
    .where('mode', '=', row.mode)
    .executeTakeFirst();
};
