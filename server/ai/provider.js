import {setTimeout as sleep} from 'node:timers/promises';
import {ApiError} from '../errors.js';
import {checker} from '../validation.js';

const TRIES = 3;
const FIRST_WAIT_MS = 500;

// Whatever the provider said stays here: its 401 is not ours, and its errors may quote the learner.
const failed = () =>
  new ApiError(
    502,
    'ai_failed',
    'The AI provider gave no usable answer. Try again.',
  );

export const notSetUp = () =>
  new ApiError(
    409,
    'ai_not_set_up',
    'No AI provider is set up on this server.',
  );

const isPassing = status => status === 408 || status === 429 || status >= 500;

const waitAfter = (response, attempt) => {
  const header = response?.headers.get('retry-after') ?? '';
  const asked = /^\d+$/.test(header)
    ? header * 1000
    : Date.parse(header) - Date.now();
  return asked >= 0 ? asked : FIRST_WAIT_MS * 2 ** attempt;
};

/** Posts to the provider and gives its JSON, trying again while it is busy, all within `timeoutMs`. */
const post = async ({baseUrl, apiKey}, path, {body, headers}, timeoutMs) => {
  const deadline = Date.now() + timeoutMs;
  const url = `${baseUrl.replace(/\/v1$/, '')}/v1${path}`;
  const init = {
    method: 'POST',
    body,
    headers: {...headers, ...(apiKey && {authorization: `Bearer ${apiKey}`})},
    // Learners agreed to one host, so a redirect to another is not followed.
    redirect: 'manual',
    signal: AbortSignal.timeout(timeoutMs),
  };
  for (let attempt = 0; ; attempt += 1) {
    const response = await fetch(url, init).catch(() => null);
    if (response?.ok) {
      return response.json().catch(() => Promise.reject(failed()));
    }
    await response?.body?.cancel().catch(() => {});
    const wait = waitAfter(response, attempt);
    if (
      (response && !isPassing(response.status)) ||
      attempt + 1 === TRIES ||
      Date.now() + wait >= deadline
    ) {
      throw failed();
    }
    await sleep(wait);
  }
};

const parse = text => {
  try {
    return JSON.parse(text);
  } catch {
    throw failed();
  }
};

/**
 * (settings.ai, {name, schema, messages: [{role, content}], maxTokens, temperature?}) → the model's
 * reply, which fits `schema`. Throws `ai_not_set_up` or `ai_failed`.
 */
export const askJson = async (
  ai,
  {name, schema, messages, maxTokens, temperature = 0.2},
) => {
  if (!ai.chat) {
    throw notSetUp();
  }
  const body = JSON.stringify({
    model: ai.chat.model,
    messages,
    max_tokens: maxTokens,
    temperature,
    response_format: {type: 'json_schema', json_schema: {name, schema}},
  });
  const reply = await post(
    ai.chat,
    '/chat/completions',
    {body, headers: {'content-type': 'application/json'}},
    ai.timeoutMs,
  );
  const choice = reply?.choices?.[0];
  if (
    typeof choice?.message?.content !== 'string' ||
    choice.finish_reason === 'length'
  ) {
    throw failed();
  }
  const value = parse(choice.message.content);
  if (checker(schema)(value)) {
    throw failed();
  }
  return value;
};

/** (settings.ai, {bytes, type: 'audio/mp4' | 'audio/webm', language}) → what was said. */
export const transcribe = async (ai, {bytes, type, language}) => {
  if (!ai.transcription) {
    throw notSetUp();
  }
  const body = new FormData();
  body.set(
    'file',
    new Blob([bytes], {type}),
    type.includes('webm') ? 'answer.webm' : 'answer.m4a',
  );
  body.set('model', ai.transcription.model);
  body.set('language', language);
  const reply = await post(
    ai.transcription,
    '/audio/transcriptions',
    {body},
    ai.timeoutMs,
  );
  if (typeof reply?.text !== 'string') {
    throw failed();
  }
  return reply.text.trim();
};
