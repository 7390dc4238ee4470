import { DAY_MS } from './durations';
import type { BookTask, ReadingLogEntry, Report } from './entities';
import { LIMITS } from './limits';
import { getTaskEndTime, listRequiredDates, listTaskDates, type TaskSchedule } from './taskSchedule';
import { toDateKey, type DateKey, type EpochMs } from './time';

export type LogSummary = NonNullable<Report['logSummary']>;

/** Returns the task's dates that can be logged at `enteredAt`: that date and the two before it, ascending. */
export function listLoggableDates(schedule: TaskSchedule, enteredAt: EpochMs): DateKey[] {
  const firstDate = toDateKey(enteredAt - LIMITS.maxLogBackfillDays * DAY_MS);
  const lastDate = toDateKey(enteredAt);
  return listTaskDates(schedule).filter((date) => date >= firstDate && date <= lastDate);
}

/** Returns `entries` with `entry` added or replacing the entry of its date, sorted by date. */
export function upsertLogEntry<Entry extends { date: DateKey }>(
  entries: readonly Entry[],
  entry: Entry,
): Entry[] {
  return [...entries.filter(({ date }) => date !== entry.date), entry].sort((a, b) =>
    a.date.localeCompare(b.date),
  );
}

/** Counts the days that met `dailyMinutes`. A log on a dropped first or last date counts, up to 100%. */
export function summarizeReadingLog(
  task: TaskSchedule & Pick<BookTask, 'dailyMinutes'>,
  entries: readonly Pick<ReadingLogEntry, 'date' | 'minutes'>[],
): LogSummary {
  const taskDates = new Set(listTaskDates(task));
  const metEntries = entries.filter(
    ({ date, minutes }) => taskDates.has(date) && minutes >= task.dailyMinutes,
  );
  const taskDayCount = listRequiredDates(task).length;
  return {
    metDayCount: Math.min(metEntries.length, taskDayCount),
    taskDayCount,
    finalAt: getTaskEndTime(task),
  };
}
