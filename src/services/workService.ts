import { describeFile, storeFile } from '../device/files';
import { createRequestId } from '../device/ids';
import { isOnline } from '../device/network';
import { belongsToAssignment, getWorkOwnership, type Assignment } from '../domain/assignments';
import type { Task } from '../domain/entities';
import { findTakeDefect, type Take, type TakeDefect } from '../domain/takes';
import { reportTake } from './progressService';
import { RECORD_VERSION, type LogRecord, type SubmissionRecord, type WorkRecord } from './queue/schema';
import { deleteRecords, updateExistingRecord, updateRecord } from './queue/storage';
import { syncQueue } from './queue/sync';

export type LogInput = Pick<LogRecord, 'date' | 'minutes' | 'note'>;

function buildBaseRecord(assignment: Assignment, id = createRequestId()) {
  return {
    ...getWorkOwnership(assignment),
    version: RECORD_VERSION,
    id,
    taskTitle: assignment.task.title,
    taskType: assignment.task.type,
    refusalCode: null,
    savedAt: Date.now(),
  } as const;
}

/** Creates or edits the assignment's draft. A draft with no files is deleted. */
function editDraft(
  assignment: Assignment,
  editFileNames: (fileNames: string[]) => string[],
  durationMs: number | null = null,
): Promise<void> {
  return updateRecord(
    (record): record is SubmissionRecord =>
      record.state === 'draft' && belongsToAssignment(record, assignment),
    (draft) => {
      const fileNames = editFileNames(draft?.files.map((file) => file.name) ?? []);
      if (fileNames.length === 0) return null;
      return {
        ...buildBaseRecord(assignment, draft?.id),
        kind: 'submission',
        state: 'draft',
        taskRevision: assignment.task.revision,
        files: fileNames.map((name) => ({ name, mediaKey: null })),
        durationMs,
      };
    },
  );
}

/** Replaces the draft's recording with `take`. If `take` has a defect, returns it and saves nothing. */
export async function saveTake(assignment: Assignment, take: Take): Promise<TakeDefect | null> {
  const defect = findTakeDefect(take);
  if (defect) return defect;
  // Android can report a successful recording and leave an empty file, for which this throws.
  await describeFile(take.uri);
  const fileName = await storeFile(take.uri);
  await editDraft(assignment, () => [fileName], take.durationMs);
  reportTake(getWorkOwnership(assignment));
  return null;
}

export async function addPhoto(assignment: Assignment, photoUri: string): Promise<void> {
  const fileName = await storeFile(photoUri);
  await editDraft(assignment, (fileNames) => [...fileNames, fileName]);
  reportTake(getWorkOwnership(assignment));
}

export async function recomputePhotoLayout(
  assignment: Assignment,
  photoIndex: number,
  photoUri: string,
): Promise<void> {
  const fileName = await storeFile(photoUri);
  await editDraft(assignment, (fileNames) =>
    fileNames.map((name, index) => (index === photoIndex ? fileName : name)),
  );
  reportTake(getWorkOwnership(assignment));
}

export function removePhoto(assignment: Assignment, photoIndex: number): Promise<void> {
  return editDraft(assignment, (fileNames) => fileNames.filter((_, index) => index !== photoIndex));
}

/** Queues a draft or a refused record. Resolves once that is persisted, before anything is sent. */
export async function enqueueRecord(record: WorkRecord): Promise<void> {
  await updateExistingRecord(record, (current) => ({ ...current, state: 'queued', refusalCode: null }));
  void syncQueue();
}

/** Queues a daily log, replacing an unsent log of the same date. */
export async function enqueueLog(assignment: Assignment, log: LogInput): Promise<void> {
  await updateRecord(
    (record): record is LogRecord =>
      record.kind === 'log' && record.date === log.date && belongsToAssignment(record, assignment),
    (current) => ({
      ...buildBaseRecord(assignment, current?.id),
      ...log,
      kind: 'log',
      state: 'queued',
      isDeferred: !isOnline(),
    }),
  );
  void syncQueue();
}

/** Turns work made for an earlier revision of `task` into a draft for the current revision. */
export function restoreDraft(record: SubmissionRecord, task: Task): Promise<void> {
  return updateExistingRecord(record, (current) => ({
    ...current,
    state: 'draft',
    refusalCode: null,
    taskRevision: task.revision,
    taskTitle: task.title,
  }));
}

/** Deletes the record and its files. The server purges any of its uploads that no submission uses. */
export function discardRecord(record: WorkRecord): Promise<void> {
  return updateExistingRecord(record, () => null);
}

export function clearAccountWork(userId: string): Promise<void> {
  return deleteRecords(userId);
}

export function clearStudentWork(userId: string, studentId: string): Promise<void> {
  return deleteRecords(userId, studentId);
}
