import {spawnSync} from 'node:child_process';
import {join} from 'node:path';

export const ROOT = join(import.meta.dirname, '..');
export const APP = join(ROOT, 'app');

/** Runs a program with its output shown, and ends this script if it fails. */
export const run = (command, args, {env, cwd = ROOT} = {}) => {
  const shell = process.platform === 'win32' && command !== process.execPath;
  const {status} = spawnSync(command, args, {
    cwd,
    shell,
    stdio: 'inherit',
    env: {...process.env, ...env},
  });
  if (status !== 0) {
    process.exit(status ?? 1);
  }
};

export const expo = (args, env) =>
  run('npx', ['expo', ...args], {
    cwd: APP,
    env: {EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env},
  });
