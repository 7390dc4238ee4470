import { SECOND_MS } from './durations';

/** The level that a recorder reports for digital silence, in dBFS. */
export const SILENCE_DB = -160;

/** Low enough that a quiet child passes: the scorer, not the phone, decides whether sound is speech. */
const AUDIBLE_DB = -50;
const LOUD_DB = -10;
const MIN_TAKE_DURATION_MS = SECOND_MS;

/** One finished recording. */
export interface Take {
  /** A temporary file. */
  uri: string;
  durationMs: number;
  /** The highest metered level of the take, in dBFS. */
  peakDb: number;
}

export type TakeDefect = 'too-short' | 'silent';

/** Returns why a take is not worth an attempt, or null. */
export function findTakeDefect({ durationMs, peakDb }: Omit<Take, 'uri'>): TakeDefect | null {
  if (durationMs < MIN_TAKE_DURATION_MS) return 'too-short';
  return peakDb < AUDIBLE_DB ? 'silent' : null;
}

/** Maps `levelDb` to the range 0 (inaudible) to 1 (loud) for the level meter. */
export function normalizeLevel(levelDb: number): number {
  return Math.min(1, Math.max(0, (levelDb - AUDIBLE_DB) / (LOUD_DB - AUDIBLE_DB)));
}
