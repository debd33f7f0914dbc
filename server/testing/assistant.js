import {completion} from './provider.js';

// What a provider would reply to each of the assistant's questions.

export const choice = (skill, fields) =>
  completion({
    skill,
    subject: '',
    lang: 'fr',
    level: 'any',
    examSkill: 'any',
    answer: '',
    ...fields,
  });

export const wordReply = fields =>
  completion({
    headword: 'bail',
    lang: 'fr',
    pos: 'noun',
    gender: 'm',
    meanings: ['lease'],
    pronunciation: '/baj/',
    level: 'B1',
    examples: [
      {text: 'J’ai signé le bail.', translation: 'I signed the lease.'},
    ],
    note: 'Its plural is baux.',
    ...fields,
  });

export const deckReply = (count, fields) =>
  completion({
    name: 'Hockey',
    cards: Array.from({length: count}, (_, index) => ({
      front: `mot ${index + 1}`,
      back: `word ${index + 1}`,
      example: '',
    })),
    ...fields,
  });

export const correctionReply = (
  corrections = [{span: 'Je suis', fix: 'J’ai', reason: 'Age takes avoir.'}],
) => completion({corrections, comment: 'Clear and short.'});
