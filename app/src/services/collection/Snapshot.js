import {Refusal} from '@exam-prep/core/sync';
import {RowLog} from './RowLog.js';
import {cardFromRow, cardToRow, reviewFromRow, reviewToRow} from './rows.js';

const FORMAT = 1;

// `settled` names journal entries that this snapshot already holds.
const EMPTY = {
  format: FORMAT,
  cursor: null,
  mark: 0,
  skew: 0,
  settled: [],
  refused: [],
};

function* rowsOf(cards) {
  for (const card of cards.values()) {
    yield cardToRow(card);
  }
}

/** What the server last said, as stored on the device. Writing `state` commits a pull. */
export class Snapshot {
  constructor(storage) {
    this.storage = storage;
    this.decks = new RowLog(storage, 'decks');
    this.cards = new RowLog(storage, 'cards');
    this.history = new RowLog(storage, 'history');
    this.cardRows = 0;
  }

  /** () → {format, cursor, mark, skew, settled, refused} */
  async readState() {
    const state = (await this.storage.read('state')) ?? EMPTY;
    if (state.format > FORMAT) {
      throw new Refusal('newer_format');
    }
    return state;
  }

  writeState(state) {
    return this.storage.write('state', state);
  }

  /** () → {decks, cards}, oldest version first. */
  async readRecords() {
    const records = {decks: [], cards: []};
    await this.decks.read(deck => records.decks.push(deck));
    this.cardRows = await this.cards.read(row =>
      records.cards.push(cardFromRow(row)),
    );
    return records;
  }

  /** (cardId?) → Map of id → review, of that card or of all. */
  async readHistory(cardId) {
    const reviews = new Map();
    // A later row can take one of the card's reviews back, or hand it to another card.
    const mentionsCard = text =>
      [cardId, ...reviews.keys()].some(id => text.includes(id));
    await this.history.read(
      row =>
        row[1] && row[1] === (cardId ?? row[1])
          ? reviews.set(row[0], reviewFromRow(row))
          : reviews.delete(row[0]),
      cardId && mentionsCard,
    );
    return reviews;
  }

  /** (a page of /changes) → its {decks, cards} as they will be read back. */
  async add(page) {
    const rows = page.cards.map(cardToRow);
    await this.decks.append(page.decks);
    await this.cards.append(rows);
    await this.history.append([
      ...page.reviews.map(reviewToRow),
      ...page.undone.map(id => [id]),
    ]);
    this.cardRows += rows.length;
    return {decks: page.decks, cards: rows.map(cardFromRow)};
  }

  /** (Map of the current cards) drops their old versions once these are a third of the log. */
  async compact(cards) {
    if (this.cardRows > cards.size * 1.5 + 50) {
      // With no room for the copy, the log stays as it is until it has grown as much again.
      await this.cards.rewrite(rowsOf(cards)).catch(() => {});
      this.cardRows = cards.size;
    }
  }

  /** Makes the next pull fetch everything. The cards stay in use meanwhile. */
  async startOver() {
    await this.writeState({...(await this.readState()), cursor: '', mark: 0});
    await this.history.rewrite([]);
  }
}
