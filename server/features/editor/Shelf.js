import {isDeepStrictEqual} from 'node:util';
import {searchKey} from '#core';
import {ApiError, notFound} from '../../errors.js';
import {allRows, findRow, revisionOf, storeRows} from './queries.js';
import {shapeProblems} from './shapeProblems.js';

const textsOf = value => {
  if (typeof value === 'string') {
    return [value];
  }
  return Object.values(value ?? {}).flatMap(textsOf);
};

// Editors' latest work comes first, then the starter records.
const editedAt = row => (row.starterHash ? '' : row.updatedAt);
const compare = (a, b) => Number(a > b) - Number(a < b);
const inListOrder = (a, b) =>
  compare(editedAt(b), editedAt(a)) || compare(a.id, b.id);

const refuseProblems = problems => {
  if (problems.length > 0) {
    const lines = problems.map(({field, message}) => `${field}: ${message}`);
    throw new ApiError(400, 'content_problems', lines.join('\n'));
  }
};

/** The records of one kind, as editors see them: published, drafts and archived. */
export class Shelf {
  constructor(content, {kind, brief, checks, isNeeded}) {
    Object.assign(this, {content, kind, brief, checks, isNeeded});
    this.shapeProblems = shapeProblems(kind.schema);
  }

  async #index() {
    const {db} = this.content;
    const revision = await revisionOf(db, this.kind.name);
    if (this.index?.revision !== revision) {
      const rows = (await allRows(db, this.kind.name)).sort(inListOrder);
      const entries = rows.map(({id, status, record}) => ({
        status,
        line: {id, ...this.brief(record)},
        words: searchKey(textsOf(record).join(' ')),
      }));
      this.index = {revision, entries};
    }
    return this.index.entries;
  }

  async list({q, status, offset, limit}) {
    const wanted = searchKey(q).split(' ');
    const found = (await this.#index()).filter(
      entry =>
        entry.status === status &&
        wanted.every(word => entry.words.includes(word)),
    );
    return {
      total: found.length,
      records: found.slice(offset, offset + limit).map(entry => entry.line),
    };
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
    if (misshapen.length > 0 || status !== 'published') {
      return misshapen;
    }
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
    if (status !== 'published' && (await this.isNeeded?.(trx, record))) {
      const message = 'Archive its episodes, or move them out of it, first.';
      throw new ApiError(409, 'series_in_use', message);
    }
    const row = {record, status, version: version + 1};
    await storeRows(trx, this.kind.name, [row]);
    return row;
  }
}
