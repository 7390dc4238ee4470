import { belongsToAssignment, type Assignment } from '../domain/assignments';
import { findCountedReport } from '../domain/reports';
import { isProvisionalScore } from '../domain/results';
import { getTaskStatus } from '../domain/taskSchedule';
import type { EpochMs } from '../domain/time';
import {
  findSubmitBlocker,
  getLocalWorkStatus,
  getServerWorkStatus,
  type LocalWorkStatus,
  type SubmitBlocker,
  type WorkStatus,
} from '../domain/workStatus';
import { queries } from '../firebase/queries';
import { getLiveData } from '../services/live';
import type { SubmissionRecord } from '../services/queue/schema';
import { syncStatusStore } from '../services/queue/sync';
import { useLiveQuery } from './useLive';
import { useLocalRecords } from './useLocalWork';
import { useStore } from './useStore';

type WorkCollection = Parameters<typeof queries.work>[0];

export interface AssignmentWork {
  /** The draft, queued or refused attempt on this phone. */
  local: { record: SubmissionRecord; status: LocalWorkStatus } | null;
  /** Null while the submissions are loading or have failed to load. */
  serverStatus: WorkStatus | null;
  attemptCount: number;
  /** The final score of the attempt that counts. */
  score: number | null;
  hasFlower: boolean;
  blocker: SubmitBlocker | null;
  /** True if a draft can be made, changed and submitted now. */
  isEditable: boolean;
}

export function buildAssignmentQuery<Name extends WorkCollection>(
  collection: Name,
  { task, student }: Assignment,
) {
  return queries.work(
    collection,
    { parentUserId: student.parentUserId },
    { taskId: task.id, studentId: student.id },
  );
}

/** Combines what the server holds for `assignment` with what is still on this phone. */
export function useAssignmentWork(assignment: Assignment, now: EpochMs): AssignmentWork {
  const { task } = assignment;
  const { sendingId, receipts } = useStore(syncStatusStore);
  const liveSubmissions = useLiveQuery(buildAssignmentQuery('submissions', assignment));
  const submissions = getLiveData(liveSubmissions) ?? [];
  const hasSubmissions = submissions.length > 0;
  const reports = useLiveQuery(hasSubmissions ? buildAssignmentQuery('reports', assignment) : null);
  const flowers = useLiveQuery(hasSubmissions ? buildAssignmentQuery('flowers', assignment) : null);

  const record = useLocalRecords()
    .filter((candidate) => candidate.kind === 'submission')
    // After a lost response, the server holds the attempt while its record still awaits a retry.
    .filter(({ id }) => !submissions.some(({ requestId }) => requestId === id))
    .find((candidate) => belongsToAssignment(candidate, assignment));
  const acknowledged = receipts
    .filter((receipt) => receipt.kind === 'submission')
    .filter((receipt) => belongsToAssignment(receipt, assignment));
  const attemptCount = Math.max(0, ...[...submissions, ...acknowledged].map(({ attempt }) => attempt));
  const latestSubmission = submissions.find(({ attempt }) => attempt === attemptCount);
  const local = record
    ? { record, status: getLocalWorkStatus(record, record.id === sendingId, task.revision) }
    : null;
  const blocker = findSubmitBlocker(task, attemptCount, now);
  const report = findCountedReport(getLiveData(reports) ?? []);
  const latestStatus = getServerWorkStatus(
    latestSubmission,
    attemptCount,
    getTaskStatus(task, now) === 'ended',
  );
  const isProvisional = latestStatus.kind === 'scored' && report !== null && isProvisionalScore(report, now);
  const serverStatus: WorkStatus = isProvisional ? { kind: 'provisional' } : latestStatus;
  const isServerStatusKnown = 'data' in liveSubmissions || acknowledged.length > 0;

  return {
    local,
    serverStatus: isServerStatusKnown ? serverStatus : null,
    attemptCount,
    score: report?.finalScore ?? null,
    hasFlower: Boolean(getLiveData(flowers)?.length),
    blocker,
    isEditable: blocker === null && (local === null || local.status.kind === 'draft'),
  };
}
