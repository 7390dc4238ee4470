import { spellOutDigits } from './numerals';

test.each([
  ['0', '零'],
  ['10', '十'],
  ['15', '十五'],
  ['２０', '二十'],
  ['105', '一百零五'],
  ['110', '一百一十'],
  ['1005', '一千零五'],
  ['25000', '二万五千'],
  ['100500', '十万零五百'],
  ['1949年', '一九四九年'],
  ['5000年', '五千年'],
  ['007', '零零七'],
  ['13800138000', '一三八零零一三八零零零'],
  ['3.14', '三点一四'],
  ['50%', '百分之五十%'],
  ['2只', '两只'],
  ['第2天', '第二天'],
])('%s is spoken as %s', (text, expectedSpelling) => {
  expect(spellOutDigits(text).join('')).toBe(expectedSpelling);
});

test('returns one entry per code point', () => {
  expect(spellOutDigits('𠮷20.5\n')).toEqual(['𠮷', '二十', '', '', '点五', '\n']);
});
