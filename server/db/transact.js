import {CompiledQuery} from 'kysely';
import {isSqlite} from './sqlite.js';

const waiting = new WeakMap();

/** Gives a function that settles the job, to be called once the group is on disk. */
const runInSavepoint = async (trx, job) => {
  const say = sql => trx.executeQuery(CompiledQuery.raw(sql));
  await say('savepoint job');
  try {
    const result = await job.work(trx);
    return () => job.resolve(result);
  } catch (error) {
    await say('rollback to job');
    return () => job.reject(error);
  } finally {
    await say('release job');
  }
};

const commitGroup = async db => {
  const jobs = waiting.get(db);
  waiting.delete(db);
  try {
    const settlers = [];
    await db.transaction().execute(async trx => {
      for (const job of jobs) {
        settlers.push(await runInSavepoint(trx, job));
      }
    });
    settlers.forEach(settle => settle());
  } catch (error) {
    jobs.forEach(job => job.reject(error));
  }
};

/**
 * (db or transaction, work(trx)) → the result, once committed. SQLite has one writer and waits for
 * the disk at each commit, so there the work that arrives together shares one.
 */
export const transact = (db, work) => {
  if (db.isTransaction) {
    return work(db);
  }
  if (!isSqlite(db)) {
    return db.transaction().execute(work);
  }
  if (!waiting.has(db)) {
    waiting.set(db, []);
    setImmediate(commitGroup, db);
  }
  return new Promise((resolve, reject) =>
    waiting.get(db).push({work, resolve, reject}),
  );
};
