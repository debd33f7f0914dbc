import * as Speech from 'expo-speech';
import {speak, stopSpeaking} from './speech';

const withVoices = (...voices) =>
  Speech.getAvailableVoicesAsync.mockResolvedValueOnce(voices);

beforeEach(() => Speech.speak.mockClear());

test('a paragraph past Android’s limit is read whole, in pieces', async () => {
  const paragraph = 'Il pleut sur Québec. '.repeat(500);
  expect(await speak(paragraph, 'fr')).toBe('done');
  const pieces = Speech.speak.mock.calls.map(([piece]) => piece);
  expect(pieces.join('')).toBe(paragraph);
  expect(pieces.map(piece => piece.length)).toEqual([3990, 3990, 2520]);
});

test('stopping ends a long text for good', async () => {
  Speech.speak.mockImplementationOnce((piece, {onDone}) => {
    stopSpeaking();
    onDone();
  });
  expect(await speak('Il pleut. '.repeat(900), 'fr')).toBe('stopped');
  await speak('bread', 'en');
  expect(Speech.speak).toHaveBeenCalledTimes(2);
});

test('a voice that works offline is chosen before a Canadian one that does not', async () => {
  withVoices(
    {language: 'fr-CA', identifier: 'far', localService: false},
    {language: 'fr_FR', identifier: 'near', localService: true},
  );
  await speak('pain', 'fr', {rate: 0.8});
  expect(Speech.speak.mock.lastCall[1]).toMatchObject({
    language: 'fr-FR',
    voice: 'near',
    rate: 0.8,
  });
});

test('a language with no voice is never read in another', async () => {
  expect(await speak('نان', 'fa')).toBe('no_voice');
  expect(Speech.speak).not.toHaveBeenCalled();
  withVoices({language: 'iw-IL'});
  expect(await speak('לחם', 'he')).toBe('done');
});

test('an engine that never starts counts as no voice', async () => {
  withVoices();
  Speech.speak.mockImplementationOnce(() => {});
  expect(await speak('pain', 'fr')).toBe('no_voice');
});
