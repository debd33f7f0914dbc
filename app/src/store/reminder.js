import {AppState} from 'react-native';
import {create} from 'zustand';
import {inTurn} from '../services/inTurn';
import {PushService} from '../services/push';
import {changeSettings} from './profile';
import {useSession} from './session';
import {useSettings} from './settings';

/** How this device stands: 'off', 'scheduled', 'denied', 'unsupported' or 'failed'. */
export const useReminder = create(() => ({status: 'off'}));

const nextInTurn = inTurn();

const apply = async mayAsk => {
  const session = useSession.getState().status;
  const {reminderTime} = useSettings.getState();
  if (session === 'loading') {
    return useReminder.getState().status;
  }
  if (session === 'signedOut' || !reminderTime) {
    await PushService.cancel();
    return 'off';
  }
  if (mayAsk) {
    await PushService.register();
  }
  return PushService.schedule(reminderTime);
};

/** Makes the device's reminder match the account's. With `mayAsk`, asks for permission first. */
export const refreshReminder = (mayAsk = false) =>
  nextInTurn(async () =>
    useReminder.setState({status: await apply(mayAsk).catch(() => 'failed')}),
  );

/** ('HH:mm') The time is kept even without permission, for the account's other devices. */
export const turnOnReminder = async reminderTime => {
  const pushToken = await PushService.register();
  await changeSettings({reminderTime, pushToken});
};

useSession.subscribe(({status}, before) => {
  if (status !== before.status) {
    refreshReminder(before.status === 'signedOut');
  }
});
useSettings.subscribe(({reminderTime, uiLang}, before) => {
  if (reminderTime !== before.reminderTime || uiLang !== before.uiLang) {
    refreshReminder();
  }
});
// Permission or the time zone may have changed while the app was away.
AppState.addEventListener(
  'change',
  state => state === 'active' && refreshReminder(),
);
