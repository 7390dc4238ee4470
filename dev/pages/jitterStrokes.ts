import type { StrokeOutline } from '../../src/domain/entities';
import { sampleNoise, type Random } from './random';

export type Polyline = [number, number][];

/** Standard deviations at `jitter` 1. Lengths are fractions of the em square; angles are radians. */
const CHARACTER_NOISE = { offset: 0.075, scale: 0.14, angle: 0.09 };
const STROKE_NOISE = { offset: 0.024, scale: 0.13, angle: 0.11 };
const POINT_NOISE = 0.008;
const WARP_NOISE = 0.055;
/** In radians per em: about one wave across a character. */
const WARP_FREQUENCY = 6;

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

/** Bends the whole character smoothly, so that its proportions change and its strokes still meet. */
function warpPolylines(polylines: Polyline[], jitter: number, random: Random): Polyline[] {
  const createWave = (deviation: number) => {
    const amplitude = sampleNoise(random, deviation * jitter);
    const phase = random() * 2 * Math.PI;
    return (position: number) => amplitude * Math.sin(position * WARP_FREQUENCY + phase);
  };
  const [stretchX, stretchY] = [createWave(WARP_NOISE), createWave(WARP_NOISE)];
  const [bendX, bendY] = [createWave(WARP_NOISE / 2), createWave(WARP_NOISE / 2)];
  return polylines.map((polyline) =>
    polyline.map(([x, y]) => [x + stretchX(x) + bendX(y), y + stretchY(y) + bendY(x)]),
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
  // Even a careful hand varies a character's proportions and position, so these grow faster than `jitter`.
  const layoutJitter = Math.sqrt(jitter);
  return distortPolylines(
    warpPolylines(strokes, layoutJitter, random),
    CHARACTER_NOISE,
    layoutJitter,
    random,
  );
}
