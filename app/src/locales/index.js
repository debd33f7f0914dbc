import en from './en.json';
import fr from './fr.json';
import ar from './ar.json';
import fa from './fa.json';
import words_en from './parts/words/en.json';
import words_fr from './parts/words/fr.json';
import words_ar from './parts/words/ar.json';
import words_fa from './parts/words/fa.json';
import habits_en from './parts/habits/en.json';
import habits_fr from './parts/habits/fr.json';
import habits_ar from './parts/habits/ar.json';
import habits_fa from './parts/habits/fa.json';
import listening_en from './parts/listening/en.json';
import listening_fr from './parts/listening/fr.json';
import listening_ar from './parts/listening/ar.json';
import listening_fa from './parts/listening/fa.json';
import community_en from './parts/community/en.json';
import community_fr from './parts/community/fr.json';
import community_ar from './parts/community/ar.json';
import community_fa from './parts/community/fa.json';
import reading_en from './parts/reading/en.json';
import reading_fr from './parts/reading/fr.json';
import reading_ar from './parts/reading/ar.json';
import reading_fa from './parts/reading/fa.json';
import sentences_en from './parts/sentences/en.json';
import sentences_fr from './parts/sentences/fr.json';
import sentences_ar from './parts/sentences/ar.json';
import sentences_fa from './parts/sentences/fa.json';
import exams_en from './parts/exams/en.json';
import exams_fr from './parts/exams/fr.json';
import exams_ar from './parts/exams/ar.json';
import exams_fa from './parts/exams/fa.json';
import assistant_en from './parts/assistant/en.json';
import assistant_fr from './parts/assistant/fr.json';
import assistant_ar from './parts/assistant/ar.json';
import assistant_fa from './parts/assistant/fa.json';
import editor_en from './parts/editor/en.json';
import editor_fr from './parts/editor/fr.json';
import editor_ar from './parts/editor/ar.json';
import editor_fa from './parts/editor/fa.json';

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
    translation: [
      words_en,
      habits_en,
      listening_en,
      community_en,
      reading_en,
      sentences_en,
      exams_en,
      assistant_en,
      editor_en,
    ].reduce(merge, en),
  },
  fr: {
    translation: [
      words_fr,
      habits_fr,
      listening_fr,
      community_fr,
      reading_fr,
      sentences_fr,
      exams_fr,
      assistant_fr,
      editor_fr,
    ].reduce(merge, fr),
  },
  ar: {
    translation: [
      words_ar,
      habits_ar,
      listening_ar,
      community_ar,
      reading_ar,
      sentences_ar,
      exams_ar,
      assistant_ar,
      editor_ar,
    ].reduce(merge, ar),
  },
  fa: {
    translation: [
      words_fa,
      habits_fa,
      listening_fa,
      community_fa,
      reading_fa,
      sentences_fa,
      exams_fa,
      assistant_fa,
      editor_fa,
    ].reduce(merge, fa),
  },
};
