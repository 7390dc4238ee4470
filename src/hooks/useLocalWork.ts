import { useMemo } from 'react';

import { getLocalWorkStatus, type LocalWorkStatus } from '../domain/workStatus';
import type { WorkRecord } from '../services/queue/schema';
import { recordStore } from '../services/queue/storage';
import { syncStatusStore } from '../services/queue/sync';
import { useAccount } from './useAccount';
import { useStore } from './useStore';

/** Returns the drafts and the queued and refused work of the signed-in account, oldest first. */
export function useLocalRecords(): WorkRecord[] {
  const userId = useAccount().id;
  const records = useStore(recordStore);
  return useMemo(() => (records ?? []).filter((record) => record.parentUserId === userId), [records, userId]);
}

/** Counts the queued and refused submissions and logs of the signed-in account. */
export function useUnsentWorkCount(): number {
  return useLocalRecords().filter((record) => record.state !== 'draft').length;
}

export function useRecordStatus(record: WorkRecord): LocalWorkStatus {
  return getLocalWorkStatus(record, useStore(syncStatusStore).sendingId === record.id);
}
