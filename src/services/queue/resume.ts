import { belongsToAssignment, type Assignment } from '../../domain/assignments';
import type { ErrorCode } from '../../domain/errors';
import { getTaskStatus } from '../../domain/taskSchedule';
import { enqueueRecord } from '../workService';
import type { WorkRecord } from './schema';

/** Refusals that the teacher reverses by extending the deadline or undoing a removal. */
const REVERSIBLE_CODES: readonly (ErrorCode | null)[] = ['task-ended', 'family-removed', 'forbidden'];

/**
 * The assignment for which each record was last requeued, by record id. It prevents a send loop on a phone
 * whose clock is behind, where an ended task still looks active.
 */
const lastTriedAssignments = new Map<string, Assignment>();

/** Requeues each refused record whose task is active again, once per change of the task or the student. */
export async function resumeRefusedRecords(
  records: readonly WorkRecord[],
  assignments: readonly Assignment[],
): Promise<void> {
  for (const record of records.filter(({ refusalCode }) => REVERSIBLE_CODES.includes(refusalCode))) {
    const assignment = assignments.find((candidate) => belongsToAssignment(record, candidate));
    if (!assignment || getTaskStatus(assignment.task, Date.now()) !== 'active') continue;
    const lastTried = lastTriedAssignments.get(record.id);
    if (lastTried?.task === assignment.task && lastTried.student === assignment.student) continue;
    lastTriedAssignments.set(record.id, assignment);
    await enqueueRecord(record);
  }
}
