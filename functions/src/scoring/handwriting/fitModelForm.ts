import { applyAffine, fitAffine, type Affine, type Correspondence } from './affine';
import type { ModelForm } from './modelForm';
import type { Point } from './rectangle';
import type { StrokePoint } from './skeleton';
import { computeMean, computeSum } from './statistics';

/** How a written character differs from its model form. Lengths are in the model form's units. */
export interface FormFit {
  /** Mean mismatch in position and direction when only the character's centre and size are aligned. */
  placementError: number;
  /** Mean mismatch after the character's slant and proportions are aligned too. */
  layoutError: number;
  /** Mean mismatch that remains after each stroke is aligned by itself. */
  strokeError: number;
  /** Mean distance that the strokes had to move from their model positions. */
  displacement: number;
  /** The length of all the model form's strokes, in points. */
  pointCount: number;
  /** The ink's size relative to the model form's. */
  scale: number;
  /** Maps the whole model form onto the ink, after that is divided by `scale`. */
  transform: Affine;
}

interface TransformedPoint extends Omit<StrokePoint, 'weight'> {
  /** The point in the model form. */
  source: Point;
  strokeIndex: number;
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
const UNMATCHED_COST = Number.MAX_VALUE;
const CHARACTER_FIT = { iterationCount: 3, stiffness: 30 };
const STROKE_FIT = { iterationCount: 3, stiffness: 60 };
/** Added to both variances, so that the scale across a flat character such as 一 stays near 1. */
const VARIANCE_FLOOR = 30;

function computeSquaredLength(dx: number, dy: number): number {
  return dx * dx + dy * dy;
}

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

function transformForm(form: ModelForm, transforms: readonly Affine[]): TransformedPoint[] {
  const points: TransformedPoint[] = [];
  form.forEach((stroke, strokeIndex) => {
    const transform = transforms[strokeIndex]!;
    stroke.forEach((source, index) => {
      const { x, y } = applyAffine(transform, source);
      const previous = applyAffine(transform, index > 0 ? stroke[index - 1]! : source);
      const next = applyAffine(transform, index + 1 < stroke.length ? stroke[index + 1]! : source);
      const dx = next.x - previous.x;
      const dy = next.y - previous.y;
      const squaredLength = computeSquaredLength(dx, dy) || 1;
      const cosine = (dx * dx - dy * dy) / squaredLength;
      points.push({ source, strokeIndex, x, y, cosine, sine: (2 * dx * dy) / squaredLength });
    });
  });
  return points;
}

function createMatch(
  { source, strokeIndex }: TransformedPoint,
  target: Point,
  cost: number,
  share: number,
): Match {
  return { source, target, weight: share / (1 + cost / OUTLIER_COST), strokeIndex, cost, share };
}

/** Pairs every model point with its nearest ink point, and every ink point with its nearest model point. */
function matchPoints(
  form: ModelForm,
  transforms: readonly Affine[],
  skeleton: readonly StrokePoint[],
): Match[] {
  const modelPoints = transformForm(form, transforms);
  const inkCosts = new Float64Array(skeleton.length).fill(UNMATCHED_COST);
  const nearestModelIndexes = new Int32Array(skeleton.length);
  const modelMatches = modelPoints.map((modelPoint, modelIndex) => {
    const { x, y, cosine, sine } = modelPoint;
    let bestCost = UNMATCHED_COST;
    let bestIndex = 0;
    for (let inkIndex = 0; inkIndex < skeleton.length; inkIndex++) {
      const ink = skeleton[inkIndex]!;
      const directionCost = computeSquaredLength(ink.cosine - cosine, ink.sine - sine);
      const cost = computeSquaredLength(ink.x - x, ink.y - y) + DIRECTION_WEIGHT * directionCost;
      if (cost < bestCost) {
        bestCost = cost;
        bestIndex = inkIndex;
      }
      if (cost < inkCosts[inkIndex]!) {
        inkCosts[inkIndex] = cost;
        nearestModelIndexes[inkIndex] = modelIndex;
      }
    }
    return createMatch(modelPoint, skeleton[bestIndex]!, bestCost, 0.5 / modelPoints.length);
  });
  const inkWeight = computeSum(skeleton.map((point) => point.weight));
  const inkMatches = skeleton.map((point, index) =>
    createMatch(
      modelPoints[nearestModelIndexes[index]!]!,
      point,
      inkCosts[index]!,
      (0.5 * point.weight) / inkWeight,
    ),
  );
  return modelMatches.concat(inkMatches);
}

function computeError(matches: readonly Match[]): number {
  return computeSum(matches.map(({ cost, share }) => share * Math.sqrt(Math.min(cost, MAX_COST))));
}

/** Aligns `form` with non-empty `inkPoints` by iterative closest points: as a whole, then stroke by stroke. */
export function fitModelForm(form: ModelForm, inkPoints: readonly StrokePoint[]): FormFit {
  // Scaling the ink to the model form's size keeps the errors independent of how tightly it was cropped.
  const { xx, yy } = alignMoments(form, inkPoints);
  const scale = (xx + yy) / 2;
  const skeleton = inkPoints.map(({ x, y, cosine, sine, weight }) => ({
    x: x / scale,
    y: y / scale,
    cosine,
    sine,
    weight,
  }));
  const matchWholeForm = (affine: Affine) =>
    matchPoints(
      form,
      form.map(() => affine),
      skeleton,
    );
  const initialTransform = alignMoments(form, skeleton);
  let transform = initialTransform;
  let matches = matchWholeForm(transform);
  const placementError = computeError(matches);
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
    scale,
    placementError,
    pointCount: displacements.length,
    layoutError,
    strokeError: computeError(matches),
    displacement: computeMean(displacements),
    transform,
  };
}
