import { NOW } from '../../test/builders';
import { listExtensionShortcuts } from './deadlineExtension';
import { DAY_MS, HOUR_MS } from './durations';

const TONIGHT = NOW + HOUR_MS;

/** Returns each shortcut as a number of days after `TONIGHT`. */
function listDayOffsets(deadline: number, endedAt: number | null = null): number[] {
  const shortcuts = listExtensionShortcuts({ startsAt: NOW - 9 * DAY_MS, deadline, endedAt }, NOW);
  return shortcuts.map((time) => (time - TONIGHT) / DAY_MS);
}

describe('listExtensionShortcuts', () => {
  it('adds one day, two days and a week to the deadline', () => {
    expect(listDayOffsets(TONIGHT)).toEqual([1, 2, 7]);
  });

  it('starts at the next occurrence of the time of a past deadline', () => {
    expect(listDayOffsets(TONIGHT - 5 * DAY_MS)).toEqual([0, 1, 6]);
  });

  it('offers the original deadline first for a task ended early', () => {
    expect(listDayOffsets(TONIGHT + 3 * DAY_MS, NOW)).toEqual([3, 4, 5, 10]);
  });

  it('leaves out a time more than 60 days ahead', () => {
    expect(listDayOffsets(TONIGHT + 58 * DAY_MS)).toEqual([59]);
  });
});
