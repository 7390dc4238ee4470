import { useMemo } from 'react';

import { listAssignments, type Assignment } from '../domain/assignments';
import type { Student } from '../domain/entities';
import { queries } from '../firebase/queries';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useChildren } from './useChildren';
import { useLiveQueries } from './useLive';
import { usePagedQueries, type PagedQueries } from './usePagedQueries';

const ENDED_PAGE_SIZE = 5;

/** The rules deny the tasks of a class from which the family was removed. */
function listActiveClassIds(students: readonly Student[]): string[] {
  return [...new Set(students.filter((student) => !student.removed).map((student) => student.classId))];
}

/** Returns the scheduled and active tasks of all of the signed-in parent's children. */
export function useOpenAssignments(): Live<Assignment[]> {
  const students = useChildren();
  const loadedStudents = getLiveData(students);
  const tasks = useLiveQueries(
    loadedStudents ? listActiveClassIds(loadedStudents).map(queries.familyOpenTasks) : null,
  );
  return useMemo(
    () => mapLive(combineLive({ tasks, students }), (data) => listAssignments(data.tasks, data.students)),
    [tasks, students],
  );
}

/** Returns the most recently ended tasks of `students`, one page per class at a time. */
export function useEndedAssignments(students: readonly Student[]): PagedQueries<Assignment> {
  const paging = usePagedQueries(
    (limit) => listActiveClassIds(students).map((classId) => queries.familyEndedTasks(classId, limit)),
    ENDED_PAGE_SIZE,
  );
  const live = useMemo(
    () => mapLive(paging.live, (tasks) => listAssignments(tasks, students)),
    [paging.live, students],
  );
  return { ...paging, live };
}
