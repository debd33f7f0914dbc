import {LOOKUP_LIMITS} from '@exam-prep/core/words';
import {lookUpWord} from '../../services/api/reading';
import {useRemote} from '../../store/useRemote';

const asFallback = (entry, lang) => ({
  ...entry,
  meanings: [],
  fallback:
    entry.meanings.length > 0
      ? {lang, meanings: entry.meanings}
      : entry.fallback,
});

/**
 * ({word, from, to, sentence, at}, {to, entries}?) → {data: {entries}, error, reload}. Entries that came
 * with the text answer at once for their own language, and stand in for any other when offline.
 */
export const useLookup = (query, known) => {
  const ready =
    query.word.length > LOOKUP_LIMITS.word
      ? []
      : known?.to === query.to && known.entries;
  const remote = useRemote(
    JSON.stringify(query),
    async () => (ready ? {entries: ready} : lookUpWord(query)),
    {keep: false},
  );
  if (ready) {
    return {data: {entries: ready}};
  }
  if (remote.error && known) {
    const entries = known.entries.map(entry => asFallback(entry, known.to));
    return {...remote, data: {entries}};
  }
  return remote;
};
