import dayjs from 'dayjs';
import {useTask} from '../../components';
import {saveTextFile} from '../../services/files';
import {syncNow, useSync} from '../../store/sync';

const MEDIA_TYPES = {csv: 'text/csv', json: 'application/json'};

/** A dated name that every file system and file URL accepts. */
const fileName = (title, extension) => {
  const words = title.match(/[\p{L}\p{M}\p{N}]+/gu) ?? [];
  return `${[...words, dayjs().format('YYYY-MM-DD')].join('-')}.${extension}`;
};

/** (title, 'csv' | 'json', write() → text) → the task that saves that file. */
export const useExport = (title, extension, write) =>
  useTask(async () => {
    const {syncing, error} = useSync.getState();
    // A file written during a download would lack the rest of it.
    if (syncing && !error) {
      await syncNow();
    }
    await saveTextFile(
      fileName(title, extension),
      MEDIA_TYPES[extension],
      await write(),
    );
  });
