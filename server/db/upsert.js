import {sql} from 'kysely';
import {runCompiled, runsOf} from './compiled.js';

const ROWS_PER_STATEMENT = 64;

const byColumn = (columns, valueOf) =>
  Object.fromEntries(
    columns.map((column, index) => [column, valueOf(column, index)]),
  );

/** `build` gets a list of stand-ins for each row, in the order of `columns`. */
const writeRows = async (db, name, columns, rows, build) => {
  for (const run of runsOf(rows, ROWS_PER_STATEMENT)) {
    const values = [];
    run.forEach(row =>
      columns.forEach(column => values.push(row[column] ?? null)),
    );
    await runCompiled(db, `${name} ${columns}`, values, (...slots) =>
      build(run.map(() => slots.splice(0, columns.length))),
    );
  }
};

/** Inserts whole rows, replacing those with the same `keys`. */
export const upsertRows = (db, table, keys, rows) => {
  const columns = Object.keys(rows[0] ?? {});
  const replaced = columns.filter(column => !keys.includes(column));
  return writeRows(db, `upsert ${table} ${keys}`, columns, rows, slots =>
    db
      .insertInto(table)
      .values(slots.map(row => byColumn(columns, (_, index) => row[index])))
      .onConflict(conflict =>
        conflict
          .columns(keys)
          .doUpdateSet(({ref}) =>
            byColumn(replaced, column => ref(`excluded.${column}`)),
          ),
      ),
  );
};

/** Sets the `changed` columns of the stored rows that have the same `keys`. */
export const updateRows = (db, table, keys, rows, changed) => {
  const columns = [...keys, ...changed];
  return writeRows(db, `update ${table} ${keys}`, columns, rows, slots => {
    // The empty first part gives the values their columns' names and, in PostgreSQL, their types.
    const parts = [
      sql`select ${sql.join(columns.map(sql.ref))} from ${sql.table(table)} where false`,
      ...slots.map(row => sql`select ${sql.join(row)}`),
    ];
    const given = column => sql.ref(`given.${column}`);
    return db
      .updateTable(table)
      .from(sql`(${sql.join(parts, sql` union all `)})`.as('given'))
      .set(byColumn(changed, given))
      .where(({and, eb}) =>
        and(keys.map(key => eb(`${table}.${key}`, '=', given(key)))),
      );
  });
};
