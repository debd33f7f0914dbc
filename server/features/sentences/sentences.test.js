import assert from 'node:assert/strict';
import {test} from 'node:test';
import {gunzipSync} from 'node:zlib';
import {UI_LANGUAGES} from '#core';
import {
  SENTENCE_MODES,
  acceptedAnswers,
  judgeSentence,
  meaningKey,
} from '#core/sentences';
import {conjugationRows, headwordOf, wordKey} from '#core/words';
import {readContentFolder} from '../../content/files.js';
import {startServer} from '../../testing/server.js';
import {checker} from '../../validation.js';
import {GRAMMAR_RULES} from './guide.js';
import {sentenceKind} from './kind.js';
import {proposeAnalysis} from './propose.js';

const {app, guest, signUp} = await startServer();
const learner = await signUp();
const {body} = await learner.get('/sentences');
const check = checker(sentenceKind.schema);
const byId = id => structuredClone(body.sentences.find(each => each.id === id));
const faultyFields = sentence =>
  sentenceKind.problems(sentence).map(problem => problem.field);

test('160 different sentences are served, to learners alone, in sets that have some', async () => {
  assert.equal(new Set(body.sentences.map(({fr}) => fr)).size, 160);
  assert.equal(body.sets.length, 16);
  assert.equal((await guest.get('/sentences')).status, 401);
});

test('the reply is the same when it is compressed', async () => {
  const {rawPayload} = await app.inject({
    url: '/sentences',
    headers: {
      authorization: `Bearer ${learner.token}`,
      'accept-encoding': 'gzip, br',
    },
  });
  assert.deepEqual(JSON.parse(gunzipSync(rawPayload)), body);
});

test('every starter sentence passes the checks that an editor’s must', async () => {
  for (const sentence of await sentenceKind.starter()) {
    assert.equal(check(sentence), null, sentence.id);
    assert.deepEqual(sentenceKind.problems(sentence), [], sentence.id);
  }
});

test('every recording is served, and was made from its sentence', async () => {
  for (const {fr, script, audioUrl} of await readContentFolder('sentences')) {
    assert.equal(script[0].text, fr);
    assert.equal((await guest.get(audioUrl)).status, 200, fr);
  }
});

test('every sentence has rules, each written in the four interface languages', () => {
  const used = new Set(body.sentences.flatMap(({rules}) => rules));
  assert.deepEqual(used, new Set(GRAMMAR_RULES.map(rule => rule.id)));
  assert.ok(body.sentences.every(({rules}) => rules.length > 0));
  for (const {id, titles, texts} of body.rules) {
    assert.ok(
      UI_LANGUAGES.every(lang => titles[lang] && texts[lang]),
      id,
    );
  }
});

test('every verb stands in its own row of the conjugation that is sent', () => {
  const verbs = body.sentences
    .flatMap(({tokens}) => tokens)
    .filter(({pos}) => pos === 'verb');
  assert.ok(verbs.length > 160);
  for (const verb of verbs) {
    const row = conjugationRows(
      body.conjugations[headwordOf(verb)],
      verb.tense,
    ).find(({person}) => person === verb.person);
    assert.ok(
      row.spellings.some(form => wordKey(verb.surface).startsWith(form)),
      verb.surface,
    );
  }
});

test('words have meanings in the language asked for, or else the learner’s own', async () => {
  const {meanings} = (await learner.get('/sentences?to=fa')).body;
  assert.deepEqual([meanings.to, meanings.words['être verb']], ['fa', 'بودن']);
  const other = await signUp();
  await other.patch('/me', {nativeLang: 'es'});
  assert.equal((await other.get('/sentences')).body.meanings.to, 'es');
  assert.deepEqual(body.meanings, {to: 'en', words: {}});
  assert.equal((await learner.get('/sentences?to=Persian')).status, 400);
});

test('every word but a name has a meaning in Arabic and in Persian', async () => {
  const words = body.sentences
    .flatMap(({tokens}) => tokens)
    .filter(({pos}) => pos !== 'name')
    .map(meaningKey);
  for (const to of ['ar', 'fa']) {
    const {meanings} = (await learner.get(`/sentences?to=${to}`)).body;
    assert.deepEqual(
      words.filter(key => !meanings.words[key]),
      [],
      to,
    );
  }
});

test('every listed answer is judged right as a plain keyboard types it', () => {
  for (const sentence of body.sentences) {
    for (const mode of SENTENCE_MODES) {
      for (const answer of acceptedAnswers(sentence, mode)) {
        const typed = answer.replaceAll('’', "'").replace(/\s?[.?!]$/, '');
        assert.equal(judgeSentence(sentence, mode, typed).verdict, 'right');
      }
    }
  }
});

test('a new sentence gets an analysis and rules that can be saved as they are', () => {
  const fr = 'Elle ne se lève pas à six heures.';
  const proposal = proposeAnalysis(app.lexicon, fr);
  assert.deepEqual(proposal.rules, [
    'clock',
    'reflexive',
    'negation',
    'stem-change',
  ]);
  const {meaning, ...verb} = proposal.tokens[3];
  assert.deepEqual(verb, {
    surface: 'lève',
    lemma: 'lever',
    pos: 'verb',
    tense: 'present',
    gender: null,
    person: 2,
    pronominal: true,
  });
  assert.match(meaning, /get up|rise/);
  const en = 'She does not get up at six.';
  const record = {
    id: 'new',
    setId: 'more',
    fr,
    en,
    audioUrl: null,
    ...proposal,
  };
  assert.equal(check(record), null);
  assert.deepEqual(faultyFields(record), []);
});

test('a proposal prefers the present, and copes with what is not French', () => {
  const {tokens} = proposeAnalysis(app.lexicon, 'Il choisit.');
  assert.equal(tokens[1].tense, 'present');
  assert.deepEqual(proposeAnalysis(app.lexicon, ' ?! '), {
    tokens: [],
    rules: [],
  });
  assert.equal(proposeAnalysis(app.lexicon, 'xqzt').tokens[0].meaning, '');
});

test('an analysis that would teach a mistake is named for the editor', () => {
  const changed = (index, fields) => {
    const sentence = byId('food-04');
    Object.assign(sentence.tokens[index], fields);
    return faultyFields(sentence);
  };
  assert.deepEqual(changed(1, {tense: 'future'}), ['tokens.1.tense']);
  assert.deepEqual(changed(1, {person: 0}), ['tokens.1.person']);
  assert.deepEqual(changed(3, {tense: 'present'}), ['tokens.3.tense']);
  assert.deepEqual(changed(3, {meaning: ' '}), ['tokens.3.meaning']);
  assert.deepEqual(
    faultyFields({...byId('food-04'), fr: 'Salut.', en: '', rules: ['']}),
    ['en', 'tokens', 'rules'],
  );
});

test('audio must be on this server', () => {
  for (const audioUrl of ['https://example.com/a.m4a', '//example.com/a.m4a']) {
    assert.match(check({...byId('food-04'), audioUrl}), /audioUrl/);
  }
});

test('a sentence added later is served with its set, credit and verb', async () => {
  const fr = 'Il court.';
  const added = {
    id: 'added',
    setId: 'more',
    fr,
    en: 'He runs.',
    audioUrl: null,
    credit: 'Tatoeba, CC BY 2.0 FR',
    ...proposeAnalysis(app.lexicon, fr),
  };
  await app.content.register({...sentenceKind, starter: () => [added]});
  const later = (await learner.get('/sentences')).body;
  assert.deepEqual(later.sentences, [added]);
  assert.deepEqual(
    later.sets.map(set => set.id),
    ['more'],
  );
  assert.deepEqual(Object.keys(later.conjugations), ['courir']);
});
