import assert from 'node:assert/strict';
import {test} from 'node:test';
import {compareAnswer} from './answers/index.js';
import {parseNumber, searchKey, textDirection} from './index.js';

test('search ignores accents, ligatures and Arabic vowel marks', () => {
  assert.deepEqual(['Élève', 'cœur', 'كِتَاب', 'می\u200cروم'].map(searchKey), [
    'eleve',
    'coeur',
    'کتاب',
    'میروم',
  ]);
});

test("a text's direction is its first letter's", () => {
  assert.deepEqual(
    ['مرحبا!', '« Ça va ? »', '۳ cats', '12'].map(textDirection),
    ['rtl', 'ltr', 'ltr', null],
  );
});

test('numbers may be typed in Latin, Arabic or Persian digits', () => {
  assert.deepEqual(
    ['14', '۱۴', '١٤', ' ۱٫۵ ', '1,5', '', '1e3', '-1'].map(parseNumber),
    [14, 14, 14, 1.5, 1.5, NaN, NaN, NaN],
  );
});

test('a typed answer tells a missing accent from a wrong word', () => {
  const verdict = typed => compareAnswer(typed, 'L’élève !').verdict;
  assert.deepEqual(["l'élève", "l'eleve", "l'élevé", "l'école"].map(verdict), [
    'right',
    'accents',
    'accents',
    'wrong',
  ]);
  assert.deepEqual(compareAnswer('cafe', 'café').expected, [
    {text: 'caf', differs: false},
    {text: 'é', differs: true},
  ]);
});
