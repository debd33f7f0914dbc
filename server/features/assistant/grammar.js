import {readContentFolder} from '../../content/files.js';

/** [{lang, level, titles, rules: [{en, fr, ar, fa}], questions: [{prompt, options, answerIndex, rule}]}] */
export const GRAMMAR_POINTS = await readContentFolder('grammar');
