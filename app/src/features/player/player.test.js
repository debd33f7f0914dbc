import {actions} from '@exam-prep/core/sync';
import {act, waitFor} from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import * as Speech from 'expo-speech';
import {readFileSync} from 'node:fs';
import {addDeck, openApp, openTab, press, screen} from '../../../testing';
import {setAppState} from '../../../testing/appState';
import {request} from '../../services/api/request';
import {commit, getCollection} from '../../store/collection';
import {syncNow} from '../../store/sync';

// Null, as on iOS and in Expo Go, until a test installs a stand-in for the Kotlin module.
let mockOverlay = null;
jest.mock('../../services/overlayModule', () => ({
  get overlayModule() {
    return mockOverlay;
  },
}));

const installOverlay = isAllowed => {
  const listeners = new Map();
  mockOverlay = {
    sleeping: [],
    open: jest.fn(async () => isAllowed),
    update: jest.fn(),
    close: jest.fn(),
    openSetting: jest.fn(async () => {}),
    sleep: ms => new Promise(wake => mockOverlay.sleeping.push({ms, wake})),
    addListener: (name, listener) => {
      listeners.set(name, listener);
      return {remove: () => listeners.delete(name)};
    },
    emit: name => act(async () => listeners.get(name)()),
  };
};

const said = () =>
  Speech.speak.mock.calls.map(([text, {language}]) => `${language} ${text}`);

/** Waits until the voice is on `words`, and lets it finish. */
const hear = async words => {
  await waitFor(() => expect(said().at(-1)).toBe(words));
  await act(async () => Speech.speak.mock.lastCall[1].onDone());
};

const openPlayer = async () => {
  await openApp();
  await addDeck([
    ['pain', 'bread'],
    ['eau', 'water'],
    ['lait', 'milk'],
  ]);
  await openTab('Study');
  await press(/^French/);
  await press('Auto-Review');
  await screen.findByText('Card 1 of 3');
};

beforeEach(async () => {
  mockOverlay = null;
  Speech.speak.mockReset();
  await setAppState('active');
});
afterEach(() => act(syncNow));

test('it reads each side in its language, stays awake, and pauses when the app is left', async () => {
  await openPlayer();
  await press('Play');
  await hear('fr-CA pain');
  await hear('en-CA bread');
  await screen.findByText('Card 2 of 3');
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();

  await setAppState('background');
  await screen.findByText('Resume');
  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalled();
  await act(syncNow);
  expect((await request('GET', '/shadow-sessions')).sessions).toMatchObject([
    {mode: 'auto', cardIndex: 1},
  ]);
});

test('a run follows cards that are deleted while it plays', async () => {
  const remove = front => {
    const card = getCollection()
      .cards()
      .find(each => each.front === front);
    return act(() => commit(actions.deleteCards([card.id])));
  };
  await openPlayer();
  await press('Next card');
  await press('Resume');
  await remove('pain');
  await screen.findByText('Card 1 of 2');
  await remove('eau');
  await hear('fr-CA lait');
  expect(said()).toEqual(['fr-CA eau', 'fr-CA lait', 'en-CA milk']);
  await remove('lait');
  expect(await screen.findByText('No cards yet')).toBeOnTheScreen();
});

test('without the module, the floating card plays inside the app and says why', async () => {
  await openPlayer();
  await press('Floating card');
  await screen.findByText(/over other apps, so (it|the card) plays here/);
  await hear('fr-CA pain');
});

test('without permission, the button explains and opens the setting', async () => {
  installOverlay(false);
  await openPlayer();
  await press('Floating card');
  await screen.findByText(/Display over other apps/);
  await press('Open the setting');
  expect(mockOverlay.openSetting).toHaveBeenCalledTimes(1);

  await setAppState('active');
  expect(mockOverlay.open).toHaveBeenCalledTimes(1);
  expect(said()).toEqual([]);
});

test('over other apps, the card runs on the module’s clock and obeys its buttons', async () => {
  installOverlay(true);
  const face = () => mockOverlay.update.mock.lastCall[0];
  await openPlayer();
  expect(mockOverlay.open).not.toHaveBeenCalled();
  await press('Floating card');
  await hear('fr-CA pain');
  await setAppState('background');
  await hear('en-CA bread');
  expect(face()).toMatchObject({word: 'pain', meaning: 'bread'});

  const gap = mockOverlay.sleeping.at(-1);
  expect(gap.ms).toBeGreaterThan(1000);
  await act(async () => gap.wake());
  expect(face()).toMatchObject({word: 'eau', toggleLabel: 'Pause'});
  await mockOverlay.emit('onToggle');
  expect(face()).toMatchObject({isPlaying: false, toggleLabel: 'Resume'});
  await mockOverlay.emit('onToggle');
  expect(face().isPlaying).toBe(true);

  await mockOverlay.emit('onClose');
  await screen.findByText('Resume');
  expect(screen.getByText('Floating card')).toBeOnTheScreen();
});

/** (Kotlin file, pattern) → what each match captures. */
const namesIn = (file, pattern) => {
  const path = `${__dirname}/../../../modules/floating-card/android/src/main/java/app/languageexamprep/floatingcard/${file}.kt`;
  const matches = readFileSync(path, 'utf8').matchAll(pattern);
  return [...matches].map(([, name]) => name);
};

test('the Kotlin module has the functions, events and fields that the app uses', async () => {
  installOverlay(true);
  const addListener = jest.spyOn(mockOverlay, 'addListener');
  await openPlayer();
  await press('Floating card');
  await hear('fr-CA pain');
  const [face] = mockOverlay.open.mock.lastCall;
  expect(namesIn('CardFace', /@Field var (\w+)/g)).toEqual(Object.keys(face));
  expect(namesIn('FloatingCardModule', /AsyncFunction\S*?"(\w+)"/g)).toEqual([
    'open',
    'update',
    'close',
    'openSetting',
    'sleep',
  ]);
  expect(namesIn('FloatingCardModule', /sendEvent\("(\w+)"/g)).toEqual(
    addListener.mock.calls.map(([name]) => name),
  );
  // Android's Color.parseColor throws on CSS's other spellings.
  for (const color of ['panel', 'text', 'muted', 'action', 'onAccent']) {
    expect(face[color]).toMatch(/^#[0-9a-f]{6}$/i);
  }
});
