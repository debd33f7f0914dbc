// Stand-ins for native code. A test that needs more of one mocks it again itself.

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-crypto', () => ({
  randomUUID: require('node:crypto').randomUUID,
}));

jest.mock('expo-font', () => ({
  useFonts: () => [true],
  isLoaded: () => true,
  loadAsync: async () => {},
}));

jest.mock('expo-localization', () => ({
  getLocales: () => [{languageCode: 'en'}],
}));

jest.mock('expo-haptics', () => ({selectionAsync: jest.fn(async () => {})}));

jest.mock('expo-keep-awake', () => ({
  useKeepAwake: jest.fn(),
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    getItemAsync: async key => values.get(key) ?? null,
    setItemAsync: async (key, value) => values.set(key, value),
    deleteItemAsync: async key => values.delete(key),
  };
});

jest.mock('expo-speech', () => ({
  maxSpeechInputLength: 4000,
  getAvailableVoicesAsync: jest.fn(async () => [
    {language: 'en-CA'},
    {language: 'fr-CA'},
  ]),
  speak: jest.fn((text, {onDone}) => setTimeout(onDone, 10)),
  stop: jest.fn(async () => {}),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: {DEFAULT: 5},
  SchedulableTriggerInputTypes: {DAILY: 'daily'},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => ({
    granted: true,
    canAskAgain: true,
  })),
  requestPermissionsAsync: jest.fn(async () => ({
    granted: true,
    canAskAgain: true,
  })),
  scheduleNotificationAsync: jest.fn(async () => 'reminder'),
  cancelScheduledNotificationAsync: jest.fn(async () => {}),
  cancelAllScheduledNotificationsAsync: jest.fn(async () => {}),
}));

jest.mock('expo-av', () => {
  const resolving = (...names) =>
    Object.fromEntries(names.map(name => [name, jest.fn(async () => ({}))]));
  return {
    Audio: {
      ...resolving('setAudioModeAsync'),
      RecordingOptionsPresets: {HIGH_QUALITY: {android: {}, ios: {}, web: {}}},
      requestPermissionsAsync: jest.fn(async () => ({granted: true})),
      Sound: {
        createAsync: jest.fn(async (source, status, onStatus) => {
          setTimeout(
            () => onStatus?.({isLoaded: true, didJustFinish: true}),
            10,
          );
          return {
            sound: resolving('playAsync', 'stopAsync', 'unloadAsync'),
            status: {isLoaded: true},
          };
        }),
      },
      Recording: {
        createAsync: jest.fn(async () => ({
          recording: {
            ...resolving('stopAndUnloadAsync'),
            getURI: () => 'file:///recording.m4a',
          },
        })),
      },
    },
  };
});
