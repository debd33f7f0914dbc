import {
  BACKUP_BYTES,
  readBackup,
  restoreBackup,
  restoredSize,
} from '@exam-prep/core/backup';
import {useState} from 'react';
import {useTask} from '../../components';
import {pickOwnFile} from '../../services/files';
import {newId} from '../../services/ids';
import {
  commit,
  getCollection,
  readHistory,
  useCollectionStore,
} from '../../store/collection';
import {syncNow} from '../../store/sync';

const FILE_LIMIT = {bytes: BACKUP_BYTES, code: 'backup_large'};

const actionFor = async backup =>
  restoreBackup(
    backup,
    await readHistory(),
    useCollectionStore.getState().device.state.skew,
  );

/** `pick` reads a backup and offers what it would add; `confirm` adds it; `outcome` is a string key. */
export const useRestore = () => {
  const [offer, setOffer] = useState(null);
  const [outcome, setOutcome] = useState(null);

  const pick = useTask(async () => {
    setOutcome(null);
    const file = await pickOwnFile(FILE_LIMIT);
    if (!file) {
      return;
    }
    const backup = readBackup(file.text);
    // What another device deleted or reviewed should be known before comparing.
    await syncNow();
    const action = await actionFor(backup);
    const collection = getCollection();
    const changes = action({collection, now: new Date(), newId});
    if (changes.length > 0) {
      setOffer({backup, size: restoredSize(collection, changes)});
    } else {
      setOutcome('backup.nothingMissing');
    }
  });
  const confirm = useTask(async () => {
    await commit(await actionFor(offer.backup));
    setOffer(null);
    setOutcome('backup.restored');
  });

  return {offer, outcome, pick, confirm, cancel: () => setOffer(null)};
};
