import type { Submission, Task } from './entities';
import type { ErrorCode } from './errors';
import { LIMITS } from './limits';
import { getTaskStatus } from './taskSchedule';
import type { EpochMs } from './time';

/** The state of work that exists only on the phone. */
export type LocalWorkStatus =
  { kind: 'draft' | 'saved' | 'uploading' } | { kind: 'refused'; code: ErrorCode };

export type WorkStatus =
  | LocalWorkStatus
  | { kind: 'todo' | 'missed' | 'scoring' | 'delayed' | 'needsTeacher' | 'provisional' | 'scored' };

export interface LocalWork {
  state: 'draft' | 'queued' | 'refused';
  refusalCode: ErrorCode | null;
  /** Absent for a daily log. */
  taskRevision?: number;
}

/** Omit `currentRevision` when the task cannot be read. */
export function getLocalWorkStatus(
  work: LocalWork,
  isSending: boolean,
  currentRevision = 0,
): LocalWorkStatus {
  if (work.state === 'refused') return { kind: 'refused', code: work.refusalCode ?? 'unknown' };
  if (work.state === 'queued') return { kind: isSending ? 'uploading' : 'saved' };
  const isOutdated = work.taskRevision !== undefined && work.taskRevision < currentRevision;
  return isOutdated ? { kind: 'refused', code: 'task-revised' } : { kind: 'draft' };
}

/** `latest` is the last attempt. It is undefined between the server's acknowledgement and its snapshot. */
export function getServerWorkStatus(
  latest: Pick<Submission, 'state' | 'needsTeacher'> | undefined,
  attemptCount: number,
  isTaskEnded: boolean,
): WorkStatus {
  if (attemptCount === 0) return { kind: isTaskEnded ? 'missed' : 'todo' };
  if (!latest) return { kind: 'scoring' };
  if (latest.state === 'failed') return { kind: latest.needsTeacher ? 'needsTeacher' : 'delayed' };
  return { kind: latest.state };
}

export type SubmitBlocker = Extract<ErrorCode, 'task-not-started' | 'task-ended' | 'attempts-exhausted'>;

/** Returns why no further attempt can be made, or null. */
export function findSubmitBlocker(task: Task, attemptCount: number, now: EpochMs): SubmitBlocker | null {
  const status = getTaskStatus(task, now);
  if (status !== 'active') return status === 'ended' ? 'task-ended' : 'task-not-started';
  return attemptCount >= LIMITS.maxAttempts ? 'attempts-exhausted' : null;
}
