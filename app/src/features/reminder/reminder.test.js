import {act, waitFor} from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import {Linking} from 'react-native';
import {openApp, press, screen} from '../../../testing';
import {setAppState} from '../../../testing/appState';
import {request} from '../../services/api/request';
import {syncNow} from '../../store/sync';

// The phone's own state: what is scheduled, and what the learner has allowed.
const scheduled = new Map();
const allow = granted =>
  Notifications.getPermissionsAsync.mockResolvedValue({granted});

beforeEach(() => {
  allow(true);
  Notifications.scheduleNotificationAsync.mockImplementation(async reminder =>
    scheduled.set(reminder.identifier, reminder),
  );
  Notifications.cancelScheduledNotificationAsync.mockImplementation(async id =>
    scheduled.delete(id),
  );
});

afterEach(() => act(syncNow));

const expectScheduled = (...reminders) =>
  waitFor(() => expect([...scheduled.values()]).toMatchObject(reminders));

const turnOn = async () => {
  await openApp();
  await press('Settings');
  await press('Daily reminder', 'switch');
};

test('one daily reminder follows the account’s time and language', async () => {
  await turnOn();
  await expectScheduled({trigger: {type: 'daily', hour: 19, minute: 0}});
  await press('Increase: Hour');
  await expectScheduled({trigger: {hour: 20}});
  await act(syncNow);
  expect((await request('GET', '/me')).user).toMatchObject({
    reminderTime: '20:00',
    pushToken: null,
  });

  await request('PATCH', '/me', {body: {reminderTime: '06:45'}});
  await act(syncNow);
  await expectScheduled({trigger: {hour: 6, minute: 45}});
  await request('PATCH', '/me', {body: {uiLang: 'fr'}});
  await act(syncNow);
  await expectScheduled({content: {title: 'C’est l’heure de réviser'}});

  await press('Rappel quotidien', 'switch');
  await expectScheduled();
});

test('signing out cancels it, and signing in sets it again', async () => {
  await turnOn();
  await expectScheduled({trigger: {hour: 19}});
  await press('Sign out');
  await expectScheduled();
  await press('Continue with this device');
  await expectScheduled({trigger: {hour: 19}});
});

test('denied permission leads to the system’s settings, and is noticed once given', async () => {
  allow(false);
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await turnOn();
  await press('Allow notifications');
  await waitFor(() => expect(openSettings).toHaveBeenCalledTimes(1));
  await expectScheduled();

  allow(true);
  await setAppState('active');
  await expectScheduled({trigger: {hour: 19}});
  await waitFor(() =>
    expect(screen.queryByText(/Notifications are off/)).toBeNull(),
  );
});
