import { buildBookTask, NOW } from '../../test/builders';
import { buildReadingCalendar, listOpenLogDates } from './readingCalendar';
import { fromShanghaiClock } from './time';

/** `NOW` is Wednesday 10 March. The task starts late on Thursday 4 March. */
const TASK = buildBookTask({
  startsAt: fromShanghaiClock('2027-03-04T20:30'),
  deadline: fromShanghaiClock('2027-03-12T21:00'),
  dailyMinutes: 20,
});

describe('buildReadingCalendar', () => {
  const weeks = buildReadingCalendar(
    TASK,
    [
      { date: '2027-03-05', minutes: 20 },
      { date: '2027-03-06', minutes: 19 },
    ],
    NOW,
  );

  it('covers the task with whole weeks that start on Monday', () => {
    expect(weeks.map((week) => [week[0]?.date, week.length])).toEqual([
      ['2027-03-01', 7],
      ['2027-03-08', 7],
    ]);
  });

  it.each([
    ['a date before the task', '2027-03-03', 'outside'],
    ['a dropped first date', '2027-03-04', 'outside'],
    ['a log that reaches the target', '2027-03-05', 'met'],
    ['a log below the target', '2027-03-06', 'short'],
    ['an unlogged date three days ago', '2027-03-07', 'missed'],
    ['an unlogged date two days ago', '2027-03-08', 'open'],
    ['tomorrow', '2027-03-11', 'upcoming'],
  ])('marks %s (%s) as %s', (_description, date, state) => {
    expect(weeks.flat()).toContainEqual({ date, state });
  });
});

describe('listOpenLogDates', () => {
  it('lists today and the two days before it', () => {
    expect(listOpenLogDates(TASK, NOW)).toEqual(['2027-03-08', '2027-03-09', '2027-03-10']);
  });

  it('lists nothing once the task has ended', () => {
    expect(listOpenLogDates({ ...TASK, endedAt: NOW }, NOW)).toEqual([]);
  });
});
