import type { TaskContent } from './calls/tasks';
import type { KeyTerms } from './entities';
import { AppError } from './errors';
import { LIMITS } from './limits';
import { getScoredCharacters } from './text';

type TaskSubject =
  | { type: 'read_aloud'; text: string }
  | { type: 'handwriting'; targetChars: string }
  | { type: 'book_reading'; bookTitle: string };

/** Returns the `text`, `targetChars` or `bookTitle` of a task or of its content, by `type`. */
export function getTaskText(task: TaskSubject): string {
  if (task.type === 'read_aloud') return task.text;
  return task.type === 'handwriting' ? task.targetChars : task.bookTitle;
}

export function validateChapterRange(chapterFrom: number, chapterTo: number): AppError | null {
  return chapterFrom <= chapterTo ? null : new AppError('chapter-range');
}

/** A task with too few terms can be published, but the teacher has to score its retellings. */
export function hasEnoughKeyTerms({ rangeTerms, bookTerms }: KeyTerms): boolean {
  return new Set([...rangeTerms, ...bookTerms]).size >= LIMITS.keyTermCount.min;
}

/** Checks the rules that span several fields. `taskContentSchema` checks each field alone. */
export function validateTaskContent(content: TaskContent): AppError | null {
  if (content.type === 'book_reading') return validateChapterRange(content.chapterFrom, content.chapterTo);
  const characterCount = getScoredCharacters(getTaskText(content)).length;
  const isAligned = content.pinyin === null || content.pinyin.length === characterCount;
  return isAligned ? null : new AppError('invalid-request');
}
