import {remembered} from '../lexicon/index.js';
import {precompress, sendPrecompressed} from '../precompressed.js';

const LANGUAGES_KEPT = 10;

/**
 * (content store, kind, bodyOf(published records, language)) → send(reply, language).
 * A language's reply is the same for everyone, so it is kept until an editor changes a record.
 */
export const repliesByLanguage = (content, kind, bodyOf) => {
  const kept = new WeakMap();
  const repliesOf = records =>
    remembered(
      LANGUAGES_KEPT,
      (lang, reply) => precompress(reply, bodyOf(records, lang)),
      lang => lang,
    );

  return async (reply, lang) => {
    const records = await content.published(kind.name);
    if (!kept.has(records)) {
      kept.set(records, repliesOf(records));
    }
    return sendPrecompressed(reply, kept.get(records)(lang, reply));
  };
};
