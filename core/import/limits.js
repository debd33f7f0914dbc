export const IMPORT_LIMITS = {bytes: 10 * 1024 * 1024, rows: 50_000};

// Blank lines and those inside a cell are no rows, but a file with this many is refused unread.
export const MAX_LINES = 10 * IMPORT_LIMITS.rows;
