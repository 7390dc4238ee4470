import type { BookTask, ReadingLogEntry } from './entities';
import { listLoggableDates } from './readingLog';
import { getTaskStatus, listRequiredDates, listTaskDates } from './taskSchedule';
import { fromShanghaiClock, toDateKey, toShanghaiClock, type DateKey, type EpochMs } from './time';

const DAYS_PER_WEEK = 7;

/** `outside` is a date that pads the first or last week, or a past date on which no reading was required. */
export type CalendarDayState = 'met' | 'short' | 'open' | 'missed' | 'upcoming' | 'outside';

export interface CalendarDay {
  date: DateKey;
  state: CalendarDayState;
}

/** Returns the dates for which the task accepts a log at `now`, ascending. */
export function listOpenLogDates(task: BookTask, now: EpochMs): DateKey[] {
  return getTaskStatus(task, now) === 'active' ? listLoggableDates(task, now) : [];
}

/** Returns the whole Monday-to-Sunday weeks that cover the task's dates. */
export function buildReadingCalendar(
  task: BookTask,
  entries: readonly Pick<ReadingLogEntry, 'date' | 'minutes'>[],
  now: EpochMs,
): CalendarDay[][] {
  const taskDates = listTaskDates(task);
  const requiredDates = listRequiredDates(task);
  const loggableDates = listOpenLogDates(task, now);

  function getDayState(date: DateKey): CalendarDayState {
    if (!taskDates.includes(date)) return 'outside';
    const entry = entries.find((candidate) => candidate.date === date);
    if (entry) return entry.minutes >= task.dailyMinutes ? 'met' : 'short';
    if (loggableDates.includes(date)) return 'open';
    if (date > toDateKey(now)) return 'upcoming';
    return requiredDates.includes(date) ? 'missed' : 'outside';
  }

  const startClock = toShanghaiClock(task.startsAt);
  const daysSinceMonday = (startClock.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
  const firstMonday = startClock.subtract(daysSinceMonday, 'day');
  const weekCount = Math.ceil((daysSinceMonday + taskDates.length) / DAYS_PER_WEEK);
  return Array.from({ length: weekCount }, (_week, weekIndex) =>
    Array.from({ length: DAYS_PER_WEEK }, (_day, dayIndex) => {
      const date = toDateKey(fromShanghaiClock(firstMonday.add(weekIndex * DAYS_PER_WEEK + dayIndex, 'day')));
      return { date, state: getDayState(date) };
    }),
  );
}
