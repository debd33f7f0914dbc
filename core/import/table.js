import {BACKUP_FORMAT} from '../backup/format.js';
import {CSV_HEADINGS} from './csv.js';
import {findHeader, readHeadings} from './header.js';
import {IMPORT_LIMITS} from './limits.js';
import {hasMarkup} from './markup.js';
import {readPreamble} from './preamble.js';
import {filledCount, lineBreaks, splitRows, usualWidth} from './rows.js';
import {guessSeparator} from './separator.js';

const MAX_COLUMNS = 100;
const GARBLED = /[\0\ufffd]/;

const refused = (reason, line = 1) => ({refusal: {line, reason}});

/** In a typed list, "voler,to fly, to steal" has two cells: the second comma is the sentence's. */
const mendCells = (rows, separator, width) => {
  for (const row of rows) {
    const extra = row.cells.slice(width);
    if (
      extra.length > 0 &&
      (separator.length > 1 || extra.every(cell => cell[0] === ' '))
    ) {
      row.cells = [
        ...row.cells.slice(0, width - 1),
        row.cells.slice(width - 1).join(separator),
      ];
    }
  }
};

/** The columns that hold any text, each with its first value. */
const describeColumns = (rows, names, notCardText) => {
  const samples = [];
  for (const {cells} of rows) {
    for (
      let index = Math.min(cells.length, MAX_COLUMNS) - 1;
      index >= 0;
      index--
    ) {
      samples[index] ||= cells[index].trim();
    }
  }
  return samples
    .map((sample, index) => ({
      index,
      name: names[index]?.trim() || null,
      sample,
    }))
    .filter(
      ({index, name, sample}) =>
        (name || sample) && !notCardText.includes(index),
    );
};

/**
 * (text, {separator?, rowSeparator?, header?: boolean}) → {refusal: {line, reason}}, or
 * {rows: [{line, cells}], separator, header, html, available: [{index, name, sample}],
 *  columns: {front, back, example}, deckColumns: [name, frontLang?, backLang?] | null, frontLang?, backLang?}
 */
export const readTable = (source, options = {}) => {
  if (source.length > IMPORT_LIMITS.bytes) {
    return refused('file_large');
  }
  const text = source.replace(/^\ufeff+/, '').replace(/\r\n?/g, '\n');
  if (text.startsWith(`{"format":"${BACKUP_FORMAT}"`)) {
    return refused('is_backup');
  }
  const garbledAt = text.search(GARBLED);
  if (garbledAt >= 0) {
    return refused('not_utf8', lineBreaks(text.slice(0, garbledAt)) + 1);
  }
  const {body, ...preamble} = readPreamble(text);
  const {rowSeparator} = options;
  const separator =
    options.separator ||
    preamble.separator ||
    guessSeparator(body, rowSeparator);
  if (/["\n\r]/.test(separator) && !rowSeparator) {
    return refused('separator_invalid');
  }
  const all = splitRows(body, separator, rowSeparator);
  if (!all) {
    return refused('rows_limit');
  }

  // Anki names its columns in the preamble, so there a first row of "front, back" is a card.
  const isAnki = preamble.html !== undefined || preamble.names !== undefined;
  let headerAt = options.header === false || isAnki ? -1 : findHeader(all);
  if (options.header && headerAt < 0) {
    headerAt = all.findIndex(({cells}) => filledCount(cells) > 1);
  }
  const names = all[headerAt]?.cells ?? preamble.names?.split(separator) ?? [];
  const isOwnExport = CSV_HEADINGS.every(
    (name, index) => names[index] === name,
  );
  const isHeaderAgain = ({cells}) =>
    headerAt >= 0 &&
    names.every((name, index) => cells[index]?.replace('\ufeff', '') === name);
  const rows = all.slice(headerAt + 1).filter(row => !isHeaderAgain(row));
  if (rows.length > IMPORT_LIMITS.rows) {
    return refused(
      'rows_limit',
      rows[IMPORT_LIMITS.rows].line + preamble.lines,
    );
  }
  rows.forEach(row => {
    row.line += preamble.lines;
  });
  if (separator !== '\t') {
    mendCells(rows, separator, Math.max(2, names.length || usualWidth(rows)));
  }

  const available = describeColumns(rows, names, preamble.notCardText);
  const front = available[0]?.index ?? 0;
  const ankiDecks = preamble.deckColumn >= 0 ? [preamble.deckColumn] : null;
  return {
    rows,
    separator,
    header: headerAt >= 0,
    html: preamble.html ?? (!isOwnExport && hasMarkup(body)),
    available,
    columns: {front, back: available[1]?.index ?? -1, example: null},
    deckColumns: isOwnExport ? [3, 4, 5] : ankiDecks,
    ...readHeadings(names),
  };
};
