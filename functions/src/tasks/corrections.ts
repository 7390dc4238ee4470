import type { Transaction } from 'firebase-admin/firestore';

import { AppError } from '../../../src/domain/errors';
import { validateDeadline } from '../../../src/domain/taskSchedule';
import type { CallHandler, ServerContext } from '../context';
import { readDocuments, runTransaction } from '../database/transactions';
import { assertOwnedByTeacher, assertValid } from '../guards';
import { changeTask } from './changeTask';
import { resolveContentFields, writeKeyTerms } from './content';

/** A first submission or log reads the task and writes its stats, so it is serialized with this transaction. */
async function assertTaskHasNoWork(
  context: ServerContext,
  transaction: Transaction,
  taskId: string,
): Promise<void> {
  const [stats] = await readDocuments(transaction, context.collections.taskStats.doc(taskId));
  if (stats && stats.submittedStudentIds.length + stats.loggedStudentIds.length > 0) {
    throw new AppError('task-has-work');
  }
}

export const correctTask: CallHandler<'correctTask'> = async (context, callerId, request) => {
  const { requestId, taskId, content, deadline } = request;
  const contentFields = await resolveContentFields(content);
  await changeTask(context, taskId, async (task, transaction) => {
    assertOwnedByTeacher(task, callerId);
    if (task.requestId === requestId) return undefined;
    await assertTaskHasNoWork(context, transaction, taskId);
    const now = context.now();
    const requestedStart = request.startsAt ?? now;
    // A task that has started keeps its start time, unless the start is moved into the future.
    const startsAt = requestedStart > now ? requestedStart : Math.min(task.startsAt, now);
    assertValid(validateDeadline(startsAt, deadline, now));

    writeKeyTerms(context, transaction, task, content);
    // `task` is not spread, because a changed `type` must not keep the fields of the previous type.
    const { id, classId, teacherId, batchId, status, createdAt } = task;
    const keptFields = { id, classId, teacherId, batchId, status, createdAt };
    return {
      ...keptFields,
      ...contentFields,
      startsAt,
      deadline,
      endedAt: null,
      requestId,
      revision: task.revision + 1,
    };
  });
  return null;
};

export const withdrawTask: CallHandler<'withdrawTask'> = (context, callerId, { taskId }) => {
  const { tasks, taskStats, taskKeyTerms, deletions } = context.collections;
  return runTransaction(context.firestore, async (transaction) => {
    const [task] = await readDocuments(transaction, tasks.doc(taskId));
    if (!task) return null;
    assertOwnedByTeacher(task, callerId);
    await assertTaskHasNoWork(context, transaction, taskId);

    transaction.delete(tasks.doc(taskId));
    transaction.delete(taskStats.doc(taskId));
    transaction.delete(taskKeyTerms.doc(taskId));
    transaction.set(deletions.doc(taskId), { id: taskId, kind: 'task', dueAt: context.now() });
    return null;
  });
};
