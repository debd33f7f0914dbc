import {ASSISTANT_SKILLS, CHAT_LIMITS} from '#core/assistant';
import {LEVELS, TEXT_LANGUAGES} from '#core/words';
import {
  integer,
  list,
  noContent,
  nullable,
  object,
  oneOf,
  string,
  time,
  uuid,
} from '../../schemas.js';

const open = description => ({
  type: 'object',
  additionalProperties: true,
  description,
});
const position = integer(1, 2 ** 31 - 1);

const choices = {
  skill: {
    ...oneOf(ASSISTANT_SKILLS),
    description: 'Without it, the model chooses',
  },
  lang: {...oneOf(TEXT_LANGUAGES), description: 'The language being studied'},
  level: {...oneOf(LEVELS), description: 'In place of the estimate'},
};

const action = object({
  type: oneOf([
    'save_word',
    'open_deck',
    'start_task',
    'open_story',
    'open_sentences',
  ]),
  payload: open('What the action needs'),
});

const message = object(
  {
    id: uuid,
    userId: uuid,
    role: oneOf(['user', 'assistant']),
    text: string,
    actions: list(action),
    createdAt: time,
  },
  {
    ...choices,
    replyTo: uuid,
    source: {...oneOf(['ai', 'app']), description: 'Who wrote the reply'},
    result: open(
      'Its `kind` is word, deck, task, correction, quiz, lessons, chat or notice',
    ),
  },
);

export const send = {
  summary: 'Send the assistant a message and get its reply',
  body: object(
    {
      text: {
        type: 'string',
        format: 'text',
        description: `Up to ${CHAT_LIMITS.text} characters`,
      },
    },
    {
      id: {...uuid, description: 'The same id again gives the same reply'},
      ...choices,
    },
  ),
  response: {200: object({message})},
};

export const history = {
  summary:
    'The latest messages, oldest first; `earlier` is the `before` of the page above',
  querystring: object({}, {before: position}),
  response: {
    200: object({messages: list(message), earlier: nullable(position)}),
  },
};

export const clear = {summary: 'Delete the whole chat', response: noContent};

export const answer = {
  summary: 'Mark one answer in the quiz that replied to this message',
  params: object({id: uuid}),
  body: object({question: integer(0, 99), choice: integer(0, 99)}),
  response: {200: object({message})},
};

export const suggestions = {
  summary:
    'The deck topics and grammar points that need no provider, in each interface language',
  querystring: object({lang: choices.lang}),
  response: {
    200: object({
      topics: list(object({names: open('By language')})),
      points: list(object({names: open('By language'), level: oneOf(LEVELS)})),
    }),
  },
};
