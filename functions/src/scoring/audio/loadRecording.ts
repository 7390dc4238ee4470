import type { UnscorableReason } from '../../../../src/domain/entities';
import { decodeAudio } from './decodeAudio';
import { detectSpeech } from './detectSpeech';
import type { Interval } from './samples';

export interface Recording {
  samples: Int16Array;
  /** In order; never empty. */
  speechIntervals: Interval[];
}

export type RecordingResult =
  { status: 'loaded'; recording: Recording } | { status: 'unscorable'; reason: UnscorableReason };

/** Decodes `audio` and finds its speech. */
export async function loadRecording(audio: Uint8Array, maxDurationMs: number): Promise<RecordingResult> {
  const decoded = await decodeAudio(audio, maxDurationMs);
  if (decoded.status === 'unscorable') return decoded;
  const speechIntervals = await detectSpeech(decoded.samples);
  if (speechIntervals.length === 0) return { status: 'unscorable', reason: 'no-speech' };
  return { status: 'loaded', recording: { samples: decoded.samples, speechIntervals } };
}
