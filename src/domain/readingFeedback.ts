import type { CharacterError, Report } from './entities';
import { getCorrectedErrors } from './reports';
import { listMissedCharacters } from './statistics/missedCharacters';
import { listClauses, type Clause } from './textLayout';

/** In descending precedence: a character shows only the first kind that applies to it. */
export const READING_MARK_KINDS = ['wrong', 'missing', 'extra', 'corrected', 'pause'] as const;
export type ReadingMarkKind = (typeof READING_MARK_KINDS)[number];

/** Returns the character indexes of each kind of mark, after the teacher's corrections. */
export function collectMarkIndexes(report: Report): Record<ReadingMarkKind, number[]> {
  const errors = getCorrectedErrors(report);
  const listErrorIndexes = (kind: CharacterError['kind']) =>
    errors.filter((error) => error.kind === kind).map(({ index }) => index);
  return {
    wrong: listErrorIndexes('wrong'),
    missing: listErrorIndexes('missing'),
    extra: listErrorIndexes('extra'),
    corrected: report.corrections.filter(({ verdict }) => verdict === 'correct').map(({ index }) => index),
    pause: report.evidence?.type === 'read_aloud' ? report.evidence.pauses.map(({ index }) => index) : [],
  };
}

export interface PracticeLine extends Clause {
  errors: CharacterError[];
  /** True when no character of the line was read, so it has no audio. */
  isSkipped: boolean;
}

/** Returns the clauses that hold a wrong or missing character, in text order. */
export function listPracticeLines(report: Report): PracticeLine[] {
  const missedCharacters = listMissedCharacters(report);
  return listClauses(report.text).flatMap((clause) => {
    const errors = missedCharacters.filter(
      ({ index }) => index >= clause.firstIndex && index <= clause.lastIndex,
    );
    if (errors.length === 0) return [];
    const missingCount = errors.filter(({ kind }) => kind === 'missing').length;
    return { ...clause, errors, isSkipped: missingCount === clause.lastIndex - clause.firstIndex + 1 };
  });
}
