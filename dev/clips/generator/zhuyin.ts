import { toTonelessPinyin } from '../../../src/domain/library/pinyin';

/** Undoes pinyin's spelling conventions, in order, so that each remaining unit maps to one Zhuyin symbol. */
const SPELLING_RULES: [RegExp, string][] = [
  [/^([zcs]h?|r)i$/, '$1'],
  [/^yu/, 'v'],
  [/^([jqx])u/, '$1v'],
  [/^yi?/, 'i'],
  [/^wu?/, 'u'],
  [/iu$/, 'iou'],
  [/ui$/, 'uei'],
  [/iong$/, 'veng'],
  [/ong$/, 'ueng'],
  [/([iuv])(ng?)$/, '$1e$2'],
  [/([iv])e$/, '$1ê'],
];

const UNITS = 'zh ch sh ang eng ai ei ao ou an en er b p m f d t n l g k h j q x r z c s a o e ê i u v'.split(
  ' ',
);
const SYMBOLS = 'ㄓㄔㄕㄤㄥㄞㄟㄠㄡㄢㄣㄦㄅㄆㄇㄈㄉㄊㄋㄌㄍㄎㄏㄐㄑㄒㄖㄗㄘㄙㄚㄛㄜㄝㄧㄨㄩ';
const UNIT_PATTERN = new RegExp(UNITS.join('|'), 'g');

/** Returns the Zhuyin spelling of one pinyin syllable, without its tone. */
export function toZhuyin(syllable: string): string {
  const units = SPELLING_RULES.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    toTonelessPinyin(syllable),
  );
  return units.replace(UNIT_PATTERN, (unit) => SYMBOLS.charAt(UNITS.indexOf(unit)));
}
