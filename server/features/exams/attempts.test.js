import assert from 'node:assert/strict';
import {randomBytes, randomUUID} from 'node:crypto';
import {test} from 'node:test';
import {RECORDING_BYTES, isObjective, itemsOf} from '#core/exams';
import {
  replaceBank,
  sampleBank,
  sendRecording,
  sitExam,
  startExam,
} from '../../testing/exams.js';
import {startServer} from '../../testing/server.js';
import {readEstimates} from './progress.js';

const {app, signUp} = await startServer();
const bank = sampleBank(2);
await replaceBank(app.content, bank);

const keys = new Map(itemsOf(bank).map(item => [item.id, item.answerIndex]));
const firstRight = count => (item, index) =>
  isObjective(item.skill)
    ? (keys.get(item.id) + (index < count ? 0 : 1)) % 4
    : null;
const READING = {exam: 'celpip', skill: 'reading'};

test('keys, explanations and translations wait for the submission', async () => {
  const learner = await signUp();
  const started = await startExam(learner, {...READING, part: 1});
  const url = `/attempts/${started.attempt.id}`;
  assert.equal(started.attempt.state, 'in_progress');
  assert.equal(started.items.length, 11);
  for (const paper of [started, (await learner.get(url)).body]) {
    assert.doesNotMatch(
      JSON.stringify(paper),
      /answerIndex|Reason|Translation \d/,
    );
  }

  await learner.post(`${url}/submit`, {answers: {}});
  const {items} = (await learner.get(url)).body;
  assert.equal(items[1].answerIndex, 1);
  assert.match(items[1].explanation, /^Reason 2/);
});

test('learning mode has translations but no keys, and leaves estimates alone', async () => {
  const learner = await signUp();
  const choice = {...READING, learningMode: true};
  const {items} = await startExam(learner, choice);
  assert.match(items[0].translation, /^Translation 1/);
  assert.equal('answerIndex' in items[0], false);

  const attempt = await sitExam(learner, choice, firstRight(38));
  assert.deepEqual([attempt.skillScores, attempt.level], [{reading: 38}, null]);
  const {estimate, charts} = (await learner.get('/progress?exam=celpip')).body;
  assert.deepEqual([estimate.level, charts.reading], [null, []]);
});

test('a section is scored at once, and only its first submission counts', async () => {
  const learner = await signUp();
  const attempt = await sitExam(learner, READING, firstRight(28));
  assert.deepEqual(
    [attempt.state, attempt.skillScores, attempt.level],
    ['complete', {reading: 28}, 8],
  );
  const again = await learner.post(`/attempts/${attempt.id}/submit`, {
    answers: {},
  });
  assert.deepEqual(again.body.attempt, attempt);
});

test('answers stored just before a crash are scored at the next read', async () => {
  const learner = await signUp();
  const {id} = await sitExam(learner, READING, firstRight(28));
  await app.db
    .updateTable('attempts')
    .set({state: 'submitted', results: '{}'})
    .where('id', '=', id)
    .execute();
  assert.equal((await learner.get(`/attempts/${id}`)).body.attempt.level, 8);
});

test('starting twice at once with one id gives one paper', async () => {
  const learner = await signUp();
  const choice = {id: randomUUID(), exam: 'tcf'};
  const [first, second] = await Promise.all([
    startExam(learner, choice),
    startExam(learner, choice),
  ]);
  assert.equal(first.items.length, 84);
  assert.deepEqual(first, second);
});

test('a second mock repeats nothing, and a third takes the least recently seen', async () => {
  const learner = await signUp();
  const sit = async () =>
    (await startExam(learner, {exam: 'celpip'})).attempt.itemIds;
  const [first, second, third] = [await sit(), await sit(), await sit()];
  assert.equal(new Set([...first, ...second]).size, 2 * 86);
  assert.deepEqual(third, first);
});

test('an attempt keeps its own copy when the bank changes', async t => {
  const learner = await signUp();
  const {attempt, items} = await startExam(learner, {...READING, part: 2});
  t.after(() => replaceBank(app.content, bank));
  await replaceBank(app.content, []);

  const {body} = await learner.post(`/attempts/${attempt.id}/submit`, {
    answers: {[items[0].id]: 0},
  });
  assert.deepEqual(body.attempt.skillScores, {reading: 1});
  assert.equal((await startExam(learner, READING)).code, 'bank_short');
});

test('bad starts and answers are refused, and the attempt stays open', async () => {
  const learner = await signUp();
  for (const choice of [
    {...READING, part: 5},
    {...READING, kind: 'part'},
    {exam: 'tcf', kind: 'section'},
    {exam: 'ielts'},
  ]) {
    assert.equal((await startExam(learner, choice)).code, 'invalid');
  }
  const {attempt, items} = await startExam(learner, {exam: 'celpip'});
  const url = `/attempts/${attempt.id}`;
  const [question] = items;
  const task = items.find(item => item.skill === 'writing');
  for (const answers of [
    {[question.id]: 4},
    {[question.id]: -1},
    {[question.id]: 1.5},
    {[question.id]: '1'},
    {[task.id]: 1},
    {[task.id]: 'a'.repeat(10_001)},
    {[task.id]: 'a\0'},
    {elsewhere: 1},
  ]) {
    assert.equal((await learner.post(`${url}/submit`, {answers})).status, 400);
  }
  assert.equal((await learner.get(url)).body.attempt.state, 'in_progress');
});

test('an oversized or empty recording is refused, and the other answers are kept', async () => {
  const learner = await signUp();
  const {attempt, items} = await startExam(learner, {
    exam: 'tcf',
    skill: 'speaking',
  });
  const url = `/attempts/${attempt.id}`;
  const send = async (index, ...file) => {
    const reply = await sendRecording(
      learner,
      attempt.id,
      items[index].id,
      ...file,
    );
    return reply.body.code ?? reply.status;
  };
  const audio = randomBytes(2000);
  assert.equal(await send(0, audio), 204);
  assert.equal(await send(0, Buffer.alloc(0)), 'recording_empty');
  assert.equal(
    await send(1, Buffer.alloc(RECORDING_BYTES.max + 1)),
    'recording_large',
  );
  assert.equal(await send(2, audio, 'text/html'), 'recording_type');
  assert.equal(
    (await learner.put(`${url}/recordings/${items[2].id}`, {})).status,
    400,
  );

  const tooLarge = {[items[1].id]: 'recording_large'};
  const {body} = await learner.post(`${url}/submit`, {
    answers: {},
    lostRecordings: {
      [items[0].id]: 'recording_lost',
      elsewhere: 'recording_lost',
      ...tooLarge,
    },
  });
  assert.deepEqual(
    [body.attempt.state, body.attempt.recorded, body.attempt.lostRecordings],
    ['scored', [items[0].id], tooLarge],
  );
  assert.equal(await send(1, audio), 'already_submitted');
  const kept = await learner.get(`${url}/recordings/${items[0].id}`);
  assert.deepEqual(
    [kept.body, kept.headers['content-type']],
    [audio, 'audio/webm'],
  );
});

test("another learner's attempt is not found, and all of it goes with its account", async () => {
  const [owner, other] = [await signUp(), await signUp()];
  const {attempt, items} = await startExam(owner, {
    exam: 'tcf',
    skill: 'speaking',
  });
  const url = `/attempts/${attempt.id}`;
  const file = [attempt.id, items[0].id, randomBytes(2000)];
  await sendRecording(owner, ...file);
  const replies = await Promise.all([
    other.get(url),
    other.post(`${url}/submit`, {answers: {}}),
    other.get(`${url}/recordings/${items[0].id}`),
    sendRecording(other, ...file),
  ]);
  assert.deepEqual(
    replies.map(reply => reply.status),
    [404, 404, 404, 404],
  );

  await owner.delete('/account');
  for (const table of [
    'attempts',
    'attemptPapers',
    'answerRecordings',
    'seenExamSets',
  ]) {
    const rows = app.db
      .selectFrom(table)
      .select('userId')
      .where('userId', '=', owner.user.id);
    assert.deepEqual(await rows.execute(), []);
  }
});

test('progress runs oldest to newest, and the estimate is the lowest skill', async () => {
  const learner = await signUp();
  await sitExam(learner, READING, firstRight(15));
  await sitExam(learner, READING, firstRight(31));
  await sitExam(learner, {exam: 'celpip', skill: 'listening'}, firstRight(27));
  await sitExam(learner, {exam: 'celpip'}, () => null);

  const {estimate, charts, attempts} = (
    await learner.get('/progress?exam=celpip')
  ).body;
  assert.deepEqual(
    charts.reading.map(point => point.level),
    [5, 9],
  );
  assert.deepEqual(
    attempts.map(attempt => attempt.level),
    [5, 9, 7, null],
  );
  assert.deepEqual(estimate, {
    exam: 'celpip',
    level: 7,
    lowestSkill: 'listening',
    missing: ['writing', 'speaking'],
    skills: {listening: 7, reading: 9, writing: null, speaking: null},
  });
  assert.equal(
    (await readEstimates(app.db, learner.user.id, 'tcf')).level,
    null,
  );
});
