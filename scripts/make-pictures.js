// Renders content/pictures/*.svg, or the named ones, to content/media/*.png.
// Needs rsvg-convert (Debian: librsvg2-bin).
import {spawnSync} from 'node:child_process';
import {mkdirSync, readdirSync} from 'node:fs';
import {basename, join} from 'node:path';
import {ROOT, run} from './run.js';

const PICTURES = join(ROOT, 'content', 'pictures');
const MEDIA = join(ROOT, 'content', 'media');
// Sharp across a phone's screen, and still quick to fetch before an exam.
const WIDTH = 960;

const fail = message => {
  console.error(message);
  process.exit(1);
};

const nameOf = file => basename(file, '.svg');
const drawn = readdirSync(PICTURES)
  .filter(file => file.endsWith('.svg'))
  .map(nameOf);
const named = process.argv.slice(2).map(nameOf);

const unknown = named.filter(name => !drawn.includes(name));
if (unknown.length > 0) {
  fail(`No such picture in content/pictures: ${unknown.join(', ')}`);
}
if (spawnSync('rsvg-convert', ['--version']).error) {
  fail('rsvg-convert is missing. On Debian: apt-get install librsvg2-bin');
}

mkdirSync(MEDIA, {recursive: true});
for (const name of named.length > 0 ? named : drawn) {
  run('rsvg-convert', [
    `--width=${WIDTH}`,
    '--keep-aspect-ratio',
    '--background-color=white',
    `--output=${join(MEDIA, `${name}.png`)}`,
    join(PICTURES, `${name}.svg`),
  ]);
  console.log(`content/media/${name}.png`);
}
