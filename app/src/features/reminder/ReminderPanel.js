import {
  DEFAULT_REMINDER_TIME,
  clockParts,
  clockTime,
} from '@exam-prep/core/habits';
import {useTranslation} from 'react-i18next';
import {Panel, Stepper, Toggle} from '../../components';
import {formatDate} from '../../services/format';
import {changeSettings} from '../../store/profile';
import {turnOnReminder} from '../../store/reminder';
import {useSettings} from '../../store/settings';
import {showError} from '../../store/toast';
import ReminderTrouble from './ReminderTrouble';

const setTime = reminderTime => changeSettings({reminderTime}).catch(showError);

const switchReminder = on =>
  on ? turnOnReminder(DEFAULT_REMINDER_TIME).catch(showError) : setTime(null);

const ReminderPanel = () => {
  const {t} = useTranslation();
  const time = useSettings(state => state.reminderTime);
  const parts = time && clockParts(time);
  const stepper = part => ({
    label: t(`reminder.${part}`),
    min: 0,
    value: parts[part],
    onChange: value => setTime(clockTime({...parts, [part]: value})),
  });

  return (
    <Panel>
      <Toggle
        label={t('reminder.title')}
        hint={
          time &&
          t('reminder.at', {
            // A fixed day, on which no clock skips an hour.
            time: formatDate(`2001-01-01T${time}`, 'time'),
          })
        }
        value={Boolean(time)}
        onChange={switchReminder}
      />
      {time && (
        <>
          <Stepper max={23} {...stepper('hour')} />
          <Stepper max={55} step={5} {...stepper('minute')} />
          <ReminderTrouble />
        </>
      )}
    </Panel>
  );
};

export default ReminderPanel;
