import * as api from '../services/api/account';
import {inTurn} from '../services/inTurn';
import {accountStorage, useSession} from './session';
import {settingsOf, useSettings} from './settings';
import {addSyncTask, setWaiting, syncSoon} from './sync';

const saveProfile = fields => {
  useSession.setState(fields);
  const {user, quota, unsentSettings} = useSession.getState();
  useSettings.setState({...settingsOf(user), ...unsentSettings});
  setWaiting('settings', Math.min(1, Object.keys(unsentSettings).length));
  return accountStorage().write('profile', {user, quota, unsentSettings});
};

const takeReply = async ({user, quota}, sent = {}) => {
  const current = useSession.getState();
  if (current.user?.id === user.id) {
    const stillUnsent = Object.entries(current.unsentSettings).filter(
      ([key, value]) => sent[key] !== value,
    );
    await saveProfile({
      user,
      quota,
      unsentSettings: Object.fromEntries(stillUnsent),
    });
  }
};

/** Applies at once, offline too, and reaches the account with the next sync. */
export const changeSettings = async fields => {
  const {user, unsentSettings} = useSession.getState();
  if (!user) {
    useSettings.setState(fields);
    return;
  }
  await saveProfile({unsentSettings: {...unsentSettings, ...fields}});
  syncSoon();
};

const exchangeProfile = async () => {
  const {unsentSettings} = useSession.getState();
  const count = Object.keys(unsentSettings).length;
  setWaiting('settings', Math.min(1, count));
  await takeReply(
    await (count > 0 ? api.patchProfile(unsentSettings) : api.getProfile()),
    unsentSettings,
  );
};

// One at a time, so that an older answer never replaces a newer.
const inOrder = inTurn();

/** Sends changed settings, and fetches the account's settings and AI quota. */
export const refreshProfile = () => inOrder(exchangeProfile);

addSyncTask(refreshProfile);

/** Needs a connection: consent counts only once the server has it. */
export const setAiConsent = async aiConsent =>
  takeReply(await api.patchProfile({aiConsent}));

export const setCredentials = async fields =>
  takeReply(await api.setCredentials(fields));
