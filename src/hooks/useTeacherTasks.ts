import type { Task } from '../domain/entities';
import { queries } from '../firebase/queries';
import { combineLive, mapLive } from '../services/live';
import { useAccount } from './useAccount';
import { useLiveQuery } from './useLive';
import { usePagedQueries, type PagedQueries } from './usePagedQueries';

const ENDED_PAGE_SIZE = 10;

/** Subscribes to the teacher's open tasks and to a page of ended ones. A null `classId` selects every class. */
export function useTeacherTasks(classId: string | null): PagedQueries<Task> {
  const teacherId = useAccount().id;
  const openTasks = useLiveQuery(queries.teacherOpenTasks(teacherId));
  const endedTasks = usePagedQueries(
    (limit) => [
      classId
        ? queries.teacherClassEndedTasks(teacherId, classId, limit)
        : queries.teacherEndedTasks(teacherId, limit),
    ],
    ENDED_PAGE_SIZE,
  );
  const live = mapLive(combineLive({ open: openTasks, ended: endedTasks.live }), ({ open, ended }) => [
    ...open.filter((task) => classId === null || task.classId === classId),
    ...ended,
  ]);
  return { ...endedTasks, live };
}
