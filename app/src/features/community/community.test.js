import AsyncStorage from '@react-native-async-storage/async-storage';
import {openApp, openTab, press, screen} from '../../../testing';
import {getCollection} from '../../store/collection';

test('a community deck is previewed and added, after a failed save too', async () => {
  await openApp();
  await openTab('Study');
  await press('Add community deck');
  await press(/^Housing \(French/);
  expect(screen.getByText('une maison')).toBeOnTheScreen();

  AsyncStorage.multiSet.mockRejectedValueOnce(new Error('disk full'));
  await press('Add and review');
  await screen.findByText(/This was not saved/);
  expect(getCollection().decks()).toEqual([]);

  await press('Add and review');
  await screen.findByRole('button', {name: 'Show answer'});
  expect(getCollection().decks()).toMatchObject([
    {frontLang: 'fr', backLang: 'en', sourceCommunityId: 'fr-en-housing'},
  ]);
  expect(getCollection().cardCount()).toBe(30);
});
