import {serverUrl} from '../../config/server';

const TIMEOUT_MS = 20_000;

/** `code` is the server's, or 'offline' when no proper answer came. */
export class RequestError extends Error {
  constructor(code, status, message = code) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

/** Set by the stores, which this layer may not import. */
export const connection = {
  token: null,
  onReachable: () => {},
  onSignedOut: () => {},
};

/** (path on our server) → its full address. */
export const serverLink = path => serverUrl() + path;

const queryString = query =>
  Object.entries(query)
    .filter(([, value]) => value !== undefined && value !== null)
    .map(
      ([name, value], index) =>
        `${index ? '&' : '?'}${name}=${encodeURIComponent(value)}`,
    )
    .join('');

const exchange = async (url, init, timeoutMs) => {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), timeoutMs);
  try {
    const response = await fetch(url, {...init, signal: abort.signal});
    // A captive portal or a proxy answers with a page, which fails here and counts as offline.
    const data = response.status === 204 ? null : await response.json();
    return response.ok || data.code
      ? {ok: response.ok, status: response.status, data}
      : null;
  } catch {
    return null;
  } finally {
    clearTimeout(timer);
  }
};

/** (method, path, {body?: JSON | FormData, query?, token?, timeoutMs?}) → the reply's JSON. */
export const request = async (
  method,
  path,
  {body, query = {}, token = connection.token, timeoutMs = TIMEOUT_MS} = {},
) => {
  const isJson = body !== undefined && !(body instanceof FormData);
  const headers = {
    ...(isJson && {'content-type': 'application/json'}),
    ...(token && {authorization: `Bearer ${token}`}),
  };
  const init = {method, headers, body: isJson ? JSON.stringify(body) : body};
  const reply = await exchange(
    serverLink(path + queryString(query)),
    init,
    timeoutMs,
  );
  connection.onReachable(Boolean(reply));
  if (!reply) {
    throw new RequestError('offline');
  }
  if (reply.ok) {
    return reply.data;
  }
  if (
    [401, 403].includes(reply.status) &&
    token &&
    token === connection.token
  ) {
    connection.onSignedOut();
  }
  throw new RequestError(reply.data.code, reply.status, reply.data.message);
};
