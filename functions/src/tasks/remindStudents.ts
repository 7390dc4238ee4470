import { getWorkId, type Reminder, type Student, type Task } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import { listEnrolledStudents } from '../classes/enrollment';
import type { CallHandler, ServerContext } from '../context';
import { buildOwnership, deriveId } from '../database/ids';
import { getDocument } from '../database/queries';
import { readDocuments, runTransaction } from '../database/transactions';
import { assertOwnedByTeacher, assertTaskActive } from '../guards';
import { notifyFamilies } from '../notifications/notifyFamilies';
import { createRateLimiter } from '../rateLimits';

/** Reads without a lock, so a reminder never delays a submission. A null `selectedIds` selects everyone. */
async function listRecipients(
  context: ServerContext,
  task: Task,
  selectedIds: string[] | null,
): Promise<Student[]> {
  const [students, stats] = await Promise.all([
    listEnrolledStudents(context, task.classId),
    getDocument(context.collections.taskStats.doc(task.id)),
  ]);
  const submittedIds = new Set(stats?.submittedStudentIds);
  return students.filter(
    ({ id }) => !submittedIds.has(id) && (selectedIds === null || selectedIds.includes(id)),
  );
}

export const remindStudents: CallHandler<'remindStudents'> = async (context, teacherId, request) => {
  const { tasks, reminders, rateLimits, taskProgress } = context.collections;
  const { taskId } = request;
  const id = deriveId(taskId, request.requestId);
  const limiter = createRateLimiter('reminders', taskId);

  const recorded = await runTransaction(context.firestore, async (transaction) => {
    const [task, repeatedReminder, log] = await readDocuments(
      transaction,
      tasks.doc(taskId),
      reminders.doc(id),
      rateLimits.doc(limiter.id),
    );
    assertOwnedByTeacher(task, teacherId);
    if (repeatedReminder) return { task, reminder: repeatedReminder, recipients: [] };
    const now = context.now();
    assertTaskActive(task, now);
    limiter.assertBelowLimit(log, now);
    const recipients = await listRecipients(context, task, request.studentIds);
    if (recipients.length === 0) throw new AppError('no-recipients');

    const studentIds = recipients.map((student) => student.id);
    const reminder: Reminder = { id, taskId, classId: task.classId, teacherId, studentIds, sentAt: now };
    transaction.create(reminders.doc(id), reminder);
    transaction.set(rateLimits.doc(limiter.id), limiter.appendEvent(log, now));
    for (const student of recipients) {
      const progress = { ...buildOwnership(taskId, student), remindedAt: now };
      transaction.set(taskProgress.doc(getWorkId(taskId, student.id)), progress, { merge: true });
    }
    return { task, reminder, recipients };
  });

  // Checked after the commit: families see the reminder in My tasks even when no push can be sent.
  if (!context.ports.pushSender) throw new AppError('provider-missing', { provider: 'PushSender' });
  await notifyFamilies(context, 'reminder', recorded.task, recorded.recipients);
  const { studentIds, sentAt } = recorded.reminder;
  return { remindedCount: studentIds.length, nextAllowedAt: sentAt + LIMITS.reminderIntervalMs };
};
