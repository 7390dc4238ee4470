/** What a model heard or saw. The formulas in `domain/scoring` turn evidence into scores. */
export type Evidence = ReadingEvidence | HandwritingEvidence | RetellingEvidence;

/** Every index refers to `getScoredCharacters(text)`. Characters in neither index list are correct. */
export interface ReadingEvidence {
  type: 'read_aloud';
  durationMs: number;
  /** Non-decreasing audio offset of each character. A missing one has the offset where it was due. */
  startOffsetsMs: number[];
  wrongIndexes: number[];
  missingIndexes: number[];
  /** Characters before which an extra syllable was heard. */
  extraIndexes: number[];
  /** Silences over 2 s inside the reading; `index` is the character that follows. */
  pauses: { index: number; durationMs: number }[];
}

/** Fractions, from 0 to 1, of the stored photo's width and height. */
export interface BoundingBox {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface PhotoGeometry {
  /** Pixel size of the stored photo. */
  width: number;
  height: number;
  /** Clockwise degrees that make the writing upright. */
  rotation: 0 | 90 | 180 | 270;
}

export interface CharacterMatch {
  /** Index into the code points of `targetChars`. */
  index: number;
  photoIndex: number;
  box: BoundingBox;
  stroke: number;
  structure: number;
  neatness: number;
}

export interface HandwritingEvidence {
  type: 'handwriting';
  photos: PhotoGeometry[];
  /** At most one per target. A target without a match is illegible. */
  matches: CharacterMatch[];
  looksPrinted: boolean;
}

export interface RetellingEvidence {
  type: 'book_reading';
  durationMs: number;
  /** Integer from 0 to 100. */
  relevance: number;
  heardTerms: string[];
}

/** Why a model gave no score. Such work is not retried and goes to the teacher. */
export type UnscorableReason =
  | 'no-speech'
  | 'text-mismatch'
  | 'low-confidence'
  | 'no-targets-found'
  | 'too-few-key-terms'
  | 'media-unreadable'
  | 'media-too-long'
  | 'model-unavailable';
