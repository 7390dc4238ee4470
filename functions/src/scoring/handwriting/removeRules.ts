import { createImage, transposeImage, type GrayImage } from './grayImage';
import { averageSegments, openPaths, SEGMENT_SHIFT } from './pathOpening';

/** A path of this many segments is longer than any stroke at the working scale. */
const MIN_RULE_SEGMENTS = 19;
/** A path opening gives the faintest part of a rule; the rest is up to this many times denser. */
const RULE_DENSITY_MARGIN = 1.6;
const MAX_RULE_THICKNESS_PX = 7;

/** Refills the pixels that lost a rule where a stroke continues both above and below it. */
function restoreCrossings(original: GrayImage, cleaned: GrayImage, isRule: Uint8Array): void {
  const { width, data } = cleaned;
  for (let start = width; start < data.length; start++) {
    if (!isRule[start] || isRule[start - width]) continue;
    let end = start;
    while (end < data.length && isRule[end]) end += width;
    if (end >= data.length || end - start > MAX_RULE_THICKNESS_PX * width) continue;
    const above = Math.max(data[start - width]!, data[start - width - 1] ?? 0, data[start - width + 1]!);
    const below = Math.max(data[end]!, data[end - 1]!, data[end + 1] ?? 0);
    for (let index = start; index < end; index += width) {
      data[index] = Math.max(data[index]!, Math.min(above, below, original.data[index]!));
    }
  }
}

function removeHorizontalRules(image: GrayImage): GrayImage {
  const { width, height, data } = image;
  const segments = averageSegments(image);
  const rules = openPaths(segments, MIN_RULE_SEGMENTS);
  const cleaned = createImage(width, height);
  const isRule = new Uint8Array(data.length);
  for (let y = 0, index = 0; y < height; y++) {
    for (let x = 0; x < width; x++, index++) {
      const segmentIndex = y * segments.width + (x >> SEGMENT_SHIFT);
      const ruleDensity = rules[segmentIndex]!;
      // A segment much denser than its rule holds a stroke, and keeps more of its ink.
      const excess = segments.data[segmentIndex]! - ruleDensity * RULE_DENSITY_MARGIN;
      const removed = ruleDensity * RULE_DENSITY_MARGIN - (excess > 0 ? excess * 1.5 : 0);
      const density = data[index]! - (removed > 0 ? removed : 0);
      if (density > 0) cleaned.data[index] = density;
      if (ruleDensity >= 10) isRule[index] = 1;
    }
  }
  restoreCrossings(image, cleaned, isRule);
  return cleaned;
}

/** Subtracts the paper's long horizontal and vertical lines from an ink density image. */
export function removeRules(density: GrayImage): GrayImage {
  return transposeImage(removeHorizontalRules(transposeImage(removeHorizontalRules(density))));
}
