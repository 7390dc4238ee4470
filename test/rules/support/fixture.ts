import type { DocumentData } from 'firebase/firestore';

import type { CollectionName } from '../../../functions/src/database/collections';

/** An actor's uid is its name. The fixture's documents belong to `ownTeacher` and `ownParent`. */
export const SIGNED_IN_ACTORS = [
  'ownTeacher',
  'otherTeacher',
  'ownParent',
  'classmateParent',
  'outsider',
] as const;
export const ACTORS = [...SIGNED_IN_ACTORS, 'signedOut'] as const;
export type Actor = (typeof ACTORS)[number];

const CLASS_OWNERSHIP = { classId: 'class', teacherId: 'ownTeacher' };
export const WORK_OWNERSHIP = {
  ...CLASS_OWNERSHIP,
  taskId: 'task',
  studentId: 'student',
  parentUserId: 'ownParent',
};

/** One document of every collection. */
export const DOCUMENTS: Record<CollectionName, { id: string; data: DocumentData }> = {
  users: { id: 'ownParent', data: { phone: '13800138000', role: 'parent' } },
  teacherProfiles: {
    id: 'ownTeacher',
    data: { userId: 'ownTeacher', realName: '林老师', gender: null, gradeTaught: 3, schoolId: 'school' },
  },
  schools: { id: 'school', data: { name: '实验小学', addedByUserId: 'ownTeacher' } },
  libraryItems: { id: 'item', data: { kind: 'classic' } },
  classes: { id: 'class', data: { teacherId: 'ownTeacher' } },
  students: { id: 'student', data: { ...CLASS_OWNERSHIP, parentUserId: 'ownParent', removed: false } },
  tasks: { id: 'task', data: CLASS_OWNERSHIP },
  taskStats: { id: 'task', data: CLASS_OWNERSHIP },
  taskKeyTerms: { id: 'task', data: CLASS_OWNERSHIP },
  taskProgress: { id: 'task_student', data: WORK_OWNERSHIP },
  submissions: { id: 'task_student_1', data: WORK_OWNERSHIP },
  reports: { id: 'task_student_1', data: WORK_OWNERSHIP },
  readingLogs: { id: 'task_student', data: WORK_OWNERSHIP },
  flowers: { id: 'task_student', data: WORK_OWNERSHIP },
  reminders: { id: 'reminder', data: CLASS_OWNERSHIP },
  pushTokens: { id: 'ownParent', data: { token: 'token', platform: 'ios', language: 'zh' } },
  members: { id: 'class_ownParent', data: { classId: 'class', parentUserId: 'ownParent' } },
  inviteCodes: { id: 'AB3K7M', data: { classId: 'class' } },
  classNames: { id: 'claim', data: { classId: 'class' } },
  rosterSlots: { id: 'class_0', data: { classId: 'class' } },
  studentNames: { id: 'claim', data: { classId: 'class' } },
  media: { id: 'key', data: WORK_OWNERSHIP },
  scoringJobs: { id: 'task_student_1', data: WORK_OWNERSHIP },
  smsCodes: { id: 'hash', data: { wrongTryCount: 0 } },
  rateLimits: { id: 'unknownInviteCodes_ownParent', data: { eventTimes: [] } },
  deletions: { id: 'formerUser', data: { kind: 'account' } },
};

/** Every seeded document, by path. */
export const SEEDED_DOCUMENTS: Record<string, DocumentData> = {
  ...Object.fromEntries(Object.entries(DOCUMENTS).map(([name, { id, data }]) => [`${name}/${id}`, data])),
  'users/ownTeacher': { role: 'teacher' },
  'users/otherTeacher': { role: 'teacher' },
  'users/classmateParent': { role: 'parent' },
  'users/outsider': { role: null },
  'students/classmate': { ...CLASS_OWNERSHIP, parentUserId: 'classmateParent', removed: false },
  'members/class_classmateParent': { classId: 'class', parentUserId: 'classmateParent' },
  'tasks/otherTask': { classId: 'otherClass', teacherId: 'otherTeacher' },
};
