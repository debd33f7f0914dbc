import {act} from '@testing-library/react-native';
import {addDeck, openApp, openTab, press, screen} from '../../../testing';
import {syncNow} from '../../store/sync';

test('a rating shows in the charts at once', async () => {
  await openApp();
  await addDeck([['pain', 'bread']]);
  await press('Review');
  await press('Show answer');
  await press('Good, 1 day');
  await press('Done');
  await openTab('Study');
  await press('Statistics');
  await screen.findByText('1 in all');
  expect(screen.getByLabelText(/^Streak\. .*: 0, [^,]*: 1$/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Next 30 days\. [^,]*: 0, [^,]*: 1,/),
  ).toBeOnTheScreen();
  await act(syncNow);
});
