import {act} from '@testing-library/react-native';
import {randomUUID} from 'expo-crypto';
import * as SecureStore from 'expo-secure-store';
import {installApp, openTab, press, screen, type} from '../../../testing';
import {request} from '../../services/api/request';
import {syncNow} from '../../store/sync';

test('a newcomer chooses settings, signs up, adds a card and signs out', async () => {
  await installApp();
  await press('CELPIP', 'radio');
  await press(/^Your own language/);
  await type('Search', 'العرب');
  await press(/^العربية/);
  await press('Continue');
  await type('Email', `${randomUUID()}@example.com`);
  await type('Password', 'short');
  await press('Create account');
  await screen.findByText('Use at least 8 characters.');
  await type('Password', 'correct horse');
  await press('Create account');

  await openTab('Study');
  await press('New deck');
  await type('Deck name', 'Work');
  await press('Create deck');
  await press('Add card');
  for (const answer of ['Card added', 'Already in this deck']) {
    await type('Front', 'wage');
    await type('Back', 'أجر');
    await press('Save');
    await screen.findByText(answer);
  }
  await act(syncNow);
  expect(await request('GET', '/changes')).toMatchObject({
    decks: [{name: 'Work', frontLang: 'en', backLang: 'ar'}],
    cards: [{front: 'wage'}],
  });

  await press('Back');
  await press('Discard');
  await press('Back');
  await openTab('Home');
  await press('Settings');
  expect(await SecureStore.getItemAsync('session')).toContain('token');
  await press('Sign out');
  await screen.findByText('Welcome back');
  expect(await SecureStore.getItemAsync('session')).toBeNull();
});

test('text size and a right-to-left language apply at once', async () => {
  await installApp();
  // The presets report a system text size of 200%, which is where the app starts.
  await press('Decrease: Text size');
  expect(screen.getByText('Welcome')).toHaveStyle({fontSize: 46});
  await press(/^App language/);
  await press(/^فارسی/);
  expect(await screen.findByText('خوش آمدید')).toHaveStyle({
    writingDirection: 'rtl',
    fontFamily: 'Vazirmatn_600SemiBold',
  });
  expect(
    screen.UNSAFE_getAllByProps({dir: 'rtl'})[0].props.style,
  ).toContainEqual({direction: 'rtl'});
});
