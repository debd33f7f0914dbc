import ar from './ar.json';
import en from './en.json';
import fa from './fa.json';
import fr from './fr.json';

export const resources = {
  en: {translation: en},
  fr: {translation: fr},
  ar: {translation: ar},
  fa: {translation: fa},
};
