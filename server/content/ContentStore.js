import {upsertRows} from '../db/upsert.js';
import {sha256} from '../hash.js';

const MOST_READ_BY_ID = 1000;

// The version alone would not do: it starts again for a record that is withdrawn and added back.
const stampOf = ({version, updatedAt}) => `${version} ${updatedAt}`;

/**
 * Stories, sentences, exam sets and community decks, each a JSON record of a kind.
 * A kind is {name, schema, problems(record) → [{field, message}], starter() → records}.
 */
export class ContentStore {
  constructor(db) {
    this.db = db;
    this.kinds = new Map();
    this.cache = new Map();
  }

  /**
   * Runs `write(trx)` as the kind's only writer, and outdates every process's cache of it.
   * Each row that it changes needs a new `version`.
   */
  change(kind, write) {
    return this.db.transaction().execute(async trx => {
      await trx
        .insertInto('contentRevisions')
        .values({kind, revision: 1})
        .onConflict(conflict =>
          conflict.column('kind').doUpdateSet(eb => ({
            revision: eb('contentRevisions.revision', '+', 1),
          })),
        )
        .execute();
      return write(trx);
    });
  }

  /** Adds a kind and brings its starter records up to date, leaving editors' work alone. */
  async register(kind) {
    this.kinds.set(kind.name, kind);
    const starter = await kind.starter();
    await this.change(kind.name, async trx => {
      const rows = await trx
        .selectFrom('content')
        .select(['id', 'version', 'starterHash'])
        .where('kind', '=', kind.name)
        .execute();
      const stored = new Map(rows.map(row => [row.id, row]));
      const updatedAt = new Date().toISOString();
      const fresh = starter.flatMap(record => {
        const data = JSON.stringify(record);
        const starterHash = sha256(data);
        const old = stored.get(record.id);
        stored.delete(record.id);
        if (
          old &&
          (old.starterHash === null || old.starterHash === starterHash)
        ) {
          return [];
        }
        const version = (old?.version ?? 0) + 1;
        return {
          kind: kind.name,
          id: record.id,
          data,
          status: 'published',
          version,
          starterHash,
          updatedAt,
        };
      });
      await upsertRows(trx, 'content', ['kind', 'id'], fresh);

      const withdrawn = [...stored.values()]
        .filter(row => row.starterHash)
        .map(row => row.id);
      if (withdrawn.length > 0) {
        await trx
          .deleteFrom('content')
          .where('kind', '=', kind.name)
          .where('id', 'in', withdrawn)
          .execute();
      }
    });
  }

  /** (kind name) → its published records by id. The same array until one changes: do not alter it. */
  async published(kind) {
    const {revision} = await this.db
      .selectFrom('contentRevisions')
      .select('revision')
      .where('kind', '=', kind)
      .executeTakeFirstOrThrow();
    let cached = this.cache.get(kind);
    if (cached?.revision !== revision) {
      const entries = await this.#readChanges(
        kind,
        cached?.entries ?? new Map(),
      );
      const records = [...entries.keys()]
        .sort()
        .map(id => entries.get(id).record);
      cached = {revision, entries, records};
      this.cache.set(kind, cached);
    }
    return cached.records;
  }

  /** (kind name, Map of id → {stamp, record}) → that map as of now. Unchanged records are not read. */
  async #readChanges(kind, known) {
    const stamps = this.db
      .selectFrom('content')
      .select(['id', 'version', 'updatedAt'])
      .where('kind', '=', kind)
      .where('status', '=', 'published');
    const entries = new Map();
    const changed = [];
    for (const {id, ...row} of await stamps.execute()) {
      if (known.get(id)?.stamp === stampOf(row)) {
        entries.set(id, known.get(id));
      } else {
        changed.push(id);
      }
    }
    if (changed.length > 0) {
      const rows = await stamps
        .select('data')
        .$if(changed.length <= MOST_READ_BY_ID, query =>
          query.where('id', 'in', changed),
        )
        .execute();
      for (const {id, data, ...row} of rows) {
        entries.set(id, {stamp: stampOf(row), record: JSON.parse(data)});
      }
    }
    return entries;
  }
}
