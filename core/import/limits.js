export const IMPORT_LIMITS = {bytes: 10 * 1024 * 1024, rows: 50_000};
