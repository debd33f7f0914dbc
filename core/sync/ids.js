/**
 * (now: Date, a random UUID) → a version 7 UUID, which starts with the time. The server then adds
 * a batch of reviews to the end of its index, and not to a different page each.
 */
export const timeOrderedId = (now, random) => {
  const time = Math.max(0, now.getTime()).toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${random.slice(15)}`;
};
