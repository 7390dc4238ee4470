import { z } from 'zod';

import { createIntegerField } from '../../src/domain/calls/fields';
import { LIMITS } from '../../src/domain/limits';

const keyTerms = z.array(z.string()).default([]);

const commonFields = {
  id: z.string().regex(/^[a-z0-9]+(-[a-z0-9]+)*$/),
  title: z.string().min(1),
  titlePinyin: z.string(),
  author: z.string(),
  authorPinyin: z.string(),
  textbook: z.strictObject({ grade: createIntegerField(LIMITS.grade), term: z.literal([1, 2]) }).optional(),
  /** Defaults to the band of `textbook.grade`. */
  gradeBand: z.enum(['1-2', '3-4', '5-6']).optional(),
  note: z.string().optional(),
};

/** One entry of a file in `content/classics`. */
export const classicEntrySchema = z.strictObject({
  ...commonFields,
  form: z.enum(['poem', 'prose', 'primer']),
  dynasty: z.string(),
  isCurriculumPoem: z.boolean().default(false),
  lines: z.array(z.strictObject({ text: z.string().min(1), pinyin: z.string() })).min(1),
});

/** One entry of a file in `content/books`. */
export const bookEntrySchema = z.strictObject({
  ...commonFields,
  category: z.string().optional(),
  readingLists: z.array(z.enum(['ministry', 'textbook'])),
  keyTerms,
  chapters: z.array(z.strictObject({ no: z.int(), title: z.string().default(''), keyTerms })).optional(),
});

export type ClassicEntry = z.output<typeof classicEntrySchema>;
export type BookEntry = z.output<typeof bookEntrySchema>;
