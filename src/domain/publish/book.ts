import type { Book, LibraryChapter } from '../entities';
import { normalizeTypedText } from '../input/normalize';
import { acceptInput, rejectInput, type ParseResult } from '../input/parseResult';
import { isInRange, LIMITS } from '../limits';
import { hasEnoughKeyTerms } from '../taskContent';
import { countCodePoints } from '../text';
import { EMPTY_BOOK, type BookDraft } from './draft';

const DEFAULT_CHAPTER_COUNT = 3;

function getDefaultRange(chapters: readonly LibraryChapter[] | null | undefined) {
  const firstChapters = chapters?.slice(0, DEFAULT_CHAPTER_COUNT);
  return {
    chapterFrom: String(firstChapters?.at(0)?.no ?? EMPTY_BOOK.chapterFrom),
    chapterTo: String(firstChapters?.at(-1)?.no ?? EMPTY_BOOK.chapterTo),
  };
}

export function createBookDraft({ id, title, author, chapters, keyTerms }: Book): BookDraft {
  const source = { libraryItemId: id, author, chapters, keyTerms };
  return { ...EMPTY_BOOK, ...getDefaultRange(chapters), bookTitle: title, source };
}

/** Resets the range, because the chapter numbers of one edition do not apply to another. */
export function setOtherEdition(book: BookDraft, isOtherEdition: boolean): BookDraft {
  return { ...book, ...getDefaultRange(book.source?.chapters), isOtherEdition };
}

/** Returns the typed title without enclosing 《》, which the screens add. */
export function getBookTitle(book: BookDraft): string {
  return book.bookTitle.trim().replace(/^《(.*)》$/, '$1');
}

/** Returns null when the teacher types the chapter range. */
export function getChapterList(book: BookDraft): LibraryChapter[] | null {
  return book.isOtherEdition ? null : (book.source?.chapters ?? null);
}

export function getAssignedChapters(book: BookDraft): LibraryChapter[] {
  const range = { min: Number(book.chapterFrom), max: Number(book.chapterTo) };
  return getChapterList(book)?.filter((chapter) => isInRange(chapter.no, range)) ?? [];
}

/** Sets the first chapter, and moves the last chapter up to it if necessary. */
export function setFirstChapter(book: BookDraft, chapterNumber: number): BookDraft {
  const chapterTo = Number(book.chapterTo) >= chapterNumber ? book.chapterTo : String(chapterNumber);
  return { ...book, chapterFrom: String(chapterNumber), chapterTo };
}

/** Returns the terms of the assigned chapters, or of the whole book when the chapters have none. */
function suggestKeyTerms(book: BookDraft): string[] {
  const chapters = getAssignedChapters(book);
  // An equal share per chapter keeps the last chapters of a long range represented.
  const termsPerChapter = Math.floor(LIMITS.keyTermCount.max / chapters.length);
  const chapterTerms = chapters.flatMap((chapter) => chapter.keyTerms.slice(0, termsPerChapter));
  return chapterTerms.length > 0 ? [...new Set(chapterTerms)] : (book.source?.keyTerms ?? []);
}

export function joinKeyTerms(terms: readonly string[]): string {
  return terms.join('、');
}

export function getKeyTermsText(book: BookDraft): string {
  return book.keyTerms ?? joinKeyTerms(suggestKeyTerms(book));
}

/** Any punctuation or whitespace separates terms, except the middle dot of a transliterated name. */
export function splitKeyTerms(text: string): string[] {
  const normalized = normalizeTypedText(text).replace(/(?<=\p{L})[•‧∙⋅・](?=\p{L})/gu, '·');
  return [...new Set(normalized.match(/[\p{L}\p{N}·]+/gu))];
}

export function parseKeyTerms(text: string): ParseResult<string[]> {
  const terms = splitKeyTerms(text);
  if (terms.length > LIMITS.keyTermCount.max) return rejectInput('key-term-count', LIMITS.keyTermCount);
  return terms.every((term) => isInRange(countCodePoints(term), LIMITS.keyTermLength))
    ? acceptInput(terms)
    : rejectInput('key-term-length', LIMITS.keyTermLength);
}

export function needsKeyTerms(book: BookDraft): boolean {
  const rangeTerms = splitKeyTerms(getKeyTermsText(book));
  return !hasEnoughKeyTerms({ rangeTerms, bookTerms: book.source?.keyTerms ?? [] });
}
