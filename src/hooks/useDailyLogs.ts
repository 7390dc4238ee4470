import { belongsToAssignment, type Assignment } from '../domain/assignments';
import type { ReadingLogEntry } from '../domain/entities';
import { upsertLogEntry } from '../domain/readingLog';
import { toDateKey } from '../domain/time';
import { getLiveData } from '../services/live';
import type { LogRecord } from '../services/queue/schema';
import { syncStatusStore } from '../services/queue/sync';
import { buildAssignmentQuery } from './useAssignmentWork';
import { useLiveQuery } from './useLive';
import { useLocalRecords } from './useLocalWork';
import { useStore } from './useStore';

export interface DailyLog extends ReadingLogEntry {
  /** Set while the log is queued or refused. */
  unsentRecord?: LogRecord;
}

function toLogEntry({ date, minutes, note, savedAt, isDeferred }: LogRecord): ReadingLogEntry {
  return { date, minutes, note, loggedAt: savedAt, late: toDateKey(savedAt) > date, offline: isDeferred };
}

export function toUnsentLog(record: LogRecord): DailyLog {
  return { ...toLogEntry(record), unsentRecord: record };
}

/** Returns the server's logs of a book task, overlaid with this phone's, by date. Null while loading. */
export function useDailyLogs(assignment: Assignment): DailyLog[] | null {
  const readingLogs = useLiveQuery(buildAssignmentQuery('readingLogs', assignment));
  const { receipts } = useStore(syncStatusStore);
  const records = useLocalRecords();
  if (readingLogs.status === 'loading') return null;

  const serverLogs: DailyLog[] = getLiveData(readingLogs)?.[0]?.entries ?? [];
  const acknowledgedLogs = receipts
    .filter((receipt) => receipt.kind === 'log')
    .filter((receipt) => belongsToAssignment(receipt, assignment))
    .filter(({ date, savedAt }) => !serverLogs.some((log) => log.date === date && log.loggedAt >= savedAt))
    .map(toLogEntry);
  const unsentLogs = records
    .filter((record) => record.kind === 'log')
    .filter((record) => belongsToAssignment(record, assignment))
    .map(toUnsentLog);
  return [...acknowledgedLogs, ...unsentLogs].reduce(upsertLogEntry<DailyLog>, serverLogs);
}
