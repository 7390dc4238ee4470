import type { Student } from '../../src/domain/entities';
import { createSeededRandom, type Random } from '../pages/random';

const DIFFICULTIES_BY_NAME: Record<string, number> = {
  林小满: 0.08,
  周安安: 0.3,
  周乐乐: 0.15,
  丁丁: 0.99,
  石磊: 0.99,
};

/** Does every task, twice, so that a demo login has every kind of report to open. */
export const FEATURED_CHILD_NAME = '周安安';

/** Returns a generator whose sequence depends only on `parts`, so the demo school is the same on every run. */
export function createRandomFor(...parts: string[]): Random {
  const seed = [...parts.join()].reduce((hash, char) => Math.imul(hash, 31) + char.charCodeAt(0), 7);
  return createSeededRandom(seed);
}

/** Returns how much a demo student struggles, from 0 (never errs) to 1. Most students are near 0. */
export function getDifficulty(student: Student): number {
  return DIFFICULTIES_BY_NAME[student.name] ?? createRandomFor(student.name)() ** 2.2;
}
