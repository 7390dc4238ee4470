import type { Chapter } from '../entities';

const COUPLET = /^\p{Script=Han}+ \p{Script=Han}+$/u;

/** A traditional novel, whose chapter titles are couplets, counts its chapters in 回. */
export function getChapterUnit(chapters: readonly Chapter[] | null): '回' | '章' {
  return COUPLET.test(chapters?.[0]?.title ?? '') ? '回' : '章';
}
