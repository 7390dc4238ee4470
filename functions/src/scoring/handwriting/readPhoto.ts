import type { RgbImage } from './decodePhoto';
import { preparePage } from './page';
import { readPage, type PageReading } from './readPage';
import type { Recognizer } from './recognizer';
import { getLongSide } from './rectangle';
import { computeSupport, isClearSample } from './selectSamples';
import { computeSum } from './statistics';

/**
 * Long edges, in pixels. The filters suit characters of about 25 to 130 pixels, so a whole page is read at
 * the first scale and a close-up at a later one.
 */
const WORKING_EDGES = [1280, 600, 280, 130];
const MAX_ENLARGEMENT = 2;
const MAX_CHARACTER_SIZE_PX = 130;
/** Either this many clear characters, or this many clear targets, show that the photo is not a close-up. */
const MIN_CLEAR_COUNT = { characters: 8, targets: 3 };

function isSuitableScale({ samples }: PageReading, targets: readonly string[]): boolean {
  // In a close-up, any level stroke of a larger character reads as a clear 一.
  const clearSamples = samples.filter(
    (sample) =>
      sample.char !== '一' &&
      isClearSample(sample) &&
      getLongSide(sample.glyph.bounds) <= MAX_CHARACTER_SIZE_PX,
  );
  const targetCount = clearSamples.filter(({ char }) => targets.includes(char)).length;
  return clearSamples.length >= MIN_CLEAR_COUNT.characters || targetCount >= MIN_CLEAR_COUNT.targets;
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
    const nextEdge = WORKING_EDGES.find((edge) => edge < longEdge * 0.75);
    if (!nextEdge || isSuitableScale(result, targets)) return result;
    const coarser = await readFromScale(nextEdge);
    return measureEvidence(coarser, targets) > measureEvidence(result, targets) * 1.1 ? coarser : result;
  }

  const maxEdge = Math.max(photo.width, photo.height) * MAX_ENLARGEMENT;
  return readFromScale(Math.min(maxEdge, Math.max(...WORKING_EDGES)));
}
