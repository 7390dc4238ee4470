import type { Report, Submission, SubmissionState, Task } from '../../../src/domain/entities';
import { getTaskText } from '../../../src/domain/taskContent';
import { pickOwnership } from '../database/ids';

/** Returns a report with neither an AI result nor a review. */
export function createBlankReport(submission: Submission, task: Task): Report {
  return {
    ...pickOwnership(submission),
    id: submission.id,
    submissionId: submission.id,
    attempt: submission.attempt,
    submittedAt: submission.submittedAt,
    type: task.type,
    taskTitle: task.title,
    text: getTaskText(task),
    pinyin: task.type === 'book_reading' ? [] : task.pinyin,
    aiScore: null,
    subScores: null,
    errors: [],
    comment: '',
    model: null,
    evidence: null,
    logSummary: null,
    scoredAt: null,
    teacherScore: null,
    teacherComment: null,
    corrections: [],
    reviewedAt: null,
    finalScore: null,
  };
}

/** Returns `report` with `changes` applied and `finalScore` recomputed. */
export function reviseReport(report: Report, changes: Partial<Report>): Report {
  const revised = { ...report, ...changes };
  return { ...revised, finalScore: revised.teacherScore ?? revised.aiScore };
}

/** `failureReason` is kept under a teacher's score, so clearing that score restores the `failed` state. */
export function deriveSubmissionState(
  report: Report | undefined,
  failureReason: Submission['failureReason'],
): SubmissionState {
  if (report && report.finalScore !== null) return 'scored';
  return failureReason === null ? 'scoring' : 'failed';
}
