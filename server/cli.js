#!/usr/bin/env node
import {readdir} from 'node:fs/promises';
import {OperatorError} from './errors.js';
import {readSettings} from './settings.js';

// Each file there is a subcommand that exports `usage`, `summary` and `run(settings, args)`.
const COMMANDS = new URL('./commands/', import.meta.url);
const load = name => import(new URL(`${name}.js`, COMMANDS));

const names = (await readdir(COMMANDS))
  .filter(file => !file.endsWith('.test.js'))
  .map(file => file.replace('.js', ''));

const help = async () => {
  const commands = await Promise.all(names.map(load));
  const lines = commands.map(
    ({usage, summary}) => `  ${usage}\n      ${summary}`,
  );
  return ['Usage: language-exam-prep [command]', '', ...lines].join('\n');
};

const [name = 'serve', ...args] = process.argv.slice(2);
try {
  if (['help', '--help', '-h'].includes(name)) {
    console.log(await help());
  } else if (names.includes(name)) {
    await (await load(name)).run(readSettings(process.env), args);
  } else {
    throw new OperatorError(
      `There is no command "${name}".\n\n${await help()}`,
    );
  }
} catch (error) {
  if (!(
    error instanceof OperatorError || error.code?.startsWith('ERR_PARSE_ARGS')
  )) {
    throw error;
  }
  console.error(error.message);
  process.exitCode = 1;
}
