import {parseNumber} from '../text.js';
import {isLanguageName, readHeadings} from './header.js';

const MAX_COLUMNS = 100;

/** (rows, names, indexes to leave out) → [{index, name, sample}] of the columns that hold any text. */
export const describeColumns = (rows, names, notCardText) => {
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

/** (rows) → whether each starts with its two languages, as Google Translate's saved words do. */
export const startWithLanguages = rows =>
  rows.length > 1 &&
  rows
    .slice(0, 5)
    .every(
      ({cells}) =>
        cells.length === 4 && cells.slice(0, 2).every(isLanguageName),
    );

const countsRows = (rows, index) => {
  const numberOf = ({cells}) => parseNumber(cells[index] ?? '');
  return (
    rows.length > 1 &&
    rows.every((row, place) => numberOf(row) === numberOf(rows[0]) + place)
  );
};

/** (rows, the header's names, available columns) → {columns: {front, back, example}, frontLang?, backLang?} */
export const guessColumns = (rows, names, available) => {
  const named = readHeadings(names);
  if (named) {
    return named;
  }
  let indexes = available.map(({index}) => index);
  if (startWithLanguages(rows)) {
    indexes = [2, 3];
  } else if (indexes.length > 2 && countsRows(rows, indexes[0])) {
    indexes.shift();
  }
  const [front = 0, back = -1] = indexes;
  return {columns: {front, back, example: null}};
};
