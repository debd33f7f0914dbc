import assert from 'node:assert/strict';
import {randomUUID} from 'node:crypto';
import {after, test} from 'node:test';
import {UI_LANGUAGES} from '#core';
import {choice, correctionReply, deckReply} from '../../testing/assistant.js';
import {sitExam} from '../../testing/exams.js';
import {mockProvider} from '../../testing/provider.js';
import {pullAll} from '../../testing/records.js';
import {startServer} from '../../testing/server.js';
import {Assistant} from './Assistant.js';
import {examplesOf} from './examples.js';
import {GRAMMAR_POINTS} from './grammar.js';
import {pronunciationsOf} from './pronunciation.js';

const PATH = '/assistant/messages';
const provider = await mockProvider();
after(provider.close);
const {app, signUp} = await startServer(provider.env);

const newLearner = async () => {
  const learner = await signUp();
  await learner.patch('/me', {aiConsent: true, examTarget: 'tcf'});
  return {...learner, say: async body => (await learner.post(PATH, body)).body};
};

test('a message holds 1 to 2,000 characters, and a learner sends 20 a minute', async () => {
  const {say} = await newLearner();
  const codeOf = async text => (await say({text, skill: 'lessons'})).code;
  assert.equal(await codeOf(' '), 'message_empty');
  assert.equal(await codeOf('a'.repeat(2001)), 'message_long');
  assert.equal(await codeOf('a\0'), 'invalid');
  const codes = [];
  for (let count = 0; count < 21; count += 1) {
    codes.push(await codeOf('😀'.repeat(2000)));
  }
  assert.deepEqual([codes[0], codes.at(-1)], [undefined, 'rate_limited']);
});

test('one id makes one deck of 30 cards at most, also from two processes at once', async () => {
  const learner = await newLearner();
  const body = {id: randomUUID(), text: 'hockey', skill: 'deck'};
  provider.answerWith(deckReply(45));
  const [first, second, other] = await Promise.all([
    learner.say(body),
    learner.say(body),
    new Assistant(app).send(learner.user, body),
  ]);
  assert.deepEqual(first, second);
  assert.equal(other.reply.id, first.message.id);
  assert.deepEqual(await learner.say(body), first);
  const {decks, cards} = await pullAll(learner);
  assert.deepEqual([decks.length, cards.length], [1, 30]);
});

test('a correction keeps only whole words of the text, and never reads as clean when none is found', async () => {
  const {say} = await newLearner();
  const body = {text: 'Anna a trente an.', skill: 'correct'};
  const invented = {span: 'absent', fix: 'x', reason: 'r'};
  provider.answerWith(
    correctionReply([
      invented,
      {span: 'an', fix: 'ans', reason: 'r'},
      {span: 'rent', fix: 'x', reason: 'r'},
    ]),
  );
  assert.equal((await say(body)).message.text, 'Anna a trente ans.');
  provider.answerWith(correctionReply([invented]));
  assert.equal((await say(body)).code, 'ai_failed');
});

test('a quiz hides its keys, counts the first answer, and is its owner’s alone', async () => {
  const [learner, other] = [await newLearner(), await newLearner()];
  const {message} = await learner.say({text: 'Le subjonctif', skill: 'quiz'});
  assert.deepEqual(Object.keys(message.result.questions[0]), [
    'prompt',
    'options',
  ]);
  const answer = (who, pick) =>
    who.post(`${PATH}/${message.replyTo}/answers`, {question: 0, choice: pick});
  assert.equal((await answer(other, 0)).status, 404);
  assert.equal((await answer(learner, 3)).status, 400);
  await answer(learner, 1);
  assert.equal(
    (await answer(learner, 2)).body.message.result.questions[0].chosen,
    1,
  );
  assert.deepEqual((await other.get(PATH)).body.messages, []);
});

test('a task follows the estimate, and the learner’s words stay out of the instructions', async () => {
  const learner = await newLearner();
  await sitExam(learner, {exam: 'tcf', skill: 'reading'}, (item, index) =>
    index === 0 ? 0 : undefined,
  );
  provider.answerWith(choice('task'));
  const {message} = await learner.say({text: 'Something to practise'});
  assert.deepEqual(message.result, {
    kind: 'task',
    level: 'A1',
    basis: 'estimate',
  });
  assert.deepEqual(message.actions[0].payload, {
    exam: 'tcf',
    skill: 'reading',
    part: 1,
    level: 'A1',
  });
  assert.doesNotMatch(
    provider.calls[0].body.messages[0].content,
    /Something to practise/,
  );
});

test('a story gives an example only for the whole word, and its shortest first', async () => {
  const paragraphs = [
    'Il pleut. Le vent du nord souffle fort.',
    'Souvent, il vente.',
    'Vent frais !',
    'Il part aujourd’hui.',
  ];
  const content = {
    published: kind => (kind === 'story' ? [{lang: 'fr', paragraphs}] : []),
  };
  const textsFor = async headword =>
    (await examplesOf(content, 'fr', {headword})).map(({text}) => text);
  assert.deepEqual(await textsFor('vent'), [
    'Vent frais !',
    'Le vent du nord souffle fort.',
  ]);
  assert.deepEqual(await textsFor("aujourd'hui"), [paragraphs[3]]);
  assert.deepEqual(await textsFor('v.nt ([{*+?^$|\\-}])'), []);
});

test('English is transcribed with stress at the start of its syllable', () => {
  assert.deepEqual(
    ['lease', 'extreme', 'apartment', 'give up', 'zzzq'].map(
      word => pronunciationsOf(word)[0],
    ),
    ['lis', 'ɛkˈstrim', 'əˈpɑrtmənt', 'ɡɪv ʌp', undefined],
  );
});

test('each language has ten grammar points, with balanced keys and translated rules', () => {
  assert.equal(GRAMMAR_POINTS.filter(({lang}) => lang === 'en').length, 10);
  assert.equal(GRAMMAR_POINTS.filter(({lang}) => lang === 'fr').length, 10);
  for (const {titles, rules, questions} of GRAMMAR_POINTS) {
    assert.deepEqual(
      questions.map(({answerIndex}) => answerIndex).sort(),
      [0, 0, 1, 1, 2, 2],
    );
    for (const {prompt, options, rule} of questions) {
      assert.match(prompt, /____/);
      assert.equal(new Set(options).size, 3);
      assert.ok(UI_LANGUAGES.every(lang => titles[lang] && rules[rule][lang]));
    }
  }
});
