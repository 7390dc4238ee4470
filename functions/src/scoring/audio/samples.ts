/** All audio is analysed as 16-bit mono PCM at this rate. */
export const SAMPLE_RATE = 16_000;
export const SAMPLES_PER_MS = SAMPLE_RATE / 1000;
export const FULL_SCALE = 32_768;

export interface Interval {
  startMs: number;
  endMs: number;
}

export function getDurationMs(samples: Int16Array): number {
  return Math.round(samples.length / SAMPLES_PER_MS);
}

export function sliceSamples(samples: Int16Array, { startMs, endMs }: Interval): Int16Array {
  return samples.subarray(startMs * SAMPLES_PER_MS, endMs * SAMPLES_PER_MS);
}

/** Returns the intervals between consecutive `intervals`, which must be sorted by `startMs`. */
export function listGaps(intervals: readonly Interval[]): Interval[] {
  const gaps: Interval[] = [];
  let coveredUntilMs = intervals[0]?.endMs ?? 0;
  for (const { startMs, endMs } of intervals) {
    if (startMs > coveredUntilMs) gaps.push({ startMs: coveredUntilMs, endMs: startMs });
    coveredUntilMs = Math.max(coveredUntilMs, endMs);
  }
  return gaps;
}
