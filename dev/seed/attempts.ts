import { randomUUID } from 'node:crypto';

import { FieldValue } from 'firebase-admin/firestore';

import { buildOwnership } from '../../functions/src/database/ids';
import { getDocument } from '../../functions/src/database/queries';
import { pickShard } from '../../functions/src/database/shards';
import {
  createBlankReport,
  deriveSubmissionState,
  reviseReport,
} from '../../functions/src/submissions/reports';
import {
  getSubmissionId,
  getWorkId,
  type Evidence,
  type FailureReason,
  type Report,
  type Student,
  type Submission,
  type Task,
} from '../../src/domain/entities';
import type { MediaContentType } from '../../src/domain/media';
import { assessEvidence } from '../../src/domain/scoring/assessment';
import type { EpochMs } from '../../src/domain/time';
import type { LocalBackend } from '../stack/localBackend';

/** The model name of a seeded report, whose evidence was planted and not measured. */
const SEEDED_MODEL_NAME = '示例数据 (sample data)';

export interface MediaFile {
  bytes: Uint8Array;
  contentType: MediaContentType;
}

export interface AttemptOptions {
  file: MediaFile;
  /** Null leaves the attempt without a report: `scoring`, or `failed` when `failureReason` is set. */
  evidence: Evidence | null;
  failureReason?: FailureReason;
  attempt?: number;
  submittedAt?: EpochMs;
  /** Replaces fields of the computed report. `finalScore` follows. */
  reportFields?: Partial<Report>;
}

/** Stores an attempt as a finished scoring job leaves it, without running a model. */
export async function storeAttempt(
  backend: LocalBackend,
  task: Task,
  student: Student,
  options: AttemptOptions,
): Promise<Report | undefined> {
  const {
    file,
    evidence,
    failureReason = null,
    attempt = 1,
    submittedAt = Date.now(),
    reportFields,
  } = options;
  const { media, submissions, reports, readingLogs, taskStats } = backend.collections;
  const ownership = buildOwnership(task.id, student);
  const key = randomUUID();
  const [log, previousReport = null] = await Promise.all([
    task.type === 'book_reading' ? getDocument(readingLogs.doc(getWorkId(task.id, student.id))) : null,
    attempt > 1 ? getDocument(reports.doc(getSubmissionId(task.id, student.id, attempt - 1))) : null,
    backend.standIns.mediaStore.write(key, file.bytes),
  ]);
  const logEntries = log?.entries ?? [];

  const submission: Submission = {
    ...ownership,
    id: getSubmissionId(task.id, student.id, attempt),
    attempt,
    requestId: randomUUID(),
    type: task.type,
    taskTitle: task.title,
    mediaKeys: [key],
    readingLog: task.type === 'book_reading' ? logEntries : null,
    state: 'scoring',
    failureReason,
    needsTeacher: failureReason !== null && failureReason !== 'scoring-error',
    submittedAt,
  };
  const report = evidence
    ? reviseReport(createBlankReport(submission, task), {
        ...assessEvidence({ task, evidence, logEntries, previousReport }),
        evidence,
        model: SEEDED_MODEL_NAME,
        scoredAt: submittedAt,
        ...reportFields,
      })
    : undefined;

  const batch = backend.firestore.batch();
  batch.create(submissions.doc(submission.id), {
    ...submission,
    state: deriveSubmissionState(report, failureReason),
  });
  batch.create(media.doc(key), {
    ...ownership,
    id: key,
    contentType: file.contentType,
    byteCount: file.bytes.length,
    state: 'attached',
    expiresAt: null,
    shard: pickShard(),
  });
  batch.update(taskStats.doc(task.id), { submittedStudentIds: FieldValue.arrayUnion(student.id) });
  if (report) batch.create(reports.doc(report.id), report);
  await batch.commit();
  return report;
}
