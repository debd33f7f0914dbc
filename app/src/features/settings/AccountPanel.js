import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Notice, Panel, Text, useTask} from '../../components';
import {deleteAccount, useSession} from '../../store/session';
import SignOutButton from './SignOutButton';

const AccountPanel = () => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const email = useSession(state => state.user?.email);
  const [asking, setAsking] = useState(false);
  const remove = useTask(deleteAccount);

  return (
    <Panel>
      <Text variant="heading">{t('account.title')}</Text>
      {email ? (
        <Text lang="en">{email}</Text>
      ) : (
        <Notice kind="warning" text={t('account.whyEmail')} />
      )}
      <Button
        kind="plain"
        icon="key"
        label={t(email ? 'account.changePassword' : 'account.addEmail')}
        onPress={() => navigation.navigate('Credentials')}
      />
      <SignOutButton />
      <Button
        kind="danger"
        icon="trash-2"
        label={t('account.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <Dialog
          danger
          title={t('account.deleteTitle')}
          text={t('account.deleteText')}
          confirmLabel={t('account.deleteForGood')}
          busy={remove.busy}
          onConfirm={remove.run}
          onCancel={() => setAsking(false)}>
          <Notice error={remove.error} />
        </Dialog>
      )}
    </Panel>
  );
};

export default AccountPanel;
