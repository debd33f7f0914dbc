import {stagesOf} from '#core/exams';
import {
  ESSAY,
  bankItem,
  choose,
  openExam,
  pressStart,
  speakBriefly,
  watchPlayback,
} from './support/exams.js';
import {
  button,
  doubleTap,
  expect,
  field,
  newLearner,
  openTab,
  press,
  signIn,
  test,
  text,
} from './support/index.js';

const stored = async (learner, {id}) =>
  (await learner.get(`/attempts/${id}`)).body.attempt;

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
  await watchPlayback(page);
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
  const played = await page.evaluate(() => window.played.map(({src}) => src));
  expect([played.length, new Set(played).size]).toEqual([3, 3]);
});

test('learning mode has no timer, and has translations and tappable words', async ({
  page,
  server,
}) => {
  const learner = await newLearner(server.url, {nativeLang: 'fa'});
  await signIn(page, learner, 'exam-start?exam=tcf&skill=reading&part=1');
  await page.getByRole('switch', {name: 'Learning mode'}).click();
  const {items, sets} = await pressStart(page);
  for (const translation of [
    items[0].translations.fa,
    sets[0].passageTranslation,
  ]) {
    await expect(text(page, translation.split('\n')[0]).first()).toBeVisible();
  }
  await expect(page.getByRole('timer')).toHaveCount(0);
  await text(page, sets[0].passage.match(/(?<= )\p{L}{4,}(?= )/u)[0], {
    exact: true,
  })
    .first()
    .click();
  await expect(page.getByRole('dialog')).toBeVisible();
});

test('a double tap on Next turns one page', async ({page, learner}) => {
  await signIn(page, learner);
  await openExam(page, learner, {exam: 'tcf', skill: 'reading'});
  await doubleTap(button(page, 'Next'));
  await expect(button(page, 'Next')).toBeEnabled();
  await expect(text(page, 'Question 2 of 39')).toBeVisible();
});
