import type { Reminder } from './entities';
import { LIMITS } from './limits';
import type { EpochMs } from './time';

/** Returns when a task with these `reminders` can be reminded again, or null if it can be at `now`. */
export function getNextReminderTime(
  reminders: readonly Pick<Reminder, 'sentAt'>[],
  now: EpochMs,
): EpochMs | null {
  const nextTime = Math.max(...reminders.map((reminder) => reminder.sentAt)) + LIMITS.reminderIntervalMs;
  return nextTime > now ? nextTime : null;
}
