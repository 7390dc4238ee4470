import { DAY_MS } from './durations';
import { LIMITS } from './limits';
import { listTaskDates, type TaskSchedule } from './taskSchedule';
import { toDateKey, type DateKey, type EpochMs } from './time';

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
