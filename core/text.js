const PLAIN_WORDS = /^[!-_a-~]+(?: [!-_a-~]+)*$/;
const RTL_LETTER =
  /[\u0590-\u065f\u066e-\u06ef\u06fa-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;
const LETTER = /\p{L}/u;

/** (text) → the key under which two fronts count as the same. Accents count. */
export const frontKey = text =>
  PLAIN_WORDS.test(text)
    ? text.toLowerCase()
    : text
        .normalize('NFC')
        .toLowerCase()
        .replace(/[\u200b\u200e\u200f\u202a-\u202e\u2066-\u2069]/g, '')
        .replace(/[’‘ʼ`´]/g, "'")
        .replace(/[يى]/g, 'ی')
        .replace(/ك/g, 'ک')
        .replace(/\s+/g, ' ')
        .trim();

/** (text) → its `frontKey` without accents, Arabic vowel marks or ligatures. */
export const searchKey = text =>
  PLAIN_WORDS.test(text)
    ? text.toLowerCase()
    : frontKey(text)
        .normalize('NFD')
        .replace(/[\u0300-\u036f]|[\u064b-\u065f]|\u0670|\u0640|\u200c/g, '')
        .replace(/ي/g, 'ی')
        .replace(/œ/g, 'oe')
        .replace(/æ/g, 'ae');

/** (text) → whether any letter of it is written right to left. */
export const hasRtlLetters = text => RTL_LETTER.test(text);

/** (text) → 'rtl' | 'ltr' by its first letter, or null when it has no letter. */
export const textDirection = text => {
  const letter = LETTER.exec(text)?.[0];
  if (!letter) {
    return null;
  }
  return hasRtlLetters(letter) ? 'rtl' : 'ltr';
};

/** (text) → the number typed in Latin, Arabic or Persian digits, or NaN. */
export const parseNumber = text => {
  const latin = text
    .trim()
    .replace(/[٠-٩۰-۹]/g, digit => digit.charCodeAt(0) % 16)
    .replace(/[٫,]/, '.');
  return /^(\d+\.?\d*|\.\d+)$/.test(latin) ? Number(latin) : NaN;
};
