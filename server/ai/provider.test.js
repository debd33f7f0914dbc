import assert from 'node:assert/strict';
import {after, test} from 'node:test';
import {integer, object} from '../schemas.js';
import {readSettings} from '../settings.js';
import {
  completion,
  mockProvider,
  refusing,
  silent,
} from '../testing/provider.js';
import {askJson, transcribe} from './provider.js';

const provider = await mockProvider();
after(provider.close);

const {ai} = readSettings(provider.env);
const question = {
  name: 'band',
  schema: object({band: integer(1, 12)}),
  messages: [{role: 'user', content: 'Hello'}],
  maxTokens: 50,
};
const FAILED = {code: 'ai_failed', statusCode: 502};

test('a question carries the model, key, limits and schema, and no tools', async () => {
  provider.answerWith(completion({band: 7, extra: true}));
  assert.deepEqual(await askJson(ai, question), {band: 7});
  const [{path, headers, body}] = provider.calls;
  assert.equal(path, '/v1/chat/completions');
  assert.equal(headers.authorization, 'Bearer mock-key');
  assert.deepEqual(body, {
    model: 'mock',
    messages: question.messages,
    max_tokens: 50,
    temperature: 0.2,
    response_format: {
      type: 'json_schema',
      json_schema: {name: 'band', schema: question.schema},
    },
  });
});

test('an address that ends in /v1 reaches the same path', async () => {
  provider.answerWith(completion({band: 7}));
  await askJson(
    readSettings({
      ...provider.env,
      AI_BASE_URL: `${provider.env.AI_BASE_URL}/v1/`,
    }).ai,
    question,
  );
  assert.equal(provider.calls[0].path, '/v1/chat/completions');
});

test('a busy provider is asked again', async () => {
  provider.answerWith(
    refusing(503),
    refusing(429, {'retry-after': '0'}),
    completion({band: 9}),
  );
  assert.deepEqual(await askJson(ai, question), {band: 9});
  assert.equal(provider.calls.length, 3);
});

const cutOff = (call, response) => {
  response.writeHead(200).write('{"choices": [', () => response.destroy());
};

for (const [name, answer] of Object.entries({
  'asks for a wait past the time limit': refusing(429, {'retry-after': '3600'}),
  'refuses the key': refusing(401),
  redirects: refusing(307, {location: '/elsewhere'}),
  'drops the connection mid-reply': cutOff,
  'runs out of tokens': completion({band: 7}, 'length'),
  'answers in prose': completion('Band seven, I think.'),
  'answers null': null,
  'invents a band off the scale': completion({band: 99}),
})) {
  test(`a provider that ${name} fails after one call`, async () => {
    provider.answerWith(answer);
    await assert.rejects(askJson(ai, question), FAILED);
    assert.equal(provider.calls.length, 1);
  });
}

test('a slow provider fails at the time limit', async () => {
  provider.answerWith(silent);
  await assert.rejects(askJson({...ai, timeoutMs: 100}, question), FAILED);
});

test('a recording goes as a named file, with its language', async () => {
  provider.answerWith({text: ' Bonjour. '});
  assert.equal(
    await transcribe(ai, {
      bytes: Buffer.from('sound'),
      type: 'audio/webm',
      language: 'fr',
    }),
    'Bonjour.',
  );
  const {body} = provider.calls[0];
  assert.deepEqual(
    [
      body.get('file').name,
      body.get('file').type,
      body.get('model'),
      body.get('language'),
    ],
    ['answer.webm', 'audio/webm', 'mock-ears', 'fr'],
  );
});

test('with no provider set, nothing is called', async () => {
  await assert.rejects(askJson(readSettings({}).ai, question), {
    code: 'ai_not_set_up',
  });
});

test("the chat server's key is not sent to a second server", () => {
  const settings = readSettings({
    ...provider.env,
    AI_TRANSCRIPTION_BASE_URL: 'http://127.0.0.1:1',
  });
  assert.equal(settings.ai.transcription.apiKey, null);
});
