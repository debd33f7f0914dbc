import {languageName} from '@exam-prep/core';
import {TEXT_LANGUAGES} from '@exam-prep/core/words';
import i18n from '../../../services/i18n';
import {ChoiceInput, MediaInput, NumberInput, TextInput} from '../inputs';

// Shorthands for the field descriptions that Fields.js draws.

export const field = (Input, name, rest) => ({Input, name, ...rest});
export const text = (name, rest) => field(TextInput, name, rest);
export const number = (name, rest) => field(NumberInput, name, rest);
export const choice = (name, options, rest) =>
  field(ChoiceInput, name, {options, ...rest});

export const optionsOf = (values, labelOf = String) =>
  values.map(value => ({value, label: labelOf(value)}));

/** Options whose labels are the strings under `prefix`. */
export const named = (values, prefix) =>
  optionsOf(values, value => i18n.t(`${prefix}.${value}`));

export const nameOf = code => languageName(code, i18n.language);

export const language = choice(
  'lang',
  () => optionsOf(TEXT_LANGUAGES, nameOf),
  {
    label: 'read.language',
  },
);

export const audio = field(MediaInput, 'audioUrl', {
  type: 'audio',
  hint: 'editor.audioHint',
});
