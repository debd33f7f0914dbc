import {request} from './request';

/** ({email, password} | {deviceKey}, settings) → {token, user} */
export const signUp = (credentials, settings) =>
  request('POST', '/auth/signup', {body: {...credentials, settings}});

/** ({email, password}) → {token, user} */
export const logIn = credentials =>
  request('POST', '/auth/login', {body: credentials});

export const logOut = () => request('POST', '/auth/logout', {timeoutMs: 4000});

/** ({password, email?, currentPassword?}) → {user, quota} */
export const setCredentials = body =>
  request('POST', '/auth/credentials', {body});

/** () → {user, quota} */
export const getProfile = () => request('GET', '/me');

/** (settings | {aiConsent}) → {user, quota} */
export const patchProfile = body => request('PATCH', '/me', {body});

export const deleteAccount = () => request('DELETE', '/account');
