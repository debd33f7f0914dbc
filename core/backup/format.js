export const BACKUP_FORMAT = 'language-exam-prep-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_BYTES = 250 * 1024 * 1024;
