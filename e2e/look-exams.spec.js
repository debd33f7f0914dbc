import {feedbackReply, sitExam} from '../server/testing/exams.js';
import {completion, mockProvider} from '../server/testing/provider.js';
import {bankItem, choose, openExam} from './support/exams.js';
import {
  LOOKS,
  button,
  checkLook,
  expect,
  field,
  newLearner,
  openTab,
  ownServer,
  press,
  signIn,
  stringsFor,
  test,
  text,
} from './support/index.js';

const ESSAY = 'Chère Anna, je suis allé à le marché samedi.';
const FEEDBACK = feedbackReply({
  band: 9,
  criteria: [{name: 'linguistic', comment: 'Simple sentences, mostly right.'}],
  corrections: [{span: 'à le', fix: 'au', reason: 'À and le join as au.'}],
});

let provider;
let server;
test.beforeAll(async () => {
  provider = await mockProvider();
  provider.answerWith(completion(FEEDBACK));
  server = await ownServer(provider.env);
});
test.afterAll(() => server.close().then(provider.close));

for (const {name, settings, viewport} of LOOKS) {
  test(`the exam screens are whole and accessible: ${name}`, async ({
    page,
    context,
  }) => {
    test.slow();
    const t = stringsFor(settings.uiLang);
    const learner = await newLearner(server.url, {
      ...settings,
      examTarget: 'celpip',
    });
    await learner.patch('/me', {aiConsent: true});
    const wrongEvery =
      n =>
      ({id}, nth) =>
        (bankItem(id).answerIndex + (nth % n ? 0 : 1)) % 4;
    await sitExam(learner, {exam: 'celpip', skill: 'listening'}, wrongEvery(2));
    const mock = await sitExam(
      learner,
      {exam: 'celpip'},
      (item, nth) => item.options && wrongEvery(5)(item, nth),
    );
    await context.grantPermissions(['microphone']);
    await page.setViewportSize(viewport);
    const look = async (screen, sign) => {
      await sign?.first().scrollIntoViewIfNeeded();
      await checkLook(page, `${screen}-${name}`);
    };
    const run = (exam, skill, part) =>
      openExam(
        page,
        learner,
        {exam, skill, ...(part && {part})},
        t('exams.start.go'),
      );

    await signIn(page, learner);
    await openTab(page, t('tabs.exams'));
    await look('exams');
    await press(page, new RegExp(`^${t('exams.progress.title')}`));
    await page.getByRole('img').first().waitFor();
    await look('progress');
    await press(page, t('common.back'));
    await press(page, new RegExp(`^${t('exams.full')}`));
    await look('start');
    await page.goto(`${server.url}/app/results/${mock.id}`);
    await look('results', page.getByTestId('overall-score'));
    await look('wrong-answer', page.getByTestId('wrong-answer'));

    await run('celpip', 'listening');
    await press(page, t('exams.audio.skip'));
    await choose(page, 0, 1);
    await look('listening');
    await run('celpip', 'reading', 2);
    await look('reading');
    await run('celpip', 'speaking', 3);
    await look('speaking');
    await run('tcf', 'writing', 1);
    await field(page, t('exams.yourAnswer')).fill(ESSAY);
    await look('writing');
    await page.setViewportSize({...viewport, height: 420});
    await expect(button(page, t('exams.submit'))).toBeInViewport({ratio: 1});
    await look('writing-keyboard');
    await page.setViewportSize(viewport);
    await press(page, t('exams.submit'));
    await press(page, t('exams.goOn'));
    await look('feedback', text(page, FEEDBACK.corrections[0].reason));

    await page.goto(`${server.url}/app/home`);
    await look('exam-home', button(page, new RegExp(`^${t('exams.resume')}`)));
    await openTab(page, t('tabs.exams'));
    await page.getByRole('switch').click();
    await run('tcf', 'reading', 2);
    await choose(page, 0, 1);
    await look('learning');
  });
}
