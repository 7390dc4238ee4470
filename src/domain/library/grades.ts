import { GRADES } from '../classes';
import type { LibraryItem } from '../entities';
import { LIMITS } from '../limits';

/** Returns "1-2", "3-4" or "5-6". */
export function getGradeBand(grade: number): string {
  const upperGrade = Math.ceil(grade / 2) * 2;
  return `${upperGrade - 1}-${upperGrade}`;
}

/**
 * An item matches its textbook grade, or its whole grade band when it has none. A ministry title matches both,
 * because the ministry's list and the textbook sometimes assign it to different grades.
 */
export function matchesGrade(item: LibraryItem, grade: number): boolean {
  const usesGradeBand =
    item.grade === null || (item.kind === 'book' && item.readingLists.includes('ministry'));
  return item.grade === grade || (usesGradeBand && item.gradeBand === getGradeBand(grade));
}

export function getLowestGrade(item: LibraryItem): number {
  return GRADES.find((grade) => matchesGrade(item, grade)) ?? LIMITS.grade.min;
}
