import type { PhotoGeometry } from '../../../../src/domain/entities';
import { cutCrowdedRows } from './cutRows';
import { detectRotation } from './detectRotation';
import { estimateCharacterSize, groupBlobs, type Glyph } from './glyphs';
import { findInkBlobs, type InkBlob } from './inkBlobs';
import type { Page } from './page';
import { readGlyphs, type Sample } from './readings';
import type { Recognizer } from './recognizer';
import { computeOverlap, getLongSide, getShortSide } from './rectangle';
import { computeSupport, isClearSample, selectSamples } from './selectSamples';
import { computeSum } from './statistics';

export interface PageReading {
  page: Page;
  rotation: PhotoGeometry['rotation'];
  /** Every character that was read, targets or not. */
  samples: Sample[];
}

/** Bounds the time spent on a photo of a carpet or a newspaper. */
const MAX_GLYPH_COUNT = 500;
/** On a sparse page one bad cut decides the result, and trying every grouping costs little. */
const MAX_SPARSE_GLYPH_COUNT = 7;
/** The search ends when every target has a copy with this much support. */
const SUFFICIENT_SUPPORT = 0.5;
/** A regrouped glyph is read when at least this fraction of its ink is not yet explained. */
const MIN_UNEXPLAINED_FRACTION = 0.15;

function isSameGlyph(a: Glyph, b: Glyph): boolean {
  return computeOverlap(a.bounds, b.bounds) > 0.8 && Math.abs(a.pixelCount / b.pixelCount - 1) < 0.03;
}

function hasUnexplainedInk({ blobs, pixelCount }: Glyph, explainedGlyphs: readonly Glyph[]): boolean {
  const unexplainedBlobs = blobs.filter((blob) =>
    explainedGlyphs.every(({ bounds }) => computeOverlap(bounds, blob.bounds) < 0.8),
  );
  return (
    computeSum(unexplainedBlobs.map((blob) => blob.pixels.length)) >= pixelCount * MIN_UNEXPLAINED_FRACTION
  );
}

/** Two clear characters within one square may be the halves of a third, as with 木 and 林. */
function mayBeCompound({ bounds }: Glyph, clearGlyphs: readonly Glyph[]): boolean {
  const enclosedGlyphs = clearGlyphs.filter((other) => computeOverlap(other.bounds, bounds) > 0.8);
  return enclosedGlyphs.length >= 2 && getShortSide(bounds) > getLongSide(bounds) * 0.6;
}

/** Reads the likeliest grouping of the ink, then tries other groupings while a target is in doubt. */
export async function readPage(
  recognizer: Recognizer,
  page: Page,
  targets: readonly string[],
): Promise<PageReading> {
  const { all, dark, unframed } = findInkBlobs(page.ink);
  const characterSize = estimateCharacterSize(all);
  const regroupBlobs = (blobs: InkBlob[], sizeFactor: number) =>
    groupBlobs(blobs, page.ink, estimateCharacterSize(blobs) * sizeFactor);

  const glyphs = groupBlobs(all, page.ink, characterSize).slice(0, MAX_GLYPH_COUNT);
  const isSparse = glyphs.length <= MAX_SPARSE_GLYPH_COUNT;
  const probeGlyphs = isSparse ? [...glyphs, ...regroupBlobs(dark, 1)] : glyphs;
  const rotation = await detectRotation({ recognizer, page, targets }, probeGlyphs);
  const context = { recognizer, page, targets, rotation };
  const readings = await readGlyphs(context, glyphs);
  let samples = selectSamples(readings, targets, page);

  const proposers: ((unexplainedGlyphs: Glyph[]) => Glyph[])[] = [
    () => regroupBlobs(dark, 1),
    () => regroupBlobs(all, 1.3),
    () => regroupBlobs(all, 0.8),
    () => regroupBlobs(dark, 1.7),
    () => regroupBlobs(unframed, 1.2),
    (unexplainedGlyphs) => cutCrowdedRows(unexplainedGlyphs, page.ink, rotation, characterSize),
  ];
  for (const proposeGlyphs of proposers) {
    const supportedSamples = samples.filter((sample) => computeSupport(sample) >= SUFFICIENT_SUPPORT);
    if (!isSparse && targets.every((target) => supportedSamples.some(({ char }) => char === target))) break;

    const clearSamples = samples.filter((sample) => targets.includes(sample.char) && isClearSample(sample));
    const clearGlyphs = clearSamples.map(({ glyph }) => glyph);
    const pinyinGlyphs = readings.filter(({ isPinyin }) => isPinyin).map(({ glyph }) => glyph);
    const isUnexplained = (glyph: Glyph) => hasUnexplainedInk(glyph, [...clearGlyphs, ...pinyinGlyphs]);
    const newGlyphs = proposeGlyphs(glyphs.filter(isUnexplained))
      .filter((glyph) => !readings.some((reading) => isSameGlyph(reading.glyph, glyph)))
      .filter((glyph) => isUnexplained(glyph) || mayBeCompound(glyph, clearGlyphs))
      .slice(0, MAX_GLYPH_COUNT - readings.length);
    readings.push(...(await readGlyphs(context, newGlyphs)));
    samples = selectSamples(readings, targets, page);
  }
  return { page, rotation, samples };
}
