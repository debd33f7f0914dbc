import {completion, refusing} from '../server/testing/provider.js';
import {
  choice,
  correctionReply,
  deckReply,
  wordReply,
} from '../server/testing/assistant.js';
import {
  button,
  expect,
  field,
  newLearner,
  openTab,
  press,
  signIn,
  stringsFor,
  test,
  testEveryLook,
  text,
} from './support/index.js';

const openChat = async (page, url, settings) => {
  const learner = await newLearner(url, {examTarget: 'tcf', ...settings});
  await learner.patch('/me', {aiConsent: true});
  await signIn(page, learner, 'assistant');
  return learner;
};

const say = async (page, words, t = stringsFor()) => {
  await field(page, t('assistant.message')).fill(words);
  await press(page, t('assistant.send'));
};

const suggest = async (page, skill, option, t = stringsFor()) => {
  const inSheet = name =>
    page.getByRole('dialog').getByRole('button', {name}).click();
  await press(page, t('assistant.suggestions'));
  await inSheet(t(`assistant.skills.${skill}`));
  if (option) {
    await inSheet(option);
  }
};

const messagesOf = async learner =>
  (await learner.get('/assistant/messages')).body.messages;

test('check 9: declining consent sends nothing and returns to Home', async ({
  page,
  ai,
  t,
}) => {
  ai.answerWith(refusing(400));
  const learner = await newLearner(ai.url);
  await signIn(page, learner);
  const requests = [];
  page.on('request', request => requests.push(new URL(request.url()).pathname));

  await openTab(page, 'Assistant');
  await expect(page.getByRole('dialog')).toContainText(
    new URL(ai.env.AI_BASE_URL).host,
  );
  await expect(page.getByRole('dialog')).toContainText(
    'Your messages to the assistant',
  );
  await press(page, 'Decline');
  await expect(page.getByRole('tab', {name: 'Home'})).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(page.getByRole('dialog')).toHaveCount(0);

  expect(requests.filter(path => path.startsWith('/assistant'))).toEqual([]);
  expect((await learner.get('/me')).body.user.aiConsentAt).toBeNull();
  expect(
    (await learner.post('/assistant/messages', {text: 'Hello'})).body.code,
  ).toBe('consent_required');
  expect(await messagesOf(learner)).toEqual([]);
  expect(ai.calls).toEqual([]);

  await openTab(page, 'Assistant');
  await press(page, 'Accept');
  await expect(field(page, 'Message')).toBeVisible();

  await openTab(page, 'Home');
  await press(page, 'Settings');
  await press(page, t('settings.aiWithdraw'));
  await expect(text(page, t('settings.aiNotConsented'))).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('with no provider, the suggestions work from the app’s own data', async ({
  page,
  server,
}) => {
  const learner = await openChat(page, server.url);
  await press(page, 'Explain a word or phrase');
  await expect(field(page, 'Message')).toBeFocused();
  await page.keyboard.type('aiment');
  await page.keyboard.press('Enter');
  await expect(text(page, 'aimer', {exact: true})).toBeVisible();
  await press(page, 'Save word');
  await expect
    .poll(async () => (await learner.pull()).cards)
    .toMatchObject([{front: 'aimer'}]);

  await suggest(page, 'deck', 'Housing');
  await press(page, 'Open deck');
  await expect(button(page, /^une maison/)).toBeVisible();
  await press(page, 'Back');

  await suggest(page, 'quiz', 'The subjunctive');
  for (let index = 0; index < 6; index += 1) {
    await expect(text(page, `Question ${index + 1} of 6`)).toBeVisible();
    const keys = /^(fasses|soyez|soit|puisses|viendras|a)$/;
    await press(page, keys);
    await expect(text(page, 'Correct', {exact: true})).toBeVisible();
    if (index < 5) {
      await press(page, 'Next question');
    }
  }
  await expect(text(page, 'Your score: 6 of 6')).toBeVisible();

  await suggest(page, 'lessons', 'A1');
  await button(page, /Story · A1/)
    .first()
    .click();
  await expect(page).toHaveURL(/story\/fr-/);
  await press(page, 'Back');
  await button(page, /Sentence practice · A1/)
    .first()
    .click();
  await expect(page).toHaveURL(/sentences\?setId=/);
  await press(page, 'Back');

  await suggest(page, 'correct');
  await say(page, 'Je suis trente ans.');
  await expect(
    text(page, 'Correcting writing needs an AI provider'),
  ).toBeInViewport();
  await say(page, 'Hello');
  await expect(text(page, 'Free chat needs an AI provider')).toBeInViewport();

  await page.reload();
  await expect(text(page, 'Free chat needs an AI provider')).toBeInViewport();
  await expect(text(page, 'Your score: 6 of 6')).toBeVisible();
  await press(page, 'Show earlier messages');
  await expect(text(page, 'From the app · not AI')).toHaveCount(6);
  await expect(text(page, 'AI · can be wrong')).toHaveCount(0);
});

test('Start task opens the part that was found, with a provider and without', async ({
  page,
  server,
  ai,
}) => {
  const start = async learner => {
    await press(page, 'Start task');
    const [{payload}] = (await messagesOf(learner)).at(-1).actions;
    const {exam, skill, part, level} = payload;
    expect([exam, level]).toEqual(['tcf', 'B1']);
    await expect(page).toHaveURL(new RegExp(`tcf.*${skill}.*${part}`));
  };
  const unaided = await openChat(page, server.url);
  await suggest(page, 'task', 'B1');
  await start(unaided);

  const aided = await openChat(page, ai.url);
  ai.answerWith(choice('task', {level: 'B1'}));
  await say(page, 'Un exercice B1, s’il te plaît');
  await start(aided);
});

test('with a provider, the learner’s own words choose the skill', async ({
  page,
  ai,
}) => {
  const learner = await openChat(page, ai.url);
  ai.answerWith(choice('explain', {subject: 'bail'}), wordReply());
  await say(page, 'What does bail mean?');
  await expect(text(page, '/baj/')).toBeVisible();
  await press(page, 'Save word');
  await expect
    .poll(async () => (await learner.pull()).cards)
    .toMatchObject([{front: 'bail', back: 'lease'}]);

  ai.answerWith(choice('correct'), correctionReply());
  await say(page, 'Je suis trente ans.');
  await expect(text(page, 'J’ai trente ans.')).toBeVisible();
  await expect(text(page, 'Age takes avoir.')).toBeVisible();

  const question = {
    prompt: 'Il ____ froid.',
    right: 'fait',
    wrong: ['font'],
    explanation: 'Weather takes il fait.',
  };
  ai.answerWith(
    choice('quiz', {subject: 'weather'}),
    completion({title: 'Weather', questions: [question]}),
  );
  await say(page, 'Test me on the weather');
  await press(page, 'font');
  await expect(text(page, 'Weather takes il fait.')).toBeVisible();
  await expect(text(page, 'Your score: 0 of 1')).toBeVisible();

  ai.answerWith(choice('lessons', {level: 'B2'}));
  await say(page, 'Something hard to read');
  await expect(button(page, /Story · B2/).first()).toBeVisible();

  ai.answerWith(choice('chat', {answer: '<b>Bonjour</b> !'}));
  await say(page, 'Salut');
  await expect(text(page, '<b>Bonjour</b> !')).toBeVisible();
  await expect(text(page, 'AI · can be wrong')).toHaveCount(4);
});

test('a failed, lost or slow reply keeps the message, and Retry makes one deck', async ({
  page,
  ai,
}) => {
  await page.clock.install();
  const learner = await openChat(page, ai.url);
  ai.answerWith(refusing(401));
  await say(page, 'Cards about hockey');
  await expect(
    text(page, 'The AI provider gave no usable answer'),
  ).toBeVisible();
  await page.reload();
  await expect(text(page, 'Cards about hockey')).toBeVisible();

  let release;
  const held = new Promise(resolve => (release = resolve));
  ai.answerWith(choice('deck', {subject: 'hockey'}), () =>
    held.then(() => deckReply(3)),
  );
  await press(page, 'Retry');
  await expect.poll(() => ai.calls.length).toBe(2);
  await page.clock.fastForward(16_000);
  await expect(text(page, 'The reply is slow')).toBeVisible();
  await press(page, 'Retry');
  await page.reload();
  await press(page, 'Retry');
  release();

  await press(page, 'Open deck');
  await expect(button(page, /^mot 1/)).toBeVisible();
  expect((await learner.pull()).decks).toHaveLength(1);
  expect(await messagesOf(learner)).toHaveLength(2);
  expect(ai.calls).toHaveLength(2);
});

test('offline it is disabled, and neither the chat nor typed text is lost', async ({
  page,
  context,
  server,
}) => {
  const learner = await openChat(page, server.url);
  await page.route('**/assistant/messages', route =>
    route.request().method() === 'POST' ? route.abort() : route.continue(),
  );
  await say(page, 'Never arrived');
  await expect(button(page, 'Retry')).toBeVisible();
  await page.unrouteAll();
  await page.reload();
  await press(page, 'Retry');
  await expect(text(page, 'Free chat needs an AI provider')).toBeVisible();

  await field(page, 'Message').fill('a'.repeat(2001));
  await expect(text(page, 'Too long: 2,001 of 2,000')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await context.setOffline(true);
  await expect(text(page, "You're offline", {exact: true})).toBeVisible();
  await expect(field(page, 'Message')).toHaveCount(0);
  await expect(text(page, 'Never arrived')).toBeVisible();
  await context.setOffline(false);
  await expect(field(page, 'Message')).toHaveValue('a'.repeat(2001));

  await press(page, 'Delete the chat');
  await press(page, 'Delete');
  await expect(button(page, 'Build a deck')).toBeVisible();
  expect(await messagesOf(learner)).toEqual([]);
});

test('a long chat opens at its end, pages back, and keeps its box above the keyboard', async ({
  page,
  server,
}) => {
  const learner = await openChat(page, server.url);
  for (let count = 1; count <= 17; count += 1) {
    await learner.post('/assistant/messages', {text: `Note ${count}.`});
  }
  await page.setViewportSize({width: 360, height: 400});
  await page.reload();
  await expect(text(page, 'Note 17.')).toBeInViewport();
  await expect(button(page, 'Send')).toBeInViewport({ratio: 1});
  await press(page, 'Show earlier messages');
  await expect(text(page, 'Note 3.')).toBeVisible();
  await press(page, 'Show earlier messages');
  await expect(text(page, 'Note 1.')).toBeVisible();
  await expect(button(page, 'Show earlier messages')).toHaveCount(0);
});

testEveryLook(
  'the assistant is whole and accessible',
  async ({page, context, ai, settings, t, look: lookAt}) => {
    const look = async (screen, key) => {
      await text(page, t(key)).last().waitFor();
      await lookAt(`assistant-${screen}`);
    };
    const learner = await newLearner(ai.url, {examTarget: 'tcf', ...settings});
    await signIn(page, learner, 'assistant');
    await look('consent', new URL(ai.env.AI_BASE_URL).hostname);
    await press(page, t('consent.accept'));
    await look('empty', 'assistant.skills.deck');
    ai.answerWith(wordReply());
    await suggest(page, 'explain', null, t);
    await say(page, 'bail', t);
    await look('word', '/baj/');
    await suggest(page, 'correct', null, t);
    await field(page, t('assistant.message')).fill('Je suis trente ans.');
    await look('writing', 'assistant.skills.correct');
    ai.answerWith(correctionReply());
    await press(page, t('assistant.send'));
    await look('correction', 'Age takes avoir.');
    await suggest(page, 'quiz', null, t);
    const point = page
      .getByRole('dialog')
      .getByRole('button', {name: /A1$/})
      .first();
    await point.waitFor();
    await look('points', 'assistant.otherTopic');
    await point.click();
    await look('quiz', '____');
    await page.getByRole('log').getByRole('button').last().click();
    await look('marked', 'assistant.next');
    await suggest(page, 'task', null, t);
    await look('levels', 'assistant.otherLevel');
    await press(page, t('assistant.myLevel'));
    await look('task', 'assistant.startTask');
    await suggest(page, 'lessons', 'A1', t);
    await text(page, /[·،] A1/)
      .last()
      .waitFor();
    await lookAt('assistant-lessons');
    ai.answerWith(choice('deck'), deckReply(12));
    await say(page, 'hockey', t);
    await look('deck', 'assistant.openDeck');
    ai.answerWith(refusing(400));
    await say(page, 'سلام، حالت چطور است؟', t);
    await look('failed', 'common.retry');
    await context.setOffline(true);
    await look('offline', 'common.offline');
  },
);
