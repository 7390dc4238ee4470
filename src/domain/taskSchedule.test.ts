import { DAY_MS, MINUTE_MS } from './durations';
import { getTaskStatus, listRequiredDates, validateDeadline } from './taskSchedule';

const NOW = Date.parse('2027-03-01T16:00+08:00');

describe('validateDeadline', () => {
  it.each([
    ['5 minutes', 5 * MINUTE_MS, 'deadline-too-soon'],
    ['exactly 10 minutes', 10 * MINUTE_MS, 'deadline-too-soon'],
    ['over 60 days', 60 * DAY_MS + 1, 'deadline-too-far'],
  ])('rejects a deadline %s after the start', (_description, durationMs, expectedCode) => {
    expect(validateDeadline(NOW, NOW + durationMs, NOW)?.code).toBe(expectedCode);
  });

  it.each([
    ['just over 10 minutes', 10 * MINUTE_MS + 1],
    ['exactly 60 days', 60 * DAY_MS],
  ])('accepts a deadline %s after the start', (_description, durationMs) => {
    expect(validateDeadline(NOW, NOW + durationMs, NOW)).toBeNull();
  });

  it('measures the 10 minutes from now when the start has passed', () => {
    expect(validateDeadline(NOW - DAY_MS, NOW + 5 * MINUTE_MS, NOW)?.code).toBe('deadline-too-soon');
  });

  it('measures the 60 days from now, not from a later start', () => {
    expect(validateDeadline(NOW + 30 * DAY_MS, NOW + 61 * DAY_MS, NOW)?.code).toBe('deadline-too-far');
  });
});

describe('getTaskStatus', () => {
  const schedule = { startsAt: NOW, deadline: NOW + DAY_MS, endedAt: null };

  it.each([
    ['scheduled', 'before the start', NOW - 1],
    ['active', 'at the start', NOW],
    ['ended', 'at the deadline', NOW + DAY_MS],
  ])('is %s %s', (expectedStatus, _description, time) => {
    expect(getTaskStatus(schedule, time)).toBe(expectedStatus);
  });

  it('is ended after an early end, even on a clock that is behind', () => {
    expect(getTaskStatus({ ...schedule, endedAt: NOW + MINUTE_MS }, NOW)).toBe('ended');
  });
});

describe('listRequiredDates', () => {
  it.each([
    ['2027-03-01T16:00+08:00', '2027-03-08T08:00+08:00', 7],
    ['2027-03-01T20:30+08:00', '2027-03-02T07:30+08:00', 1],
    ['2027-03-01T20:00+08:00', '2027-03-02T18:00+08:00', 2],
    ['2027-03-01T20:01+08:00', '2027-03-03T17:59+08:00', 1],
    ['2027-03-01T08:00+08:00', '2027-03-01T12:00+08:00', 1],
  ])('from %s to %s counts %i', (startsAt, deadline, expectedCount) => {
    const schedule = { startsAt: Date.parse(startsAt), deadline: Date.parse(deadline), endedAt: null };
    expect(listRequiredDates(schedule)).toHaveLength(expectedCount);
  });

  it('stops at an early end', () => {
    const schedule = {
      startsAt: NOW,
      deadline: NOW + 7 * DAY_MS,
      endedAt: Date.parse('2027-03-02T21:00+08:00'),
    };
    expect(listRequiredDates(schedule)).toEqual(['2027-03-01', '2027-03-02']);
  });
});
