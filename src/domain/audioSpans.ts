import type { ReadingEvidence } from './entities';

/** The model reports a character slightly after its sound begins. */
const LEAD_IN_MS = 250;
/** A longer gap between two characters is a pause. */
const MAX_CHARACTER_DURATION_MS = 900;
const CONTEXT_CHARACTER_COUNT = 1;

export interface AudioSpan {
  startMs: number;
  endMs: number;
}

type Timing = Pick<ReadingEvidence, 'startOffsetsMs' | 'durationMs'>;

/** Returns the audio of the characters from `firstIndex` to `lastIndex`, inclusive. */
export function getRangeSpan(timing: Timing, firstIndex: number, lastIndex: number): AudioSpan {
  const { startOffsetsMs, durationMs } = timing;
  const firstOffsetMs = startOffsetsMs[firstIndex] ?? 0;
  const lastOffsetMs = startOffsetsMs[lastIndex] ?? durationMs;
  const nextOffsetMs = startOffsetsMs.find((offsetMs) => offsetMs > lastOffsetMs) ?? durationMs;
  return {
    startMs: Math.max(0, firstOffsetMs - LEAD_IN_MS),
    endMs: Math.min(nextOffsetMs, lastOffsetMs + MAX_CHARACTER_DURATION_MS),
  };
}

/** Returns the audio of the character at `index` with its neighbours: one syllable alone is hard to judge. */
export function getCharacterSpan(timing: Timing, index: number): AudioSpan {
  const lastIndex = Math.min(timing.startOffsetsMs.length - 1, index + CONTEXT_CHARACTER_COUNT);
  return getRangeSpan(timing, Math.max(0, index - CONTEXT_CHARACTER_COUNT), lastIndex);
}

/** Returns the index of the character being spoken at `positionMs`, or null during a silence. */
export function findSpokenIndex(
  evidence: Pick<ReadingEvidence, 'startOffsetsMs' | 'missingIndexes'>,
  positionMs: number,
): number | null {
  const missingIndexes = new Set(evidence.missingIndexes);
  const spokenIndex = evidence.startOffsetsMs.findLastIndex(
    (offsetMs, index) =>
      offsetMs <= positionMs &&
      positionMs - offsetMs <= MAX_CHARACTER_DURATION_MS &&
      !missingIndexes.has(index),
  );
  return spokenIndex < 0 ? null : spokenIndex;
}
