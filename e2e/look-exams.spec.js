import {feedbackReply, sitExam} from '../server/testing/exams.js';
import {completion} from '../server/testing/provider.js';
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
  press,
  signIn,
  test,
  testEveryLook,
  text,
} from './support/index.js';

const FEEDBACK = feedbackReply({
  band: 9,
  criteria: [{name: 'linguistic', comment: 'Simple sentences, mostly right.'}],
  corrections: [{span: 'à le', fix: 'au', reason: 'À and le join as au.'}],
});

const starting = words => new RegExp(`^${words}`);

const wrongEvery =
  n =>
  ({id, options}, nth) =>
    options && (bankItem(id).answerIndex + (nth % n ? 0 : 1)) % 4;

const lookAt = async (look, screen, sign) => {
  await sign.first().scrollIntoViewIfNeeded();
  await look(screen);
};

test.use({permissions: ['microphone']});

testEveryLook(
  'the exam lists and results are whole and accessible',
  async ({page, learner, t, look}) => {
    await learner.patch('/me', {examTarget: 'celpip'});
    await signIn(page, learner);
    await openTab(page, t('tabs.exams'));
    await look('exams');
    await press(page, starting(t('exams.progress.title')));
    await lookAt(look, 'progress-empty', text(page, t('exams.progress.empty')));
    await press(page, t('common.back'));
    await press(page, starting(t('exams.full')));
    await look('start-mock');
    await press(page, t('common.back'));
    await press(page, starting(t('exams.skills.reading')));
    await look('start-section');

    await sitExam(learner, {exam: 'celpip', skill: 'listening'}, wrongEvery(2));
    const mock = await sitExam(learner, {exam: 'celpip'}, wrongEvery(5));
    await page.goto(`${learner.url}/app/progress`);
    await lookAt(
      look,
      'progress',
      page.getByRole('img', {name: starting(t('exams.skills.listening'))}),
    );
    await page.goto(`${learner.url}/app/results/${mock.id}`);
    await lookAt(look, 'results', page.getByTestId('overall-score'));
    await lookAt(look, 'wrong-answer', page.getByTestId('wrong-answer'));
  },
);

testEveryLook(
  'the runner is whole and accessible',
  async ({page, ai, settings, viewport, t, look}) => {
    test.slow();
    ai.answerWith(completion(FEEDBACK));
    const learner = await newLearner(ai.url, settings);
    const run = (exam, skill, part) =>
      openExam(page, learner, {exam, skill, ...(part && {part})}, t);
    await signIn(page, learner);

    await run('celpip', 'listening');
    await look('listening-audio');
    await press(page, t('exams.audio.skip'));
    await choose(page, 0, 1);
    await look('listening');
    await run('celpip', 'reading', 2);
    await lookAt(look, 'reading', page.locator('[role=img] img'));
    await run('celpip', 'speaking', 5);
    await look('speaking');
    await speakBriefly(page, t);
    await look('speaking-recording');
    await page.reload();
    await lookAt(
      look,
      'speaking-cut-off',
      text(page, t('exams.speaking.cutOff')),
    );

    await run('tcf', 'writing', 1);
    await field(page, t('exams.yourAnswer')).fill(
      'Chère Anna, je suis allé à le marché samedi.',
    );
    await look('writing');
    await page.setViewportSize({...viewport, height: 420});
    await expect(button(page, t('exams.submit'))).toBeInViewport({ratio: 1});
    await look('writing-keyboard');
    await page.setViewportSize(viewport);
    await press(page, t('exams.submit'));
    await press(page, t('exams.goOn'));
    await press(page, t('exams.feedback.get'));
    await lookAt(look, 'consent', text(page, new URL(ai.env.AI_BASE_URL).host));
    await press(page, t('consent.accept'));
    await lookAt(look, 'feedback', text(page, FEEDBACK.corrections[0].reason));

    await page.goto(`${learner.url}/app/exams`);
    await lookAt(look, 'unfinished', button(page, starting(t('exams.resume'))));
    await page.getByRole('switch').click();
    await expect(page.getByRole('switch')).toBeChecked();
    await press(page, starting(t('exams.skills.reading')));
    await pressStart(page, t);
    await choose(page, 0, 1);
    await look('learning');
  },
);
