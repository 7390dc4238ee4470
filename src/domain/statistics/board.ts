import { ACTIVITY_HEARTBEAT_MS, type Activity, type TaskProgress } from '../entities';
import type { EpochMs } from '../time';
import { getAttemptState, type StudentWork } from './studentWork';

/** In order of progress through a task. */
export const BOARD_STATES = [
  'notOpened',
  'opened',
  'practising',
  'uploading',
  'scoring',
  'scored',
  'needsTeacher',
] as const;
export type BoardState = (typeof BOARD_STATES)[number];

/** Tolerates one lost heartbeat. */
export const ACTIVITY_TIMEOUT_MS = 2.5 * ACTIVITY_HEARTBEAT_MS;

/** A student with a submission is always `scoring`, `scored` or `needsTeacher`, by the latest attempt. */
export function getBoardState(work: StudentWork, now: EpochMs): BoardState {
  if (work.latestAttempt) {
    const state = getAttemptState(work.latestAttempt);
    return state === 'delayed' ? 'scoring' : state;
  }
  const activity = getCurrentActivity(work.progress, now);
  if (activity !== 'idle') return activity;
  return hasOpenedTask(work) ? 'opened' : 'notOpened';
}

/** A reminder also creates the progress document, so its existence is not enough. */
export function hasOpenedTask({ progress, readingLog }: StudentWork): boolean {
  return progress?.openedAt !== undefined || progress?.activityAt !== undefined || readingLog !== null;
}

function getCurrentActivity(progress: TaskProgress | null, now: EpochMs): Activity {
  if (progress?.activity === undefined || progress.activityAt === undefined) return 'idle';
  return now - progress.activityAt < ACTIVITY_TIMEOUT_MS ? progress.activity : 'idle';
}
