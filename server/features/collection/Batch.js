import {clockSkew} from '#core/sync';
import {MESSAGES} from '../../errors.js';
import {Rows} from './queries.js';

/** One transaction on a user's collection: its clock, its changed rows and its reply. */
export class Batch {
  /** Runs `work(batch)` under the user's lock, saves what it touched, and gives the batch reply. */
  static run(db, userId, sentAt, work) {
    const now = Date.now();
    const clock = {now, skew: clockSkew(Date.parse(sentAt), now)};
    const inTransaction = async trx => {
      const rows = new Rows(trx, userId);
      // Numbers follow the clock, so cursors stay valid after the database is restored from a backup.
      const batch = new Batch(
        rows,
        clock,
        Math.max(await rows.lock(), now * 1000),
      );
      await work(batch);
      await batch.flush();
      await rows.setSeq(batch.seq);
      return {accepted: batch.accepted, rejected: batch.rejected};
    };
    return db.isTransaction
      ? inTransaction(db)
      : db.transaction().execute(inTransaction);
  }

  constructor(rows, clock, seq) {
    this.rows = rows;
    this.userId = rows.userId;
    this.clock = clock;
    this.seq = seq;
    this.accepted = [];
    this.rejected = [];
    this.changed = {
      decks: new Set(),
      cards: new Set(),
      reviews: new Set(),
      edits: new Set(),
    };
  }

  accept(record) {
    this.accepted.push(record.id);
  }

  reject(record, code) {
    this.rejected.push({id: record.id, code, message: MESSAGES[code]});
  }

  /** Marks a row to be saved, and to be pulled by every device. */
  touch(table, row) {
    this.seq += 1;
    row.seq = this.seq;
    this.changed[table].add(row);
  }

  async flush() {
    for (const [table, rows] of Object.entries(this.changed)) {
      await this.rows.save(table, [...rows]);
      rows.clear();
    }
  }
}
