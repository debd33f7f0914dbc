import {existsSync} from 'node:fs';
import {open, rename, rm} from 'node:fs/promises';
import Sqlite from 'better-sqlite3';
import {sqlitePath} from '../db/sqlite.js';
import {OperatorError} from '../errors.js';

export const usage = 'backup <file>';
export const summary =
  'Copies the SQLite database to a new file, also while it is being served.';

const problemOf = (settings, file) => {
  if (settings.databaseUrl) {
    return 'DATABASE_URL is set: back PostgreSQL up with pg_dump.';
  }
  if (!file) {
    return 'Name the file to write.';
  }
  if (!existsSync(sqlitePath(settings))) {
    return `There is no database in DATA_DIR (${settings.dataDir}).`;
  }
  return existsSync(file) && `${file} exists already. Name a new file.`;
};

export const run = async (settings, [file]) => {
  const problem = problemOf(settings, file);
  if (problem) {
    throw new OperatorError(problem);
  }
  // A copy that was cut short never has the name of a backup.
  const partial = `${file}.${process.pid}.partial`;
  let source;
  let copy;
  try {
    // It holds password hashes and learners' writing, so it is the operator's alone.
    copy = await open(partial, 'wx', 0o600);
    source = new Sqlite(sqlitePath(settings), {readonly: true});
    // One read transaction: the server's writes neither wait for it nor restart it.
    source.prepare('vacuum into ?').run(partial);
    await copy.sync();
    await rename(partial, file);
  } catch (error) {
    await (copy && rm(partial));
    throw new OperatorError(`${file} could not be written: ${error.message}`);
  } finally {
    source?.close();
    await copy?.close();
  }
  console.log(`Backed up to ${file}`);
};
