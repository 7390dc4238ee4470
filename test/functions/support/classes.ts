import { randomUUID } from 'node:crypto';

import { findOrCreateUser } from '../../../functions/src/auth/users';
import { CONSENT_VERSION } from '../../../src/domain/entities';
import { mapRange } from './outcomes';
import type { TestServer } from './TestServer';

export const SCHOOL = { name: '实验小学', province: '浙江省', city: '杭州市' };
export const PROFILE = { realName: '林老师', gender: null, gradeTaught: 3 };

export interface TestClass {
  teacherId: string;
  classId: string;
  inviteCode: string;
}

export interface TestStudent {
  parentUserId: string;
  studentId: string;
}

let nextPhoneNumber = 13_900_000_000;

export function createAccount(server: TestServer): Promise<string> {
  return findOrCreateUser(server.context, String(nextPhoneNumber++));
}

export async function createTeacher(server: TestServer): Promise<string> {
  const teacherId = await createAccount(server);
  const school = await server.call('addSchool', teacherId, SCHOOL);
  await server.call('saveTeacherProfile', teacherId, { ...PROFILE, schoolId: school.id });
  return teacherId;
}

export function buildClassRequest(number = 2) {
  return { requestId: randomUUID(), grade: 3, number, color: 'mint' } as const;
}

/** Creates a teacher too, unless `teacherId` is given. */
export async function createClass(
  server: TestServer,
  options: { teacherId?: string; number?: number } = {},
): Promise<TestClass> {
  const teacherId = options.teacherId ?? (await createTeacher(server));
  const { classId, inviteCode } = await server.call(
    'createClass',
    teacherId,
    buildClassRequest(options.number),
  );
  return { teacherId, classId, inviteCode };
}

/** Creates the parent's account too, unless `existingParentId` is given. */
export async function joinClass(
  server: TestServer,
  { inviteCode }: Pick<TestClass, 'inviteCode'>,
  childName: string,
  existingParentId?: string,
): Promise<TestStudent> {
  const parentUserId = existingParentId ?? (await createAccount(server));
  const request = { code: inviteCode, childName, consentVersion: CONSENT_VERSION };
  const { studentId } = await server.call('joinClass', parentUserId, request);
  return { parentUserId, studentId };
}

export function joinStudents(
  server: TestServer,
  schoolClass: TestClass,
  count: number,
): Promise<TestStudent[]> {
  return Promise.all(mapRange(count, (index) => joinClass(server, schoolClass, `学生${index}`)));
}

export function setRemoved(
  server: TestServer,
  { teacherId, studentId }: { teacherId: string; studentId: string },
  removed: boolean,
): Promise<null> {
  return server.call('setStudentRemoved', teacherId, { studentId, removed });
}
