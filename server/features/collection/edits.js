import {joinMeanings} from '#core';
import {isLater, isRemoval, nextDeletedAt, placeAct} from '#core/sync';
import {sha256} from '../../hash.js';

/** The {back, example} of each twin that a card has taken in, in order. */
const joinsOf = row => (row?.joins ? JSON.parse(row.joins) : []);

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

  note(id, order, joinsSeen) {
    const receipt = {userId: this.batch.userId, id, order, joinsSeen};
    this.receipts.set(id, receipt);
    this.batch.changed.edits.add(receipt);
    return receipt;
  }

  /** Adds meanings to a card as a new version of its text, which takes the old one's place in time. */
  join(card, meanings) {
    meanings.forEach(meaning =>
      Object.assign(card, joinMeanings(card, meaning)),
    );
    const count = joinsOf(card).length;
    card.textId = this.note(
      sha256(`${card.textId} ${count}`),
      card.textOrder,
      count,
    ).id;
    this.batch.touch('cards', card);
  }

  /** Gives `kept` the meaning of its twin. */
  takeIn(kept, {back, example}) {
    const joined = joinMeanings(kept, {back, example});
    if (joined.back !== kept.back || joined.example !== kept.example) {
      kept.joins = JSON.stringify([...joinsOf(kept), {back, example}]);
      this.join(kept, [{back, example}]);
    }
  }

  /** An edit cannot have meant to remove a meaning that its device had not seen. */
  keepUnseenMeanings(card) {
    const unseen = joinsOf(card).slice(
      this.receipts.get(card.textId).joinsSeen,
    );
    if (unseen.length > 0) {
      this.join(card, unseen);
    }
  }

  /** Gives `row` with the change, or a new row with `initial(placed)` when there is none. */
  apply(row, record, fields, initial) {
    const {batch} = this;
    const base = this.receipts.get(record.after);
    const placed = placeAct(record.updatedAt, batch.clock, base?.order);
    const receipt = this.note(
      record.changeId,
      placed.order,
      base?.joinsSeen ?? joinsOf(row).length,
    );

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
