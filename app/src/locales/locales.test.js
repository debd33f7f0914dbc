import {readFileSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {resources} from '.';

const PLURAL = /_(zero|one|two|few|many|other)$/;

const flatten = (tree, prefix = '') =>
  Object.entries(tree).flatMap(([key, value]) =>
    typeof value === 'object'
      ? flatten(value, `${prefix}${key}.`)
      : [[prefix + key, value]],
  );

const stringsOf = lang => new Map(flatten(resources[lang].translation));
const english = stringsOf('en');
const keys = new Set([...english.keys()].map(key => key.replace(PLURAL, '')));

const matchesIn = (folder, pattern) =>
  readdirSync(join(__dirname, folder), {recursive: true})
    .filter(file => file.endsWith('.js') && !file.endsWith('.test.js'))
    .flatMap(file =>
      [
        ...readFileSync(join(__dirname, folder, file), 'utf8').matchAll(
          pattern,
        ),
      ].map(match => match[1]),
    );

// A plural form may spell its number out.
const slotsOf = text =>
  [...text.matchAll(/{{(\w+)/g)]
    .map(match => match[1])
    .filter(name => name !== 'count')
    .sort();

test.each(Object.keys(resources))(
  '%s has every key, plural form and placeholder',
  lang => {
    const strings = stringsOf(lang);
    const forms = new Intl.PluralRules(lang).resolvedOptions().pluralCategories;
    const wanted = [...keys].flatMap(key =>
      english.has(key)
        ? [[key, slotsOf(english.get(key))]]
        : forms.map(form => [
            `${key}_${form}`,
            slotsOf(english.get(`${key}_other`)),
          ]),
    );
    expect(
      Object.fromEntries(
        [...strings].map(([key, text]) => [key, text && slotsOf(text)]),
      ),
    ).toEqual(Object.fromEntries(wanted));
  },
);

test('every key that the code names exists', () => {
  const named = matchesIn('..', /\bt\(\s*'([\w.]+)'/g);
  expect(named.length).toBeGreaterThan(100);
  expect(named.filter(key => !keys.has(key))).toEqual([]);
});

test('every key is named by the code, whole or by a prefix that it completes', () => {
  const named = new Set(matchesIn('..', /['`]([a-z]\w*\.[\w.]+)['`]/g));
  const prefixes = matchesIn('..', /`([a-z]\w*\.[\w.]*)\${/g);
  expect(
    [...keys].filter(
      key =>
        !named.has(key) && !prefixes.some(prefix => key.startsWith(prefix)),
    ),
  ).toEqual([]);
});

test("every one of the server's error codes has a message", () => {
  const codes = matchesIn(
    '../../../server',
    /new ApiError\(\s*\d+,\s*'(\w+)'/g,
  );
  expect(codes).toContain('wrong_credentials');
  expect(codes.filter(code => !keys.has(`errors.${code}`))).toEqual([]);
});
