import type { Task } from '../domain/entities';
import type { ClassRecords } from '../domain/statistics/classStatistics';
import { queries } from '../firebase/queries';
import { combineLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useClassStudents } from './useClasses';
import { useLiveQueries, useLiveQuery } from './useLive';

/** Subscribes to every task of one of the teacher's classes. Stays `loading` while `classId` is undefined. */
export function useClassTasks(classId: string | undefined): Live<Task[]> {
  const teacherId = useAccount().id;
  return useLiveQuery(classId ? queries.teacherClassTasks(teacherId, classId) : null);
}

/** Subscribes to a class's roster and flowers, and to its reports since the start of `firstTask`, if any. */
export function useClassRecords(classId: string, firstTask: Task | undefined): Live<ClassRecords> {
  const teacherId = useAccount().id;
  return combineLive({
    students: useClassStudents(classId),
    reports: useLiveQueries(
      firstTask ? [queries.classReportsSince(teacherId, classId, firstTask.startsAt)] : [],
    ),
    flowers: useLiveQuery(queries.work('flowers', { teacherId }, { classId })),
  });
}
