import { FieldValue } from 'firebase-admin/firestore';

import { getWorkId } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { listLoggableDates, upsertLogEntry } from '../../../src/domain/readingLog';
import { toDateKey } from '../../../src/domain/time';
import type { CallHandler } from '../context';
import { buildOwnership } from '../database/ids';
import { readDocuments, runTransaction, updateDocument } from '../database/transactions';
import { assertOwnedByParent } from '../guards';
import { assertTaskAcceptsWork, listAttemptIds } from './attempts';
import { writeBookScore } from './bookScores';

export const saveReadingLog: CallHandler<'saveReadingLog'> = (context, callerId, request) => {
  const { tasks, taskStats, students, readingLogs, submissions, reports } = context.collections;
  const { taskId, studentId, date, minutes, note, queuedAt } = request;
  const logId = getWorkId(taskId, studentId);
  const attemptIds = listAttemptIds(taskId, studentId);

  return runTransaction(context.firestore, async (transaction) => {
    const [task, student, log, attempts, attemptReports] = await readDocuments(
      transaction,
      tasks.doc(taskId),
      students.doc(studentId),
      readingLogs.doc(logId),
      attemptIds.map((id) => submissions.doc(id)),
      attemptIds.map((id) => reports.doc(id)),
    );
    assertOwnedByParent(student, callerId);
    const storedEntry = log?.entries.find((entry) => entry.date === date);
    if (storedEntry?.minutes === minutes && storedEntry.note === note) return null;

    const now = context.now();
    assertTaskAcceptsWork(task, student, now);
    if (task.type !== 'book_reading') throw new AppError('invalid-request');
    const enteredAt = Math.min(queuedAt ?? now, now);
    if (!listLoggableDates(task, enteredAt).includes(date)) throw new AppError('log-date-out-of-range');

    const entries = upsertLogEntry(log?.entries ?? [], {
      date,
      minutes,
      note,
      loggedAt: now,
      late: date < toDateKey(enteredAt),
      offline: queuedAt !== null,
    });
    transaction.set(readingLogs.doc(logId), { ...buildOwnership(taskId, student), id: logId, entries });
    if (!log)
      transaction.update(taskStats.doc(taskId), { loggedStudentIds: FieldValue.arrayUnion(studentId) });
    for (const { id } of attempts) updateDocument(transaction, submissions.doc(id), { readingLog: entries });
    for (const report of attemptReports) writeBookScore(context, transaction, report, task, entries);
    return null;
  });
};
