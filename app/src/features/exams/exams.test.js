import {act, fireEvent} from '@testing-library/react-native';
import {Audio} from 'expo-av';
import {AppState, Linking} from 'react-native';
import {openApp, openTab, press, screen, type} from '../../../testing';
import {request} from '../../services/api/request';
import {attemptFiles} from '../../services/attemptFiles';

jest.mock('../../services/attemptFiles', () => ({
  attemptFiles: {
    download: jest.fn(async () => {}),
    sizeOf: jest.fn(() => 9000),
    keep: jest.fn(async () => {}),
    address: async (id, name) => `file:///attempts/${id}/${name}`,
    formPart: async () => new Blob([], {type: 'audio/mp4'}),
    prune: async () => {},
  },
}));

const start = async (section, part) => {
  await openApp();
  await openTab('Exams');
  await press(section);
  await press(part);
  await press('Start');
};

test("Listening plays the device's copy, then asks and scores", async () => {
  await start(/^Listening/, /^Part 4/);
  for (const option of await screen.findAllByRole('radio', {name: /^A, /})) {
    fireEvent.press(option);
  }
  const [id, name] = attemptFiles.download.mock.calls[0];
  expect(Audio.Sound.createAsync.mock.calls.map(([{uri}]) => uri)).toEqual([
    `file:///attempts/${id}/${name}`,
  ]);
  await press('Submit');
  await screen.findByTestId('overall-score');
  const {attempt} = await request('GET', `/attempts/${id}`);
  expect(Object.values(attempt.answers)).toEqual([0, 0, 0, 0, 0]);
});

test('Writing counts words, and says when no AI is set up', async () => {
  await start(/^Writing/, /^Task 1/);
  await type('Your answer', 'Dear Sam, hello.\0');
  await screen.findByText('3 words (aim for 150–200)');
  await press('Submit');
  await press('Go on');
  await screen.findByText(/Your answer is kept for scoring later/);
  expect(screen.queryByTestId('overall-score')).toBeNull();
});

test('a denied microphone opens Settings, and an empty recording is reported', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  Audio.requestPermissionsAsync.mockResolvedValue({granted: false});
  await start(/^Speaking/, /^Task 1/);
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  Audio.requestPermissionsAsync.mockResolvedValue({granted: true});
  await press('Retry');
  await press('Start speaking');
  await press('Stop recording');
  await screen.findByText('Play your answer');
  expect(attemptFiles.keep.mock.calls[0][2]).toBe('file:///recording.m4a');
  await press('Submit');
  await screen.findByText(/This recording was empty/);
});

test('a take is kept when the app goes to the background, and an empty one is taken again', async () => {
  const listen = jest.spyOn(AppState, 'addEventListener');
  await start(/^Speaking/, /^Task 1/);
  attemptFiles.sizeOf.mockReturnValueOnce(0);
  await press('Start speaking');
  await press('Stop recording');
  await screen.findByText(/^Your answer could not be kept/);

  await press('Record again');
  await screen.findByText('Stop recording');
  act(() => {
    listen.mock.lastCall[1]('background');
  });
  await screen.findByText(/^Part of your answer was kept/);
});
