import {meaningLanguage} from '#core/words';
import {remembered} from '../../lexicon/index.js';
import {precompress, sendPrecompressed} from '../../precompressed.js';
import {sentenceKind} from './kind.js';
import {practiceOf} from './practice.js';
import {readSentences} from './schemas.js';

const LANGUAGES_KEPT = 10;

export default async app => {
  await app.content.register(sentenceKind);
  // A language's reply is the same for everyone until an editor changes a sentence.
  const replies = new WeakMap();
  const repliesFor = sentences =>
    remembered(
      LANGUAGES_KEPT,
      (to, reply) => precompress(reply, practiceOf(app.lexicon, sentences, to)),
      to => to,
    );

  app.get(
    '/sentences',
    {schema: readSentences},
    async ({query, user}, reply) => {
      const sentences = await app.content.published(sentenceKind.name);
      if (!replies.has(sentences)) {
        replies.set(sentences, repliesFor(sentences));
      }
      const to = meaningLanguage('fr', query.to ?? user.nativeLang);
      return sendPrecompressed(reply, replies.get(sentences)(to, reply));
    },
  );
};
