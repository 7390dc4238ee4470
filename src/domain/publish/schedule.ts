import { DAY_MS, HOUR_MS } from '../durations';
import { validateDeadline } from '../taskSchedule';
import { fromShanghaiClock, toDateKey, toShanghaiClock, type EpochMs } from '../time';
import type { Draft } from './draft';

const DEADLINE_HOUR = 21;
const SCHEDULED_START_HOUR = 16;
const MIN_DEFAULT_DURATION_MS = 2 * HOUR_MS;

export interface DeadlineShortcut {
  name: 'tonight' | 'tomorrow' | 'sunday' | 'nextSunday' | 'twoWeeks' | 'fourWeeks';
  deadline: EpochMs;
}

function getTimeOnDate(time: EpochMs, hour: number): EpochMs {
  return fromShanghaiClock(toDateKey(time)) + hour * HOUR_MS;
}

function getNextTimeAtHour(earliestTime: EpochMs, hour: number): EpochMs {
  const time = getTimeOnDate(earliestTime, hour);
  return time >= earliestTime ? time : time + DAY_MS;
}

/** Returns the next 16:00, when the school day ends, at least an hour away. */
export function getDefaultScheduledStart(now: EpochMs): EpochMs {
  return getNextTimeAtHour(now + HOUR_MS, SCHEDULED_START_HOUR);
}

/** Returns the chosen deadline, or the next 21:00 at least two hours after the start. */
export function getDeadline(draft: Draft, now: EpochMs): EpochMs {
  return (
    draft.deadline ?? getNextTimeAtHour((draft.startsAt ?? now) + MIN_DEFAULT_DURATION_MS, DEADLINE_HOUR)
  );
}

/** Returns the shortcuts that are valid deadlines for `draft`. Each is at 21:00 on a different date. */
export function listDeadlineShortcuts(draft: Draft, now: EpochMs): DeadlineShortcut[] {
  const createShortcut = (name: DeadlineShortcut['name'], dayCount: number) => ({
    name,
    deadline: getTimeOnDate(now + dayCount * DAY_MS, DEADLINE_HOUR),
  });
  const daysUntilSunday = (7 - toShanghaiClock(now).day()) % 7;
  const shortcuts = [
    createShortcut('tonight', 0),
    createShortcut('tomorrow', 1),
    daysUntilSunday > 1
      ? createShortcut('sunday', daysUntilSunday)
      : createShortcut('nextSunday', daysUntilSunday + 7),
  ];
  if (draft.type === 'book_reading')
    shortcuts.push(createShortcut('twoWeeks', 14), createShortcut('fourWeeks', 28));
  return shortcuts.filter(({ deadline }) => validateDeadline(draft.startsAt ?? now, deadline, now) === null);
}
