const compare = (a, b) => (a < b ? -1 : Number(a > b));

/** (card, dayEnd: ISO) → whether it counts as due today. */
export const isDue = (card, dayEnd) => card.dueAt <= dayEnd;

/** Sorts cards in the order in which they were added. */
export const byPosition = (a, b) =>
  a.position - b.position || compare(a.id, b.id);

/** Sorts cards with the most overdue first. */
export const byDueTime = (a, b) =>
  compare(a.dueAt, b.dueAt) || byPosition(a, b);

const emptyGroups = () => ({
  learning: new Map(),
  review: new Map(),
  new: new Map(),
});

/** The cards due by `dayEnd`, by deck and state, kept current one card at a time. */
export class DueIndex {
  constructor(dayEnd) {
    this.dayEnd = dayEnd;
    this.decks = new Map();
  }

  add(card) {
    if (isDue(card, this.dayEnd)) {
      if (!this.decks.has(card.deckId)) {
        this.decks.set(card.deckId, emptyGroups());
      }
      this.decks.get(card.deckId)[card.state].set(card.id, card);
    }
  }

  remove(card) {
    this.decks.get(card.deckId)?.[card.state].delete(card.id);
  }

  /** (deckIds) → {learning, review, new, total} */
  count(deckIds) {
    const size = state =>
      deckIds.reduce(
        (sum, id) => sum + (this.decks.get(id)?.[state].size ?? 0),
        0,
      );
    const split = {
      learning: size('learning'),
      review: size('review'),
      new: size('new'),
    };
    return {...split, total: split.learning + split.review + split.new};
  }

  /** (deckIds, state) → the due cards in that state, unordered. */
  cards(deckIds, state) {
    const found = [];
    for (const id of deckIds) {
      this.decks.get(id)?.[state].forEach(card => found.push(card));
    }
    return found;
  }
}
