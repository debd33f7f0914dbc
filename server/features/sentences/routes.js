import {meaningLanguage} from '#core/words';
import {repliesByLanguage} from '../../content/repliesByLanguage.js';
import {sentenceKind} from './kind.js';
import {practiceOf} from './practice.js';
import {readSentences} from './schemas.js';

export default async app => {
  await app.content.register(sentenceKind);
  const send = repliesByLanguage(app.content, sentenceKind, (sentences, to) =>
    practiceOf(app.lexicon, sentences, to),
  );

  app.get('/sentences', {schema: readSentences}, ({query, user}, reply) =>
    send(reply, meaningLanguage('fr', query.to ?? user.nativeLang)),
  );
};
