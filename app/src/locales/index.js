import en from './en.json';
import fr from './fr.json';
import ar from './ar.json';
import fa from './fa.json';
import exams_en from './parts/exams/en.json';
import exams_fr from './parts/exams/fr.json';
import exams_ar from './parts/exams/ar.json';
import exams_fa from './parts/exams/fa.json';
import reading_en from './parts/reading/en.json';
import reading_fr from './parts/reading/fr.json';
import reading_ar from './parts/reading/ar.json';
import reading_fa from './parts/reading/fa.json';
import assistant_en from './parts/assistant/en.json';
import assistant_fr from './parts/assistant/fr.json';
import assistant_ar from './parts/assistant/ar.json';
import assistant_fa from './parts/assistant/fa.json';
import words_en from './parts/words/en.json';
import words_fr from './parts/words/fr.json';
import words_ar from './parts/words/ar.json';
import words_fa from './parts/words/fa.json';

const merge = (a, b) => ({
  ...a,
  ...Object.fromEntries(
    Object.entries(b).map(([key, value]) => [
      key,
      typeof value === 'object' ? merge(a[key] ?? {}, value) : value,
    ]),
  ),
});

export const resources = {
  en: {
    translation: [exams_en, reading_en, assistant_en, words_en].reduce(
      merge,
      en,
    ),
  },
  fr: {
    translation: [exams_fr, reading_fr, assistant_fr, words_fr].reduce(
      merge,
      fr,
    ),
  },
  ar: {
    translation: [exams_ar, reading_ar, assistant_ar, words_ar].reduce(
      merge,
      ar,
    ),
  },
  fa: {
    translation: [exams_fa, reading_fa, assistant_fa, words_fa].reduce(
      merge,
      fa,
    ),
  },
};
