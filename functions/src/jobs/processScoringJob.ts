import type { Transaction } from 'firebase-admin/firestore';
import { error as logError } from 'firebase-functions/logger';
import { once } from 'node:events';

import { getWorkId, type Evidence } from '../../../src/domain/entities';
import { assessEvidence } from '../../../src/domain/scoring/assessment';
import { requireMediaStore, type ServerContext } from '../context';
import type { ScoringJob } from '../database/documents';
import { getDocument } from '../database/queries';
import { readDocuments, updateDocument } from '../database/transactions';
import type { Analysis, ScoringRequest } from '../ports/Scorer';
import { listAttemptIds } from '../submissions/attempts';
import { createBlankReport, reviseReport } from '../submissions/reports';
import { claimJob, commitUnderLease, failJob } from './jobStates';

async function loadScoringRequest(context: ServerContext, job: ScoringJob): Promise<ScoringRequest> {
  const { submissions, tasks, taskKeyTerms } = context.collections;
  const [submission, task] = await Promise.all([
    getDocument(submissions.doc(job.submissionId)),
    getDocument(tasks.doc(job.taskId)),
  ]);
  if (!submission || !task) throw new Error(`Submission ${job.submissionId} or its task does not exist`);
  const mediaStore = requireMediaStore(context);
  const files = await Promise.all(submission.mediaKeys.map((key) => mediaStore.read(key)));
  if (task.type === 'handwriting') return { type: task.type, photos: files, targetChars: task.targetChars };

  const [audio] = files;
  if (!audio) throw new Error(`Submission ${job.submissionId} has no mediaKeys`);
  if (task.type === 'read_aloud') return { type: task.type, audio, text: task.text, pinyin: task.pinyin };
  const { rangeTerms = [], bookTerms = [] } = (await getDocument(taskKeyTerms.doc(task.id))) ?? {};
  return { type: task.type, audio, keyTerms: { rangeTerms, bookTerms } };
}

/** The signal stops the scorer's work. The race also covers a media read that hangs. */
function analyzeWithTimeout(context: ServerContext, job: ScoringJob): Promise<Analysis> {
  const signal = AbortSignal.timeout(context.scoringTimeoutMs);
  return Promise.race([
    loadScoringRequest(context, job).then((request) => context.ports.scorer.analyze(request, signal)),
    once(signal, 'abort').then(() => Promise.reject(signal.reason)),
  ]);
}

/** Writes the AI fields of the report, keeping any review, and deletes the job. */
async function completeJob(
  context: ServerContext,
  transaction: Transaction,
  job: ScoringJob,
  { model, evidence }: { model: string; evidence: Evidence },
): Promise<void> {
  const { submissions, reports, tasks, readingLogs, scoringJobs } = context.collections;
  const { submissionId, taskId, studentId } = job;
  const attemptIds = listAttemptIds(taskId, studentId);
  const [submission, storedReport, task, log, earlierReports] = await readDocuments(
    transaction,
    submissions.doc(submissionId),
    reports.doc(submissionId),
    tasks.doc(taskId),
    readingLogs.doc(getWorkId(taskId, studentId)),
    attemptIds.slice(0, attemptIds.indexOf(submissionId)).map((id) => reports.doc(id)),
  );
  transaction.delete(scoringJobs.doc(job.id));
  if (!submission || !task) return;

  const previousReport = earlierReports.findLast((report) => report.subScores !== null) ?? null;
  const assessment = assessEvidence({ task, evidence, logEntries: log?.entries ?? [], previousReport });
  const aiFields = { ...assessment, model, evidence, scoredAt: context.now() };
  transaction.set(
    reports.doc(submissionId),
    reviseReport(storedReport ?? createBlankReport(submission, task), aiFields),
  );
  updateDocument(transaction, submissions.doc(submissionId), {
    state: 'scored',
    failureReason: null,
    needsTeacher: false,
  });
}

/** Runs the submission's queued job. It does nothing when there is none, so a duplicate delivery is harmless. */
export async function processScoringJob(context: ServerContext, submissionId: string): Promise<void> {
  const job = await claimJob(context, submissionId);
  if (!job) return;
  try {
    const analysis = await analyzeWithTimeout(context, job);
    await commitUnderLease(context, job.id, (transaction) =>
      analysis.status === 'analyzed'
        ? completeJob(context, transaction, job, analysis)
        : failJob(context, transaction, job, analysis.reason),
    );
  } catch (error) {
    logError('Scoring failed', error, { submissionId, runCount: job.runCount });
    await commitUnderLease(context, job.id, (transaction) =>
      failJob(context, transaction, job, 'scoring-error'),
    );
  }
}
