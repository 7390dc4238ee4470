import { fromShanghaiClock, toShanghaiClock } from '../time';
import { createDraft, type Draft } from './draft';
import { getDeadline, listDeadlineShortcuts } from './schedule';

const draft = createDraft([]);

function listShortcutTimes(now: string, changes: Partial<Draft> = {}): Record<string, string> {
  const shortcuts = listDeadlineShortcuts({ ...draft, ...changes }, fromShanghaiClock(now));
  return Object.fromEntries(
    shortcuts.map(({ name, deadline }) => [name, toShanghaiClock(deadline).format('MM-DD HH:mm')]),
  );
}

describe('getDeadline', () => {
  it.each([
    ['2027-03-01T00:30', '2027-03-01T21:00'],
    ['2027-03-01T19:00', '2027-03-01T21:00'],
    ['2027-03-01T19:01', '2027-03-02T21:00'],
    ['2027-03-01T23:30', '2027-03-02T21:00'],
  ])('at %s defaults to %s', (now, expected) => {
    expect(getDeadline(draft, fromShanghaiClock(now))).toBe(fromShanghaiClock(expected));
  });

  it('follows a scheduled start', () => {
    const startsAt = fromShanghaiClock('2027-03-05T16:00');
    expect(getDeadline({ ...draft, startsAt }, fromShanghaiClock('2027-03-01T10:00'))).toBe(
      fromShanghaiClock('2027-03-05T21:00'),
    );
  });
});

describe('listDeadlineShortcuts', () => {
  it('offers tonight, tomorrow and Sunday on a Monday', () => {
    expect(listShortcutTimes('2027-03-01T10:00')).toEqual({
      tonight: '03-01 21:00',
      tomorrow: '03-02 21:00',
      sunday: '03-07 21:00',
    });
  });

  it('omits tonight from 20:50', () => {
    expect(listShortcutTimes('2027-03-01T20:50')).not.toHaveProperty('tonight');
  });

  it.each(['2027-03-06T10:00', '2027-03-07T10:00'])('offers next Sunday at the weekend (%s)', (now) => {
    expect(listShortcutTimes(now).nextSunday).toBe('03-14 21:00');
  });

  it('omits shortcuts before a scheduled start', () => {
    const startsAt = fromShanghaiClock('2027-03-04T16:00');
    expect(listShortcutTimes('2027-03-01T10:00', { startsAt })).toEqual({ sunday: '03-07 21:00' });
  });

  it('adds longer shortcuts for a book', () => {
    expect(listShortcutTimes('2027-03-01T10:00', { type: 'book_reading' })).toMatchObject({
      twoWeeks: '03-15 21:00',
      fourWeeks: '03-29 21:00',
    });
  });
});
