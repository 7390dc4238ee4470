import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { removeNonStudentCells } from './nameListColumns';
import { extractName, isTypicalName, splitFields, type NameListEntry } from './nameListFields';
import { isWeChatChain, readNameLines, readWeChatChain } from './nameListLines';
import { readNameTable } from './nameListTable';
import { getNameKey } from './names';
import { removeInvisibleCharacters, removeWeChatPlaceholders, unifyIdeographs } from './normalize';

export interface NameListAnalysis {
  /** Distinct names in input order. */
  names: string[];
  /** Names that occur more than once in the input. */
  duplicateNames: string[];
  /** Lines or name cells without a valid name, and further names in a record, such as a parent's. */
  skippedEntries: string[];
}

/** NFKC turns these into plain digits, which would become part of the preceding name. */
const CIRCLED_NUMBERS = /[①-⑳㉑-㉟㊱-㊿](?=\p{L})/gu;

/** Keeps leading tabs, which are empty cells. Shortens runs of spaces, which the field patterns rescan. */
function splitLines(text: string): string[] {
  return removeWeChatPlaceholders(unifyIdeographs(text))
    .replace(CIRCLED_NUMBERS, ' $&. ')
    .replaceAll('丶', '、')
    .normalize('NFKC')
    .replace(/ {3,}/g, '  ')
    .split(/[\r\n\v\f\u2028\u2029]+/)
    .map(removeInvisibleCharacters)
    .filter((line) => line.trim() !== '');
}

/** Each entry keeps its whole line as `source`, so a name in a removed cell is reported as skipped. */
function readHeaderlessList(lines: string[]): NameListEntry[] {
  const entries = readNameLines(removeNonStudentCells(lines));
  return lines.map((line, index) => ({ source: line.trim(), names: entries[index]?.names ?? [] }));
}

function listSkippedText({ source, names }: NameListEntry): string[] {
  if (names.length === 0) return /\p{L}/u.test(source) ? [source] : [];
  // The field after an atypical name may be the rest of it, as in "阿依古丽 买买提".
  const mayBeTruncated = !names.some(isTypicalName);
  return splitFields(source)
    .flatMap((field) => extractName(field) ?? [])
    .filter((name) => (mayBeTruncated || isTypicalName(name)) && !names.some((kept) => kept.includes(name)));
}

/** Reads a class name list pasted from a spreadsheet, a CSV file, a document or a WeChat 接龙. */
export function analyzeNameList(text: string): NameListAnalysis {
  const lines = splitLines(text);
  const entries = isWeChatChain(lines)
    ? readWeChatChain(lines)
    : (readNameTable(lines) ?? readHeaderlessList(lines));

  const namesByKey = new Map<string, string>();
  const duplicateNames = new Set<string>();
  for (const name of entries.flatMap((entry) => entry.names)) {
    const firstSpelling = namesByKey.get(getNameKey(name));
    if (firstSpelling === undefined) namesByKey.set(getNameKey(name), name);
    else duplicateNames.add(firstSpelling);
  }

  return {
    names: [...namesByKey.values()],
    duplicateNames: [...duplicateNames],
    skippedEntries: entries.flatMap(listSkippedText),
  };
}

export function parseNameList(text: string): string[] {
  return analyzeNameList(text).names;
}

/** Returns why `names` cannot be saved, or null. */
export function validateNameList(names: readonly string[]): AppError | null {
  const max = LIMITS.maxStudentsPerClass;
  return names.length > max ? new AppError('name-list-too-long', { max }) : null;
}
