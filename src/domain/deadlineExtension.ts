import { DAY_MS } from './durations';
import { AppError } from './errors';
import { getTaskEndTime, validateDeadline, type TaskSchedule } from './taskSchedule';
import type { EpochMs } from './time';

const SHORTCUT_DAY_COUNTS = [1, 2, 7];

/** Returns why the task cannot be extended to `deadline`, or null. A task ended early counts from `endedAt`. */
export function validateExtension(schedule: TaskSchedule, deadline: EpochMs, now: EpochMs): AppError | null {
  if (deadline <= getTaskEndTime(schedule)) return new AppError('deadline-not-later');
  return validateDeadline(schedule.startsAt, deadline, now);
}

/**
 * Returns valid extensions at the deadline's time of day, counted from the later of the deadline and `now`.
 * For a task ended early, the first is its original deadline.
 */
export function listExtensionShortcuts(schedule: TaskSchedule, now: EpochMs): EpochMs[] {
  const { deadline } = schedule;
  const elapsedDayCount = Math.max(0, Math.floor((now - deadline) / DAY_MS));
  const laterDeadlines = SHORTCUT_DAY_COUNTS.map(
    (dayCount) => deadline + (elapsedDayCount + dayCount) * DAY_MS,
  );
  return [deadline, ...laterDeadlines].filter((time) => validateExtension(schedule, time, now) === null);
}
