import {useTranslation} from 'react-i18next';
import {Loading, Screen} from '../../components';
import {useDownloading} from '../../store/sync';
import {useCollection} from '../../store/useCollection';
import CsvPanel from './CsvPanel';
import RestorePanel from './RestorePanel';
import SavePanel from './SavePanel';

const BackupScreen = () => {
  const {t} = useTranslation();
  const downloading = useDownloading();
  const cardCount = useCollection(collection => collection.cardCount());
  return (
    <Screen title={t('settings.backup')}>
      {downloading ? (
        <Loading />
      ) : (
        <>
          <SavePanel cardCount={cardCount} />
          <RestorePanel />
          {cardCount > 0 && <CsvPanel />}
        </>
      )}
    </Screen>
  );
};

export default BackupScreen;
