import {cardProblem, deckNameProblem} from '../cards/rules.js';
import {
  CARD_STATES,
  MAX_INTERVAL_DAYS,
  MIN_EASE,
  RATINGS,
} from '../cards/schedule.js';

// All that the server would refuse is refused here, before anything is written.

const isText = value => typeof value === 'string';
const matches = pattern => value => isText(value) && pattern.test(value);
const between = (min, max) => value =>
  typeof value === 'number' && value >= min && value <= max;
const optional = check => value =>
  value === null || value === undefined || check(value);
const listOf = check => value => Array.isArray(value) && value.every(check);
const shaped = checks => {
  const fields = Object.entries(checks);
  return value =>
    Boolean(value) && fields.every(([key, check]) => check(value[key]));
};

const isId = matches(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/i);
const isLanguage = matches(/^[a-z]{2,3}(-[A-Za-z0-9]{2,8}){0,2}$/);
const isChangeId = matches(/^[^\0\p{Cs}]{1,64}$/u);
const isIsoShaped = matches(/^[1-8]\d{3}-\d\d-\d\dT\d\d:\d\d:\d\d\.\d{3}Z$/);
// A Date would carry 30 February over into March.
const isRealDay = (date, iso) =>
  date >= 0 && date.getUTCDate() === Number(iso.slice(8, 10));
const isTime = value => isIsoShaped(value) && isRealDay(new Date(value), value);
const isInterval = between(0, MAX_INTERVAL_DAYS);
const isCount = value => Number.isInteger(value) && between(0, 1e9)(value);

const isReview = shaped([
  isId,
  rating => RATINGS.includes(rating),
  isTime,
  isInterval,
  isInterval,
]);

const hasCardFields = shaped({
  id: isId,
  front: isText,
  back: isText,
  example: optional(isText),
  textId: isChangeId,
  scheduleId: optional(isId),
  dueAt: isTime,
  intervalDays: isInterval,
  ease: between(MIN_EASE, 1e6),
  reps: isCount,
  lapses: isCount,
  state: state => CARD_STATES.includes(state),
  reviews: listOf(isReview),
});

const isDeck = shaped({
  id: isId,
  name: name => isText(name) && !deckNameProblem(name),
  frontLang: isLanguage,
  backLang: isLanguage,
  typeAnswer: flag => typeof flag === 'boolean',
  sourceCommunityId: optional(matches(/^[^\0\p{Cs}]{0,100}$/u)),
  createdAt: isTime,
  textId: isChangeId,
  cards: listOf(card => hasCardFields(card) && !cardProblem(card)),
});

const hasFields = shaped({createdAt: isTime, decks: listOf(isDeck)});

const areDistinct = records =>
  ['id', 'textId'].every(
    key => new Set(records.map(record => record[key])).size === records.length,
  );

/** (a backup's `data`) → whether every record of it is whole and valid. */
export const isSound = data =>
  hasFields(data) &&
  areDistinct(data.decks.flatMap(deck => [deck, ...deck.cards]));
