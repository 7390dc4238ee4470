import type { Task } from '../domain/entities';
import type { ClassRecords } from '../domain/statistics/classStatistics';
import { MAX_IN_FILTER_SIZE, queries, type QuerySpec } from '../firebase/queries';
import { combineLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useClassStudents } from './useClasses';
import { useLiveQueries, useLiveQuery } from './useLive';

function buildReportQueries(teacherId: string, tasks: readonly Task[]): QuerySpec<'reports'>[] {
  const taskIds = tasks.map((task) => task.id);
  const specs: QuerySpec<'reports'>[] = [];
  for (let start = 0; start < taskIds.length; start += MAX_IN_FILTER_SIZE) {
    specs.push(queries.reportsOfTasks(teacherId, taskIds.slice(start, start + MAX_IN_FILTER_SIZE)));
  }
  return specs;
}

/** Subscribes to every task of one of the teacher's classes. Stays `loading` while `classId` is undefined. */
export function useClassTasks(classId: string | undefined): Live<Task[]> {
  const teacherId = useAccount().id;
  return useLiveQuery(classId ? queries.teacherClassTasks(teacherId, classId) : null);
}

/** Subscribes to a class's roster and flowers, and to the reports of `tasks`. */
export function useClassRecords(classId: string, tasks: readonly Task[]): Live<ClassRecords> {
  const teacherId = useAccount().id;
  return combineLive({
    students: useClassStudents(classId),
    reports: useLiveQueries(buildReportQueries(teacherId, tasks)),
    flowers: useLiveQuery(queries.work('flowers', { teacherId }, { classId })),
  });
}
