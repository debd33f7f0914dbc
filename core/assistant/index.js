export const ASSISTANT_SKILLS = [
  'explain',
  'deck',
  'task',
  'correct',
  'quiz',
  'lessons',
];

export const CHAT_LIMITS = {text: 2000, deckCards: 30};

/** (text) → its length in characters, as the cap counts them. */
export const messageLength = text => [...text.trim()].length;

/** (text) → an error code, or null. */
export const messageProblem = text => {
  const length = messageLength(text);
  if (length === 0) {
    return 'message_empty';
  }
  return length > CHAT_LIMITS.text ? 'message_long' : null;
};

/** ({examTarget, nativeLang}) → 'en' | 'fr': the exam's language, or else one that is not their own. */
export const studiedLanguage = ({examTarget, nativeLang}) =>
  ({celpip: 'en', tcf: 'fr'})[examTarget] ??
  (nativeLang === 'fr' ? 'en' : 'fr');

export * from './corrections.js';
