import type { Evidence, KeyTerms, UnscorableReason } from '../../../src/domain/entities';

export interface ReadingRequest {
  type: 'read_aloud';
  audio: Uint8Array;
  text: string;
  /** See `ReadAloudTask.pinyin`. */
  pinyin: string[];
}

export interface HandwritingRequest {
  type: 'handwriting';
  photos: Uint8Array[];
  targetChars: string;
}

export interface RetellingRequest {
  type: 'book_reading';
  audio: Uint8Array;
  keyTerms: KeyTerms;
}

export type ScoringRequest = ReadingRequest | HandwritingRequest | RetellingRequest;

/** `model` is the name that the report shows. */
export type Analysis<E extends Evidence = Evidence> =
  { status: 'analyzed'; model: string; evidence: E } | { status: 'unscorable'; reason: UnscorableReason };

/** The scoring interface. It reports what was heard or seen; `domain/scoring` computes the scores. */
export interface Scorer {
  /** Rejects on a transient fault, which is retried. Aborting `signal` stops the work and rejects. */
  analyze(request: ScoringRequest, signal: AbortSignal): Promise<Analysis>;
}
