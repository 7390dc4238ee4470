import { z } from 'zod';

import { createIntegerField } from '../calls/fields';
import type { LibraryItem } from '../entities';
import { isInRange, LIMITS } from '../limits';
import { countCodePoints, getScoredCharacters } from '../text';
import { splitSyllables } from './pinyin';

const requiredText = z.string().trim().min(1);
const optionalText = requiredText.nullable().catch(null);

const keyTermsSchema = z
  .array(z.string().trim().catch(''))
  .transform((terms) =>
    [...new Set(terms)].filter((term) => isInRange(countCodePoints(term), LIMITS.keyTermLength)),
  )
  .catch([]);

const chaptersSchema = z
  .array(
    z.object({
      no: createIntegerField(LIMITS.chapterNumber),
      title: z.string().trim().catch(''),
      keyTerms: keyTermsSchema,
    }),
  )
  .min(1)
  .refine((chapters) => new Set(chapters.map((chapter) => chapter.no)).size === chapters.length)
  .transform((chapters) => chapters.sort((a, b) => a.no - b.no));

const commonFields = {
  id: requiredText,
  title: requiredText,
  author: z.string().trim().catch(''),
  gradeBand: z.string().trim().catch(''),
  grade: createIntegerField(LIMITS.grade).nullable().catch(null),
  term: z.literal([1, 2]).nullable().catch(null),
  note: optionalText,
  searchPinyin: z.array(z.string()).catch([]),
};

const classicSchema = z.object({
  ...commonFields,
  kind: z.literal('classic'),
  form: z.enum(['poem', 'prose', 'primer']).catch('poem'),
  isCurriculumPoem: z.boolean().catch(false),
  dynasty: optionalText,
  // The console's string editor has a single line, so an operator types a line break as backslash-n.
  text: requiredText.transform((text) => text.replaceAll('\\n', '\n')),
  pinyin: z
    .union([z.string(), z.array(z.string()).transform((syllables) => syllables.join(' '))])
    .transform(splitSyllables)
    .nullable()
    .catch(null),
});

const bookSchema = z.object({
  ...commonFields,
  kind: z.literal('book'),
  category: optionalText,
  readingLists: z.array(z.enum(['ministry', 'textbook'])).catch([]),
  chapters: chaptersSchema.nullable().catch(null),
  keyTerms: keyTermsSchema,
});

const libraryItemSchema = z.discriminatedUnion('kind', [classicSchema, bookSchema]);

/**
 * Validates a document that an operator may have edited in the console. An invalid optional field takes its
 * default. Returns null when `kind`, `title` or a classic's `text` is invalid, or when `hidden` is true.
 */
export function parseLibraryItem(document: Record<string, unknown>): LibraryItem | null {
  const { data: item } = libraryItemSchema.safeParse(document);
  if (!item || document.hidden === true) return null;
  const hasStalePinyin =
    item.kind === 'classic' && item.pinyin?.length !== getScoredCharacters(item.text).length;
  return hasStalePinyin ? { ...item, pinyin: null } : item;
}

/** Skips malformed and hidden documents. */
export function parseLibraryItems(documents: readonly Record<string, unknown>[]): LibraryItem[] {
  return documents.flatMap((document) => parseLibraryItem(document) ?? []);
}
