import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { DAY_MS } from '../domain/durations';
import type { EpochMs } from '../domain/time';

/** `MIGRATIONS[n]` upgrades a database from `user_version` n to n + 1. Append only. */
const MIGRATIONS = [
  'CREATE TABLE entries (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL, savedAt INTEGER NOT NULL)',
];

/** Longer than the longest task, so the data of an open task is never pruned. */
const RETENTION_MS = 90 * DAY_MS;

export interface MirrorRow {
  json: string;
  savedAt: EpochMs;
}

let databasePromise: Promise<SQLiteDatabase> | undefined;

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync('list-mirror.db');
  const pragma = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version');
  for (let version = pragma?.user_version ?? 0; version < MIGRATIONS.length; version++) {
    await database.execAsync(`BEGIN; ${MIGRATIONS[version]}; PRAGMA user_version = ${version + 1}; COMMIT;`);
  }
  await database.runAsync(
    'DELETE FROM entries WHERE savedAt < (SELECT MAX(savedAt) FROM entries) - ?',
    RETENTION_MS,
  );
  return database;
}

function getDatabase(): Promise<SQLiteDatabase> {
  databasePromise ??= openDatabase();
  return databasePromise;
}

export async function selectRow(key: string): Promise<MirrorRow | null> {
  return (await getDatabase()).getFirstAsync<MirrorRow>(
    'SELECT json, savedAt FROM entries WHERE key = ?',
    key,
  );
}

export async function upsertRow(key: string, { json, savedAt }: MirrorRow): Promise<void> {
  await (
    await getDatabase()
  ).runAsync('REPLACE INTO entries (key, json, savedAt) VALUES (?, ?, ?)', key, json, savedAt);
}

export async function deleteRow(key: string): Promise<void> {
  await (await getDatabase()).runAsync('DELETE FROM entries WHERE key = ?', key);
}

export async function deleteAllRows(): Promise<void> {
  await (await getDatabase()).runAsync('DELETE FROM entries');
}
