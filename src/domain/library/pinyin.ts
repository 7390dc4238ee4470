/** Returns `pinyin` as it is typed on a keyboard: lowercase, without tone marks, with "v" for "ü". */
export function toTonelessPinyin(pinyin: string): string {
  return pinyin
    .toLowerCase()
    .normalize('NFD')
    .replace(/u\u0308/g, 'v')
    .replace(/\p{M}/gu, '');
}

export function splitSyllables(pinyin: string): string[] {
  return pinyin.normalize('NFC').match(/[\p{Script=Latin}\p{M}]+/gu) ?? [];
}
