import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button, Dialog, Notice, useTask} from '../../components';
import {sendBeforeSignOut, signOut} from '../../store/session';

const SignOutButton = () => {
  const {t} = useTranslation();
  const [unsent, setUnsent] = useState(0);
  const leave = useTask(signOut);
  const begin = useTask(async () => {
    const count = await sendBeforeSignOut();
    setUnsent(count);
    if (count === 0) {
      await signOut();
    }
  });
  return (
    <>
      <Button
        kind="plain"
        icon="log-out"
        label={t('account.signOut')}
        busy={begin.busy}
        onPress={begin.run}
      />
      <Notice error={begin.error} />
      {unsent > 0 && (
        <Dialog
          title={t('sync.unsent', {count: unsent})}
          text={t('account.unsentKept')}
          confirmLabel={t('account.signOutAnyway')}
          busy={leave.busy}
          onConfirm={leave.run}
          onCancel={() => setUnsent(0)}
        />
      )}
    </>
  );
};

export default SignOutButton;
