import {create} from 'zustand';
import * as api from '../services/api/account';
import {connection} from '../services/api/request';
import {newId} from '../services/ids';
import {announce} from '../services/instances';
import {secrets} from '../services/secrets';
import {
  closeCollection,
  openCollection,
  useCollectionStore,
} from './collection';
import {deviceStorage, storageOf} from './device';
import {settingsOf, systemSettings, useSettings} from './settings';
import {cancelSync, syncNow, unsentCount, useSync} from './sync';

/** `status` is 'loading', 'signedOut' or 'signedIn'. `expired` says that the server ended it. */
export const useSession = create(() => ({
  status: 'loading',
  onboarded: false,
  expired: false,
  user: null,
  quota: null,
  unsentSettings: {},
}));

/** The signed-in account's storage, with `read(key)` and `write(key, value)` for JSON. */
export const accountStorage = () => storageOf(useSession.getState().user.id);

const enter = async (token, userId) => {
  const profile = await storageOf(userId).read('profile');
  await openCollection(userId, token);
  connection.token = token;
  useSettings.setState({
    ...settingsOf(profile.user),
    ...profile.unsentSettings,
  });
  useSession.setState({
    ...profile,
    status: 'signedIn',
    onboarded: true,
    expired: false,
  });
  syncNow();
};

const reset = fields => {
  connection.token = null;
  cancelSync();
  useSync.setState({error: null, waiting: {}});
  useSession.setState({
    status: 'signedOut',
    user: null,
    quota: null,
    unsentSettings: {},
    ...fields,
  });
};

const leave = async ({erase, expired = false}) => {
  reset({expired});
  await secrets.remove('session');
  await Promise.all([
    closeCollection(erase),
    deviceStorage.write('settings', useSettings.getState()),
  ]);
  announce('session');
};

let isLeavingByChoice = false;

// The queue stays for when this account signs in again.
connection.onSignedOut = () =>
  isLeavingByChoice || leave({erase: false, expired: true});

/** A sync may be refused before `work` has its own answer, which must not pass for an expired session. */
const byChoice = work => async () => {
  isLeavingByChoice = true;
  await work().finally(() => (isLeavingByChoice = false));
};

/** Picks up from storage: at start, and when another browser tab signs in or out. */
export const restoreSession = async () => {
  const [session, settings] = await Promise.all([
    secrets.get('session').then(JSON.parse),
    deviceStorage.read('settings'),
  ]);
  reset({status: 'loading'});
  await closeCollection(false);
  useSettings.setState(settings ?? systemSettings());
  // An iPhone's keychain outlives the app's other data.
  if (session && (await storageOf(session.userId).get('profile'))) {
    await enter(session.token, session.userId);
  } else {
    reset({onboarded: Boolean(settings)});
  }
};

export const finishOnboarding = async () => {
  await deviceStorage.write('settings', useSettings.getState());
  useSession.setState({onboarded: true});
};

const begin = async ({token, user}) => {
  const storage = storageOf(user.id);
  await storage.write('profile', {
    quota: null,
    unsentSettings: {},
    ...(await storage.read('profile')),
    user,
  });
  await secrets.set('session', JSON.stringify({token, userId: user.id}));
  await enter(token, user.id);
  announce('session');
};

export const logIn = async credentials => begin(await api.logIn(credentials));

// The server takes these settings for a new account only.
export const signUp = async credentials =>
  begin(
    await api.signUp(credentials, {
      ...useSettings.getState(),
      reminderTime: null,
    }),
  );

export const continueWithDevice = async () => {
  const deviceKey = (await secrets.get('deviceKey')) ?? newId() + newId();
  await secrets.set('deviceKey', deviceKey);
  await signUp({deviceKey});
};

/** Tries to send everything, and gives the number of changes that are still unsent. */
export const sendBeforeSignOut = async () => {
  // Another tab may have queued changes that this one has not read.
  await useCollectionStore.getState().device.load();
  await syncNow();
  return unsentCount();
};

/** Unsent changes stay on the device for this account. With none, its data is removed. */
export const signOut = byChoice(async () => {
  await api.logOut().catch(() => {});
  await leave({erase: unsentCount() === 0});
});

export const deleteAccount = byChoice(async () => {
  const {email} = useSession.getState().user;
  await api.deleteAccount();
  if (!email) {
    await secrets.remove('deviceKey');
  }
  await leave({erase: true});
});
