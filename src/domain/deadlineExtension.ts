import { AppError } from './errors';
import { getTaskEndTime, validateDeadline, type TaskSchedule } from './taskSchedule';
import type { EpochMs } from './time';

/** Returns why the task cannot be extended to `deadline`, or null. A task ended early counts from `endedAt`. */
export function validateExtension(schedule: TaskSchedule, deadline: EpochMs, now: EpochMs): AppError | null {
  if (deadline <= getTaskEndTime(schedule)) return new AppError('deadline-not-later');
  return validateDeadline(schedule.startsAt, deadline, now);
}
