import assert from 'node:assert/strict';
import {test} from 'node:test';
import fc from 'fast-check';
import * as exams from './index.js';

const MIN = 60_000;

const setsFor = (exam, copies) =>
  exams.partsOf({exam}).flatMap(({skill, part, questions, setSize}) =>
    Array.from({length: copies * (setSize ? questions : 1)}, (_, copy) => {
      const id = `${skill}-${part}-${copy}`;
      const items = Array.from({length: setSize ?? questions}, (__, i) => ({
        id: `${id}-${i}`,
        answerIndex: 0,
        prepSec: 30,
        timeLimitSec: 60,
      }));
      const picture = {url: `/${copy}.png`};
      return {
        id,
        exam,
        skill,
        part,
        topic: `${copy}`,
        picture,
        recordings: [],
        items,
      };
    }),
  );
const paper = (choice, {seen = new Map(), random = () => 0, copies = 1} = {}) =>
  exams.assemble(
    exams.indexBank(setsFor(choice.exam, copies)),
    choice,
    seen,
    random,
  );
const stagesFor = choice => exams.stagesOf(exams.itemsOf(paper(choice)));
const start = (choice, timed = true) =>
  exams.startSitting(stagesFor(choice), timed, 0);
const allRight = (exam, skill, numbers) =>
  numbers.map(part => {
    const [{questions}] = exams.partsOf({exam, skill, part});
    return {part, correct: questions, total: questions};
  });

test('sections have the published counts and times', () => {
  const size = (exam, skill) => {
    const {questions, tasks, seconds} = exams.sizeOf({exam, skill});
    return [questions + tasks, seconds / 60];
  };
  assert.deepEqual(
    exams.SKILLS.map(skill => size('tcf', skill)),
    [
      [39, 35],
      [39, 60],
      [3, 60],
      [3, 12],
    ],
  );
  assert.deepEqual(
    exams.SKILLS.map(skill => size('celpip', skill)),
    [
      [38, 41],
      [38, 43],
      [2, 53],
      [8, 15],
    ],
  );
});

test('scores map to levels at the edges of the tables', () => {
  assert.deepEqual([exams.tcfPoints(31), exams.tcfPoints(39)], [463, 699]);
  const levels = (exam, skill, scores) =>
    scores.map(score => exams.levelOf(exam, skill, score));
  assert.deepEqual(levels('tcf', 'listening', [0, 30, 31, 39]), [3, 6, 7, 10]);
  assert.deepEqual(
    levels('celpip', 'listening', [6, 7, 26, 27, 34, 35]),
    [2, 3, 6, 7, 9, 10],
  );
  assert.deepEqual(levels('celpip', 'writing', [1, 7, 12]), [2, 7, 10]);
  assert.deepEqual(
    levels('tcf', 'speaking', [3, 4, 9, 10, 16]),
    [3, 4, 6, 7, 10],
  );
});

test('a level needs twenty questions, easy and hard', () => {
  const level = parts =>
    exams.levelFromParts('tcf', 'reading', allRight('tcf', 'reading', parts));
  assert.deepEqual([[1], [1, 2, 3, 4], [1, 6], [4, 5, 6]].map(level), [
    null,
    null,
    null,
    null,
  ]);
  assert.equal(level([3, 4, 5]), 10);
});

test("an estimate takes each part's latest result, and forgets old ones", () => {
  const [easy, hard] = allRight('celpip', 'reading', [1, 4]);
  const estimate = (...sittings) =>
    exams.estimateSkill(
      'celpip',
      'reading',
      sittings.map(([at, ...parts]) => ({at, parts})),
    );
  assert.equal(estimate(['2027-01-01', easy], ['2027-01-02', hard]), 10);
  assert.equal(
    estimate(['2027-01-01', easy, hard], ['2027-01-02', {...hard, correct: 0}]),
    4,
  );
  assert.equal(estimate(['2026-01-01', easy], ['2027-01-02', hard]), null);
  assert.equal(estimate(), null);
});

test('a part whose timer ran out untouched lowers the score but not the estimate', () => {
  const items = exams.itemsOf(paper({exam: 'celpip', skill: 'reading'}));
  const answers = Object.fromEntries(
    items.filter(item => item.part === 1).map(({id}) => [id, 0]),
  );
  const {reading} = exams.scoreAttempt(items, {answers}, new Map());
  assert.deepEqual([reading.score, reading.total], [11, 38]);
  assert.deepEqual(reading.parts, [{part: 1, correct: 11, total: 11}]);
});

test('assembly takes the least recently seen, and pairs the two picture tasks', () => {
  const times = fc.array(fc.option(fc.integer({min: 1, max: 9})), {
    minLength: 24,
    maxLength: 24,
  });
  const choice = {exam: 'celpip', skill: 'speaking'};
  const sets = setsFor('celpip', 3).filter(set => set.skill === 'speaking');
  fc.assert(
    fc.property(times, fc.nat(99), (days, dice) => {
      const seen = new Map(
        sets.flatMap(({id}, i) => (days[i] ? [[id, `${days[i]}`]] : [])),
      );
      const picked = paper(choice, {seen, copies: 3, random: () => dice / 100});
      assert.equal(picked[3].picture.url, picked[2].picture.url);
      for (const {id, part} of picked.filter(set => set.part !== 4)) {
        const rivals = sets.filter(set => set.part === part);
        assert.ok(
          rivals.every(set => (seen.get(set.id) ?? '') >= (seen.get(id) ?? '')),
        );
      }
    }),
    {seed: 6},
  );
});

test('assembly varies topics', () => {
  const sets = paper({exam: 'celpip', skill: 'reading'}, {copies: 4});
  assert.equal(new Set(sets.map(set => set.topic)).size, 4);
});

test('zero closes a part, the next timer starts then, and the last one submits', () => {
  const sitting = start({exam: 'celpip', skill: 'reading'});
  assert.equal(exams.catchUp(sitting, 11 * MIN - 1), sitting);
  const later = exams.catchUp(sitting, 21 * MIN);
  assert.deepEqual([later.stage, later.deadline], [2, 30 * MIN]);
  assert.equal(exams.catchUp(sitting, 43 * MIN - 1).state, 'in_progress');
  assert.equal(exams.catchUp(sitting, 43 * MIN).state, 'submitted');
  assert.equal(exams.goForward(sitting, MIN).deadline, 10 * MIN);
});

test('a spoken question closes after its own thirty seconds', () => {
  const asked = exams.startAnswerTime(
    start({exam: 'celpip', skill: 'listening'}),
    MIN,
  );
  assert.equal(exams.startAnswerTime(asked, 1.2 * MIN), asked);
  const next = exams.catchUp(asked, 1.5 * MIN);
  assert.deepEqual(
    [next.stage, next.page, next.pageDeadline, next.deadline],
    [0, 1, null, 8 * MIN],
  );
});

test('the clock waits for a take to be stored whole, and a second take gets the full time', () => {
  const choice = {exam: 'celpip', skill: 'speaking', part: 2};
  const [item] = exams.itemsOf(paper(choice));
  const speaking = exams.openTake(start(choice), item, MIN);
  assert.equal(speaking.deadline, 1.5 * MIN);
  const cutOff = exams.keepTake(speaking, item.id, false);
  for (const sitting of [speaking, cutOff]) {
    assert.equal(exams.catchUp(sitting, 60 * MIN), sitting);
  }
  assert.deepEqual(exams.goForward(speaking, 60 * MIN).lostRecordings, {
    [item.id]: 'recording_lost',
  });

  const again = exams.openTake(cutOff, item, 60 * MIN);
  assert.equal(again.deadline, 61 * MIN);
  const done = exams.catchUp(exams.keepTake(again, item.id, true), 61 * MIN);
  assert.deepEqual(
    [done.state, done.recorded, done.lostRecordings],
    ['submitted', [item.id], {}],
  );
});

test('only TCF Reading and Writing go back, and learning mode, which never closes', () => {
  const goesBack = (...args) =>
    exams.canGoBack(exams.goForward(start(...args), 0));
  assert.deepEqual(
    exams.SKILLS.map(skill => goesBack({exam: 'tcf', skill})),
    [false, true, true, false],
  );
  assert.ok(exams.SKILLS.every(skill => !goesBack({exam: 'celpip', skill})));
  const learning = start({exam: 'celpip'}, false);
  assert.equal(goesBack({exam: 'celpip'}, false), true);
  assert.equal(exams.catchUp(learning, Infinity), learning);
});

test('words are counted between spaces', () => {
  assert.equal(exams.countWords(' J’aime\u00a0le thé ,\nn’est-ce pas ? '), 5);
});
