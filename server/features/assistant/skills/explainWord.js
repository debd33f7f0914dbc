import {
  LEVELS,
  LOOKUP_LIMITS,
  TEXT_LANGUAGES,
  meaningLanguage,
  wordsOf,
} from '#core/words';
import {PARTS_OF_SPEECH} from '../../../lexicon/index.js';
import {list, object, oneOf, string} from '../../../schemas.js';
import {examplesOf} from '../examples.js';
import {clip, inEnglish, unusable} from '../model.js';
import {notice} from '../notice.js';
import {pronunciationsOf} from '../pronunciation.js';

const MOST_ENTRIES = 4;

const schema = object({
  headword: string,
  lang: oneOf(TEXT_LANGUAGES),
  pos: oneOf(PARTS_OF_SPEECH),
  gender: oneOf(['none', 'm', 'f', 'mf']),
  meanings: list(string),
  pronunciation: string,
  level: oneOf(LEVELS),
  examples: list(object({text: string, translation: string})),
  note: string,
});

const listedSounds = (headword, lang) =>
  lang === 'en' ? pronunciationsOf(headword) : [];

const explanation = (source, {lang, entries, ...rest}) => {
  const actions = entries.map(
    ({headword, meanings, meaningLang, examples}) => ({
      type: 'save_word',
      payload: {
        front: headword,
        back: meanings.join('; '),
        example: examples[0]?.text ?? null,
        frontLang: lang,
        backLang: meaningLang,
      },
    }),
  );
  const {front, back} = actions[0].payload;
  return {
    source,
    text: `${front}: ${back}`,
    result: {kind: 'word', lang, entries, ...rest},
    actions,
  };
};

const fromModel = async ({ask, user, text, subject, lang}) => {
  const own = user.nativeLang;
  const reply = await ask(
    {
      name: 'assistant_word',
      schema,
      maxTokens: 900,
      instructions: [
        `Explain the word or phrase in "subject". It is probably ${inEnglish(lang)}. If it is neither English nor French, explain its ${inEnglish(lang)} equivalent.`,
        '"headword" is its dictionary form, "gender" is for French nouns, "pronunciation" is in IPA and "level" is its CEFR level.',
        `Give up to four short "meanings" in ${inEnglish(own)}, or none if there is no such word, and two "examples", each with its translation.`,
        `"note" is a sentence or two in ${inEnglish(user.uiLang)} on its use, answering any question in "message".`,
      ],
    },
    {subject, message: text},
  );
  const headword = clip(reply.headword, LOOKUP_LIMITS.word);
  const meanings = reply.meanings
    .map(meaning => clip(meaning, 200))
    .filter(Boolean)
    .slice(0, 4);
  const note = clip(reply.note, 600);
  if (!headword || meanings.length === 0) {
    if (!note) {
      throw unusable();
    }
    return {source: 'ai', text: note, result: {kind: 'chat'}};
  }
  const listed = listedSounds(headword, reply.lang);
  const spoken = clip(reply.pronunciation.replace(/[/[\]]/g, ''), 200);
  const entry = {
    headword,
    pos: reply.pos,
    gender:
      reply.lang === 'fr' && reply.gender !== 'none' ? reply.gender : undefined,
    level: reply.level,
    meanings,
    meaningLang: own,
    pronunciations: listed.length > 0 ? listed : [spoken].filter(Boolean),
    examples: reply.examples
      .map(example => ({
        text: clip(example.text, 300),
        translation: clip(example.translation, 300),
      }))
      .filter(example => example.text)
      .slice(0, 3),
  };
  return explanation('ai', {lang: reply.lang, entries: [entry], note});
};

const lookUp = ({app, user, subject}, from) => {
  const to = meaningLanguage(from, user.nativeLang);
  const entries = app.lexicon
    .lookup({word: subject, from, to})
    .map(entry => ({
      ...entry,
      meanings: (entry.fallback ?? entry).meanings,
      meaningLang: entry.fallback?.lang ?? to,
    }))
    .filter(entry => entry.meanings.length > 0);
  const isPhrase = /\s/.test(subject);
  const isWordByWord =
    isPhrase &&
    entries.every(entry => wordsOf(entry.headword, from).length === 1);
  // In a phrase, each word's likeliest reading is enough.
  const shown = entries.filter(
    (entry, index) =>
      !isPhrase ||
      entries.findIndex(({headword}) => headword === entry.headword) === index,
  );
  return {lang: from, entries: shown.slice(0, MOST_ENTRIES), isWordByWord};
};

const fromDictionary = async request => {
  const {app, subject, lang: studied} = request;
  const found =
    subject.length <= LOOKUP_LIMITS.word &&
    [studied, ...TEXT_LANGUAGES.filter(lang => lang !== studied)]
      .map(lang => lookUp(request, lang))
      .find(({entries}) => entries.length > 0);
  if (!found) {
    return notice('no_word');
  }
  const entries = await Promise.all(
    found.entries.map(async entry => ({
      headword: entry.headword,
      pos: entry.pos,
      gender: entry.gender,
      level: entry.level,
      meanings: entry.meanings,
      meaningLang: entry.meaningLang,
      definition:
        entry.meaningLang === 'en' ? undefined : entry.definitions?.[0].text,
      pronunciations: listedSounds(entry.headword, found.lang),
      examples: await examplesOf(app.content, found.lang, entry),
    })),
  );
  return explanation('app', {...found, entries});
};

/** Explains a word or phrase, with a card ready to save for each of its readings. */
export const explainWord = request =>
  request.ask ? fromModel(request) : fromDictionary(request);
