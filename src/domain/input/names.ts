import { isInRange, LIMITS, type Range } from '../limits';
import { countCodePoints } from '../text';
import { normalizeTypedText } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

/** Includes two letters that symbol keyboards offer as a dot: U+119E (the NFKC form of "ㆍ") and "丶". */
const MIDDLE_DOTS = /[·•‧∙⋅・●▪⸱.\u119E丶]/g;
/** Dictation and the keyboard's double-space shortcut append these. */
const TRAILING_PUNCTUATION = /[。·,、;!]+$/;
const NAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} ·()'-]*$/u;

/** Unifies middle dots, brackets and apostrophes. Removes whitespace, except for one space between Latin words. */
export function normalizeName(text: string): string {
  return normalizeTypedText(text)
    .replace(/\s+/g, ' ')
    .replace(MIDDLE_DOTS, '·')
    .replace(/[【〔[]/g, '(')
    .replace(/[】〕\]]/g, ')')
    .replaceAll('’', "'")
    .replace(TRAILING_PUNCTUATION, '')
    .replace(/(?<!\p{Script=Latin}) | (?!\p{Script=Latin})/gu, '');
}

/** Returns the key under which two names count as equal. */
export function getNameKey(name: string): string {
  return normalizeName(name).replaceAll(' ', '').toLowerCase();
}

function parseName(text: string, length: Range): ParseResult<string> {
  const name = normalizeName(text);
  if (!isInRange(countCodePoints(name), length)) return rejectInput('name-length', length);
  if (!NAME_PATTERN.test(name) || !/\p{L}/u.test(name)) return rejectInput('name-characters');
  return acceptInput(name);
}

export function parseChildName(text: string): ParseResult<string> {
  return parseName(text, LIMITS.childNameLength);
}

export function parseTeacherName(text: string): ParseResult<string> {
  return parseName(text, LIMITS.teacherNameLength);
}

export function parseSchoolName(text: string): ParseResult<string> {
  return parseName(text, LIMITS.schoolNameLength);
}
