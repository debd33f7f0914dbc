import {toIso} from '@exam-prep/core';
import {request} from './request';

/** () → {sessions} */
export const getShadowSessions = () => request('GET', '/shadow-sessions');

/** (session) → {session}: the one that stands, which may be another device's. */
export const postShadowSession = session =>
  request('POST', '/shadow-sessions', {
    body: {sentAt: toIso(Date.now()), session},
  });
