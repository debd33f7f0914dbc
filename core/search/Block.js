import {searchKey} from '../text.js';

// No card can hold it, so no match runs from one field into the next.
const EDGE = '\0';
const FIELDS = 3;

/** How well a card matches, best first. */
export const RANKS = {front: 0, frontStart: 1, inFront: 2, elsewhere: 3};

/** A run of cards in order, with their text folded into one string that a single scan covers. */
export class Block {
  constructor(cards) {
    this.cards = cards;
    this.text = null;
    this.starts = null;
  }

  prepare() {
    const {cards} = this;
    const text = searchKey(
      cards
        .map(
          card =>
            card.front + EDGE + card.back + EDGE + (card.example ?? '') + EDGE,
        )
        .join(''),
    );
    this.starts = new Uint32Array(cards.length * FIELDS + 1);
    for (let field = 1; field < this.starts.length; field++) {
      this.starts[field] = text.indexOf(EDGE, this.starts[field - 1]) + 1;
    }
    this.text = text;
  }

  /** ({phrase, lead, others}, a list for each rank) adds each card that holds every word. */
  search({phrase, lead, others}, ranked) {
    if (this.text === null) {
      this.prepare();
    }
    const {cards, text, starts} = this;
    let field = 0;
    for (
      let at = text.indexOf(lead);
      at >= 0;
      at = text.indexOf(lead, starts[field])
    ) {
      while (starts[field + FIELDS] <= at) {
        field += FIELDS;
      }
      const start = starts[field];
      if (
        others.length === 0 ||
        holdsAll(text.slice(start, starts[field + FIELDS]), others)
      ) {
        const frontEnd = starts[field + 1] - 1;
        let rank = at < frontEnd ? RANKS.inFront : RANKS.elsewhere;
        if (
          at < frontEnd &&
          (others.length === 0 ? at === start : text.startsWith(phrase, start))
        ) {
          rank =
            start + phrase.length === frontEnd ? RANKS.front : RANKS.frontStart;
        }
        ranked[rank].push(cards[field / FIELDS]);
      }
      field += FIELDS;
    }
  }
}

const holdsAll = (text, words) => words.every(word => text.includes(word));
