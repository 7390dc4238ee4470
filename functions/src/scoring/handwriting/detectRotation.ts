import type { PhotoGeometry } from '../../../../src/domain/entities';
import { isThinGlyph, type Glyph } from './glyphs';
import { createSamples, recognizeGlyphs, type ReadingContext } from './readings';
import { getLongSide, getShortSide } from './rectangle';
import { computeSupport } from './selectSamples';

type Rotation = PhotoGeometry['rotation'];

const ROTATIONS: Rotation[] = [0, 180, 90, 270];
const BATCH_SIZE = 7;
const MAX_GLYPH_COUNT = 14;
const MIN_PROBABILITY = 0.2;
/** A turned character often reads as some other character, so one that is not a target counts less. */
const NON_TARGET_WEIGHT = 0.3;
/** An upright photo starts this far ahead, which settles a page of symmetric characters such as 田. */
const UPRIGHT_PRIOR = 1;
const DECISIVE_LEAD = 3;

function computeCharacterLikeness({ bounds, pixelCount }: Glyph): number {
  return (pixelCount * getShortSide(bounds)) / getLongSide(bounds) ** 2;
}

/**
 * Returns the clockwise turn at which a few glyphs best fit the model forms of what they read as. Reading
 * alone cannot tell: the recognizer was also trained on vertical text, and reads characters on their side.
 */
export async function detectRotation(
  context: Omit<ReadingContext, 'rotation'>,
  glyphs: readonly Glyph[],
): Promise<Rotation> {
  const probeGlyphs = glyphs
    .filter((glyph) => !isThinGlyph(glyph))
    .sort((a, b) => computeCharacterLikeness(b) - computeCharacterLikeness(a))
    .slice(0, MAX_GLYPH_COUNT);
  const votes: Record<Rotation, number> = { 0: UPRIGHT_PRIOR, 90: 0, 180: 0, 270: 0 };
  const findLeader = () => ROTATIONS.reduce((a, b) => (votes[b] > votes[a] ? b : a));

  function addVotes(glyph: Glyph, probabilities: Iterable<[string, number]>): void {
    const likelyCharacters = [...probabilities].filter(([, probability]) => probability >= MIN_PROBABILITY);
    for (const rotation of ROTATIONS) {
      for (const sample of createSamples({ ...context, rotation }, glyph, likelyCharacters)) {
        const weight = context.targets.includes(sample.char) ? 1 : NON_TARGET_WEIGHT;
        votes[rotation] += weight * sample.confidence * Math.max(0, computeSupport(sample));
      }
    }
  }

  for (let start = 0; start < probeGlyphs.length; start += BATCH_SIZE) {
    const batch = probeGlyphs.slice(start, start + BATCH_SIZE);
    for (const rotation of ROTATIONS) {
      const recognitions = await recognizeGlyphs({ ...context, rotation }, batch);
      batch.forEach((glyph, index) => addVotes(glyph, recognitions[index]?.probabilities ?? []));
      const leader = findLeader();
      if (ROTATIONS.every((other) => other === leader || votes[leader] - votes[other] >= DECISIVE_LEAD))
        return leader;
    }
  }
  return findLeader();
}
