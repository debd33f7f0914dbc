import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {readdir} from 'node:fs/promises';
import {test} from 'node:test';
import {httpCaller} from '../e2e/support/learner.js';
import {scratchDatabase} from './testing/database.js';
import {runCommand, spawnServer} from './testing/process.js';

for (const [name, value] of [
  ['PORT', 'eighty'],
  ['DATABASE_URL', 'mysql://127.0.0.1/x'],
  ['AI_BASE_URL', 'localhost:8080'],
  ['AI_MODEL', 'with-no-address'],
  ['AI_MONTHLY_LIMIT', '-1'],
  ['DATA_DIR', import.meta.filename],
]) {
  test(`a wrong ${name} stops the start and is named`, async () => {
    await assert.rejects(
      runCommand([], {[name]: value}),
      ({code, stderr}) =>
        code === 1 && stderr.includes(name) && !stderr.includes('    at '),
    );
  });
}

test('an unknown command lists the real ones', async () => {
  await assert.rejects(
    runCommand(['sevre'], {}),
    /no command "sevre"[^]*reset-password <email>/,
  );
});

test('the stand-in serves from memory, says its AI is fake, and obeys its switches', async t => {
  const database = await scratchDatabase();
  const server = await spawnServer(database.env, ['stand-in', '--quota', '0']);
  t.after(() => server.stop().then(database.remove));
  const guest = httpCaller(server.url);
  const learner = httpCaller(
    server.url,
    (await guest.post('/auth/signup', {deviceKey: randomUUID()})).body.token,
  );

  assert.equal((await learner.get('/me')).body.quota.limit, 0);
  assert.equal((await learner.get('/ai/status')).body.isFake, true);
  await guest.patch('/stand-in', {failure: 1});
  assert.equal((await learner.get('/decks')).status, 503);

  await guest.patch('/stand-in', {failure: 0, delay: 60_000});
  await assert.rejects(
    fetch(`${server.url}/health`, {signal: AbortSignal.timeout(200)}),
    {name: 'TimeoutError'},
  );
  await guest.patch('/stand-in', {delay: 0, quota: 3});
  assert.equal((await learner.get('/me')).body.quota.limit, 3);
  assert.deepEqual(await readdir(database.env.DATA_DIR), []);
});

test("the stand-in's assistant answers every kind of message, marked as fake", async t => {
  const server = await spawnServer({}, ['stand-in']);
  t.after(() => server.stop());
  const {token} = (
    await httpCaller(server.url).post('/auth/signup', {deviceKey: randomUUID()})
  ).body;
  const learner = httpCaller(server.url, token);
  await learner.patch('/me', {aiConsent: true});

  for (const skill of [undefined, 'explain', 'deck', 'correct', 'quiz']) {
    const {body} = await learner.post('/assistant/messages', {
      skill,
      text: 'volcans sous-marins',
    });
    assert.match(JSON.stringify(body), /\[Fake AI\]/, skill);
  }
});
