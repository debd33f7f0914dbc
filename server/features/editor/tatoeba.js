import {EDITOR_LIMITS} from '#core/editor';
import {SENTENCE_LENGTH} from '#core/sentences';
import {ApiError} from '../../errors.js';
import {sha256} from '../../hash.js';
import {sentenceKind} from '../sentences/kind.js';
import {idsOf, storeRows} from './queries.js';

export const TATOEBA_PREFIX = 'tatoeba-';

const isNumber = cell => /^\d{1,12}$/.test(cell);

// Tatoeba's own download has each sentence after its number. ManyThings' copy ends in the credit.
const pairOf = line => {
  const cells = line.split('\t').map(cell => cell.trim());
  if (cells.length === 4 && isNumber(cells[0]) && isNumber(cells[2])) {
    return {
      texts: [cells[1], cells[3]],
      credit: `CC-BY 2.0 (France) Attribution: tatoeba.org #${cells[0]} & #${cells[2]}`,
    };
  }
  return cells.length === 3 && cells[2].includes('tatoeba.org')
    ? {texts: cells.slice(0, 2), credit: cells[2]}
    : null;
};

const isUsable = pair =>
  pair?.texts.every(text => text && text.length <= SENTENCE_LENGTH);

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

/** Adds a pair file's new sentences as drafts. → {added, known, skipped}, in lines. */
export const importPairs = (content, {text, frenchFirst}) => {
  const lines = text.split('\n').filter(line => line.trim());
  if (lines.length > EDITOR_LIMITS.pairs) {
    const message = `A file holds at most ${EDITOR_LIMITS.pairs} pairs. Split it.`;
    throw new ApiError(413, 'pairs_limit', message);
  }
  const drafts = lines
    .map(pairOf)
    .filter(isUsable)
    .map(pair => draftOf(pair, frenchFirst));
  if (drafts.length === 0) {
    const message = 'No line of this file is a Tatoeba pair with its credit.';
    throw new ApiError(400, 'pairs_none', message);
  }
  return content.change(sentenceKind.name, async trx => {
    const known = new Set(await idsOf(trx, sentenceKind.name));
    const fresh = drafts.filter(({id}) => !known.has(id) && known.add(id));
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
