import type { Assignment } from '../../src/domain/assignments';
import type { Take } from '../../src/domain/takes';
import { buildReadAloudTask, buildStudent } from '../builders';
import type { QueueModules } from './queuePhone';

export const ASSIGNMENT: Assignment = { task: buildReadAloudTask(), student: buildStudent('ming') };

export function buildTake(uri: string, overrides: Partial<Take> = {}): Take {
  return { uri, durationMs: 8000, peakDb: -20, ...overrides };
}

/** Runs all pending promise callbacks without advancing the fake clock. */
export function flushPromises(): Promise<void> {
  return jest.advanceTimersByTimeAsync(0);
}

/** Queues every draft and lets the resulting sync run as far as it can. */
export async function submitDrafts(app: QueueModules): Promise<void> {
  const records = await app.listRecords();
  await Promise.all(records.filter(({ state }) => state === 'draft').map(app.enqueueRecord));
  await flushPromises();
}

export async function submitTake(app: QueueModules, uri = 'take', assignment = ASSIGNMENT): Promise<void> {
  await app.saveTake(assignment, buildTake(uri));
  await submitDrafts(app);
}

/** Resolves after `delayMs` on the fake clock. */
export function createDelay(delayMs: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, delayMs));
}
