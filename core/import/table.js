import {BACKUP_FORMAT} from '../backup/format.js';
import {describeColumns, guessColumns, startWithLanguages} from './columns.js';
import {CSV_HEADINGS} from './csv.js';
import {findHeader} from './header.js';
import {IMPORT_LIMITS, MAX_LINES} from './limits.js';
import {hasMarkup} from './markup.js';
import {readPreamble} from './preamble.js';
import {filledCount, splitRows, usualWidth} from './rows.js';
import {guessSeparator} from './separator.js';
import {closeGaps, dropMarks, isDecoration, mendCells} from './typed.js';

const GARBLED = /[\0\ufffd]/;
const BACKUP = new RegExp(`^\\s*\\{\\s*"format":\\s*"${BACKUP_FORMAT}"`);
// A zip (.xlsx, .docx, .apkg), a PDF, rich text or JSON.
const DOCUMENT = /^(?:PK\p{Cc}{2}|%PDF-|\{\\rtf|(?:\[\s*)?\{\s*"\w+":)/u;

const refused = (reason, line = 1) => ({refusal: {line, reason}});

/** (text) → {text} with \n line ends, or {refusal} if it cannot be a word list. */
const plainText = source => {
  if (BACKUP.test(source)) {
    return refused('is_backup');
  }
  if (source.length > IMPORT_LIMITS.bytes) {
    return refused('file_large');
  }
  if (DOCUMENT.test(source)) {
    return refused('not_plain_text');
  }
  const lines = source.replace(/^\ufeff+/, '').split(/\r\n?|\n/, MAX_LINES);
  if (lines.length === MAX_LINES) {
    return refused('rows_limit');
  }
  const garbledAt = lines.findIndex(line => GARBLED.test(line));
  return garbledAt < 0
    ? {text: lines.join('\n')}
    : refused('not_utf8', garbledAt + 1);
};

/** (rows, the `header` option, whether one may be looked for) → the header's index, or -1. */
const headerIndex = (rows, header, mayGuess) => {
  const found = header !== false && mayGuess ? findHeader(rows) : -1;
  return header && found < 0
    ? rows.findIndex(({cells}) => filledCount(cells) > 1)
    : found;
};

/**
 * (text, {separator?, rowSeparator?, header?: boolean}) → {refusal: {line, reason}}, or
 * {rows: [{line, cells}], separator, header, html, width, available: [{index, name, sample}],
 *  columns: {front, back, example}, deckColumns: [name, frontLang?, backLang?] | null, frontLang?, backLang?}
 * A row with text past `width` cells has a separator where none belongs.
 */
export const readTable = (source, options = {}) => {
  const {text, refusal} = plainText(source);
  if (refusal) {
    return {refusal};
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
  const all = splitRows(body, separator, rowSeparator, preamble.lines + 1);
  if (!all) {
    return refused('rows_limit');
  }

  // Anki names its columns in the preamble, so there a first row of "front, back" is a card.
  const isAnki = preamble.html !== undefined || preamble.names !== undefined;
  const headerAt = headerIndex(
    all,
    options.header,
    !isAnki && !startWithLanguages(all),
  );
  const header = headerAt >= 0;
  const names = all[headerAt]?.cells ?? preamble.names?.split(separator) ?? [];
  const isOwnExport = CSV_HEADINGS.every(
    (name, index) => names[index] === name,
  );
  const isHeaderAgain = ({cells}) =>
    header &&
    names.every((name, index) => cells[index]?.replace('\ufeff', '') === name);
  const rows = all
    .slice(headerAt + 1)
    .filter(row => !isHeaderAgain(row) && !isDecoration(row));
  if (rows.length > IMPORT_LIMITS.rows) {
    return refused('rows_limit', rows[IMPORT_LIMITS.rows].line);
  }

  const mayBeTyped = preamble.lines === 0 && !isOwnExport;
  if (mayBeTyped) {
    dropMarks(rows);
  }
  if (separator !== '\t') {
    const width = Math.max(2, names.length || usualWidth(rows));
    rows.forEach(row => (row.cells = mendCells(row.cells, separator, width)));
  } else if (mayBeTyped && !header) {
    closeGaps(rows);
  }

  const available = describeColumns(rows, names, preamble.notCardText);
  const ankiDecks = preamble.deckColumn >= 0 ? [preamble.deckColumn] : null;
  return {
    rows,
    separator,
    header,
    html: preamble.html ?? (!isOwnExport && hasMarkup(body)),
    width: header && separator !== '\t' ? names.length : Infinity,
    available,
    deckColumns: isOwnExport ? [3, 4, 5] : ankiDecks,
    ...guessColumns(rows, names, available),
  };
};
