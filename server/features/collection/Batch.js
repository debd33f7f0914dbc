import {batchClock} from '#core/sync';
import {transact} from '../../db/transact.js';
import {MESSAGES} from '../../errors.js';
import {Rows} from './queries.js';
import {SCHEDULE_COLUMNS} from './schedules.js';

// Change numbers follow the clock, so cursors stay valid after a backup is restored.
const SEQS_PER_MS = 1000;

/** (change number) → when it was given out, in ms. */
export const timeOfSeq = seq => Math.floor(seq / SEQS_PER_MS);

/** One transaction on a user's collection: its clock, its changed rows and its reply. */
export class Batch {
  /** Runs `work(batch)` under the user's lock, saves what it touched, and gives the batch reply. */
  static run(db, userId, sentAt, work) {
    const clock = batchClock(sentAt, Date.now());
    return transact(db, async trx => {
      const rows = new Rows(trx, userId);
      const batch = new Batch(rows, clock, await rows.lock());
      await work(batch);
      await batch.flush();
      const {accepted, rejected, seq} = batch;
      if (seq !== batch.mark) {
        await rows.addMark(seq);
      }
      return {accepted, rejected, mark: seq};
    });
  }

  constructor(rows, clock, mark) {
    this.rows = rows;
    this.userId = rows.userId;
    this.clock = clock;
    this.mark = mark;
    this.seq = mark;
    this.accepted = [];
    this.rejected = [];
    this.changed = {
      decks: new Set(),
      cards: new Set(),
      schedules: new Set(),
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

  nextSeq() {
    this.seq = Math.max(this.seq, this.clock.now * SEQS_PER_MS) + 1;
    return this.seq;
  }

  /** Marks a row to be saved, and pulled by every device. 'schedules' are cards with the same text. */
  touch(kind, row) {
    row.seq = this.nextSeq();
    this.changed[kind].add(row);
  }

  async flush() {
    for (const [kind, rows] of Object.entries(this.changed)) {
      await (kind === 'schedules'
        ? this.rows.update('cards', [...rows], ['seq', ...SCHEDULE_COLUMNS])
        : this.rows.save(kind, [...rows]));
      rows.clear();
    }
  }
}
