import {execFileSync, spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {copyFileSync, mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

const SAMPLE_RATE = 22050;
const PAUSE_SEC = 0.5;
const LOUDNESS = 'loudnorm=I=-18:TP=-2';
const ENCODING = ['-ac', '1', '-c:a', 'aac', '-b:a', '24k'];

// Pico has one French voice, a woman's. `depth` below 1 lowers its timbre as
// well as its pitch, which is what makes it pass for a man's.
const VOICES = {
  en: {
    woman: {name: 'slt', rate: 84, pitch: 115},
    man: {name: 'bdl', rate: 85, pitch: 100},
    woman2: {name: 'clb', rate: 92, pitch: 92},
    man2: {name: 'alan', rate: 83, pitch: 100},
    narrator: {name: 'clb', rate: 95, pitch: 100},
  },
  fr: {
    woman: {rate: 92, pitch: 105},
    man: {rate: 108, pitch: 72, depth: 0.85},
    woman2: {rate: 88, pitch: 122, depth: 1.05},
    man2: {rate: 102, pitch: 60, depth: 0.9},
    narrator: {rate: 90, pitch: 88},
  },
};

const exec = (command, args, input) =>
  execFileSync(command, args, {input, stdio: 'pipe'});

const ENGINES = {
  en: {
    program: 'RHVoice-test',
    packages: ['rhvoice', 'rhvoice-english'],
    speak(text, {name, rate, pitch}, file) {
      const args = ['-p', name, '-r', rate, '-t', pitch, '-o', file];
      exec(this.program, args, text);
    },
  },
  fr: {
    program: 'pico2wave',
    packages: ['libttspico-utils'],
    speak(text, {rate, pitch}, file) {
      // Pico reads angle brackets as markup, and knows only plain punctuation.
      const plain = text
        .replace(/[<>«»]/g, ' ')
        .replaceAll('’', "'")
        .replace(/\s+/g, ' ');
      const marked = `<speed level='${rate}'><pitch level='${pitch}'>${plain}</pitch></speed>`;
      exec(this.program, ['-l', 'fr-FR', '-w', file, marked]);
    },
  },
};

const voiceOf = (lang, voice) => {
  if (!VOICES[lang]?.[voice]) {
    throw new Error(`There is no voice "${voice}" for the language "${lang}".`);
  }
  return VOICES[lang][voice];
};

/** The Debian packages that these languages need and this machine lacks. */
export const missingPackages = langs =>
  [...new Set(langs)]
    .map(lang => ENGINES[lang])
    .concat({program: 'ffmpeg', packages: ['ffmpeg']})
    .filter(({program}) => spawnSync(program, ['--help']).error)
    .flatMap(({packages}) => packages);

export const SPEECH_FILE = /^speech-[0-9a-f]{12}\.m4a$/;

/** A name that changes whenever the words, the voices or the sound would. */
export const speechFileName = ({lang, script}) => {
  const turns = script.map(({voice, text}) => [voiceOf(lang, voice), text]);
  const hash = createHash('sha256')
    .update(JSON.stringify([lang, turns, PAUSE_SEC, LOUDNESS, ENCODING]))
    .digest('hex');
  return `speech-${hash.slice(0, 12)}.m4a`;
};

const turnFilter = ({depth = 1}, isLast) =>
  [
    `aresample=${SAMPLE_RATE}`,
    `asetrate=${Math.round(SAMPLE_RATE * depth)}`,
    // Turn by turn, since the voices differ in loudness.
    LOUDNESS,
    `aresample=${SAMPLE_RATE}`,
    `apad=pad_dur=${isLast ? 0.1 : PAUSE_SEC}`,
  ].join(',');

/** Speaks a recording, {lang, script: [{voice, text}]}, into an .m4a file. */
export const speak = ({lang, script}, output) => {
  const scratch = mkdtempSync(join(tmpdir(), 'speech-'));
  try {
    const turns = script.map(({voice, text}, index) => {
      const settings = voiceOf(lang, voice);
      const file = join(scratch, `${index}.wav`);
      ENGINES[lang].speak(text, settings, file);
      const filter = turnFilter(settings, index === script.length - 1);
      return {file, label: `[t${index}]`, filter: `[${index}]${filter}`};
    });
    const graph = [
      ...turns.map(({filter, label}) => filter + label),
      `${turns.map(({label}) => label).join('')}concat=n=${turns.length}:v=0:a=1`,
    ].join(';');
    // Encoded aside, so that a failure leaves no file to be skipped next time.
    const encoded = join(scratch, 'speech.m4a');
    exec('ffmpeg', [
      ...['-v', 'error'],
      ...turns.flatMap(({file}) => ['-i', file]),
      ...['-filter_complex', graph, '-ar', SAMPLE_RATE, ...ENCODING],
      ...['-fflags', '+bitexact', '-movflags', '+faststart', encoded],
    ]);
    copyFileSync(encoded, output);
  } finally {
    rmSync(scratch, {recursive: true});
  }
};
