import {LIMITS} from '#core';
import {isLive} from './merged.js';

/** Keeps each deck's `liveCards` true through a batch, so that the limit never needs a count. */
export class Tally {
  static async load(rows, deckIds) {
    const decks = await rows.byId('decks', deckIds);
    return new Tally(rows, decks, await rows.cardCount());
  }

  constructor(rows, decks, total) {
    this.rows = rows;
    this.decks = decks;
    this.total = total;
    this.changed = new Set();
  }

  isFull() {
    return this.total >= LIMITS.cardsPerAccount;
  }

  add(deckId, count) {
    const deck = this.decks.get(deckId);
    deck.liveCards += count;
    this.total += deck.deletedAt ? 0 : count;
    this.changed.add(deck);
  }

  /** (card?, 1 | -1) counts it in or out, if it is live. */
  count(card, sign) {
    if (card && isLive(card)) {
      this.add(card.deckId, sign);
    }
  }

  save() {
    return this.rows.update('decks', [...this.changed], ['liveCards']);
  }
}
