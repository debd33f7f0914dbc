import {studiedLanguage} from '@exam-prep/core/assistant';
import {accountValue} from '../../store/accountValue';
import {useSettings} from '../../store/settings';
import {showError} from '../../store/toast';

/** What is in the box, and the suggestion that it answers, if any. Kept across restarts. */
export const draft = accountValue('chatDraft', {text: '', skill: undefined});

export const changeDraft = fields =>
  draft.set({...draft.get(), ...fields}).catch(showError);

// {usual, lang}: a choice lasts until the settings point to another language.
const choice = accountValue('chatLang', null);

/** () → [the language being studied, choose(lang)] */
export const useStudiedLanguage = () => {
  const usual = useSettings(studiedLanguage);
  const chosen = choice.use();
  return [
    chosen?.usual === usual ? chosen.lang : usual,
    lang => choice.set({usual, lang}).catch(showError),
  ];
};
