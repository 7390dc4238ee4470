import type { HandwritingSubScores } from '../../../../src/domain/entities';
import type { Sample } from './readings';
import { measureUnevenness } from './unevenness';

export interface ScoredSample extends Sample {
  scores: HandwritingSubScores;
}

/** A piecewise linear map from an error to a score, by increasing error. */
type Scale = readonly (readonly [error: number, score: number])[];

const STROKE_SCALE: Scale = [
  [1, 100],
  [2, 82],
  [4, 30],
];
const STRUCTURE_SCALE: Scale = [
  [1.5, 100],
  [3, 82],
  [6, 30],
];
const NEATNESS_SCALE: Scale = [
  [0, 100],
  [0.25, 82],
  [1, 30],
];
/** The score of the median real character. A character without stroke data is given it. */
const TYPICAL_SCORE = 82;

function mapToScore(error: number, scale: Scale): number {
  const lower = scale.findLast(([knot]) => knot <= error);
  const upper = scale.find(([knot]) => knot > error);
  if (!lower) return 100;
  if (!upper) return lower[1];
  return lower[1] + ((error - lower[0]) / (upper[0] - lower[0])) * (upper[1] - lower[1]);
}

/** Scores the samples of one page. */
export function scoreSamples(samples: readonly Sample[], rotation: number): ScoredSample[] {
  const unevennessValues = measureUnevenness(samples, rotation);
  return samples.map((sample, index) => {
    const { fit } = sample;
    const stroke = fit ? mapToScore(fit.strokeError, STROKE_SCALE) : TYPICAL_SCORE;
    const structure = fit ? mapToScore(fit.layoutError, STRUCTURE_SCALE) : TYPICAL_SCORE;
    const unevenness = unevennessValues[index] ?? null;
    const neatness = unevenness === null ? (stroke + structure) / 2 : mapToScore(unevenness, NEATNESS_SCALE);
    return { ...sample, scores: { stroke, structure, neatness } };
  });
}
