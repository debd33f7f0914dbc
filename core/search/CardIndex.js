import {byPosition} from '../cards/due.js';
import {searchKey} from '../text.js';
import {Block, RANKS} from './Block.js';

// Small enough that folding one block's text again, after an edit, is not felt.
const BLOCK_SIZE = 256;

const isLive = card => Boolean(card) && !card.deletedAt;

const hasSameText = (a, b) =>
  a.front === b.front && a.back === b.back && a.example === b.example;

/** (length, isBefore(index)) → the first index that is not before. */
const bisect = (length, isBefore) => {
  let [low, high] = [0, length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (isBefore(middle)) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** (blocks, card) → {at, block, place}: where the card is, or belongs. */
const locate = (blocks, card) => {
  const at = bisect(
    blocks.length - 1,
    index => byPosition(blocks[index].cards.at(-1), card) < 0,
  );
  const block = blocks[at];
  const place = bisect(
    block.cards.length,
    index => byPosition(block.cards[index], card) < 0,
  );
  return {at, block, place};
};

/** Each deck's cards in the order added, and their searchable text, kept current card by card. */
export class CardIndex {
  constructor(collection) {
    this.collection = collection;
    this.decks = new Map();
    collection.cardWatchers.add((before, card) => this.update(before, card));
  }

  /** A deck is indexed when first asked for. */
  blocksOf(deckId) {
    return this.collection.scope(deckId).flatMap(id => {
      if (!this.decks.has(id)) {
        const cards = this.collection.cards(id).sort(byPosition);
        this.decks.set(
          id,
          Array.from(
            {length: Math.ceil(cards.length / BLOCK_SIZE)},
            (_, index) =>
              new Block(
                cards.slice(index * BLOCK_SIZE, (index + 1) * BLOCK_SIZE),
              ),
          ),
        );
      }
      return this.decks.get(id);
    });
  }

  update(before, card) {
    const from = isLive(before) && this.decks.get(before.deckId);
    const to = isLive(card) && this.decks.get(card.deckId);
    if (from) {
      const {at, block, place} = locate(from, before);
      if (
        from === to &&
        before.position === card.position &&
        hasSameText(before, card)
      ) {
        block.cards[place] = card;
        return;
      }
      block.cards.splice(place, 1);
      block.text = null;
      if (block.cards.length === 0) {
        from.splice(at, 1);
      }
    }
    if (to?.length === 0) {
      to.push(new Block([card]));
    } else if (to) {
      const {at, block, place} = locate(to, card);
      block.cards.splice(place, 0, card);
      block.text = null;
      if (block.cards.length >= 2 * BLOCK_SIZE) {
        to.splice(at + 1, 0, new Block(block.cards.splice(BLOCK_SIZE)));
      }
    }
  }

  /** (deckId?) → the blocks whose text a search would first have to fold. Call `prepare()` on each. */
  unprepared(deckId) {
    return this.blocksOf(deckId).filter(block => block.text === null);
  }

  /**
   * (deckId | undefined, query) → the cards that hold every word of the query, matches in the front
   * first. With no words, all cards, deck by deck in the order added.
   */
  search(deckId, query) {
    const blocks = this.blocksOf(deckId);
    const phrase = searchKey(query.replaceAll('\0', ' ')).trim();
    if (!phrase) {
      return [].concat(...blocks.map(block => block.cards));
    }
    // The longest word is likely the rarest, so the scan looks for that one.
    const [lead, ...others] = phrase
      .split(' ')
      .sort((a, b) => b.length - a.length);
    const ranked = Object.values(RANKS).map(() => []);
    blocks.forEach(block => block.search({phrase, lead, others}, ranked));
    return [].concat(...ranked);
  }
}
