import {useTranslation} from 'react-i18next';
import {ListRow, Screen, Text} from '../../components';
import {EditorRow} from '../editor';
import {Preferences} from '../onboarding';
import {ReminderPanel} from '../reminder';
import {SyncPanel} from '../sync-status';
import AccountPanel from './AccountPanel';
import AiPanel from './AiPanel';

const SettingsScreen = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('settings.title')}>
      <EditorRow />
      <Preferences />
      <ReminderPanel />
      <SyncPanel />
      <ListRow
        icon="archive"
        title={t('settings.backup')}
        onPress={() => navigation.navigate('Backup')}
      />
      <AiPanel />
      <AccountPanel />
      <ListRow
        icon="info"
        title={t('settings.credits')}
        onPress={() => navigation.navigate('Credits')}
      />
      <Text variant="small" tone="muted">
        {t('settings.independence')}
      </Text>
    </Screen>
  );
};

export default SettingsScreen;
