import {isDeepStrictEqual} from 'node:util';
import {ApiError, notFound} from '../../errors.js';
import {findRow, storeRows} from './queries.js';
import {shapeProblems} from './shapeProblems.js';

const refuseProblems = problems => {
  if (problems.length > 0) {
    const lines = problems.map(({field, message}) => `${field}: ${message}`);
    throw new ApiError(400, 'content_problems', lines.join('\n'));
  }
};

/** Reads, checks and saves the records of one kind: published, drafts and archived. */
export class Shelf {
  constructor(content, {kind, checks, keepNeeded}) {
    Object.assign(this, {content, kind, checks, keepNeeded});
    this.shapeProblems = shapeProblems(kind.schema);
  }

  async read(id, db = this.content.db) {
    const row = await findRow(db, this.kind.name, id);
    if (!row) {
      throw notFound();
    }
    return row;
  }

  /** Only a record that learners will see has to be finished. */
  async problems({record, status}, db = this.content.db) {
    const misshapen = this.shapeProblems(record);
    if (status !== 'published') {
      return misshapen;
    }
    const unfinished = this.#unfinished(db, record);
    if (misshapen.length === 0) {
      return unfinished;
    }
    // Those checks assume the schema, so they may not get through a record that breaks it.
    const others = await unfinished.catch(() => []);
    const named = new Set(misshapen.map(({field}) => field));
    return [...misshapen, ...others.filter(({field}) => !named.has(field))];
  }

  async #unfinished(db, record) {
    return [
      ...this.kind.problems(record),
      ...((await this.checks?.(db, record)) ?? []),
    ].filter(Boolean);
  }

  /** `version` is the one that the editor began from, or 0 for a new record. */
  save({record, status, version}) {
    return this.content.change(this.kind.name, async trx => {
      const stored = version
        ? await this.read(record.id, trx)
        : await findRow(trx, this.kind.name, record.id);
      refuseProblems(await this.problems({record, status}, trx));
      return this.#replace(trx, stored, {record, status, version});
    });
  }

  setStatus(id, {status, version}) {
    return this.content.change(this.kind.name, async trx => {
      const stored = await this.read(id, trx);
      const next = {record: stored.record, status, version};
      if (status === 'published') {
        refuseProblems(await this.problems(next, trx));
      }
      return this.#replace(trx, stored, next);
    });
  }

  async #replace(trx, stored, {record, status, version}) {
    // Such as a save that is sent again because its reply was lost.
    if (stored?.status === status && isDeepStrictEqual(stored.record, record)) {
      return stored;
    }
    if ((stored?.version ?? 0) !== version) {
      const message = 'Someone else saved a newer version of this record.';
      throw new ApiError(409, 'edit_conflict', message);
    }
    if (stored?.status === 'published') {
      const successor = status === 'published' ? record : null;
      await this.keepNeeded?.(trx, stored.record, successor);
    }
    const row = {record, status, version: version + 1};
    await storeRows(trx, this.kind.name, [row]);
    return row;
  }
}
