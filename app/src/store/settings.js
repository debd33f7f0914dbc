import {
  DEFAULT_SETTINGS,
  LANGUAGES,
  TEXT_SCALE,
  UI_LANGUAGES,
  languageDirection,
} from '@exam-prep/core';
import {getLocales} from 'expo-localization';
import {PixelRatio} from 'react-native';
import {create} from 'zustand';
import i18n from '../services/i18n';
import {setPageLanguage} from '../services/page';

/** The settings in force: the account's when signed in, else those chosen at onboarding. */
export const useSettings = create(() => DEFAULT_SETTINGS);

export const useTextScale = () => useSettings(state => state.textScale);

/** From here on, decoration gives way to the text. */
export const useLargeText = () => useTextScale() >= 1.5;

export const useDirection = () =>
  useSettings(state => languageDirection(state.uiLang));

useSettings.subscribe(({uiLang}) => {
  if (uiLang !== i18n.language) {
    setPageLanguage(uiLang, languageDirection(uiLang));
    i18n.changeLanguage(uiLang);
  }
});

/** (user or settings) → its settings alone. */
export const settingsOf = source =>
  Object.fromEntries(
    Object.keys(DEFAULT_SETTINGS).map(key => [key, source[key]]),
  );

/** A first guess, from the system's languages and text size. */
export const systemSettings = () => {
  const spoken = getLocales().map(locale => locale.languageCode);
  const scale = Math.round(PixelRatio.getFontScale() * 10) / 10;
  return {
    ...DEFAULT_SETTINGS,
    uiLang: spoken.find(code => UI_LANGUAGES.includes(code)) ?? 'en',
    nativeLang: spoken.find(code => LANGUAGES.includes(code)) ?? 'en',
    textScale: Math.min(TEXT_SCALE.max, Math.max(1, scale)),
  };
};
