import {addDays, endOfLocalDay} from '../time.js';

/** (ends: ascending ISO times, time: ISO) → the place of the first end that is not before it. */
export const placeAmong = (ends, time) => {
  let low = 0;
  let high = ends.length;
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (ends[middle] < time) {
      low = middle + 1;
    } else {
      high = middle;
    }
  }
  return low;
};

/** (now: Date, first: days from today, count) → the ISO ends of that many local days. */
export const dayEnds = (now, first, count) => {
  // Noon exists on every day, whereas a change of clocks can skip midnight.
  const noon = new Date(now).setHours(12);
  return Array.from({length: count}, (_, day) =>
    endOfLocalDay(addDays(noon, first + day)),
  );
};

/** (cards, now: Date, days) → how many are due on each local day. Today holds the overdue too. */
export const dailyLoad = (cards, now, days) => {
  const ends = dayEnds(now, 0, days);
  const load = ends.map(() => 0);
  const last = ends.at(-1);
  for (const {dueAt} of cards) {
    if (dueAt <= last) {
      load[placeAmong(ends, dueAt)] += 1;
    }
  }
  return load;
};
