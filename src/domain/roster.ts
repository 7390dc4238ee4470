import type { Student } from './entities';
import { getNameKey } from './input/names';

type NamedStudent = Pick<Student, 'name' | 'namePinyin'>;

export type RosterSort = 'pinyin' | 'flowers';

/** Orders by pinyin, and homophones by name, so the order does not depend on the order of the input. */
function compareByPinyin(a: NamedStudent, b: NamedStudent): number {
  return compareCodeUnits(a.namePinyin, b.namePinyin) || compareCodeUnits(a.name, b.name);
}

/** A space sorts before every letter, so "li zi" precedes "lin an". */
function compareCodeUnits(a: string, b: string): number {
  if (a === b) return 0;
  return a < b ? -1 : 1;
}

/** Returns the students who are not removed, in pinyin order. */
export function listActiveStudents(students: readonly Student[]): Student[] {
  return students.filter((student) => !student.removed).sort(compareByPinyin);
}

export function listRemovedStudents(students: readonly Student[]): Student[] {
  return students.filter((student) => student.removed).sort(compareByPinyin);
}

/** Matches a substring of the name, or pinyin or initials from any syllable on. An empty query matches. */
export function matchesStudentSearch(student: NamedStudent, query: string): boolean {
  // Pinyin keyboards insert apostrophes between syllables during composition. `namePinyin` spells "ü" as "v".
  const queryKey = getNameKey(query).replaceAll("'", '').replaceAll('ü', 'v');
  if (getNameKey(student.name).includes(queryKey)) return true;
  const syllables = student.namePinyin.split(' ');
  const initials = syllables.map((syllable) => syllable.charAt(0)).join('');
  return (
    initials.includes(queryKey) ||
    syllables.some((_, index) => syllables.slice(index).join('').startsWith(queryKey))
  );
}

/** Returns the active students who match `query`. Equal flower totals stay in pinyin order. */
export function searchRoster(students: readonly Student[], query: string, sort: RosterSort): Student[] {
  const matches = listActiveStudents(students).filter((student) => matchesStudentSearch(student, query));
  return sort === 'flowers' ? matches.sort((a, b) => b.flowersTotal - a.flowersTotal) : matches;
}
