import { fromShanghaiClock, getSchoolYear, toDateKey } from './time';

describe('toDateKey', () => {
  it.each([
    ['2027-02-28T23:30:00Z', '2027-03-01'],
    ['2027-02-28T16:00:00Z', '2027-03-01'],
    ['2027-02-28T15:59:59Z', '2027-02-28'],
  ])('dates %s as %s in Asia/Shanghai', (time, expectedDate) => {
    expect(toDateKey(Date.parse(time))).toBe(expectedDate);
  });
});

describe('fromShanghaiClock', () => {
  it('reads a string as Asia/Shanghai time', () => {
    expect(fromShanghaiClock('2027-03-01T21:00')).toBe(Date.parse('2027-03-01T13:00:00Z'));
  });
});

describe('getSchoolYear', () => {
  it.each([
    ['2027-07-31T23:59', 2026],
    ['2027-08-01T00:00', 2027],
  ])('assigns %s to %i', (clock, expectedYear) => {
    expect(getSchoolYear(fromShanghaiClock(clock))).toBe(expectedYear);
  });
});
