import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button, Notice, Panel, Screen, Text, useTask} from '../../components';
import {setCredentials} from '../../store/profile';
import {useSession} from '../../store/session';
import {showToast} from '../../store/toast';
import EmailField from './EmailField';
import PasswordField from './PasswordField';

const CredentialsScreen = ({navigation}) => {
  const {t} = useTranslation();
  const [hasEmail] = useState(() => Boolean(useSession.getState().user.email));
  const {control, handleSubmit} = useForm({
    defaultValues: {email: '', currentPassword: '', password: ''},
  });
  const save = useTask(async fields => {
    await setCredentials(fields);
    showToast(t('common.saved'));
    navigation.goBack();
  });
  const submit = handleSubmit(save.run);

  return (
    <Screen
      title={t(hasEmail ? 'account.changePassword' : 'account.addEmail')}
      footer={
        <Button label={t('common.save')} busy={save.busy} onPress={submit} />
      }>
      <Text tone="muted">
        {t(hasEmail ? 'account.changePasswordEffect' : 'account.whyEmail')}
      </Text>
      <Panel>
        {hasEmail ? (
          <PasswordField
            control={control}
            name="currentPassword"
            label={t('account.currentPassword')}
          />
        ) : (
          <EmailField control={control} />
        )}
        <PasswordField
          isNew
          control={control}
          label={t('account.newPassword')}
          onSubmitEditing={submit}
        />
        <Notice error={save.error} />
      </Panel>
    </Screen>
  );
};

export default CredentialsScreen;
