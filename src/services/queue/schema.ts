import { z } from 'zod';

import { TASK_TYPES } from '../../domain/entities';
import { ERROR_CODES } from '../../domain/errors';

/** Increment it for any incompatible change, and migrate the older versions in `parseRecord`. */
export const RECORD_VERSION = 1;

const baseRecordSchema = z.object({
  version: z.literal(RECORD_VERSION),
  /** For a submission, also the request id that makes `scoreSubmission` idempotent. */
  id: z.string(),
  parentUserId: z.string(),
  studentId: z.string(),
  taskId: z.string(),
  classId: z.string(),
  teacherId: z.string(),
  /** Copied from the task, which may be withdrawn while the record exists. */
  taskTitle: z.string(),
  taskType: z.enum(TASK_TYPES),
  state: z.enum(['draft', 'queued', 'refused']),
  /** The server's reason while `state` is `refused`; otherwise null. */
  refusalCode: z.enum(ERROR_CODES).nullable(),
  /** The phone's time at the parent's last change. */
  savedAt: z.number(),
});

const submissionRecordSchema = baseRecordSchema.extend({
  kind: z.literal('submission'),
  taskRevision: z.number(),
  /** `name` is relative to the file store. `mediaKey` is null until the file is uploaded. */
  files: z.array(z.object({ name: z.string(), mediaKey: z.string().nullable() })),
  /** Null for photos. */
  durationMs: z.number().nullable(),
});

const logRecordSchema = baseRecordSchema.extend({
  kind: z.literal('log'),
  date: z.string(),
  minutes: z.number(),
  note: z.string(),
  /** True if the log was entered offline or a send has failed. */
  isDeferred: z.boolean(),
});

const recordSchema = z.discriminatedUnion('kind', [submissionRecordSchema, logRecordSchema]);

export type SubmissionRecord = z.infer<typeof submissionRecordSchema>;
export type LogRecord = z.infer<typeof logRecordSchema>;
export type WorkRecord = SubmissionRecord | LogRecord;

/** Returns null if `value` is malformed or has an unknown version. */
export function parseRecord(value: unknown): WorkRecord | null {
  return recordSchema.safeParse(value).data ?? null;
}
