import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { buildTaskLink } from '../../src/domain/links';
import { setRemoved } from './support/classes';
import { getOutcome } from './support/outcomes';
import { buildCorrectionRequest, createAssignment, DEADLINE, endTask, extendDeadline } from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('task-schedule');
const LATER_START = { startsAt: START_TIME + HOUR_MS };

describe('the tick', () => {
  test.each([
    ['just before the start', 'scheduled', LATER_START.startsAt - 1],
    ['at the start', 'active', LATER_START.startsAt],
    ['at the deadline', 'ended', DEADLINE],
  ])('%s leaves a scheduled task %s', async (_description, status, tickTime) => {
    await createAssignment(server, LATER_START);
    await server.runTick(tickTime - START_TIME);
    expect(await server.listDocuments('tasks')).toMatchObject([{ status }]);
  });

  test('ends an active task at its deadline', async () => {
    await createAssignment(server);
    await server.runTick(DEADLINE - START_TIME);
    expect(await server.listDocuments('tasks')).toMatchObject([{ status: 'ended', endedAt: null }]);
  });
});

describe('the push for a started task', () => {
  test('is sent at publication when the task is active, and links to the task', async () => {
    const { parentUserId, taskId, studentId } = await createAssignment(server);
    await server.runTick(HOUR_MS);
    expect(server.ports.pushSender.send.mock.calls).toEqual([
      [parentUserId, '小明有新任务', '任务“静夜思”将于3月5日 21:00截止', buildTaskLink(taskId, studentId)],
    ]);
  });

  test('is not sent before a scheduled start', async () => {
    await createAssignment(server, LATER_START);
    await server.runTick(HOUR_MS - 1);
    expect(server.ports.pushSender.send).not.toHaveBeenCalled();
  });

  test('is sent once by overlapping ticks', async () => {
    await createAssignment(server, LATER_START);
    await Promise.all([server.runTick(HOUR_MS), server.runTick()]);
    expect(server.ports.pushSender.send).toHaveBeenCalledTimes(1);
  });

  test('is sent once when a correction starts the task', async () => {
    const { teacherId, taskId } = await createAssignment(server, LATER_START);
    await server.call('correctTask', teacherId, buildCorrectionRequest(taskId, { startsAt: null }));
    await server.runTick(HOUR_MS);
    expect(server.ports.pushSender.send).toHaveBeenCalledTimes(1);
  });

  test('is not sent for a removed student', async () => {
    await setRemoved(server, await createAssignment(server, LATER_START), true);
    await server.runTick(HOUR_MS);
    expect(server.ports.pushSender.send).not.toHaveBeenCalled();
  });

  test('does not block publication when no PushSender is configured', async () => {
    server.contextOverrides = { ports: { ...server.ports, pushSender: undefined } };
    expect(await getOutcome(createAssignment(server))).toBe('ok');
  });
});

describe('endTask', () => {
  test('records the time of the first call', async () => {
    const assignment = await createAssignment(server);
    await endTask(server, assignment);
    server.now += HOUR_MS;
    await endTask(server, assignment);
    expect(await server.listDocuments('tasks')).toMatchObject([
      { status: 'ended', endedAt: START_TIME, deadline: DEADLINE },
    ]);
  });

  test('refuses a task that has not started', async () => {
    expect(await getOutcome(endTask(server, await createAssignment(server, LATER_START)))).toBe(
      'task-not-started',
    );
  });
});

describe('extendDeadline', () => {
  test('reopens a task whose deadline has passed', async () => {
    const assignment = await createAssignment(server);
    await server.runTick(DEADLINE - START_TIME);
    await extendDeadline(server, assignment, DEADLINE + DAY_MS);
    expect(await server.listDocuments('tasks')).toMatchObject([
      { status: 'active', deadline: DEADLINE + DAY_MS, revision: 1 },
    ]);
  });

  test('reopens a task that was ended early', async () => {
    const assignment = await createAssignment(server);
    await endTask(server, assignment);
    await extendDeadline(server, assignment, DEADLINE);
    expect(await server.listDocuments('tasks')).toMatchObject([{ status: 'active', endedAt: null }]);
  });

  test.each([
    ['the current deadline', 'ok', DEADLINE],
    ['an earlier deadline', 'deadline-not-later', DEADLINE - 1],
    ['a deadline over 60 days ahead', 'deadline-too-far', START_TIME + 61 * DAY_MS],
  ])('with %s gives %s', async (_description, expectedOutcome, deadline) => {
    expect(await getOutcome(extendDeadline(server, await createAssignment(server), deadline))).toBe(
      expectedOutcome,
    );
  });
});
