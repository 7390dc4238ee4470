import { useEffect } from 'react';

import { startPushHandling } from '../services/pushService';
import { resumeRefusedRecords } from '../services/queue/resume';
import { startQueueSync } from '../services/queue/sync';
import { useOpenAssignments } from './useFamilyTasks';
import { useLocalRecords } from './useLocalWork';

/** Runs the upload queue and push handling. Mount it once for a signed-in parent. */
export function useFamilyBackgroundWork(): void {
  const records = useLocalRecords();
  const assignments = useOpenAssignments();

  useEffect(() => startQueueSync(), []);
  useEffect(() => startPushHandling(), []);

  useEffect(() => {
    if (assignments.status === 'ready') void resumeRefusedRecords(records, assignments.data);
  }, [records, assignments]);
}
