// Both databases take about 32,000 parameters in one statement.
const MAX_PARAMETERS = 30_000;

/** Inserts whole rows, replacing those with the same `keys`. */
export const upsertRows = async (db, table, keys, rows) => {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const replaced = columns.filter(column => !keys.includes(column));
  const size = Math.floor(MAX_PARAMETERS / columns.length);
  for (let start = 0; start < rows.length; start += size) {
    await db
      .insertInto(table)
      .values(rows.slice(start, start + size))
      .onConflict(conflict =>
        conflict
          .columns(keys)
          .doUpdateSet(({ref}) =>
            Object.fromEntries(
              replaced.map(column => [column, ref(`excluded.${column}`)]),
            ),
          ),
      )
      .execute();
  }
};
