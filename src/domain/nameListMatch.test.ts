import { buildStudent } from '../../test/builders';
import { matchNameList } from './nameListMatch';

function matchNames(expectedNames: string[], studentNames: string[]) {
  return matchNameList(
    expectedNames,
    studentNames.map((name) => buildStudent(name)),
  );
}

test('counts the listed names that have joined', () => {
  expect(matchNames(['张三', '李四', '王小五'], ['李四'])).toEqual({
    joinedCount: 1,
    expectedCount: 3,
    missingNames: ['张三', '王小五'],
    unlistedStudents: [],
  });
});

test('counts a removed student as missing', () => {
  expect(matchNameList(['张三'], [buildStudent('张三', { removed: true })]).missingNames).toEqual(['张三']);
});

test('does not count an unlisted student as joined', () => {
  expect(matchNames(['张三'], ['张三', '赵六'])).toMatchObject({
    joinedCount: 1,
    unlistedStudents: [{ student: { name: '赵六' } }],
  });
});

test('matches a name to which a parent added a mark', () => {
  expect(matchNames(['王子涵'], ['王子涵(大)']).missingNames).toEqual([]);
});

test('prefers the exact name to a namesake', () => {
  expect(matchNames(['王子涵(大)', '王子涵(小)'], ['王子涵(小)']).missingNames).toEqual(['王子涵(大)']);
});

test.each(['小明', '王小明妈妈', '王晓明'])('suggests the listed name for %s', (studentName) => {
  expect(matchNames(['王小明', '李四'], [studentName]).unlistedStudents).toMatchObject([
    { suggestedName: '王小明' },
  ]);
});

test('suggests no name when several are similar', () => {
  expect(matchNames(['王小明', '李小明'], ['小明']).unlistedStudents).toMatchObject([
    { suggestedName: null },
  ]);
});
