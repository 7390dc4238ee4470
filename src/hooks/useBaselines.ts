import { useMemo } from 'react';

import type { Task } from '../domain/entities';
import { computeBaselines, selectBaselineTasks, type Baselines } from '../domain/statistics/baselines';
import { queries } from '../firebase/queries';
import { getLiveData } from '../services/live';
import { useLiveQueries } from './useLive';

const CANDIDATE_TASK_COUNT = 20;

/** Returns each student's average on recent tasks of the same type as `task`. It is empty while loading. */
export function useBaselines(task: Task): Baselines {
  const { teacherId, classId } = task;
  const candidates = getLiveData(
    useLiveQueries([
      queries.teacherOpenTasks(teacherId),
      queries.teacherClassEndedTasks(teacherId, classId, CANDIDATE_TASK_COUNT),
    ]),
  );
  const reportSpecs = selectBaselineTasks(task, candidates ?? []).map(({ id }) =>
    queries.work('reports', { teacherId }, { taskId: id }),
  );
  const reports = getLiveData(useLiveQueries(reportSpecs));
  return useMemo(() => computeBaselines(reports ?? []), [reports]);
}
