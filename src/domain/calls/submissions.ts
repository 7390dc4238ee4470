import { z } from 'zod';

import { VERDICTS } from '../entities';
import { parseLogNote, parseTeacherComment } from '../input/freeText';
import { LIMITS } from '../limits';
import { MEDIA_CONTENT_TYPES, type UploadTarget } from '../media';
import type { EpochMs } from '../time';
import { createIntegerField, createParsedField, idField, timeField } from './fields';

export const submissionRequests = {
  createUpload: z.strictObject({ contentType: z.enum(MEDIA_CONTENT_TYPES), byteCount: z.int().positive() }),
  getMediaUrl: z.strictObject({ key: idField }),
  /** Deletes an upload of the caller's that no submission uses. */
  discardUpload: z.strictObject({ key: idField }),
  scoreSubmission: z.strictObject({
    requestId: idField,
    taskId: idField,
    taskRevision: z.int().positive(),
    studentId: idField,
    mediaKeys: z
      .array(idField)
      .min(1)
      .max(LIMITS.maxPhotoCount)
      .refine((keys) => new Set(keys).size === keys.length),
  }),
  saveReadingLog: z.strictObject({
    taskId: idField,
    studentId: idField,
    date: z.iso.date(),
    minutes: createIntegerField(LIMITS.loggedMinutes),
    note: createParsedField(parseLogNote),
    /** The phone's time of entry when the log was queued offline; otherwise null. */
    queuedAt: timeField.nullable(),
  }),
  /** Replaces the teacher's whole review of one attempt. An empty `teacherComment` clears it. */
  reviewSubmission: z.strictObject({
    submissionId: idField,
    teacherScore: createIntegerField(LIMITS.score).nullable(),
    teacherComment: createParsedField(parseTeacherComment),
    corrections: z
      .array(z.strictObject({ index: z.int().nonnegative(), verdict: z.enum(VERDICTS) }))
      .max(LIMITS.taskTextLength.max),
  }),
  toggleFlower: z.strictObject({
    taskId: idField,
    studentIds: z.array(idField).min(1).max(LIMITS.maxStudentsPerClass),
    on: z.boolean(),
  }),
};

export interface SubmissionResponses {
  createUpload: { key: string; target: UploadTarget };
  getMediaUrl: { url: string; expiresAt: EpochMs };
  discardUpload: null;
  scoreSubmission: { submissionId: string; attempt: number };
  saveReadingLog: null;
  reviewSubmission: null;
  toggleFlower: null;
}
