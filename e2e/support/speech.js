/**
 * Chromium has no voices, so this records what is spoken. Gives spoken() → [{text, lang, rate}].
 * The voices of `networkLanguages` fail offline. In the page, `window.holdSpeechAt` names a text
 * that never ends, and `window.spokenAt` holds when each began.
 */
export const recordSpeech = async (
  page,
  {languages = ['en-CA', 'fr-CA'], networkLanguages = []} = {},
) => {
  await page.addInitScript(
    options => {
      let timer;
      let speaking;
      window.spoken = [];
      window.spokenAt = [];
      const end = event => {
        const utterance = speaking;
        clearTimeout(timer);
        speaking = null;
        setTimeout(() => utterance?.[event]?.({}));
      };
      const failIfCutOff = () =>
        !navigator.onLine &&
        options.networkLanguages.includes(speaking?.lang) &&
        end('onerror');
      window.addEventListener('offline', failIfCutOff);

      const synthesis = {
        get speaking() {
          return Boolean(speaking);
        },
        getVoices: () =>
          [...options.languages, ...options.networkLanguages].map(lang => ({
            lang,
            name: lang,
            voiceURI: lang,
            localService: options.languages.includes(lang),
          })),
        speak: utterance => {
          const {text, lang, rate} = utterance;
          window.spoken.push({text, lang, rate: Math.round(rate * 100) / 100});
          window.spokenAt.push(performance.now());
          speaking = utterance;
          utterance.onstart?.({});
          if (text !== window.holdSpeechAt) {
            timer = setTimeout(end, 30, 'onend');
          }
          failIfCutOff();
        },
        // Browsers report an interrupted utterance as an error.
        cancel: () => end('onerror'),
      };
      Object.defineProperty(window, 'speechSynthesis', {value: synthesis});
    },
    {languages, networkLanguages},
  );
  return () => page.evaluate(() => window.spoken);
};

/** (page, text | null) makes the voice stay on that text until it is stopped. */
export const holdSpeechAt = (page, text) =>
  page.evaluate(held => (window.holdSpeechAt = held), text);
