import type {
  BoundingBox,
  CharacterMatch,
  HandwritingEvidence,
  HandwritingSubScores,
  PhotoGeometry,
} from '../../../../src/domain/entities';
import { computeHandwritingScore } from '../../../../src/domain/scoring/formulas';
import type { Analysis, HandwritingRequest } from '../../ports/Scorer';
import { memoizeAsync } from '../memoize';
import { cropToPage } from './cropToPage';
import { decodePhoto, type DecodedPhoto } from './decodePhoto';
import { isPrintedPage } from './printDetection';
import { readPhoto } from './readPhoto';
import { getModelDirectory, loadRecognizer, type Recognizer } from './recognizer';
import { scoreSamples, type ScoredSample } from './scoreSamples';
import { isClearSample } from './selectSamples';
import { computeMean } from './statistics';
import { findUnscorableReason, type SeenCharacter } from './unscorableReason';

interface LocatedSample extends ScoredSample {
  photoIndex: number;
  box: BoundingBox;
}

interface PhotoResult {
  geometry: PhotoGeometry;
  seenCharacters: SeenCharacter[];
  /** Every copy of a target. */
  copies: LocatedSample[];
}

const getRecognizer = memoizeAsync(() => loadRecognizer(getModelDirectory()));

async function analyzePhoto(
  recognizer: Recognizer,
  { width, height, pixels }: DecodedPhoto,
  photoIndex: number,
  targets: readonly string[],
): Promise<PhotoResult> {
  const cropped = await cropToPage(pixels);
  const { page, rotation, samples } = await readPhoto(recognizer, cropped.pixels, targets);
  const copies = scoreSamples(
    samples.filter(({ char }) => targets.includes(char)),
    rotation,
  );
  return {
    geometry: { width, height, rotation },
    seenCharacters: samples.map((sample) => ({ char: sample.char, isClear: isClearSample(sample) })),
    copies: copies.map((copy) => ({
      ...copy,
      photoIndex,
      box: cropped.mapToPhoto(page.mapToPhoto(copy.glyph.bounds)),
    })),
  };
}

/** A target's scores are the means over its copies, and its box is the copy that is closest to them. */
function summarizeCopies(index: number, copies: readonly LocatedSample[]): CharacterMatch {
  const averageScore = (key: keyof HandwritingSubScores) =>
    Math.round(computeMean(copies.map((copy) => copy.scores[key])));
  const scores = {
    stroke: averageScore('stroke'),
    structure: averageScore('structure'),
    neatness: averageScore('neatness'),
  };
  const getDistance = (copy: LocatedSample) =>
    (1 + Math.abs(computeHandwritingScore(copy.scores) - computeHandwritingScore(scores))) /
    copy.confidence ** 2;
  const { photoIndex, box } = copies.reduce((a, b) => (getDistance(b) < getDistance(a) ? b : a));
  return { index, photoIndex, box, ...scores };
}

/** Finds each target character in the photos and measures how it is written. */
export async function analyzeHandwriting(
  request: HandwritingRequest,
): Promise<Analysis<HandwritingEvidence>> {
  const decodedPhotos: DecodedPhoto[] = [];
  for (const bytes of request.photos) {
    const photo = await decodePhoto(bytes);
    if (!photo) return { status: 'unscorable', reason: 'media-unreadable' };
    decodedPhotos.push(photo);
  }

  const recognizer = await getRecognizer();
  const targets = [...request.targetChars];
  // The model could never find such a target, and the child would lose marks for correct work.
  if (!targets.every(recognizer.hasCharacter)) return { status: 'unscorable', reason: 'low-confidence' };

  const results: PhotoResult[] = [];
  for (const [photoIndex, photo] of decodedPhotos.entries()) {
    results.push(await analyzePhoto(recognizer, photo, photoIndex, targets));
  }
  const reason = findUnscorableReason(
    results.flatMap((result) => result.seenCharacters),
    targets,
  );
  if (reason) return { status: 'unscorable', reason };

  const matches = targets.flatMap((char, index) => {
    const copies = results.flatMap((result) => result.copies.filter((copy) => copy.char === char));
    return copies.length > 0 ? [summarizeCopies(index, copies)] : [];
  });
  const evidence: HandwritingEvidence = {
    type: 'handwriting',
    photos: results.map((result) => result.geometry),
    matches,
    looksPrinted: results.some((result) => isPrintedPage(result.copies)),
  };
  return { status: 'analyzed', model: recognizer.modelName, evidence };
}
