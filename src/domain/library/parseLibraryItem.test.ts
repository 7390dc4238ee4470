import { parseLibraryItem, parseLibraryItems } from './parseLibraryItem';

const classic = {
  id: 'a',
  kind: 'classic',
  title: '春晓',
  author: '孟浩然',
  gradeBand: '1-2',
  text: '春眠不觉晓。',
};
const book = { id: 'b', kind: 'book', title: '草房子', author: '曹文轩', gradeBand: '5-6' };

describe('parseLibraryItem', () => {
  it('gives defaults to the optional fields of a classic', () => {
    expect(parseLibraryItem(classic)).toMatchObject({
      ...classic,
      dynasty: null,
      grade: null,
      pinyin: null,
      searchPinyin: [],
    });
  });

  it('sorts chapters and accepts them without key terms', () => {
    const chapters = [
      { no: 2, title: '纸月' },
      { no: 1, title: '秃鹤' },
    ];
    expect(parseLibraryItem({ ...book, chapters })).toMatchObject({
      chapters: [
        { no: 1, title: '秃鹤', keyTerms: [] },
        { no: 2, title: '纸月', keyTerms: [] },
      ],
    });
  });

  it.each([['chūn mián bù jué xiǎo.'], [['chūn', 'mián', 'bù', 'jué', 'xiǎo']]])(
    'reads the pinyin %j',
    (pinyin) => {
      expect(parseLibraryItem({ ...classic, pinyin })).toMatchObject({
        pinyin: ['chūn', 'mián', 'bù', 'jué', 'xiǎo'],
      });
    },
  );

  it('drops pinyin whose length no longer matches the text', () => {
    expect(parseLibraryItem({ ...classic, pinyin: 'chūn mián' })).toMatchObject({ pinyin: null });
  });

  it('reads backslash-n in a text as a line break', () => {
    expect(parseLibraryItem({ ...classic, text: '春眠\\n不觉晓' })).toMatchObject({ text: '春眠\n不觉晓' });
  });

  it('replaces optional fields of the wrong type with their defaults', () => {
    expect(parseLibraryItem({ ...book, grade: '三', chapters: 'none', keyTerms: 7 })).toMatchObject({
      grade: null,
      chapters: null,
      keyTerms: [],
    });
  });

  it('drops a chapter list with a repeated number', () => {
    expect(parseLibraryItem({ ...book, chapters: [{ no: 1 }, { no: 1 }] })).toMatchObject({ chapters: null });
  });

  it('drops key terms that a task would refuse', () => {
    expect(parseLibraryItem({ ...book, keyTerms: ['桑桑', '鸭', 3] })).toMatchObject({ keyTerms: ['桑桑'] });
  });

  it.each([
    ['an unknown kind', { kind: 'song' }],
    ['a blank title', { title: ' ' }],
    ['no text', { text: undefined }],
    ['hidden set', { hidden: true }],
  ])('returns null for a classic with %s', (_description, changes) => {
    expect(parseLibraryItem({ ...classic, ...changes })).toBeNull();
  });
});

describe('parseLibraryItems', () => {
  it('skips a malformed document and keeps the others', () => {
    expect(parseLibraryItems([classic, { id: 'broken', title: 5 }, book]).map((item) => item.id)).toEqual([
      'a',
      'b',
    ]);
  });
});
