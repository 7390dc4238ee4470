import { subscribeToForeground } from '../../device/appState';
import { isOnline, subscribeToNetwork } from '../../device/network';
import { MINUTE_MS, SECOND_MS } from '../../domain/durations';
import { toAppError, type ErrorCode } from '../../domain/errors';
import { getSignedInUserId } from '../sessionService';
import { createStore } from '../store';
import type { LogRecord, SubmissionRecord, WorkRecord } from './schema';
import { sendLog, sendSubmission } from './sendRecord';
import { listRecords, updateExistingRecord } from './storage';

const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 2 * MINUTE_MS;

/** Failures that leave a record queued. Any other code is a refusal. */
const TRANSIENT_CODES: readonly ErrorCode[] = [
  'offline',
  'unreachable',
  'unknown',
  'unauthenticated',
  'rate-limited',
  'provider-missing',
  'task-not-started',
];

/** A record that the server has acknowledged. */
export type Receipt = (SubmissionRecord & { attempt: number }) | LogRecord;

export interface SyncStatus {
  sendingId: string | null;
  /** The last transient failure of each record, by record id. */
  failureCodes: Record<string, ErrorCode>;
  /** Oldest first. Screens show these until the server's snapshot, which can arrive later, replaces them. */
  receipts: Receipt[];
}

/** Kept in memory only: after a restart, nothing is being sent. */
export const syncStatusStore = createStore<SyncStatus>({ sendingId: null, failureCodes: {}, receipts: [] });

let runningSync: Promise<void> | null = null;
let isPassRequested = false;
let failedPassCount = 0;
let retryTimer: ReturnType<typeof setTimeout> | undefined;

function updateStatus(update: (status: SyncStatus) => Partial<SyncStatus>): void {
  const status = syncStatusStore.get();
  syncStatusStore.set({ ...status, ...update(status) });
}

async function deliverRecord(record: WorkRecord): Promise<Receipt> {
  if (record.kind === 'submission') return { ...record, attempt: await sendSubmission(record) };
  await sendLog(record);
  return record;
}

/** Applies `update` unless the parent has edited the record since `sentRecord` was read. */
function settleRecord(
  sentRecord: WorkRecord,
  update: (current: WorkRecord) => WorkRecord | null,
): Promise<void> {
  return updateExistingRecord(sentRecord, (current) =>
    current.kind === 'log' && current !== sentRecord ? current : update(current),
  );
}

/** Resolves to false if `record` needs a retry. */
async function syncRecord(record: WorkRecord): Promise<boolean> {
  updateStatus(() => ({ sendingId: record.id }));
  try {
    const receipt = await deliverRecord(record);
    updateStatus(({ receipts }) => ({ receipts: [...receipts, receipt] }));
    await settleRecord(record, () => null);
    return true;
  } catch (error) {
    const { code } = toAppError(error);
    if (!TRANSIENT_CODES.includes(code)) {
      await settleRecord(record, (current) => ({
        ...markDeferred(current),
        state: 'refused',
        refusalCode: code,
      }));
      return true;
    }
    updateStatus(({ failureCodes }) => ({ failureCodes: { ...failureCodes, [record.id]: code } }));
    await settleRecord(record, markDeferred);
    return false;
  } finally {
    updateStatus(() => ({ sendingId: null }));
  }
}

function markDeferred(record: WorkRecord): WorkRecord {
  return record.kind === 'log' ? { ...record, isDeferred: true } : record;
}

/** Sends each queued record of the signed-in account once. Resolves to false if any needs a retry. */
async function runPass(): Promise<boolean> {
  const userId = getSignedInUserId();
  const records = await listRecords();
  let isComplete = true;
  for (const record of records.filter(
    ({ parentUserId, state }) => parentUserId === userId && state === 'queued',
  )) {
    if (!isOnline() || !(await syncRecord(record))) isComplete = false;
  }
  return isComplete;
}

async function runSync(): Promise<void> {
  let isComplete = true;
  while (isPassRequested) {
    isPassRequested = false;
    // A pass rejects only if the device's storage fails, which is retried like a network failure.
    isComplete = await runPass().catch(() => false);
  }
  runningSync = null;
  failedPassCount = isComplete ? 0 : failedPassCount + 1;
  if (!isComplete && isOnline()) {
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failedPassCount - 1), MAX_RETRY_DELAY_MS);
    retryTimer = setTimeout(syncQueue, delayMs);
  }
}

/** Sends the queued records. A call made during a sync joins it and adds one pass. Never rejects. */
export function syncQueue(): Promise<void> {
  clearTimeout(retryTimer);
  isPassRequested = true;
  runningSync ??= runSync();
  return runningSync;
}

/** Syncs now, on reconnection and on return to the foreground. Returns the stop function. */
export function startQueueSync(): () => void {
  function restartSync(): void {
    failedPassCount = 0;
    void syncQueue();
  }
  const unsubscribeFromNetwork = subscribeToNetwork(restartSync);
  const unsubscribeFromForeground = subscribeToForeground(restartSync);
  restartSync();
  return () => {
    unsubscribeFromNetwork();
    unsubscribeFromForeground();
    clearTimeout(retryTimer);
  };
}
