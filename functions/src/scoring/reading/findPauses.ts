import type { ReadingEvidence } from '../../../../src/domain/entities';
import { listGaps, type Interval } from '../audio/samples';

const MAX_FLUENT_SILENCE_MS = 2000;

/**
 * Returns the silences over 2 s between the first and the last character that was read.
 * A character's own offset also counts as speech, in case `speechIntervals` lacks a quiet syllable.
 */
export function findPauses(
  speechIntervals: readonly Interval[],
  readCharacters: readonly { index: number; timeMs: number }[],
): ReadingEvidence['pauses'] {
  const instants = readCharacters.map(({ timeMs }) => ({ startMs: timeMs, endMs: timeMs }));
  const silences = listGaps([...speechIntervals, ...instants].sort((a, b) => a.startMs - b.startMs));
  return silences.flatMap(({ startMs, endMs }) => {
    const durationMs = endMs - startMs;
    if (durationMs <= MAX_FLUENT_SILENCE_MS) return [];
    const nextCharacter = readCharacters.find(({ timeMs }) => timeMs >= endMs);
    return nextCharacter && nextCharacter !== readCharacters[0]
      ? [{ index: nextCharacter.index, durationMs }]
      : [];
  });
}
