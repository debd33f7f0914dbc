import {searchKey} from '#core';
import {once} from '../../lexicon/once.js';
import {readRows, readVersions, revisionOf} from './queries.js';

const textsOf = value =>
  typeof value === 'string'
    ? [value]
    : Object.values(value ?? {}).flatMap(textsOf);

const compare = (a, b) => Number(a > b) - Number(a < b);

// Editors' latest work comes first, then the starter records.
const inListOrder = (a, b) =>
  compare(b.editedAt, a.editedAt) || compare(a.line.id, b.line.id);

/** The searchable list of one kind. After a change, it reads only the records that changed. */
export class Listing {
  entries = [];

  /** (db, kind name, brief(record) → its line in the list) */
  constructor(db, kind, brief) {
    Object.assign(this, {db, kind, brief});
  }

  async search({q, status, offset, limit}) {
    const wanted = searchKey(q).split(' ').filter(Boolean);
    const found = (await this.#current()).filter(
      entry =>
        entry.status === status &&
        wanted.every(word => entry.words().includes(word)),
    );
    return {
      total: found.length,
      records: found.slice(offset, offset + limit).map(entry => entry.line),
    };
  }

  async #current() {
    const revision = await revisionOf(this.db, this.kind);
    if (this.revision !== revision) {
      const unread = await readVersions(this.db, this.kind);
      const kept = this.entries.filter(
        ({line: {id}, version}) =>
          unread.get(id) === version && unread.delete(id),
      );
      const rows = await readRows(this.db, this.kind, [...unread.keys()]);
      this.entries = [...kept, ...rows.map(this.#entryOf)].sort(inListOrder);
      this.revision = revision;
    }
    return this.entries;
  }

  #entryOf = ({id, status, version, record, starterHash, updatedAt}) => ({
    status,
    version,
    editedAt: starterHash ? '' : updatedAt,
    line: {id, ...this.brief(record)},
    words: once(() => searchKey(textsOf(record).join(' '))),
  });
}
