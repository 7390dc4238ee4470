import type { PhotoGeometry } from '../../../../src/domain/entities';
import type { RgbImage } from './decodePhoto';
import { detectRotation } from './detectRotation';
import { estimateCharacterSize, groupBlobs, type Glyph } from './glyphs';
import { findInkBlobs } from './inkBlobs';
import { preparePage, type Page } from './page';
import { readGlyphs, type Reading, type Sample } from './readings';
import type { Recognizer } from './recognizer';
import { computeOverlap, getLongSide, getShortSide } from './rectangle';
import { computeSupport, selectSamples } from './selectSamples';
import { computeSum } from './statistics';

export interface PageReading {
  page: Page;
  rotation: PhotoGeometry['rotation'];
  /** Every character that was read, targets or not. */
  samples: Sample[];
}

/**
 * Long edges, in pixels. The filters suit characters of about 25 to 120 pixels, so a whole page is read at
 * the first scale and a close-up at a later one.
 */
const WORKING_EDGES = [1280, 600, 280, 130];
const MAX_ENLARGEMENT = 2;
/** A page with this many clear characters is not a close-up. */
const MIN_PAGE_SAMPLE_COUNT = 8;

/** Other ways to group the ink, tried in turn while a target has no clear copy. */
const REGROUPINGS = [
  { blobSet: 'dark', sizeFactor: 1 },
  { blobSet: 'all', sizeFactor: 1.3 },
  { blobSet: 'all', sizeFactor: 0.8 },
  { blobSet: 'dark', sizeFactor: 1.7 },
  { blobSet: 'unframed', sizeFactor: 1.2 },
] as const;

/** Bounds the time spent on a photo of a carpet or a newspaper. */
const MAX_GLYPH_COUNT = 500;
const MIN_CLEAR_SUPPORT = 0.7;
const MIN_CLEAR_CONFIDENCE = 0.6;
/** A regrouped glyph is read when at least this fraction of its ink is not yet explained. */
const MIN_UNEXPLAINED_FRACTION = 0.15;

export function isClearSample(sample: Sample): boolean {
  return sample.confidence >= MIN_CLEAR_CONFIDENCE && computeSupport(sample) >= MIN_CLEAR_SUPPORT;
}

function isSameGlyph(a: Glyph, b: Glyph): boolean {
  return computeOverlap(a.bounds, b.bounds) > 0.8 && Math.abs(a.pixelCount / b.pixelCount - 1) < 0.03;
}

function isWorthReading(glyph: Glyph, readings: readonly Reading[], clearGlyphs: readonly Glyph[]): boolean {
  if (readings.some((reading) => isSameGlyph(reading.glyph, glyph))) return false;
  // Two clear characters within one square may be the halves of a third, as with 木 and 林.
  const enclosedCount = clearGlyphs.filter(({ bounds }) => computeOverlap(bounds, glyph.bounds) > 0.8).length;
  if (enclosedCount >= 2) return getShortSide(glyph.bounds) > getLongSide(glyph.bounds) * 0.6;

  const explainedGlyphs = [
    ...clearGlyphs,
    ...readings.filter(({ isPinyin }) => isPinyin).map((reading) => reading.glyph),
  ];
  const unexplainedBlobs = glyph.blobs.filter((blob) =>
    explainedGlyphs.every(({ bounds }) => computeOverlap(bounds, blob.bounds) < 0.8),
  );
  return (
    computeSum(unexplainedBlobs.map((blob) => blob.pixels.length)) >=
    glyph.pixelCount * MIN_UNEXPLAINED_FRACTION
  );
}

async function readPage(
  recognizer: Recognizer,
  page: Page,
  targets: readonly string[],
): Promise<PageReading> {
  const blobSets = findInkBlobs(page.ink);
  const proposeGlyphs = (blobSet: keyof typeof blobSets, sizeFactor = 1) =>
    groupBlobs(blobSets[blobSet], page.ink, estimateCharacterSize(blobSets[blobSet]) * sizeFactor);
  const glyphs = proposeGlyphs('all').slice(0, MAX_GLYPH_COUNT);
  const probeGlyphs = glyphs.length >= MIN_PAGE_SAMPLE_COUNT ? glyphs : [...glyphs, ...proposeGlyphs('dark')];
  const rotation = await detectRotation({ recognizer, page, targets }, probeGlyphs);
  const context = { recognizer, page, targets, rotation };
  const readings = await readGlyphs(context, glyphs);
  let samples = selectSamples(readings, targets, page);

  for (const { blobSet, sizeFactor } of REGROUPINGS) {
    const clearSamples = samples.filter((sample) => targets.includes(sample.char) && isClearSample(sample));
    if (targets.every((target) => clearSamples.some(({ char }) => char === target))) break;
    const clearGlyphs = clearSamples.map((sample) => sample.glyph);
    const newGlyphs = proposeGlyphs(blobSet, sizeFactor)
      .filter((glyph) => isWorthReading(glyph, readings, clearGlyphs))
      .slice(0, MAX_GLYPH_COUNT - readings.length);
    readings.push(...(await readGlyphs(context, newGlyphs)));
    samples = selectSamples(readings, targets, page);
  }
  return { page, rotation, samples };
}

/** Sums, over the targets, the support of the best copy. */
function measureEvidence({ samples }: PageReading, targets: readonly string[]): number {
  return computeSum(
    targets.map((target) =>
      Math.max(0, ...samples.filter(({ char }) => char === target).map(computeSupport)),
    ),
  );
}

/** Finds and reads the characters in `photo`, at the scale that shows the `targets` best. */
export async function readPhoto(
  recognizer: Recognizer,
  photo: RgbImage,
  targets: readonly string[],
): Promise<PageReading> {
  async function readFromScale(longEdge: number): Promise<PageReading> {
    const result = await readPage(recognizer, await preparePage(photo, longEdge), targets);
    const clearSamples = result.samples.filter((sample) => sample.char !== '一' && isClearSample(sample));
    const nextEdge = WORKING_EDGES.find((edge) => edge < longEdge * 0.75);
    if (!nextEdge || clearSamples.length >= MIN_PAGE_SAMPLE_COUNT) return result;
    const coarser = await readFromScale(nextEdge);
    return measureEvidence(coarser, targets) > measureEvidence(result, targets) * 1.1 ? coarser : result;
  }

  const maxEdge = Math.max(photo.width, photo.height) * MAX_ENLARGEMENT;
  return readFromScale(Math.min(maxEdge, Math.max(...WORKING_EDGES)));
}
