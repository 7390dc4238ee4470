import { listLoggableDates, upsertLogEntry } from './readingLog';
import { fromShanghaiClock } from './time';

const SCHEDULE = {
  startsAt: fromShanghaiClock('2027-03-01T07:00'),
  deadline: fromShanghaiClock('2027-03-08T21:00'),
  endedAt: null,
};

test('today and the two days before it can be logged', () => {
  expect(listLoggableDates(SCHEDULE, fromShanghaiClock('2027-03-05T00:00'))).toEqual([
    '2027-03-03',
    '2027-03-04',
    '2027-03-05',
  ]);
});

test('no date before the start, in Asia/Shanghai, can be logged', () => {
  expect(listLoggableDates(SCHEDULE, Date.parse('2027-02-28T23:30:00Z'))).toEqual(['2027-03-01']);
});

test('an entry for an earlier date is inserted in date order', () => {
  expect(upsertLogEntry([{ date: '2027-03-02' }], { date: '2027-03-01' })).toEqual([
    { date: '2027-03-01' },
    { date: '2027-03-02' },
  ]);
});
