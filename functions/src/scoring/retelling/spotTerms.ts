import { clamp } from '../clamp';
import { computeLikelihood, listExpectedSyllables, type ExpectedSyllable } from '../speech/expectedSyllables';
import { isClear, type Observation } from '../speech/observation';
import type { SyllableInventory } from '../speech/syllableInventory';
import type { Term } from './terms';

/** The observations from `startIndex` to `endIndex`, inclusive, read as one term. */
interface Span {
  startIndex: number;
  endIndex: number;
  /** The log-likelihood ratio against unrelated speech. Long terms and rare syllables score higher. */
  score: number;
}

export interface Occurrence extends Span {
  term: Term;
}

/** The score of a clearly heard syllable of average rarity, and the bounds on any syllable's score. */
const SYLLABLE_SCORE = { typical: 5, min: -4, max: 6 };
const MAX_SYLLABLE_GAP_MS = 1000;

/** Returns the non-overlapping occurrences of `terms`, in time order. */
export function spotTerms(
  terms: readonly Term[],
  observations: readonly Observation[],
  inventory: SyllableInventory,
  minScore: number,
): Occurrence[] {
  const candidates = terms.flatMap((term) =>
    scoreSpans(listExpectedSyllables(term.text, term.pinyin, inventory), observations)
      .filter((span) => span.score >= minScore)
      .map((span) => ({ ...span, term })),
  );
  const occurrences: Occurrence[] = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    const overlaps = occurrences.some(
      ({ startIndex, endIndex }) => candidate.startIndex <= endIndex && candidate.endIndex >= startIndex,
    );
    if (!overlaps) occurrences.push(candidate);
  }
  return occurrences.sort((a, b) => a.startIndex - b.startIndex);
}

/** Returns the best span of `expected` that ends at each observation. A span may pass over unclear ones. */
function scoreSpans(expected: readonly ExpectedSyllable[], observations: readonly Observation[]): Span[] {
  let spans: Span[] = [];
  expected.forEach((syllable, offset) => {
    spans = observations.map((observation, endIndex) => {
      const prefix =
        offset === 0 ? { startIndex: endIndex, score: 0 } : findBestPrefix(spans, observations, endIndex);
      return {
        startIndex: prefix.startIndex,
        endIndex,
        score: prefix.score + scoreSyllable(syllable, observation),
      };
    });
  });
  return spans;
}

/** Returns the best of `spans` that the observation at `nextIndex` can extend. */
function findBestPrefix(
  spans: readonly Span[],
  observations: readonly Observation[],
  nextIndex: number,
): Span {
  let best: Span = { startIndex: nextIndex, endIndex: nextIndex, score: -Infinity };
  for (let index = nextIndex - 1; index >= 0; index--) {
    if (observations[nextIndex]!.timeMs - observations[index]!.timeMs > MAX_SYLLABLE_GAP_MS) break;
    if (spans[index]!.score > best.score) best = spans[index]!;
    if (isClear(observations[index]!)) break;
  }
  return best;
}

function scoreSyllable(expected: ExpectedSyllable, observation: Observation): number {
  const score = SYLLABLE_SCORE.typical + Math.log(computeLikelihood(expected, observation));
  return clamp(score, SYLLABLE_SCORE);
}
