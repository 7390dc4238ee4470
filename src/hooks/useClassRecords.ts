import type { Task } from '../domain/entities';
import type { ClassRecords } from '../domain/statistics/classStatistics';
import { queries } from '../firebase/queries';
import { combineLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useClassStudents } from './useClasses';
import { useLiveQuery } from './useLive';

/** Subscribes to the roster, tasks, reports and flowers of one of the teacher's classes. */
export function useClassRecords(classId: string): Live<ClassRecords & { tasks: Task[] }> {
  const teacherId = useAccount().id;
  return combineLive({
    students: useClassStudents(classId),
    tasks: useLiveQuery(queries.teacherClassTasks(teacherId, classId)),
    reports: useLiveQuery(queries.work('reports', { teacherId }, { classId })),
    flowers: useLiveQuery(queries.work('flowers', { teacherId }, { classId })),
  });
}
