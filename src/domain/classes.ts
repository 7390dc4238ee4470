import { CLASS_COLORS, type ClassColor, type SchoolClass } from './entities';
import { LIMITS, type Range } from './limits';
import { getSchoolYear, type EpochMs } from './time';

export type ClassDraft = Pick<SchoolClass, 'grade' | 'number' | 'color'>;

function listIntegers({ min, max }: Range): number[] {
  return Array.from({ length: max - min + 1 }, (_, index) => min + index);
}

export const GRADES = listIntegers(LIMITS.grade);
export const CLASS_NUMBERS = listIntegers(LIMITS.classNumber);

/** Orders by school year, newest first, then by grade and number. */
export function compareClasses(a: SchoolClass, b: SchoolClass): number {
  return b.schoolYear - a.schoolYear || a.grade - b.grade || a.number - b.number;
}

/** Returns the class of the school year of `now` that has the given grade and number. */
export function findDuplicateClass(
  classes: readonly SchoolClass[],
  { grade, number }: Pick<SchoolClass, 'grade' | 'number'>,
  now: EpochMs,
): SchoolClass | undefined {
  const schoolYear = getSchoolYear(now);
  return classes.find(
    (other) => other.schoolYear === schoolYear && other.grade === grade && other.number === number,
  );
}

function findLeastUsedColor(classes: readonly SchoolClass[]): ClassColor {
  const countUses = (color: ClassColor) => classes.filter((other) => other.color === color).length;
  return CLASS_COLORS.reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}

/** Returns the defaults for a new class in `grade`: the first unused number and the least used color. */
export function suggestClassDraft(classes: readonly SchoolClass[], grade: number, now: EpochMs): ClassDraft {
  const unusedNumber = CLASS_NUMBERS.find((number) => !findDuplicateClass(classes, { grade, number }, now));
  return { grade, number: unusedNumber ?? LIMITS.classNumber.min, color: findLeastUsedColor(classes) };
}
