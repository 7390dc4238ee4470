import { buildReadAloudTask, NOW } from '../../../test/builders';
import type { Task } from '../entities';
import { groupTasksByStatus } from './taskGroups';

const listGroups = (tasks: Task[]) =>
  groupTasksByStatus(tasks, NOW).map((group) => [group.status, ...group.tasks.map((task) => task.id)]);

describe('groupTasksByStatus', () => {
  it('lists active, scheduled and ended tasks, nearest to now first', () => {
    const tasks = [
      buildReadAloudTask({ id: 'ended-early', status: 'ended', endedAt: NOW - 2 }),
      buildReadAloudTask({ id: 'expired', status: 'ended', deadline: NOW - 1 }),
      buildReadAloudTask({ id: 'future', status: 'scheduled', startsAt: NOW + 1 }),
      buildReadAloudTask({ id: 'due-later', deadline: NOW + 2 }),
      buildReadAloudTask({ id: 'due-soon', deadline: NOW + 1 }),
    ];
    expect(listGroups(tasks)).toEqual([
      ['active', 'due-soon', 'due-later'],
      ['scheduled', 'future'],
      ['ended', 'expired', 'ended-early'],
    ]);
  });

  it('ends a task at its deadline although its stored status lags', () => {
    expect(listGroups([buildReadAloudTask({ status: 'active', deadline: NOW })])).toEqual([
      ['ended', 'task'],
    ]);
  });

  it('lists a task that two queries returned once', () => {
    expect(listGroups([buildReadAloudTask(), buildReadAloudTask()])).toEqual([['active', 'task']]);
  });
});
