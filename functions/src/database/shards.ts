import { Timestamp, type CollectionReference, type Query } from 'firebase-admin/firestore';
import { randomInt } from 'node:crypto';

import type { EpochMs } from '../../../src/domain/time';

// An index on a rising value limits a collection to 500 writes a second. The collections that every submission
// writes and that the tick scans by time index that time behind a random shard number instead.

const SHARD_COUNT = 10;
const SHARDS = Array.from({ length: SHARD_COUNT }, (_, shard) => shard);

export function pickShard(): number {
  return randomInt(SHARD_COUNT);
}

/** Selects the documents of every shard whose `timeField` is at or before `time`. */
export function selectDueInAllShards<T extends { shard: number }>(
  collection: CollectionReference<T>,
  timeField: keyof T & string,
  time: EpochMs,
): Query<T> {
  return collection.where('shard', 'in', SHARDS).where(timeField, '<=', Timestamp.fromMillis(time));
}
