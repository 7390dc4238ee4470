import type { EpochMs } from '../time';

export type Role = 'teacher' | 'parent';

export const GENDERS = ['female', 'male'] as const;
export type Gender = (typeof GENDERS)[number];

export const CLASS_COLORS = ['mint', 'sky', 'lilac', 'rose', 'apricot', 'lemon'] as const;
export type ClassColor = (typeof CLASS_COLORS)[number];

/** Version of the privacy notice that a guardian consents to. Increment it when the notice changes. */
export const CONSENT_VERSION = 1;

export interface User {
  id: string;
  phone: string;
  /** Null until the teacher profile is saved or the first child joins. */
  role: Role | null;
  createdAt: EpochMs;
}

export interface TeacherProfile {
  id: string;
  userId: string;
  realName: string;
  gender: Gender | null;
  gradeTaught: number;
  schoolId: string;
}

export interface School {
  id: string;
  name: string;
  province: string;
  city: string;
  addedByUserId: string | null;
}

export interface SchoolClass {
  id: string;
  teacherId: string;
  schoolId: string;
  grade: number;
  number: number;
  name: string;
  color: ClassColor;
  /** See `getSchoolYear`. */
  schoolYear: number;
  inviteCode: string;
  inviteActive: boolean;
  /** The teacher's pasted name list. It changes no statistic. */
  expectedNames: string[];
  createdAt: EpochMs;
}

export interface Student {
  id: string;
  classId: string;
  teacherId: string;
  parentUserId: string;
  name: string;
  /** Toneless lowercase syllables separated by spaces, for sorting and search. */
  namePinyin: string;
  /** Copied from the class, which a parent cannot read. */
  className: string;
  classColor: ClassColor;
  grade: number;
  flowersTotal: number;
  joinedAt: EpochMs;
  removed: boolean;
  consentAt: EpochMs;
  consentVersion: number;
}

/** Document id: the user id. */
export interface PushToken {
  id: string;
  token: string;
  platform: 'ios' | 'android';
  language: 'zh' | 'en';
}

export function formatClassName(grade: number, classNumber: number): string {
  return `${'一二三四五六'.charAt(grade - 1)}年级${classNumber}班`;
}
