import { useEffect, useMemo, useState } from 'react';

import {
  belongsToAssignment,
  groupAssignments,
  type AssignmentGroups,
  type Assignment,
} from '../domain/assignments';
import { getWorkId, type Student, type Submission } from '../domain/entities';
import type { EpochMs } from '../domain/time';
import { listedTaskStore } from '../services/listedTasks';
import { getLiveData, LOADING, mapLive, type Live } from '../services/live';
import type { WorkRecord } from '../services/queue/schema';
import { prefetchStrokeOutlines } from '../services/strokeOutlineService';
import { buildAssignmentQuery } from './useAssignmentWork';
import { useChildFilter, useChildren } from './useChildren';
import { useEndedAssignments, useOpenAssignments } from './useFamilyTasks';
import { useLiveQueries } from './useLive';
import { useLocalRecords } from './useLocalWork';
import type { PagedQueries } from './usePagedQueries';

export interface MyTasks {
  /** The selected child, or all children. */
  students: Student[];
  groups: AssignmentGroups;
  /** One record for each task that has work on this phone and is in none of the groups. */
  unlistedRecords: WorkRecord[];
  endedPaging: PagedQueries<Assignment>;
}

/** Null until first loaded. Keeps the previous result while the query of a new task is loading. */
function useSubmissions(assignments: Assignment[] | undefined): Submission[] | null {
  const live = useLiveQueries(
    assignments?.map((assignment) => buildAssignmentQuery('submissions', assignment)) ?? null,
  );
  const [settled, setSettled] = useState(live);
  if (live.status !== 'loading' && live !== settled) setSettled(live);
  return settled.status === 'loading' ? null : (getLiveData(settled) ?? []);
}

/** Makes every listed task available to Task do without a connection. */
function useOfflineCopies(open: Live<Assignment[]>, ended: Live<Assignment[]>): void {
  useEffect(() => {
    const tasks = [open, ended].flatMap((live) => getLiveData(live) ?? []).map(({ task }) => task);
    listedTaskStore.set(tasks);
    for (const task of tasks) if (task.type === 'handwriting') void prefetchStrokeOutlines(task.targetChars);
    return () => listedTaskStore.set([]);
  }, [open, ended]);
}

export function useMyTasks(now: EpochMs): Live<MyTasks> {
  const children = getLiveData(useChildren());
  const childFilter = useChildFilter();
  const students = useMemo(() => (childFilter ? [childFilter] : (children ?? [])), [childFilter, children]);
  const isSelected = (studentId: string) => !childFilter || childFilter.id === studentId;

  const open = useOpenAssignments();
  const endedPaging = useEndedAssignments(students);
  const submissions = useSubmissions(getLiveData(open));
  const records = useLocalRecords().filter((record) => isSelected(record.studentId));
  useOfflineCopies(open, endedPaging.live);

  if (!submissions) return open.status === 'failed' ? open : LOADING;
  return mapLive(open, (openAssignments) => {
    const assignments = [...openAssignments, ...(getLiveData(endedPaging.live) ?? [])].filter(({ student }) =>
      isSelected(student.id),
    );
    const unsentWork = records.filter((record) => record.state !== 'draft');
    const unlistedRecordsByWorkId = new Map(
      records
        .filter((record) => !assignments.some((assignment) => belongsToAssignment(record, assignment)))
        .map((record) => [getWorkId(record.taskId, record.studentId), record]),
    );
    return {
      students,
      groups: groupAssignments(assignments, { submissions, unsentWork }, now),
      unlistedRecords: [...unlistedRecordsByWorkId.values()],
      endedPaging,
    };
  });
}
