import {findHeader} from './header.js';
import {filledCount, splitRows, usualWidth} from './rows.js';
import {LIST_MARK} from './typed.js';

// Tabs and pipes hardly occur in a sentence. The last few are how people type a list by hand.
const UNLIKE_PROSE = ['\t', '|'];
const SEPARATORS = [
  ...UNLIKE_PROSE,
  ';',
  ',',
  ' - ',
  ' – ',
  ' — ',
  '=>',
  '->',
  '→',
  '=',
  ':',
  '؛',
  '،',
  '，',
  '：',
  '—',
];
const SAMPLE_CHARACTERS = 30_000;
const LIST_MARKS = new RegExp(LIST_MARK.source, 'gmu');
const QUOTED_CELL = /(^|[\n\t,;|] ?)"([^"]*(?:""[^"]*)*)"(?= ?[\n\t,;|]|$)/g;

/** A header settles it. Otherwise each split row scores, more when evenly and with no space after. */
const fitOf = (sample, separator, rowSeparator) => {
  const all = splitRows(sample, separator, rowSeparator);
  const rows = all.filter(({cells}) => filledCount(cells) > 1);
  if (findHeader(all) >= 0 && rows.length > all.length / 2) {
    return Infinity;
  }
  if (UNLIKE_PROSE.includes(separator)) {
    return rows.length * 4;
  }
  const width = usualWidth(rows);
  const isTight = cell => /^\S/.test(cell);
  return rows.reduce(
    (sum, {cells}) =>
      sum +
      1 +
      Number(cells.length === width) +
      Number(/^[,;]$/.test(separator) && cells.slice(1).some(isTight)) +
      Number(separator.startsWith(' ')) / 2,
    0,
  );
};

/** (text, rowSeparator?) → the separator that fits its first rows best. What is quoted has no say. */
export const guessSeparator = (text, rowSeparator) => {
  const sample = text
    .trimStart()
    .slice(0, SAMPLE_CHARACTERS)
    .replace(LIST_MARKS, '')
    .replaceAll('\u00a0', ' ')
    .replace(
      QUOTED_CELL,
      (_, before, cell) => before + cell.replace(/[^\p{L}]/gu, '_'),
    );
  const present = SEPARATORS.filter(separator => sample.includes(separator));
  const fits = present.map(separator => fitOf(sample, separator, rowSeparator));
  return present[fits.indexOf(Math.max(...fits))] ?? '\t';
};
