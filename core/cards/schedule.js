import {addDays} from '../time.js';

export const RATINGS = ['again', 'hard', 'good', 'easy'];
export const CARD_STATES = ['new', 'learning', 'review'];
export const MAX_INTERVAL_DAYS = 36_500;
export const MIN_EASE = 1.3;

const STARTING_EASE = 2.5;
const RELEARN_DAYS = 10 / (24 * 60);
const HARD_FACTOR = 1.2;
const EASY_FACTOR = 1.3;
const EASE_CHANGE = {again: -0.2, hard: 0, good: 0, easy: 0.15};

const nextInterval = ({intervalDays, ease}, rating) => {
  const learned = intervalDays >= 1;
  switch (rating) {
    case 'again':
      return RELEARN_DAYS;
    case 'hard':
      return learned
        ? intervalDays * HARD_FACTOR
        : Math.min(1, Math.max(intervalDays, RELEARN_DAYS) * HARD_FACTOR);
    case 'good':
      return learned ? intervalDays * ease : 1;
    case 'easy':
      return Math.max(intervalDays, 1) * ease * EASY_FACTOR;
    default:
      throw new RangeError(
        `Unknown rating "${rating}": use ${RATINGS.join(', ')}.`,
      );
  }
};

/** (dueAt: ISO) → the schedule of a card that has never been rated. */
export const newSchedule = dueAt => ({
  dueAt,
  intervalDays: 0,
  ease: STARTING_EASE,
  reps: 0,
  lapses: 0,
  state: 'new',
});

/** (card) → its {dueAt, intervalDays, ease, reps, lapses, state}. */
export const scheduleOf = ({
  dueAt,
  intervalDays,
  ease,
  reps,
  lapses,
  state,
}) => ({dueAt, intervalDays, ease, reps, lapses, state});

/** (card, rating, now: Date) → the next {dueAt: ISO, intervalDays, ease, reps, lapses, state}. */
export const schedule = (card, rating, now) => {
  const {
    intervalDays: before = 0,
    ease = STARTING_EASE,
    reps = 0,
    lapses = 0,
  } = card;
  const intervalDays = Math.min(
    MAX_INTERVAL_DAYS,
    nextInterval({intervalDays: before, ease}, rating),
  );
  return {
    dueAt: addDays(now, intervalDays).toISOString(),
    intervalDays,
    ease: Math.max(
      MIN_EASE,
      Math.round((ease + EASE_CHANGE[rating]) * 100) / 100,
    ),
    reps: reps + 1,
    lapses: rating === 'again' ? lapses + 1 : lapses,
    state: intervalDays < 1 ? 'learning' : 'review',
  };
};
