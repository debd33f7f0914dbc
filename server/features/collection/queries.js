import {sql} from 'kysely';
import {upsertRows} from '../../db/upsert.js';
import {ApiError} from '../../errors.js';

/** The rows of one user's collection. `db` may be a transaction. */
export class Rows {
  constructor(db, userId) {
    this.db = db;
    this.userId = userId;
  }

  from(table) {
    return this.db.selectFrom(table).where('userId', '=', this.userId);
  }

  /** Takes the user's row lock, and gives the last change number. */
  async lock() {
    const user = await this.db
      .updateTable('users')
      .set({seq: sql.ref('seq')})
      .where('id', '=', this.userId)
      .returning('seq')
      .executeTakeFirst();
    if (!user) {
      throw new ApiError(401, 'unauthorized');
    }
    return user.seq;
  }

  setSeq(seq) {
    return this.db
      .updateTable('users')
      .set({seq})
      .where('id', '=', this.userId)
      .execute();
  }

  async where(table, column, values) {
    const wanted = [...new Set(values)].filter(Boolean);
    return wanted.length === 0
      ? []
      : this.from(table).selectAll().where(column, 'in', wanted).execute();
  }

  async byId(table, ids) {
    return new Map(
      (await this.where(table, 'id', ids)).map(row => [row.id, row]),
    );
  }

  save(table, rows) {
    return upsertRows(this.db, table, ['userId', 'id'], rows);
  }

  since(table, seq, limit) {
    return this.from(table)
      .selectAll()
      .where('seq', '>', seq)
      .orderBy('seq')
      .$if(limit !== undefined, query => query.limit(limit))
      .execute();
  }

  liveDecks() {
    return this.from('decks')
      .selectAll()
      .where('deletedAt', 'is', null)
      .orderBy('createdAt')
      .orderBy('id')
      .execute();
  }

  /** With `liveOnly`, leaves out deleted cards and decks, which is far slower. */
  async cardCount(liveOnly) {
    const {count} = await this.from('cards')
      .select(({fn}) => fn.countAll().as('count'))
      .$if(liveOnly, query =>
        query
          .where('deletedAt', 'is', null)
          .where('mergedInto', 'is', null)
          .where(
            'deckId',
            'in',
            this.from('decks').select('id').where('deletedAt', 'is', null),
          ),
      )
      .executeTakeFirstOrThrow();
    return count;
  }
}
