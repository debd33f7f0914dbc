import {execFile, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';

const CLI = fileURLToPath(new URL('../cli.js', import.meta.url));

// The developer's own provider and database must never be reached from a test.
const environment = env => ({
  PATH: process.env.PATH,
  PORT: '0',
  SIGN_IN_LIMIT: '100000',
  ...env,
});

/** (args, env) → {stdout, stderr}. Rejects when the command fails. */
export const runCommand = (args, env) =>
  promisify(execFile)(process.execPath, [CLI, ...args], {
    env: environment(env),
  });

/** (env, args?, its path?) → {url, pid, stop(signal?)}: the real server in a process of its own. */
export const spawnServer = async (env, args = [], cli = CLI) => {
  const child = spawn(process.execPath, [cli, ...args], {
    env: environment(env),
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const url = await new Promise((resolve, reject) => {
    createInterface(child.stdout).on('line', line => {
      const address = /is at (http\S+)/.exec(line)?.[1];
      return address
        ? resolve(address)
        : line.startsWith('{') && console.error(line);
    });
    exited.then(() => reject(new Error('The server did not start.')));
  });
  const stop = async (signal = 'SIGTERM') => {
    child.kill(signal);
    await exited;
  };
  return {url, pid: child.pid, stop};
};
