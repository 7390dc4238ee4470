export const SCORE_BANDS = ['excellent', 'good', 'pass', 'needsHelp'] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

export function getScoreBand(score: number): ScoreBand {
  if (score >= 90) return 'excellent';
  if (score >= 75) return 'good';
  return score >= 60 ? 'pass' : 'needsHelp';
}
