import dayjs from 'dayjs';
import {DAY_MS} from '../time.js';
import {dayEnds, placeAmong} from './load.js';

export const FORECAST_DAYS = 30;

const dayKey = time => dayjs(time).format('YYYY-MM-DD');
const NO_REVIEWS = {reviews: 0, tested: 0, remembered: 0};

/**
 * (reviews, now: Date) → {'YYYY-MM-DD': {reviews, tested, remembered}} for each local day with a
 * rating. Only a card that had waited a day or more tests the memory.
 */
export const tallyReviews = (reviews, now) => {
  const first = reviews.reduce(
    (earliest, {reviewedAt}) => (reviewedAt < earliest ? reviewedAt : earliest),
    now.toISOString(),
  );
  const daysBack = Math.ceil((now - Date.parse(first)) / DAY_MS) + 1;
  const ends = dayEnds(now, -daysBack, daysBack + 1);
  // Leaving out today's end counts a rating from a faster clock as today's.
  const earlierEnds = ends.slice(0, -1);
  const days = ends.map(() => ({...NO_REVIEWS}));
  for (const {reviewedAt, rating, prevInterval} of reviews) {
    const day = days[placeAmong(earlierEnds, reviewedAt)];
    day.reviews += 1;
    if (prevInterval >= 1) {
      day.tested += 1;
      day.remembered += Number(rating !== 'again');
    }
  }
  return Object.fromEntries(
    days.flatMap((day, place) =>
      day.reviews > 0 ? [[dayKey(ends[place]), day]] : [],
    ),
  );
};

/** (tally) → Map of each of its days → how many days in a row end there. */
const streaksOf = tally => {
  const streaks = new Map();
  for (const key of Object.keys(tally).sort()) {
    const before = dayKey(dayjs(`${key}T12:00`).subtract(1, 'day'));
    streaks.set(key, (streaks.get(before) ?? 0) + 1);
  }
  return streaks;
};

const shareOf = ({tested, remembered}) =>
  tested > 0 ? remembered / tested : null;

/**
 * (tally, now: Date, length: days, at least 2) → {days: [{end: ISO, reviews, share, streak}], oldest
 * first and ending today, reviews, share, streak, bestStreak}. A share is null with nothing tested.
 */
export const summarize = (tally, now, length) => {
  const streaks = streaksOf(tally);
  const days = dayEnds(now, 1 - length, length).map(end => {
    const key = dayKey(end);
    const day = tally[key] ?? NO_REVIEWS;
    return {...day, end, share: shareOf(day), streak: streaks.get(key) ?? 0};
  });
  const total = field => days.reduce((sum, day) => sum + day[field], 0);
  return {
    days,
    reviews: total('reviews'),
    share: shareOf({tested: total('tested'), remembered: total('remembered')}),
    // Today does not break a streak until it is over.
    streak: days.at(-1).streak || days.at(-2).streak,
    bestStreak: Math.max(0, ...streaks.values()),
  };
};
