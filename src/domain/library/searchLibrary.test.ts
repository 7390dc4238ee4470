import { findBook, findClassic, LIBRARY_ITEMS } from '../../../test/libraryFixtures';
import { matchesGrade } from './grades';
import { buildSearchIndex, getPreviewLine, searchLibrary, type LibraryFilter } from './searchLibrary';

const index = buildSearchIndex(LIBRARY_ITEMS);

function searchTitles(filter: Partial<LibraryFilter>): string[] {
  return searchLibrary(index, { query: '', grade: null, preferredGrade: null, ...filter }).map(
    (item) => item.title,
  );
}

describe('searchLibrary', () => {
  it.each([
    '静夜思',
    '《静夜思》',
    'jingyesi',
    'jingyes',
    "jing'ye'si",
    'Jing Ye Si',
    'jìng yè sī',
    'jys',
    'ＪＹＳ',
    '床前明月',
    'chuangqianmingyue',
    '低头思故乡',
    '李白 故乡',
  ])('ranks 静夜思 first for %s', (query) => {
    expect(searchTitles({ query })[0]).toBe('静夜思');
  });

  it.each(['孟浩然', 'menghaoran'])('finds the poems of the author %s', (query) => {
    expect(searchTitles({ query })).toEqual(expect.arrayContaining(['春晓', '宿建德江', '过故人庄']));
  });

  it.each(['qielvxing', 'qieluxing'])('matches ü typed as in %s', (query) => {
    expect(searchTitles({ query })).toEqual(['骑鹅旅行记']);
  });

  it('ranks a title above a line of text', () => {
    expect(searchTitles({ query: '清明', preferredGrade: 6 })[0]).toBe('清明');
  });

  it('finds nothing when one word of the query has no match', () => {
    expect(searchTitles({ query: '李白 火车' })).toEqual([]);
  });

  it('keeps only the items of the selected grade', () => {
    expect(searchTitles({ query: '孟浩然', grade: 1 })).toEqual(['春晓']);
  });

  it('lists the preferred grade first', () => {
    expect(searchTitles({ query: '杜牧', preferredGrade: 6 })[0]).toBe('江南春');
  });

  it('lists the parts of a primer in order', () => {
    expect(searchTitles({ query: '弟子规' }).slice(0, 3)).toEqual([
      '弟子规·总叙',
      '弟子规·入则孝',
      '弟子规·出则悌',
    ]);
  });
});

describe('matchesGrade', () => {
  it.each([
    ['a textbook poem in its grade', findClassic('shan-xing'), [3]],
    ['a primer in its band', findClassic('qian-zi-wen-01'), [3, 4]],
    ["a book in both the ministry's band and the textbook's grade", findBook('ge-lin-tong-hua'), [1, 2, 3]],
  ])('matches %s', (_description, item, expectedGrades) => {
    expect([1, 2, 3, 4, 5, 6].filter((grade) => matchesGrade(item, grade))).toEqual(expectedGrades);
  });
});

describe('getPreviewLine', () => {
  it.each([
    ['故乡', '举头望明月，低头思故乡。'],
    ['李白', '床前明月光，疑是地上霜。'],
  ])('for the query %s returns %s', (query, expectedLine) => {
    expect(getPreviewLine(findClassic('jing-ye-si'), query)).toBe(expectedLine);
  });
});
