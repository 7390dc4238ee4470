import type { UnscorableReason } from '../../../../src/domain/entities';
import type { Observation } from '../speech/observation';
import type { SyllableMatch } from './matchSyllables';

export function findRefusalReason(
  matches: readonly SyllableMatch[],
  expectedCount: number,
  observations: readonly Observation[],
): UnscorableReason | null {
  return matches.filter((match) => match.cost < 3).length <
    Math.min(5, expectedCount / 2, observations.length + 1)
    ? 'text-mismatch'
    : null;
}
