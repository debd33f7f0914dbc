import {completion, startLocalProvider} from '../stand-in/localProvider.js';

export {completion};

/** An answer that fails with this HTTP status. */
export const refusing = (status, headers) => (call, response) => {
  response
    .writeHead(status, headers)
    .end('{"error": {"message": "no", "code": null}}');
};

/** An answer that never comes. */
export const silent = () => {};

/**
 * () → {env, calls, answerWith(...answers), close()}. Each answer is a body, such as
 * `completion(value)`, or a function as in `startLocalProvider`. The last one repeats.
 */
export const mockProvider = async () => {
  const calls = [];
  let answers = [refusing(500)];
  const {url, close} = await startLocalProvider((call, response) => {
    calls.push(call);
    const answer = answers.length > 1 ? answers.shift() : answers[0];
    return typeof answer === 'function' ? answer(call, response) : answer;
  });
  const answerWith = (...next) => {
    answers = next;
    calls.length = 0;
  };
  const env = {
    AI_BASE_URL: url,
    AI_MODEL: 'mock',
    AI_API_KEY: 'mock-key',
    AI_TRANSCRIPTION_MODEL: 'mock-ears',
  };
  return {env, calls, answerWith, close};
};
