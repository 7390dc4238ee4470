import { normalizeTypedText } from '../input/normalize';
import { getChapterUnit } from '../library/chapters';
import { LIMITS } from '../limits';
import { getBookTitle, getChapterList } from './book';
import type { BookDraft, Draft, Passage } from './draft';
import { getCurrentSource, splitUnits, toTargetCharacters } from './passage';

// A title is task content, so it is Chinese in both interface languages.
const EXCERPT_SUFFIX = '（节选）';
const MAX_CLAUSE_LENGTH = 16;
const MAX_LISTED_TARGETS = 8;

function truncateText(text: string, maxLength: number): string {
  const characters = [...text];
  return characters.length > maxLength ? `${characters.slice(0, maxLength - 1).join('')}…` : text;
}

function truncateTitle(title: string): string {
  return truncateText(title, LIMITS.taskTitleLength.max);
}

function addPrefix(prefix: string, title: string): string {
  return title.startsWith(prefix) ? title : prefix + title;
}

export function getFollowUpTitle(taskTitle: string): string {
  return truncateTitle(addPrefix('巩固练习：', taskTitle));
}

function suggestReadingTitle(passage: Passage): string {
  const source = getCurrentSource('read_aloud', passage);
  if (!source) return truncateText(splitUnits('read_aloud', passage.text)[0] ?? '', MAX_CLAUSE_LENGTH);
  const needsSuffix = passage.untrimmedText !== null && !source.title.endsWith(EXCERPT_SUFFIX);
  return needsSuffix ? source.title + EXCERPT_SUFFIX : source.title;
}

function suggestHandwritingTitle(passage: Passage): string {
  const subject =
    getCurrentSource('handwriting', passage)?.title ??
    truncateText(toTargetCharacters(passage.text), MAX_LISTED_TARGETS);
  return subject && addPrefix('写字：', subject);
}

function suggestBookTitle(book: BookDraft): string {
  const bookTitle = getBookTitle(book);
  const range = [...new Set([book.chapterFrom, book.chapterTo].map(normalizeTypedText))].join('–');
  return bookTitle && `《${bookTitle}》第${range}${getChapterUnit(getChapterList(book))}`;
}

/** Returns the empty string while the draft has no content. */
export function suggestTitle(draft: Draft): string {
  switch (draft.type) {
    case 'read_aloud':
      return truncateTitle(suggestReadingTitle(draft.read_aloud));
    case 'handwriting':
      return truncateTitle(suggestHandwritingTitle(draft.handwriting));
    case 'book_reading':
      return truncateTitle(suggestBookTitle(draft.book_reading));
  }
}

export function setTitle(draft: Draft, title: string): Draft {
  return { ...draft, [draft.type]: { ...draft[draft.type], title } };
}
