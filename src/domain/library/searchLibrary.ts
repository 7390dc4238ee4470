import type { Classic, LibraryItem } from '../entities';
import { normalizeTypedText } from '../input/normalize';
import { matchesGrade } from './grades';
import { toTonelessPinyin } from './pinyin';

export interface LibraryFilter {
  query: string;
  /** Null matches every grade. */
  grade: number | null;
  /** Among equally good matches, items of this grade come first. */
  preferredGrade: number | null;
}

interface SearchField {
  text: string;
  syllables: string[];
}

/** `fields` is in order of relevance: title, author, then the lines of a classic. */
export type SearchIndex = { item: LibraryItem; fields: SearchField[] }[];

/** Keeps letters, digits and Han characters. "ü" is typed as "v" or "u", so all three become "u". */
function normalizeSearchText(text: string): string {
  return toTonelessPinyin(normalizeTypedText(text))
    .replace(/[^\p{L}\p{N}]/gu, '')
    .replaceAll('v', 'u');
}

function getSearchFields(item: LibraryItem): SearchField[] {
  const lines = item.kind === 'classic' ? item.text.split('\n') : [];
  return [item.title, item.author, ...lines].map((text, index) => ({
    text: normalizeSearchText(text),
    syllables: item.searchPinyin[index]?.split(' ').map(normalizeSearchText) ?? [],
  }));
}

/** Textbook items by grade and term, then the others by grade band. Parts of one work have numbered ids. */
function getSortKey(item: LibraryItem): string {
  return item.grade === null ? `b ${item.gradeBand} ${item.id}` : `a ${item.grade} ${item.term} ${item.id}`;
}

/** Sorts and normalizes `items` once, so that each keystroke only compares strings. */
export function buildSearchIndex(items: readonly LibraryItem[]): SearchIndex {
  return [...items]
    .sort((a, b) => (getSortKey(a) < getSortKey(b) ? -1 : 1))
    .map((item) => ({ item, fields: getSearchFields(item) }));
}

/** Returns the position at which `term` matches as text, pinyin or initials, or -1. */
function findTerm({ text, syllables }: SearchField, term: string): number {
  if (text.includes(term)) return text.indexOf(term);
  const syllableIndex = syllables.findIndex((_, index) => syllables.slice(index).join('').startsWith(term));
  if (syllableIndex >= 0) return syllableIndex;
  return syllables
    .map((syllable) => syllable.charAt(0))
    .join('')
    .indexOf(term);
}

/** Lower is better: an earlier field, then a match at the field's start. Infinity means no match. */
function rankTerm(fields: SearchField[], term: string): number {
  for (const [fieldIndex, field] of fields.entries()) {
    const position = findTerm(field, term);
    if (position >= 0) return 2 * fieldIndex + Math.sign(position);
  }
  return Infinity;
}

function splitQuery(query: string): string[] {
  return query.split(/\s+/).map(normalizeSearchText).filter(Boolean);
}

/** Returns the items that match every word of `filter.query`, best match first. */
export function searchLibrary(index: SearchIndex, filter: LibraryFilter): LibraryItem[] {
  const { grade, preferredGrade } = filter;
  const terms = splitQuery(filter.query);
  return index
    .filter(({ item }) => grade === null || matchesGrade(item, grade))
    .map(({ item, fields }) => ({
      item,
      rank: terms.reduce((sum, term) => sum + rankTerm(fields, term), 0),
      gradeRank: preferredGrade !== null && matchesGrade(item, preferredGrade) ? 0 : 1,
    }))
    .filter(({ rank }) => rank < Infinity)
    .sort((a, b) => a.rank - b.rank || a.gradeRank - b.gradeRank)
    .map(({ item }) => item);
}

/** Returns the line of `classic` that contains a word of `query`, or its first line. */
export function getPreviewLine(classic: Classic, query: string): string {
  const lines = classic.text.split('\n');
  const terms = splitQuery(query);
  return (
    lines.find((line) => terms.some((term) => normalizeSearchText(line).includes(term))) ?? lines[0] ?? ''
  );
}
