import { isInRange } from '../../../../src/domain/limits';
import { clipGlyph, clusterGlyphs, type Glyph } from './glyphs';
import type { GrayImage } from './grayImage';
import { computeMean } from './statistics';

/** Multiples of the page's character size. */
const MAX_RUN_GAP = 0.2;
const MIN_RUN_LENGTH = 1.1;
const MIN_CUT_SPACING = 0.15;
const WINDOW_LENGTH = { min: 0.35, max: 1.3 };
/** A cut crosses at most this fraction of the run's mean ink per line. */
const MAX_CUT_INK = 0.6;
const MAX_WINDOW_COUNT = 70;

/** The sides of a rectangle along a row of writing and across it, by the row's direction on the page. */
const ROW_AXES = {
  horizontal: { start: 'left', end: 'right', near: 'top', far: 'bottom' },
  vertical: { start: 'top', end: 'bottom', near: 'left', far: 'right' },
} as const;

type RowAxis = (typeof ROW_AXES)[keyof typeof ROW_AXES];

/** Joins the glyphs that nearly touch along a row. */
function findRuns(glyphs: Glyph[], { start, end, near, far }: RowAxis, characterSize: number): Glyph[] {
  const runs = clusterGlyphs(glyphs, ({ bounds: a }, { bounds: b }) => {
    const gap = Math.max(a[start] - b[end], b[start] - a[end]);
    const sharedHeight = Math.min(a[far], b[far]) - Math.max(a[near], b[near]);
    const isSameRow = sharedHeight > Math.min(a[far] - a[near], b[far] - b[near]) / 2;
    return isSameRow && gap < characterSize * MAX_RUN_GAP ? gap : Infinity;
  });
  return runs.filter(({ bounds }) => bounds[end] - bounds[start] > characterSize * MIN_RUN_LENGTH);
}

/** Returns the page coordinates of the run's two ends and of the positions where little ink crosses it. */
function findCuts(
  { blobs, bounds }: Glyph,
  ink: GrayImage,
  { start, end }: RowAxis,
  spacing: number,
): number[] {
  const profile = new Array<number>(bounds[end] - bounds[start]).fill(0);
  for (const pixel of blobs.flatMap((blob) => blob.pixels)) {
    const position = start === 'left' ? pixel % ink.width : Math.floor(pixel / ink.width);
    profile[position - bounds[start]]! += ink.data[pixel]!;
  }
  const maxInk = computeMean(profile) * MAX_CUT_INK;
  const offsets = [0, profile.length];
  for (const [offset, inkAmount] of [...profile.entries()].sort((a, b) => a[1] - b[1])) {
    if (inkAmount <= maxInk && offsets.every((other) => Math.abs(other - offset) >= spacing))
      offsets.push(offset);
  }
  return offsets.map((offset) => bounds[start] + offset);
}

/** Proposes every character-sized stretch of crowded writing, where the gaps do not show the boundaries. */
export function cutCrowdedRows(
  glyphs: Glyph[],
  ink: GrayImage,
  rotation: number,
  characterSize: number,
): Glyph[] {
  const axis = rotation % 180 === 0 ? ROW_AXES.horizontal : ROW_AXES.vertical;
  const windows = findRuns(glyphs, axis, characterSize).flatMap((run) => {
    const cuts = findCuts(run, ink, axis, characterSize * MIN_CUT_SPACING);
    return cuts.flatMap((start) =>
      cuts
        .filter((end) => isInRange((end - start) / characterSize, WINDOW_LENGTH))
        .map((end) => ({ run, bounds: { ...run.bounds, [axis.start]: start, [axis.end]: end } })),
    );
  });
  return windows.slice(0, MAX_WINDOW_COUNT).flatMap(({ run, bounds }) => clipGlyph(run, bounds, ink) ?? []);
}
