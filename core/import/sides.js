import {languageDirection} from '../languages.js';
import {textDirection} from '../text.js';

const SAMPLE_ROWS = 50;

/** (table, {frontLang, backLang}) → whether its scripts show the meanings to come first, as Persian before French. */
export const isBackToFront = ({rows, columns}, {frontLang, backLang}) => {
  const [front, back] = [frontLang, backLang].map(languageDirection);
  const sample = rows.slice(0, SAMPLE_ROWS);
  const reversed = sample.filter(
    ({cells}) =>
      textDirection(cells[columns.front] ?? '') === back &&
      textDirection(cells[columns.back] ?? '') === front,
  );
  return front !== back && reversed.length > sample.length / 2;
};
