import {mkdirSync, mkdtempSync, rmSync} from 'node:fs';
import {join} from 'node:path';
import {APP, expo} from './run.js';

mkdirSync(join(APP, '.expo'), {recursive: true});
const output = mkdtempSync(join(APP, '.expo', 'export-'));
// Hermes ships no compiler for Linux on Arm.
const bytecode =
  process.platform === 'linux' && process.arch === 'arm64'
    ? ['--no-bytecode']
    : [];

expo([
  'export',
  '--platform',
  'android',
  '--platform',
  'ios',
  '--output-dir',
  output,
  ...bytecode,
]);
rmSync(output, {recursive: true});
