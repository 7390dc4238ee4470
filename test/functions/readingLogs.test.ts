import { DAY_MS } from '../../src/domain/durations';
import { fromShanghaiClock } from '../../src/domain/time';
import { FAKE_RELEVANCE } from './support/fakePorts';
import { getOutcome } from './support/outcomes';
import {
  BOOK_CONTENT,
  createAssignment,
  DEADLINE,
  endTask,
  extendDeadline,
  publishTask,
  reviewWork,
  saveLog,
  submitAndScore,
  submitWork,
  type Assignment,
} from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('reading-logs');
let assignment: Assignment;

beforeEach(async () => {
  assignment = await createAssignment(server, { content: BOOK_CONTENT });
});

async function listEntries() {
  return (await server.listDocuments('readingLogs')).flatMap((log) => log.entries);
}

describe('saveReadingLog', () => {
  test('stores the entry without using an attempt', async () => {
    await saveLog(server, assignment, { note: '大闹天宫' });
    expect(await listEntries()).toEqual([
      {
        date: '2027-03-01',
        minutes: 20,
        note: '大闹天宫',
        loggedAt: START_TIME,
        late: false,
        offline: false,
      },
    ]);
    expect(await server.listDocuments('taskStats')).toMatchObject([{ submittedStudentIds: [] }]);
  });

  test('replaces the entry of the same date', async () => {
    await saveLog(server, assignment);
    await saveLog(server, assignment, { minutes: 35 });
    expect(await listEntries()).toMatchObject([{ minutes: 35 }]);
  });

  test.each([
    ['2027-03-01', 'log-date-out-of-range'],
    ['2027-03-02', 'ok'],
    ['2027-03-05', 'log-date-out-of-range'],
  ])('on 4 March, an entry for %s gives %s', async (date, expectedOutcome) => {
    server.now += 3 * DAY_MS;
    expect(await getOutcome(saveLog(server, assignment, { date }))).toBe(expectedOutcome);
  });

  test('marks an entry for an earlier date as late', async () => {
    server.now += DAY_MS;
    await saveLog(server, assignment, { date: '2027-03-01' });
    expect(await listEntries()).toMatchObject([{ late: true, offline: false }]);
  });

  test('judges a queued entry by the time at which it was entered, and marks it offline', async () => {
    server.now += 3 * DAY_MS;
    await saveLog(server, assignment, { date: '2027-03-01', queuedAt: START_TIME });
    expect(await listEntries()).toMatchObject([{ late: false, offline: true, loggedAt: server.now }]);
  });

  test('refuses a future date from a phone whose clock is ahead', async () => {
    const entry = { date: '2027-03-02', queuedAt: START_TIME + DAY_MS };
    expect(await getOutcome(saveLog(server, assignment, entry))).toBe('log-date-out-of-range');
  });

  test('refuses a new entry after the deadline', async () => {
    server.now = DEADLINE;
    expect(await getOutcome(saveLog(server, assignment, { queuedAt: DEADLINE - 1 }))).toBe('task-ended');
  });

  test('acknowledges a stored entry after the deadline', async () => {
    await saveLog(server, assignment);
    server.now = DEADLINE;
    expect(await getOutcome(saveLog(server, assignment, { date: '2027-03-01' }))).toBe('ok');
  });

  test('refuses a task of another type', async () => {
    const taskId = await publishTask(server, assignment);
    expect(await getOutcome(saveLog(server, { ...assignment, taskId }))).toBe('invalid-request');
  });
});

describe('the score of a book task with one of five days logged', () => {
  beforeEach(() => saveLog(server, assignment));

  async function logNextDay(): Promise<void> {
    server.now += DAY_MS;
    await saveLog(server, assignment);
  }

  test('combines the log and the retelling', async () => {
    await submitAndScore(server, assignment);
    expect(await server.listDocuments('reports')).toMatchObject([
      {
        aiScore: 44,
        subScores: { logCompletion: 20, relevance: FAKE_RELEVANCE },
        logSummary: { metDayCount: 1, taskDayCount: 5, finalAt: DEADLINE },
      },
    ]);
  });

  test('follows a later log, in every attempt', async () => {
    await submitAndScore(server, assignment);
    await submitAndScore(server, assignment);
    await logNextDay();
    const readingLog = await listEntries();
    expect(await server.listDocuments('submissions')).toMatchObject([{ readingLog }, { readingLog }]);
    expect(await server.listDocuments('reports')).toMatchObject([{ finalScore: 56 }, { finalScore: 56 }]);
  });

  test('includes a log that arrives before the job runs', async () => {
    const submissionId = await submitWork(server, assignment);
    await logNextDay();
    await server.runJob(submissionId);
    expect(await server.listDocuments('reports')).toMatchObject([{ aiScore: 56 }]);
  });

  test("keeps the teacher's score after a later log", async () => {
    await reviewWork(server, assignment, await submitAndScore(server, assignment), { teacherScore: 90 });
    await logNextDay();
    expect(await server.listDocuments('reports')).toMatchObject([{ aiScore: 56, finalScore: 90 }]);
  });

  test('counts fewer days when the task is ended early', async () => {
    await submitAndScore(server, assignment);
    server.now = fromShanghaiClock('2027-03-02T19:00');
    await endTask(server, assignment);
    expect(await server.listDocuments('reports')).toMatchObject([
      { aiScore: 62, logSummary: { taskDayCount: 2, finalAt: server.now } },
    ]);
  });

  test('counts more days when the deadline is extended', async () => {
    await submitAndScore(server, assignment);
    await extendDeadline(server, assignment, DEADLINE + 5 * DAY_MS);
    expect(await server.listDocuments('reports')).toMatchObject([
      { aiScore: 38, logSummary: { taskDayCount: 10 } },
    ]);
  });
});
