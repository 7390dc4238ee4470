import { isInRange, LIMITS } from '../limits';
import { countCodePoints } from '../text';
import { removeInvisibleCharacters, removeWeChatPlaceholders, unifyIdeographs } from './normalize';
import { acceptInput, rejectInput, type ParseResult } from './parseResult';

const IDEOGRAPHS = /\p{Unified_Ideograph}/gu;

// Digits are scored characters, so a child who skipped these would be marked as missing them.
const FOOTNOTE_MARKS = /[[［〔【]\d{1,2}[\]］〕】]/g;
const PARAGRAPH_NUMBER = /^(?:(?:\d{1,2}[.．、]|[(（]\d{1,2}[)）]) ?)+(?=[^\d ])/;

const BRACKETED_LATIN_TEXT = /[(（][\p{Script=Latin}\p{M} ]+[)）]/gu;
const TONE_MARKED_VOWEL = /[āáǎàēéěèīíǐìōóǒòūúǔùǖǘǚǜ]/;

/** A label such as "第3课生字：". "春：chūn" is a target with its reading. */
const TARGET_LABELS =
  /^[^\n:：]*(?:生字|的字|写字|练字|词语|作业|单元|第.+课|[会抄听默书要天请]写)表?[:：]/gm;
/** An instruction such as "（每个字写三遍）" or "各抄两行". */
const REPETITION_INSTRUCTIONS = /(?:每个?字?各?|各)(?:抄写|[写抄])[\d一两二三四五]+[遍行次个]/g;
/** Handwriting keyboards offer the dot stroke for "、". */
const DOT_STROKES = /丶/g;

function isPinyinOnly(text: string): boolean {
  return TONE_MARKED_VOWEL.test(text) && !text.match(IDEOGRAPHS);
}

/** Removes the parts of a pasted line that are not read aloud. */
function removeAnnotations(line: string): string {
  const content = removeWeChatPlaceholders(line)
    .replace(FOOTNOTE_MARKS, '')
    .replace(BRACKETED_LATIN_TEXT, (match) => (isPinyinOnly(match) ? '' : match));
  return toSingleLine(content).replace(PARAGRAPH_NUMBER, '');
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

/**
 * Parses a text to read aloud. Keeps punctuation and line breaks. Drops indentation, blank lines, paragraph
 * numbers, footnote marks and pasted pinyin.
 */
export function parseTaskText(text: string): ParseResult<string> {
  const normalized = unifyIdeographs(text)
    .split(/[\r\n\v\f\u2028\u2029]+/)
    .map((line) => removeAnnotations(removeInvisibleCharacters(line)))
    .filter((line) => line !== '' && !isPinyinOnly(line))
    .join('\n');
  if (normalized === '') return rejectInput('text-required');
  if (!normalized.match(IDEOGRAPHS)) return rejectInput('text-not-chinese');
  return checkMaxLength(normalized, LIMITS.taskTextLength.max);
}

/** Returns the distinct Han characters of `text` in order of first appearance. */
export function getDistinctIdeographs(text: string): string[] {
  return [...new Set(unifyIdeographs(text).match(IDEOGRAPHS))];
}

/** Returns the distinct characters to write, without the labels and instructions of a pasted assignment. */
export function extractTargetCharacters(text: string): string[] {
  return getDistinctIdeographs(
    removeWeChatPlaceholders(text)
      .replace(TARGET_LABELS, '')
      .replace(REPETITION_INSTRUCTIONS, '')
      .replace(DOT_STROKES, ''),
  );
}

export function parseTargetCharacters(text: string): ParseResult<string> {
  const characters = extractTargetCharacters(text);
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
