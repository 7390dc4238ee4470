import type { UnscorableReason } from '../../../../src/domain/entities';
import { isConfident } from '../speech/confidence';
import { isClear } from '../speech/observation';
import type { RecognizedSpeech } from '../speech/recognizeSpeech';
import type { SyllableMatch } from './matchSyllables';

/** A reading with more errors than both of these is scored only if the model is confident. */
const MAX_UNQUESTIONED_ERRORS = { count: 2, share: 0.06 };
/** Unrelated speech never matches this share of a text. */
const CONCLUSIVE_CORRECT_SHARE = 0.65;

/** A match at this cost is as likely in unrelated speech as in a reading of the text. */
const CHANCE_MATCH_COST = 5;
const GAP_COST = 2;
const MIN_SIMILARITY = { total: 11, perSyllable: 1 };

/** Returns why the reading must go to the teacher, or null if it can be scored. */
export function findUnscorableReason(
  matches: readonly SyllableMatch[],
  expectedCount: number,
  speech: RecognizedSpeech,
): UnscorableReason | null {
  const heardCount = speech.observations.filter(isClear).length;
  if (heardCount === 0) return 'no-speech';

  const correctCount = matches.filter((match) => match.isCorrect).length;
  const maxErrorCount = Math.max(
    MAX_UNQUESTIONED_ERRORS.count,
    MAX_UNQUESTIONED_ERRORS.share * expectedCount,
  );
  if (expectedCount - correctCount > maxErrorCount && !isConfident(speech)) return 'low-confidence';
  if (correctCount > CONCLUSIVE_CORRECT_SHARE * expectedCount) return null;

  // The smaller count is the base, so neither stopping early nor talking around the text is a mismatch.
  const minSimilarity = Math.max(
    MIN_SIMILARITY.total,
    MIN_SIMILARITY.perSyllable * Math.min(expectedCount, heardCount),
  );
  return computeSimilarity(matches) >= minSimilarity ? null : 'text-mismatch';
}

/** Sums how much better than chance each match is, less a cost for each gap that the alignment needed. */
function computeSimilarity(matches: readonly SyllableMatch[]): number {
  return matches.reduce((sum, match, index) => {
    const previousMatch = matches[index - 1];
    const followsGap =
      previousMatch && (match.insertions.length > 0 || match.syllableIndex > previousMatch.syllableIndex + 1);
    return sum + Math.max(0, CHANCE_MATCH_COST - match.cost) - (followsGap ? GAP_COST : 0);
  }, 0);
}
