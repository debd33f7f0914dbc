import Papa from 'papaparse';
import {MAX_LINES} from './limits.js';

const lineBreaks = text =>
  text.includes('\n') ? text.split('\n').length - 1 : 0;

/** (cells) → how many are not blank. */
export const filledCount = cells =>
  cells.reduce((count, cell) => (cell.trim() ? count + 1 : count), 0);

/** (rows) → the commonest number of cells among rows that have several; the smaller on a tie. */
export const usualWidth = rows => {
  const counts = new Map();
  for (const {cells} of rows) {
    if (cells.length > 1) {
      counts.set(cells.length, (counts.get(cells.length) ?? 0) + 1);
    }
  }
  return [...counts].sort((a, b) => b[1] - a[1] || a[0] - b[0])[0]?.[0] ?? 1;
};

/** Makes a quote that opens a cell without closing it plain text, or it would swallow the rows after it. */
const tameQuotes = (text, separator) => {
  const edge = `${separator.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&')}|\\n`;
  const padding = separator.includes(' ') ? '' : ' {0,8}';
  const cell = new RegExp(
    `(^|${edge})${padding}(?:("[^"]*(?:""[^"]*){0,5000}")${padding}(?=${edge}|$)|("[^\\n]*?)(?=${edge}|$))`,
    'g',
  );
  return text.replace(
    cell,
    (_, before, quoted, stray) =>
      before + (quoted ?? `"${stray.replaceAll('"', '""')}"`),
  );
};

/**
 * (text with \n line ends, separator, rowSeparator?, first line's number?) → [{line, cells}] without
 * blank rows, or null when there are far too many.
 * Quotes mean nothing once a `rowSeparator` is given, as in Quizlet.
 */
export const splitRows = (text, separator, rowSeparator, firstLine = 1) => {
  const records = rowSeparator
    ? text.split(rowSeparator, MAX_LINES).map(row => row.split(separator))
    : Papa.parse(text.includes('"') ? tameQuotes(text, separator) : text, {
        delimiter: separator,
        newline: '\n',
      }).data;
  if (records.length >= MAX_LINES) {
    return null;
  }
  const between = lineBreaks(rowSeparator || '\n');
  const rows = [];
  let line = firstLine;
  for (const cells of records) {
    if (filledCount(cells) > 0) {
      rows.push({line, cells});
    }
    line += cells.reduce((sum, cell) => sum + lineBreaks(cell), between);
  }
  return rows;
};
