import type {
  BoundingBox,
  CharacterMatch,
  HandwritingEvidence,
  HandwritingSubScores,
  PhotoGeometry,
} from '../../../../src/domain/entities';
import { computeHandwritingScore } from '../../../../src/domain/scoring/formulas';
import type { Analysis, HandwritingRequest } from '../../ports/Scorer';
import { decodePhoto } from './decodePhoto';
import { readPhoto } from './readPhoto';
import { getModelDirectory, loadRecognizer, type Recognizer } from './recognizer';
import { scoreSamples, type ScoredSample } from './scoreSamples';
import { computeMean } from './statistics';

interface LocatedSample extends ScoredSample {
  photoIndex: number;
  box: BoundingBox;
}

let recognizerPromise: Promise<Recognizer> | undefined;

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
  const decodedPhotos = [];
  for (const bytes of request.photos) {
    const photo = await decodePhoto(bytes);
    if (!photo) return { status: 'unscorable', reason: 'media-unreadable' };
    decodedPhotos.push(photo);
  }

  const recognizer = await (recognizerPromise ??= loadRecognizer(getModelDirectory()));
  const targets = [...request.targetChars];
  // The model could never find such a target, and the child would lose marks for correct work.
  if (!targets.every(recognizer.hasCharacter)) return { status: 'unscorable', reason: 'low-confidence' };

  const photos: PhotoGeometry[] = [];
  const samples: LocatedSample[] = [];
  for (const [photoIndex, { width, height, pixels }] of decodedPhotos.entries()) {
    const pageReading = await readPhoto(recognizer, pixels, targets);
    const { page, rotation } = pageReading;
    photos.push({ width, height, rotation });
    for (const sample of scoreSamples(
      pageReading.samples.filter(({ char }) => targets.includes(char)),
      rotation,
    )) {
      samples.push({ ...sample, photoIndex, box: page.mapToPhoto(sample.glyph.bounds) });
    }
  }

  const matches = targets.flatMap((char, index) => {
    const copies = samples.filter((sample) => sample.char === char);
    return copies.length > 0 ? [summarizeCopies(index, copies)] : [];
  });
  if (matches.length === 0) return { status: 'unscorable', reason: 'no-targets-found' };
  return {
    status: 'analyzed',
    model: recognizer.modelName,
    evidence: {
      type: 'handwriting',
      photos,
      matches,
      looksPrinted: computeMean(samples.map((s) => s.fit?.layoutError ?? 3)) < 1.2,
    },
  };
}
