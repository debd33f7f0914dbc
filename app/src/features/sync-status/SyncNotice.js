import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useCollectionStore} from '../../store/collection';
import {useSyncStatus} from './useSyncStatus';

/** Shows only when the learner should know something. */
const SyncNotice = () => {
  const {t} = useTranslation();
  const {isTrouble, ...status} = useSyncStatus();
  const refused = useCollectionStore(state => state.refused.length);
  return (
    <>
      {isTrouble && <Notice {...status} />}
      {refused > 0 && <Notice kind="warning" text={t('sync.refusedSee')} />}
    </>
  );
};

export default SyncNotice;
