import {LEVELS, LOOKUP_LIMITS, TENSES} from '#core/words';
import {PARTS_OF_SPEECH} from '../../lexicon/index.js';
import {
  boolean,
  integer,
  language,
  list,
  object,
  oneOf,
  string,
  text,
} from '../../schemas.js';

export const forms = list(
  object({tense: oneOf(TENSES), person: integer(0, 5)}),
);

export const conjugation = object(
  {
    auxiliary: oneOf(['avoir', 'être']),
    tenses: {
      type: 'object',
      description:
        'For each tense, the spellings of each person from je to ils',
      additionalProperties: list(list(string)),
    },
  },
  {alsoAvoir: boolean, pronominal: boolean, impersonal: boolean},
);

export const entry = object(
  {
    lemma: string,
    headword: string,
    pos: oneOf(PARTS_OF_SPEECH),
    meanings: list(string),
  },
  {
    fallback: object({lang: language, meanings: list(string)}),
    definitions: list(object({text: string}, {example: string})),
    level: oneOf(LEVELS),
    gender: oneOf(['m', 'f', 'mf']),
    articles: object({definite: string, indefinite: string}, {plural: string}),
    forms,
    conjugation,
  },
);

export const lookUp = {
  summary: 'The meanings and grammar of a word, likeliest reading first',
  querystring: object(
    {word: text(LOOKUP_LIMITS.word), from: language, to: language},
    {
      sentence: text(LOOKUP_LIMITS.sentence),
      at: integer(0, LOOKUP_LIMITS.sentence),
    },
  ),
  response: {200: object({entries: list(entry)})},
};
