import { AppError } from '../errors';
import { LIMITS } from '../limits';
import { extractName, isTypicalName, splitFields, type NameListEntry } from './nameListFields';
import { isWeChatChain, readNameLines, readWeChatChain } from './nameListLines';
import { readNameTable } from './nameListTable';
import { getNameKey } from './names';
import { removeInvisibleCharacters } from './normalize';

export interface NameListAnalysis {
  /** Distinct names in input order. */
  names: string[];
  /** Names that occur more than once in the input. */
  duplicateNames: string[];
  /** Lines or name cells without a valid name, and further names in a record, such as a parent's. */
  skippedEntries: string[];
}

/** Keeps leading tabs, which are empty cells. Shortens runs of spaces, which the field patterns rescan. */
function splitLines(text: string): string[] {
  return text
    .normalize('NFKC')
    .replace(/ {3,}/g, '  ')
    .split(/[\r\n\v\f\u2028\u2029]+/)
    .map(removeInvisibleCharacters)
    .filter((line) => line.trim() !== '');
}

function listSkippedText({ source, names }: NameListEntry): string[] {
  if (names.length === 0) return /\p{L}/u.test(source) ? [source] : [];
  return splitFields(source)
    .flatMap((field) => extractName(field) ?? [])
    .filter((name) => isTypicalName(name) && !names.includes(name));
}

/** Reads a class name list pasted from a spreadsheet, a CSV file, a document or a WeChat 接龙. */
export function analyzeNameList(text: string): NameListAnalysis {
  const lines = splitLines(text);
  const entries = isWeChatChain(lines)
    ? readWeChatChain(lines)
    : (readNameTable(lines) ?? readNameLines(lines));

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
