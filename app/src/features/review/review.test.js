import AsyncStorage from '@react-native-async-storage/async-storage';
import {act} from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import * as Speech from 'expo-speech';
import {
  fireGestureHandler,
  getByGestureTestId,
} from 'react-native-gesture-handler/jest-utils';
import {addDeck, openApp, press, screen} from '../../../testing';
import {request} from '../../services/api/request';
import {syncNow} from '../../store/sync';

const startReview = async () => {
  await openApp();
  await addDeck([
    ['pain', 'bread', 'Du pain frais.'],
    ['eau', 'water'],
  ]);
  await press('Review');
  await screen.findByText('pain');
};

test('cards are read aloud, rated, undone and synced', async () => {
  await startReview();
  expect(screen.queryByText('bread')).toBeNull();
  await press('Read the word aloud');
  await press('Show answer');
  await press('Read the meaning aloud');
  expect(screen.getByText('Du pain frais.')).toBeOnTheScreen();

  await press('Good, 1 day');
  await press('Show answer');
  await press('Again, 10 min');
  await screen.findByText('Round complete');
  await press('Undo last rating');
  await press('Show answer');
  await press('Easy, 3.3 days');
  await screen.findByText('All done for today');

  expect(
    Speech.speak.mock.calls.map(([text, {language}]) => [text, language]),
  ).toEqual([
    ['pain', 'fr-CA'],
    ['bread', 'en-CA'],
  ]);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(3);
  await act(syncNow);
  const {reviews} = await request('GET', '/changes');
  expect(reviews.map(review => review.rating)).toEqual(['good', 'easy']);
});

test('a swipe rates the revealed card', async () => {
  await startReview();
  await press('Show answer');
  await screen.findByRole('button', {name: 'Good, 1 day', disabled: false});
  await act(async () =>
    fireGestureHandler(getByGestureTestId('swipe'), [
      {translationX: 0},
      {translationX: 150},
    ]),
  );
  await screen.findByText('eau');
  await act(syncNow);
  expect((await request('GET', '/changes')).reviews).toMatchObject([
    {rating: 'good'},
  ]);
});

test('a rating that cannot be stored is shown as failed, and the card stays', async () => {
  await startReview();
  await press('Show answer');
  await act(syncNow);
  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await press('Good, 1 day');
  await screen.findByText(/This was not saved/);
  expect(screen.getByText('1 of 2')).toBeOnTheScreen();

  await press('Good, 1 day');
  expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
});
