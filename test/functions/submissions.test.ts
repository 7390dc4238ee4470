import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { createClass } from './support/classes';
import { countOutcomes, getOutcome, mapRange } from './support/outcomes';
import {
  createAssignment,
  DEADLINE,
  endTask,
  extendDeadline,
  prepareSubmission,
  publishTask,
  submitWork,
  type Assignment,
} from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('submissions');
let assignment: Assignment;

beforeEach(async () => {
  assignment = await createAssignment(server);
});

test('a submission is stored with its scoring job', async () => {
  const submissionId = await submitWork(server, assignment);
  const { inviteCode, ...ownership } = assignment;
  expect(await server.listDocuments('submissions')).toMatchObject([
    {
      ...ownership,
      id: submissionId,
      attempt: 1,
      state: 'scoring',
      readingLog: null,
      submittedAt: START_TIME,
    },
  ]);
  expect(await server.listDocuments('scoringJobs')).toMatchObject([{ submissionId, state: 'queued' }]);
});

test('a student with two attempts is in the task stats once', async () => {
  await submitWork(server, assignment);
  await submitWork(server, assignment);
  expect(await server.listDocuments('taskStats')).toMatchObject([
    { submittedStudentIds: [assignment.studentId] },
  ]);
});

describe('attempts', () => {
  test('five simultaneous submissions make three attempts', async () => {
    expect(await countOutcomes(mapRange(5, () => submitWork(server, assignment)))).toEqual({
      ok: 3,
      'attempts-exhausted': 2,
    });
    expect(await server.listDocuments('submissions')).toMatchObject([
      { attempt: 1 },
      { attempt: 2 },
      { attempt: 3 },
    ]);
  });

  test('a double tap costs one attempt', async () => {
    const request = await prepareSubmission(server, assignment);
    await Promise.all(mapRange(2, () => submitWork(server, assignment, request)));
    expect(await server.listDocuments('submissions')).toHaveLength(1);
  });

  test('a retry that uploads the take again costs no attempt', async () => {
    const submissionId = await submitWork(server, assignment, { requestId: 'request' });
    expect(await submitWork(server, assignment, { requestId: 'request' })).toBe(submissionId);
  });

  test('the same files under a new request id cost no attempt', async () => {
    const { mediaKeys } = await prepareSubmission(server, assignment);
    const submissionId = await submitWork(server, assignment, { mediaKeys });
    expect(await submitWork(server, assignment, { mediaKeys })).toBe(submissionId);
  });
});

describe("the task's schedule", () => {
  test.each([
    ['just before the deadline', 'ok', DEADLINE - 1],
    ['at the deadline, before the tick has run,', 'task-ended', DEADLINE],
  ])('a submission %s gives %s', async (_description, expectedOutcome, time) => {
    server.now = time;
    expect(await getOutcome(submitWork(server, assignment))).toBe(expectedOutcome);
  });

  test.each([
    ['just before the start', 'task-not-started', HOUR_MS - 1],
    ['at the start, before the tick has run,', 'ok', HOUR_MS],
  ])('a submission %s gives %s', async (_description, expectedOutcome, elapsedMs) => {
    const taskId = await publishTask(server, assignment, { startsAt: START_TIME + HOUR_MS });
    server.now += elapsedMs;
    expect(await getOutcome(submitWork(server, { ...assignment, taskId }))).toBe(expectedOutcome);
  });

  test('a task that was ended early accepts nothing', async () => {
    await endTask(server, assignment);
    expect(await getOutcome(submitWork(server, assignment))).toBe('task-ended');
  });

  test('a known request is acknowledged after the deadline', async () => {
    const request = await prepareSubmission(server, assignment);
    const submissionId = await submitWork(server, assignment, request);
    server.now = DEADLINE;
    expect(await submitWork(server, assignment, request)).toBe(submissionId);
  });

  test('a request refused after the deadline is accepted after an extension', async () => {
    server.now = DEADLINE;
    const request = await prepareSubmission(server, assignment);
    expect(await getOutcome(submitWork(server, assignment, request))).toBe('task-ended');
    await extendDeadline(server, assignment, DEADLINE + DAY_MS);
    expect(await getOutcome(submitWork(server, assignment, request))).toBe('ok');
  });
});

test('a student cannot submit to the task of another class', async () => {
  const taskId = await publishTask(server, await createClass(server));
  expect(await getOutcome(submitWork(server, { ...assignment, taskId }))).toBe('forbidden');
});
