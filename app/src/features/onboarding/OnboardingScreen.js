import {useTranslation} from 'react-i18next';
import {Brand, Button, Screen, Text} from '../../components';
import {finishOnboarding} from '../../store/session';
import {showError} from '../../store/toast';
import Preferences from './Preferences';

const OnboardingScreen = ({navigation}) => {
  const {t} = useTranslation();
  const next = () =>
    finishOnboarding().then(
      () => navigation.navigate('SignIn', {mode: 'signUp'}),
      showError,
    );
  return (
    <Screen
      back={false}
      title={<Brand />}
      footer={<Button label={t('common.continue')} onPress={next} />}>
      <Text variant="title">{t('onboarding.title')}</Text>
      <Preferences isFirstTime />
      <Text variant="small" tone="muted">
        {t('settings.independence')}
      </Text>
    </Screen>
  );
};

export default OnboardingScreen;
