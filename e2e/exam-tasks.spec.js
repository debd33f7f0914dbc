import {RECORDING_BYTES} from '#core/exams';
import {feedbackReply} from '../server/testing/exams.js';
import {completion, refusing} from '../server/testing/provider.js';
import {ESSAY, openExam, speakBriefly, watchPlayback} from './support/exams.js';
import {
  button,
  expect,
  field,
  newLearner,
  openTab,
  press,
  readyForOffline,
  serverWithAi,
  signIn,
  test as base,
  text,
} from './support/index.js';

const EMAIL = {exam: 'celpip', skill: 'writing', part: 1};
const ADVICE = {exam: 'celpip', skill: 'speaking', part: 1};

const test = base.extend({
  aiForOneTask: async ({}, provide) => {
    const ai = await serverWithAi({AI_MONTHLY_LIMIT: '1'});
    await provide(ai);
    await ai.close();
  },
});

test.use({permissions: ['microphone']});

const submitEssay = async (page, learner) => {
  await openExam(page, learner, EMAIL);
  await field(page, 'Your answer').fill(ESSAY);
  await press(page, 'Submit');
  await press(page, 'Go on');
};

test('check 8: with the quota used, Writing shows the message and nothing is called', async ({
  page,
  aiForOneTask: ai,
}) => {
  const learner = await newLearner(ai.url);
  const corrections = [{span: 'I goes', fix: 'I go', reason: 'No -s after I.'}];
  let release;
  const released = new Promise(resolve => (release = resolve));
  ai.answerWith(refusing(400), () => released);
  await signIn(page, learner);
  await submitEssay(page, learner);
  await press(page, 'Get AI feedback');
  expect(ai.calls).toEqual([]);
  await press(page, 'Accept');
  await expect(text(page, /^AI feedback failed/)).toBeVisible();
  await press(page, 'Retry');
  await expect(text(page, /^AI feedback is pending/)).toBeVisible();
  release(completion(feedbackReply({corrections})));
  for (const words of [
    '7 of 12',
    'Level estimate: CLB 7',
    'No -s after I.',
    'Link your ideas.',
  ]) {
    await expect(text(page, words)).toBeVisible();
  }

  ai.answerWith(refusing(400));
  await submitEssay(page, learner);
  await expect(
    text(page, 'Monthly AI scoring used. Resets on the 1st'),
  ).toBeVisible();
  expect(ai.calls).toEqual([]);
  expect((await learner.get('/me')).body.quota.used).toBe(1);
  await page.goto(`${learner.url}/app/settings`);
  await expect(text(page, 'AI scoring left this month: 0 of 1')).toBeVisible();
});

test('a unit that a quick failure returns is not shown as spent', async ({
  page,
  context,
  aiForOneTask: ai,
}) => {
  const learner = await newLearner(ai.url);
  await learner.patch('/me', {aiConsent: true});
  await signIn(page, learner);
  // The device sees the unit taken, and never sees the feedback pending.
  const seenTaken = page.waitForResponse(
    async reply =>
      reply.url().endsWith('/me') && (await reply.json()).quota.used === 1,
  );
  ai.answerWith((...call) => seenTaken.then(() => refusing(400)(...call)));
  await context.route(/\/attempts\/[\w-]+$/, async route => {
    await seenTaken;
    await expect
      .poll(async () => (await learner.get('/me')).body.quota.used)
      .toBe(0);
    await route.continue();
  });
  await submitEssay(page, learner);
  await expect(button(page, 'Retry')).toBeVisible();
});

test('leaving asks first, and the text and the clock survive a restart', async ({
  page,
  learner,
}) => {
  await page.clock.install();
  await signIn(page, learner);
  await openExam(page, learner, {exam: 'tcf', skill: 'writing'});
  const box = field(page, 'Your answer');
  await box.pressSequentially('J’aime le caf');
  await press(page, 'é');
  await box.press('Home');
  await press(page, 'ç');
  await page.keyboard.type('a, ');
  await expect(box).toHaveValue('ça, J’aime le café');
  await expect(text(page, /^4 words/)).toBeVisible();

  await page.setViewportSize({width: 360, height: 380});
  for (const control of [box, button(page, 'é'), button(page, 'Next')]) {
    await expect(control).toBeInViewport({ratio: 1});
  }
  await press(page, 'Back');
  await press(page, 'Stay');
  await press(page, 'Back');
  await press(page, 'Leave');
  await page.clock.fastForward('10:00');
  await page.goto(`${learner.url}/app/home`);
  await press(page, /^Continue your exam/);
  await expect(box).toHaveValue('ça, J’aime le café');
  await expect(page.getByRole('timer')).toHaveText(/^(49|48):/);
});

test('signing out warns of an unfinished essay, and keeps it for the next sign-in', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await openExam(page, learner, EMAIL);
  await field(page, 'Your answer').fill(ESSAY);
  await press(page, 'Back');
  await press(page, 'Leave');
  await openTab(page, 'Home');
  await press(page, 'Settings');
  await press(page, 'Sign out');
  await press(page, 'Sign out anyway');
  await field(page, 'Email').waitFor();

  await signIn(page, learner);
  await press(page, /^Continue your exam/);
  await expect(field(page, 'Your answer')).toHaveValue(ESSAY);
});

test('a denied microphone gets the settings prompt, and the task can be skipped', async ({
  page,
  context,
  learner,
}) => {
  await context.clearPermissions();
  await context.grantPermissions([]);
  await signIn(page, learner);
  await openExam(page, learner, ADVICE);
  await expect(text(page, /site settings/)).toBeVisible();
  await press(page, 'Skip this task');
  await expect(text(page, 'Skipped. It used no AI scoring.')).toBeVisible();
  await expect(text(page, 'No answer')).toBeVisible();
});

test('a recording made offline survives a restart, is sent later and is scored', async ({
  page,
  context,
  ai,
}) => {
  const learner = await newLearner(ai.url);
  const said = 'I think that you should take the job in Halifax.';
  ai.answerWith({text: said}, completion(feedbackReply({band: 9})));
  await learner.patch('/me', {aiConsent: true});
  await watchPlayback(page);
  await page.clock.install();
  await signIn(page, learner);
  await readyForOffline(page);
  await openExam(page, learner, ADVICE);
  await context.setOffline(true);
  await speakBriefly(page);
  await page.clock.fastForward('01:30');
  await expect(
    text(page, /^You're offline. Your answers are kept/),
  ).toBeVisible();

  await page.reload();
  await expect(page.getByRole('heading', {name: 'Submitted'})).toBeVisible();
  await context.setOffline(false);
  await expect(page.getByTestId('overall-score')).toHaveText('9 of 12');
  await expect(text(page, /nothing of your pronunciation/)).toBeVisible();
  expect(ai.calls[0].body.get('file').size).toBeGreaterThanOrEqual(
    RECORDING_BYTES.min,
  );
  await press(page, 'Play your answer');
  await page.waitForFunction(() => window.played[0]?.ended);
});

test('a take whose storing never ends is not submitted, and is there after a restart', async ({
  page,
  learner,
}) => {
  await page.clock.install();
  await signIn(page, learner);
  await openExam(page, learner, ADVICE);
  await speakBriefly(page);
  await page.evaluate(() => {
    const {put} = IDBObjectStore.prototype;
    IDBObjectStore.prototype.put = function (value, key) {
      if (key.includes('exams/sitting/') && !value.includes('recording_lost')) {
        const holdOpen = () => (this.get(key).onsuccess = holdOpen);
        holdOpen();
        window.isHeld = true;
      }
      return put.call(this, value, key);
    };
  });
  await page.clock.fastForward('01:30');
  await page.waitForFunction(() => window.isHeld);
  await page.clock.fastForward('00:01');
  await expect(text(page, 'Recording: speak now')).toBeVisible();

  await page.reload();
  await expect(text(page, /^Part of your answer was kept/)).toBeVisible();
  await press(page, 'Submit');
  await expect(text(page, /^AI feedback is not set up/)).toBeVisible();
  await expect(button(page, 'Play your answer')).toBeVisible();
});

test('closing the app in a take stops the clock, and the task can be recorded again', async ({
  page,
  learner,
}) => {
  await watchPlayback(page);
  await page.clock.install();
  await signIn(page, learner);
  await openExam(page, learner, {exam: 'celpip', skill: 'speaking'});
  await speakBriefly(page);
  await page.goto(`${learner.url}/app/home`);
  await page.clock.fastForward('01:00:00');
  await press(page, /^Continue your exam/);
  await press(page, 'Play your answer');
  await page.waitForFunction(() => window.played[0]?.ended);

  await press(page, 'Record again');
  await expect(page.getByRole('timer', {name: /^Recording/})).toHaveText(/^1:/);
  await expect(text(page, 'Task 1: Giving advice')).toBeVisible();
});

test('a take that cannot be stored keeps its page, and is never called skipped', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  const {attempt} = await openExam(page, learner, ADVICE);
  await page.evaluate(() => {
    Blob.prototype.arrayBuffer = () => Promise.reject(new Error('No space.'));
  });
  await press(page, 'Start speaking');
  await button(page, 'Stop recording').waitFor();
  await press(page, 'Submit');
  await expect(text(page, /^Your answer could not be kept/)).toBeVisible();
  await press(page, 'Submit');
  await press(page, 'Go on');
  await expect(
    text(page, /^The device could not keep this recording/),
  ).toBeVisible();
  const {body} = await learner.get(`/attempts/${attempt.id}`);
  expect(body.attempt.lostRecordings).toEqual({
    [attempt.itemIds[0]]: 'recording_lost',
  });
});
