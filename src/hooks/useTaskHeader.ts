import type { SchoolClass, Task } from '../domain/entities';
import { queries } from '../firebase/queries';
import { getLiveData } from '../services/live';
import { useAccount } from './useAccount';
import { useClasses } from './useClasses';
import { useLiveDocument, useLiveQuery } from './useLive';

interface TaskHeader {
  task: Task | undefined;
  schoolClass: SchoolClass | undefined;
  /** The task and those published with it, in class order. */
  batch: { taskId: string; schoolClass: SchoolClass }[];
}

/** Falls back on the lists that the Tasks tab has loaded, so an open task's header is complete at once. */
export function useTaskHeader(taskId: string): TaskHeader {
  const teacherId = useAccount().id;
  const classes = getLiveData(useClasses()) ?? [];
  const openTasks = getLiveData(useLiveQuery(queries.teacherOpenTasks(teacherId))) ?? [];
  const task = getLiveData(useLiveDocument('tasks', taskId)) ?? openTasks.find(({ id }) => id === taskId);
  const batchTasks =
    getLiveData(useLiveQuery(task ? queries.batchTasks(teacherId, task.batchId) : null)) ??
    openTasks.filter(({ batchId }) => batchId === task?.batchId);

  return {
    task,
    schoolClass: classes.find(({ id }) => id === task?.classId),
    batch: classes.flatMap((schoolClass) =>
      batchTasks
        .filter(({ classId }) => classId === schoolClass.id)
        .map(({ id }) => ({ taskId: id, schoolClass })),
    ),
  };
}
