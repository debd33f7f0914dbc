import {AppState} from 'react-native';
import {connection} from '../services/api/request';
import {onAnnouncement} from '../services/instances';
import {watchNetwork} from '../services/network';
import {keepPageOffline} from '../services/page';
import {refreshToday, useCollectionStore} from './collection';
import './profile';
import {restoreSession} from './session';
import {syncNow, useSync} from './sync';

// Asking this often catches midnight and a new time zone alike.
const DAY_CHECK_MS = 1000;

let outdated = false;

const catchUpWithOtherTabs = () => {
  if (outdated && AppState.currentState === 'active') {
    outdated = false;
    useCollectionStore.getState().device?.load();
  }
};

const setOnline = online =>
  online !== useSync.getState().online && useSync.setState({online});

let watching = false;

const watchSurroundings = () => {
  connection.onReachable = setOnline;
  watchNetwork(connected => (connected ? syncNow() : setOnline(false)));
  setInterval(refreshToday, DAY_CHECK_MS);
  AppState.addEventListener('change', () => {
    refreshToday();
    catchUpWithOtherTabs();
    syncNow();
  });
  onAnnouncement(topic => {
    if (topic === 'session') {
      restoreSession();
    } else {
      outdated = true;
      catchUpWithOtherTabs();
    }
  });
  keepPageOffline();
  watching = true;
};

/** Opens the stored session, and keeps it in step with the clock, the network and other tabs. */
export const startApp = async () => {
  if (!watching) {
    watchSurroundings();
  }
  await restoreSession();
};
