import { getPeakDensity } from './glyphs';
import { sampleImage, type GrayImage } from './grayImage';
import type { Page } from './page';
import { HIGH_CONFIDENCE, type Sample } from './readings';
import { getCenter, getHeight, getLongSide, getShortSide, getWidth, type Rectangle } from './rectangle';
import { computeMedian } from './statistics';

/** Pieces of a grid, of lined paper or of the page's edge can form these. */
export const GRID_CHARACTERS = '一二三十口日曰田目工土士干王丰上丁卜川井山中';
const MIN_CONFIDENCE = { amongWriting: 0.15, alone: 0.5 };
/** A blurred hairline rule stays below this density. */
const MIN_PEAK_DENSITY = 48;
/** Fractions of the median over the page's other writing. */
const MIN_RELATIVE_DENSITY = 0.6;
const MIN_RELATIVE_SIZE = 0.45;
/** A line goes on when the stretch beyond its end holds this fraction of its own density. */
const CONTINUATION = { gapPx: 3, lengthPx: 12, minFraction: 0.65 };
const SIDE_DISTANCE_PX = 12;
const MIN_SIDE_BRIGHTNESS_RATIO = 0.7;

function computeMeanDensity(density: GrayImage, area: Rectangle): number {
  let sum = 0;
  for (let y = area.top; y < area.bottom; y++) {
    for (let x = area.left; x < area.right; x++) sum += sampleImage(density, x, y);
  }
  return sum / (getWidth(area) * getHeight(area));
}

/** A written 一 ends; a piece of a rule or of the page's edge goes on. */
function hasContinuation(density: GrayImage, bounds: Rectangle): boolean {
  const { gapPx, lengthPx, minFraction } = CONTINUATION;
  const isWide = getWidth(bounds) > getHeight(bounds);
  const [start, end] = isWide ? (['left', 'right'] as const) : (['top', 'bottom'] as const);
  const band = isWide
    ? { ...bounds, top: bounds.top - gapPx, bottom: bounds.bottom + gapPx }
    : { ...bounds, left: bounds.left - gapPx, right: bounds.right + gapPx };
  const minDensity = computeMeanDensity(density, band) * minFraction;
  return [bounds[start] - gapPx - lengthPx, bounds[end] + gapPx].some(
    (offset) =>
      computeMeanDensity(density, { ...band, [start]: offset, [end]: offset + lengthPx }) > minDensity,
  );
}

/** A written 一 has paper on both sides; the page's edge has the desk on one. */
function isOnEdge(page: Page, bounds: Rectangle): boolean {
  const { x, y } = getCenter(bounds);
  const distance = getShortSide(bounds) / 2 + SIDE_DISTANCE_PX;
  const levels = [-distance, distance].map((offset) =>
    page.getBrightness(getWidth(bounds) > getHeight(bounds) ? { x, y: y + offset } : { x: x + offset, y }),
  );
  return Math.min(...levels) < Math.max(...levels) * MIN_SIDE_BRIGHTNESS_RATIO;
}

/** Drops the samples that are more likely part of the paper than of the writing. */
export function rejectRuleFragments(samples: readonly Sample[], page: Page): Sample[] {
  const writing = samples
    .filter(({ char, confidence }) => confidence >= HIGH_CONFIDENCE && !GRID_CHARACTERS.includes(char))
    .map((sample) => sample.glyph);
  const minDensity = computeMedian(writing.map(getPeakDensity)) * MIN_RELATIVE_DENSITY || MIN_PEAK_DENSITY;
  const minSize = computeMedian(writing.map((glyph) => getLongSide(glyph.bounds))) * MIN_RELATIVE_SIZE;
  const minConfidence = writing.length > 0 ? MIN_CONFIDENCE.amongWriting : MIN_CONFIDENCE.alone;
  return samples.filter(({ char, confidence, glyph }) => {
    if (!GRID_CHARACTERS.includes(char)) return true;
    if (char === '一' && (hasContinuation(page.density, glyph.bounds) || isOnEdge(page, glyph.bounds)))
      return false;
    return (
      confidence >= minConfidence &&
      getPeakDensity(glyph) >= minDensity &&
      getLongSide(glyph.bounds) >= minSize
    );
  });
}
