import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import pg from 'pg';

const runOnPostgres = async statement => {
  const client = new pg.Client(process.env.TEST_DATABASE_URL);
  await client.connect();
  await client.query(statement);
  await client.end();
};

/** () → {env, remove()}: an empty database, on PostgreSQL if TEST_DATABASE_URL is set. */
export const scratchDatabase = async () => {
  const env = {
    DATA_DIR: await mkdtemp(join(tmpdir(), 'exam-prep-')),
    DATABASE_URL: '',
  };
  const name = `test_${randomUUID().replaceAll('-', '')}`;
  if (process.env.TEST_DATABASE_URL) {
    await runOnPostgres(`create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(process.env.TEST_DATABASE_URL), {
      pathname: name,
    }).href;
  }
  const remove = async () => {
    await rm(env.DATA_DIR, {recursive: true, force: true});
    if (env.DATABASE_URL) {
      await runOnPostgres(`drop database ${name} with (force)`);
    }
  };
  return {env, remove};
};
