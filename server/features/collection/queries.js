import {sql} from 'kysely';
import {runCompiled, runsOf} from '../../db/compiled.js';
import {updateRows, upsertRows} from '../../db/upsert.js';
import {ApiError} from '../../errors.js';

const VALUES_PER_QUERY = 512;
const KEYS = ['userId', 'id'];

/** The rows of one user's collection. `db` may be a transaction. */
export class Rows {
  constructor(db, userId) {
    this.db = db;
    this.userId = userId;
  }

  /** `build` gets the user's id first, then the values. */
  run(name, values, build) {
    return runCompiled(this.db, name, [this.userId, ...values], build);
  }

  select(table, userId) {
    return this.db.selectFrom(table).where('userId', '=', userId);
  }

  /** Takes the user's row lock, and gives the last change number. */
  async lock() {
    const [user] = await this.run('lock', [], userId =>
      this.db
        .updateTable('users')
        .set({seq: sql.ref('seq')})
        .where('id', '=', userId)
        .returning('seq'),
    );
    if (!user) {
      throw new ApiError(401, 'unauthorized');
    }
    return user.seq;
  }

  async addMark(mark) {
    await this.run('setSeq', [mark], (userId, seq) =>
      this.db.updateTable('users').set({seq}).where('id', '=', userId),
    );
    await this.run('addMark', [mark], (userId, seq) =>
      this.db.insertInto('marks').values({userId, seq}),
    );
  }

  /** The last mark that is not after `limit`, or 0. */
  async markUpTo(limit = Number.MAX_SAFE_INTEGER) {
    const [mark] = await this.run('markUpTo', [limit], (userId, seq) =>
      this.select('marks', userId)
        .select('seq')
        .where('seq', '<=', seq)
        .orderBy('seq', 'desc')
        .limit(1),
    );
    return mark?.seq ?? 0;
  }

  /** Refuses a device that has seen changes which are no longer here. */
  async requireMark(mark, latest) {
    if (mark && mark !== latest && (await this.markUpTo(mark)) !== mark) {
      throw new ApiError(
        409,
        'restored',
        'The server was restored from a backup. See GET /recovery.',
      );
    }
  }

  /** Gives whole rows, or `only` those columns. */
  async where(table, column, values, only) {
    const wanted = [...new Set(values)].filter(Boolean);
    let found = [];
    for (const run of runsOf(wanted, VALUES_PER_QUERY)) {
      found = found.concat(
        await this.run(
          `${table} ${only} by ${column}`,
          run,
          (userId, ...slots) =>
            this.select(table, userId)
              .$call(query => (only ? query.select(only) : query.selectAll()))
              .where(column, 'in', slots),
        ),
      );
    }
    return found;
  }

  async byId(table, ids) {
    return new Map(
      (await this.where(table, 'id', ids)).map(row => [row.id, row]),
    );
  }

  /** (cards) → every entry of their logs. */
  async entriesOf(cards) {
    const lastIds = cards.map(card => card.lastEntryId).filter(Boolean);
    if (lastIds.length === 0) {
      return [];
    }
    return this.db
      .withRecursive('chain', db =>
        db
          .selectFrom('reviews')
          .selectAll()
          .where('userId', '=', this.userId)
          .where('id', 'in', lastIds)
          .unionAll(
            db
              .selectFrom('chain')
              .crossJoin('reviews')
              .selectAll('reviews')
              .whereRef('reviews.userId', '=', 'chain.userId')
              .whereRef('reviews.id', '=', 'chain.previousId'),
          ),
      )
      .selectFrom('chain')
      .selectAll()
      .execute();
  }

  save(table, rows) {
    return upsertRows(this.db, table, KEYS, rows);
  }

  update(table, rows, columns) {
    return updateRows(this.db, table, KEYS, rows, columns);
  }

  since(table, after, limit = Number.MAX_SAFE_INTEGER) {
    return this.run(`${table} since ${limit}`, [after], (userId, seq) =>
      this.select(table, userId)
        .selectAll()
        .where('seq', '>', seq)
        .orderBy('seq')
        .limit(sql.lit(limit)),
    );
  }

  liveDecks() {
    return this.select('decks', this.userId)
      .selectAll()
      .where('deletedAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
  }

  /** Leaves out deleted cards, and those of deleted decks. */
  async cardCount() {
    const [{count}] = await this.run('cardCount', [], userId =>
      this.select('decks', userId)
        .select(({fn}) => fn.sum('liveCards').as('count'))
        .where('deletedAt', 'is', null),
    );
    return count ?? 0;
  }
}
