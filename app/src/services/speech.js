import * as Speech from 'expo-speech';

// A browser with no voices never answers the question.
const VOICE_LIST_WAIT_MS = 300;
const CANADIAN = {en: 'en-CA', fr: 'fr-CA'};

const listVoices = () =>
  Promise.race([
    Speech.getAvailableVoicesAsync(),
    new Promise(resolve => setTimeout(resolve, VOICE_LIST_WAIT_MS, [])),
  ]);

const tagOf = voice => voice.language.replace('_', '-');

let current = null;

export const stopSpeaking = () => {
  current?.('stopped');
  current = null;
  Speech.stop();
};

/** (text, language code, {rate?}) → 'done' | 'stopped' | 'no_voice'. Stops what was being said. */
export const speak = (text, lang, {rate = 1} = {}) => {
  stopSpeaking();
  return new Promise(finish => {
    current = finish;
    const start = voices => {
      if (current !== finish) {
        return;
      }
      const tags = voices
        .map(tagOf)
        .filter(tag => tag.split('-')[0] === lang.split('-')[0]);
      // An empty list proves nothing: Android's is empty until its engine has started.
      if (voices.length > 0 && tags.length === 0) {
        finish('no_voice');
        return;
      }
      Speech.speak(text, {
        language: tags.find(tag => tag === CANADIAN[lang]) ?? tags[0] ?? lang,
        rate,
        onDone: () => finish('done'),
        onStopped: () => finish('stopped'),
        onError: () => finish('no_voice'),
      });
    };
    listVoices()
      .then(start)
      .catch(() => finish('no_voice'));
  });
};
