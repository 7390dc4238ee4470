import type { Task, VerdictCorrection } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { getScoredCharacters } from '../../../src/domain/text';
import type { CallHandler } from '../context';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByTeacher } from '../guards';
import { createBlankReport, deriveSubmissionState, reviseReport } from './reports';

/** Each correction must name a different character of a text that was read aloud. */
function assertCorrectionsValid(corrections: VerdictCorrection[], task: Task): void {
  const characterCount = task.type === 'read_aloud' ? getScoredCharacters(task.text).length : 0;
  const validIndexes = new Set(
    corrections.map(({ index }) => index).filter((index) => index < characterCount),
  );
  if (validIndexes.size !== corrections.length) throw new AppError('invalid-request');
}

export const reviewSubmission: CallHandler<'reviewSubmission'> = (context, callerId, request) => {
  const { submissions, reports, tasks } = context.collections;
  const { submissionId, teacherScore, corrections } = request;
  const teacherComment = request.teacherComment === '' ? null : request.teacherComment;
  const isEmptyReview = teacherScore === null && teacherComment === null && corrections.length === 0;

  return runTransaction(context.firestore, async (transaction) => {
    const [submission, storedReport] = await readDocuments(
      transaction,
      submissions.doc(submissionId),
      reports.doc(submissionId),
    );
    assertOwnedByTeacher(submission, callerId);
    const [task] = await readDocuments(transaction, tasks.doc(submission.taskId));
    assertOwnedByTeacher(task, callerId);
    assertCorrectionsValid(corrections, task);

    const report = reviseReport(storedReport ?? createBlankReport(submission, task), {
      teacherScore,
      teacherComment,
      corrections,
      reviewedAt: context.now(),
    });
    if (isEmptyReview && report.aiScore === null) transaction.delete(reports.doc(submissionId));
    else transaction.set(reports.doc(submissionId), report);
    const state = deriveSubmissionState(report, submission.failureReason);
    updateDocument(transaction, submissions.doc(submissionId), { state });
    return null;
  });
};
