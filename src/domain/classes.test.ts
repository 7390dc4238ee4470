import { buildClass } from '../../test/builders';
import { compareClasses, findDuplicateClass, suggestClassDraft } from './classes';
import { fromShanghaiClock } from './time';

const LAST_MINUTE_OF_SCHOOL_YEAR = fromShanghaiClock('2027-07-31T23:59');
const FIRST_MINUTE_OF_NEXT_SCHOOL_YEAR = fromShanghaiClock('2027-08-01T00:00');
const EXISTING_CLASS = buildClass({ grade: 3, number: 1, color: 'mint', schoolYear: 2026 });

describe('findDuplicateClass', () => {
  test('finds the same class in the same school year', () => {
    expect(findDuplicateClass([EXISTING_CLASS], { grade: 3, number: 1 }, LAST_MINUTE_OF_SCHOOL_YEAR)).toBe(
      EXISTING_CLASS,
    );
  });

  test('ignores the same class in the previous school year', () => {
    expect(
      findDuplicateClass([EXISTING_CLASS], { grade: 3, number: 1 }, FIRST_MINUTE_OF_NEXT_SCHOOL_YEAR),
    ).toBeUndefined();
  });
});

test('suggestClassDraft skips the numbers and colors in use', () => {
  expect(suggestClassDraft([EXISTING_CLASS], 3, LAST_MINUTE_OF_SCHOOL_YEAR)).toEqual({
    grade: 3,
    number: 2,
    color: 'sky',
  });
});

test('compareClasses orders by newest school year, then grade, then number', () => {
  const expected = [
    buildClass({ schoolYear: 2026, grade: 3, number: 2 }),
    buildClass({ schoolYear: 2026, grade: 3, number: 10 }),
    buildClass({ schoolYear: 2026, grade: 4, number: 1 }),
    buildClass({ schoolYear: 2025, grade: 2, number: 2 }),
  ];
  expect([...expected].reverse().sort(compareClasses)).toEqual(expected);
});
