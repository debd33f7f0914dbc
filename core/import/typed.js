import {filledCount} from './rows.js';

// Lists that were typed, or copied from a document or a chat, have habits that no program's export has.

/** A bullet or number that opens a line. */
export const LIST_MARK = /^ {0,8}(?:[-–*•·▪◦●]|\p{Nd}{1,5}[.)-])[ \t\u00a0]+/u;

const MARKDOWN_RULE = /^\s*(?::?-{3,}:?\s*|```\w*)?$/;
const MARKDOWN_BOLD = /^\s*\*\*([^*]+)\*\*\s*$/;
const SPACED_DASH = /\s[-–—]\s/;

/** (row) → whether it is a rule or a code fence of Markdown. */
export const isDecoration = ({cells}) =>
  cells.every(cell => MARKDOWN_RULE.test(cell));

/** (rows) takes off Markdown's bold, and the bullets or numbers if most rows have them. */
export const dropMarks = rows => {
  const marked = rows.filter(({cells}) => LIST_MARK.test(cells[0]));
  if (marked.length > Math.max(1, rows.length / 2)) {
    marked.forEach(({cells}) => (cells[0] = cells[0].replace(LIST_MARK, '')));
  }
  for (const row of rows) {
    if (row.cells.some(cell => cell.includes('**'))) {
      row.cells = row.cells.map(cell => cell.replace(MARKDOWN_BOLD, '$1'));
    }
  }
};

/** (rows) closes the gaps of two columns that were lined up with several tabs. */
export const closeGaps = rows => {
  if (rows.every(({cells}) => cells[0].trim() && filledCount(cells) <= 2)) {
    rows.forEach(row => (row.cells = row.cells.filter(cell => cell.trim())));
  }
};

const joinSpaced = (cells, separator) =>
  cells.reduce((joined, cell) => {
    const continues = cell[0] === ' ' && joined.length > 0;
    joined.push(continues ? joined.pop() + separator + cell : cell);
    return joined;
  }, []);

/** (cells, separator, width) → the cells, mended where a sentence's own comma or dash split them wrongly. */
export const mendCells = (split, separator, width) => {
  // A word processor turns only some hyphens into dashes.
  const cells =
    split.length === 1 && SPACED_DASH.test(separator)
      ? split[0].split(SPACED_DASH)
      : split;
  if (cells.length <= width) {
    return cells;
  }
  if (
    separator.length > 1 ||
    cells.slice(width).every(cell => cell[0] === ' ')
  ) {
    return [
      ...cells.slice(0, width - 1),
      cells.slice(width - 1).join(separator),
    ];
  }
  const joined = joinSpaced(cells, separator);
  return joined.length === width ? joined : cells;
};
