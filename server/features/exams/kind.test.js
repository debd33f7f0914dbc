import assert from 'node:assert/strict';
import {test} from 'node:test';
import {sampleBank} from '../../testing/exams.js';
import {checker} from '../../validation.js';
import {examSet} from './kind.js';

test('every starter set fits the schema and has no problems', async () => {
  const check = checker(examSet.schema);
  for (const set of await examSet.starter()) {
    assert.equal(check(set), null, set.id);
    assert.deepEqual(examSet.problems(set), [], set.id);
  }
});

test('what a learner would trip on is named by its field', () => {
  const fieldsAfter = (id, change) => {
    const set = sampleBank(1).find(one => one.id === id);
    change(set, set.items[0]);
    return examSet.problems(set).map(({field}) => field);
  };
  for (const [id, change, field] of [
    [
      'tcf-reading-1-0',
      (_, item) => (item.answerIndex = 4),
      'items.0.answerIndex',
    ],
    [
      'tcf-reading-1-0',
      (_, item) => (item.options[1] = 'north '),
      'items.0.options',
    ],
    [
      'tcf-reading-1-0',
      (_, item) => (item.id = 'tcf-reading-1-1-1'),
      'items.0.id',
    ],
    ['tcf-reading-1-0', set => (set.passage = ' '), 'passage'],
    ['tcf-reading-1-0', set => (set.part = 7), 'part'],
    ['celpip-reading-1-0', set => set.items.pop(), 'items'],
    ['tcf-listening-1-0', set => (set.recordings = []), 'items.0.recording'],
    [
      'tcf-listening-1-0',
      set => (set.recordings[0].script = []),
      'recordings.0',
    ],
    [
      'tcf-writing-1-0',
      (_, item) => item.wordRange.reverse(),
      'items.0.wordRange',
    ],
  ]) {
    assert.deepEqual(fieldsAfter(id, change), [field]);
  }
});
