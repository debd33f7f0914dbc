export * from './conjugation.js';
export * from './sentences.js';
export * from './tokenize.js';

/** The languages whose words the lexicon can analyse. */
export const TEXT_LANGUAGES = ['en', 'fr'];
export const LEVELS = ['A1', 'A2', 'B1', 'B2', 'C1', 'C2'];
