import { useMemo } from 'react';

import type { Student } from '../domain/entities';
import { getLastChangeTime, listFamilyResults, type FamilyResult } from '../domain/results';
import { queries } from '../firebase/queries';
import { combineLive, getLiveData, mapLive, type Live } from '../services/live';
import { useAccount } from './useAccount';
import { useIsOnline } from './useIsOnline';
import { useLiveQuery } from './useLive';
import { usePagedQueries, type PagedQueries } from './usePagedQueries';

const PAGE_SIZE = 20;

type ResultCollection = 'submissions' | 'reports' | 'flowers';
type StudentKey = Pick<Student, 'id' | 'parentUserId'>;

/** Pages through one child's documents, newest first. Stays `loading` while `student` is null. */
export function useLatestWork<Name extends ResultCollection>(collection: Name, student: StudentKey | null) {
  return usePagedQueries(
    (limit) => student && [queries.latestStudentWork(collection, student.parentUserId, student.id, limit)],
    PAGE_SIZE,
  );
}

/** Pages through one child's results. The first page costs the same however long the history is. */
export function useFamilyResults(student: StudentKey | null): PagedQueries<FamilyResult> {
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
    loadMoreError: parts.find((part) => part.loadMoreError)?.loadMoreError,
    loadMore: () => parts.forEach((part) => part.loadMore()),
  };
}

/** The data is null while the server holds no attempt of `studentId` at `taskId`. */
export function useFamilyResult(taskId: string, studentId: string): Live<FamilyResult | null> {
  const parentUserId = useAccount().id;
  const isOnline = useIsOnline();
  const submissions = useLiveQuery(queries.work('submissions', { parentUserId }, { taskId, studentId }));
  const reports = useLiveQuery(queries.work('reports', { parentUserId }, { taskId, studentId }));
  const flowers = useLiveQuery(queries.work('flowers', { parentUserId }, { taskId, studentId }));
  // Offline, the cached first page of Results can hold a report that was never opened, or a newer copy.
  const listedResults = useFamilyResults(isOnline ? null : { id: studentId, parentUserId }).live;

  const findResult = (results: FamilyResult[]) => results.find((result) => result.taskId === taskId) ?? null;
  const queried = mapLive(combineLive({ submissions, reports, flowers }), (records) =>
    findResult(listFamilyResults(records)),
  );
  const listed = mapLive(listedResults, findResult);
  const queriedResult = getLiveData(queried);
  const listedResult = getLiveData(listed);
  if (!listedResult) return queried;
  if (!queriedResult) return listed;
  return getLastChangeTime(listedResult) > getLastChangeTime(queriedResult) ? listed : queried;
}
