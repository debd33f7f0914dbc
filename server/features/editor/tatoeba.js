import {EDITOR_LIMITS} from '#core/editor';
import {SENTENCE_LENGTH} from '#core/sentences';
import {ApiError} from '../../errors.js';
import {sha256} from '../../hash.js';
import {sentenceKind} from '../sentences/kind.js';
import {readVersions, storeRows} from './queries.js';

export const TATOEBA_PREFIX = 'tatoeba-';

const MOST_CELLS = 20;
const CREDIT_LENGTH = sentenceKind.schema.properties.credit.maxLength;

const isNumber = cell => /^\d{1,12}$/.test(cell);

// A spreadsheet quotes some cells. Tatoeba quotes none, so a lone quotation mark is text.
const unquoted = cell =>
  /^".*"$/.test(cell) && !cell.slice(1, -1).replaceAll('""', '').includes('"')
    ? cell.slice(1, -1).replaceAll('""', '"')
    : cell;

// Tatoeba's own download has each sentence after its number. ManyThings' copy ends in the credit.
const pairOf = line => {
  const cells = line
    .split('\t', MOST_CELLS)
    .map(cell => unquoted(cell.trim()).trim())
    .filter(Boolean);
  if (cells.length >= 4 && isNumber(cells[0]) && isNumber(cells[2])) {
    return {
      texts: [cells[1], cells[3]],
      credit: `CC-BY 2.0 (France) Attribution: tatoeba.org #${cells[0]} & #${cells[2]}`,
    };
  }
  return cells[2]?.includes('tatoeba.org')
    ? {texts: cells.slice(0, 2), credit: cells[2]}
    : null;
};

const isUsable = pair =>
  pair?.credit.length <= CREDIT_LENGTH &&
  pair.texts.every(text => text.length <= SENTENCE_LENGTH);

const draftOf = ({texts, credit}, frenchFirst) => {
  const [en, fr] = frenchFirst ? texts.toReversed() : texts;
  return {
    id: TATOEBA_PREFIX + sha256(`${en}\t${fr}`).slice(0, 16),
    setId: null,
    fr,
    en,
    audioUrl: null,
    tokens: [],
    rules: [],
    credit,
  };
};

const linesOf = text => {
  const all = text
    .toWellFormed()
    .normalize()
    .split(/\r\n?|\n/);
  // What a decoder leaves of Windows-1252 or of UTF-16.
  const garbled = all.findIndex(line => /[\0\ufffd]/.test(line));
  if (garbled >= 0) {
    const message = `Line ${garbled + 1} is not UTF-8 text. Save the file as UTF-8.`;
    throw new ApiError(400, 'pairs_not_utf8', message);
  }
  const lines = all.filter(line => line.trim());
  if (lines.length > EDITOR_LIMITS.pairs) {
    const message = `A file holds at most ${EDITOR_LIMITS.pairs} pairs. Split it.`;
    throw new ApiError(413, 'pairs_limit', message);
  }
  return lines;
};

/** Adds a pair file's new sentences as drafts. → {added, known, skipped}, in lines. */
export const importPairs = (content, {text, frenchFirst}) => {
  const lines = linesOf(text);
  const drafts = lines
    .map(pairOf)
    .filter(isUsable)
    .map(pair => draftOf(pair, frenchFirst));
  if (drafts.length === 0) {
    const message =
      'No line holds two sentences and their Tatoeba credit, separated by tabs.';
    throw new ApiError(400, 'pairs_none', message);
  }
  return content.change(sentenceKind.name, async trx => {
    const known = await readVersions(trx, sentenceKind.name);
    const fresh = drafts.filter(({id}) => !known.has(id) && known.set(id, 1));
    await storeRows(
      trx,
      sentenceKind.name,
      fresh.map(record => ({record, status: 'draft', version: 1})),
    );
    return {
      added: fresh.length,
      known: drafts.length - fresh.length,
      skipped: lines.length - drafts.length,
    };
  });
};
