import {readFileSync} from 'node:fs';
import {wordKey, wordsOf} from '#core/words';
import {once} from '../../lexicon/once.js';

// Searched as bytes: importing its 135,000 entries would stall the server and take tens of megabytes.
const dictionary = once(() =>
  readFileSync(new URL(import.meta.resolve('cmu-pronouncing-dictionary'))),
);

// ARPAbet to IPA. Its other consonants are their own lower-case letter.
const IPA = {
  AA: 'ɑ',
  AE: 'æ',
  AH: 'ʌ',
  AH0: 'ə',
  AO: 'ɔ',
  AW: 'aʊ',
  AY: 'aɪ',
  EH: 'ɛ',
  ER: 'ɝ',
  ER0: 'ɚ',
  EY: 'eɪ',
  IH: 'ɪ',
  IY: 'i',
  OW: 'oʊ',
  OY: 'ɔɪ',
  UH: 'ʊ',
  UW: 'u',
  CH: 'tʃ',
  DH: 'ð',
  G: 'ɡ',
  HH: 'h',
  JH: 'dʒ',
  NG: 'ŋ',
  SH: 'ʃ',
  TH: 'θ',
  Y: 'j',
  ZH: 'ʒ',
};
const STRESS = {1: 'ˈ', 2: 'ˌ'};
const ONSET =
  /^(?!NG)\w+$|^(S )?[PTK] R$|^([BDGF]|TH|SH) R$|^(S )?[PK] L$|^[BGFS] L$|^(S )?K W$|^([TDGS]|TH) W$|^(S )?[PK] Y$|^([BFVMG]|HH) Y$|^S [PTKMNF]$/;

const soundOf = phone =>
  IPA[phone] ?? IPA[phone.replace(/\d/, '')] ?? phone.toLowerCase();

const toIpa = phones => {
  const vowels = [...phones.keys()].filter(index => /\d/.test(phones[index]));
  const sounds = phones.map(soundOf);
  // A stress mark goes before the longest run of consonants that can open a syllable.
  for (const [count, vowel] of vowels.length > 1 ? vowels.entries() : []) {
    let start = count === 0 ? 0 : vowels[count - 1] + 1;
    while (
      count > 0 &&
      start < vowel &&
      !ONSET.test(phones.slice(start, vowel).join(' '))
    ) {
      start += 1;
    }
    sounds[start] = (STRESS[phones[vowel].at(-1)] ?? '') + sounds[start];
  }
  return sounds.join('');
};

const listed = key => {
  const head = `\n  "${key}": "`;
  const at = dictionary().indexOf(head);
  if (at < 0) {
    return null;
  }
  const start = at + Buffer.byteLength(head);
  const entry = dictionary().toString(
    'utf8',
    start,
    dictionary().indexOf('"', start),
  );
  return toIpa(entry.split(' #')[0].split(' '));
};

/** (an English word or phrase) → its North American pronunciations in IPA; none if a word is unlisted. */
export const pronunciationsOf = text => {
  const keys = wordsOf(text, 'en').map(word => wordKey(word.text));
  if (keys.length === 1) {
    const variants = ['', '(2)', '(3)'].map(variant =>
      listed(keys[0] + variant),
    );
    return [...new Set(variants)].filter(Boolean);
  }
  const words = keys.map(listed);
  return words.length > 0 && words.every(Boolean) ? [words.join(' ')] : [];
};
