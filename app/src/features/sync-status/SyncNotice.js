import {useTranslation} from 'react-i18next';
import {Notice} from '../../components';
import {useCollectionStore} from '../../store/collection';
import {hasFailed, useSync} from '../../store/sync';
import SyncStatus from './SyncStatus';

/** Shows only when the learner should know something. */
const SyncNotice = () => {
  const {t} = useTranslation();
  const isTrouble = useSync(state => !state.online || hasFailed(state));
  const refused = useCollectionStore(state => state.refused.length);
  return (
    <>
      {isTrouble && <SyncStatus />}
      {refused > 0 && <Notice kind="warning" text={t('sync.refusedSee')} />}
    </>
  );
};

export default SyncNotice;
