import AsyncStorage from '@react-native-async-storage/async-storage';
import {act} from '@testing-library/react-native';
import {addDeck, openApp, press, screen, type} from '../../../testing';
import {syncNow} from '../../store/sync';

afterEach(() => act(syncNow));

const planSpread = async () => {
  await openApp();
  await addDeck(Array.from({length: 60}, (_, n) => [`mot ${n}`, 'word']));
  await act(syncNow);
  await press('Spread over several days');
  await type('Number of days, with today', '۳');
  await screen.findByText(/^20 today, then up to 20 a day/);
};

test('a pile is spread and brought back', async () => {
  await planSpread();
  await press('Spread the cards');
  await screen.findByText('20 new');
  await press('Undo the spread');
  expect(await screen.findByText('60 new')).toBeOnTheScreen();
});

test('a spread that cannot be stored moves nothing and offers no Undo', async () => {
  await planSpread();
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await press('Spread the cards');
  await screen.findByText(/This was not saved/);
  await press('Close');
  expect(screen.getByText('60 new')).toBeOnTheScreen();
  expect(screen.queryByText('Undo the spread')).toBeNull();
});
