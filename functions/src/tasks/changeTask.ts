import type { Transaction } from 'firebase-admin/firestore';

import type { Task } from '../../../src/domain/entities';
import { getTaskStatus } from '../../../src/domain/taskSchedule';
import { listEnrolledStudents } from '../classes/enrollment';
import type { ServerContext } from '../context';
import type { StoredTask } from '../database/documents';
import { readDocuments, runTransaction } from '../database/transactions';
import { notifyFamilies } from '../notifications/notifyFamilies';

/** Returns the task to store, or undefined to store nothing. */
type TaskChange = (task: StoredTask | undefined, transaction: Transaction) => Promise<StoredTask | undefined>;

export async function notifyTaskStarted(context: ServerContext, task: Task): Promise<void> {
  await notifyFamilies(context, 'taskStarted', task, await listEnrolledStudents(context, task.classId));
}

/**
 * Applies `change` in a transaction and brings the stored status up to date. Every update of a task goes
 * through here, so exactly one caller sees it move from scheduled to active and notifies the families.
 */
export async function changeTask(context: ServerContext, taskId: string, change: TaskChange): Promise<void> {
  const reference = context.collections.tasks.doc(taskId);
  const startedTask = await runTransaction(context.firestore, async (transaction) => {
    const [task] = await readDocuments(transaction, reference);
    const changedTask = await change(task, transaction);
    if (!task || !changedTask) return null;
    const status = getTaskStatus(changedTask, context.now());
    transaction.set(reference, { ...changedTask, status });
    return task.status === 'scheduled' && status === 'active' ? changedTask : null;
  });
  if (startedTask) await notifyTaskStarted(context, startedTask);
}
