import {resolve} from 'node:path';
import envPaths from 'env-paths';
import {OperatorError} from './errors.js';

const wrong = (name, expected) =>
  new OperatorError(`${name} must be ${expected}.`);

const wholeNumber = (env, name, fallback, max) => {
  const text = env[name]?.trim() || String(fallback);
  if (!/^\d+$/.test(text) || Number(text) > max) {
    throw wrong(name, `a whole number from 0 to ${max}`);
  }
  return Number(text);
};

const address = (env, name, protocols) => {
  const text = env[name]?.trim();
  if (text && !protocols.includes(URL.parse(text)?.protocol)) {
    throw wrong(
      name,
      `an address that starts with ${protocols.map(protocol => `${protocol}//`).join(' or ')}`,
    );
  }
  return text ? text.replace(/\/+$/, '') : null;
};

/** Reads `<prefix>_BASE_URL`, `_MODEL` and `_API_KEY`; null when no address is set. */
const provider = (env, prefix, fallback) => {
  const ownUrl = address(env, `${prefix}_BASE_URL`, ['http:', 'https:']);
  const model = env[`${prefix}_MODEL`]?.trim();
  if (!ownUrl && !model) {
    return null;
  }
  const baseUrl = ownUrl ?? fallback?.baseUrl;
  if (!baseUrl) {
    throw wrong(`${prefix}_BASE_URL`, `set along with ${prefix}_MODEL`);
  }
  if (!model) {
    throw wrong(`${prefix}_MODEL`, `set along with ${prefix}_BASE_URL`);
  }
  // One server's key is never sent to another.
  const apiKey = env[`${prefix}_API_KEY`] || (ownUrl ? null : fallback.apiKey);
  return {baseUrl, model, apiKey};
};

/** (environment variables) → the server's settings. Throws, naming a wrong one. */
export const readSettings = env => {
  const chat = provider(env, 'AI');
  return {
    port: wholeNumber(env, 'PORT', 3000, 65535),
    host: env.HOST?.trim() || '127.0.0.1',
    dataDir: resolve(
      env.DATA_DIR || envPaths('language-exam-prep', {suffix: ''}).data,
    ),
    databaseUrl: address(env, 'DATABASE_URL', ['postgres:', 'postgresql:']),
    trustedProxies: wholeNumber(env, 'TRUSTED_PROXIES', 0, 10),
    signInLimit: wholeNumber(env, 'SIGN_IN_LIMIT', 120, 1_000_000),
    dictionaryDir: env.DICTIONARY_DIR || '/usr/share/dictd',
    ai: {
      chat,
      transcription: provider(env, 'AI_TRANSCRIPTION', chat),
      monthlyLimit: wholeNumber(env, 'AI_MONTHLY_LIMIT', 20, 1_000_000),
      timeoutMs: 1000 * wholeNumber(env, 'AI_TIMEOUT_SECONDS', 120, 3600),
    },
    inMemory: false,
    log: true,
  };
};
