import type { CharacterError, Report } from '../entities';
import { getCorrectedErrors } from '../reports';

/** Returns the wrong, missing and illegible characters of `report`, after the teacher's corrections. */
export function listMissedCharacters(report: Report): CharacterError[] {
  return getCorrectedErrors(report).filter((error) => error.kind !== 'extra');
}

/** A manually scored report has no evidence, so its empty `errors` does not mean that it is free of errors. */
export function hasCharacterVerdicts(report: Report): boolean {
  return report.evidence !== null && report.evidence.type !== 'book_reading';
}

/** Characters in text order. */
export interface AttemptChanges {
  fixed: string[];
  stillMissed: string[];
  newlyMissed: string[];
}

/** Compares two attempts at one task by character index. With a null `previous`, every miss is new. */
export function compareAttempts(previous: Report | null, current: Report): AttemptChanges {
  const previousErrors = previous ? listMissedCharacters(previous) : [];
  const currentErrors = listMissedCharacters(current);
  const previousIndexes = new Set(previousErrors.map((error) => error.index));
  const currentIndexes = new Set(currentErrors.map((error) => error.index));
  return {
    fixed: previousErrors.filter(({ index }) => !currentIndexes.has(index)).map(({ char }) => char),
    stillMissed: currentErrors.filter(({ index }) => previousIndexes.has(index)).map(({ char }) => char),
    newlyMissed: currentErrors.filter(({ index }) => !previousIndexes.has(index)).map(({ char }) => char),
  };
}
