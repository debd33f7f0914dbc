import {toIso} from '../time.js';

// A smaller gap between two clocks is taken for time on the network.
const TOLERANCE_MS = 5000;

const beyondTolerance = gap => (Math.abs(gap) > TOLERANCE_MS ? gap : 0);

/** (deviceNow, serverNow: ms) → ms by which the device's clock is ahead, or 0. */
export const clockSkew = (deviceNow, serverNow) =>
  beyondTolerance(deviceNow - serverNow);

/**
 * (sentAt: ISO, now: ms) → the {skew, now} of a batch that arrives now. The network only makes a
 * clock seem behind, so one that is ahead is corrected however little.
 */
export const batchClock = (sentAt, now) => {
  const gap = Date.parse(sentAt) - now;
  return {now, skew: gap > 0 ? gap : beyondTolerance(gap)};
};

/**
 * Places an act in the server's time: corrected for skew, never in the future, and after the
 * version that it was made on.
 * (actedAt: ISO, {skew, now}: ms, baseOrder: ms) → {at: ISO, order: ms, clockShift: ms}
 */
export const placeAct = (actedAt, {skew, now}, baseOrder = 0) => {
  const claimed = Date.parse(actedAt);
  const order = Math.max(
    Math.min(claimed - skew, now),
    Math.floor(baseOrder) + 1,
  );
  const at = Math.min(order, now);
  return {at: toIso(at), order, clockShift: beyondTolerance(claimed - at)};
};

/** (baseOrder) → an order after it, yet before that of any act which `placeAct` puts after it. */
export const justAfter = (baseOrder = 0) => baseOrder + 1 / 1024;

/** (a, b: {order, id}) → whether `a` is the later write. */
export const isLater = (a, b) =>
  a.order > b.order || (a.order === b.order && a.id > b.id);

/**
 * (card, skew: ms) → the card as a device with that skew should see it. The server takes a wrong
 * clock's error out of `dueAt`; a device that still has the error puts it back, or every card
 * that it rated would return at once.
 */
export const onDeviceClock = (card, skew) => {
  if (card.clockShift * skew <= 0) {
    return card;
  }
  const shift =
    Math.abs(card.clockShift) - Math.abs(skew) < TOLERANCE_MS
      ? card.clockShift
      : skew;
  return {...card, dueAt: toIso(Date.parse(card.dueAt) + shift)};
};
