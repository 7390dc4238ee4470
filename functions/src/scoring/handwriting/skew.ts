import { createImage, sampleImage, type GrayImage } from './grayImage';
import type { Point } from './rectangle';

/** Short of 45, where the diagonals of a 米字格 would line up. */
const MAX_SKEW_DEGREES = 30;
/** Rule removal and recognition tolerate this much, so it is not worth the blur of resampling. */
const TOLERATED_SKEW_DEGREES = 2;
/** The best angle must give a projection this many times sharper than the unturned page's. */
const MIN_SHARPNESS_GAIN = 1.5;
const MIN_SAMPLE_DENSITY = 24;
const SAMPLE_STRIDE = 7;
const BIN_SIZE_PX = 4;

function rotatePoint({ x, y }: Point, radians: number): Point {
  return {
    x: x * Math.cos(radians) - y * Math.sin(radians),
    y: x * Math.sin(radians) + y * Math.cos(radians),
  };
}

/** Rules and rows of writing that lie along `radians` make steep steps in the projection across it. */
function computeProjectionSharpness(points: readonly Point[], radians: number, radius: number): number {
  const bins = new Int32Array(Math.ceil((2 * radius) / BIN_SIZE_PX) + 1);
  const cosine = Math.cos(radians);
  const sine = Math.sin(radians);
  for (const { x, y } of points) bins[((y * cosine - x * sine + radius) / BIN_SIZE_PX) | 0]!++;
  let sharpness = 0;
  for (let index = 1; index < bins.length; index++) sharpness += (bins[index]! - bins[index - 1]!) ** 2;
  return sharpness;
}

/** Returns the clockwise angle of the page's rules and rows, in radians, or 0 when it is small or unclear. */
export function estimateSkew({ width, height, data }: GrayImage): number {
  const points: Point[] = [];
  for (let y = 0; y < height; y++) {
    // A quadratic offset keeps the samples from forming lines of their own.
    for (let x = ((y * y) % 101) % SAMPLE_STRIDE; x < width; x += SAMPLE_STRIDE) {
      if (data[y * width + x]! >= MIN_SAMPLE_DENSITY) points.push({ x, y });
    }
  }
  const radius = Math.hypot(width, height);
  const computeSharpness = (radians: number) =>
    computeProjectionSharpness(points, radians, radius) +
    computeProjectionSharpness(points, radians + Math.PI / 2, radius);

  let best = { degrees: 0, sharpness: computeSharpness(0) * MIN_SHARPNESS_GAIN };
  for (let degrees = -MAX_SKEW_DEGREES; degrees <= MAX_SKEW_DEGREES; degrees++) {
    const sharpness = computeSharpness((degrees * Math.PI) / 180);
    if (sharpness > best.sharpness) best = { degrees, sharpness };
  }
  return Math.abs(best.degrees) <= TOLERATED_SKEW_DEGREES ? 0 : (best.degrees * Math.PI) / 180;
}

/** Maps a point of `deskewed`, the result of `deskewImage(source, skew)`, back to `source`. */
export function mapToSource(point: Point, deskewed: GrayImage, source: GrayImage, skew: number): Point {
  const offset = rotatePoint({ x: point.x - deskewed.width / 2, y: point.y - deskewed.height / 2 }, skew);
  return { x: offset.x + source.width / 2, y: offset.y + source.height / 2 };
}

/** Turns `source` counterclockwise by `skew`, onto a canvas large enough to keep its corners. */
export function deskewImage(source: GrayImage, skew: number): GrayImage {
  if (skew === 0) return source;
  const step = rotatePoint({ x: 1, y: 0 }, skew);
  const output = createImage(
    Math.ceil(source.width * step.x + source.height * Math.abs(step.y)),
    Math.ceil(source.height * step.x + source.width * Math.abs(step.y)),
  );
  for (let row = 0; row < output.height; row++) {
    let { x, y } = mapToSource({ x: 0, y: row }, output, source, skew);
    for (let column = 0; column < output.width; column++, x += step.x, y += step.y) {
      const isInside = x >= 0 && y >= 0 && x < source.width && y < source.height;
      if (isInside) output.data[row * output.width + column] = sampleImage(source, x, y);
    }
  }
  return output;
}
