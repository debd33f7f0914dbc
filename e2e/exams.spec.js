import {stagesOf} from '#core/exams';
import {feedbackReply} from '../server/testing/exams.js';
import {
  completion,
  mockProvider,
  refusing,
} from '../server/testing/provider.js';
import {
  bankItem,
  choose,
  openExam,
  pressStart,
  speakBriefly,
} from './support/exams.js';
import {
  button,
  expect,
  field,
  newLearner,
  openTab,
  ownServer,
  press,
  readyForOffline,
  signIn,
  test as base,
  text,
} from './support/index.js';

const EMAIL = {exam: 'celpip', skill: 'writing', part: 1};
const ADVICE = {exam: 'celpip', skill: 'speaking', part: 1};
const ESSAY = 'Dear Sam, I goes to the library every Sunday.';

const test = base.extend({
  // A server with a provider and one unit of quota, and a learner of it.
  ai: async ({}, provide) => {
    const provider = await mockProvider();
    const server = await ownServer({...provider.env, AI_MONTHLY_LIMIT: '1'});
    await provide({provider, learner: await newLearner(server.url)});
    provider.close();
    await server.close();
  },
});

const stored = async (learner, {id}) =>
  (await learner.get(`/attempts/${id}`)).body.attempt;

const submitEssay = async (page, learner) => {
  await openExam(page, learner, EMAIL);
  await field(page, 'Your answer').fill(ESSAY);
  await press(page, 'Submit');
  await press(page, 'Go on');
};

test('check 6: finished Reading shows the score and each wrong answer at once', async ({
  page,
  learner,
}) => {
  await signIn(page, learner);
  await openTab(page, 'Exams');
  await press(page, /^Reading/);
  await press(page, /^Part 1/);
  const items = (await pressStart(page)).items.map(({id}) => bankItem(id));
  const given = (item, nth) => (item.answerIndex + (nth < 2 ? 1 : 0)) % 4;
  for (const [nth, item] of items.entries()) {
    await choose(page, nth, given(item, nth));
  }
  await press(page, 'Submit');

  await expect(text(page, '82%')).toHaveCount(1);
  await expect(text(page, '9 of 11')).toHaveCount(1);
  await expect(text(page, 'No level estimate yet')).toBeVisible();
  const wrong = page.getByTestId('wrong-answer');
  await expect(wrong).toHaveCount(2);
  for (const [nth, item] of items.slice(0, 2).entries()) {
    const {prompt, options, answerIndex, explanation} = item;
    for (const words of [
      prompt,
      options[given(item, nth)],
      options[answerIndex],
      explanation,
    ]) {
      await expect(wrong.nth(nth)).toContainText(words);
    }
  }
});

test('check 7: a full mock submits itself when the last timer reaches zero', async ({
  page,
  context,
  learner,
}) => {
  await page.clock.install();
  await signIn(page, learner);
  const {attempt, items} = await openExam(page, learner, {exam: 'celpip'});
  await press(page, 'Skip to the questions');
  await choose(page, 0, bankItem(items[0].id).answerIndex);
  await page.clock.fastForward('08:00');
  await expect(text(page, 'Part 2: Daily life conversation')).toBeVisible();

  await context.setOffline(true);
  await page.clock.fastForward('02:30:00');
  await expect(page.getByRole('heading', {name: 'Submitted'})).toBeVisible();
  await context.setOffline(false);
  await expect(text(page, /^1 of 38/)).toBeVisible();
  expect(await stored(learner, attempt)).toMatchObject({
    submittedAt: expect.any(String),
    skillScores: {listening: 1, reading: 0},
  });
});

test('check 8: with the quota used, Writing shows the message and nothing is called', async ({
  page,
  ai: {provider, learner},
}) => {
  const corrections = [{span: 'I goes', fix: 'I go', reason: 'No -s after I.'}];
  let release;
  const released = new Promise(resolve => (release = resolve));
  provider.answerWith(refusing(400), () => released);
  await signIn(page, learner);
  await submitEssay(page, learner);
  await press(page, 'Get AI feedback');
  expect(provider.calls).toEqual([]);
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

  provider.answerWith(refusing(400));
  await submitEssay(page, learner);
  await expect(
    text(page, 'Monthly AI scoring used. Resets on the 1st'),
  ).toBeVisible();
  expect(provider.calls).toEqual([]);
  expect((await learner.get('/me')).body.quota.used).toBe(1);
  await page.goto(`${learner.url}/app/settings`);
  await expect(text(page, 'AI scoring left this month: 0 of 1')).toBeVisible();
});

const answerPage = async (page, items, label) => {
  const [{skill}] = items;
  if (skill === 'writing') {
    await field(page, 'Your answer').fill(ESSAY);
  } else if (skill === 'speaking') {
    await speakBriefly(page);
  } else {
    const skip = button(page, 'Skip to the questions');
    const question = page.getByRole('radiogroup', {name: label});
    await skip.or(question).waitFor();
    if (await skip.isVisible()) {
      await skip.click();
    }
    for (const [nth, item] of items.entries()) {
      await choose(page, nth, item.answerIndex);
    }
  }
  const closesWriting =
    skill === 'writing' && (await button(page, 'Submit').isVisible());
  await press(page, /^(Next|Submit)$/);
  if (closesWriting) {
    await press(page, 'Go on');
  }
};

for (const [exam, level, questions, tasks] of [
  ['celpip', 'CLB 10+', 38, 10],
  ['tcf', 'NCLC 10+', 39, 6],
]) {
  test(`a whole ${exam} mock is sat offline, from Start to the estimate on Home`, async ({
    page,
    context,
    server,
  }) => {
    test.slow();
    const learner = await newLearner(server.url, {examTarget: exam});
    await context.grantPermissions(['microphone']);
    await signIn(page, learner);
    await openTab(page, 'Exams');
    await press(page, /^Full mock exam/);
    const {attempt, items} = await pressStart(page);
    await context.setOffline(true);
    for (const {pages} of stagesOf(items)) {
      for (const ids of pages) {
        await answerPage(
          page,
          ids.map(bankItem),
          `Question ${pages.flat().indexOf(ids[0]) + 1} of`,
        );
      }
    }
    await context.setOffline(false);

    await expect(page.getByTestId('overall-score')).toHaveText('100%');
    await expect(text(page, /^AI feedback is not set up/)).toHaveCount(tasks);
    const {state, skillScores, answers, recorded} = await stored(
      learner,
      attempt,
    );
    expect([state, skillScores]).toEqual([
      'scored',
      {listening: questions, reading: questions},
    ]);
    expect([...Object.keys(answers), ...recorded].sort()).toEqual(
      [...attempt.itemIds].sort(),
    );

    await press(page, 'Back');
    await openTab(page, 'Home');
    await press(
      page,
      new RegExp(`^Level estimate: ${level.replace('+', '.')}`),
    );
    await expect(
      page.getByRole('img', {name: /^Reading\. .*100%$/}),
    ).toBeVisible();
    await expect(
      text(page, /No level yet for Writing, Speaking/),
    ).toBeVisible();
  });
}

test('Listening plays its file once, offline, and then times the question', async ({
  page,
  context,
  learner,
}) => {
  await page.addInitScript(() => {
    const {play} = HTMLMediaElement.prototype;
    window.played = [];
    HTMLMediaElement.prototype.play = function () {
      this.playbackRate = 16;
      window.played.push(this.src);
      return play.call(this);
    };
  });
  await page.clock.install();
  await signIn(page, learner);
  await openExam(page, learner, {exam: 'celpip', skill: 'listening', part: 1});
  await context.setOffline(true);
  await expect(
    page.getByRole('timer', {name: /^Time for this question/}),
  ).toBeVisible({timeout: 40_000});
  await expect(button(page, 'Play the recording')).toHaveCount(0);
  await page.clock.fastForward('00:30');
  await expect(text(page, 'Question 2 of 8')).toBeVisible();
  await expect(text(page, 'Answer now.')).toBeVisible();
  const played = await page.evaluate(() => window.played);
  expect([played.length, new Set(played).size]).toEqual([3, 3]);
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

  await page.goto(`${learner.url}/app/settings`);
  await press(page, 'Sign out');
  await expect(button(page, 'Sign out anyway')).toBeVisible();
});

test('learning mode has no timer, and has translations and tappable words', async ({
  page,
  server,
}) => {
  const learner = await newLearner(server.url, {nativeLang: 'fa'});
  await signIn(page, learner, 'exam-start?exam=tcf&skill=reading&part=1');
  await page.getByRole('switch', {name: 'Learning mode'}).click();
  const {items, sets} = await pressStart(page);
  await expect(
    text(page, items[0].translations.fa.split('\n')[0]),
  ).toBeVisible();
  await expect(text(page, sets[0].passageTranslation)).toBeVisible();
  await expect(page.getByRole('timer')).toHaveCount(0);
  await text(page, sets[0].passage.match(/(?<= )\p{L}{4,}(?= )/u)[0], {
    exact: true,
  })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a denied microphone gets the settings prompt, and the task can be skipped', async ({
  page,
  context,
  learner,
}) => {
  await context.grantPermissions([]);
  await signIn(page, learner);
  await openExam(page, learner, ADVICE);
  await expect(text(page, /site settings/)).toBeVisible();
  await press(page, 'Skip this task');
  await expect(text(page, 'Skipped. It used no AI scoring.')).toBeVisible();
});

test('a recording made offline survives a restart, is sent later and is scored', async ({
  page,
  context,
  ai: {provider, learner},
}) => {
  const said = 'I think that you should take the job in Halifax.';
  provider.answerWith({text: said}, completion(feedbackReply({band: 9})));
  await learner.patch('/me', {aiConsent: true});
  await context.grantPermissions(['microphone']);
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
  expect(provider.calls[0].body.get('file').size).toBeGreaterThan(1000);
  await press(page, 'Play your answer');
  await expect(button(page, 'Stop')).toBeVisible();
  await expect(button(page, 'Play your answer')).toBeVisible();
  await expect(text(page, 'This could not be played.')).toHaveCount(0);
});
