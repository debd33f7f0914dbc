import Papa from 'papaparse';
import {byPosition} from '../cards/due.js';

export const CSV_HEADINGS = [
  'Front',
  'Back',
  'Example',
  'Deck',
  'Front language',
  'Back language',
];

// A spreadsheet would run a cell that starts so. Counting apostrophes in makes the guard reversible.
const FORMULA = /^'*[=+\-@＝＋－＠]/;

/** (cell) → the cell without the apostrophe that kept it from being a formula. */
export const unguarded = cell =>
  cell[0] === "'" && FORMULA.test(cell) ? cell.slice(1) : cell;

/** (collection, deckId?) → CSV of that deck or of all. The byte-order mark tells Excel that it is UTF-8. */
export const cardsToCsv = (collection, deckId) => {
  const rows = collection.scope(deckId).flatMap(id => {
    const {name, frontLang, backLang} = collection.deck(id);
    return collection
      .cards(id)
      .sort(byPosition)
      .map(card => [
        card.front,
        card.back,
        card.example ?? '',
        name,
        frontLang,
        backLang,
      ]);
  });
  const csv = Papa.unparse([CSV_HEADINGS, ...rows], {
    quotes: true,
    escapeFormulae: FORMULA,
  });
  return `\ufeff${csv}\r\n`;
};
