import {fireEvent} from '@testing-library/react-native';
import * as Speech from 'expo-speech';
import {openApp, openTab, press, screen} from '../../../testing';
import {getCollection} from '../../store/collection';

test('a story is read aloud, and a tapped word is conjugated and saved once', async () => {
  await openApp();
  await openTab('Read');
  await press(/Le chat du troisième étage/);
  await press('Read paragraph 1 aloud');
  fireEvent.press(screen.getByText('aiment'));
  expect(await screen.findByTestId('tapped-form')).toHaveTextContent('aiment');

  await press('Save to deck');
  await screen.findByText('Saved to My French words');
  await press('Save to deck');
  await screen.findByText('Already in this deck');

  expect(getCollection().cardCount()).toBe(1);
  expect(Speech.speak).toHaveBeenCalledWith(
    expect.stringMatching(/^Je suis un chat/),
    expect.objectContaining({language: 'fr-CA'}),
  );
});
