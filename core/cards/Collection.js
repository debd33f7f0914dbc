import {frontKey} from '../text.js';
import {endOfLocalDay} from '../time.js';
import {DueIndex} from './due.js';

const NO_CARDS = new Map();

/** A learner's decks and cards in memory, with the indexes that keep screens instant. */
export class Collection {
  constructor(now) {
    // These two include deleted records; every other accessor leaves them out.
    this.allDecks = new Map();
    this.allCards = new Map();
    this.byDeck = new Map();
    this.fronts = new Map();
    this.due = new DueIndex(endOfLocalDay(now));
    this.cardWatchers = new Set();
    this.liveDecks = null;
    this.lastPosition = 0;
  }

  putDeck(id, deck) {
    this.liveDecks = null;
    if (deck) {
      this.allDecks.set(id, deck);
    } else {
      this.allDecks.delete(id);
    }
  }

  putCard(id, card) {
    const before = this.allCards.get(id);
    if (before && !before.deletedAt) {
      this.due.remove(before);
      if (!card || card.deletedAt || card.deckId !== before.deckId) {
        this.byDeck.get(before.deckId).delete(id);
      }
    }
    if (card) {
      this.allCards.set(id, card);
    } else {
      this.allCards.delete(id);
    }
    if (card && !card.deletedAt) {
      if (!this.byDeck.has(card.deckId)) {
        this.byDeck.set(card.deckId, new Map());
      }
      this.byDeck.get(card.deckId).set(id, card);
      this.due.add(card);
      this.lastPosition = Math.max(this.lastPosition, card.position);
    }
    this.indexFront(before, card);
    for (const watcher of this.cardWatchers) {
      watcher(before, card);
    }
  }

  indexFront(before, card) {
    const oldFronts = before && this.fronts.get(before.deckId);
    if (oldFronts) {
      const key = frontKey(before.front);
      const others = oldFronts.get(key)?.filter(id => id !== before.id) ?? [];
      oldFronts.set(key, others);
    }
    const fronts = card && !card.deletedAt && this.fronts.get(card.deckId);
    if (fronts) {
      const key = frontKey(card.front);
      // Until a sync merges them, a pulled card and an unsent one can share a front.
      fronts.set(key, [...(fronts.get(key) ?? []), card.id]);
    }
  }

  /** (now: Date) → whether the local day, and so the due count, has changed. */
  setToday(now) {
    const dayEnd = endOfLocalDay(now);
    if (dayEnd === this.due.dayEnd) {
      return false;
    }
    this.due = new DueIndex(dayEnd);
    this.byDeck.forEach(cards => cards.forEach(card => this.due.add(card)));
    return true;
  }

  /** () → decks, oldest first. The array is the same until a deck changes. */
  decks() {
    this.liveDecks ??= [...this.allDecks.values()]
      .filter(deck => !deck.deletedAt)
      .sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1));
    return this.liveDecks;
  }

  /** (id) → the deck, or undefined. */
  deck(id) {
    const deck = this.allDecks.get(id);
    return deck && !deck.deletedAt ? deck : undefined;
  }

  /** (id) → the card, or undefined if it or its deck is deleted. */
  card(id) {
    const card = this.allCards.get(id);
    return card && !card.deletedAt && this.deck(card.deckId) ? card : undefined;
  }

  /** (deckId?) → the ids of that deck, or of every deck. */
  scope(deckId) {
    return deckId
      ? [deckId].filter(id => this.deck(id))
      : this.decks().map(deck => deck.id);
  }

  /** (deckId?) → cards, unordered. */
  cards(deckId) {
    const found = [];
    for (const id of this.scope(deckId)) {
      this.byDeck.get(id)?.forEach(card => found.push(card));
    }
    return found;
  }

  /** (deckId?) → number of cards. */
  cardCount(deckId) {
    return this.scope(deckId).reduce(
      (sum, id) => sum + (this.byDeck.get(id)?.size ?? 0),
      0,
    );
  }

  /** (deckId?) → {learning, review, new, total}: the one due count of every screen. */
  dueCount(deckId) {
    return this.due.count(this.scope(deckId));
  }

  /** (deckId | undefined, state) → the cards due today in that state, unordered. */
  dueCards(deckId, state) {
    return this.due.cards(this.scope(deckId), state);
  }

  /** (deckId, front, exceptId?) → whether another card of the deck has that front. */
  hasFront(deckId, front, exceptId) {
    if (!this.fronts.has(deckId)) {
      this.fronts.set(deckId, new Map());
      (this.byDeck.get(deckId) ?? NO_CARDS).forEach(card =>
        this.indexFront(undefined, card),
      );
    }
    return (
      this.fronts
        .get(deckId)
        .get(frontKey(front))
        ?.some(id => id !== exceptId) ?? false
    );
  }
}
