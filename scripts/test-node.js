import {existsSync, readdirSync} from 'node:fs';
import {join} from 'node:path';
import {ROOT, run} from './run.js';

// Takes folders to test, or tests all that Node's own runner can.
const folders =
  process.argv.length > 2
    ? process.argv.slice(2)
    : ['core', 'content', 'server', 'simulation'];

const files = folders
  .filter(folder => existsSync(join(ROOT, folder)))
  .flatMap(folder =>
    readdirSync(join(ROOT, folder), {recursive: true}).map(file =>
      join(folder, file),
    ),
  )
  .filter(file => file.endsWith('.test.js'));

run(process.execPath, ['--test', '--test-reporter=spec', ...files]);
