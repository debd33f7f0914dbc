import {randomUUID} from 'node:crypto';
import {after} from 'node:test';
import {buildApp} from '../app.js';
import {readSettings} from '../settings.js';
import {scratchDatabase} from './database.js';

/** (app, token?) → {call, get, post, patch, put, delete}, each giving {status, body, headers}. */
export const caller = (app, token) => {
  const call = async (method, url, payload, headers) => {
    const authorization = token && {authorization: `Bearer ${token}`};
    const reply = await app.inject({
      method,
      url,
      payload,
      headers: {...authorization, ...headers},
    });
    const isJson = reply.headers['content-type']?.includes('json');
    return {
      status: reply.statusCode,
      body: isJson ? reply.json() : reply.rawPayload,
      headers: reply.headers,
    };
  };
  const verbs = ['get', 'post', 'patch', 'put', 'delete'].map(verb => [
    verb,
    (...args) => call(verb, ...args),
  ]);
  return {call, ...Object.fromEntries(verbs)};
};

/**
 * The real app on an empty database, closed when the test or file ends.
 * (environment variables?, settings?) → {app, env, guest, signUp()}
 */
export const startServer = async (variables = {}, overrides = {}) => {
  const database = await scratchDatabase();
  const env = {SIGN_IN_LIMIT: '100000', ...database.env, ...variables};
  const app = await buildApp({...readSettings(env), ...overrides});
  await app.ready();
  after(async () => {
    await app.close();
    await database.remove();
  });

  const guest = caller(app);
  const signUp = async (credentials = {deviceKey: randomUUID()}) => {
    const {body} = await guest.post('/auth/signup', credentials);
    return {...caller(app, body.token), ...body};
  };
  return {app, env, guest, signUp};
};
