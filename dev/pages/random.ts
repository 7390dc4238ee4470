/** Returns a number from 0 up to, and not including, 1. */
export type Random = () => number;

/** Creates a Mulberry32 generator: the same `seed` always gives the same sequence. */
export function createSeededRandom(seed: number): Random {
  let state = seed;
  return () => {
    state = (state + 0x6d2b79f5) | 0;
    let mixed = Math.imul(state ^ (state >>> 15), state | 1);
    mixed ^= mixed + Math.imul(mixed ^ (mixed >>> 7), mixed | 61);
    return ((mixed ^ (mixed >>> 14)) >>> 0) / 2 ** 32;
  };
}

/** Samples a bell-shaped distribution with mean 0, bounded by three times `deviation`. */
export function sampleNoise(random: Random, deviation: number): number {
  return (random() + random() + random() - 1.5) * 2 * deviation;
}
