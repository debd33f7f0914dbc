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

/** (error with a `code`) → its message in the interface language. */
export const errorText = error =>
  i18n.t([`errors.${error?.code}`, 'errors.unknown']);

export default i18n;
