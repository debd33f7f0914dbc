import {languageName} from '#core';
import {takesElision} from '#core/words';
import {readContentFolder} from '../../content/files.js';

const STUDIED = ['en', 'fr'];
const INDEFINITE = {m: 'un', f: 'une', mf: 'un/une'};
const DEFINITE = {m: 'le', f: 'la'};

// "Un argent" is not French, and "l’argent" hides the gender.
const withGender = ({fr, gender, uncountable}) => {
  if (!uncountable) {
    return `${INDEFINITE[gender]} ${fr}`;
  }
  return takesElision(fr)
    ? `l’${fr} (${gender}.)`
    : `${DEFINITE[gender]} ${fr}`;
};

const sideOf = (word, lang) =>
  lang === 'en' && word.pos === 'verb' ? `to ${word.en}` : word[lang];

const deckOf = (topic, position, targetLang, lang) => ({
  id: `${targetLang}-${lang}-${topic.id}`,
  name: `${topic.names[lang]} (${languageName(targetLang, lang)})`,
  lang,
  targetLang,
  position,
  cards: topic.words.map(word => ({
    front:
      targetLang === 'fr' && word.gender
        ? withGender(word)
        : sideOf(word, targetLang),
    back: sideOf(word, lang),
  })),
});

/** () → a deck for each topic of the vocabulary table, studied language and learner's language. */
export const starterDecks = async () =>
  (await readContentFolder('vocabulary')).flatMap((topic, index) =>
    STUDIED.flatMap(targetLang =>
      Object.keys(topic.names)
        .filter(lang => lang !== targetLang)
        .map(lang => deckOf(topic, index + 1, targetLang, lang)),
    ),
  );
