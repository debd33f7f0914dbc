import {SENTENCE_MODES} from '@exam-prep/core/sentences';
import {accountValue} from '../../store/accountValue';
import {showError} from '../../store/toast';

/** The last mode and set, and for each mode {sentence id: whether it was answered right}. */
export const place = accountValue('sentences', {
  mode: SENTENCE_MODES[0],
  setId: null,
  results: {},
});

const change = async fieldsFor => {
  await place.loaded();
  const before = place.get();
  await place.set({...before, ...fieldsFor(before)}).catch(showError);
};

/** ({mode?, setId?}) */
export const rememberPlace = fields => change(() => fields);

/** (mode, sentences, true | false | undefined to have them asked again) */
export const setResults = (mode, sentences, right) =>
  change(({results}) => ({
    results: {
      ...results,
      [mode]: {
        ...results[mode],
        ...Object.fromEntries(sentences.map(({id}) => [id, right])),
      },
    },
  }));

/** (the place, mode, sentences) → {waiting, right, missed}, each a list of them. */
export const progressOf = ({results}, mode, sentences) => {
  const having = result =>
    sentences.filter(({id}) => results[mode]?.[id] === result);
  return {
    waiting: having(undefined),
    right: having(true),
    missed: having(false),
  };
};
