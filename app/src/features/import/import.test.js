import {act, render} from '@testing-library/react-native';
import {getDocumentAsync} from 'expo-document-picker';
import {File} from 'expo-file-system';
import {shareAsync} from 'expo-sharing';
import {addDeck, openApp, openTab, press, screen, type} from '../../../testing';
import {pickTextFile} from '../../services/files';
import {getCollection} from '../../store/collection';
import {syncNow} from '../../store/sync';
import {CardImporter} from '.';

jest.mock('expo-document-picker', () => ({getDocumentAsync: jest.fn()}));
jest.mock('expo-sharing', () => ({shareAsync: jest.fn(async () => {})}));
// A phone has these packages in place of Node's own modules.
jest.mock('buffer', () => jest.requireActual('buffer/'));
jest.mock('string_decoder', () => jest.requireActual('string_decoder/'));
jest.mock('expo-file-system', () => {
  const files = new Map();
  return {
    Paths: {cache: 'file:///cache'},
    File: class {
      constructor(...parts) {
        this.uri = parts.join('/');
      }
      create() {}
      write(content) {
        files.set(this.uri, Buffer.from(content));
      }
      async bytes() {
        return new Uint8Array(files.get(this.uri));
      }
      async text() {
        return files.get(this.uri).toString();
      }
    },
  };
});

const willPick = uri =>
  getDocumentAsync.mockResolvedValueOnce({
    canceled: false,
    assets: [{uri, name: uri.split('/').at(-1), size: 100}],
  });

const fronts = () =>
  getCollection()
    .cards()
    .map(card => card.front);

test('a chosen file becomes a deck, whose cards can be searched', async () => {
  await openApp();
  await openTab('Study');
  await press('Import');
  getDocumentAsync.mockResolvedValueOnce({canceled: true, assets: null});
  await press('Choose a file');
  new File('file:///Seasons.csv').write(
    'Français;Persan\nété;تابستان\nhiver;زمستان\nautomne',
  );
  willPick('file:///Seasons.csv');
  await press('Choose a file');
  await screen.findByText('Line 4: The back is empty.');
  await press('Add 2 cards');

  await press('Search this deck');
  await type('Search', 'ete');
  await screen.findByText('1 card');
  await press(/^été/);
  await press('Review history');
  await screen.findByText('Not reviewed yet');
  expect(getCollection().decks()).toMatchObject([
    {name: 'Seasons', frontLang: 'fr', backLang: 'fa'},
  ]);
});

test('a file is read as a browser would read it', async () => {
  const list = 'été\tتابستان 😀';
  const read = async bytes => {
    new File('file:///list.txt').write(bytes);
    willPick('file:///list.txt');
    return (await pickTextFile({bytes: 100})).text;
  };
  const marked = encoding => Buffer.from(`\ufeff${list}`, encoding);
  expect(await read(marked('utf8'))).toBe(list);
  expect(await read(marked('utf16le'))).toBe(list);
  expect(await read(marked('utf16le').swap16())).toBe(list);
  expect(await read(Buffer.from('thé vert', 'latin1'))).toBe('th\ufffd vert');
});

test('a backup goes to the share sheet, and restores on a new phone', async () => {
  await openApp();
  await addDeck([
    ['pain', 'bread'],
    ['eau', 'water'],
  ]);
  await press('Settings');
  await press('Export and backup');
  await press('Save a backup');
  await screen.findByRole('button', {name: 'Save a backup', disabled: false});
  const [uri, {mimeType}] = shareAsync.mock.lastCall;
  expect(mimeType).toBe('application/json');
  screen.unmount();

  await openApp();
  await press('Settings');
  await press('Export and backup');
  willPick(uri);
  await press('Choose a backup');
  await press('Restore');
  await screen.findByText('The backup is restored.');
  await act(syncNow);
  expect(fronts()).toEqual(['pain', 'eau']);
});

test('the importer hands its previewed cards to another screen', async () => {
  const onCards = jest.fn();
  render(
    <CardImporter isKnown={card => card.front === 'eau'} onCards={onCards} />,
  );
  await type('Paste your words', 'pain,bread\neau,water');
  await screen.findByText('Line 2: Already in this deck');
  await press('Add 1 card');
  expect(onCards).toHaveBeenCalledWith([
    {front: 'pain', back: 'bread', example: null},
  ]);
});
