import {meaningLanguage} from '@exam-prep/core/words';
import {accountValue} from '../../store/accountValue';
import {useSettings} from '../../store/settings';
import {showError} from '../../store/toast';

// {nativeLang, to}: a choice made in the popup lasts until the native language is changed.
const choice = accountValue('meaningLang', null);

const preferred = (chosen, nativeLang) =>
  chosen?.nativeLang === nativeLang ? chosen.to : nativeLang;

/** () → the language in which the learner last asked for meanings; at first their own. */
export const preferredMeaningLang = async () => {
  await choice.loaded();
  return preferred(choice.get(), useSettings.getState().nativeLang);
};

/** (a text's language) → the language in which to show its words' meanings. */
export const useMeaningLang = from => {
  const nativeLang = useSettings(state => state.nativeLang);
  return meaningLanguage(from, preferred(choice.use(), nativeLang));
};

export const rememberMeaningLang = to =>
  choice
    .set({nativeLang: useSettings.getState().nativeLang, to})
    .catch(showError);
