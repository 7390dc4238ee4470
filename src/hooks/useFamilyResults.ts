import { useMemo } from 'react';

import type { Student } from '../domain/entities';
import { listFamilyResults, type FamilyResult } from '../domain/results';
import { queries, type QuerySpec } from '../firebase/queries';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLiveQuery } from './useLive';
import { usePagedQueries, type PagedQueries } from './usePagedQueries';

const PAGE_SIZE = 20;

type ResultCollection = 'submissions' | 'reports' | 'flowers';

/** Pages through one child's documents, newest first. */
export function useLatestWork<Name extends ResultCollection>(collection: Name, student: Student) {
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

/** Stays `loading` while `buildQuery` returns null. */
function useTaskResult(
  taskId: string,
  buildQuery: <Name extends ResultCollection>(collection: Name) => QuerySpec<Name> | null,
): Live<FamilyResult | null> {
  const submissions = useLiveQuery(buildQuery('submissions'));
  const reports = useLiveQuery(buildQuery('reports'));
  const flowers = useLiveQuery(buildQuery('flowers'));
  return useMemo(() => {
    const results = mapLive(combineLive({ submissions, reports, flowers }), listFamilyResults);
    return mapLive(results, (list) => list.find((result) => result.taskId === taskId) ?? null);
  }, [taskId, submissions, reports, flowers]);
}

/** The data is null while the server holds no attempt of `studentId` at `taskId`. */
export function useFamilyResult(taskId: string, studentId: string): Live<FamilyResult | null> {
  const parentUserId = useAccount().id;
  const isOnline = useIsOnline();
  const result = useTaskResult(taskId, (collection) =>
    queries.work(collection, { parentUserId }, { taskId, studentId }),
  );
  // Offline, a report that was never opened is still in the cached first page of Results.
  const listedResult = useTaskResult(taskId, (collection) =>
    isOnline ? null : queries.latestStudentWork(collection, parentUserId, studentId, PAGE_SIZE),
  );
  return !getLiveData(result) && getLiveData(listedResult) ? listedResult : result;
}
