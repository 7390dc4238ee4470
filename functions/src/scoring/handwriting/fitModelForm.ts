import { applyAffine, fitAffine, type Affine, type Correspondence } from './affine';
import type { ModelForm } from './modelForm';
import type { Point } from './rectangle';
import type { StrokePoint } from './skeleton';
import { computeMean, computeSum } from './statistics';

/** How a written character differs from its model form. Lengths are in the model form's units. */
export interface FormFit {
  /** Mean mismatch in position and direction after the whole character is aligned. */
  layoutError: number;
  /** Mean mismatch that remains after each stroke is aligned by itself. */
  strokeError: number;
  /** Mean distance that the strokes had to move from their places. */
  displacement: number;
  /** Maps the whole model form onto the ink. */
  transform: Affine;
}

interface Match extends Correspondence {
  strokeIndex: number;
  /** Squared distance in position and direction. */
  cost: number;
  /** The pair's part of the total error; `weight` also discounts outliers. */
  share: number;
}

/** Perpendicular lines are as far apart as points at twice the square root of this distance. */
const DIRECTION_WEIGHT = 16;
/** A pair with this cost has half the influence on a fit. */
const OUTLIER_COST = 25;
const MAX_COST = 100;
const CHARACTER_FIT = { iterationCount: 3, stiffness: 30 };
const STROKE_FIT = { iterationCount: 3, stiffness: 20 };
/** Added to both variances, so that the scale across a flat character such as 一 stays near 1. */
const VARIANCE_FLOOR = 30;

function computeMoments(points: readonly (Point & { weight: number })[], axis: 'x' | 'y') {
  const totalWeight = computeSum(points.map((point) => point.weight));
  const mean = computeSum(points.map((point) => point.weight * point[axis])) / totalWeight;
  const variance = computeSum(points.map((point) => point.weight * (point[axis] - mean) ** 2)) / totalWeight;
  return { mean, deviation: Math.sqrt(variance + VARIANCE_FLOOR) };
}

function alignMoments(form: ModelForm, skeleton: readonly StrokePoint[]): Affine {
  const formPoints = form.flat().map(({ x, y }) => ({ x, y, weight: 1 }));
  const alignAxis = (axis: 'x' | 'y') => {
    const source = computeMoments(formPoints, axis);
    const target = computeMoments(skeleton, axis);
    const scale = target.deviation / source.deviation;
    return { scale, offset: target.mean - scale * source.mean };
  };
  const x = alignAxis('x');
  const y = alignAxis('y');
  return { xx: x.scale, xy: 0, yx: 0, yy: y.scale, dx: x.offset, dy: y.offset };
}

function placeStroke(stroke: readonly Point[], transform: Affine): StrokePoint[] {
  const points = stroke.map((point) => applyAffine(transform, point));
  return points.map((point, index) => {
    const previous = points[index - 1] ?? point;
    const next = points[index + 1] ?? point;
    const dx = next.x - previous.x;
    const dy = next.y - previous.y;
    const squaredLength = dx * dx + dy * dy || 1;
    const cosine = (dx * dx - dy * dy) / squaredLength;
    return { x: point.x, y: point.y, cosine, sine: (2 * dx * dy) / squaredLength, weight: 1 };
  });
}

/** Pairs every model point with its nearest ink point, and every ink point with its nearest model point. */
function matchPoints(form: ModelForm, transforms: Affine[], skeleton: readonly StrokePoint[]): Match[] {
  const modelPoints = form.flatMap((stroke, strokeIndex) =>
    placeStroke(stroke, transforms[strokeIndex]!).map((placed, index) => ({
      placed,
      source: stroke[index]!,
      strokeIndex,
    })),
  );
  const createMatch = (modelIndex: number, inkIndex: number, cost: number, share: number): Match => {
    const { source, strokeIndex } = modelPoints[modelIndex]!;
    const weight = share / (1 + cost / OUTLIER_COST);
    return { source, target: skeleton[inkIndex]!, weight, strokeIndex, cost, share };
  };

  const inkCosts = new Float64Array(skeleton.length).fill(Infinity);
  const nearestModelIndexes = new Int32Array(skeleton.length);
  const modelMatches = modelPoints.map(({ placed: { x, y, cosine, sine } }, modelIndex) => {
    let bestCost = Infinity;
    let bestIndex = 0;
    for (let inkIndex = 0; inkIndex < skeleton.length; inkIndex++) {
      const ink = skeleton[inkIndex]!;
      const directionCost = (ink.cosine - cosine) ** 2 + (ink.sine - sine) ** 2;
      const cost = (ink.x - x) ** 2 + (ink.y - y) ** 2 + DIRECTION_WEIGHT * directionCost;
      if (cost < bestCost) {
        bestCost = cost;
        bestIndex = inkIndex;
      }
      if (cost < inkCosts[inkIndex]!) {
        inkCosts[inkIndex] = cost;
        nearestModelIndexes[inkIndex] = modelIndex;
      }
    }
    return createMatch(modelIndex, bestIndex, bestCost, 0.5 / modelPoints.length);
  });
  const inkWeight = computeSum(skeleton.map((point) => point.weight));
  const inkMatches = skeleton.map((point, inkIndex) =>
    createMatch(
      nearestModelIndexes[inkIndex]!,
      inkIndex,
      inkCosts[inkIndex]!,
      (0.5 * point.weight) / inkWeight,
    ),
  );
  return [...modelMatches, ...inkMatches];
}

function computeError(matches: readonly Match[]): number {
  return computeSum(matches.map(({ cost, share }) => share * Math.sqrt(Math.min(cost, MAX_COST))));
}

/** Aligns `form` with a non-empty `skeleton` by iterative closest points: as a whole, then stroke by stroke. */
export function fitModelForm(form: ModelForm, skeleton: readonly StrokePoint[]): FormFit {
  const matchWholeForm = (affine: Affine) =>
    matchPoints(
      form,
      form.map(() => affine),
      skeleton,
    );
  const initialTransform = alignMoments(form, skeleton);
  let transform = initialTransform;
  let matches = matchWholeForm(transform);
  const initialError = computeError(matches);
  for (let iteration = 0; iteration < CHARACTER_FIT.iterationCount; iteration++) {
    transform = fitAffine(matches, initialTransform, CHARACTER_FIT.stiffness);
    matches = matchWholeForm(transform);
  }
  const layoutError = computeError(matches);

  let strokeTransforms: Affine[] = [];
  for (let iteration = 0; iteration < STROKE_FIT.iterationCount; iteration++) {
    strokeTransforms = form.map((_, strokeIndex) =>
      fitAffine(
        matches.filter((match) => match.strokeIndex === strokeIndex),
        transform,
        STROKE_FIT.stiffness,
      ),
    );
    matches = matchPoints(form, strokeTransforms, skeleton);
  }
  const displacements = form.flatMap((stroke, strokeIndex) =>
    stroke.map((point) => {
      const expected = applyAffine(transform, point);
      const actual = applyAffine(strokeTransforms[strokeIndex]!, point);
      return Math.hypot(actual.x - expected.x, actual.y - expected.y);
    }),
  );
  return {
    layoutError,
    strokeError: computeError(matches),
    displacement: computeMean(displacements),
    transform,
  };
}
