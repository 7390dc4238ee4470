import { z } from 'zod';

import { CLASS_COLORS, CONSENT_VERSION, type ClassColor } from '../entities';
import { AppError } from '../errors';
import { parseInviteCode } from '../input/inviteCode';
import { parseChildName } from '../input/names';
import { LIMITS } from '../limits';
import { createIntegerField, createParsedField, idField } from './fields';

const childNameField = createParsedField(parseChildName);
const inviteCodeField = createParsedField(parseInviteCode);
const nameListField = z.array(childNameField).refine((names) => names.length <= LIMITS.maxStudentsPerClass, {
  params: { error: new AppError('name-list-too-long', { max: LIMITS.maxStudentsPerClass }) },
});

export const classRequests = {
  createClass: z.strictObject({
    requestId: idField,
    grade: createIntegerField(LIMITS.grade),
    number: createIntegerField(LIMITS.classNumber),
    color: z.enum(CLASS_COLORS),
  }),
  /** An omitted field is left unchanged. The client SDK sends `undefined` as null. */
  updateClass: z.strictObject({
    classId: idField,
    inviteActive: z.boolean().nullish(),
    expectedNames: nameListField.nullish(),
  }),
  resetInviteCode: z.strictObject({ requestId: idField, classId: idField }),
  deleteClass: z.strictObject({ classId: idField }),
  previewInvite: z.strictObject({ code: inviteCodeField }),
  joinClass: z.strictObject({
    code: inviteCodeField,
    childName: childNameField,
    consentVersion: createIntegerField({ min: 1, max: CONSENT_VERSION }),
  }),
  renameStudent: z.strictObject({ studentId: idField, name: childNameField }),
  setStudentRemoved: z.strictObject({ studentId: idField, removed: z.boolean() }),
};

export interface InvitePreview {
  schoolName: string;
  className: string;
  classColor: ClassColor;
  teacherName: string;
  /** The caller's children who are already in the class. */
  joinedChildNames: string[];
}

export interface ClassResponses {
  /** `isDuplicate`: she already had this class this school year, and the response describes that one. */
  createClass: { classId: string; inviteCode: string; isDuplicate: boolean };
  updateClass: null;
  resetInviteCode: { inviteCode: string };
  deleteClass: null;
  previewInvite: InvitePreview;
  joinClass: { studentId: string; alreadyJoined: boolean };
  renameStudent: null;
  setStudentRemoved: null;
}
