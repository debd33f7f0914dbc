import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import {Button, Notice} from '../../components';
import {refreshReminder, useReminder} from '../../store/reminder';
import {showError} from '../../store/toast';

// The system may still be willing to ask. If it is not, only its settings can help.
const allow = async () => {
  await refreshReminder(true);
  if (useReminder.getState().status === 'denied') {
    await Linking.openSettings().catch(showError);
  }
};

/** Says why this device will not remind, and what to do about it. */
const ReminderTrouble = () => {
  const {t} = useTranslation();
  const status = useReminder(state => state.status);
  switch (status) {
    case 'unsupported':
      return <Notice text={t('reminder.unsupported')} />;
    case 'denied':
    case 'failed':
      return (
        <Notice kind="warning" text={t(`reminder.${status}`)}>
          <Button
            kind="plain"
            label={t(status === 'denied' ? 'reminder.allow' : 'common.retry')}
            onPress={allow}
          />
        </Notice>
      );
    default:
      return null;
  }
};

export default ReminderTrouble;
