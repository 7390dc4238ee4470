import type { School } from './entities';
import { getNameKey } from './input/names';

function isSubsequence(query: string, text: string): boolean {
  let searchIndex = 0;
  for (const character of query) {
    const matchIndex = text.indexOf(character, searchIndex);
    if (matchIndex === -1) return false;
    searchIndex = matchIndex + character.length;
  }
  return true;
}

/** Matches abbreviations too: "实验二小" finds "实验第二小学". Substring matches, then shorter names, come first. */
export function searchSchools(schools: readonly School[], query: string): School[] {
  const queryKey = getNameKey(query);
  return schools
    .map((school) => ({ school, key: getNameKey(school.name) }))
    .filter(({ key }) => isSubsequence(queryKey, key))
    .sort(
      (a, b) =>
        Number(b.key.includes(queryKey)) - Number(a.key.includes(queryKey)) || a.key.length - b.key.length,
    )
    .map(({ school }) => school);
}
