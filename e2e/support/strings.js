import {readFileSync} from 'node:fs';
import {createInstance} from 'i18next';

/** (interface language) → its t(key, values), to find a control by name in any language. */
export const stringsFor = (lng = 'en') => {
  const file = new URL(`../../app/src/locales/${lng}.json`, import.meta.url);
  const i18n = createInstance();
  i18n.init({
    lng,
    resources: {[lng]: {translation: JSON.parse(readFileSync(file))}},
    initAsync: false,
    showSupportNotice: false,
    interpolation: {escapeValue: false},
  });
  return i18n.t;
};
