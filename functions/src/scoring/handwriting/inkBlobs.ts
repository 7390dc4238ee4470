import { blurImage, dilateImage, poolMaximum, transposeImage, type GrayImage } from './grayImage';
import { averageSegments, openPaths, SEGMENT_SHIFT } from './pathOpening';
import { getCenter, getHeight, getWidth, type Point, type Rectangle } from './rectangle';
import { computeWeightedQuantile } from './statistics';

/** A connected piece of ink. */
export interface InkBlob {
  /** Indexes into the page's pixels. */
  pixels: number[];
  bounds: Rectangle;
  peakDensity: number;
}

const BLOCK_SIZE = 8;
const MIN_BLOB_PIXELS = 8;
/** Grouping is quadratic in the number of blobs. */
const MAX_BLOB_COUNT = 2000;
/** Every pixel of a blob is denser than `pixel`, and its densest one than `peak`. */
const MIN_DENSITY = { pixel: 9, peak: 15 };
/** The same two limits, as fractions of the page's typical stroke density. */
const PAGE_THRESHOLDS = { all: { pixel: 0.13, peak: 0.24 }, dark: { pixel: 0.45, peak: 0.7 } };
const MIN_FRACTION_OF_LOCAL_PEAK = 0.3;
const MAX_FRAME_CENTER_FRACTION = 0.05;
/** A guide line inside one cell is too short to pass for a rule, but is fainter than the writing on it. */
const GUIDE_LINE = { segmentCount: 7, densityMargin: 2, maxFractionOfPeak: 0.5 };

export function createBlob(pixels: number[], { width, height, data }: GrayImage): InkBlob {
  const bounds = { left: width, top: height, right: 0, bottom: 0 };
  let peakDensity = 0;
  for (const pixel of pixels) {
    const x = pixel % width;
    const y = (pixel - x) / width;
    if (x < bounds.left) bounds.left = x;
    if (x >= bounds.right) bounds.right = x + 1;
    if (y < bounds.top) bounds.top = y;
    if (y >= bounds.bottom) bounds.bottom = y + 1;
    if (data[pixel]! > peakDensity) peakDensity = data[pixel]!;
  }
  return { pixels, bounds, peakDensity };
}

/** Returns the density of a typical stroke. Weighting by squared density discounts the paper's noise. */
function estimateInkLevel(blockPeaks: GrayImage): number {
  const histogram = Array.from({ length: 256 }, (_, value) => ({ value, weight: 0 }));
  for (const value of blockPeaks.data) histogram[value]!.weight += value * value;
  return computeWeightedQuantile(histogram, 0.5);
}

/** Returns a look-up of the density of the straight horizontal or vertical line through a pixel. */
function traceStraightLines(image: GrayImage): (x: number, y: number) => number {
  const rows = averageSegments(image);
  const columns = averageSegments(transposeImage(image));
  const horizontal = openPaths(rows, GUIDE_LINE.segmentCount);
  const vertical = openPaths(columns, GUIDE_LINE.segmentCount);
  return (x, y) =>
    Math.max(
      horizontal[y * rows.width + (x >> SEGMENT_SHIFT)]!,
      vertical[x * columns.width + (y >> SEGMENT_SHIFT)]!,
    );
}

/** Clears the pixels that are faint beside the ink around them. The image's border is always cleared. */
function suppressFaintMarks(image: GrayImage, blockPeaks: GrayImage): Uint8Array {
  const { width, height, data } = image;
  const nearPeaks = dilateImage(blockPeaks, 1);
  const widePeaks = dilateImage(nearPeaks, 3);
  const getLineDensity = traceStraightLines(image);
  const output = new Uint8Array(data.length);
  for (let y = 1; y < height - 1; y++) {
    const rowOffset = ((y / BLOCK_SIZE) | 0) * blockPeaks.width;
    for (let x = 1; x < width - 1; x++) {
      const density = data[y * width + x]!;
      if (density <= MIN_DENSITY.pixel) continue;
      const blockIndex = rowOffset + ((x / BLOCK_SIZE) | 0);
      if (density < nearPeaks.data[blockIndex]! * MIN_FRACTION_OF_LOCAL_PEAK) continue;
      const isGuideLine =
        density < widePeaks.data[blockIndex]! * GUIDE_LINE.maxFractionOfPeak &&
        density < getLineDensity(x, y) * GUIDE_LINE.densityMargin;
      if (!isGuideLine) output[y * width + x] = density;
    }
  }
  return output;
}

/** Returns the pixels denser than `floor` that are 8-connected to `seed`, and clears them from `densities`. */
function extractRegion(densities: Uint8Array, width: number, seed: number, floor: number): number[] {
  const offsets = [-width - 1, -width, -width + 1, -1, 1, width - 1, width, width + 1];
  const pixels = [seed];
  densities[seed] = 0;
  for (const pixel of pixels) {
    for (const offset of offsets) {
      if (densities[pixel + offset]! <= floor) continue;
      densities[pixel + offset] = 0;
      pixels.push(pixel + offset);
    }
  }
  return pixels;
}

/** A printed box or circle round a cell has almost no ink in its middle, and encloses other ink. */
function isFrame(blob: InkBlob, blobs: readonly InkBlob[], imageWidth: number): boolean {
  const center = getCenter(blob.bounds);
  const isCentral = ({ x, y }: Point) =>
    Math.abs(x - center.x) < getWidth(blob.bounds) / 4 && Math.abs(y - center.y) < getHeight(blob.bounds) / 4;
  if (!blobs.some((other) => other !== blob && isCentral(getCenter(other.bounds)))) return false;
  const centralPixels = blob.pixels.filter((pixel) =>
    isCentral({ x: pixel % imageWidth, y: pixel / imageWidth }),
  );
  return centralPixels.length < blob.pixels.length * MAX_FRAME_CENTER_FRACTION;
}

/** `all` includes faint pencil, `dark` leaves out faint guide lines, and `unframed` also the cells' frames. */
export function findInkBlobs(ink: GrayImage): Record<'all' | 'dark' | 'unframed', InkBlob[]> {
  // Blurring weakens hairline rules more than it weakens pencil strokes.
  const blurred = blurImage(ink);
  const blockPeaks = poolMaximum(blurred, BLOCK_SIZE);
  const marks = suppressFaintMarks(blurred, blockPeaks);
  const inkLevel = estimateInkLevel(blockPeaks);

  function extractBlobs(threshold: typeof PAGE_THRESHOLDS.all): InkBlob[] {
    const densities = marks.slice();
    const floor = Math.max(MIN_DENSITY.pixel, Math.round(inkLevel * threshold.pixel));
    const minPeak = Math.max(MIN_DENSITY.peak, inkLevel * threshold.peak);
    const blobs: InkBlob[] = [];
    for (let seed = 0; seed < densities.length; seed++) {
      if (densities[seed]! < minPeak) continue;
      const blob = createBlob(extractRegion(densities, ink.width, seed, floor), blurred);
      if (blob.pixels.length >= MIN_BLOB_PIXELS) blobs.push(blob);
    }
    return blobs.sort((a, b) => b.pixels.length - a.pixels.length).slice(0, MAX_BLOB_COUNT);
  }

  const dark = extractBlobs(PAGE_THRESHOLDS.dark);
  const unframed = dark.filter((blob) => !isFrame(blob, dark, ink.width));
  return { all: extractBlobs(PAGE_THRESHOLDS.all), dark, unframed };
}
