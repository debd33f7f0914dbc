/** (key) → a `where` condition for a table that has those columns. */
export const matching = key => eb => eb.and(key);

/** Runs `work(trx)` as the only writer of this user's records. */
export const exclusively = (db, userId, work) =>
  db.transaction().execute(async trx => {
    await trx
      .updateTable('users')
      .set(eb => ({seq: eb.ref('seq')}))
      .where('id', '=', userId)
      .execute();
    return work(trx);
  });
