export const STATUSES = ['published', 'draft', 'archived'];

export const EDITOR_LIMITS = {
  recordBytes: 2_000_000,
  mediaBytes: 10_000_000,
  pairFileBytes: 10_000_000,
  pairs: 50_000,
};
