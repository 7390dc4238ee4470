import type { Chapter } from '../entities';

const COUPLET = /^\p{Script=Han}+ \p{Script=Han}+$/u;

/** A traditional novel, whose chapter titles are couplets, counts its chapters in 回. */
export function getChapterUnit(chapters: readonly Chapter[] | null): '回' | '章' {
  return COUPLET.test(chapters?.[0]?.title ?? '') ? '回' : '章';
}

/** Returns the first line of a couplet, or any other title whole. */
export function getShortChapterTitle({ title }: Chapter): string {
  return COUPLET.test(title) ? title.slice(0, title.indexOf(' ')) : title;
}
