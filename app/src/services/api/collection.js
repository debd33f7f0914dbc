import {request} from './request';

const TIMEOUT_MS = 60_000;

/** (token) → send(method, path, options), tied to one account even if another signs in meanwhile. */
export const collectionSender = token => (method, path, options) =>
  request(method, path, {...options, token, timeoutMs: TIMEOUT_MS});
