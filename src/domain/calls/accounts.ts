import { z } from 'zod';

import { GENDERS, type School } from '../entities';
import { parseSchoolName, parseTeacherName } from '../input/names';
import { parsePhone, parseSmsCode } from '../input/phone';
import { LIMITS } from '../limits';
import { createIntegerField, createParsedField, idField } from './fields';

const phoneField = createParsedField(parsePhone);
const regionNameField = z.string().trim().min(2).max(30);

export const accountRequests = {
  requestCode: z.strictObject({ phone: phoneField }),
  verifyCode: z.strictObject({ phone: phoneField, code: createParsedField(parseSmsCode) }),
  addSchool: z.strictObject({
    name: createParsedField(parseSchoolName),
    province: regionNameField,
    city: regionNameField,
  }),
  saveTeacherProfile: z.strictObject({
    realName: createParsedField(parseTeacherName),
    gender: z.enum(GENDERS).nullable(),
    gradeTaught: createIntegerField(LIMITS.grade),
    schoolId: idField,
  }),
  deleteAccount: z.strictObject({}),
  /** Deletes one of the caller's children, with that child's work and media. */
  withdrawChild: z.strictObject({ studentId: idField }),
};

export interface AccountResponses {
  requestCode: null;
  verifyCode: { token: string };
  addSchool: School;
  saveTeacherProfile: null;
  deleteAccount: null;
  withdrawChild: null;
}
