import {LANGUAGES, UI_LANGUAGES, languageName} from '../languages.js';
import {searchKey} from '../text.js';
import {filledCount} from './rows.js';
import {isDecoration} from './typed.js';

const TITLE_ROWS = 5;

const ROLE_WORDS = {
  front:
    'front word term question phrase expression vocabulary vocab source recto mot terme vocabulaire كلمة الكلمة المصطلح السؤال الوجه کلمه واژه لغت سوال palabra palavra término termo 单词 词语 शब्द',
  back: 'back meaning definition translation answer target verso sens signification traduction réponse معنى المعنى ترجمة الترجمة التعريف الجواب الظهر معنا ترجمه تعریف پاسخ significado traducción tradução definición definição 释义 意思 翻译 अर्थ अनुवाद',
  example:
    'example sentence context usage exemple contexte مثال المثال جملة جمله نمونه ejemplo exemplo 例句 उदाहरण',
};
const OTHER_NAMES = {
  farsi: 'fa',
  frances: 'fr',
  ingles: 'en',
  法语: 'fr',
  英语: 'en',
};
const FILLER = /^(side|text|in|the|d|de|du)$/;

let vocabulary;
const lookUp = word => {
  vocabulary ??= new Map([
    ...UI_LANGUAGES.map(lang => [lang, {lang}]),
    ...Object.entries(OTHER_NAMES).map(([name, lang]) => [name, {lang}]),
    ...LANGUAGES.flatMap(lang =>
      [undefined, ...UI_LANGUAGES].map(uiLang => [
        searchKey(languageName(lang, uiLang)),
        {lang},
      ]),
    ),
    ...Object.entries(ROLE_WORDS).flatMap(([role, words]) =>
      words.split(' ').map(name => [searchKey(name), {role}]),
    ),
  ]);
  return vocabulary.get(word) ?? vocabulary.get(word.replace(/s$/, ''));
};

/** (a cell such as "French word") → {role?, lang?}; empty unless every word of it is a heading's. */
const headingOf = cell => {
  const meanings = searchKey(
    cell
      .slice(0, 60)
      .replace(/\(.*\)/, '')
      .replace(/([a-z])([A-Z])/g, '$1 $2'),
  )
    .split(/[\s_\-/:*'.]+/)
    .filter(word => word && !FILLER.test(word))
    .map(lookUp);
  if (!meanings.every(Boolean)) {
    return {};
  }
  // "Example translation" is neither the example nor the back.
  const roles = new Set(meanings.map(({role}) => role).filter(Boolean));
  return roles.size > 1 ? {} : Object.assign({}, ...meanings);
};

/** (cell) → whether it is the name of a language. */
export const isLanguageName = cell => Boolean(headingOf(cell).lang);

/** (cells) → {columns: {front, back, example}, frontLang?, backLang?}, or null if they name no two sides. */
export const readHeadings = cells => {
  const headings = cells.slice(0, 100).map(headingOf);
  const withRole = wanted => headings.findIndex(({role}) => role === wanted);
  const languages = headings.flatMap(({role, lang}, index) =>
    lang && !role ? [index] : [],
  );
  const [front, back] = ['front', 'back'].map(side =>
    withRole(side) >= 0 ? withRole(side) : languages.shift(),
  );
  const [frontLang, backLang] = [front, back].map(
    index => headings[index]?.lang,
  );
  // "French, français" is a card.
  if (
    front === undefined ||
    back === undefined ||
    (frontLang && frontLang === backLang)
  ) {
    return null;
  }
  const example = withRole('example');
  return {
    columns: {front, back, example: example < 0 ? null : example},
    frontLang,
    backLang,
  };
};

const isTableRule = row => row?.cells.length > 1 && isDecoration(row);

/** (rows) → the index of the header row, or -1. A title above it is narrower, or set off by a blank line. */
export const findHeader = rows =>
  rows
    .slice(0, TITLE_ROWS + 1)
    .findIndex(
      ({cells, line}, index) =>
        (readHeadings(cells) || isTableRule(rows[index + 1])) &&
        (rows
          .slice(0, index)
          .every(above => filledCount(above.cells) < filledCount(cells)) ||
          (line > rows[index - 1].line + 1 &&
            rows[index + 1]?.line === line + 1)),
    );
