import type { Transaction } from 'firebase-admin/firestore';

import { getWorkId, type BookTask, type ReadingLogEntry, type Report } from '../../../src/domain/entities';
import { assessBookLog } from '../../../src/domain/scoring/assessment';
import type { ServerContext } from '../context';
import { visitDocuments } from '../database/queries';
import { readDocuments, runTransaction } from '../database/transactions';
import { reviseReport } from './reports';

/** Recomputes the log's part of a book report. A report whose retelling has no AI result is left unchanged. */
export function writeBookScore(
  context: ServerContext,
  transaction: Transaction,
  report: Report,
  task: BookTask,
  entries: ReadingLogEntry[],
): void {
  if (report.evidence?.type !== 'book_reading') return;
  const assessment = assessBookLog(task, entries, report.evidence.relevance);
  transaction.set(context.collections.reports.doc(report.id), reviseReport(report, assessment));
}

/** Recomputes every book report of a task after its number of days has changed. */
export function refreshTaskBookScores(context: ServerContext, taskId: string): Promise<void> {
  const { tasks, reports, readingLogs } = context.collections;
  const bookReports = reports.where('taskId', '==', taskId).where('type', '==', 'book_reading');
  return visitDocuments(bookReports, ({ id, studentId }) =>
    runTransaction(context.firestore, async (transaction) => {
      const [task, report, log] = await readDocuments(
        transaction,
        tasks.doc(taskId),
        reports.doc(id),
        readingLogs.doc(getWorkId(taskId, studentId)),
      );
      if (report && task?.type === 'book_reading') {
        writeBookScore(context, transaction, report, task, log?.entries ?? []);
      }
    }),
  );
}
