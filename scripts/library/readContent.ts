import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { z } from 'zod';

import type { Book, Classic, LibraryItem } from '../../src/domain/entities';
import { getGradeBand } from '../../src/domain/library/grades';
import { splitSyllables, toTonelessPinyin } from '../../src/domain/library/pinyin';
import { bookEntrySchema, classicEntrySchema, type BookEntry, type ClassicEntry } from './contentSchema';

const CONTENT_DIRECTORY = path.join(__dirname, '../../content');

function readEntries<Entry>(directoryName: string, entrySchema: z.ZodType<Entry>): Entry[] {
  const directory = path.join(CONTENT_DIRECTORY, directoryName);
  const fileNames = readdirSync(directory).filter((fileName) => fileName.endsWith('.json'));
  return fileNames.sort().flatMap((fileName) => {
    const filePath = path.join(directory, fileName);
    const result = z.array(entrySchema).safeParse(JSON.parse(readFileSync(filePath, 'utf8')));
    if (!result.success) throw new Error(`${filePath} is invalid:\n${z.prettifyError(result.error)}`);
    return result.data;
  });
}

export function readClassicEntries(): ClassicEntry[] {
  return readEntries('classics', classicEntrySchema);
}

function toCommonFields(entry: ClassicEntry | BookEntry) {
  return {
    id: entry.id,
    title: entry.title,
    author: entry.author,
    gradeBand: entry.gradeBand ?? (entry.textbook ? getGradeBand(entry.textbook.grade) : ''),
    grade: entry.textbook?.grade ?? null,
    term: entry.textbook?.term ?? null,
    note: entry.note ?? null,
  };
}

function toClassic(entry: ClassicEntry): Classic {
  const linePinyin = entry.lines.map((line) => line.pinyin);
  return {
    ...toCommonFields(entry),
    kind: 'classic',
    form: entry.form,
    isCurriculumPoem: entry.isCurriculumPoem,
    dynasty: entry.dynasty,
    text: entry.lines.map((line) => line.text).join('\n'),
    pinyin: linePinyin.flatMap(splitSyllables),
    searchPinyin: [entry.titlePinyin, entry.authorPinyin, ...linePinyin.slice(0, 1)].map(toTonelessPinyin),
  };
}

function toBook(entry: BookEntry): Book {
  return {
    ...toCommonFields(entry),
    kind: 'book',
    category: entry.category ?? null,
    readingLists: entry.readingLists,
    chapters: entry.chapters ?? null,
    keyTerms: entry.keyTerms,
    searchPinyin: [entry.titlePinyin, entry.authorPinyin].map(toTonelessPinyin),
  };
}

/** Returns every item under `content/`. Throws, naming the file and field, when an entry is invalid. */
export function readLibraryContent(): LibraryItem[] {
  return [...readClassicEntries().map(toClassic), ...readEntries('books', bookEntrySchema).map(toBook)];
}
