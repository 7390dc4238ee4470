import { t } from 'i18next';

import type { Chapter, LibraryItem } from '../../domain/entities';
import { getChapterUnit } from '../../domain/library/chapters';
import { formatGrade } from '../../i18n/formatGrade';

/** "唐 · 李白". */
export function formatByline({
  dynasty,
  author,
}: {
  dynasty?: string | null;
  author: string | null;
}): string {
  return [dynasty, author].filter(Boolean).join(' · ');
}

/** "三年级上册". */
export function formatVolume(grade: number, term: number): string {
  return t(term === 1 ? 'library.firstTerm' : 'library.secondTerm', { grade: formatGrade(grade) });
}

/** Returns the most exact grade label that `item` has, or the empty string. */
export function formatItemGrade({ grade, term, gradeBand }: LibraryItem): string {
  if (grade === null) return gradeBand && t('library.gradeBand', { band: gradeBand.replace('-', '–') });
  return term === null ? formatGrade(grade) : formatVolume(grade, term);
}

/** "第3回" or "第3章". */
export function formatChapterNumber(chapter: Chapter): string {
  return t('library.chapterNumber', { no: chapter.no, unit: getChapterUnit([chapter]) });
}
