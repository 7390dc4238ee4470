import { parseSyllable, toTonelessPinyin } from './pinyin';

describe('toTonelessPinyin', () => {
  it('removes tone marks and writes ü as v', () => {
    expect(toTonelessPinyin('Lǜ shuǐ')).toBe('lv shui');
  });
});

describe('parseSyllable', () => {
  it.each([
    ['xia2', 'xiá'],
    [' XIÁ ', 'xiá'],
    ['ｘｉａ２', 'xiá'],
    ['ɡuɑ\u0304nɡ', 'guāng'],
    ['lv4', 'lǜ'],
    ['lüe4', 'lüè'],
    ['liu2', 'liú'],
    ['cui1', 'cuī'],
    ['dou4', 'dòu'],
    ['de', 'de'],
    ['de5', 'de'],
  ])('parses %j as %s', (text, expected) => {
    expect(parseSyllable(text)).toBe(expected);
  });

  it.each(['', '斜', 'xia9', 'xia xie', 'xyz'])('rejects %j', (text) => {
    expect(parseSyllable(text)).toBeNull();
  });
});
