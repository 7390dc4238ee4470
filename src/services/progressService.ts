import { isOnline } from '../device/network';
import { ACTIVITY_HEARTBEAT_MS, getWorkId, type Activity, type WorkOwnership } from '../domain/entities';
import { increment, mergeDocument, serverTimestamp, type DocumentFields } from '../firebase/writes';

interface RunningActivity {
  workId: string;
  activity: Activity;
}

/** In start order. When activities of one work id overlap, the latest is reported. */
let runningActivities: RunningActivity[] = [];

/** Progress is advisory, so a refused write (a withdrawn task, a removed student) is only logged. */
function writeProgress(ownership: WorkOwnership, fields: DocumentFields<'taskProgress'>): void {
  const { taskId, studentId, classId, teacherId, parentUserId } = ownership;
  const document = { taskId, studentId, classId, teacherId, parentUserId, ...fields };
  mergeDocument('taskProgress', getWorkId(taskId, studentId), document).catch((error: unknown) =>
    console.info('taskProgress write failed', error),
  );
}

export function reportOpened(ownership: WorkOwnership): void {
  writeProgress(ownership, { openedAt: serverTimestamp() });
}

export function reportTake(ownership: WorkOwnership): void {
  writeProgress(ownership, { takeCount: increment(1), lastTakeAt: serverTimestamp() });
}

/** Reports `activity`, with a heartbeat, until the returned function is called. */
export function startActivity(ownership: WorkOwnership, activity: Exclude<Activity, 'idle'>): () => void {
  const workId = getWorkId(ownership.taskId, ownership.studentId);
  const entry = { workId, activity };

  function writeActivity(): void {
    // An offline write would be delivered later with a fresh timestamp and would look current.
    if (!isOnline()) return;
    const latestEntry = runningActivities.findLast((candidate) => candidate.workId === workId);
    writeProgress(ownership, { activity: latestEntry?.activity ?? 'idle', activityAt: serverTimestamp() });
  }

  runningActivities = [...runningActivities, entry];
  writeActivity();
  const heartbeatTimer = setInterval(writeActivity, ACTIVITY_HEARTBEAT_MS);
  return () => {
    clearInterval(heartbeatTimer);
    runningActivities = runningActivities.filter((candidate) => candidate !== entry);
    writeActivity();
  };
}
