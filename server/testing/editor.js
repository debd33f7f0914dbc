import {readFile, readdir} from 'node:fs/promises';
import {join} from 'node:path';
import {CONTENT_DIR} from '../content/files.js';
import {runCommand} from './process.js';
import {startServer} from './server.js';

/** () → what `startServer` gives, with a signed-in `editor` and `learner`. */
export const startWithEditor = async () => {
  const server = await startServer();
  const email = 'editor@example.com';
  const editor = await server.signUp({email, password: 'long enough'});
  await runCommand(['staff', email], server.env);
  return {...server, editor, learner: await server.signUp()};
};

export const refusal = ({status, body}) => [status, body.code];

/** (".png") → {name, buffer} of a starter file of that type. */
export const starterMedia = async extension => {
  const folder = join(CONTENT_DIR, 'media');
  const name = (await readdir(folder)).find(one => one.endsWith(extension));
  return {name, buffer: await readFile(join(folder, name))};
};
