import {mkdir, readdir} from 'node:fs/promises';
import {join} from 'node:path';
import Sqlite from 'better-sqlite3';
import {Kysely, Migrator, PostgresDialect, SqliteDialect} from 'kysely';
import {OperatorError} from '../errors.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

export const sqlitePath = settings => join(settings.dataDir, 'data.sqlite');

const sqliteDialect = async settings => {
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
  return new SqliteDialect({database});
};

const postgresDialect = async connectionString => {
  const {default: pg} = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({connectionString});
  // The pool replaces a dropped idle connection; unheard, the event would end the process.
  pool.on('error', () => {});
  return new PostgresDialect({pool});
};

const getMigrations = async () => {
  const files = await readdir(MIGRATIONS);
  const modules = await Promise.all(
    files.map(file => import(new URL(file, MIGRATIONS))),
  );
  return Object.fromEntries(
    files.map((file, index) => [file.replace('.js', ''), modules[index]]),
  );
};

/** (settings) → a migrated Kysely database: PostgreSQL if `databaseUrl` is set, else SQLite. */
export const openDatabase = async settings => {
  let db;
  try {
    const dialect = await (settings.databaseUrl
      ? postgresDialect(settings.databaseUrl)
      : sqliteDialect(settings));
    db = new Kysely({dialect});
    const {error} = await new Migrator({
      db,
      provider: {getMigrations},
    }).migrateToLatest();
    if (error) {
      throw error;
    }
    return db;
  } catch (error) {
    await db?.destroy();
    const setting = settings.databaseUrl ? 'DATABASE_URL' : 'DATA_DIR';
    throw new OperatorError(
      `The database at ${setting} could not be opened: ${error.message || error.code}`,
    );
  }
};
