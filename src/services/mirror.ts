import { deleteAllRows, deleteRow, selectRow, upsertRow } from '../device/mirrorDatabase';
import type { EpochMs } from '../domain/time';
import { getSignedInUserId } from './sessionService';

export interface MirrorEntry<T> {
  data: T;
  savedAt: EpochMs;
}

/** The mirror is only a copy of server data, so the app continues without it (full disk, second browser tab). */
function reportMirrorFailure(error: unknown): null {
  console.info('List mirror operation failed', error);
  return null;
}

/** Runs `operation` on the signed-in account's row for `key`. Does nothing when signed out. */
async function accessRow<T>(key: string, operation: (rowKey: string) => Promise<T>): Promise<T | null> {
  const userId = getSignedInUserId();
  return userId === null ? null : operation(`${userId}:${key}`).catch(reportMirrorFailure);
}

export function readMirror<T>(key: string): Promise<MirrorEntry<T> | null> {
  return accessRow(key, async (rowKey) => {
    const row = await selectRow(rowKey);
    return row && { data: JSON.parse(row.json) as T, savedAt: row.savedAt };
  });
}

export async function writeMirror(key: string, data: unknown): Promise<void> {
  await accessRow(key, (rowKey) => upsertRow(rowKey, { json: JSON.stringify(data), savedAt: Date.now() }));
}

export async function removeFromMirror(key: string): Promise<void> {
  await accessRow(key, deleteRow);
}

export async function clearMirror(): Promise<void> {
  await deleteAllRows().catch(reportMirrorFailure);
}
