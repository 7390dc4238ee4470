import { CALL_NAMES, invokeCall } from '../../functions/src/invokeCall';
import type { CallName, CallRequest } from '../../src/domain/calls';
import { CONSENT_VERSION } from '../../src/domain/entities';
import {
  buildClassRequest,
  createAccount,
  createTeacher,
  PROFILE,
  SCHOOL,
  setRemoved,
} from './support/classes';
import { getOutcome, type Outcome } from './support/outcomes';
import {
  addClassmate,
  BOOK_CONTENT,
  buildCorrectionRequest,
  buildPublishRequest,
  createAssignment,
  DEADLINE,
  prepareSubmission,
  submitWork,
  uploadFile,
} from './support/tasks';
import { setUpServer } from './support/TestServer';

const server = setUpServer('callers');

/** Every request names the class, the student, the task and the file of `ownTeacher` and `ownParent`. */
type Caller =
  | 'signedOut'
  | 'noRole'
  | 'otherTeacher'
  | 'classmateParent'
  | 'removedParent'
  | 'ownTeacher'
  | 'ownParent'
  | 'deletedTeacher'
  | 'deletedParent';
type Outcomes = Record<Caller, Outcome>;

const NOBODY: Outcomes = {
  signedOut: 'unauthenticated',
  noRole: 'forbidden',
  otherTeacher: 'forbidden',
  classmateParent: 'forbidden',
  removedParent: 'forbidden',
  ownTeacher: 'forbidden',
  ownParent: 'forbidden',
  deletedTeacher: 'account-deleted',
  deletedParent: 'account-deleted',
};

const forTeachers = (outcome: Outcome) => ({ ownTeacher: outcome, otherTeacher: outcome });
const forParents = (outcome: Outcome) => ({
  ownParent: outcome,
  classmateParent: outcome,
  removedParent: outcome,
});

const OWN_TEACHER: Outcomes = { ...NOBODY, ownTeacher: 'ok' };
const ANY_TEACHER: Outcomes = { ...NOBODY, ...forTeachers('ok') };
const OWN_PARENT: Outcomes = { ...NOBODY, ownParent: 'ok', removedParent: 'ok' };
const ENROLLED_PARENT: Outcomes = { ...OWN_PARENT, removedParent: 'family-removed' };
const EXCEPT_PARENTS: Outcomes = { ...ANY_TEACHER, ...forParents('role-conflict'), noRole: 'ok' };
const ANY_ENROLLED_PARENT: Outcomes = { ...ENROLLED_PARENT, classmateParent: 'ok' };
const EXCEPT_TEACHERS: Outcomes = { ...ANY_ENROLLED_PARENT, ...forTeachers('role-conflict'), noRole: 'ok' };

/** The two sign-in calls are public, and `deleteAccount` affects only its caller. */
type GuardedCallName = Exclude<CallName, 'requestCode' | 'verifyCode' | 'deleteAccount'>;

const EXPECTED_OUTCOMES: Record<GuardedCallName, Outcomes> = {
  addSchool: EXCEPT_PARENTS,
  saveTeacherProfile: EXCEPT_PARENTS,
  withdrawChild: OWN_PARENT,
  createClass: ANY_TEACHER,
  updateClass: OWN_TEACHER,
  resetInviteCode: OWN_TEACHER,
  deleteClass: { ...NOBODY, ownTeacher: 'class-has-active-tasks' },
  previewInvite: EXCEPT_TEACHERS,
  joinClass: { ...EXCEPT_TEACHERS, noRole: 'name-taken', classmateParent: 'name-taken' },
  renameStudent: OWN_TEACHER,
  setStudentRemoved: OWN_TEACHER,
  annotateText: ANY_TEACHER,
  getStrokeOutlines: { ...ANY_TEACHER, ...forParents('ok') },
  publishTasks: OWN_TEACHER,
  correctTask: { ...NOBODY, ownTeacher: 'task-has-work' },
  withdrawTask: { ...NOBODY, ownTeacher: 'task-has-work' },
  endTask: OWN_TEACHER,
  extendDeadline: OWN_TEACHER,
  remindStudents: OWN_TEACHER,
  createUpload: ANY_ENROLLED_PARENT,
  getMediaUrl: { ...OWN_PARENT, ownTeacher: 'ok' },
  discardUpload: OWN_PARENT,
  scoreSubmission: ENROLLED_PARENT,
  saveReadingLog: ENROLLED_PARENT,
  reviewSubmission: OWN_TEACHER,
  toggleFlower: OWN_TEACHER,
};

async function createFixture() {
  const assignment = await createAssignment(server, { content: BOOK_CONTENT });
  const { teacherId, parentUserId, classId, studentId, taskId, inviteCode: code } = assignment;
  const key = await uploadFile(server, parentUserId);
  const submissionId = await submitWork(server, assignment, { mediaKeys: [key] });
  const school = await server.call('addSchool', teacherId, SCHOOL);
  const requests: { [Name in GuardedCallName]: CallRequest<Name> } = {
    addSchool: SCHOOL,
    saveTeacherProfile: { ...PROFILE, schoolId: school.id },
    withdrawChild: { studentId },
    createClass: buildClassRequest(9),
    updateClass: { classId, inviteActive: false },
    resetInviteCode: { requestId: 'request', classId },
    deleteClass: { classId },
    previewInvite: { code },
    joinClass: { code, childName: '小明', consentVersion: CONSENT_VERSION },
    renameStudent: { studentId, name: '李明' },
    setStudentRemoved: { studentId, removed: false },
    annotateText: { text: '春' },
    getStrokeOutlines: { characters: '春' },
    publishTasks: buildPublishRequest(classId),
    correctTask: buildCorrectionRequest(taskId),
    withdrawTask: { taskId },
    endTask: { taskId },
    extendDeadline: { taskId, deadline: DEADLINE + 1 },
    remindStudents: { requestId: 'request', taskId, studentIds: null },
    createUpload: { contentType: 'audio/mp4', byteCount: 1 },
    getMediaUrl: { key },
    discardUpload: { key },
    scoreSubmission: await prepareSubmission(server, assignment),
    saveReadingLog: { taskId, studentId, date: '2027-03-01', minutes: 20, note: '', queuedAt: null },
    reviewSubmission: { submissionId, teacherScore: 80, teacherComment: '', corrections: [] },
    toggleFlower: { taskId, studentIds: [studentId], on: true },
  };
  return { assignment, requests };
}

test.each(Object.keys(EXPECTED_OUTCOMES) as GuardedCallName[])('%s checks its caller', async (name) => {
  const { assignment, requests } = await createFixture();
  const { teacherId, parentUserId } = assignment;
  const callAs = (callerId: string | null) => getOutcome(server.call(name, callerId, requests[name]));

  const outcomes: Partial<Outcomes> = {
    signedOut: await callAs(null),
    noRole: await callAs(await createAccount(server)),
    otherTeacher: await callAs(await createTeacher(server)),
    classmateParent: await callAs((await addClassmate(server, assignment)).parentUserId),
    ownTeacher: await callAs(teacherId),
  };
  await setRemoved(server, assignment, true);
  outcomes.removedParent = await callAs(parentUserId);
  if (name !== 'withdrawChild') await setRemoved(server, assignment, false);
  outcomes.ownParent = await callAs(parentUserId);
  await server.call('deleteAccount', parentUserId, {});
  outcomes.deletedParent = await callAs(parentUserId);
  await server.call('deleteAccount', teacherId, {});
  outcomes.deletedTeacher = await callAs(teacherId);

  expect(outcomes).toEqual(EXPECTED_OUTCOMES[name]);
});

test('the table covers every guarded callable', () => {
  expect(CALL_NAMES.filter((name) => !(name in EXPECTED_OUTCOMES))).toEqual([
    'requestCode',
    'verifyCode',
    'deleteAccount',
  ]);
});

describe('deleteAccount', () => {
  test('refuses a signed-out caller', async () => {
    expect(await getOutcome(server.call('deleteAccount', null, {}))).toBe('unauthenticated');
  });

  test('is safe to repeat', async () => {
    const userId = await createAccount(server);
    await server.call('deleteAccount', userId, {});
    expect(await getOutcome(server.call('deleteAccount', userId, {}))).toBe('ok');
  });
});

describe('request validation', () => {
  test.each([[null], ['text'], [[]], [{ role: 'teacher' }]])(
    'every callable refuses %j',
    async (rawRequest) => {
      const userId = await createAccount(server);
      for (const name of CALL_NAMES) {
        expect([name, await getOutcome(invokeCall(server.context, name, userId, rawRequest))]).toEqual([
          name,
          'invalid-request',
        ]);
      }
    },
  );

  test.each(['', 'a/b', '..', '__id__', 'a'.repeat(129)])('the id %j is refused', async (taskId) => {
    expect(await getOutcome(server.call('endTask', await createTeacher(server), { taskId }))).toBe(
      'invalid-request',
    );
  });
});
