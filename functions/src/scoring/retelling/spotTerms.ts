import type { KeyTerms } from '../../../../src/domain/entities';
import { getScoredCharacters } from '../../../../src/domain/text';
import { deriveReadings } from '../../tasks/readings';
import { computeLikelihood, listExpectedSyllables, type ExpectedSyllable } from '../speech/expectedSyllables';
import { isClear, type Observation } from '../speech/observation';
import type { RecognizedSpeech } from '../speech/recognizeSpeech';

export interface Term {
  text: string;
  pinyin: string[];
  /** Whether the term belongs to the assigned chapters, and not only to the book. */
  isInRange: boolean;
}

/** The observations from `startIndex` to `endIndex`, inclusive, read as one term. */
interface Span {
  startIndex: number;
  endIndex: number;
  /** The log-likelihood ratio against unrelated speech. Long terms and rare syllables score higher. */
  score: number;
}

/** The score of a clearly heard syllable of average rarity, and the bounds on any syllable's score. */
const SYLLABLE_SCORE = { typical: 5, min: -4, max: 6 };
/** A retelling is assumed to mention about this many terms, however many there are. */
const TYPICAL_MENTION_COUNT = 10;
const MIN_SCORE_MARGIN = 0;
const MAX_SYLLABLE_GAP_MS = 1000;

/** Returns the distinct terms that have a Chinese reading. */
export async function prepareTerms({ rangeTerms, bookTerms }: KeyTerms): Promise<Term[]> {
  const texts = [...new Set([...rangeTerms, ...bookTerms])];
  const readings = await deriveReadings(texts.join('、'));
  return texts
    .map((text) => ({
      text,
      pinyin: readings.splice(0, getScoredCharacters(text).length),
      isInRange: rangeTerms.includes(text),
    }))
    .filter((term) => term.pinyin.length > 0);
}

/** Returns the terms that were heard, in the order of their first occurrences. */
export function spotTerms(terms: readonly Term[], { observations, inventory }: RecognizedSpeech): Term[] {
  // Chance matches grow with the number of terms and of positions, so the threshold does too.
  const trialCount = observations.filter(isClear).length * Math.max(2, terms.length / TYPICAL_MENTION_COUNT);
  const minScore = Math.max(Math.log(trialCount) + MIN_SCORE_MARGIN, SYLLABLE_SCORE.max);

  const candidates = terms.flatMap((term) =>
    scoreSpans(listExpectedSyllables(term.text, term.pinyin, inventory), observations)
      .filter((span) => span.score > minScore)
      .map((span) => ({ ...span, term })),
  );

  const occurrences: typeof candidates = [];
  for (const candidate of candidates.sort((a, b) => b.score - a.score)) {
    const overlaps = occurrences.some(
      ({ startIndex, endIndex }) => candidate.startIndex <= endIndex && candidate.endIndex >= startIndex,
    );
    if (!overlaps) occurrences.push(candidate);
  }
  return [...new Set(occurrences.sort((a, b) => a.startIndex - b.startIndex).map(({ term }) => term))];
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
  return Math.min(Math.max(score, SYLLABLE_SCORE.min), SYLLABLE_SCORE.max);
}
