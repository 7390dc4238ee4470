import { FieldValue, type Transaction } from 'firebase-admin/firestore';

import type { ParsedRequest } from '../../../src/domain/calls';
import { getSubmissionId, getWorkId, type Submission, type TaskType } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import { PHOTO_CONTENT_TYPE } from '../../../src/domain/media';
import { requireMediaStore, type CallHandler, type ServerContext } from '../context';
import type { Media } from '../database/documents';
import { buildOwnership, pickOwnership } from '../database/ids';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertAccountExists, assertOwnedByParent } from '../guards';
import { enqueueJob } from '../jobs/jobStates';
import { assertTaskAcceptsWork, listAttemptIds } from './attempts';

/** The same files under a new request id are also a repeat, so one take never costs two attempts. */
function isRepeatOf(submission: Submission, request: ParsedRequest<'scoreSubmission'>): boolean {
  return (
    submission.requestId === request.requestId || submission.mediaKeys.join() === request.mediaKeys.join()
  );
}

/** `storedByteCounts` has one entry per requested key; `files` has the documents that exist for those keys. */
function assertMediaAttachable(
  files: Media[],
  storedByteCounts: (number | null)[],
  taskType: TaskType,
  callerId: string,
): void {
  for (const file of files) assertOwnedByParent(file, callerId);
  const isUploaded = storedByteCounts.every((byteCount, index) => {
    const file = files[index];
    return file?.state === 'pending' && file.byteCount === byteCount;
  });
  if (!isUploaded) throw new AppError('media-missing');

  const photoCount = files.filter((file) => file.contentType === PHOTO_CONTENT_TYPE).length;
  const matchesTaskType =
    taskType === 'handwriting' ? photoCount === files.length : photoCount === 0 && files.length === 1;
  if (!matchesTaskType) throw new AppError('media-unsupported');
}

function writeSubmission(context: ServerContext, transaction: Transaction, submission: Submission): void {
  const { submissions, media, taskStats } = context.collections;
  const ownership = pickOwnership(submission);
  transaction.create(submissions.doc(submission.id), submission);
  enqueueJob(context, transaction, {
    ...ownership,
    id: submission.id,
    submissionId: submission.id,
    runCount: 0,
  });
  for (const key of submission.mediaKeys) {
    updateDocument(transaction, media.doc(key), { ...ownership, state: 'attached', expiresAt: null });
  }
  if (submission.attempt === 1) {
    // A blind write: reading the stats here would make the submissions of a whole class contend.
    transaction.update(taskStats.doc(submission.taskId), {
      submittedStudentIds: FieldValue.arrayUnion(submission.studentId),
    });
  }
}

/** Takes two Firestore round trips: one read of everything, the caller's account included, and the commit. */
export const scoreSubmission: CallHandler<'scoreSubmission'> = async (context, callerId, request) => {
  const { users, tasks, students, readingLogs, submissions, media } = context.collections;
  const { requestId, taskId, studentId, mediaKeys } = request;
  const mediaStore = requireMediaStore(context);

  const { id, attempt } = await runTransaction(context.firestore, async (transaction) => {
    const [[user, task, student, log, attempts, files], storedByteCounts] = await Promise.all([
      readDocuments(
        transaction,
        users.doc(callerId),
        tasks.doc(taskId),
        students.doc(studentId),
        readingLogs.doc(getWorkId(taskId, studentId)),
        listAttemptIds(taskId, studentId).map((attemptId) => submissions.doc(attemptId)),
        mediaKeys.map((key) => media.doc(key)),
      ),
      Promise.all(mediaKeys.map((key) => mediaStore.getByteCount(key))),
    ]);
    assertAccountExists(user);
    assertOwnedByParent(student, callerId);
    const repeatedSubmission = attempts.find((submission) => isRepeatOf(submission, request));
    if (repeatedSubmission) return repeatedSubmission;

    const now = context.now();
    assertTaskAcceptsWork(task, student, now);
    if (task.revision !== request.taskRevision) throw new AppError('task-revised');
    if (attempts.length >= LIMITS.maxAttempts)
      throw new AppError('attempts-exhausted', { max: LIMITS.maxAttempts });
    assertMediaAttachable(files, storedByteCounts, task.type, callerId);

    const submission: Submission = {
      ...buildOwnership(taskId, student),
      id: getSubmissionId(taskId, studentId, attempts.length + 1),
      attempt: attempts.length + 1,
      requestId,
      type: task.type,
      taskTitle: task.title,
      mediaKeys,
      readingLog: task.type === 'book_reading' ? (log?.entries ?? []) : null,
      state: 'scoring',
      failureReason: null,
      needsTeacher: false,
      submittedAt: now,
    };
    writeSubmission(context, transaction, submission);
    return submission;
  });
  return { submissionId: id, attempt };
};
