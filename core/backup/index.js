export {readBackup, writeBackup} from './file.js';
export {reviewsByCard} from './history.js';
export {restoreBackup, restoredSize} from './restore.js';
export {BACKUP_BYTES} from './format.js';
