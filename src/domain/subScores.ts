import type { Report, TaskType } from './entities';

/** In display order. Firestore does not preserve the key order of a map. */
export const SUB_SCORE_NAMES = {
  read_aloud: ['accuracy', 'fluency', 'completeness'],
  handwriting: ['stroke', 'structure', 'neatness'],
  book_reading: ['logCompletion', 'relevance'],
} as const;

export type SubScoreName = (typeof SUB_SCORE_NAMES)[TaskType][number];

/** Returns null when no model scored `report`. */
export function getSubScore(report: Report, name: SubScoreName): number | null {
  const subScores: Partial<Record<SubScoreName, number>> = report.subScores ?? {};
  return subScores[name] ?? null;
}
