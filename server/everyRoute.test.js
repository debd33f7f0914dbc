import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import fc from 'fast-check';
import {startFakeAi} from './stand-in/fakeAi.js';
import {
  callRoute,
  exampleCall,
  fillAccount,
  listRoutes,
  rowsOf,
} from './testing/everyRoute.js';
import {sendRecording} from './testing/exams.js';
import {startServer} from './testing/server.js';

const WORDS = 'my private words';

const ai = await startFakeAi();
after(ai.close);
let log = '';
const {app, guest, signUp} = await startServer(
  {AI_BASE_URL: ai.url, AI_MODEL: 'fake', AI_TRANSCRIPTION_MODEL: 'fake'},
  {logStream: {write: line => (log += line)}},
);

const routes = await listRoutes(guest);
const nameOf = ({method, path}) => `${method.toUpperCase()} ${path}`;
const endsSession = route =>
  ['POST /auth/logout', 'DELETE /account'].includes(nameOf(route));

const filledAccount = async credentials => {
  const learner = await signUp(credentials);
  const known = await fillAccount(learner, WORDS);
  while (
    (await learner.get(`/attempts/${known('attemptId')}`)).body.feedback[0]
      .status === 'pending'
  ) {
    await sleep(20);
  }
  return {...learner, known};
};

test('every route is documented, and all but a few need a token', async () => {
  assert.deepEqual(routes.filter(route => !route.summary).map(nameOf), []);
  const open = routes.filter(
    route => route.isPublic && !route.path.startsWith('/media/'),
  );
  assert.deepEqual(open.map(nameOf).sort(), [
    'GET /health',
    'GET /openapi.json',
    'POST /auth/login',
    'POST /auth/signup',
  ]);
  for (const route of routes.filter(({isPublic}) => !isPublic)) {
    assert.equal(
      (
        await callRoute(
          guest,
          route,
          exampleCall(route, () => {}),
        )
      ).status,
      401,
      nameOf(route),
    );
  }
});

test("no route reads or changes another user's records", async () => {
  const owner = await filledAccount();
  const before = await rowsOf(app.db, owner.user.id);

  for (const route of routes) {
    const other = await signUp();
    await other.patch('/me', {aiConsent: true});
    const {status, body} = await (route.method === 'put' &&
    route.path.includes('/recordings/')
      ? sendRecording(
          other,
          owner.known('attemptId'),
          owner.known('itemId'),
          Buffer.alloc(5000),
        )
      : callRoute(other, route, exampleCall(route, owner.known)));
    const reply = Buffer.isBuffer(body)
      ? body.toString()
      : JSON.stringify(body);
    assert.ok(
      !reply.includes(WORDS) && !reply.includes(owner.user.id),
      `${nameOf(route)} leaks`,
    );
    if (
      /^\/(attempts\/|ai\/score)/.test(route.path) ||
      nameOf(route) === 'POST /shadow-sessions'
    ) {
      assert.equal(status, 404, nameOf(route));
    }
    if (['/cards', '/reviews/sync', '/reschedules'].includes(route.path)) {
      assert.deepEqual(
        body.rejected.map(({code}) => code),
        ['not_found'],
        nameOf(route),
      );
    }
  }
  assert.deepEqual(await rowsOf(app.db, owner.user.id), before);
});

test('deleting an account leaves no row of it in any table', async () => {
  const learner = await filledAccount();
  const tablesWhere = async isWanted =>
    Object.entries(await rowsOf(app.db, learner.user.id))
      .filter(([, rows]) => isWanted(rows.length))
      .map(([table]) => table);
  assert.deepEqual(
    await tablesWhere(count => count === 0),
    [],
    'the account should fill every table first',
  );

  assert.equal((await learner.delete('/account')).status, 204);
  assert.deepEqual(await tablesWhere(count => count > 0), []);
});

const ODD = [
  null,
  '',
  ' ',
  '\0',
  '\ud800',
  -1,
  1.5,
  2 ** 53,
  1e308,
  true,
  [],
  {},
  [null],
  '__proto__',
  'constructor',
  "' or 1=1 --",
  '%',
  '../x',
  '0000-01-01T00:00:00Z',
  '2027-02-30T00:00:00Z',
  '2016-12-31T23:59:60Z',
  '9'.repeat(30),
  'é'.repeat(3000),
  'x'.repeat(1_100_000),
];
const oddValues = fc.oneof(
  {weight: 4, arbitrary: fc.constantFrom(...ODD)},
  fc.jsonValue({maxDepth: 2}),
  fc.string({unit: 'binary'}),
);

/** Every place that a schema names, optional ones too, as a list of keys. */
const placesIn = (schema, path) => [
  path,
  ...Object.entries(schema.properties ?? {}).flatMap(([key, inner]) =>
    placesIn(inner, [...path, key]),
  ),
  ...(schema.items ? placesIn(schema.items, [...path, 0]) : []),
];

const withValue = (target, [key, ...rest], value) => {
  if (key === undefined) {
    return value;
  }
  const copy = typeof key === 'number' ? [...(target ?? [])] : {...target};
  copy[key] = withValue(copy[key], rest, value);
  return copy;
};

for (const route of routes.filter(found => !endsSession(found))) {
  const places = [
    ...['params', 'query'].flatMap(part =>
      placesIn(route[part], [part]).slice(1),
    ),
    ...(route.body ? placesIn(route.body, ['body']) : []),
  ];
  if (places.length > 0) {
    test(`odd input to ${nameOf(route)} is refused clearly, with nothing half-written`, async () => {
      const learner = await filledAccount();
      if (route.path.startsWith('/editor')) {
        await app.db
          .updateTable('users')
          .set({staff: 1})
          .where('id', '=', learner.user.id)
          .execute();
      }
      const property = fc.asyncProperty(
        fc.constantFrom(...places),
        oddValues,
        async (place, value) => {
          const before = await rowsOf(app.db, learner.user.id);
          const {status, body} = await callRoute(
            learner,
            route,
            withValue(exampleCall(route, learner.known), place, value),
          );
          assert.ok(status < 500, `${status} ${log}`);
          if (status >= 400) {
            assert.deepEqual(
              [typeof body.message, typeof body.code],
              ['string', 'string'],
            );
            assert.deepEqual(await rowsOf(app.db, learner.user.id), before);
          }
        },
      );
      await fc.assert(property, {
        seed: 8,
        numRuns: Math.min(200, 15 * places.length),
        endOnFailure: true,
      });
    });
  }
}

test('broken JSON, an unknown type and an unknown path get the usual error', async () => {
  const learner = await signUp();
  const replies = [
    await learner.post('/cards', '{"cards": [', {
      'content-type': 'application/json',
    }),
    await learner.post('/cards', 'cards', {'content-type': 'text/csv'}),
    await learner.get('/nothing/here'),
    await learner.get('/attempts/%zz'),
  ];
  assert.deepEqual(
    replies.map(({status, body}) => `${status} ${body.code}`),
    ['400 invalid', '415 invalid', '404 not_found', '400 invalid'],
  );
});

test('a fault is logged without passwords, tokens or text', async () => {
  const password = 'correct horse';
  const learner = await filledAccount({email: 'logged@example.com', password});
  await app.db.schema.dropTable('edits').execute();
  const route = routes.find(found => nameOf(found) === 'POST /cards');
  const known = (name, parent) =>
    name === 'front' ? WORDS : learner.known(name, parent);

  assert.equal(
    (await callRoute(learner, route, exampleCall(route, known))).body.code,
    'server_error',
  );
  assert.match(log, /"route":"\/cards"/);
  assert.deepEqual(
    [password, learner.token, WORDS, 'logged@'].filter(secret =>
      log.includes(secret),
    ),
    [],
  );
});
