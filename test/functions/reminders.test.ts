import { MINUTE_MS } from '../../src/domain/durations';
import { getWorkId } from '../../src/domain/entities';
import { buildTaskLink } from '../../src/domain/links';
import { setRemoved } from './support/classes';
import { countOutcomes, getOutcome, mapRange } from './support/outcomes';
import {
  addClassmate,
  createAssignment,
  DEADLINE,
  sendReminder,
  submitWork,
  type Assignment,
} from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('reminders');
const NEXT_ALLOWED_TIME = START_TIME + 30 * MINUTE_MS;
let assignment: Assignment;
let classmate: Assignment;

beforeEach(async () => {
  assignment = await createAssignment(server);
  classmate = await addClassmate(server, assignment);
  server.ports.pushSender.send.mockClear();
});

function listPushedUserIds(): string[] {
  return server.ports.pushSender.send.mock.calls.map(([userId]) => userId);
}

describe('recipients', () => {
  test('every student without a submission gets one push', async () => {
    expect(await sendReminder(server, assignment)).toEqual({
      remindedCount: 2,
      nextAllowedAt: NEXT_ALLOWED_TIME,
    });
    expect(listPushedUserIds().sort()).toEqual([assignment.parentUserId, classmate.parentUserId].sort());
  });

  test('only the selected students are reminded', async () => {
    await sendReminder(server, assignment, { studentIds: [classmate.studentId] });
    expect(listPushedUserIds()).toEqual([classmate.parentUserId]);
  });

  test('a student whose submission is not scored yet is skipped', async () => {
    await submitWork(server, assignment);
    await sendReminder(server, assignment);
    expect(listPushedUserIds()).toEqual([classmate.parentUserId]);
  });

  test('a removed student is skipped', async () => {
    await setRemoved(server, assignment, true);
    await sendReminder(server, assignment);
    expect(listPushedUserIds()).toEqual([classmate.parentUserId]);
  });

  test('a reminder without recipients is refused and does not start the wait', async () => {
    await submitWork(server, assignment);
    expect(await getOutcome(sendReminder(server, assignment, { studentIds: [assignment.studentId] }))).toBe(
      'no-recipients',
    );
    expect(await getOutcome(sendReminder(server, assignment))).toBe('ok');
  });

  test('nobody is reminded of an ended task', async () => {
    server.now = DEADLINE;
    expect(await getOutcome(sendReminder(server, assignment))).toBe('task-ended');
  });
});

describe('the throttle', () => {
  test('covers the whole task after a single reminder, and gives the next allowed time', async () => {
    await sendReminder(server, assignment, { studentIds: [assignment.studentId] });
    server.now = NEXT_ALLOWED_TIME - 1;
    await expect(
      sendReminder(server, assignment, { studentIds: [classmate.studentId] }),
    ).rejects.toMatchObject({ code: 'reminder-throttled', details: { retryAt: NEXT_ALLOWED_TIME } });
  });

  test('ends after 30 minutes', async () => {
    await sendReminder(server, assignment);
    server.now = NEXT_ALLOWED_TIME;
    expect(await getOutcome(sendReminder(server, assignment))).toBe('ok');
  });

  test('makes one reminder of two simultaneous ones', async () => {
    expect(await countOutcomes(mapRange(2, () => sendReminder(server, assignment)))).toEqual({
      ok: 1,
      'reminder-throttled': 1,
    });
  });

  test('acknowledges a repeated request without pushing again', async () => {
    const response = await sendReminder(server, assignment, { requestId: 'request' });
    server.now = DEADLINE;
    expect(await sendReminder(server, assignment, { requestId: 'request' })).toEqual(response);
    expect(listPushedUserIds()).toHaveLength(2);
  });
});

describe('delivery', () => {
  test('uses the language of the push token and links to the task', async () => {
    const { parentUserId, taskId, studentId } = assignment;
    await server.context.collections.pushTokens
      .doc(parentUserId)
      .set({ id: parentUserId, token: 'token', platform: 'ios', language: 'en' });
    await sendReminder(server, assignment, { studentIds: [studentId] });
    expect(server.ports.pushSender.send.mock.calls).toEqual([
      [
        parentUserId,
        'Reminder for 小明',
        "Task '静夜思' is due 5 Mar 21:00",
        buildTaskLink(taskId, studentId),
      ],
    ]);
  });

  test("adds remindedAt to the family's progress", async () => {
    const { parentUserId, taskId, studentId } = assignment;
    const workId = getWorkId(taskId, studentId);
    await server.context.collections.taskProgress.doc(workId).set({ takeCount: 2 }, { merge: true });
    await sendReminder(server, assignment);
    expect(await server.getDocument('taskProgress', workId)).toMatchObject({
      parentUserId,
      takeCount: 2,
      remindedAt: START_TIME,
    });
  });

  test('records the reminder when a push is refused', async () => {
    server.ports.pushSender.send.mockRejectedValueOnce(new Error('unregistered device'));
    await sendReminder(server, assignment);
    expect(await server.listDocuments('reminders')).toMatchObject([{ sentAt: START_TIME }]);
  });

  test("logs a refused push without the child's name", async () => {
    server.ports.pushSender.send.mockImplementation((_userId, title) => Promise.reject(new Error(title)));
    await sendReminder(server, assignment, { studentIds: [assignment.studentId] });
    expect(server.logLines).toEqual([expect.not.stringContaining('小明')]);
  });

  test('records the reminder and names the provider when no PushSender is configured', async () => {
    server.contextOverrides = { ports: { ...server.ports, pushSender: undefined } };
    await expect(sendReminder(server, assignment)).rejects.toMatchObject({
      code: 'provider-missing',
      details: { provider: 'PushSender' },
    });
    expect(await server.listDocuments('reminders')).toHaveLength(1);
  });
});
