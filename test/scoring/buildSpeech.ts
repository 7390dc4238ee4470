import type { Observation } from '../../functions/src/scoring/speech/observation';
import type { RecognizedSpeech } from '../../functions/src/scoring/speech/recognizeSpeech';
import { listSyllables } from '../../functions/src/scoring/speech/syllableInventory';

const SYLLABLE_MS = 400;
/** The one common syllable that the test inventory lacks. */
const UNKNOWN_SYLLABLE = 'weng';
const IDEOGRAPHS = Array.from({ length: 0xa000 - 0x4e00 }, (_, index) =>
  String.fromCodePoint(0x4e00 + index),
);
const syllables = [...new Set(IDEOGRAPHS.flatMap(listSyllables))].filter(
  (syllable) => syllable !== UNKNOWN_SYLLABLE,
);

/**
 * Returns what a model would report for `transcript`: space-separated toneless syllables, each heard with
 * `probability`. A number in `transcript` is a silence of that many milliseconds.
 */
export function buildSpeech(
  transcript: string,
  { probability = 0.9, signalToNoiseDb = 40 } = {},
): RecognizedSpeech {
  const observations: Observation[] = [];
  let durationMs = 0;
  for (const word of transcript.split(' ')) {
    if (!Number(word)) {
      if (!syllables.includes(word)) throw new Error(`Syllable "${word}" is not in the test inventory`);
      const probabilities = Float32Array.from(syllables, (syllable) => (syllable === word ? probability : 0));
      observations.push({ timeMs: durationMs + SYLLABLE_MS / 2, strength: 1, probabilities });
    }
    durationMs += Number(word) || SYLLABLE_MS;
  }
  return {
    durationMs,
    speechIntervals: observations.map(({ timeMs }) => ({
      startMs: timeMs - SYLLABLE_MS / 2,
      endMs: timeMs + SYLLABLE_MS / 2,
    })),
    signalToNoiseDb,
    observations,
    passCount: 5,
    inventory: { syllables, idsByToken: [], relativePriors: syllables.map(() => 1) },
  };
}
