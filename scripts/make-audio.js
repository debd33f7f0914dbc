import fs from 'node:fs';
import {join} from 'node:path';
import {parseArgs} from 'node:util';
import {format} from 'prettier';
import {ROOT} from './run.js';
import {missingPackages, speak, SPEECH_FILE, speechFileName} from './speech.js';

const USAGE = `Usage: node scripts/make-audio.js [folder under content/] [--prune]

Speaks every recording in the folder's JSON files into content/media/ and fills
in its audioUrl. Recordings that have not changed are skipped.

  --prune  remove spoken files that no content refers to`;

const CONTENT = join(ROOT, 'content');
const MEDIA = join(CONTENT, 'media');

const findRecordings = value => {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  return Array.isArray(value.script) && 'audioUrl' in value
    ? [value]
    : Object.values(value).flatMap(findRecordings);
};

const readFolder = folder =>
  fs
    .readdirSync(folder, {recursive: true})
    .filter(name => name.endsWith('.json'))
    .map(name => {
      const path = join(folder, name);
      const data = JSON.parse(fs.readFileSync(path, 'utf8'));
      return {path, data, recordings: findRecordings(data)};
    });

const isUnspoken = recording =>
  !fs.existsSync(join(MEDIA, speechFileName(recording)));

const speakFolder = async folder => {
  const files = readFolder(folder);
  const all = files.flatMap(file => file.recordings);
  const unspoken = all.filter(isUnspoken);
  const missing = missingPackages(unspoken.map(({lang}) => lang));
  if (missing.length > 0) {
    throw new Error(
      `Enable Debian's non-free component, then: apt install ${missing.join(' ')}`,
    );
  }
  for (const {path, data, recordings} of files) {
    const before = JSON.stringify(data);
    for (const recording of recordings) {
      const name = speechFileName(recording);
      if (isUnspoken(recording)) {
        speak(recording, join(MEDIA, name));
      }
      recording.audioUrl = `/media/${name}`;
    }
    if (JSON.stringify(data) !== before) {
      const text = JSON.stringify(data, null, 2);
      fs.writeFileSync(path, await format(text, {parser: 'json'}));
    }
  }
  console.log(`Recordings: ${all.length}. Newly spoken: ${unspoken.length}.`);
};

const prune = () => {
  const used = new Set(
    readFolder(CONTENT).flatMap(file => file.recordings.map(r => r.audioUrl)),
  );
  const unused = fs
    .readdirSync(MEDIA)
    .filter(name => SPEECH_FILE.test(name) && !used.has(`/media/${name}`));
  unused.forEach(name => fs.rmSync(join(MEDIA, name)));
  console.log(`Unused files removed: ${unused.length}.`);
};

try {
  const {values, positionals} = parseArgs({
    options: {prune: {type: 'boolean'}},
    allowPositionals: true,
  });
  if (positionals.length === 0 && !values.prune) {
    throw new Error(USAGE);
  }
  fs.mkdirSync(MEDIA, {recursive: true});
  for (const folder of positionals) {
    await speakFolder(join(CONTENT, folder.replace(/^content[\\/]/, '')));
  }
  if (values.prune) {
    prune();
  }
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
