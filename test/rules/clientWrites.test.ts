import { deleteField, doc, increment, serverTimestamp, setDoc, type DocumentData } from 'firebase/firestore';

import { setUpRules } from './support/environment';
import { WORK_OWNERSHIP, type Actor } from './support/fixture';

const { writeAsServer, isAllowed } = setUpRules('writes');

function canMerge(actor: Actor, path: string, fields: DocumentData): Promise<boolean> {
  return isAllowed(actor, (firestore) => setDoc(doc(firestore, path), fields, { merge: true }));
}

function canWriteProgress(fields: DocumentData, workId = 'task_student'): Promise<boolean> {
  return canMerge('ownParent', `taskProgress/${workId}`, { ...WORK_OWNERSHIP, ...fields });
}

test.each(['outsider', 'ownParent'] as const)('%s cannot set their own role', async (actor) => {
  expect(await canMerge(actor, `users/${actor}`, { role: 'teacher' })).toBe(false);
});

describe('teacherProfiles', () => {
  const canEditProfile = (fields: DocumentData) =>
    canMerge('ownTeacher', 'teacherProfiles/ownTeacher', fields);

  test.each([
    ['the listed fields', { realName: '阿依古丽·买买提', gender: 'female', gradeTaught: 6 }],
    ['a name of 20 supplementary-plane characters', { realName: '𠮷'.repeat(20) }],
  ])('accepts %s', async (_description, fields) => {
    expect(await canEditProfile(fields)).toBe(true);
  });

  test.each([
    ['an unlisted field', { plan: 'premium' }],
    ['another userId', { userId: 'otherTeacher' }],
    ['a name of 1 character', { realName: '林' }],
    ['a name of 21 characters', { realName: '林'.repeat(21) }],
    ['a name with markup', { realName: '林<b>' }],
    ['a deleted name', { realName: deleteField() }],
    ['an unknown gender', { gender: 'unknown' }],
    ['grade 7', { gradeTaught: 7 }],
    ['an unknown school', { schoolId: 'unknown' }],
  ])('refuses %s', async (_description, fields) => {
    expect(await canEditProfile(fields)).toBe(false);
  });
});

describe('pushTokens', () => {
  test.each([
    ['an unlisted field', { role: 'teacher' }],
    ['an empty token', { token: '' }],
    ['an oversized token', { token: 'a'.repeat(4097) }],
    ['an unknown platform', { platform: 'web' }],
    ['an unknown language', { language: 'fr' }],
  ])('refuses %s', async (_description, fields) => {
    expect(await canMerge('ownParent', 'pushTokens/ownParent', fields)).toBe(false);
  });
});

describe.each([
  ['a new taskProgress document', null],
  ['a taskProgress document that a reminder created', { ...WORK_OWNERSHIP, remindedAt: new Date(0) }],
])('%s', (_title, storedProgress) => {
  beforeEach(() => writeAsServer({ 'taskProgress/task_student': storedProgress }));

  test('accepts the listed fields', async () => {
    const now = serverTimestamp();
    const fields = {
      openedAt: now,
      takeCount: increment(1),
      lastTakeAt: now,
      activity: 'practising',
      activityAt: now,
    };
    expect(await canWriteProgress(fields)).toBe(true);
  });

  test.each([
    ['an unlisted field', { finalScore: 100 }],
    ['remindedAt', { remindedAt: serverTimestamp() }],
    ['an unknown activity', { activity: 'scored' }],
    ['a negative takeCount', { takeCount: -1 }],
    ['a time that is not a timestamp', { openedAt: 'yesterday' }],
    ['another teacherId', { teacherId: 'otherTeacher' }],
    ['another classId', { classId: 'otherClass' }],
    ['another parentUserId', { parentUserId: 'classmateParent' }],
  ])('refuses %s', async (_description, fields) => {
    expect(await canWriteProgress(fields)).toBe(false);
  });
});

test.each([
  ["another family's student", 'task_classmate', { studentId: 'classmate' }],
  ["another class's task", 'otherTask_student', { taskId: 'otherTask' }],
  ['an unknown task', 'unknown_student', { taskId: 'unknown' }],
  ["their child under a classmate's document id", 'task_classmate', {}],
])('a parent cannot write progress for %s', async (_description, workId, fields) => {
  expect(await canWriteProgress(fields, workId)).toBe(false);
});
