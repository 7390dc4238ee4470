import { z } from 'zod';

import type { StrokeOutline } from '../entities';
import { parseTargetCharacters, parseTaskText, parseTaskTitle } from '../input/freeText';
import { isInRange, LIMITS } from '../limits';
import { countCodePoints } from '../text';
import type { EpochMs } from '../time';
import { createIntegerField, createParsedField, idField, timeField } from './fields';

const titleField = createParsedField(parseTaskTitle);
const textField = createParsedField(parseTaskText);
const targetCharactersField = createParsedField(parseTargetCharacters);
const chapterNumberField = createIntegerField(LIMITS.chapterNumber);
const keyTermsField = z
  .array(z.string().refine((term) => isInRange(countCodePoints(term), LIMITS.keyTermLength)))
  .max(LIMITS.keyTermCount.max);

/** One reading per scored character, or null to let the server derive the readings. */
const pinyinField = z
  .array(z.string().regex(/^[\p{Script=Latin}\p{M} ]{0,24}$/u))
  .max(LIMITS.taskTextLength.max)
  .nullable();

const commonContentFields = {
  title: titleField,
  libraryItemId: z.string().max(200).nullable(),
  author: z.string().max(100).nullable(),
  dynasty: z.string().max(20).nullable(),
};

export const taskContentSchema = z.discriminatedUnion('type', [
  z.strictObject({
    ...commonContentFields,
    type: z.literal('read_aloud'),
    text: textField,
    pinyin: pinyinField,
  }),
  z.strictObject({
    ...commonContentFields,
    type: z.literal('handwriting'),
    targetChars: targetCharactersField,
    pinyin: pinyinField,
  }),
  z.strictObject({
    ...commonContentFields,
    type: z.literal('book_reading'),
    bookTitle: titleField,
    chapterFrom: chapterNumberField,
    chapterTo: chapterNumberField,
    chapters: z
      .array(z.strictObject({ no: chapterNumberField, title: z.string().max(60) }))
      .max(LIMITS.chapterNumber.max),
    dailyMinutes: createIntegerField(LIMITS.dailyMinutes),
    keyTerms: z.strictObject({ rangeTerms: keyTermsField, bookTerms: keyTermsField }),
  }),
]);

export type TaskContent = z.output<typeof taskContentSchema>;

/** A null `startsAt` means now, by the server's clock. */
const taskDefinitionFields = {
  content: taskContentSchema,
  startsAt: timeField.nullable(),
  deadline: timeField,
};

export const taskRequests = {
  annotateText: z.strictObject({ text: textField }),
  getStrokeOutlines: z.strictObject({ characters: targetCharactersField }),
  publishTasks: z.strictObject({
    requestId: idField,
    classIds: z.array(idField).min(1).max(LIMITS.maxClassesPerPublish),
    ...taskDefinitionFields,
  }),
  correctTask: z.strictObject({ requestId: idField, taskId: idField, ...taskDefinitionFields }),
  withdrawTask: z.strictObject({ taskId: idField }),
  endTask: z.strictObject({ taskId: idField }),
  extendDeadline: z.strictObject({ taskId: idField, deadline: timeField }),
  remindStudents: z.strictObject({
    requestId: idField,
    taskId: idField,
    /** Null selects every student without a submission. */
    studentIds: z.array(idField).min(1).max(LIMITS.maxStudentsPerClass).nullable(),
  }),
};

export interface TaskResponses {
  /** `alternatives` maps each character that has several readings to all of them. */
  annotateText: { pinyin: string[]; alternatives: Record<string, string[]> };
  /** Keyed by character. A character without stroke data is absent. */
  getStrokeOutlines: Record<string, StrokeOutline>;
  /** `taskIds` is in the order of `classIds`. */
  publishTasks: { taskIds: string[] };
  correctTask: null;
  withdrawTask: null;
  endTask: null;
  extendDeadline: null;
  remindStudents: { remindedCount: number; nextAllowedAt: EpochMs };
}
