import type { HandwritingSubScores } from '../../../../src/domain/entities';
import type { FormFit } from './fitModelForm';
import type { Sample } from './readings';
import { measureUnevenness } from './unevenness';

export interface ScoredSample extends Sample {
  /** See `measureUnevenness`. */
  unevenness: number | null;
  scores: HandwritingSubScores;
}

/** A piecewise linear map from an error to a score, by increasing error. */
interface Scale {
  errors: number[];
  scores: number[];
}

// The inner knots of these two scales are the 10th, 50th, 90th and 98th percentiles of real copybook cells.
const STROKE_SCALE: Scale = { errors: [1.4, 1.93, 2.43, 3.09, 3.59, 4.6], scores: [100, 96, 87, 69, 53, 30] };
const STRUCTURE_SCALE: Scale = {
  errors: [1.8, 2.79, 3.78, 4.98, 5.91, 8],
  scores: [100, 96, 87, 69, 53, 30],
};
// The median of careful pencil homework is 0.18.
const NEATNESS_SCALE: Scale = {
  errors: [0.05, 0.12, 0.18, 0.3, 0.5, 0.8],
  scores: [100, 93, 84, 66, 45, 30],
};
/** Given to a character without stroke data: the score of ordinary careful homework. */
const TYPICAL_SCORE = 80;

/** Real writers' errors grow with a character's total stroke length, so errors are divided by a power of it. */
const TYPICAL_POINT_COUNT = 90;
const MIN_POINT_COUNT = 40;
const DOUBT_WEIGHT = 0.04;
const MIN_DOUBT = 0.0005;

function mapToScore(error: number, { errors, scores }: Scale): number {
  const index = errors.findIndex((knot) => knot > error);
  if (index === 0) return Math.max(...scores);
  if (index < 0) return Math.min(...scores);
  const fraction = (error - errors[index - 1]!) / (errors[index]! - errors[index - 1]!);
  return scores[index - 1]! + fraction * (scores[index]! - scores[index - 1]!);
}

function getComplexity({ pointCount }: FormFit): number {
  return Math.max(pointCount, MIN_POINT_COUNT) / TYPICAL_POINT_COUNT;
}

/** Each stroke's shape, length and direction, and a little of how readily the recognizer reads the whole. */
function computeStrokeError(fit: FormFit, confidence: number): number {
  const doubt = Math.log(Math.max(1 - confidence, MIN_DOUBT) / MIN_DOUBT);
  return (fit.strokeError + fit.layoutError) / 2 / getComplexity(fit) ** 0.45 + DOUBT_WEIGHT * doubt;
}

/** How far the strokes sit from their model positions in the character. */
function computeStructureError(fit: FormFit): number {
  return (fit.placementError + fit.displacement / 2) / getComplexity(fit) ** 0.25;
}

/** Scores the samples of one page. */
export function scoreSamples(samples: readonly Sample[], rotation: number): ScoredSample[] {
  const unevennessValues = measureUnevenness(samples, rotation);
  return samples.map((sample, index) => {
    const { fit } = sample;
    const stroke = fit ? mapToScore(computeStrokeError(fit, sample.confidence), STROKE_SCALE) : TYPICAL_SCORE;
    const structure = fit ? mapToScore(computeStructureError(fit), STRUCTURE_SCALE) : TYPICAL_SCORE;
    const unevenness = unevennessValues[index] ?? null;
    const neatness = unevenness === null ? (stroke + structure) / 2 : mapToScore(unevenness, NEATNESS_SCALE);
    return { ...sample, unevenness, scores: { stroke, structure, neatness } };
  });
}
