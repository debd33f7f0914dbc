import diff from 'fast-diff';
import {frontKey, searchKey} from '../text.js';

/** (text) → it without case, final punctuation or differences between kinds of space. */
const answerKey = text =>
  frontKey(text)
    .replace(/[\s.!?…؟。]+$/, '')
    .replace(/ ?([,;:!?]) ?/g, '$1 ');

const sideOf = (steps, own) =>
  steps
    .filter(([kind]) => kind !== -own)
    .map(([kind, text]) => ({text, differs: kind === own}));

/**
 * (typed, expected) → {verdict: 'right' | 'accents' | 'wrong', typed: parts, expected: parts},
 * where each part is {text, differs}.
 */
export const compareAnswer = (typed, expected) => {
  const [given, wanted] = [answerKey(typed), answerKey(expected)];
  const steps = diff(given, wanted);
  const nearly = searchKey(given) === searchKey(wanted) ? 'accents' : 'wrong';
  return {
    verdict: given === wanted ? 'right' : nearly,
    typed: sideOf(steps, diff.DELETE),
    expected: sideOf(steps, diff.INSERT),
  };
};
