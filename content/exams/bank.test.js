import assert from 'node:assert/strict';
import {existsSync, readdirSync, readFileSync} from 'node:fs';
import {join} from 'node:path';
import {describe, test} from 'node:test';

const MOCKS = 2;
// Questions in each part of one mock, in the published formats.
const FORMATS = {
  celpip: {
    listening: [8, 5, 6, 5, 8, 6],
    reading: [11, 8, 9, 10],
    writing: [1, 1],
    speaking: [1, 1, 1, 1, 1, 1, 1, 1],
  },
  tcf: {
    listening: [4, 6, 9, 10, 6, 4],
    reading: [4, 6, 9, 10, 6, 4],
    writing: [1, 1, 1],
    speaking: [1, 1, 1],
  },
};
const CHOICE_SKILLS = ['listening', 'reading'];
// About two standard deviations of blind guessing over two mocks of one skill.
const NEAR_CHANCE = 0.1;

const readBank = exam => {
  const folder = join(import.meta.dirname, exam);
  return readdirSync(folder)
    .filter(file => file.endsWith('.json'))
    .flatMap(file => JSON.parse(readFileSync(join(folder, file), 'utf8')));
};

const itemsOf = sets => sets.flatMap(set => set.items);
const spokenText = ({script}) => script.map(line => line.text).join(' ');
const lineCount = text => text.split('\n').filter(line => line.trim()).length;
const mean = values => values.reduce((a, b) => a + b, 0) / values.length;
const repeats = values =>
  values.filter((value, index) => values.indexOf(value) !== index);
const isServed = url =>
  /^\/media\/[^/]+$/.test(url) &&
  existsSync(join(import.meta.dirname, '..', url));

// A blind strategy scores each option, and guesses among the highest.
const STRATEGIES = {
  'the longest option': option => option.length,
  'the shortest option': option => -option.length,
  ...Object.fromEntries(
    [0, 1, 2, 3].map(position => [
      `option ${position + 1}`,
      (_, index) => Number(index === position),
    ]),
  ),
};

const expectedMark = ({options, answerIndex}, strategy) => {
  const scores = options.map(strategy);
  const best = Math.max(...scores);
  const tied = scores.filter(score => score === best).length;
  return scores[answerIndex] === best ? 1 / tied : 0;
};

for (const [exam, format] of Object.entries(FORMATS)) {
  describe(`the ${exam} bank`, () => {
    const sets = readBank(exam);
    const items = itemsOf(sets);
    const setsOf = skill => sets.filter(set => set.skill === skill);

    test('holds two whole mocks, part by part', () => {
      const expected = Object.entries(format).flatMap(([skill, parts]) =>
        parts.map((count, index) => [
          `${exam} ${skill} ${index + 1}`,
          count * MOCKS,
        ]),
      );
      const found = {};
      for (const set of sets) {
        const part = `${set.exam} ${set.skill} ${set.part}`;
        const count = format[set.skill]?.[set.part - 1];
        found[part] = (found[part] ?? 0) + set.items.length;
        assert.equal(count % set.items.length, 0, `${set.id} fits no mock`);
      }
      assert.deepEqual(found, Object.fromEntries(expected));
    });

    test('gives each set and question an id of its own', () => {
      const ids = [...sets, ...items].map(({id}) => id);
      assert.deepEqual(repeats(ids), []);
      assert.deepEqual(
        ids.filter(id => !id.startsWith(`${exam}-`)),
        [],
      );
    });

    test('repeats no passage, recording or question', () => {
      const texts = [
        ...sets.map(set => set.passage).filter(Boolean),
        ...sets.flatMap(set => set.recordings).map(spokenText),
        ...items.map(({prompt, options}) =>
          [prompt, ...(options ?? []).toSorted()].join('\n'),
        ),
      ];
      assert.deepEqual(repeats(texts), []);
    });

    test('keys each Listening and Reading question among distinct options', () => {
      const questions = itemsOf(CHOICE_SKILLS.flatMap(setsOf));
      for (const {id, options, answerIndex} of questions) {
        assert.ok(options.length >= 4 && options[answerIndex], id);
        assert.deepEqual(repeats(options), [], id);
      }
    });

    test('explains each question and translates it, a line for each option', () => {
      for (const item of items) {
        assert.ok(item.explanation?.trim(), `${item.id} has no explanation`);
        const {ar, fa} = item.translations;
        assert.match(ar, /\p{Script=Arabic}/u, item.id);
        assert.match(fa, /\p{Script=Arabic}/u, item.id);
        for (const translation of [item.translation, ar, fa]) {
          assert.ok(translation?.trim(), `${item.id} lacks a translation`);
          if (item.options) {
            assert.equal(
              lineCount(translation),
              lineCount(item.prompt) + item.options.length,
              `${item.id}: ${translation}`,
            );
          }
        }
      }
    });

    test('translates each passage and recording', () => {
      for (const {id, passage, passageTranslation, recordings} of sets) {
        assert.equal(Boolean(passageTranslation), Boolean(passage), id);
        assert.ok(
          recordings.every(({translation}) => translation),
          id,
        );
      }
    });

    test('reads spoken options aloud in their stored order', () => {
      for (const set of sets) {
        for (const item of set.items.filter(one => one.optionsAreSpoken)) {
          const {script} = set.recordings[item.recording];
          const heard = script
            .map(line => line.text)
            .filter(text => item.options.includes(text));
          assert.deepEqual(heard, item.options, item.id);
        }
      }
    });

    test('has a file for every recording and picture', () => {
      for (const {id, recordings} of setsOf('listening')) {
        assert.ok(recordings.length > 0, `${id} has no recording`);
      }
      for (const set of sets) {
        const spokenPrompts = set.items.flatMap(one => one.spokenPrompt ?? []);
        for (const {audioUrl} of [...set.recordings, ...spokenPrompts]) {
          assert.ok(isServed(audioUrl), `${set.id} lacks audio: ${audioUrl}`);
        }
        if (set.picture) {
          assert.ok(isServed(set.picture.url), `${set.id} lacks its picture`);
          assert.ok(set.picture.description, `${set.id} lacks a description`);
        }
      }
    });

    for (const skill of CHOICE_SKILLS) {
      for (const [name, strategy] of Object.entries(STRATEGIES)) {
        test(`always picking ${name} scores near chance in ${skill}`, () => {
          const questions = itemsOf(setsOf(skill));
          const chance = mean(questions.map(item => 1 / item.options.length));
          const score = mean(
            questions.map(item => expectedMark(item, strategy)),
          );
          assert.ok(
            Math.abs(score - chance) <= NEAR_CHANCE,
            `scores ${score.toFixed(2)} where chance is ${chance.toFixed(2)}`,
          );
        });
      }
    }
  });
}
