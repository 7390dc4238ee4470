import type { GrayImage } from './grayImage';
import type { InkBlob } from './inkBlobs';
import { getHeight, getWidth, type Rectangle } from './rectangle';

/** Per row or column of a glyph, with densities as fractions of the glyph's peak. */
interface Profile {
  /** The sum of cubed densities, in which a faint guide line counts for almost nothing. */
  weights: Float32Array;
  peaks: Float32Array;
}

/** Nearly all of a character lies within this many standard deviations of its centre. */
const CORE_RADIUS = 2.1;
const MIN_STROKE_DENSITY = 0.5;
/** A dot may stand this many standard deviations clear of the rest. */
const MAX_GAP = 0.5;

function addPixel({ weights, peaks }: Profile, offset: number, density: number): void {
  weights[offset]! += density * density * density;
  if (density > peaks[offset]!) peaks[offset] = density;
}

/** Returns the start and the exclusive end of the core, extended along any strokes that leave it. */
function findExtent({ weights, peaks }: Profile): [number, number] {
  const computeMoment = (getValue: (offset: number) => number) =>
    weights.reduce((sum, weight, offset) => sum + weight * getValue(offset), 0);
  const totalWeight = computeMoment(() => 1);
  const mean = computeMoment((offset) => offset) / totalWeight;
  const deviation = Math.sqrt(computeMoment((offset) => (offset - mean) ** 2) / totalWeight);

  function findEdge(step: 1 | -1): number {
    let edge = Math.round(mean + step * CORE_RADIUS * deviation);
    for (let offset = edge; Math.abs(offset - edge) <= 1 + MAX_GAP * deviation; offset += step) {
      if ((peaks[offset] ?? 0) >= MIN_STROKE_DENSITY) edge = offset;
    }
    return edge + step;
  }
  return [findEdge(-1), findEdge(1) + 1];
}

/** Returns the bounds of the writing in `blobs`, without the faint guide lines that are joined to it. */
export function findWritingBounds(blobs: readonly InkBlob[], bounds: Rectangle, ink: GrayImage): Rectangle {
  const createProfile = (length: number) => ({
    weights: new Float32Array(length),
    peaks: new Float32Array(length),
  });
  const columns = createProfile(getWidth(bounds));
  const rows = createProfile(getHeight(bounds));
  const peakDensity = Math.max(...blobs.map((blob) => blob.peakDensity));
  for (const { pixels } of blobs) {
    for (const pixel of pixels) {
      const density = Math.min(1, ink.data[pixel]! / peakDensity);
      addPixel(columns, (pixel % ink.width) - bounds.left, density);
      addPixel(rows, Math.floor(pixel / ink.width) - bounds.top, density);
    }
  }
  const [left, right] = findExtent(columns);
  const [top, bottom] = findExtent(rows);
  return {
    left: bounds.left + left,
    top: bounds.top + top,
    right: bounds.left + right,
    bottom: bounds.top + bottom,
  };
}
