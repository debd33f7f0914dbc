import {readdir} from 'node:fs/promises';
import {Kysely, Migrator, PostgresDialect} from 'kysely';
import {OperatorError} from '../errors.js';
import {sqliteDialect} from './sqlite.js';

const MIGRATIONS = new URL('./migrations/', import.meta.url);

const postgresDialect = async connectionString => {
  const {default: pg} = await import('pg');
  pg.types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({connectionString});
  // The pool replaces a dropped connection and its query fails; unheard, these would end the process.
  pool.on('error', () => {});
  pool.on('connect', client => client.on('error', () => {}));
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

/**
 * (settings, a migration's name?) → a Kysely database, migrated to that one or to the latest:
 * PostgreSQL if `databaseUrl` is set, else SQLite.
 */
export const openDatabase = async (settings, upTo) => {
  let db;
  try {
    const dialect = await (settings.databaseUrl
      ? postgresDialect(settings.databaseUrl)
      : sqliteDialect(settings));
    db = new Kysely({dialect});
    const migrator = new Migrator({db, provider: {getMigrations}});
    const {error} = await (upTo
      ? migrator.migrateTo(upTo)
      : migrator.migrateToLatest());
    if (/previously executed migration .* is missing/.test(error?.message)) {
      throw new Error('a newer version of this server has upgraded it.');
    }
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
