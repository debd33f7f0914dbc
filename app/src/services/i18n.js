import 'intl-pluralrules';
import i18n from 'i18next';
import {initReactI18next} from 'react-i18next';
import {resources} from '../locales';

i18n.use(initReactI18next).init({
  resources,
  lng: 'en',
  fallbackLng: 'en',
  initAsync: false,
  showSupportNotice: false,
  // React never reads these strings as markup.
  interpolation: {escapeValue: false},
});

const numberFormats = new Map();

/** (Intl options?, language?) → a number format, made once. */
export const numberFormat = (options, lng = i18n.language) => {
  const key = lng + JSON.stringify(options);
  if (!numberFormats.has(key)) {
    numberFormats.set(key, new Intl.NumberFormat(lng, options));
  }
  return numberFormats.get(key);
};

// The library's own makes, and keeps, a format for every new value.
i18n.services.formatter.add('number', (value, lng) =>
  numberFormat(undefined, lng).format(value),
);

/** (error with a `code`) → its message in the interface language. */
export const errorText = error =>
  i18n.t([`errors.${error?.code}`, 'errors.unknown']);

export default i18n;
