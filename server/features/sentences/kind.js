import {SENTENCE_LENGTH} from '#core/sentences';
import {TENSES, formsSpelt, wordKey, wordsOf} from '#core/words';
import {readContentFolder} from '../../content/files.js';
import {PARTS_OF_SPEECH, conjugate} from '../../lexicon/index.js';
import {
  boolean,
  integer,
  list,
  nullable,
  object,
  oneOf,
  text,
} from '../../schemas.js';
import {SENTENCE_SETS} from './guide.js';

const wording = text(SENTENCE_LENGTH);
const wordings = list(wording, 100);

const token = object(
  {
    surface: wording,
    lemma: wording,
    pos: oneOf(PARTS_OF_SPEECH),
    tense: nullable(oneOf(TENSES)),
    gender: nullable(oneOf(['m', 'f', 'mf'])),
    meaning: wording,
  },
  {person: nullable(integer(0, 5)), pronominal: boolean},
);

const schema = object(
  {
    id: text(100, 1),
    setId: oneOf(SENTENCE_SETS.map(set => set.id)),
    fr: wording,
    en: wording,
    audioUrl: nullable({...text(200), pattern: '^/[\\w-][\\w./-]*$'}),
    tokens: list(token, 100),
    rules: list(text(500), 10),
  },
  {
    frVariants: wordings,
    enVariants: wordings,
    soundsLike: wordings,
    credit: nullable(text(500)),
  },
);

const verbFault = ({surface, lemma, tense, person}) => {
  const conjugation = conjugate(lemma);
  if (!tense) {
    return ['tense', 'needs a tense'];
  }
  // A verb that Lefff lacks is shown without a table.
  if (!conjugation) {
    return null;
  }
  const isCompound = tense === 'compoundPast';
  const forms = formsSpelt(conjugation, surface).filter(
    form => form.tense === (isCompound ? 'pastParticiple' : tense),
  );
  if (forms.length === 0) {
    return ['tense', `is not that tense of “${lemma}”`];
  }
  const hasPerson = !isCompound && !/Participle|infinitive/.test(tense);
  return hasPerson && !forms.some(form => form.person === person)
    ? ['person', `is not that person of “${lemma}”`]
    : null;
};

const tokenProblems = (word, index) =>
  [
    !word.lemma.trim() && ['lemma', 'needs a dictionary form'],
    !word.meaning.trim() && ['meaning', 'needs a meaning'],
    word.pos === 'verb'
      ? verbFault(word)
      : word.tense && ['tense', 'has a tense but is not a verb'],
  ]
    .filter(Boolean)
    .map(([field, fault]) => ({
      field: `tokens.${index}.${field}`,
      message: `“${word.surface}” ${fault}.`,
    }));

const spelling = words => words.map(wordKey).join(' ');

const problems = sentence => {
  const {fr, en, tokens} = sentence;
  const words = wordsOf(fr, 'fr').map(word => word.text);
  return [
    words.length === 0 && {field: 'fr', message: 'Write the French sentence.'},
    !en.trim() && {field: 'en', message: 'Write the English sentence.'},
    spelling(words) !== spelling(tokens.map(word => word.surface)) && {
      field: 'tokens',
      message: 'The analysis does not match the sentence. Propose it again.',
    },
    ...['frVariants', 'enVariants', 'soundsLike', 'rules'].map(
      field =>
        sentence[field]?.some(line => !line.trim()) && {
          field,
          message: 'Remove the empty line.',
        },
    ),
    ...tokens.flatMap(tokenProblems),
  ].filter(Boolean);
};

export const sentenceKind = {
  name: 'sentence',
  schema,
  problems,
  // `lang` and `script` are there for scripts/make-audio.js alone.
  starter: async () =>
    (await readContentFolder('sentences')).map(
      ({lang, script, ...sentence}) => sentence,
    ),
};
