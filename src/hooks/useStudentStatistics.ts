import type { Report } from '../domain/entities';
import { summarizeStudent, type StudentStatistics } from '../domain/statistics/studentStatistics';
import { listStartedTasks } from '../domain/statistics/terms';
import { queries } from '../firebase/queries';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useClassTasks } from './useClassRecords';
import { useLiveQuery } from './useLive';
import { useNow } from './useNow';
import { useRequiredDocument } from './useRequiredDocument';

export type StudentHistory = StudentStatistics & { reports: Report[] };

/** Subscribes to one student's results across all the tasks of the class. */
export function useStudentStatistics(studentId: string): Live<StudentHistory> {
  const teacherId = useAccount().id;
  const now = useNow();
  const student = useRequiredDocument('students', studentId);
  const tasks = useClassTasks(getLiveData(student)?.classId);
  const reports = useLiveQuery(queries.work('reports', { teacherId }, { studentId }));
  const flowers = useLiveQuery(queries.work('flowers', { teacherId }, { studentId }));

  return mapLive(combineLive({ student, tasks, reports, flowers }), (data) => ({
    ...summarizeStudent(data.student, listStartedTasks(data.tasks, now), data.reports, data.flowers, now),
    reports: data.reports,
  }));
}
