import { useMemo } from 'react';

import type { Reminder, SchoolClass, Task } from '../domain/entities';
import { summarizeTask, type TaskSummary } from '../domain/statistics/taskSummary';
import { queries } from '../firebase/queries';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useClass, useTeacherStudents } from './useClasses';
import { useLiveQuery } from './useLive';
import { useRequiredDocument } from './useRequiredDocument';

export interface TaskOverview {
  task: Task;
  schoolClass: SchoolClass;
  reminders: Reminder[];
  summary: TaskSummary;
}

/** Subscribes to one of the signed-in teacher's tasks and to everything that its class has done for it. */
export function useTaskSummary(taskId: string): Live<TaskOverview> {
  const teacherId = useAccount().id;
  const task = useRequiredDocument('tasks', taskId);
  const schoolClass = useClass(getLiveData(task)?.classId ?? null);
  const students = useTeacherStudents();
  const reminders = useLiveQuery(queries.taskReminders(teacherId, taskId));
  const submissions = useLiveQuery(queries.work('submissions', { teacherId }, { taskId }));
  const reports = useLiveQuery(queries.work('reports', { teacherId }, { taskId }));
  const flowers = useLiveQuery(queries.work('flowers', { teacherId }, { taskId }));
  const progress = useLiveQuery(queries.work('taskProgress', { teacherId }, { taskId }));
  const readingLogs = useLiveQuery(queries.work('readingLogs', { teacherId }, { taskId }));

  return useMemo(() => {
    const records = combineLive({ submissions, reports, flowers, progress, readingLogs });
    return mapLive(combineLive({ task, schoolClass, reminders, students, records }), (data) => ({
      task: data.task,
      schoolClass: data.schoolClass,
      reminders: data.reminders,
      summary: summarizeTask(
        data.students.filter(({ classId }) => classId === data.task.classId),
        data.records,
      ),
    }));
  }, [task, schoolClass, students, reminders, submissions, reports, flowers, progress, readingLogs]);
}
