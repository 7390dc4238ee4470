import type { Student } from '../../src/domain/entities';
import { createSeededRandom, type Random } from '../pages/random';

/** Returns a generator whose sequence depends only on `parts`, so the demo school is the same on every run. */
export function createRandomFor(...parts: string[]): Random {
  const seed = [...parts.join()].reduce((hash, char) => Math.imul(hash, 31) + char.charCodeAt(0), 7);
  return createSeededRandom(seed);
}

/** Returns how much a demo student struggles, from 0 (never errs) to 1. Most students are near 0. */
export function getDifficulty(student: Student): number {
  return createRandomFor(student.name)() ** 2.2;
}
