import AsyncStorage from '@react-native-async-storage/async-storage';
import {actions} from '@exam-prep/core/sync';
import {act, fireEvent, render, screen} from '@testing-library/react-native';
import * as SecureStore from 'expo-secure-store';
import App from '../App';
import {commit} from '../src/store/collection';
import {useSession} from '../src/store/session';
import {syncNow} from '../src/store/sync';
import {hideToast} from '../src/store/toast';

export {screen};

export const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, {name, disabled: false}));

export const openTab = name => press(name, 'tab');

export const type = async (label, text) =>
  fireEvent.changeText(
    (await screen.findAllByLabelText(label)).find(
      element => element.type === 'TextInput',
    ),
    text,
  );

/** Starts the whole app as on a new phone. */
export const installApp = async () => {
  await syncNow();
  await Promise.all([
    AsyncStorage.clear(),
    SecureStore.deleteItemAsync('session'),
    SecureStore.deleteItemAsync('deviceKey'),
  ]);
  useSession.setState({status: 'loading'});
  hideToast();
  render(<App />);
  await screen.findByText('Welcome');
};

/** Starts the whole app and stops on Home, signed in to a new account on the real server. */
export const openApp = async () => {
  await installApp();
  await press('Continue');
  await press('Continue with this device');
  await screen.findByRole('tab', {name: 'Study'});
  await act(syncNow);
};

/** ([[front, back, example?]], deck fields?) → the id of a new French–English deck. */
export const addDeck = async (rows, fields) => {
  const cards = rows.map(([front, back, example]) => ({front, back, example}));
  const [{record}] = await act(() =>
    commit(
      actions.addDeck(
        {name: 'French', frontLang: 'fr', backLang: 'en', ...fields},
        cards,
      ),
    ),
  );
  return record.id;
};
