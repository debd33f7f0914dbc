import {openApp, openTab, press, screen, type} from '../../../testing';
import {getCollection} from '../../store/collection';

test('after consent, a word is explained and saved, and a deck is built and opened', async () => {
  await openApp();
  await openTab('Assistant');
  await press('Accept');
  await press('Explain a word or phrase');
  await type('Message', 'aiment');
  await press('Send');
  await press('Save word');
  await screen.findByText(/^Saved to/);

  await press('Suggestions');
  await press('Build a deck');
  await press('Housing');
  await press('Open deck');
  await screen.findByRole('button', {name: /^une maison/});
  expect(getCollection().cardCount()).toBe(31);
});
