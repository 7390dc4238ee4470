import { createHash } from 'node:crypto';

import type { SchoolClass, Student, WorkOwnership } from '../../../src/domain/entities';
import { getNameKey } from '../../../src/domain/input/names';

const DERIVED_ID_LENGTH = 24;

/** Returns an opaque document id that is the same for the same `parts`. */
export function deriveId(...parts: (string | number)[]): string {
  return createHash('sha256').update(JSON.stringify(parts)).digest('hex').slice(0, DERIVED_ID_LENGTH);
}

/** firestore.rules builds the same id. */
export function getMemberId(classId: string, parentUserId: string): string {
  return `${classId}_${parentUserId}`;
}

export function getStudentNameId(classId: string, name: string): string {
  return deriveId(classId, getNameKey(name));
}

export function getClassNameId(schoolClass: Pick<SchoolClass, 'teacherId' | 'schoolYear' | 'name'>): string {
  return deriveId(schoolClass.teacherId, schoolClass.schoolYear, schoolClass.name);
}

export function buildOwnership(taskId: string, student: Student): WorkOwnership {
  return pickOwnership({ ...student, taskId, studentId: student.id });
}

export function pickOwnership({
  taskId,
  studentId,
  classId,
  teacherId,
  parentUserId,
}: WorkOwnership): WorkOwnership {
  return { taskId, studentId, classId, teacherId, parentUserId };
}
