import { getFileUri } from '../../device/files';
import { AppError, toAppError } from '../../domain/errors';
import { callFunction } from '../../firebase/calls';
import { getMediaStore } from '../mediaService';
import { startActivity } from '../progressService';
import { getSignedInUserId } from '../sessionService';
import type { LogRecord, SubmissionRecord, WorkRecord } from './schema';
import { listRecords, updateExistingRecord } from './storage';

/** Stops a send whose account has signed out, or whose record was discarded, since the previous request. */
async function assertSendable(record: WorkRecord): Promise<void> {
  const records = await listRecords();
  if (getSignedInUserId() !== record.parentUserId) throw new AppError('unauthenticated');
  if (!records.some(({ id }) => id === record.id)) throw new AppError('not-found');
}

/** Uploads the file and persists its key, so that a retry does not upload it again. */
async function uploadFile(record: SubmissionRecord, fileName: string): Promise<string> {
  const localUri = await getFileUri(fileName);
  if (!localUri) throw new AppError('media-missing');
  await assertSendable(record);
  const mediaKey = await getMediaStore().put(localUri);
  await updateExistingRecord(record, (current) => ({
    ...current,
    files: current.files.map((file) => (file.name === fileName ? { ...file, mediaKey } : file)),
  }));
  return mediaKey;
}

async function uploadAndSubmit(record: SubmissionRecord): Promise<number> {
  const mediaKeys: string[] = [];
  for (const file of record.files) mediaKeys.push(file.mediaKey ?? (await uploadFile(record, file.name)));
  await assertSendable(record);
  const { id: requestId, taskId, taskRevision, studentId } = record;
  const response = await callFunction('scoreSubmission', {
    requestId,
    taskId,
    taskRevision,
    studentId,
    mediaKeys,
  });
  return response.attempt;
}

/** Resolves to the attempt number once the server holds the submission. Safe to repeat. */
export async function sendSubmission(record: SubmissionRecord): Promise<number> {
  const stopActivity = startActivity(record, 'uploading');
  try {
    return await uploadAndSubmit(record);
  } catch (error) {
    // The server purges uploads that no submission uses, so a key from an earlier send may have expired.
    const hasEarlierKeys = record.files.some((file) => file.mediaKey !== null);
    if (!hasEarlierKeys || toAppError(error).code !== 'media-missing') throw error;
    return await uploadAndSubmit({
      ...record,
      files: record.files.map(({ name }) => ({ name, mediaKey: null })),
    });
  } finally {
    stopActivity();
  }
}

export async function sendLog(record: LogRecord): Promise<void> {
  await assertSendable(record);
  const { taskId, studentId, date, minutes, note } = record;
  const queuedAt = record.isDeferred ? record.savedAt : null;
  await callFunction('saveReadingLog', { taskId, studentId, date, minutes, note, queuedAt });
}
