import { useMemo } from 'react';

import type { Assignment } from '../domain/assignments';
import { getLiveData, mapLive, type Live } from '../services/live';
import { listedTaskStore } from '../services/listedTasks';
import { useChildren } from './useChildren';
import { useLiveDocument } from './useLive';
import { useStore } from './useStore';

/** The data is null if the task was withdrawn, or if the student is not this parent's child in its class. */
export function useAssignment(taskId: string, studentId: string): Live<Assignment | null> {
  const students = useChildren();
  const student = getLiveData(students)?.find(({ id, removed }) => id === studentId && !removed);
  const taskDocument = useLiveDocument('tasks', student ? taskId : null);
  const listedTask = useStore(listedTaskStore).find(({ id }) => id === taskId);

  return useMemo(() => {
    const isDenied = taskDocument.status === 'failed' && taskDocument.error.code === 'forbidden';
    if (!student || isDenied) return mapLive(students, () => null);
    const task =
      taskDocument.status === 'ready' ? taskDocument.data : (listedTask ?? getLiveData(taskDocument));
    if (task?.classId !== student.classId) return mapLive(taskDocument, () => null);
    return mapLive(students, () => ({ task, student }));
  }, [students, student, taskDocument, listedTask]);
}
