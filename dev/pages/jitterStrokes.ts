import type { StrokeOutline } from '../../src/domain/entities';
import { sampleNoise, type Random } from './random';

export type Polyline = [number, number][];

/** Standard deviations at `jitter` 1. Lengths are fractions of the em square; angles are radians. */
const CHARACTER_NOISE = { offset: 0.07, scale: 0.12, angle: 0.09 };
const STROKE_NOISE = { offset: 0.024, scale: 0.13, angle: 0.11 };
const POINT_NOISE = 0.008;

function distortPolylines(
  polylines: Polyline[],
  noise: typeof STROKE_NOISE,
  jitter: number,
  random: Random,
): Polyline[] {
  const points = polylines.flat();
  const centerX = points.reduce((sum, [x]) => sum + x, 0) / points.length;
  const centerY = points.reduce((sum, [, y]) => sum + y, 0) / points.length;
  const offsetX = sampleNoise(random, noise.offset * jitter);
  const offsetY = sampleNoise(random, noise.offset * jitter);
  const scale = 1 + sampleNoise(random, noise.scale * jitter);
  const angle = sampleNoise(random, noise.angle * jitter);
  const cosine = scale * Math.cos(angle);
  const sine = scale * Math.sin(angle);
  return polylines.map((polyline) =>
    polyline.map(([x, y]) => [
      centerX + offsetX + (x - centerX) * cosine - (y - centerY) * sine,
      centerY + offsetY + (x - centerX) * sine + (y - centerY) * cosine,
    ]),
  );
}

/** Returns the stroke medians as an unsteady hand draws them, in a y-down em square centred on the origin. */
export function jitterStrokes(outline: StrokeOutline, jitter: number, random: Random): Polyline[] {
  const strokes = outline.medians.flatMap((median) => {
    const polyline: Polyline = median.map(([x, y]) => [
      (x - 512) / 1024 + sampleNoise(random, POINT_NOISE * jitter),
      (388 - y) / 1024 + sampleNoise(random, POINT_NOISE * jitter),
    ]);
    return distortPolylines([polyline], STROKE_NOISE, jitter, random);
  });
  return distortPolylines(strokes, CHARACTER_NOISE, jitter, random);
}
