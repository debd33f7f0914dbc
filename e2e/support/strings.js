import {existsSync, readFileSync, readdirSync} from 'node:fs';
import {createInstance} from 'i18next';

const LOCALES = new URL('../../app/src/locales/', import.meta.url);

/** (interface language) → its t(key, values), to find a control by name in any language. */
export const stringsFor = (lng = 'en') => {
  const i18n = createInstance();
  i18n.init({
    lng,
    resources: {},
    initAsync: false,
    showSupportNotice: false,
    interpolation: {escapeValue: false},
  });
  const parts = existsSync(new URL('parts', LOCALES))
    ? readdirSync(new URL('parts', LOCALES))
    : [];
  for (const folder of ['', ...parts.map(part => `parts/${part}/`)]) {
    i18n.addResourceBundle(
      lng,
      'translation',
      JSON.parse(readFileSync(new URL(`${folder}${lng}.json`, LOCALES))),
      true,
    );
  }
  return i18n.t;
};
