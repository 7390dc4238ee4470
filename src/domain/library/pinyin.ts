import { normalizeTypedText } from '../input/normalize';

/**
 * Returns `pinyin` as it is typed on a keyboard: lowercase, without tone marks, with "v" for "ü", and with
 * ASCII letters for the textbook forms "ɑ" and "ɡ".
 */
export function toTonelessPinyin(pinyin: string): string {
  return pinyin
    .toLowerCase()
    .normalize('NFD')
    .replace(/u\u0308/g, 'v')
    .replaceAll('ɑ', 'a')
    .replaceAll('ɡ', 'g')
    .replace(/\p{M}/gu, '');
}

export function splitSyllables(pinyin: string): string[] {
  return pinyin.normalize('NFC').match(/[\p{Script=Latin}\p{M}]+/gu) ?? [];
}

const TONE_MARKS = ['\u0304', '\u0301', '\u030c', '\u0300'];
const SYLLABLE = /^(?:[zcs]h|[bpmfdtnlgkhjqxrzcsyw])?[aeiouv]{1,3}(?:ng|n|r)?$/;
/** The tone mark goes on "a" or "e", on the "o" of "ou", and otherwise on the last vowel. */
const TONE_VOWEL = /[ae]|o(?=u)|[iouü](?![aeiouü])/;

/** Parses one syllable typed with a tone mark ("xiá") or a tone number ("xia2"). Returns null if invalid. */
export function parseSyllable(text: string): string | null {
  const typedText = normalizeTypedText(text).normalize('NFD');
  const letters = toTonelessPinyin(typedText).replace(/[0-5]$/, '');
  if (!SYLLABLE.test(letters)) return null;
  const toneMark = TONE_MARKS.find(
    (mark, index) => typedText.includes(mark) || typedText.endsWith(`${index + 1}`),
  );
  return letters
    .replace('v', 'ü')
    .replace(TONE_VOWEL, (vowel) => vowel + (toneMark ?? ''))
    .normalize('NFC');
}
