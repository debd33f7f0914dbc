import {useSettings} from '../../store/settings';

/** () → {frontLang, backLang} for a new deck: the exam's language, then the learner's own. */
export const suggestedLanguages = () => {
  const {examTarget, nativeLang} = useSettings.getState();
  const unspoken = nativeLang === 'fr' ? 'en' : 'fr';
  return {
    frontLang: {celpip: 'en', tcf: 'fr'}[examTarget] ?? unspoken,
    backLang: nativeLang,
  };
};
