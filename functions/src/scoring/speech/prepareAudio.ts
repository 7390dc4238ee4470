import { computeRms } from '../audio/levels';
import type { Recording } from '../audio/loadRecording';
import { getDurationMs, listGaps, SAMPLES_PER_MS, sliceSamples, type Interval } from '../audio/samples';

const MAX_SEGMENT_MS = 20_000;
const EXCERPT_PADDING_MS = 100;

/** In 16-bit sample units. The model's features are not normalised per recording, so the level matters. */
const TARGET_RMS = 2500;
const MAX_GAIN = 100;
/** Noise suppression on a phone outputs digital silence, which the model never heard in training. */
const DITHER_AMPLITUDE = 10;

/** Splits at the longest pauses. Covers the whole recording, since speech detection can miss a quiet syllable. */
export function splitAtPauses({ samples, speechIntervals }: Recording): Interval[] {
  const durationMs = getDurationMs(samples);
  const cutPointsMs = listGaps(speechIntervals)
    .sort((a, b) => b.endMs - b.startMs - (a.endMs - a.startMs))
    .map(({ startMs, endMs }) => (startMs + endMs) / 2);
  const segments: Interval[] = [];
  let startMs = 0;
  while (durationMs - startMs > MAX_SEGMENT_MS) {
    const latestEndMs = startMs + MAX_SEGMENT_MS;
    const endMs =
      cutPointsMs.find((ms) => ms > latestEndMs - MAX_SEGMENT_MS / 2 && ms <= latestEndMs) ?? latestEndMs;
    segments.push({ startMs, endMs });
    startMs = endMs;
  }
  return [...segments, { startMs, endMs: durationMs }];
}

/** Returns up to `maxDurationMs` of speech without its pauses. It is from the middle, as a parent may speak first. */
export function extractExcerpt({ samples, speechIntervals }: Recording, maxDurationMs: number): Int16Array {
  const speech = new Int16Array(samples.length);
  let length = 0;
  let endMs = 0;
  for (const interval of speechIntervals) {
    const startMs = Math.max(endMs, interval.startMs - EXCERPT_PADDING_MS);
    endMs = interval.endMs + EXCERPT_PADDING_MS;
    const intervalSamples = sliceSamples(samples, { startMs, endMs });
    speech.set(intervalSamples, length);
    length += intervalSamples.length;
  }
  const margin = Math.max(0, length - maxDurationMs * SAMPLES_PER_MS) / 2;
  return speech.slice(margin, length - margin);
}

/** Returns the factor that brings `speech` to the level that the model hears best. */
export function computeGain(speech: Int16Array): number {
  return Math.min(TARGET_RMS / computeRms(speech), MAX_GAIN);
}

/** Applies `gain` and dither. The dither has a fixed seed, so a recording always gets the same score. */
export function normalizeSamples(samples: Int16Array, gain: number): Float32Array {
  const output = new Float32Array(samples.length);
  const ditherScale = DITHER_AMPLITUDE / 2 ** 31;
  let randomInt32 = 1;
  for (let index = 0; index < samples.length; index++) {
    // A linear congruential generator.
    randomInt32 = (Math.imul(randomInt32, 1_664_525) + 1_013_904_223) | 0;
    output[index] = samples[index]! * gain + randomInt32 * ditherScale;
  }
  return output;
}
