import type { Task } from '../entities';
import { getTaskStatus } from '../taskSchedule';
import { getSchoolYear, toShanghaiClock, type EpochMs } from '../time';

export interface Term {
  /** For example "2026-autumn". */
  id: string;
  schoolYear: number;
  /** Autumn is August to January; spring is February to July. */
  season: 'autumn' | 'spring';
}

export interface TermTasks {
  term: Term;
  /** Oldest first. */
  tasks: Task[];
}

export function getTerm(time: EpochMs): Term {
  const schoolYear = getSchoolYear(time);
  const monthNumber = toShanghaiClock(time).month() + 1;
  const season = monthNumber >= 2 && monthNumber <= 7 ? 'spring' : 'autumn';
  return { id: `${schoolYear}-${season}`, schoolYear, season };
}

/** Returns the tasks that have started by `now`, oldest first. */
export function listStartedTasks(tasks: readonly Task[], now: EpochMs): Task[] {
  return tasks
    .filter((task) => getTaskStatus(task, now) !== 'scheduled')
    .sort((a, b) => a.startsAt - b.startsAt);
}

/** Groups the started tasks by the term in which they started, latest term first. */
export function groupTasksByTerm(tasks: readonly Task[], now: EpochMs): TermTasks[] {
  const groups = new Map<string, TermTasks>();
  for (const task of listStartedTasks(tasks, now)) {
    const term = getTerm(task.startsAt);
    const group = groups.get(term.id) ?? { term, tasks: [] };
    group.tasks.push(task);
    groups.set(term.id, group);
  }
  return [...groups.values()].reverse();
}

export const RECENT_TASK_COUNT = 20;

/** The tasks that class statistics cover: a term's, or the latest ones when `term` is null. */
export interface Period {
  id: string;
  term: Term | null;
  tasks: Task[];
}

/**
 * Returns the periods to choose from, the default first. A long term is not the default, because showing a
 * period reads every report in it.
 */
export function listPeriods(tasks: readonly Task[], now: EpochMs): Period[] {
  const termPeriods = groupTasksByTerm(tasks, now).map((group) => ({ id: group.term.id, ...group }));
  const latestTermTasks = termPeriods[0]?.tasks ?? [];
  if (latestTermTasks.length <= RECENT_TASK_COUNT) return termPeriods;
  return [{ id: 'recent', term: null, tasks: latestTermTasks.slice(-RECENT_TASK_COUNT) }, ...termPeriods];
}
