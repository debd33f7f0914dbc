import {mkdir} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {SqliteAdapter, SqliteDialect} from 'kysely';

const MAX_STATEMENTS = 500;

export const sqlitePath = settings => join(settings.dataDir, 'data.sqlite');

export const isSqlite = db => db.getExecutor().adapter instanceof SqliteAdapter;

// SQLite can roll a schema change back, so a start that is killed leaves no half migration.
class Adapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

class Dialect extends SqliteDialect {
  createAdapter() {
    return new Adapter();
  }
}

/** The driver's own row objects take half as long again as its arrays and this copy together. */
const withQuickRows = statement => {
  if (!statement.reader) {
    return statement;
  }
  const names = statement
    .raw()
    .columns()
    .map(column => column.name);
  const blank = Object.fromEntries(names.map(name => [name, null]));
  const toRow = values => {
    const row = {...blank};
    names.forEach((name, index) => (row[name] = values[index]));
    return row;
  };
  return {reader: true, all: values => statement.all(values).map(toRow)};
};

/** Kysely prepares every statement afresh, which costs more than running most of them. */
const keepingStatements = database => {
  const statements = new Map();
  const prepare = sql => {
    if (!statements.has(sql)) {
      if (statements.size >= MAX_STATEMENTS) {
        statements.clear();
      }
      statements.set(sql, withQuickRows(database.prepare(sql)));
    }
    return statements.get(sql);
  };
  return {
    prepare,
    close: () => database.close(),
    get inTransaction() {
      return database.inTransaction;
    },
  };
};

export const sqliteDialect = async settings => {
  if (!settings.inMemory) {
    await mkdir(settings.dataDir, {recursive: true, mode: 0o700});
  }
  const database = new Sqlite(
    settings.inMemory ? ':memory:' : sqlitePath(settings),
  );
  database.pragma('journal_mode = WAL');
  // An acknowledged write must survive a power cut.
  database.pragma('synchronous = FULL');
  database.pragma('foreign_keys = ON');
  database.pragma('temp_store = MEMORY');
  // A large batch alone fills the default of 1,000 pages, and each would wait for the disk twice.
  database.pragma('wal_autocheckpoint = 8000');
  database.pragma('cache_size = -32000');
  return new Dialect({database: keepingStatements(database)});
};
