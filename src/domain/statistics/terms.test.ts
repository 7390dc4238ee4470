import { buildReadAloudTask, NOW } from '../../../test/builders';
import { fromShanghaiClock } from '../time';
import { getTerm, groupTasksByTerm, listPeriods } from './terms';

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

describe('listPeriods', () => {
  const buildTasks = (count: number) =>
    Array.from({ length: count }, (_, index) =>
      buildReadAloudTask({ id: `task-${index}`, startsAt: NOW - count + index }),
    );

  it('offers only the term when it has 20 tasks', () => {
    expect(listPeriods(buildTasks(20), NOW)).toMatchObject([{ term: getTerm(NOW) }]);
  });

  it('defaults to the last 20 tasks of a longer term', () => {
    const tasks = buildTasks(21);
    expect(listPeriods(tasks, NOW).map((period) => period.tasks)).toEqual([tasks.slice(1), tasks]);
  });
});
