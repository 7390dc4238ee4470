import type { CallRequest } from '../../src/domain/calls';
import { HOUR_MS } from '../../src/domain/durations';
import { getOutcome } from './support/outcomes';
import {
  BOOK_CONTENT,
  buildCorrectionRequest,
  createAssignment,
  prepareSubmission,
  saveLog,
  sendReminder,
  submitWork,
  type Assignment,
} from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('task-corrections');
let assignment: Assignment;

beforeEach(async () => {
  assignment = await createAssignment(server, { content: BOOK_CONTENT });
});

function correctTask(overrides?: Partial<CallRequest<'correctTask'>>) {
  return server.call(
    'correctTask',
    assignment.teacherId,
    buildCorrectionRequest(assignment.taskId, overrides),
  );
}

function withdrawTask() {
  return server.call('withdrawTask', assignment.teacherId, { taskId: assignment.taskId });
}

describe('correctTask', () => {
  test('replaces the content and raises the revision once per request', async () => {
    await correctTask({ requestId: 'correction' });
    await correctTask({ requestId: 'correction' });
    expect(await server.listDocuments('tasks')).toMatchObject([{ text: '白日依山尽', revision: 2 }]);
  });

  test('keeps the start time of a task that has started', async () => {
    server.now += HOUR_MS;
    await correctTask();
    expect(await server.listDocuments('tasks')).toMatchObject([{ startsAt: START_TIME }]);
  });

  test('leaves nothing of the previous task type', async () => {
    await correctTask();
    expect(await server.findDocumentPaths(['西游记', '花果山'])).toEqual([]);
  });

  test('validates the deadline', async () => {
    expect(await getOutcome(correctTask({ deadline: START_TIME }))).toBe('deadline-too-soon');
  });

  test('makes a take for the older revision cost no attempt', async () => {
    await correctTask();
    expect(await getOutcome(submitWork(server, assignment, { taskRevision: 1 }))).toBe('task-revised');
    await submitWork(server, assignment, { taskRevision: 2 });
    expect(await server.listDocuments('submissions')).toMatchObject([{ attempt: 1 }]);
  });
});

describe('withdrawTask', () => {
  test('leaves nothing of the task after the tick', async () => {
    await sendReminder(server, assignment);
    await withdrawTask();
    await server.runTick(HOUR_MS);
    expect(await server.findDocumentPaths([assignment.taskId])).toEqual([]);
  });

  test('is safe to repeat', async () => {
    await withdrawTask();
    expect(await getOutcome(withdrawTask())).toBe('ok');
  });
});

describe.each([
  ['correctTask', correctTask, 'task-revised'],
  ['withdrawTask', withdrawTask, 'not-found'],
])('%s and work on the task', (_name, changeTask, lateSubmissionCode) => {
  test('a submission blocks the change', async () => {
    await submitWork(server, assignment);
    expect(await getOutcome(changeTask())).toBe('task-has-work');
  });

  test('a daily log blocks the change', async () => {
    await saveLog(server, assignment);
    expect(await getOutcome(changeTask())).toBe('task-has-work');
  });

  test('exactly one succeeds when the change races a first submission', async () => {
    const request = await prepareSubmission(server, assignment);
    const outcomes = await Promise.all(
      [changeTask(), submitWork(server, assignment, request)].map(getOutcome),
    );
    expect([
      ['ok', lateSubmissionCode],
      ['task-has-work', 'ok'],
    ]).toContainEqual(outcomes);
  });
});
