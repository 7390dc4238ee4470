import { useMemo } from 'react';

import type { Student } from '../domain/entities';
import { listFamilyResults, type FamilyResult } from '../domain/results';
import { queries } from '../firebase/queries';
import { combineLive, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useLiveQuery } from './useLive';
import { usePagedQueries, type PagedQueries } from './usePagedQueries';

const PAGE_SIZE = 20;

/** Pages through one child's documents, newest first. */
export function useLatestWork<Name extends 'submissions' | 'reports' | 'flowers'>(
  collection: Name,
  student: Student,
) {
  return usePagedQueries(
    (limit) => [queries.latestStudentWork(collection, student.parentUserId, student.id, limit)],
    PAGE_SIZE,
  );
}

/** Pages through one child's results. The first page costs the same however long the history is. */
export function useFamilyResults(student: Student): PagedQueries<FamilyResult> {
  const submissions = useLatestWork('submissions', student);
  const reports = useLatestWork('reports', student);
  const flowers = useLatestWork('flowers', student);
  const parts = [submissions, reports, flowers];
  const live = useMemo(
    () =>
      mapLive(
        combineLive({ submissions: submissions.live, reports: reports.live, flowers: flowers.live }),
        listFamilyResults,
      ),
    [submissions.live, reports.live, flowers.live],
  );
  return {
    live,
    hasMore: submissions.hasMore,
    isLoadingMore: parts.some((part) => part.isLoadingMore),
    loadMore: () => parts.forEach((part) => part.loadMore()),
  };
}

/** The data is null while the server holds no attempt of `studentId` at `taskId`. */
export function useFamilyResult(taskId: string, studentId: string): Live<FamilyResult | null> {
  const viewer = { parentUserId: useAccount().id };
  const submissions = useLiveQuery(queries.work('submissions', viewer, { taskId, studentId }));
  const reports = useLiveQuery(queries.work('reports', viewer, { taskId, studentId }));
  const flowers = useLiveQuery(queries.work('flowers', viewer, { taskId, studentId }));
  return useMemo(
    () =>
      mapLive(
        combineLive({ submissions, reports, flowers }),
        (records) => listFamilyResults(records)[0] ?? null,
      ),
    [submissions, reports, flowers],
  );
}
