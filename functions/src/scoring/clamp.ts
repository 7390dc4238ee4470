import type { Range } from '../../../src/domain/limits';

export function clamp(value: number, { min, max }: Range): number {
  return Math.min(Math.max(value, min), max);
}
