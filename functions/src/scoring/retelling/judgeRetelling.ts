import type { RetellingEvidence, UnscorableReason } from '../../../../src/domain/entities';
import { LIMITS } from '../../../../src/domain/limits';
import { findLikeliestSyllable, isClear } from '../speech/observation';
import type { RecognizedSpeech } from '../speech/recognizeSpeech';
import { spotTerms, type Term } from './spotTerms';

const POINTS = { range: 60, book: 25, variety: 15 };
/** Full coverage takes this share of the terms, within these counts. */
const REQUIRED_TERMS = { share: 0.35, min: 3, max: 6 };
const FULL_VARIETY_SYLLABLE_COUNT = 50;

export function judgeRetelling(
  terms: readonly Term[],
  speech: RecognizedSpeech,
): RetellingEvidence | UnscorableReason {
  const heardTerms = spotTerms(terms, speech);
  const syllableIds = speech.observations
    .filter(isClear)
    .map((observation) => findLikeliestSyllable(observation).id);
  const relevance = computeRelevance(terms, heardTerms, new Set(syllableIds).size);
  return {
    type: 'book_reading',
    durationMs: speech.durationMs,
    relevance,
    heardTerms: heardTerms.map((term) => term.text),
  };
}

function computeRelevance(
  terms: readonly Term[],
  heardTerms: readonly Term[],
  distinctSyllableCount: number,
): number {
  const rangeTerms = terms.filter((term) => term.isInRange);
  const bookCoverage = computeCoverage(terms, heardTerms);
  const rangeCoverage =
    rangeTerms.length >= LIMITS.keyTermCount.min ? computeCoverage(rangeTerms, heardTerms) : bookCoverage;
  const topicCoverage = Math.max(bookCoverage, rangeCoverage);
  const variety = Math.min(1, distinctSyllableCount / FULL_VARIETY_SYLLABLE_COUNT);
  return Math.round(POINTS.range * rangeCoverage + (POINTS.book + POINTS.variety * variety) * topicCoverage);
}

/** Returns 0 to 1. It is quadratic, because unrelated speech also holds one or two everyday terms. */
function computeCoverage(terms: readonly Term[], heardTerms: readonly Term[]): number {
  const heardTexts = terms.filter((term) => heardTerms.includes(term)).map((term) => term.text);
  // 悟空 and 孙悟空 count once.
  const heardCount = heardTexts.filter(
    (text) => !heardTexts.some((other) => other !== text && other.includes(text)),
  ).length;
  const requiredCount = Math.min(
    Math.max(Math.round(REQUIRED_TERMS.share * terms.length), REQUIRED_TERMS.min),
    REQUIRED_TERMS.max,
  );
  return Math.min(1, heardCount / requiredCount) ** 2;
}
