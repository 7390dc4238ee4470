import type { Transaction } from 'firebase-admin/firestore';

import { MINUTE_MS, SECOND_MS } from '../../../src/domain/durations';
import type { FailureReason } from '../../../src/domain/entities';
import type { ServerContext } from '../context';
import type { ScoringJob } from '../database/documents';
import { listDocuments } from '../database/queries';
import { pickShard } from '../database/shards';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { deriveSubmissionState } from '../submissions/reports';

/** A job that no worker has claimed after this time is assumed to have lost its trigger event. */
const DELIVERY_TIMEOUT_MS = MINUTE_MS;
/** The 60-second scoring timeout, plus time to commit the result. */
const LEASE_DURATION_MS = 75 * SECOND_MS;
const RETRY_DELAYS_MS = [MINUTE_MS, 2 * MINUTE_MS, 4 * MINUTE_MS];

/** Creates a job document, which triggers `runScoringJob`. */
export function enqueueJob(
  context: ServerContext,
  transaction: Transaction,
  job: Omit<ScoringJob, 'state' | 'dueAt' | 'shard'>,
): void {
  const dueAt = context.now() + DELIVERY_TIMEOUT_MS;
  transaction.create(context.collections.scoringJobs.doc(job.id), {
    ...job,
    state: 'queued',
    dueAt,
    shard: pickShard(),
  });
}

/**
 * Takes the lease on the submission's queued job, or resolves to null. The job is found by submission, so an
 * event that is delivered after the tick has replaced its job document still does useful work.
 */
export async function claimJob(context: ServerContext, submissionId: string): Promise<ScoringJob | null> {
  const { scoringJobs } = context.collections;
  const [candidate] = await listDocuments(scoringJobs.where('submissionId', '==', submissionId));
  if (candidate?.state !== 'queued') return null;
  return runTransaction(context.firestore, async (transaction) => {
    const [job] = await readDocuments(transaction, scoringJobs.doc(candidate.id));
    if (job?.state !== 'queued') return null;
    const dueAt = context.now() + LEASE_DURATION_MS;
    const claimedJob: ScoringJob = { ...job, state: 'running', runCount: job.runCount + 1, dueAt };
    transaction.set(scoringJobs.doc(job.id), claimedJob);
    return claimedJob;
  });
}

/** Runs `commit` only while the lease holds. A job document is claimed once, so its id identifies the lease. */
export function commitUnderLease(
  context: ServerContext,
  jobId: string,
  commit: (transaction: Transaction) => Promise<void>,
): Promise<void> {
  return runTransaction(context.firestore, async (transaction) => {
    const [job] = await readDocuments(transaction, context.collections.scoringJobs.doc(jobId));
    if (job?.state === 'running' && context.now() < job.dueAt) await commit(transaction);
  });
}

/** Records why the job's submission has no AI result. A submission that the teacher scored stays `scored`. */
export async function markSubmissionFailed(
  context: ServerContext,
  transaction: Transaction,
  { submissionId }: ScoringJob,
  failure: { failureReason: FailureReason; needsTeacher: boolean },
): Promise<void> {
  const { submissions, reports } = context.collections;
  const [submission, report] = await readDocuments(
    transaction,
    submissions.doc(submissionId),
    reports.doc(submissionId),
  );
  if (!submission) return;
  const state = deriveSubmissionState(report, failure.failureReason);
  updateDocument(transaction, submissions.doc(submissionId), { ...failure, state });
}

/** Schedules a retry after a `scoring-error`. Otherwise, or when no retry remains, the teacher has to score. */
export async function failJob(
  context: ServerContext,
  transaction: Transaction,
  job: ScoringJob,
  failureReason: FailureReason,
): Promise<void> {
  const reference = context.collections.scoringJobs.doc(job.id);
  const retryDelayMs = failureReason === 'scoring-error' ? RETRY_DELAYS_MS[job.runCount - 1] : undefined;
  await markSubmissionFailed(context, transaction, job, {
    failureReason,
    needsTeacher: retryDelayMs === undefined,
  });
  if (retryDelayMs === undefined) transaction.delete(reference);
  else updateDocument(transaction, reference, { state: 'backoff', dueAt: context.now() + retryDelayMs });
}
