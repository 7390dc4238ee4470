import Papa from 'papaparse';

import { formatCsv, formatCsvFileName } from './csv';

function parseCsv(csv: string): string[][] {
  return Papa.parse<string[]>(csv, { delimiter: ',' }).data;
}

describe('formatCsv', () => {
  test('starts with a UTF-8 byte-order mark', () => {
    expect([...Buffer.from(formatCsv([['姓名']])).subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  });

  test.each(['好,"很好"', '第一行\n第二行', ' 𠮷田 '])('keeps %j in one cell', (comment) => {
    expect(parseCsv(formatCsv([[comment, 85]]))).toEqual([[comment, '85']]);
  });

  test.each(['=1+1', '+1', '-1', '@SUM(A1)', '\t=1', ' =1+1', '＝1+1', '=1+1\n好'])(
    'escapes the formula %j',
    (text) => {
      expect(parseCsv(formatCsv([[text]]))).toEqual([[`'${text}`]]);
    },
  );

  test('writes null as an empty cell', () => {
    expect(formatCsv([['张三', null, 0]])).toBe('\uFEFF张三,,0');
  });

  test('writes a negative number as a number', () => {
    expect(formatCsv([[-5]])).toBe('\uFEFF-5');
  });
});

describe('formatCsvFileName', () => {
  test('replaces path separators and reserved characters', () => {
    expect(formatCsvFileName('../三年级2班: 静夜思?')).toBe('_三年级2班_静夜思_.csv');
  });

  test('truncates a long title to fewer than 255 bytes', () => {
    expect(Buffer.byteLength(formatCsvFileName('𠮷'.repeat(100)))).toBeLessThan(255);
  });
});
