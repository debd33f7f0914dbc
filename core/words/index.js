export * from './conjugation.js';
export * from './elision.js';
export * from './sentences.js';
export * from './tokenize.js';

/** The languages whose words the lexicon can analyse. */
export const TEXT_LANGUAGES = ['en', 'fr'];
export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];

/** (a text's language, the language wanted) → the language of its meanings, which is never its own. */
export const meaningLanguage = (from, wanted) =>
  wanted === from ? TEXT_LANGUAGES.find(lang => lang !== from) : wanted;
