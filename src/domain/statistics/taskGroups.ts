import type { Task, TaskStatus } from '../entities';
import { getTaskEndTime, getTaskStatus } from '../taskSchedule';
import type { EpochMs } from '../time';

const GROUP_ORDER: readonly TaskStatus[] = ['active', 'scheduled', 'ended'];

const COMPARATORS: Record<TaskStatus, (a: Task, b: Task) => number> = {
  active: (a, b) => a.deadline - b.deadline,
  scheduled: (a, b) => a.startsAt - b.startsAt,
  ended: (a, b) => getTaskEndTime(b) - getTaskEndTime(a),
};

export interface TaskGroup {
  status: TaskStatus;
  tasks: Task[];
}

/**
 * Returns the non-empty groups of the teacher's task list, each with the task nearest to `now` first.
 * `tasks` can hold a task twice while it moves from one query's result to another's.
 */
export function groupTasksByStatus(tasks: readonly Task[], now: EpochMs): TaskGroup[] {
  const distinctTasks = [...new Map(tasks.map((task) => [task.id, task])).values()];
  return GROUP_ORDER.map((status) => ({
    status,
    tasks: distinctTasks
      .filter((task) => getTaskStatus(task, now) === status)
      .sort((a, b) => COMPARATORS[status](a, b) || b.createdAt - a.createdAt),
  })).filter((group) => group.tasks.length > 0);
}
