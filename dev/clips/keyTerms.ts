import { readLibraryContent } from '../../scripts/library/readContent';
import type { KeyTerms } from '../../src/domain/entities';

const RETOLD_BOOK_ID = 'xi-you-ji';

/** Returns the library's key terms for a chapter range of the book that the retelling clips are about. */
export function getRetellingKeyTerms(chapterFrom: number, chapterTo: number): KeyTerms {
  const book = readLibraryContent().find((item) => item.id === RETOLD_BOOK_ID);
  if (book?.kind !== 'book' || !book.chapters)
    throw new Error(`Library item "${RETOLD_BOOK_ID}" has no chapters`);
  const rangeTerms = book.chapters.slice(chapterFrom - 1, chapterTo).flatMap((chapter) => chapter.keyTerms);
  return { rangeTerms: [...new Set(rangeTerms)], bookTerms: book.keyTerms };
}
