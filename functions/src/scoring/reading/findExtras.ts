import { computeMatchCost } from '../speech/expectedSyllables';
import { findLikeliestSyllable, type Observation } from '../speech/observation';
import type { SyllableInventory } from '../speech/syllableInventory';
import { MAX_CORRECT_COST, type SyllableMatch } from './matchSyllables';

/** A longer run of insertions is a restart or someone else speaking. */
const MAX_EXTRA_RUN_LENGTH = 2;
const MIN_EXTRA_PROBABILITY = 0.5;
/** A hesitation sound and the end of a drawn-out syllable are both heard as a syllable with no initial consonant. */
const VOWEL_SYLLABLE = /^[aeoyw]/;
/** A break of this many times the preceding syllable's length marks a self-correction. */
const SELF_CORRECTION_BREAK_RATIO = 1.6;

/** Returns the characters before which a syllable was added. A repeat or a self-correction is not one. */
export function findExtraIndexes(matches: readonly SyllableMatch[], inventory: SyllableInventory): number[] {
  const indexes = matches.flatMap((match, index) => {
    const previousMatch = matches[index - 1];
    const lastInsertion = match.insertions.at(-1);
    if (!previousMatch?.isCorrect || !match.isCorrect || !lastInsertion) return [];
    if (match.insertions.length > MAX_EXTRA_RUN_LENGTH) return [];

    const syllableMs = (lastInsertion.timeMs - previousMatch.timeMs) / match.insertions.length;
    if (match.timeMs - lastInsertion.timeMs > SELF_CORRECTION_BREAK_RATIO * syllableMs) return [];

    const neighbors = matches.slice(Math.max(0, index - MAX_EXTRA_RUN_LENGTH), index + MAX_EXTRA_RUN_LENGTH);
    const isRepeat = match.insertions.some((insertion) =>
      neighbors.some(({ expected }) => computeMatchCost(expected, insertion) <= MAX_CORRECT_COST),
    );
    const hasWord = match.insertions.some((insertion) => isDistinctSyllable(insertion, inventory));
    return hasWord && !isRepeat ? [match.expected.characterIndex] : [];
  });
  return [...new Set(indexes)];
}

function isDistinctSyllable(observation: Observation, { syllables }: SyllableInventory): boolean {
  const { id, probability } = findLikeliestSyllable(observation);
  return probability >= MIN_EXTRA_PROBABILITY && !VOWEL_SYLLABLE.test(syllables[id] ?? '');
}
