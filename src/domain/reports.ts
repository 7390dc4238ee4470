import type { CharacterError, Report } from './entities';
import { getScoredCharacters } from './text';

export type ScoredReport = Report & { finalScore: number };

export function isScoredReport(report: Report): report is ScoredReport {
  return report.finalScore !== null;
}

/** Returns the report that counts among one student's reports for one task: the highest scored attempt. */
export function findCountedReport(reports: readonly Report[]): ScoredReport | null {
  return reports.filter(isScoredReport).sort((a, b) => b.attempt - a.attempt)[0] ?? null;
}

/** Returns the report's errors with the teacher's corrections applied, in text order. */
export function getCorrectedErrors(
  report: Pick<Report, 'text' | 'errors' | 'corrections'>,
): CharacterError[] {
  if (report.corrections.length === 0) return report.errors;
  const characters = getScoredCharacters(report.text);
  const correctedIndexes = new Set(report.corrections.map((correction) => correction.index));
  const keptErrors = report.errors.filter((error) => !correctedIndexes.has(error.index));
  const addedErrors = report.corrections.flatMap(({ index, verdict }) =>
    verdict === 'correct' ? [] : [{ char: characters[index] ?? '', kind: verdict, index }],
  );
  return [...keptErrors, ...addedErrors].sort((a, b) => a.index - b.index);
}
