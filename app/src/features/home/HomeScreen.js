import {useTranslation} from 'react-i18next';
import {Brand, IconButton, ListRow, Screen} from '../../components';
import {colors} from '../../config/theme';
import {useSession} from '../../store/session';
import {useCollection} from '../../store/useCollection';
import {DuePanel} from '../due';
import {LevelRow, UnfinishedRows} from '../exams';
import {SyncNotice} from '../sync-status';
import ContinueRow from './ContinueRow';
import NothingDue from './NothingDue';

const HomeScreen = ({navigation}) => {
  const {t} = useTranslation();
  const hasEmail = useSession(state => Boolean(state.user?.email));
  const hasCards = useCollection(collection => collection.cardCount() > 0);
  const open = route => () => navigation.navigate(route);

  return (
    <Screen
      title={<Brand />}
      actions={
        <IconButton
          icon="settings"
          label={t('settings.title')}
          onPress={open('Settings')}
        />
      }>
      <DuePanel main>
        <NothingDue />
      </DuePanel>
      <SyncNotice />
      <UnfinishedRows />
      <ContinueRow />
      <LevelRow />
      <ListRow
        icon="message-circle"
        accent={colors.cyan}
        title={t('home.assistant')}
        onPress={open('Assistant')}
      />
      {hasCards && !hasEmail && (
        <ListRow
          icon="shield"
          accent={colors.coral}
          title={t('account.addEmail')}
          detail={t('account.whyEmail')}
          onPress={open('Credentials')}
        />
      )}
    </Screen>
  );
};

export default HomeScreen;
