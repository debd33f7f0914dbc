import {isLater, isRemoval, nextDeletedAt, placeAct} from '#core/sync';
import {sha256} from '../../hash.js';

/** The rules that deck and card changes share: applied once, last write wins, deletion stays. */
export class Edits {
  static async load(batch, records) {
    for (const record of records) {
      record.changeId ??= sha256(
        JSON.stringify(record, Object.keys(record).sort()),
      );
    }
    const ids = records.flatMap(record => [record.changeId, record.after]);
    return new Edits(batch, await batch.rows.byId('edits', ids));
  }

  constructor(batch, receipts) {
    this.batch = batch;
    this.receipts = receipts;
  }

  wasApplied(record) {
    return this.receipts.has(record.changeId);
  }

  note(id, order) {
    const receipt = {userId: this.batch.userId, id, order};
    this.receipts.set(id, receipt);
    this.batch.changed.edits.add(receipt);
    return receipt;
  }

  /** Makes the text of `kept`, now joined with that of `added`, a version after both. */
  join(kept, added) {
    const {id, order} = this.note(
      sha256(`${kept.textId} ${added.textId}`),
      Math.max(kept.textOrder, added.textOrder),
    );
    const updatedAt = [kept.updatedAt, added.updatedAt].sort().at(-1);
    Object.assign(kept, {textId: id, textOrder: order, updatedAt});
  }

  /** Gives `row` with the change, or a new row with `initial(placed)` when there is none. */
  apply(row, record, fields, initial) {
    const {batch} = this;
    const placed = placeAct(
      record.updatedAt,
      batch.clock,
      this.receipts.get(record.after)?.order,
    );
    const receipt = this.note(record.changeId, placed.order);

    const version = {
      ...fields,
      updatedAt: placed.at,
      textId: receipt.id,
      textOrder: receipt.order,
    };
    const deletedAt = nextDeletedAt(row?.deletedAt, {
      ...record,
      deletedAt: record.deletedAt && placed.at,
    });
    if (!row) {
      return {
        userId: batch.userId,
        id: record.id,
        createdAt: placed.at,
        ...initial(placed),
        ...version,
        deletedAt,
      };
    }
    const wins =
      !isRemoval(record) &&
      isLater(receipt, {order: row.textOrder, id: row.textId});
    return Object.assign(row, wins && version, {deletedAt});
  }
}
