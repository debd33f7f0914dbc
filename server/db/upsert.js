import {runCompiled, runsOf} from './compiled.js';

const ROWS_PER_STATEMENT = 64;

const byColumn = (columns, valueOf) =>
  Object.fromEntries(
    columns.map((column, index) => [column, valueOf(column, index)]),
  );

/** Inserts whole rows, replacing those with the same `keys`, or `only` some of their columns. */
export const upsertRows = async (db, table, keys, rows, only) => {
  if (rows.length === 0) {
    return;
  }
  const columns = Object.keys(rows[0]);
  const replaced = only ?? columns.filter(column => !keys.includes(column));
  const name = `upsert ${table} ${columns} ${keys} ${only}`;
  for (const run of runsOf(rows, ROWS_PER_STATEMENT)) {
    const values = [];
    run.forEach(row =>
      columns.forEach(column => values.push(row[column] ?? null)),
    );
    await runCompiled(db, name, values, (...slots) =>
      db
        .insertInto(table)
        .values(
          run.map((_, row) =>
            byColumn(
              columns,
              (__, index) => slots[row * columns.length + index],
            ),
          ),
        )
        .onConflict(conflict =>
          conflict
            .columns(keys)
            .doUpdateSet(({ref}) =>
              byColumn(replaced, column => ref(`excluded.${column}`)),
            ),
        ),
    );
  }
};
