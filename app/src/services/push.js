import {clockParts} from '@exam-prep/core/habits';
import * as Notifications from 'expo-notifications';
import {Platform} from 'react-native';
import i18n from './i18n';

// Names both the notification, so that a new one replaces the old, and Android's channel.
const REMINDER = 'daily-reminder';

const nameChannel = () =>
  Platform.OS === 'android' &&
  Notifications.setNotificationChannelAsync(REMINDER, {
    name: i18n.t('reminder.title'),
    importance: Notifications.AndroidImportance.DEFAULT,
  });

/** The daily reminder, scheduled on the device. No push vendor is involved. */
export const PushService = {
  /** Asks for permission. () → the push token, which is always null here. */
  async register() {
    // Android 13 shows its question only once a channel exists.
    await nameChannel();
    await Notifications.requestPermissionsAsync({
      ios: {allowAlert: true, allowSound: true},
    });
    return null;
  },

  /** ('HH:mm', local) → 'scheduled' | 'denied' | 'unsupported' */
  async schedule(time) {
    if (!(await Notifications.getPermissionsAsync()).granted) {
      return 'denied';
    }
    await nameChannel();
    await Notifications.scheduleNotificationAsync({
      identifier: REMINDER,
      content: {
        title: i18n.t('reminder.heading'),
        body: i18n.t('reminder.body'),
        sound: true,
      },
      trigger: {
        type: Notifications.SchedulableTriggerInputTypes.DAILY,
        channelId: REMINDER,
        ...clockParts(time),
      },
    });
    return 'scheduled';
  },

  cancel: () => Notifications.cancelScheduledNotificationAsync(REMINDER),
};
