import fc from 'fast-check';

import { getScoredCharacters } from './text';
import { detectTextLayout, layOutText, listClauses, type TextLayout } from './textLayout';

const POEM = '床前明月光，疑是地上霜。\n举头望明月，低头思故乡。';
const PROSE = '宋人有耕者。田中有株。兔走触株，折颈而死。因释其耒而守株，冀复得兔。';

function listRows(text: string, layout: TextLayout, columnCount: number): string[] {
  return layOutText(text, layout, columnCount).map((row) => row.map((cell) => cell.text).join(''));
}

describe('detectTextLayout', () => {
  it.each([
    ['couplets on their own lines', POEM, 'poem'],
    [
      'a quatrain pasted as one line',
      '远上寒山石径斜，白云生处有人家。停车坐爱枫林晚，霜叶红于二月花。',
      'poem',
    ],
    ['a paragraph of short, uneven clauses', PROSE, 'prose'],
    ['one long sentence', '春天的小雨轻轻地落在绿油油的田野上。', 'prose'],
  ])('classifies %s', (_description, text, expectedLayout) => {
    expect(detectTextLayout(text)).toBe(expectedLayout);
  });
});

describe('layOutText', () => {
  it('keeps a couplet on one row when it fits', () => {
    expect(listRows(POEM, 'poem', 12)).toEqual(POEM.split('\n'));
  });

  it('breaks a poem between clauses on a narrow row', () => {
    expect(listRows(POEM, 'poem', 8)).toEqual([
      '床前明月光，',
      '疑是地上霜。',
      '举头望明月，',
      '低头思故乡。',
    ]);
  });

  it('indents a paragraph by two columns', () => {
    expect(listRows('一二三四五六七', 'prose', 5)).toEqual(['一二三', '四五六七']);
  });

  it('moves a character down with its closing punctuation', () => {
    expect(listRows('一二三。”四', 'prose', 5)).toEqual(['一二', '三。”四']);
  });

  it('moves opening punctuation down with the next character', () => {
    expect(listRows('一二“三四”', 'prose', 5)).toEqual(['一二', '“三四”']);
  });

  it('keeps a Latin word in one cell', () => {
    expect(layOutText('我叫Lily', 'poem', 8)[0]?.map((cell) => cell.text)).toEqual(['我', '叫', 'Lily']);
  });

  it('breaks a run of punctuation that is wider than a row', () => {
    expect(listRows('好！！！！！！', 'poem', 4)).toEqual(['好！！！', '！！！']);
  });

  it('keeps every scored character, in order', () => {
    const text = fc.string({ unit: fc.constantFrom(...'春𠮷3a ，。“”《》\n'), maxLength: 80 });
    const layout = fc.constantFrom<TextLayout>('poem', 'prose');
    const property = fc.property(text, layout, fc.integer({ min: 4, max: 12 }), (...args) => {
      const cells = layOutText(...args)
        .flat()
        .filter((cell) => cell.index !== null);
      expect(cells.map((cell) => [cell.index, cell.text])).toEqual([
        ...getScoredCharacters(args[0]).entries(),
      ]);
    });
    fc.assert(property, { seed: 1 });
  });
});

describe('listClauses', () => {
  it('gives each clause its range of character indexes', () => {
    expect(listClauses('子曰：“学而时习之。”')).toEqual([
      { text: '子曰：', firstIndex: 0, lastIndex: 1 },
      { text: '“学而时习之。”', firstIndex: 2, lastIndex: 6 },
    ]);
  });
});
