import { AppError, type ErrorCode } from '../../../src/domain/errors';

export type Outcome = 'ok' | ErrorCode;

/** Resolves to "ok" or to the code of the refusal. Any other error is rethrown. */
export async function getOutcome(call: Promise<unknown>): Promise<Outcome> {
  try {
    await call;
    return 'ok';
  } catch (error) {
    if (error instanceof AppError) return error.code;
    throw error;
  }
}

export async function countOutcomes(calls: Promise<unknown>[]): Promise<Partial<Record<Outcome, number>>> {
  const counts: Partial<Record<Outcome, number>> = {};
  for (const outcome of await Promise.all(calls.map(getOutcome)))
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  return counts;
}

export function mapRange<T>(count: number, createElement: (index: number) => T): T[] {
  return Array.from({ length: count }, (_, index) => createElement(index));
}
