import { isInRange, LIMITS, type Range } from '../limits';
import { countCodePoints } from '../text';
import { normalizeTypedText } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

const MIDDLE_DOTS = /\s*[·•‧∙⋅・●.]\s*/gu;
const NAME_PATTERN = /^[\p{L}\p{N}][\p{L}\p{M}\p{N} ·()'’-]*$/u;

/** Unifies middle dots and removes whitespace, except for one space between Latin words. */
export function normalizeName(text: string): string {
  return normalizeTypedText(text)
    .replace(MIDDLE_DOTS, '·')
    .replace(/\s+/g, ' ')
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
