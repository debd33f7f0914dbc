const currentMonth = () => new Date().toISOString().slice(0, 7);

/** (app, userId) → {month, used, limit} */
export const readQuota = async ({db, settings}, userId) => {
  const month = currentMonth();
  const row = await db
    .selectFrom('aiQuotas')
    .select('used')
    .where('userId', '=', userId)
    .where('month', '=', month)
    .executeTakeFirst();
  return {month, used: row?.used ?? 0, limit: settings.ai.monthlyLimit};
};

/** Takes one of the month's units in a single statement. Gives false when none is left. */
export const reserveUnit = async (db, userId, month, limit) => {
  if (limit === 0) {
    return false;
  }
  const reserved = await db
    .insertInto('aiQuotas')
    .values({userId, month, used: 1})
    .onConflict(conflict =>
      conflict
        .columns(['userId', 'month'])
        .doUpdateSet(eb => ({used: eb('aiQuotas.used', '+', 1)}))
        .where('aiQuotas.used', '<', limit),
    )
    .returning('used')
    .executeTakeFirst();
  return Boolean(reserved);
};

/** Gives a unit back to the month that it was taken from. */
export const returnUnit = (db, userId, month) =>
  db
    .updateTable('aiQuotas')
    .set(eb => ({used: eb('used', '-', 1)}))
    .where('userId', '=', userId)
    .where('month', '=', month)
    .execute();
