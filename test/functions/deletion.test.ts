import { HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { joinClass, PROFILE, setRemoved } from './support/classes';
import { getOutcome, mapRange } from './support/outcomes';
import {
  addClassmate,
  BOOK_CONTENT,
  createAssignment,
  DEADLINE,
  endTask,
  publishTask,
  saveLog,
  sendReminder,
  setFlower,
  submitAndScore,
  submitWork,
  uploadFile,
  type Assignment,
} from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';
import { buildReadingAnalysis } from './support/fakePorts';
import { startSuspendedRun } from './support/suspendedRun';

const server = setUpServer('deletion');
let assignment: Assignment;

/** Gives the student a document in every per-child collection, and two stored files. */
beforeEach(async () => {
  assignment = await createAssignment(server, { content: BOOK_CONTENT });
  await sendReminder(server, assignment);
  await saveLog(server, assignment);
  await submitAndScore(server, assignment);
  await submitWork(server, assignment);
  await setFlower(server, assignment, true);
});

/** Adds what a signed-in phone leaves behind, and returns the account's id and phone number. */
async function registerDevice(userId: string): Promise<string[]> {
  await server.context.auth.createUser({ uid: userId });
  await server.context.collections.pushTokens
    .doc(userId)
    .set({ id: userId, token: 'token', platform: 'ios', language: 'zh' });
  return [userId, (await server.getDocument('users', userId))?.phone ?? ''];
}

/** The first tick purges the data. The second removes the tombstone, once the last ID token has expired. */
async function runPurgeTicks(): Promise<void> {
  await server.runTick();
  await server.runTick(HOUR_MS);
}

describe("deleting a parent's account", () => {
  test('leaves nothing of the parent or the children in any collection or in the store', async () => {
    const { parentUserId, studentId } = assignment;
    const parentIdentifiers = await registerDevice(parentUserId);
    const removedSibling = await addClassmate(server, assignment, '小亮', parentUserId);
    await setRemoved(server, removedSibling, true);
    await uploadFile(server, parentUserId);
    await getOutcome(server.call('previewInvite', parentUserId, { code: 'AB3K7M' }));

    await server.call('deleteAccount', parentUserId, {});
    await runPurgeTicks();

    const identifiers = [...parentIdentifiers, studentId, removedSibling.studentId, '小明', '小亮'];
    expect(await server.findDocumentPaths(identifiers)).toEqual([]);
    expect(await server.listDocuments('studentNames')).toEqual([]);
    expect(server.ports.mediaStore.files.size).toBe(0);
  });

  test('deletes the Auth user', async () => {
    await registerDevice(assignment.parentUserId);
    await server.call('deleteAccount', assignment.parentUserId, {});
    await server.runTick();
    await expect(server.context.auth.getUser(assignment.parentUserId)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  test('keeps the uid in deletions while its ID token can be valid', async () => {
    const { parentUserId } = assignment;
    await server.call('deleteAccount', parentUserId, {});
    await server.runTick();
    await server.runTick(HOUR_MS - 1);
    expect(await server.findDocumentPaths([parentUserId])).toEqual([`deletions/${parentUserId}`]);
  });

  test("keeps a classmate's data", async () => {
    const classmate = await addClassmate(server, assignment);
    await submitAndScore(server, classmate);
    const expectedPaths = await server.findDocumentPaths([classmate.studentId]);
    await server.call('deleteAccount', assignment.parentUserId, {});
    await runPurgeTicks();
    expect(await server.findDocumentPaths([classmate.studentId])).toEqual(expectedPaths);
    expect(server.ports.mediaStore.files.size).toBe(1);
  });
});

describe("deleting a teacher's account", () => {
  test('leaves nothing of the teacher or her classes, even with an active task', async () => {
    const { teacherId, classId, taskId, studentId } = assignment;
    const teacherIdentifiers = await registerDevice(teacherId);
    await server.call('deleteAccount', teacherId, {});
    await runPurgeTicks();
    expect(
      await server.findDocumentPaths([...teacherIdentifiers, PROFILE.realName, classId, taskId, studentId]),
    ).toEqual([]);
    expect(server.ports.mediaStore.files.size).toBe(0);
  });

  test("keeps the school that she added and the parents' accounts", async () => {
    await server.call('deleteAccount', assignment.teacherId, {});
    await runPurgeTicks();
    expect(await server.listDocuments('schools')).toMatchObject([{ addedByUserId: null }]);
    expect(await server.listDocuments('users')).toMatchObject([{ id: assignment.parentUserId }]);
  });
});

test.each(['parentUserId', 'teacherId'] as const)(
  'the purge of the account of %s resumes after a failure',
  async (userField) => {
    jest.spyOn(server.ports.mediaStore, 'remove').mockRejectedValueOnce(new Error('store unavailable'));
    await server.call('deleteAccount', assignment[userField], {});
    await expect(server.runTick()).rejects.toThrow('store unavailable');
    await runPurgeTicks();
    expect(await server.findDocumentPaths([assignment[userField], assignment.studentId])).toEqual([]);
    expect(server.ports.mediaStore.files.size).toBe(0);
  },
);

describe('withdrawChild', () => {
  function withdrawChild() {
    return server.call('withdrawChild', assignment.parentUserId, { studentId: assignment.studentId });
  }

  test('leaves nothing of the child after the tick', async () => {
    await withdrawChild();
    await server.runTick(MINUTE_MS);
    expect(await server.findDocumentPaths([assignment.studentId, '小明'])).toEqual([]);
    expect(server.ports.mediaStore.files.size).toBe(0);
  });

  test('frees the name at once', async () => {
    await withdrawChild();
    expect(await getOutcome(joinClass(server, assignment, '小明'))).toBe('ok');
  });

  test("keeps a sibling's membership and work", async () => {
    const sibling = await addClassmate(server, assignment, '小亮', assignment.parentUserId);
    await submitAndScore(server, sibling);
    await withdrawChild();
    await server.runTick();
    expect(await server.listDocuments('members')).toMatchObject([{ studentIds: [sibling.studentId] }]);
    expect(await server.listDocuments('reports')).toMatchObject([{ studentId: sibling.studentId }]);
  });

  test('stops a running job from writing a report afterwards', async () => {
    const taskId = await publishTask(server, assignment);
    const run = await startSuspendedRun(server, await submitWork(server, { ...assignment, taskId }));
    await withdrawChild();
    await server.runTick();
    await run.resume(buildReadingAnalysis());
    expect(await server.findDocumentPaths([assignment.studentId])).toEqual([]);
  });

  test('does not stop the rest of the tick when its purge fails', async () => {
    jest.spyOn(server.ports.mediaStore, 'remove').mockRejectedValue(new Error('store unavailable'));
    await withdrawChild();
    await expect(server.runTick(DEADLINE - START_TIME)).rejects.toThrow('store unavailable');
    expect(await server.listDocuments('tasks')).toMatchObject([{ status: 'ended' }]);
  });
});

describe('deleteClass', () => {
  function deleteClass() {
    return server.call('deleteClass', assignment.teacherId, { classId: assignment.classId });
  }

  test('names the active tasks that prevent it', async () => {
    await expect(deleteClass()).rejects.toMatchObject({
      code: 'class-has-active-tasks',
      details: { taskTitles: [BOOK_CONTENT.title] },
    });
  });

  test('is allowed at the deadline, before the tick has ended the task', async () => {
    server.now = DEADLINE;
    expect(await getOutcome(deleteClass())).toBe('ok');
  });

  test('deletes the roster and the tasks at once', async () => {
    await endTask(server, assignment);
    await deleteClass();
    expect(await server.listDocuments('students')).toEqual([]);
    expect(await server.listDocuments('tasks')).toEqual([]);
  });

  test('leaves nothing of the class after the tick, scheduled tasks included', async () => {
    await publishTask(server, assignment, { startsAt: START_TIME + HOUR_MS });
    await endTask(server, assignment);
    await deleteClass();
    await server.runTick();
    expect(await server.findDocumentPaths([assignment.classId, assignment.studentId])).toEqual([]);
    expect(server.ports.mediaStore.files.size).toBe(0);
  });

  test('purges a collection that has several pages of documents', async () => {
    const { classId } = assignment;
    await server.writeDocuments(
      'flowers',
      mapRange(450, (index) => ({ id: `flower-${index}`, classId })),
    );
    await endTask(server, assignment);
    await deleteClass();
    await server.runTick();
    expect(await server.listDocuments('flowers')).toEqual([]);
  });
});
