import { buildReadAloudTask, NOW } from '../../../test/builders';
import { fromShanghaiClock } from '../time';
import { getTerm, groupTasksByTerm } from './terms';

test.each([
  ['2026-08-01T00:00', '2026-autumn'],
  ['2027-01-31T23:59', '2026-autumn'],
  ['2027-02-01T00:00', '2026-spring'],
  ['2027-07-31T23:59', '2026-spring'],
])('%s in Asia/Shanghai is in term %s', (clock, expectedId) => {
  expect(getTerm(fromShanghaiClock(clock)).id).toBe(expectedId);
});

describe('groupTasksByTerm', () => {
  it('lists the latest term first and its tasks oldest first', () => {
    const tasks = ['2027-03-02', '2026-12-01', '2027-03-01'].map((date) =>
      buildReadAloudTask({ id: date, startsAt: fromShanghaiClock(date) }),
    );
    expect(groupTasksByTerm(tasks, NOW).map((group) => group.tasks.map((task) => task.id))).toEqual([
      ['2027-03-01', '2027-03-02'],
      ['2026-12-01'],
    ]);
  });

  it('leaves out a task that has not started', () => {
    expect(groupTasksByTerm([buildReadAloudTask({ status: 'scheduled', startsAt: NOW + 1 })], NOW)).toEqual(
      [],
    );
  });
});
