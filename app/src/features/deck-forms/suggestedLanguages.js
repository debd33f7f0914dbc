import {studiedLanguage} from '@exam-prep/core/assistant';
import {useSettings} from '../../store/settings';

/** () → {frontLang, backLang} for a new deck: the exam's language, then the learner's own. */
export const suggestedLanguages = () => {
  const settings = useSettings.getState();
  return {frontLang: studiedLanguage(settings), backLang: settings.nativeLang};
};
