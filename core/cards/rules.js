import {frontKey} from '../text.js';

export const LIMITS = {
  deckName: 60,
  front: 500,
  back: 2000,
  example: 1000,
  cardsPerAccount: 200_000,
  batch: 1000,
};

// PostgreSQL cannot store NUL, and half a surrogate pair is not text.
const UNSTORABLE = /[\0\ud800-\udfff]/u;
const VISIBLE = /[^\s\p{Cf}]/u;

const textProblem = (field, text, limit, required) => {
  const trimmed = text?.trim() ?? '';
  if (required && !VISIBLE.test(trimmed)) {
    return `${field}_empty`;
  }
  if (trimmed.length > limit && [...trimmed].length > limit) {
    return `${field}_long`;
  }
  return UNSTORABLE.test(trimmed) ? 'text_invalid' : null;
};

/** (field: 'front' | 'back' | 'example', text) → an error code, or null. */
export const cardFieldProblem = (field, text) =>
  textProblem(field, text, LIMITS[field], field !== 'example');

/** ({front, back, example?}) → the first error code, or null. */
export const cardProblem = ({front, back, example}) =>
  cardFieldProblem('front', front) ??
  cardFieldProblem('back', back) ??
  cardFieldProblem('example', example);

/** (name) → an error code, or null. */
export const deckNameProblem = name =>
  textProblem('name', name, LIMITS.deckName, true);

/** ({front, back, example?}) → the same, trimmed, with a missing example as null. */
export const cardText = ({front, back, example}) => ({
  front: front.trim(),
  back: back.trim(),
  example: example?.trim() || null,
});

const joinText = (field, kept, added, separator) => {
  if (!kept || !added) {
    return kept ?? added;
  }
  const parts = text => text.split(separator).map(frontKey);
  const known = new Set(parts(kept));
  const fresh = added
    .split(separator)
    .filter(part => !known.has(frontKey(part)));
  return [...[kept, ...fresh].join(separator)].slice(0, LIMITS[field]).join('');
};

/** (kept, added: {back, example}) → {back, example} with the meanings of both, each once. */
export const joinMeanings = (kept, added) => ({
  back: joinText('back', kept.back, added.back, '; '),
  example: joinText('example', kept.example, added.example, '\n'),
});
