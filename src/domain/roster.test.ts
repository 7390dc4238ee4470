import { buildStudent } from '../../test/builders';
import { listRemovedStudents, searchRoster, type RosterSort } from './roster';

const STUDENTS = [
  buildStudent('王小明', { namePinyin: 'wang xiao ming', flowersTotal: 5 }),
  buildStudent('林安', { namePinyin: 'lin an', flowersTotal: 2 }),
  buildStudent('吕布', { namePinyin: 'lv bu' }),
  buildStudent('李子涵', { namePinyin: 'li zi han', flowersTotal: 2 }),
  buildStudent('陈晨', { namePinyin: 'chen chen', flowersTotal: 9, removed: true }),
];

function searchNames(query: string, sort: RosterSort = 'pinyin'): string[] {
  return searchRoster(STUDENTS, query, sort).map((student) => student.name);
}

describe('searchRoster', () => {
  test('sorts by pinyin syllable by syllable', () => {
    expect(searchNames('')).toEqual(['李子涵', '林安', '吕布', '王小明']);
  });

  test('sorts by flowers, with ties in pinyin order', () => {
    expect(searchNames('', 'flowers')).toEqual(['王小明', '李子涵', '林安', '吕布']);
  });

  test.each(['小明', '王 小明', 'wang', 'XiaoMing', "xiao'ming", 'ｗｘｍ'])(
    'finds a student by %j',
    (query) => {
      expect(searchNames(query)).toEqual(['王小明']);
    },
  );

  test('reads "ü" as "v"', () => {
    expect(searchNames('lü')).toEqual(['吕布']);
  });

  test('does not match inside a syllable', () => {
    expect(searchNames('an')).toEqual(['林安']);
  });

  test('omits removed students', () => {
    expect(searchNames('陈')).toEqual([]);
  });
});

test('listRemovedStudents returns only removed students', () => {
  expect(listRemovedStudents(STUDENTS)).toMatchObject([{ name: '陈晨' }]);
});
