import { computeMatchCost, type ExpectedSyllable } from '../speech/expectedSyllables';
import { isClear, type Observation } from '../speech/observation';
import { alignSyllables } from './alignSyllables';

/** A syllable of the text for which something was heard. */
export interface SyllableMatch {
  expected: ExpectedSyllable;
  syllableIndex: number;
  timeMs: number;
  cost: number;
  isCorrect: boolean;
  /** The clear observations between the previous match and this one. Empty for the first match. */
  insertions: Observation[];
}

/** The operating point: a lower value catches more mistakes and marks more correct syllables wrong. */
export const MAX_CORRECT_COST = 6.6;
/** A match with no adjacent match was picked from several observations, so it is weaker evidence. */
const ISOLATION_COST = 2.5;

/** Returns a match for each of `expected` that was not skipped, in order. */
export function matchSyllables(
  expected: readonly ExpectedSyllable[],
  observations: readonly Observation[],
): SyllableMatch[] {
  const pairs = alignSyllables(expected, observations);
  const insertionRuns = pairs.map(({ observationIndex }, index) => {
    const previousIndex = pairs[index - 1]?.observationIndex ?? observationIndex;
    return observations.slice(previousIndex + 1, observationIndex).filter(isClear);
  });
  return pairs.flatMap(({ syllable, syllableIndex, observation }, index) => {
    const insertions = insertionRuns[index] ?? [];
    const hasAdjacentMatch = (index > 0 && insertions.length === 0) || insertionRuns[index + 1]?.length === 0;
    const cost = computeMatchCost(syllable, observation) + (hasAdjacentMatch ? 0 : ISOLATION_COST);
    const isCorrect = cost <= MAX_CORRECT_COST;
    if (!isCorrect && !isClear(observation)) return [];
    return { expected: syllable, syllableIndex, timeMs: observation.timeMs, cost, isCorrect, insertions };
  });
}
