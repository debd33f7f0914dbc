import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {
  Brand,
  Button,
  IconButton,
  Notice,
  Panel,
  Screen,
  Text,
  useTask,
} from '../../components';
import {
  continueWithDevice,
  logIn,
  signUp,
  useSession,
} from '../../store/session';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const SignInScreen = ({navigation, route}) => {
  const {t} = useTranslation();
  const expired = useSession(state => state.expired);
  const [isNew, setIsNew] = useState(route.params?.mode === 'signUp');
  const {control, handleSubmit, setFocus} = useForm({
    defaultValues: {email: '', password: ''},
  });
  const withEmail = useTask(isNew ? signUp : logIn);
  const withDevice = useTask(continueWithDevice);
  const submit = handleSubmit(withEmail.run);

  return (
    <Screen
      back={false}
      title={<Brand />}
      actions={
        <IconButton
          icon="globe"
          label={t('signIn.preferences')}
          onPress={() => navigation.popTo('Onboarding')}
        />
      }>
      <Text variant="title">
        {t(isNew ? 'signIn.createTitle' : 'signIn.title')}
      </Text>
      {expired && <Notice text={t('signIn.expired')} />}
      <Panel>
        <EmailField
          control={control}
          onSubmitEditing={() => setFocus('password')}
        />
        <PasswordField
          control={control}
          isNew={isNew}
          onSubmitEditing={submit}
        />
        <Notice error={withEmail.error} />
        <Button
          label={t(isNew ? 'signIn.create' : 'signIn.submit')}
          busy={withEmail.busy}
          onPress={submit}
        />
        <Button
          kind="quiet"
          label={t(isNew ? 'signIn.haveAccount' : 'signIn.needAccount')}
          onPress={() => setIsNew(!isNew)}
        />
      </Panel>
      <Button
        kind="second"
        icon="smartphone"
        label={t('signIn.device')}
        busy={withDevice.busy}
        onPress={withDevice.run}
      />
      <Notice error={withDevice.error} />
      <Text center variant="small" tone="muted">
        {t('signIn.deviceHint')}
      </Text>
    </Screen>
  );
};

export default SignInScreen;
