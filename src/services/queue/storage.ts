import { deleteFile } from '../../device/files';
import { listKeys, readJson, removeJson, writeJson } from '../../device/storage';
import { createStore } from '../store';
import { parseRecord, type WorkRecord } from './schema';

const KEY_PREFIX = 'work/';

/** The readable records of every account, oldest first. Null until they are loaded. */
export const recordStore = createStore<WorkRecord[] | null>(null);

let lastOperation: Promise<unknown> = Promise.resolve();

function getKeyPrefix(parentUserId: string, studentId?: string): string {
  return studentId ? `${KEY_PREFIX}${parentUserId}/${studentId}/` : `${KEY_PREFIX}${parentUserId}/`;
}

/** The key ends in the record's random id, so a new record never overwrites an unreadable one. */
function getRecordKey(record: WorkRecord): string {
  return `${getKeyPrefix(record.parentUserId, record.studentId)}${record.taskId}/${record.id}`;
}

function listFileNames(record: WorkRecord | undefined): string[] {
  return record?.kind === 'submission' ? record.files.map((file) => file.name) : [];
}

function publishRecords(records: WorkRecord[]): WorkRecord[] {
  const sortedRecords = [...records].sort((a, b) => a.savedAt - b.savedAt);
  recordStore.set(sortedRecords);
  return sortedRecords;
}

async function readRecords(): Promise<WorkRecord[]> {
  const keys = await listKeys(KEY_PREFIX);
  const records = await Promise.all(keys.map((key) => readJson(key).then(parseRecord, () => null)));
  return records.filter((record) => record !== null);
}

/** Runs `operation` on the loaded records, after every earlier operation has settled. */
function runExclusively<T>(operation: (records: WorkRecord[]) => T | Promise<T>): Promise<T> {
  const result = lastOperation.then(async () =>
    operation(recordStore.get() ?? publishRecords(await readRecords())),
  );
  // The caller receives the rejection through `result`; the next operation must still run.
  lastOperation = result.catch(() => null);
  return result;
}

export function listRecords(): Promise<WorkRecord[]> {
  return runExclusively((records) => records);
}

/**
 * Atomically replaces the first record that `isTarget` matches with the result of `update`, which receives
 * undefined if none matches. A null result deletes the record. Files that it no longer lists are deleted.
 */
export function updateRecord<Target extends WorkRecord>(
  isTarget: (record: WorkRecord) => record is Target,
  update: (current: Target | undefined) => Target | null,
): Promise<void> {
  return runExclusively(async (records) => {
    const current = records.find(isTarget);
    const next = update(current);
    if (next === current) return;
    const otherRecords = records.filter((record) => record !== current);
    if (next) {
      await writeJson(getRecordKey(next), next);
      publishRecords([...otherRecords, next]);
      const keptNames = listFileNames(next);
      await Promise.all(
        listFileNames(current)
          .filter((name) => !keptNames.includes(name))
          .map(deleteFile),
      );
    } else if (current) {
      // Files go first, so that a crash cannot leave a file that no record lists.
      await Promise.all(listFileNames(current).map(deleteFile));
      await removeJson(getRecordKey(current));
      publishRecords(otherRecords);
    }
  });
}

/** `updateRecord` for the current version of `record`. Does nothing if the record has been deleted. */
export function updateExistingRecord<Target extends WorkRecord>(
  record: Target,
  update: (current: Target) => Target | null,
): Promise<void> {
  return updateRecord(
    (candidate): candidate is Target => candidate.id === record.id,
    (current) => (current ? update(current) : null),
  );
}

/** Deletes the records and files of an account, or of one of its children, including unreadable records. */
export function deleteRecords(parentUserId: string, studentId?: string): Promise<void> {
  return runExclusively(async (records) => {
    const keyPrefix = getKeyPrefix(parentUserId, studentId);
    const isInScope = (record: WorkRecord) => getRecordKey(record).startsWith(keyPrefix);
    publishRecords(records.filter((record) => !isInScope(record)));
    await Promise.all(records.filter(isInScope).flatMap(listFileNames).map(deleteFile));
    await Promise.all((await listKeys(keyPrefix)).map(removeJson));
  });
}
