/** Chromium has no voices, so this records what is spoken. Gives spoken() → [{text, lang, rate}]. */
export const recordSpeech = async (
  page,
  {languages = ['en-CA', 'fr-CA'], durationMs = 30} = {},
) => {
  await page.addInitScript(
    options => {
      let timer;
      window.spoken = [];
      const synthesis = {
        getVoices: () =>
          options.languages.map(lang => ({lang, name: lang, voiceURI: lang})),
        speak: utterance => {
          window.spoken.push({
            text: utterance.text,
            lang: utterance.lang,
            rate: Math.round(utterance.rate * 100) / 100,
          });
          timer = setTimeout(() => utterance.onend?.({}), options.durationMs);
        },
        cancel: () => clearTimeout(timer),
      };
      Object.defineProperty(window, 'speechSynthesis', {value: synthesis});
    },
    {languages, durationMs},
  );
  return () => page.evaluate(() => window.spoken);
};
