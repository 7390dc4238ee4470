import { Timestamp } from 'firebase-admin/firestore';

import { validateExtension } from '../../../src/domain/deadlineExtension';
import { AppError } from '../../../src/domain/errors';
import { getTaskStatus } from '../../../src/domain/taskSchedule';
import type { CallHandler, ServerContext } from '../context';
import { visitDocuments } from '../database/queries';
import { assertOwnedByTeacher, assertValid } from '../guards';
import { refreshTaskBookScores } from '../submissions/bookScores';
import { changeTask } from './changeTask';

// Book scores are refreshed even when the task is unchanged, so repeating a call completes an interrupted one.

export const endTask: CallHandler<'endTask'> = async (context, callerId, { taskId }) => {
  await changeTask(context, taskId, async (task) => {
    assertOwnedByTeacher(task, callerId);
    const now = context.now();
    const status = getTaskStatus(task, now);
    if (status === 'scheduled') throw new AppError('task-not-started');
    return status === 'ended' ? task : { ...task, endedAt: now };
  });
  await refreshTaskBookScores(context, taskId);
  return null;
};

export const extendDeadline: CallHandler<'extendDeadline'> = async (
  context,
  callerId,
  { taskId, deadline },
) => {
  await changeTask(context, taskId, async (task) => {
    assertOwnedByTeacher(task, callerId);
    if (task.deadline === deadline && task.endedAt === null) return task;
    assertValid(validateExtension(task, deadline, context.now()));
    return { ...task, deadline, endedAt: null };
  });
  await refreshTaskBookScores(context, taskId);
  return null;
};

/** Stores the status of every task whose start or deadline has passed. */
export async function advanceTaskStatuses(context: ServerContext): Promise<void> {
  const { tasks } = context.collections;
  const now = Timestamp.fromMillis(context.now());
  const dueQueries = [
    tasks.where('status', '==', 'scheduled').where('startsAt', '<=', now),
    tasks.where('status', '==', 'active').where('deadline', '<=', now),
  ];
  for (const query of dueQueries) {
    await visitDocuments(query, ({ id }) => changeTask(context, id, async (task) => task));
  }
}
