import {LEVELS} from '#core/words';
import {
  boolean,
  language,
  list,
  nullable,
  object,
  oneOf,
  string,
} from '../../schemas.js';
import {entry, forms} from '../lookup/schemas.js';
import {paragraphs, seriesKind, storyFields, storyKind} from './kinds.js';

const whole = {type: 'integer'};

export const listStories = {
  summary: 'The stories and their series. `brief` leaves out the text',
  querystring: object(
    {},
    {
      // A form sends an unset filter as an empty one.
      lang: {anyOf: [language, oneOf([''])]},
      level: oneOf([...LEVELS, '']),
      brief: boolean,
    },
  ),
  response: {
    200: object({
      stories: list(
        object({...storyFields, minutes: whole}, {summary: string, paragraphs}),
      ),
      series: list(seriesKind.schema),
    }),
  },
};

export const readStory = {
  summary:
    'A story, with the lookups for its words so that it can be read offline',
  params: object({id: string}),
  querystring: object({}, {to: language}),
  response: {
    200: object({
      story: storyKind.schema,
      next: nullable(object({id: string, title: string})),
      lookups: object({
        to: language,
        entries: list(entry),
        paragraphs: list({
          type: 'object',
          description:
            "For each word's offset, its readings as indexes into `entries`",
          additionalProperties: list(object({entry: whole}, {forms})),
        }),
      }),
    }),
  },
};
