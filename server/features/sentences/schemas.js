import {UI_LANGUAGES} from '#core';
import {language, list, object, string} from '../../schemas.js';
import {conjugation} from '../lookup/schemas.js';
import {sentenceKind} from './kind.js';

const translated = object(
  Object.fromEntries(UI_LANGUAGES.map(lang => [lang, string])),
);

export const readSentences = {
  summary:
    'Every practice sentence, with the sets, rules, conjugations and meanings that it needs offline',
  querystring: object({}, {to: language}),
  response: {
    200: object({
      sets: list(object({id: string, names: translated})),
      sentences: list(sentenceKind.schema),
      rules: list(
        object({
          id: string,
          example: string,
          titles: translated,
          texts: translated,
        }),
      ),
      conjugations: {
        type: 'object',
        description: 'By dictionary form, such as "parler" or "se lever"',
        additionalProperties: conjugation,
      },
      meanings: object({
        to: language,
        words: {
          type: 'object',
          description:
            'By dictionary form and part of speech, such as "se lever verb"',
          additionalProperties: string,
        },
      }),
    }),
  },
};
