import type { ServerContext } from '../context';
import { visitDocuments } from '../database/queries';
import { selectDueInAllShards } from '../database/shards';
import { readDocuments, runTransaction } from '../database/transactions';
import { enqueueJob, failJob, markSubmissionFailed } from './jobStates';

function recoverJob(context: ServerContext, jobId: string): Promise<void> {
  const { scoringJobs } = context.collections;
  return runTransaction(context.firestore, async (transaction) => {
    const [job] = await readDocuments(transaction, scoringJobs.doc(jobId));
    if (!job || job.dueAt > context.now()) return;
    if (job.state === 'running') {
      await failJob(context, transaction, job, 'scoring-error');
      return;
    }
    if (job.state === 'queued') {
      // Tells the family that scoring is delayed. No run has started, so no retry is used.
      await markSubmissionFailed(context, transaction, job, {
        failureReason: 'scoring-error',
        needsTeacher: false,
      });
    }
    // Only a new document fires the trigger, and only the triggered function has the models.
    transaction.delete(scoringJobs.doc(jobId));
    enqueueJob(context, transaction, { ...job, id: scoringJobs.doc().id });
  });
}

/** Fails the jobs whose lease has expired, and enqueues again those that are due a retry or were not delivered. */
export function recoverDueJobs(context: ServerContext): Promise<void> {
  const dueJobs = selectDueInAllShards(context.collections.scoringJobs, 'dueAt', context.now());
  return visitDocuments(dueJobs, ({ id }) => recoverJob(context, id));
}
