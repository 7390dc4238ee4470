import { z } from 'zod';

import { createParsedField, getIssueError } from '../calls/fields';
import type { TaskContent } from '../calls/tasks';
import { AppError } from '../errors';
import { parseTaskTitle } from '../input/freeText';
import { parseInteger } from '../input/numbers';
import { acceptInput } from '../input/parseResult';
import { LIMITS } from '../limits';
import { validateChapterRange } from '../taskContent';
import { validateDeadline } from '../taskSchedule';
import type { EpochMs } from '../time';
import { getAssignedChapters, getBookTitle, getKeyTermsText, parseKeyTerms } from './book';
import type { BookDraft, Draft, Passage, PassageType } from './draft';
import { getCurrentSource, parsePassageText } from './passage';
import { getDeadline } from './schedule';
import { suggestTitle } from './title';

type ContentField = 'title' | 'text' | 'bookTitle' | 'chapterFrom' | 'chapterTo' | 'keyTerms';
export type ContentErrors = Partial<Record<ContentField, AppError>>;

/** `content` is null exactly when `errors` is not empty. */
export interface ContentResult {
  content: TaskContent | null;
  errors: ContentErrors;
}

const chapterField = createParsedField((text) => parseInteger(text, LIMITS.chapterNumber));

const bookFieldsSchema = z.object({
  bookTitle: createParsedField(parseTaskTitle),
  chapterFrom: chapterField,
  chapterTo: chapterField,
  keyTerms: createParsedField(parseKeyTerms),
});

function parsePassage(type: PassageType, passage: Passage, title: string): ContentResult {
  const text = parsePassageText(type, passage.text);
  if (!text.ok) return { content: null, errors: { text: text.error } };
  const { libraryItemId = null, author = null, dynasty = null } = getCurrentSource(type, passage) ?? {};
  const commonFields = { title, libraryItemId, author, dynasty, pinyin: null };
  const content: TaskContent =
    type === 'read_aloud'
      ? { ...commonFields, type, text: text.value }
      : { ...commonFields, type, targetChars: text.value };
  return { content, errors: {} };
}

function parseBook(book: BookDraft, title: string): ContentResult {
  const fields = bookFieldsSchema.safeParse({
    ...book,
    bookTitle: getBookTitle(book),
    keyTerms: getKeyTermsText(book),
  });
  if (!fields.success) {
    const errorEntries = fields.error.issues.map((issue) => [issue.path[0], getIssueError(issue)]);
    return { content: null, errors: Object.fromEntries(errorEntries) };
  }
  const rangeError = validateChapterRange(fields.data.chapterFrom, fields.data.chapterTo);
  if (rangeError) return { content: null, errors: { chapterTo: rangeError } };
  const titledChapters = getAssignedChapters(book).filter((chapter) => chapter.title !== '');
  const content: TaskContent = {
    ...fields.data,
    type: 'book_reading',
    title,
    libraryItemId: book.source?.libraryItemId ?? null,
    author: book.source?.author || null,
    dynasty: null,
    chapters: titledChapters.map((chapter) => ({ no: chapter.no, title: chapter.title })),
    dailyMinutes: book.dailyMinutes,
    keyTerms: { rangeTerms: fields.data.keyTerms, bookTerms: book.source?.keyTerms ?? [] },
  };
  return { content, errors: {} };
}

/** Parses the section of `draft.type`. `pinyin` is left null, because completing it may take a server call. */
export function parseDraftContent(draft: Draft): ContentResult {
  const typedTitle = draft[draft.type].title?.trim();
  const title = typedTitle ? parseTaskTitle(typedTitle) : acceptInput(suggestTitle(draft));
  if (!title.ok) return { content: null, errors: { title: title.error } };
  return draft.type === 'book_reading'
    ? parseBook(draft.book_reading, title.value)
    : parsePassage(draft.type, draft[draft.type], title.value);
}

export function validateDraftClasses(draft: Draft): AppError | null {
  return draft.classIds.length === 0 ? new AppError('class-required') : null;
}

export function validateDraftDeadline(draft: Draft, now: EpochMs): AppError | null {
  return validateDeadline(draft.startsAt ?? now, getDeadline(draft, now), now);
}
