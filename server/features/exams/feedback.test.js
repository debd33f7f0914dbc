import assert from 'node:assert/strict';
import {randomBytes} from 'node:crypto';
import {after, test} from 'node:test';
import {setTimeout as sleep} from 'node:timers/promises';
import {buildApp} from '../../app.js';
import {readSettings} from '../../settings.js';
import {startFakeAi} from '../../stand-in/fakeAi.js';
import {
  feedbackReply,
  replaceBank,
  sampleBank,
  sendRecording,
  sitExam,
  startExam,
} from '../../testing/exams.js';
import {
  completion,
  mockProvider,
  refusing,
  silent,
} from '../../testing/provider.js';
import {caller, startServer} from '../../testing/server.js';

const ESSAY = 'Dear Sam, I goes to the library and it don’t open on Sunday.';
const EMAIL = {exam: 'celpip', skill: 'writing', part: 1};

const provider = await mockProvider();
after(provider.close);

const serverWith = async variables => {
  const server = await startServer(variables);
  await replaceBank(server.app.content, sampleBank(1));
  return server;
};
const main = await serverWith({...provider.env, AI_MONTHLY_LIMIT: '2'});

const consenting = async (server = main) => {
  const learner = await server.signUp();
  await learner.patch('/me', {aiConsent: true});
  return learner;
};
const write = (learner, choice = EMAIL) =>
  sitExam(learner, choice, () => ESSAY);
const ask = async (learner, {id, itemIds}, index = 0) => {
  const {body} = await learner.post('/ai/score', {
    attemptId: id,
    itemId: itemIds[index],
  });
  return body.feedback?.status ?? body.code;
};
const settled = async (learner, {id}) => {
  const {body} = await learner.get(`/attempts/${id}`);
  return body.feedback.some(({status}) => status === 'pending')
    ? sleep(20).then(() => settled(learner, {id}))
    : body;
};
const scored = async (learner, attempt) => {
  await ask(learner, attempt);
  return (await settled(learner, attempt)).feedback[0];
};
const used = async learner => (await learner.get('/me')).body.quota.used;
const speak = async learner => {
  const {attempt} = await startExam(learner, {
    exam: 'tcf',
    skill: 'speaking',
    part: 1,
  });
  await sendRecording(
    learner,
    attempt.id,
    attempt.itemIds[0],
    randomBytes(2000),
  );
  await learner.post(`/attempts/${attempt.id}/submit`, {answers: {}});
  return attempt;
};
/** An answer that waits for `release()`; `reached` resolves when the provider has the call. */
const held = reply => {
  const gate = {};
  const released = new Promise(resolve => (gate.release = resolve));
  gate.reached = new Promise(resolve => {
    gate.answer = () => {
      resolve();
      return released.then(() => reply);
    };
  });
  return gate;
};

test('feedback is pending, then done, for one unit however often it is asked for', async () => {
  const gate = held(completion(feedbackReply({band: 8})));
  provider.answerWith(gate.answer);
  const learner = await consenting();
  const attempt = await write(learner);
  assert.equal(attempt.state, 'scored');
  assert.equal(await ask(learner, attempt), 'pending');
  const waiting = await learner.get(`/attempts/${attempt.id}`);
  assert.equal(waiting.body.attempt.state, 'feedback_pending');

  gate.release();
  const {state, skillScores, level} = (await settled(learner, attempt)).attempt;
  assert.deepEqual([state, skillScores, level], ['complete', {writing: 8}, 8]);
  assert.equal(await ask(learner, attempt), 'done');
  assert.deepEqual([provider.calls.length, await used(learner)], [1, 1]);
  const {estimate} = (await learner.get('/progress?exam=celpip')).body;
  assert.equal(estimate.skills.writing, 8);

  const [system, user] = provider.calls[0].body.messages;
  assert.equal(JSON.parse(user.content).answer, ESSAY);
  assert.doesNotMatch(system.content, /Dear Sam/);
});

test('corrections that are not in the text, or change nothing, are dropped', async () => {
  const corrections = [
    ['I goes', 'I go'],
    ['I goes', 'I went'],
    ['he have', 'he has'],
    ['', 'Hello'],
    ['library', 'library'],
    ["it don't", "it doesn't"],
  ].map(([span, fix]) => ({span, fix, reason: 'Agreement.'}));
  provider.answerWith(completion(feedbackReply({corrections})));
  const learner = await consenting();
  const feedback = await scored(learner, await write(learner));
  assert.deepEqual(
    feedback.corrections.map(({span}) => span),
    ['I goes', 'it don’t'],
  );
});

test('a band off the scale or a refusal fails and returns the unit, and a retry works', async () => {
  const learner = await consenting();
  const attempt = await write(learner);
  for (const answer of [
    ...[13, 0, 7.5, '8', null].map(band => completion(feedbackReply({band}))),
    completion(feedbackReply({criteria: [{name: 'charm', comment: 'Lots.'}]})),
    completion(feedbackReply(), 'length'),
    refusing(401),
  ]) {
    provider.answerWith(answer);
    const {status, band} = await scored(learner, attempt);
    assert.deepEqual([status, band, await used(learner)], ['failed', null, 0]);
  }
  provider.answerWith(completion(feedbackReply()));
  assert.equal((await scored(learner, attempt)).status, 'done');
  assert.equal(await used(learner), 1);
});

test("speech is transcribed and scored on the exam's own scale", async () => {
  const text = 'Je m’appelle Sara et je travaille dans une pharmacie à Laval.';
  provider.answerWith({text}, completion(feedbackReply({band: 14})));
  const learner = await consenting();
  const attempt = await speak(learner);
  assert.equal((await scored(learner, attempt)).transcript, text);
  assert.equal(provider.calls[0].body.get('language'), 'fr');
  assert.equal((await settled(learner, attempt)).attempt.level, 9);
});

test('silence gets no band, costs nothing and is not sent twice', async () => {
  const learner = await consenting();
  for (const text of [
    '',
    '[BLANK_AUDIO] '.repeat(9),
    'Merci d’avoir regardé !',
  ]) {
    provider.answerWith({text});
    const attempt = await speak(learner);
    const {reason, band} = await scored(learner, attempt);
    assert.equal(await ask(learner, attempt), 'failed');
    assert.deepEqual(
      [reason, band, provider.calls.length],
      ['silence', null, 1],
    );
  }
  assert.equal(await used(learner), 0);
});

test('twenty requests at once with one unit left make one call', async () => {
  for (const tasks of [1, 20]) {
    provider.answerWith(completion(feedbackReply()));
    const learner = await consenting();
    await scored(learner, await write(learner));
    const attempts = await Promise.all(
      Array.from({length: tasks}, () => write(learner)),
    );

    provider.answerWith(completion(feedbackReply()));
    const statuses = await Promise.all(
      Array.from({length: 20}, (_, i) => ask(learner, attempts[i % tasks])),
    );
    await Promise.all(attempts.map(attempt => settled(learner, attempt)));
    assert.deepEqual([provider.calls.length, await used(learner)], [1, 2]);
    assert.equal(
      statuses.filter(status => status === 'quota').length,
      tasks - 1,
    );
  }
});

test("last month's use does not count, and quota comes before consent", async () => {
  provider.answerWith(completion(feedbackReply()));
  const learner = await main.signUp();
  const spend = month =>
    main.app.db
      .insertInto('aiQuotas')
      .values({userId: learner.user.id, month, used: 2})
      .execute();
  const attempt = await write(learner);
  await spend('2020-01');
  assert.equal(await ask(learner, attempt), 'consent_required');
  await spend((await learner.get('/me')).body.quota.month);
  assert.equal(await ask(learner, attempt), 'quota');
  assert.deepEqual([provider.calls.length, await used(learner)], [0, 2]);
});

test('withdrawing consent stops what is still waiting its turn', async () => {
  const gate = held(completion(feedbackReply()));
  provider.answerWith(gate.answer);
  const learner = await consenting();
  const attempt = await write(learner, {exam: 'celpip', skill: 'writing'});
  await ask(learner, attempt, 0);
  await ask(learner, attempt, 1);
  await gate.reached;
  await learner.patch('/me', {aiConsent: false});
  gate.release();
  const {feedback} = await settled(learner, attempt);
  assert.deepEqual(
    feedback.map(({status}) => status),
    ['done', 'failed'],
  );
  assert.deepEqual([provider.calls.length, await used(learner)], [1, 1]);
});

test("a skipped task, a question, an open attempt and another's attempt cost nothing", async () => {
  provider.answerWith(completion(feedbackReply()));
  const learner = await consenting();
  const question = {exam: 'tcf', skill: 'reading', part: 1};
  assert.equal(
    await ask(learner, await sitExam(learner, EMAIL, () => ' ')),
    'nothing_to_score',
  );
  assert.equal(
    await ask(learner, await sitExam(learner, question, () => 0)),
    'nothing_to_score',
  );
  assert.equal(
    await ask(learner, (await startExam(learner, EMAIL)).attempt),
    'not_submitted',
  );
  assert.equal(
    await ask(learner, await write(await consenting())),
    'not_found',
  );
  assert.deepEqual([provider.calls.length, await used(learner)], [0, 0]);
});

test('with no provider the answer is kept, with no band and no unit used', async () => {
  const learner = await consenting(await serverWith({}));
  const attempt = await write(learner);
  assert.equal(await ask(learner, attempt), 'ai_not_set_up');
  const {attempt: kept, feedback} = await settled(learner, attempt);
  assert.deepEqual(
    [Object.values(kept.answers), kept.level, feedback],
    [[ESSAY], null, []],
  );
  assert.equal(await used(learner), 0);
});

test('feedback left pending by a restart fails after the timeout and returns its unit', async () => {
  provider.answerWith(silent);
  const {app, env, signUp} = await serverWith({
    ...provider.env,
    AI_TIMEOUT_SECONDS: '1',
  });
  const {token} = await consenting({signUp});
  const stopping = await buildApp(readSettings(env));
  await stopping.ready();
  await replaceBank(stopping.content, sampleBank(1));
  const attempt = await write(caller(stopping, token));
  await ask(caller(stopping, token), attempt);
  await stopping.close();

  const learner = caller(app, token);
  assert.deepEqual(
    [await ask(learner, attempt), await used(learner)],
    ['pending', 1],
  );
  const result = await settled(learner, attempt);
  assert.deepEqual(
    [result.feedback[0].status, result.attempt.state, await used(learner)],
    ['failed', 'scored', 0],
  );
});

test("the stand-in's feedback says that it is fake", async t => {
  const fake = await startFakeAi();
  t.after(fake.close);
  const learner = await consenting(
    await serverWith({...provider.env, AI_BASE_URL: fake.url}),
  );
  for (const attempt of [await write(learner), await speak(learner)]) {
    assert.match((await scored(learner, attempt)).nextSteps[0], /Fake AI/);
  }
});
