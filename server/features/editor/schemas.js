import {STATUSES} from '#core/editor';
import {SENTENCE_LENGTH} from '#core/sentences';
import {
  boolean,
  integer,
  list,
  object,
  oneOf,
  string,
  text,
} from '../../schemas.js';
import {contentId} from '../exams/kind.js';

const status = oneOf(STATUSES);
const statusOrPublished = {...status, default: 'published'};
const version = integer(1, 2 ** 30);
const count = integer(0);

// Checked against its kind in the handler, so that each problem can name its field.
const record = {
  type: 'object',
  properties: {id: contentId},
  additionalProperties: true,
};
const named = {...record, required: ['id']};

const params = object({id: contentId});
const stored = object({record, status, version});

export const shelfSchemas = noun => ({
  list: {
    summary: `List or search each ${noun} of one status`,
    querystring: object(
      {},
      {
        q: {...text(200), default: ''},
        status: statusOrPublished,
        offset: {...count, default: 0},
        limit: {...integer(1, 200), default: 30},
      },
    ),
    response: {200: object({total: count, records: list(record)})},
  },
  read: {summary: `Read one ${noun}`, params, response: {200: stored}},
  create: {
    summary: `Create one ${noun}`,
    body: object({record: named}, {status: statusOrPublished}),
    response: {201: stored},
  },
  edit: {
    summary: `Replace one ${noun}, unless it has changed since that version`,
    params,
    body: object({record, status, version}),
    response: {200: stored},
  },
  setStatus: {
    summary: `Archive or publish one ${noun}`,
    params,
    body: object({status, version}),
    response: {200: stored},
  },
  check: {
    summary: `What would stop this ${noun} from being saved`,
    body: object({record: named}, {status: statusOrPublished}),
    response: {
      200: object({problems: list(object({field: string, message: string}))}),
    },
  },
});

export const choices = {
  summary: 'The sentence sets, grammar rules and series that the forms offer',
};

export const analysis = {
  summary: 'Propose the word analysis of a French sentence',
  body: object({fr: text(SENTENCE_LENGTH)}),
};

export const pairs = {
  summary: 'Add the sentences of a Tatoeba pair file as drafts',
  body: object({text: string}, {frenchFirst: boolean}),
  response: {200: object({added: count, known: count, skipped: count})},
};
