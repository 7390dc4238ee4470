import type { Student } from './entities';
import { getNameKey } from './input/names';
import { listActiveStudents } from './roster';

export interface UnlistedStudent {
  student: Student;
  /** The only missing name that resembles the student's name, if there is exactly one. */
  suggestedName: string | null;
}

export interface NameListMatch {
  joinedCount: number;
  expectedCount: number;
  /** In the order of the name list. */
  missingNames: string[];
  /** Active students whose name is not on the list. */
  unlistedStudents: UnlistedStudent[];
}

/** Ignores the mark that distinguishes namesakes, so "王子涵(大)" matches "王子涵". */
function getUnmarkedNameKey(name: string): string {
  return getNameKey(name).replace(/\(.*\)$/, '');
}

/** Tests whether one name contains the other, or both have three or more characters and one differs. */
function areNamesSimilar(a: string, b: string): boolean {
  if (a.includes(b) || b.includes(a)) return true;
  const [aCharacters, bCharacters] = [[...a], [...b]];
  if (aCharacters.length < 3 || aCharacters.length !== bCharacters.length) return false;
  return aCharacters.filter((character, index) => character !== bCharacters[index]).length === 1;
}

function suggestName(student: Student, missingNames: string[]): string | null {
  const [name, ...otherNames] = missingNames.filter((missingName) =>
    areNamesSimilar(missingName, student.name),
  );
  return otherNames.length === 0 ? (name ?? null) : null;
}

/** Pairs `expectedNames` one-to-one with the active `students`: exact names first, then ignoring marks. */
export function matchNameList(expectedNames: readonly string[], students: readonly Student[]): NameListMatch {
  const unmatchedNames = new Set(expectedNames);
  const unmatchedStudents = new Set(listActiveStudents(students));

  for (const getKey of [getNameKey, getUnmarkedNameKey]) {
    const candidates = [...unmatchedStudents].map((student) => ({ student, key: getKey(student.name) }));
    for (const name of [...unmatchedNames]) {
      const nameKey = getKey(name);
      const match = candidates.find(({ student, key }) => key === nameKey && unmatchedStudents.has(student));
      if (match === undefined) continue;
      unmatchedNames.delete(name);
      unmatchedStudents.delete(match.student);
    }
  }

  const missingNames = [...unmatchedNames];
  return {
    joinedCount: expectedNames.length - missingNames.length,
    expectedCount: expectedNames.length,
    missingNames,
    unlistedStudents: [...unmatchedStudents].map((student) => ({
      student,
      suggestedName: suggestName(student, missingNames),
    })),
  };
}
