import {inTurn} from './inTurn';

const channel = new BroadcastChannel('language-exam-prep');

// Browsers offer locks only on HTTPS and localhost.
export const exclusive = navigator.locks
  ? work => navigator.locks.request('language-exam-prep', work)
  : inTurn();

export const announce = topic => channel.postMessage(topic);

export const onAnnouncement = listener =>
  channel.addEventListener('message', event => listener(event.data));
