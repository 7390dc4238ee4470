import { DAY_MS } from './durations';
import type { Task, TaskStatus } from './entities';
import { AppError } from './errors';
import { LIMITS } from './limits';
import { fromShanghaiClock, toDateKey, toShanghaiClock, type DateKey, type EpochMs } from './time';

export type TaskSchedule = Pick<Task, 'startsAt' | 'deadline' | 'endedAt'>;

/** Returns the deadline, or the earlier time at which the teacher ended the task. */
export function getTaskEndTime(schedule: TaskSchedule): EpochMs {
  return Math.min(schedule.deadline, schedule.endedAt ?? Infinity);
}

/**
 * Derives the status at `now`. A phone's clock may be behind the server's, so a task that was ended early,
 * or that started when it was published, is not compared with `now` for that step.
 */
export function getTaskStatus(schedule: TaskSchedule & { createdAt?: EpochMs }, now: EpochMs): TaskStatus {
  if (schedule.endedAt !== null || now >= schedule.deadline) return 'ended';
  return Math.max(now, schedule.createdAt ?? now) < schedule.startsAt ? 'scheduled' : 'active';
}

/** Returns why `deadline` is refused, or null. A `startsAt` in the past counts as `now`. */
export function validateDeadline(startsAt: EpochMs, deadline: EpochMs, now: EpochMs): AppError | null {
  if (deadline <= Math.max(startsAt, now) + LIMITS.minTaskDurationMs)
    return new AppError('deadline-too-soon');
  if (deadline > now + LIMITS.maxDeadlineAheadMs) return new AppError('deadline-too-far');
  return null;
}

/** Returns every date from the task's start to its end, inclusive. */
export function listTaskDates(schedule: TaskSchedule): DateKey[] {
  const firstMidnight = fromShanghaiClock(toDateKey(schedule.startsAt));
  const dateCount = Math.max(1, Math.floor((getTaskEndTime(schedule) - firstMidnight) / DAY_MS) + 1);
  return Array.from({ length: dateCount }, (_, index) => toDateKey(firstMidnight + index * DAY_MS));
}

/**
 * Returns the dates on which a child is expected to read: the task's dates, without the first if it starts
 * after 20:00 and without the last if it ends before 18:00. At least one date remains.
 */
export function listRequiredDates(schedule: TaskSchedule): DateKey[] {
  const dates = listTaskDates(schedule);
  const startsLate = toShanghaiClock(schedule.startsAt).format('HH:mm') > '20:00';
  const endsEarly = toShanghaiClock(getTaskEndTime(schedule)).format('HH:mm') < '18:00';
  const requiredDates = dates.slice(startsLate ? 1 : 0, endsEarly ? -1 : undefined);
  return requiredDates.length > 0 ? requiredDates : dates.slice(0, 1);
}
