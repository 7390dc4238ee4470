import { MINUTE_MS } from './durations';
import { getNextReminderTime } from './reminders';

test('a task without reminders can be reminded at once', () => {
  expect(getNextReminderTime([], 0)).toBeNull();
});

test('the wait counts from the latest reminder', () => {
  expect(getNextReminderTime([{ sentAt: 40 * MINUTE_MS }, { sentAt: 0 }], 45 * MINUTE_MS)).toBe(
    70 * MINUTE_MS,
  );
});

test('the wait ends after exactly 30 minutes', () => {
  expect(getNextReminderTime([{ sentAt: 0 }], 30 * MINUTE_MS)).toBeNull();
});
