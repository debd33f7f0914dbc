// Ways for a Device to reach the real server: (method, url, body, token) → {status, body}.

const headersOf = (body, token) => ({
  ...(body && {'content-type': 'application/json'}),
  ...(token && {authorization: `Bearer ${token}`}),
});

const replyOf = (status, text) => ({status, body: JSON.parse(text || 'null')});

/** (Fastify app) */
export const inProcess = app => async (method, url, body, token) => {
  const reply = await app.inject({
    method,
    url,
    payload: JSON.stringify(body),
    headers: headersOf(body, token),
  });
  return replyOf(reply.statusCode, reply.body);
};

/** (() → the address that the server has now) */
export const overHttp = address => async (method, url, body, token) => {
  const reply = await fetch(address() + url, {
    method,
    body: JSON.stringify(body),
    headers: headersOf(body, token),
  });
  return replyOf(reply.status, await reply.text());
};
