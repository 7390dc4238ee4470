import { createTile } from './glyphImage';
import { blurImage, dilateImage, type GrayImage } from './grayImage';
import type { Point } from './rectangle';

/** A point on the centre line of a stroke. */
export interface StrokePoint extends Point {
  /** The line's direction, as the cosine and sine of twice its angle. Both are near 0 at a junction. */
  cosine: number;
  sine: number;
  /** From 0 to 1. Faint ink, which may be a remnant of a rule, counts less. */
  weight: number;
}

const TILE = { size: 64, inkSize: 60 };
const MIN_INK_DENSITY = 64;
/** Thresholding against the nearby peak separates strokes that blur has joined. */
const MIN_FRACTION_OF_PEAK = 0.55;
const FULL_WEIGHT_DENSITY = 180;
const DIRECTION_RADIUS = 3.2;

/** The Zhang-Suen conditions. `ring` holds the eight neighbours, clockwise from north. */
function isRemovable(ring: number[], phase: number): boolean {
  const [north, , east, , south, , west] = ring;
  const neighborCount = ring.filter(Boolean).length;
  const runCount = ring.filter((value, index) => !value && ring[(index + 1) % 8]).length;
  const isInterior = phase === 0 ? east && south && (north || west) : north && west && (east || south);
  return neighborCount >= 3 && neighborCount <= 6 && runCount === 1 && !isInterior;
}

/** `isRemovable` for each phase, indexed by the ring's bits. */
const REMOVAL_TABLES = [0, 1].map((phase) =>
  Array.from({ length: 256 }, (_, bits) =>
    isRemovable(
      Array.from({ length: 8 }, (_, bit) => (bits >> bit) & 1),
      phase,
    ),
  ),
);

/** Erodes the shape that `pixels` cover to lines one pixel wide. */
function thinPixels(pixels: number[], tile: GrayImage): number[] {
  const { width, height } = tile;
  const offsets = [-width, 1 - width, 1, width + 1, width, width - 1, -1, -width - 1];
  const thinned = REMOVAL_TABLES.reduce((remaining, table) => {
    const mask = new Uint8Array(width * height);
    for (const pixel of remaining) mask[pixel] = 1;
    return remaining.filter(
      (pixel) => !table[offsets.reduce((bits, offset, bit) => bits | (mask[pixel + offset]! << bit), 0)],
    );
  }, pixels);
  return thinned.length < pixels.length ? thinPixels(thinned, tile) : pixels;
}

/** Returns the principal axis of the points near `center`. */
function estimateDirection(center: Point, points: readonly Point[]): { cosine: number; sine: number } {
  let xx = 0;
  let xy = 0;
  let yy = 0;
  for (const point of points) {
    const dx = point.x - center.x;
    const dy = point.y - center.y;
    if (dx * dx + dy * dy > DIRECTION_RADIUS ** 2) continue;
    xx += dx * dx;
    xy += dx * dy;
    yy += dy * dy;
  }
  const trace = xx + yy || 1;
  return { cosine: (xx - yy) / trace, sine: (2 * xy) / trace };
}

/** Returns the centre lines of the ink in `crop`, scaled to about the size of a model form. */
export function extractSkeleton(crop: GrayImage): StrokePoint[] {
  const tile = createTile(crop, TILE.size, TILE.inkSize);
  const blurred = blurImage(tile);
  const { width, data } = blurred;
  const peaks = dilateImage(blurred, 2).data;
  const inkPixels: number[] = [];
  for (let pixel = 0; pixel < data.length; pixel++) {
    if (data[pixel]! >= MIN_INK_DENSITY && data[pixel]! >= peaks[pixel]! * MIN_FRACTION_OF_PEAK)
      inkPixels.push(pixel);
  }
  const points = thinPixels(inkPixels, tile).map((pixel) => ({
    x: pixel % width,
    y: Math.floor(pixel / width),
  }));
  // One point per block of 2×2 pixels is as dense as a model form, and halves the time of a fit.
  const pointsByBlock = new Map(points.map((point) => [(point.y >> 1) * width + (point.x >> 1), point]));
  return [...pointsByBlock.values()].map(({ x, y }) => {
    const { cosine, sine } = estimateDirection({ x, y }, points);
    const weight = Math.min(1, data[y * width + x]! / FULL_WEIGHT_DENSITY) ** 2;
    return { x, y, cosine, sine, weight };
  });
}
