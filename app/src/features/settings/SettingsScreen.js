import {useTranslation} from 'react-i18next';
import {ListRow, Screen, Text} from '../../components';
import {Preferences} from '../onboarding';
import {SyncPanel} from '../sync-status';
import AccountPanel from './AccountPanel';
import AiPanel from './AiPanel';

const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <Preferences />
      <SyncPanel />
      <ListRow
        icon="archive"
        title={t('settings.backup')}
        onPress={() => navigation.navigate('Backup')}
      />
      <AiPanel />
      <AccountPanel />
      <Text variant="small" tone="muted">
        {t('settings.independence')}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
