import {act, waitFor} from '@testing-library/react-native';
import {addDeck, openApp, openTab, press, screen} from '../../../testing';
import {accountStorage} from '../../store/session';
import {syncNow} from '../../store/sync';

const rateOneCard = async () => {
  await openApp();
  await addDeck([['pain', 'bread']]);
  await press('Review');
  await press('Show answer');
  await press('Good, 1 day');
  await press('Done');
};

test('a rating shows in the charts at once', async () => {
  await rateOneCard();
  await openTab('Study');
  await press('Statistics');
  await screen.findByText('1 in all');
  expect(screen.getByLabelText(/^Streak\. .*: 0, [^,]*: 1$/)).toBeOnTheScreen();
  expect(
    screen.getByLabelText(/^Next 30 days\. [^,]*: 0, [^,]*: 1,/),
  ).toBeOnTheScreen();
  await act(syncNow);
});

test('a downloaded history is counted before Statistics is opened', async () => {
  await rateOneCard();
  await press('Settings');
  await press('Sign out');
  await press('Continue with this device');
  await screen.findByRole('button', {name: 'Settings'});
  await waitFor(async () =>
    expect(Object.values(await accountStorage().read('tally'))).toMatchObject([
      {reviews: 1},
    ]),
  );
  await act(syncNow);
});
