import {useSettings} from '../../store/settings';

const linesOf = text => text.split('\n').filter(line => line.trim());

/** (item) → {lang, prompt, options}, in the learner's own language where the item has it. */
export const useItemTranslation = ({
  prompt,
  options,
  translation,
  translations,
}) => {
  const nativeLang = useSettings(state => state.nativeLang);
  const own = translations?.[nativeLang];
  const text = own || translation || '';
  const lines = linesOf(text);
  const promptLines = linesOf(prompt).length;
  const lang = own ? nativeLang : undefined;
  return options && lines.length === promptLines + options.length
    ? {
        lang,
        prompt: lines.slice(0, promptLines).join('\n'),
        options: lines.slice(promptLines),
      }
    : {lang, prompt: text, options: []};
};
