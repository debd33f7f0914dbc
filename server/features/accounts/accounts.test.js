import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {runCommand} from '../../testing/process.js';
import {caller, startServer} from '../../testing/server.js';

const {app, env, guest, signUp} = await startServer();

const newCredentials = () => ({
  email: `${randomUUID()}@example.com`,
  password: 'correct horse',
});
const outcome = ({status, body}) => [status, body.code];

test('an email signs in however it is typed, and a token ends at sign-out', async () => {
  const {email, password} = newCredentials();
  const first = await signUp({email, password});
  const {body} = await guest.post('/auth/login', {
    email: ` ${email.toUpperCase()} `,
    password,
  });
  const second = caller(app, body.token);
  assert.equal(body.user.id, first.user.id);

  assert.equal(
    (
      await second.post('/auth/logout', '', {
        'content-type': 'application/json',
      })
    ).status,
    204,
  );
  assert.deepEqual(outcome(await second.get('/me')), [401, 'unauthorized']);
  assert.equal((await first.get('/me')).status, 200);
});

test('a refused sign-up or sign-in names its cause', async () => {
  const taken = newCredentials();
  await signUp(taken);
  assert.deepEqual(outcome(await guest.post('/auth/signup', taken)), [
    409,
    'email_taken',
  ]);
  assert.deepEqual(
    outcome(await guest.post('/auth/signup', {...taken, email: 'nobody'})),
    [400, 'email_invalid'],
  );
  assert.deepEqual(
    outcome(
      await guest.post('/auth/signup', {
        ...newCredentials(),
        password: 'short',
      }),
    ),
    [400, 'password_short'],
  );
  assert.deepEqual(
    outcome(
      await guest.post('/auth/login', {...taken, password: 'wrong horse'}),
    ),
    [401, 'wrong_credentials'],
  );
  assert.deepEqual(outcome(await guest.post('/auth/login', newCredentials())), [
    401,
    'wrong_credentials',
  ]);
  assert.deepEqual(
    outcome(await guest.post('/auth/login', {deviceKey: randomUUID()})),
    [401, 'device_unknown'],
  );
});

test('no password, device key or token is stored or sent back as it is', async () => {
  const deviceKey = randomUUID();
  const [byEmail, byDevice] = [
    await signUp(newCredentials()),
    await signUp({deviceKey}),
  ];
  const stored = JSON.stringify(
    await Promise.all(
      ['users', 'sessions'].map(table =>
        app.db.selectFrom(table).selectAll().execute(),
      ),
    ),
  );
  for (const secret of [
    'correct horse',
    deviceKey,
    byEmail.token,
    byDevice.token,
  ]) {
    assert.ok(!stored.includes(secret));
  }
  assert.match(stored, /"passwordHash":"scrypt\$/);
  assert.doesNotMatch(
    JSON.stringify([byEmail.user, (await byDevice.get('/me')).body]),
    /hash/i,
  );
});

test('guessing at one account is stopped, and others still sign in', async () => {
  const [victim, neighbour] = [newCredentials(), newCredentials()];
  await Promise.all([signUp(victim), signUp(neighbour)]);
  const guesses = await Promise.all(
    Array.from({length: 11}, (_, index) =>
      guest.post('/auth/login', {...victim, password: `guess ${index}`}),
    ),
  );
  assert.deepEqual(guesses.map(({status}) => status).sort(), [
    ...Array(10).fill(401),
    429,
  ]);
  assert.equal((await guest.post('/auth/login', neighbour)).status, 200);
});

test('one address can make only so many attempts', async () => {
  const strict = await startServer({SIGN_IN_LIMIT: '2'});
  await strict.signUp();
  await strict.signUp();
  assert.deepEqual(
    outcome(await strict.guest.post('/auth/signup', {deviceKey: randomUUID()})),
    [429, 'rate_limited'],
  );
});

test("onboarding's settings go to a new account and never over an existing one", async () => {
  const deviceKey = randomUUID();
  const first = await signUp({
    deviceKey,
    settings: {uiLang: 'fa', textScale: 2},
  });
  const again = await signUp({
    deviceKey,
    settings: {uiLang: 'fr', textScale: 1},
  });
  assert.deepEqual(
    [again.user.id, again.user.uiLang, again.user.textScale],
    [first.user.id, 'fa', 2],
  );
});

test('a device account gains an email and password, which replace its key', async () => {
  const [deviceKey, credentials, taken] = [
    randomUUID(),
    newCredentials(),
    newCredentials(),
  ];
  const learner = await signUp({deviceKey});
  await signUp(taken);
  assert.deepEqual(outcome(await learner.post('/auth/credentials', taken)), [
    409,
    'email_taken',
  ]);
  await learner.post('/auth/credentials', credentials);
  assert.equal(
    (await guest.post('/auth/login', credentials)).body.user.id,
    learner.user.id,
  );
  assert.equal((await guest.post('/auth/login', {deviceKey})).status, 401);
});

test('a new password needs the old one, and signs out the other devices', async () => {
  const credentials = newCredentials();
  const learner = await signUp(credentials);
  const other = caller(
    app,
    (await guest.post('/auth/login', credentials)).body.token,
  );
  const change = currentPassword =>
    learner.post('/auth/credentials', {
      currentPassword,
      password: 'battery staple',
    });

  assert.deepEqual(outcome(await change('not it')), [400, 'wrong_password']);
  await change(credentials.password);
  assert.deepEqual(
    [(await learner.get('/me')).status, (await other.get('/me')).status],
    [200, 401],
  );
  assert.equal(
    (
      await guest.post('/auth/login', {
        ...credentials,
        password: 'battery staple',
      })
    ).status,
    200,
  );
});

test('PATCH /me changes settings and consent, and nothing else', async () => {
  const learner = await signUp();
  const {body} = await learner.patch('/me', {
    reminderTime: '07:30',
    aiConsent: true,
    staff: true,
    email: 'a@example.com',
  });
  assert.deepEqual(
    [
      body.user.reminderTime,
      body.user.staff,
      body.user.email,
      body.quota.limit,
    ],
    ['07:30', false, null, 20],
  );
  assert.ok(body.user.aiConsentAt);
  assert.equal(
    (await learner.patch('/me', {aiConsent: false})).body.user.aiConsentAt,
    null,
  );
  assert.equal((await learner.patch('/me', {textScale: 2.1})).status, 400);
});

test("the operator's reset gives a working password and ends every session", async () => {
  const {email} = newCredentials();
  const learner = await signUp({email, password: 'forgotten one'});
  const {stdout} = await runCommand(['reset-password', email], env);
  assert.equal(
    (
      await guest.post('/auth/login', {
        email,
        password: stdout.trim().split(' ').at(-1),
      })
    ).status,
    200,
  );
  assert.equal((await learner.get('/me')).status, 401);
  await assert.rejects(
    runCommand(['reset-password', 'nobody@example.com'], env),
    /No account has the email/,
  );
});
