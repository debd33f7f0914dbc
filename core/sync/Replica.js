import {applyToCard, applyToDeck, changedCardId} from './changes.js';
import {onDeviceClock} from './clock.js';

/**
 * One device's copy of the collection: what the server last said, with the device's own unsent
 * changes laid over it. Once those are sent and dropped, it equals the server's.
 * `view` takes putDeck(id, deck?), putCard(id, card?), and holds `allDecks` and `allCards`.
 */
export class Replica {
  constructor(view, skew) {
    this.view = view;
    this.skew = skew;
    this.decks = new Map();
    this.cards = new Map();
  }

  /** (change) lays one local change over the view. */
  apply(change) {
    const {view} = this;
    if (change.type === 'deck') {
      const {id} = change.record;
      view.putDeck(id, applyToDeck(view.allDecks.get(id), change.record));
    } else {
      const id = changedCardId(change);
      view.putCard(id, applyToCard(view.allCards.get(id), change));
    }
  }

  /** ({decks, cards, settled: changes no longer pending, skew}, pending: changes) */
  rebase({decks = [], cards = [], settled = [], skew = this.skew}, pending) {
    const deckIds = new Set();
    const cardIds = new Set();
    for (const deck of decks) {
      this.decks.set(deck.id, deck);
      deckIds.add(deck.id);
    }
    for (const card of cards) {
      this.cards.set(card.id, card);
      cardIds.add(card.id);
    }
    for (const change of settled) {
      if (change.type === 'deck') {
        deckIds.add(change.record.id);
      } else {
        cardIds.add(changedCardId(change));
      }
    }
    if (skew !== this.skew) {
      this.skew = skew;
      this.cards.forEach(card => card.clockShift !== 0 && cardIds.add(card.id));
    }

    deckIds.forEach(id => this.view.putDeck(id, this.decks.get(id)));
    cardIds.forEach(id => {
      const stored = this.cards.get(id);
      const card = stored && onDeviceClock(stored, skew);
      if (card !== this.view.allCards.get(id)) {
        this.view.putCard(id, card);
      }
    });
    for (const change of pending) {
      if (
        change.type === 'deck'
          ? deckIds.has(change.record.id)
          : cardIds.has(changedCardId(change))
      ) {
        this.apply(change);
      }
    }
  }
}
