import {splitForSpeech} from '@exam-prep/core/listening';
import * as Speech from 'expo-speech';
import {sleep} from './timer';

// A device with no speech engine never answers, so each question has a time limit.
const VOICE_LIST_WAIT_MS = 300;
const ENGINE_START_WAIT_MS = 5000;
const CANADIAN = {en: 'en-CA', fr: 'fr-CA'};
// Android reports some languages under other codes.
const OTHER_CODES = {iw: 'he', in: 'id', nb: 'no', fil: 'tl'};

const listVoices = () =>
  Promise.race([
    Speech.getAvailableVoicesAsync().catch(() => []),
    sleep(VOICE_LIST_WAIT_MS).then(() => []),
  ]);

const tagOf = voice => voice.language.replace('_', '-');

const languageOf = tag => {
  const [code] = tag.split('-');
  return OTHER_CODES[code] ?? code;
};

/** The options that pick a voice: one that works offline if there is one, then a Canadian one. */
const chooseVoice = (voices, lang) => {
  const fitting = voices.filter(
    voice => languageOf(tagOf(voice)) === languageOf(lang),
  );
  const offline = fitting.filter(voice => voice.localService !== false);
  const best = offline.length > 0 ? offline : fitting;
  const voice =
    best.find(each => tagOf(each) === (CANADIAN[lang] ?? lang)) ?? best[0];
  return (
    voice && {
      language: tagOf(voice),
      ...(best.length < fitting.length && {voice: voice.identifier}),
    }
  );
};

const sayPiece = (piece, options, mayNeverStart) =>
  new Promise(finish => {
    let started = false;
    Speech.speak(piece, {
      ...options,
      // Leaves the audio session to iOS, rather than to whatever a recording last set.
      useApplicationAudioSession: false,
      onStart: () => (started = true),
      onDone: () => finish('done'),
      onStopped: () => finish('stopped'),
      onError: () => finish('no_voice'),
    });
    if (mayNeverStart) {
      sleep(ENGINE_START_WAIT_MS).then(() => started || finish('no_voice'));
    }
  });

let current = null;

export const stopSpeaking = () => {
  current?.('stopped');
  current = null;
  // A browser with no speech at all refuses even this.
  Speech.stop().catch(() => {});
};

const say = async (text, lang, rate, isWanted) => {
  const voices = await listVoices();
  const voice = chooseVoice(voices, lang);
  // An empty list proves nothing: Android's is empty until its engine has started.
  if (!voice && voices.length > 0) {
    return 'no_voice';
  }
  // Android refuses a long text, and expo-speech then calls nothing back.
  for (const piece of splitForSpeech(text, Speech.maxSpeechInputLength - 1)) {
    const outcome = isWanted()
      ? await sayPiece(piece, {language: lang, ...voice, rate}, !voice)
      : 'stopped';
    if (outcome !== 'done') {
      return outcome;
    }
  }
  return 'done';
};

/** (text, language code, {rate?}) → 'done' | 'stopped' | 'no_voice'. Stops what was being said. */
export const speak = (text, lang, {rate = 1} = {}) => {
  stopSpeaking();
  return new Promise(finish => {
    current = finish;
    say(text, lang, rate, () => current === finish).then(finish, () =>
      finish('no_voice'),
    );
  });
};
