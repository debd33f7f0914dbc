import {UI_LANGUAGES} from '#core';
import {conjugate, headwordOf} from '../../lexicon/index.js';
import {list, object, string} from '../../schemas.js';
import {conjugation} from '../lookup/schemas.js';
import {GRAMMAR_RULES, SENTENCE_SETS} from './guide.js';
import {sentenceKind} from './kind.js';

const translated = object(
  Object.fromEntries(UI_LANGUAGES.map(lang => [lang, string])),
);

const practice = object({
  sets: list(object({id: string, names: translated})),
  sentences: list(sentenceKind.schema),
  rules: list(
    object({
      id: string,
      example: string,
      titles: translated,
      texts: translated,
    }),
  ),
  conjugations: {
    type: 'object',
    description: 'By dictionary form, such as "parler" or "se lever"',
    additionalProperties: conjugation,
  },
});

const conjugationsOf = sentences => {
  const verbs = new Map(
    sentences
      .flatMap(sentence => sentence.tokens)
      .filter(token => token.pos === 'verb')
      .map(verb => [headwordOf(verb), verb]),
  );
  return Object.fromEntries(
    [...verbs]
      .map(([headword, verb]) => [headword, conjugate(verb.lemma, verb)])
      .filter(([, table]) => table),
  );
};

const practiceOf = sentences => {
  const used = new Set(sentences.map(sentence => sentence.setId));
  return {
    sets: SENTENCE_SETS.filter(set => used.has(set.id)),
    sentences,
    rules: GRAMMAR_RULES,
    conjugations: conjugationsOf(sentences),
  };
};

export default async app => {
  // The reply is the same for everyone until an editor changes a sentence.
  const serialized = new WeakMap();
  await app.content.register(sentenceKind);

  app.get(
    '/sentences',
    {
      schema: {
        summary:
          'Every practice sentence, with the sets, rules and conjugations that it needs offline',
        response: {200: practice},
      },
    },
    async (request, reply) => {
      const sentences = await app.content.published(sentenceKind.name);
      if (!serialized.has(sentences)) {
        serialized.set(sentences, reply.serialize(practiceOf(sentences)));
      }
      return reply.type('application/json').send(serialized.get(sentences));
    },
  );
};
