import {LIMITS, cardProblem, deckNameProblem} from '../cards/rules.js';
import {LANGUAGES} from '../languages.js';
import {frontKey} from '../text.js';
import {unguarded} from './csv.js';
import {withoutMarkup} from './markup.js';
import {filledCount} from './rows.js';
import {readTable} from './table.js';

const EXCERPT_LENGTH = 80;

/** (table, cells) → {name, frontLang?, backLang?} of the deck that a row names. */
const deckOf = ({deckColumns}, cells) => {
  const [name, ...languages] = deckColumns.map(
    index => cells[index]?.trim() ?? '',
  );
  const [frontLang, backLang] = languages.map(code =>
    LANGUAGES.find(known => known === code),
  );
  // The end of Anki's "Parent::Child" is what tells two decks apart.
  return {
    name: [...unguarded(name)].slice(-LIMITS.deckName).join('').trim(),
    frontLang,
    backLang,
  };
};

/** ({name, frontLang?, backLang?}) → text that is the same for the same deck of a file. */
export const deckKey = deck =>
  `${deck.frontLang} ${deck.backLang} ${deck.name}`;

/**
 * (table, {columns?: {front?, back?, example?}, swap?, html?, byDeck?, isKnown?(card)})
 * → {cards: [{front, back, example}], skipped: [{line, reason, excerpt}]}.
 * With `byDeck`, each card also has the `deck` that its row names, and repeats count within it.
 */
export const cardsOfTable = (table, options = {}) => {
  const {swap, html = table.html, byDeck, isKnown} = options;
  const {front, back, example} = {...table.columns, ...options.columns};
  const read = (cells, index) => {
    const cell = cells[index] ?? '';
    return unguarded((html ? withoutMarkup(cell) : cell).trim());
  };
  const seen = new Set();
  const cards = [];
  const skipped = [];

  for (const {line, cells} of table.rows) {
    const card = {
      front: read(cells, swap ? back : front),
      back: read(cells, swap ? front : back),
      example: read(cells, example) || null,
    };
    const problem =
      filledCount(cells.slice(table.width)) > 0
        ? 'cells_extra'
        : cardProblem(card);
    let key = problem ?? frontKey(card.front);
    if (byDeck) {
      card.deck = deckOf(table, cells);
      key = `${deckKey(card.deck)}\n${key}`;
    }
    const reason =
      problem ??
      (byDeck ? deckNameProblem(card.deck.name) : null) ??
      (seen.has(key) ? 'repeat' : null) ??
      (isKnown?.(card) ? 'duplicate' : null);
    if (reason) {
      skipped.push({
        line,
        reason,
        excerpt: (card.front || card.back).slice(0, EXCERPT_LENGTH),
      });
    } else {
      seen.add(key);
      cards.push(card);
    }
  }
  return {cards, skipped};
};

/**
 * (text, {separator?, rowSeparator?, header?, html?, columns?, swap?}?)
 * → {cards: [{front, back, example}], skipped: [{line, reason}]}, where `reason` is an error code.
 * Text that is refused as a whole gives no cards and one reason.
 */
export const parseCards = (text, options = {}) => {
  const table = readTable(text, options);
  if (table.refusal) {
    return {cards: [], skipped: [table.refusal]};
  }
  const {cards, skipped} = cardsOfTable(table, options);
  return {cards, skipped: skipped.map(({line, reason}) => ({line, reason}))};
};
