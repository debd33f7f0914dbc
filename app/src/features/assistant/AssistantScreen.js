import {useIsFocused} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {EmptyState, Screen} from '../../components';
import {useSession} from '../../store/session';
import {useOnline} from '../../store/sync';
import {ConsentSheet} from '../ai-consent';
import ChatScreen from './ChatScreen';

/** The chat, once the learner has agreed. Before that it sends nothing. */
const AssistantScreen = ({navigation}) => {
  const {t} = useTranslation();
  const hasConsented = useSession(state => Boolean(state.user?.aiConsentAt));
  const isFocused = useIsFocused();
  const online = useOnline();

  if (hasConsented) {
    return <ChatScreen />;
  }
  return (
    <Screen title={t('tabs.assistant')}>
      {online ? (
        isFocused && (
          <ConsentSheet onDeclined={() => navigation.navigate('Home')} />
        )
      ) : (
        <EmptyState
          icon="wifi-off"
          title={t('common.offline')}
          text={t('common.needsConnection')}
        />
      )}
    </Screen>
  );
};

export default AssistantScreen;
