import type { GrayImage } from './grayImage';
import { createBlob, type InkBlob } from './inkBlobs';
import { findWritingBounds } from './inkBounds';
import {
  computeGap,
  getHeight,
  getLongSide,
  getShortSide,
  getWidth,
  uniteRectangles,
  type Rectangle,
} from './rectangle';
import { computeWeightedQuantile } from './statistics';

/** A group of blobs that may be one character. */
export interface Glyph {
  blobs: InkBlob[];
  bounds: Rectangle;
  pixelCount: number;
  /** The long side of the largest blob. */
  maxBlobSize: number;
}

/** Multiples of the page's character size. */
const MAX_GLYPH_SIZE = 1.4;
const MIN_GLYPH_SIZE = 0.4;
const MIN_STROKE_SIZE = 0.27;
const MAX_BLOB_SIZE = 1.6;
const MAX_MERGE_GAP = 0.36;
const MAX_THIN_ASPECT = 0.3;

function createGlyph(blob: InkBlob): Glyph {
  return {
    blobs: [blob],
    bounds: blob.bounds,
    pixelCount: blob.pixels.length,
    maxBlobSize: getLongSide(blob.bounds),
  };
}

function mergeGlyphs(a: Glyph, b: Glyph): Glyph {
  return {
    blobs: [...a.blobs, ...b.blobs],
    bounds: uniteRectangles(a.bounds, b.bounds),
    pixelCount: a.pixelCount + b.pixelCount,
    maxBlobSize: Math.max(a.maxBlobSize, b.maxBlobSize),
  };
}

/** Agglomerative clustering by reciprocal nearest neighbours. An infinite cost forbids a merge. */
export function clusterGlyphs(glyphs: Glyph[], computeCost: (a: Glyph, b: Glyph) => number): Glyph[] {
  const nearest = glyphs.map(() => ({ index: -1, cost: Infinity }));
  for (let first = 0; first < glyphs.length; first++) {
    for (let second = first + 1; second < glyphs.length; second++) {
      const cost = computeCost(glyphs[first]!, glyphs[second]!);
      if (cost < nearest[first]!.cost) nearest[first] = { index: second, cost };
      if (cost < nearest[second]!.cost) nearest[second] = { index: first, cost };
    }
  }
  const merged = glyphs.flatMap((glyph, index) => {
    const partnerIndex = nearest[index]!.index;
    if (nearest[partnerIndex]?.index !== index) return [glyph];
    return index < partnerIndex ? [mergeGlyphs(glyph, glyphs[partnerIndex]!)] : [];
  });
  return merged.length < glyphs.length ? clusterGlyphs(merged, computeCost) : glyphs;
}

/** Cuts touching characters apart, across the blob's long side, where the least ink crosses. */
function splitBlob(blob: InkBlob, ink: GrayImage, characterSize: number): InkBlob[] {
  const { bounds, pixels } = blob;
  const length = getLongSide(bounds);
  if (length <= characterSize * MAX_BLOB_SIZE) return [blob];
  // A long thin blob is a rule, a fold or the page's edge.
  if (getShortSide(bounds) < characterSize * MIN_GLYPH_SIZE) return [];
  const isWide = getWidth(bounds) >= getHeight(bounds);
  const getOffset = (pixel: number) =>
    isWide ? (pixel % ink.width) - bounds.left : Math.floor(pixel / ink.width) - bounds.top;
  const profile = new Array<number>(length).fill(0);
  for (const pixel of pixels) profile[getOffset(pixel)]! += ink.data[pixel]!;
  const margin = Math.ceil(characterSize / 2);
  const cutOffset = profile.indexOf(Math.min(...profile.slice(margin, -margin)), margin);
  return [
    pixels.filter((pixel) => getOffset(pixel) < cutOffset),
    pixels.filter((pixel) => getOffset(pixel) >= cutOffset),
  ].flatMap((part) => splitBlob(createBlob(part, ink), ink, characterSize));
}

export function getPeakDensity({ blobs }: Glyph): number {
  return Math.max(...blobs.map((blob) => blob.peakDensity));
}

/** A single line. Only 一 is written so. */
export function isThinGlyph({ bounds }: Glyph): boolean {
  return getShortSide(bounds) < getLongSide(bounds) * MAX_THIN_ASPECT;
}

/** Returns the glyph's ink within the rectangle, or null when there is none. */
export function clipGlyph(
  glyph: Glyph,
  { left, top, right, bottom }: Rectangle,
  ink: GrayImage,
): Glyph | null {
  const isInside = (pixel: number) => {
    const x = pixel % ink.width;
    return x >= left && x < right && pixel >= top * ink.width && pixel < bottom * ink.width;
  };
  const parts = glyph.blobs.flatMap(({ pixels, peakDensity }) => {
    const insidePixels = pixels.filter(isInside);
    return insidePixels.length > 0 ? [createGlyph({ ...createBlob(insidePixels, ink), peakDensity })] : [];
  });
  return parts.length > 0 ? parts.reduce(mergeGlyphs) : null;
}

/** Returns the long side of a typical character, in pixels. */
export function estimateCharacterSize(blobs: InkBlob[]): number {
  const clusters = clusterGlyphs(blobs.map(createGlyph), (a, b) => {
    // The parts of one character lie close together, and the whole is not much larger than its largest part.
    const blobSize = Math.max(a.maxBlobSize, b.maxBlobSize);
    const gap = computeGap(a.bounds, b.bounds);
    if (gap > blobSize * 0.25) return Infinity;
    return getLongSide(uniteRectangles(a.bounds, b.bounds)) < blobSize * 1.5 ? gap : Infinity;
  });
  const samples = clusters
    .filter(({ bounds }) => getShortSide(bounds) >= Math.max(12, getLongSide(bounds) * 0.55))
    .map(({ bounds, blobs: parts }) => ({
      value: getLongSide(bounds),
      weight:
        parts.reduce((sum, blob) => sum + blob.pixels.length * blob.peakDensity, 0) / getLongSide(bounds),
    }));
  return computeWeightedQuantile(samples, 0.5) || 60;
}

/** Groups `blobs` into glyphs of about `characterSize` pixels. The result does not depend on which way is up. */
export function groupBlobs(blobs: InkBlob[], ink: GrayImage, characterSize: number): Glyph[] {
  const parts = blobs.flatMap((blob) => splitBlob(blob, ink, characterSize));
  const glyphs = clusterGlyphs(parts.map(createGlyph), ({ bounds: a }, { bounds: b }) => {
    const gap = computeGap(a, b);
    if (gap > characterSize * MAX_MERGE_GAP) return Infinity;
    const mergedSize = getLongSide(uniteRectangles(a, b));
    const maxSize = Math.max(characterSize * MAX_GLYPH_SIZE, getLongSide(a), getLongSide(b));
    return mergedSize <= maxSize ? mergedSize + 2 * gap : Infinity;
  });
  return glyphs
    .filter(
      (glyph) =>
        getLongSide(glyph.bounds) >= characterSize * MIN_GLYPH_SIZE &&
        glyph.maxBlobSize >= characterSize * MIN_STROKE_SIZE,
    )
    .map((glyph) => clipGlyph(glyph, findWritingBounds(glyph.blobs, glyph.bounds, ink), ink) ?? glyph);
}
