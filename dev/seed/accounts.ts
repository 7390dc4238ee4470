import { randomInt, randomUUID } from 'node:crypto';

import { findOrCreateUser } from '../../functions/src/auth/users';
import { CONSENT_VERSION, type ClassColor, type SchoolClass, type Student } from '../../src/domain/entities';
import type { EpochMs } from '../../src/domain/time';
import type { LocalBackend } from '../stack/localBackend';
import { requireDocument } from './documents';

export interface Account {
  userId: string;
  phone: string;
  /** A custom token, as `verifyCode` returns. */
  token: string;
}

export interface Family {
  parent: Account;
  student: Student;
}

export interface ClassOptions {
  grade?: number;
  number?: number;
  color?: ClassColor;
}

export interface FamilyOptions {
  name?: string;
  /** Adds the child to an existing account. */
  parent?: Account;
  joinedAt?: EpochMs;
}

const SCHOOL = { name: '青溪实验小学', province: '浙江省', city: '杭州市' };

export function createRandomPhone(): string {
  return `19${String(randomInt(1e9)).padStart(9, '0')}`;
}

/** Creates an account that has no role yet. */
export async function createAccount(backend: LocalBackend, phone = createRandomPhone()): Promise<Account> {
  const userId = await findOrCreateUser(backend.context, phone);
  return { userId, phone, token: await backend.context.auth.createCustomToken(userId) };
}

export async function createTeacher(backend: LocalBackend, phone?: string): Promise<Account> {
  const teacher = await createAccount(backend, phone);
  const school = await backend.call('addSchool', teacher.userId, SCHOOL);
  await backend.call('saveTeacherProfile', teacher.userId, {
    realName: '李文静',
    gender: 'female',
    gradeTaught: 3,
    schoolId: school.id,
  });
  return teacher;
}

export async function createClass(
  backend: LocalBackend,
  teacher: Account,
  { grade = 3, number = 2, color = 'mint' }: ClassOptions = {},
): Promise<SchoolClass> {
  const { classId } = await backend.call('createClass', teacher.userId, {
    requestId: randomUUID(),
    grade,
    number,
    color,
  });
  return requireDocument(backend.collections.classes.doc(classId));
}

export async function createFamily(
  backend: LocalBackend,
  schoolClass: SchoolClass,
  options: FamilyOptions = {},
): Promise<Family> {
  const parent = options.parent ?? (await createAccount(backend));
  const request = {
    code: schoolClass.inviteCode,
    childName: options.name ?? '小明',
    consentVersion: CONSENT_VERSION,
  };
  const { studentId } = await backend.call('joinClass', parent.userId, request, options.joinedAt);
  return { parent, student: await requireDocument(backend.collections.students.doc(studentId)) };
}
