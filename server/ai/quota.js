export const currentMonth = () => new Date().toISOString().slice(0, 7);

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
