import { isInRange, LIMITS } from '../limits';
import { countCodePoints } from '../text';
import { removeInvisibleCharacters } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

const IDEOGRAPHS = /\p{Unified_Ideograph}/gu;

/** Replaces the radical and compatibility code points found in text copied from PDFs with the usual ones. */
function unifyIdeographs(text: string): string {
  return text.replace(/\p{Script=Han}/gu, (char) => char.normalize('NFKC'));
}

function toSingleLine(text: string): string {
  return text.replace(/\s+/g, ' ').trim();
}

function checkMaxLength(text: string, max: number): ParseResult<string> {
  return countCodePoints(text) > max ? rejectInput('text-too-long', { max }) : acceptInput(text);
}

export function parseTaskTitle(text: string): ParseResult<string> {
  const title = toSingleLine(removeInvisibleCharacters(text));
  return title === '' ? rejectInput('text-required') : checkMaxLength(title, LIMITS.taskTitleLength.max);
}

/** Parses a text to read aloud. Keeps punctuation and line breaks; drops indentation and blank lines. */
export function parseTaskText(text: string): ParseResult<string> {
  const normalized = unifyIdeographs(text)
    .split(/[\r\n\v\f\u2028\u2029]+/)
    .map((line) => toSingleLine(removeInvisibleCharacters(line)))
    .filter((line) => line !== '')
    .join('\n');
  if (normalized === '') return rejectInput('text-required');
  if (!normalized.match(IDEOGRAPHS)) return rejectInput('text-not-chinese');
  return checkMaxLength(normalized, LIMITS.taskTextLength.max);
}

/** Returns the distinct Han characters of `text` in order of first appearance. */
export function getDistinctIdeographs(text: string): string[] {
  return [...new Set(unifyIdeographs(text).match(IDEOGRAPHS))];
}

export function parseTargetCharacters(text: string): ParseResult<string> {
  const characters = getDistinctIdeographs(text);
  if (characters.length === 0) return rejectInput(text.trim() === '' ? 'text-required' : 'text-not-chinese');
  return isInRange(characters.length, LIMITS.targetCharacterCount)
    ? acceptInput(characters.join(''))
    : rejectInput('target-character-count', LIMITS.targetCharacterCount);
}

export function parseLogNote(text: string): ParseResult<string> {
  return checkMaxLength(toSingleLine(text), LIMITS.maxLogNoteLength);
}

export function parseTeacherComment(text: string): ParseResult<string> {
  return checkMaxLength(text.trim(), LIMITS.maxTeacherCommentLength);
}
