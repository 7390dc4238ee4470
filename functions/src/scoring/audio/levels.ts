import { SAMPLES_PER_MS } from './samples';

const WINDOW_SIZE = 50 * SAMPLES_PER_MS;

export function computeRms(samples: Int16Array): number {
  let sum = 0;
  for (let index = 0; index < samples.length; index++) sum += samples[index]! * samples[index]!;
  return Math.sqrt(sum / samples.length);
}

/** Returns the 90th over the 15th percentile of the short-time level, in decibels. */
export function estimateSignalToNoiseDb(samples: Int16Array): number {
  const levels = Float64Array.from({ length: Math.ceil(samples.length / WINDOW_SIZE) }, (_, index) =>
    computeRms(samples.subarray(index * WINDOW_SIZE, (index + 1) * WINDOW_SIZE)),
  ).sort();
  const getPercentile = (fraction: number) => Math.max(1, levels[Math.floor(fraction * levels.length)] ?? 0);
  return 20 * Math.log10(getPercentile(0.9) / getPercentile(0.15));
}
