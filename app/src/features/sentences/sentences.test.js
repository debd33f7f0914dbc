import {openApp, openTab, press, screen, type} from '../../../testing';

test('a sentence is written in French, broken down and followed by the next', async () => {
  await openApp();
  await openTab('Study');
  await press('Sentence practice');
  await press('Write in French', 'radio');
  await screen.findByText('Read the English and write it in French.');
  await press(/^About me/);

  await type('In French', "j'ai 30 ans");
  await press('Check');
  await screen.findByText('Correct');
  expect(screen.getAllByTestId('sentence-word')).toHaveLength(4);
  expect(screen.getByTestId('tapped-form')).toHaveTextContent('ai');
  expect(screen.getByText(/never leave out ans/)).toBeOnTheScreen();

  await press('Next');
  await screen.findByText('I live in Montreal.');
  await press('Show answer');
  await press('I missed it');
  expect(await screen.findByText('3 of 10')).toBeOnTheScreen();
});
