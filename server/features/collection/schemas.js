import {CARD_STATES, MAX_INTERVAL_DAYS, MIN_EASE, RATINGS} from '#core';
import {
  boolean,
  integer,
  language,
  list,
  nullable,
  number,
  object,
  oneOf,
  string,
  text,
  time,
  uuid,
} from '../../schemas.js';

const interval = number(0, MAX_INTERVAL_DAYS);
const count = integer(0, 1_000_000_000);

const scheduleFields = {
  dueAt: time,
  intervalDays: interval,
  ease: number(MIN_EASE, 1_000_000),
  reps: count,
  lapses: count,
  state: oneOf(CARD_STATES),
};

const after = {
  ...nullable(text(64)),
  description: 'The textId or scheduleId that the act was made on',
};

const editFields = {
  deletedAt: nullable(time),
  restore: {...boolean, description: 'Undoes a deletion'},
  changeId: {
    ...text(64, 1),
    description: 'Names this change; it becomes the textId',
  },
  after,
};

export const deckRecord = object(
  {
    id: uuid,
    name: string,
    frontLang: language,
    backLang: language,
    updatedAt: time,
  },
  {...editFields, typeAnswer: boolean, sourceCommunityId: nullable(text(100))},
);

export const cardRecord = object(
  {id: uuid, deckId: uuid, front: string, back: string, updatedAt: time},
  {
    ...editFields,
    example: nullable(string),
    position: integer(0, Number.MAX_SAFE_INTEGER),
  },
);

const reviewFields = {
  id: uuid,
  cardId: uuid,
  rating: oneOf(RATINGS),
  reviewedAt: time,
  prevInterval: interval,
  newInterval: interval,
};

export const reviewRecord = object(
  {
    ...reviewFields,
    schedule: {
      ...nullable(object(scheduleFields)),
      description: 'Null adds to the history alone',
    },
  },
  {after, undone: boolean},
);

export const rescheduleRecord = object(
  {
    id: uuid,
    cardId: uuid,
    kind: oneOf(['reset', 'spread', 'restore']),
    reviewedAt: time,
    schedule: object(scheduleFields),
  },
  {after, undone: boolean},
);

export const mark = {
  ...integer(0, Number.MAX_SAFE_INTEGER),
  description:
    'The last one received, or 0. The reply is 409 if the server has lost it',
};

export const batchReply = object(
  {
    accepted: list(string),
    rejected: list(
      object({id: nullable(string), code: string, message: string}),
    ),
  },
  {mark},
);

const storedFields = {
  id: uuid,
  createdAt: time,
  updatedAt: time,
  deletedAt: nullable(time),
  textId: string,
  savedAt: {type: 'integer', description: 'When last stored, in ms since 1970'},
};

export const deck = object({
  ...storedFields,
  ownerId: uuid,
  name: string,
  frontLang: language,
  backLang: language,
  typeAnswer: boolean,
  sourceCommunityId: nullable(string),
});

const card = object({
  ...storedFields,
  deckId: uuid,
  front: string,
  back: string,
  example: nullable(string),
  position: {type: 'integer'},
  ...scheduleFields,
  scheduleId: nullable(uuid),
  clockShift: {type: 'integer'},
});

export const changes = object({
  decks: list(deck),
  cards: list(card),
  reviews: list(object(reviewFields)),
  undone: {...list(uuid), description: 'Reviews taken back'},
  cursor: string,
  more: boolean,
  mark,
  now: time,
});

export const recovery = object({
  lostSince: {type: 'integer', description: 'Compare with `savedAt`'},
  now: time,
});
