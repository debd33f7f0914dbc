import {readContentFolder} from '../../content/files.js';

/** [{id, names: {en, fr, ar, fa}}], in the order in which they are studied. */
export const SENTENCE_SETS = await readContentFolder('sentence-sets');

/** [{id, example, titles: {en, fr, ar, fa}, texts: {en, fr, ar, fa}}] */
export const GRAMMAR_RULES = await readContentFolder('sentence-rules');
