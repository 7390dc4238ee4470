import { z } from 'zod';

import { TASK_TYPES, type SchoolClass } from '../entities';
import type { EpochMs } from '../time';

/** `pinyin` has one reading per scored character of `text`. */
const annotatedTextSchema = z.object({ text: z.string(), pinyin: z.array(z.string()) });

const passageSourceSchema = z.object({
  libraryItemId: z.string().nullable(),
  title: z.string(),
  author: z.string().nullable(),
  dynasty: z.string().nullable(),
  text: z.string(),
  pinyin: z.array(z.string()).nullable(),
});

const passageSchema = z.object({
  /** Null until the teacher edits the suggested title. */
  title: z.string().nullable(),
  /** The text to read aloud or the characters to write, as typed. */
  text: z.string(),
  /** The text that `text` was trimmed from; null when it is not an excerpt. */
  untrimmedText: z.string().nullable(),
  /** The library text, textbook lesson or earlier task that filled `text`. */
  source: passageSourceSchema.nullable(),
  /** The readings as of the teacher's last pinyin correction. */
  correction: annotatedTextSchema.nullable(),
});

const bookSourceSchema = z.object({
  libraryItemId: z.string(),
  author: z.string(),
  chapters: z.array(z.object({ no: z.int(), title: z.string(), keyTerms: z.array(z.string()) })).nullable(),
  keyTerms: z.array(z.string()),
});

const bookDraftSchema = z.object({
  title: z.string().nullable(),
  bookTitle: z.string(),
  source: bookSourceSchema.nullable(),
  /** True when the class reads an edition that the library's chapter list does not describe. */
  isOtherEdition: z.boolean(),
  chapterFrom: z.string(),
  chapterTo: z.string(),
  dailyMinutes: z.int(),
  /** Null until the teacher edits the suggested terms. */
  keyTerms: z.string().nullable(),
});

/** The state of the Publish form. Each task type has its own section, so changing the type loses no input. */
export const draftSchema = z.object({
  type: z.enum(TASK_TYPES),
  read_aloud: passageSchema,
  handwriting: passageSchema,
  book_reading: bookDraftSchema,
  classIds: z.array(z.string()),
  /** Null means now. */
  startsAt: z.number().nullable(),
  /** Null means the default deadline for `startsAt`. */
  deadline: z.number().nullable(),
  /** Set when the draft is sent, so a retry repeats the same request. See `applyDraftChanges`. */
  requestId: z.string().nullable(),
});

export type Draft = z.output<typeof draftSchema>;
export type Passage = z.output<typeof passageSchema>;
export type PassageSource = z.output<typeof passageSourceSchema>;
export type PassageType = 'read_aloud' | 'handwriting';
export type BookDraft = z.output<typeof bookDraftSchema>;

export const EMPTY_PASSAGE: Passage = {
  title: null,
  text: '',
  untrimmedText: null,
  source: null,
  correction: null,
};

export const EMPTY_BOOK: BookDraft = {
  title: null,
  bookTitle: '',
  source: null,
  isOtherEdition: false,
  chapterFrom: '1',
  chapterTo: '3',
  dailyMinutes: 20,
  keyTerms: null,
};

export function createDraft(classIds: string[]): Draft {
  return {
    type: 'read_aloud',
    read_aloud: EMPTY_PASSAGE,
    handwriting: EMPTY_PASSAGE,
    book_reading: EMPTY_BOOK,
    classIds,
    startsAt: null,
    deadline: null,
    requestId: null,
  };
}

export function hasContent({ read_aloud, handwriting, book_reading }: Draft): boolean {
  const titles = [read_aloud.title, handwriting.title, book_reading.title];
  return [...titles, read_aloud.text, handwriting.text, book_reading.bookTitle, book_reading.keyTerms].some(
    Boolean,
  );
}

/** Returns whether `section` has input that selecting its source again would not restore. */
export function hasTypedInput(section: Passage | BookDraft): boolean {
  if (section.title) return true;
  if ('bookTitle' in section)
    return Boolean(section.keyTerms) || (!section.source && section.bookTitle !== '');
  return section.correction !== null || section.text !== (section.source?.text ?? '');
}

/** Selects the classes of the latest school year, unless they are of different grades. */
export function getDefaultClassIds(classes: readonly SchoolClass[]): string[] {
  const latestYear = Math.max(...classes.map((schoolClass) => schoolClass.schoolYear));
  const latestClasses = classes.filter((schoolClass) => schoolClass.schoolYear === latestYear);
  const gradeCount = new Set(latestClasses.map((schoolClass) => schoolClass.grade)).size;
  return gradeCount === 1 ? latestClasses.map((schoolClass) => schoolClass.id) : [];
}

/**
 * A change of content or schedule makes a new request. A change of classes keeps `requestId`, because the
 * server then skips the classes that already have the task.
 */
export function applyDraftChanges(draft: Draft, changes: Partial<Draft>): Draft {
  const isSameTask = Object.keys(changes).every((field) => field === 'classIds');
  return { ...draft, requestId: isSameTask ? draft.requestId : null, ...changes };
}

/**
 * Drops the parts of a saved draft that have expired: past times and deleted classes. `requestId` expires with
 * the deadline, or the server would acknowledge the ended task and publish nothing.
 */
export function refreshDraft(draft: Draft, classes: readonly SchoolClass[], now: EpochMs): Draft {
  const keepIfFuture = (time: EpochMs | null) => (time !== null && time > now ? time : null);
  const deadline = keepIfFuture(draft.deadline);
  return {
    ...draft,
    classIds: draft.classIds.filter((classId) => classes.some((schoolClass) => schoolClass.id === classId)),
    startsAt: keepIfFuture(draft.startsAt),
    deadline,
    requestId: deadline === null ? null : draft.requestId,
  };
}

/** Returns the lowest grade among the selected classes, or among all classes while none is selected. */
export function getAudienceGrade(draft: Draft, classes: readonly SchoolClass[]): number {
  const selectedClasses = classes.filter((schoolClass) => draft.classIds.includes(schoolClass.id));
  return Math.min(...(selectedClasses.length > 0 ? selectedClasses : classes).map(({ grade }) => grade));
}
