import { getScoreBand } from '../../../../src/domain/bands';
import type { RetellingEvidence, UnscorableReason } from '../../../../src/domain/entities';
import { LIMITS } from '../../../../src/domain/limits';
import { clamp } from '../clamp';
import { isConfident } from '../speech/confidence';
import { findLikeliestSyllable, isClear, type Observation } from '../speech/observation';
import type { RecognizedSpeech } from '../speech/recognizeSpeech';
import { spotTerms, type Occurrence } from './spotTerms';
import { countWeightedTerms, type Term } from './terms';

const POINTS = { range: 60, book: 25, variety: 15 };
/** Full coverage takes this share of the terms, within these weighted counts. */
const REQUIRED_TERMS = { share: 0.38, min: 3, max: 5.5 };
const FULL_VARIETY_SYLLABLE_COUNT = 50;
/** A control is the recording's syllables taken this many apart, which keeps its sounds and destroys its words. */
const CONTROL_STRIDES = [7, 11, 13];
/** A retelling is assumed to mention about this many terms, however many there are. */
const TYPICAL_MENTION_COUNT = 10;
/** Bounds on the score from which an occurrence counts towards relevance. */
const COUNTED_SCORE = { min: 5.3, max: 6.6 };
/** When terms make up this share of the syllables, the model evidently understood the recording. */
const UNDERSTOOD_SYLLABLE_SHARE = 0.25;

/** The occurrences of terms in a recording and in each of its controls. */
interface SpottingResult {
  occurrences: Occurrence[];
  controls: Occurrence[][];
}

export function judgeRetelling(
  terms: readonly Term[],
  speech: RecognizedSpeech,
): RetellingEvidence | UnscorableReason {
  const syllables = speech.observations.filter(isClear);
  if (syllables.length === 0) return 'no-speech';

  // From this score on, an occurrence is more likely real than chance.
  const credibleScore = Math.log((syllables.length * terms.length) / TYPICAL_MENTION_COUNT);
  const minScore = clamp(credibleScore, COUNTED_SCORE);
  const occurrences = spotTerms(terms, speech.observations, speech.inventory, minScore);
  const controls = CONTROL_STRIDES.map((stride) =>
    spotTerms(terms, permuteObservations(syllables, stride), speech.inventory, minScore),
  );
  const distinctSyllableCount = new Set(syllables.map((syllable) => findLikeliestSyllable(syllable).id)).size;
  const relevance = computeRelevance(terms, { occurrences, controls }, distinctSyllableCount);

  const termSyllableCount = occurrences.reduce((sum, { term }) => sum + term.pinyin.length, 0);
  const isUnderstood =
    isConfident(speech) || termSyllableCount >= UNDERSTOOD_SYLLABLE_SHARE * syllables.length;
  if (getScoreBand(relevance) === 'needsHelp' && !isUnderstood) return 'low-confidence';

  const heardTerms = listTerms(occurrences.filter(({ score }) => score >= credibleScore)).map(
    ({ text }) => text,
  );
  return { type: 'book_reading', durationMs: speech.durationMs, relevance, heardTerms };
}

function computeRelevance(
  terms: readonly Term[],
  result: SpottingResult,
  distinctSyllableCount: number,
): number {
  const rangeTerms = terms.filter((term) => term.isInRange);
  const rangeCoverage = computeCoverage(
    rangeTerms.length >= LIMITS.keyTermCount.min ? rangeTerms : terms,
    result,
  );
  const bookCoverage = Math.max(computeCoverage(terms, result), rangeCoverage);
  const variety = Math.min(1, distinctSyllableCount / FULL_VARIETY_SYLLABLE_COUNT);
  return Math.round(POINTS.range * rangeCoverage + (POINTS.book + POINTS.variety * variety) * bookCoverage);
}

/** Returns 0 to 1. It is quadratic, because unrelated speech can also hold a term or two. */
function computeCoverage(terms: readonly Term[], { occurrences, controls }: SpottingResult): number {
  const countTerms = (found: Occurrence[]) =>
    countWeightedTerms(listTerms(found).filter((term) => terms.includes(term)));
  const chanceCount = controls.reduce((sum, control) => sum + countTerms(control), 0) / controls.length;
  const baseCount = clamp(REQUIRED_TERMS.share * terms.length, REQUIRED_TERMS);
  // The number of chance matches varies by about its square root.
  const share =
    (countTerms(occurrences) - chanceCount) / (baseCount + Math.max(0, Math.sqrt(chanceCount) - 1));
  return clamp(share, { min: 0, max: 1 }) ** 2;
}

function listTerms(occurrences: readonly Occurrence[]): Term[] {
  return [...new Set(occurrences.map(({ term }) => term))];
}

function permuteObservations(observations: readonly Observation[], stride: number): Observation[] {
  return Array.from({ length: stride }, (_, offset) =>
    observations.filter((__, index) => index % stride === offset),
  )
    .flat()
    .reverse()
    .map((observation) => ({ ...observation, timeMs: 0 }));
}
