import { claimJob } from '../../functions/src/jobs/jobStates';
import { MINUTE_MS, SECOND_MS } from '../../src/domain/durations';
import { buildReadingAnalysis } from './support/fakePorts';
import { startSuspendedRun } from './support/suspendedRun';
import { createAssignment, submitWork } from './support/tasks';
import { setUpServer } from './support/TestServer';

const server = setUpServer('scoring-faults');
const LEASE_DURATION_MS = 75 * SECOND_MS;
const AWAITING_RETRY = { state: 'failed', failureReason: 'scoring-error', needsTeacher: false };
let submissionId: string;

beforeEach(async () => {
  submissionId = await submitWork(server, await createAssignment(server));
});

function getSubmission() {
  return server.getDocument('submissions', submissionId);
}

/** Delivers jobs once a minute for 15 minutes, and returns the minutes in which the scorer ran. */
async function listRunMinutes(): Promise<number[]> {
  const runMinutes = [];
  for (let minute = 0; minute < 15; minute++) {
    await server.runAllJobs();
    if (server.ports.scorer.analyze.mock.calls.length > runMinutes.length) runMinutes.push(minute);
    await server.runTick(MINUTE_MS);
  }
  return runMinutes;
}

describe('a submission fails and awaits a retry', () => {
  test('when the scorer throws', async () => {
    server.ports.scorer.analyze.mockRejectedValue(new Error('worker exited'));
    await server.runJob(submissionId);
    expect(await getSubmission()).toMatchObject(AWAITING_RETRY);
  });

  test('when the scorer hangs, which aborts it', async () => {
    server.contextOverrides = { scoringTimeoutMs: SECOND_MS };
    server.ports.scorer.analyze.mockReturnValue(new Promise(() => {}));
    await server.runJob(submissionId);
    expect(await getSubmission()).toMatchObject(AWAITING_RETRY);
    expect(server.ports.scorer.analyze.mock.lastCall?.[1].aborted).toBe(true);
  });

  test('when the media store hangs', async () => {
    server.contextOverrides = { scoringTimeoutMs: 100 };
    jest.spyOn(server.ports.mediaStore, 'read').mockReturnValue(new Promise(() => {}));
    await server.runJob(submissionId);
    expect(await getSubmission()).toMatchObject(AWAITING_RETRY);
  });

  test('when the worker dies and its lease expires', async () => {
    await claimJob(server.context, submissionId);
    await server.runTick(LEASE_DURATION_MS);
    expect(await getSubmission()).toMatchObject(AWAITING_RETRY);
  });

  test('when no worker starts within a minute', async () => {
    await server.runTick(MINUTE_MS);
    expect(await getSubmission()).toMatchObject(AWAITING_RETRY);
  });
});

describe('retries', () => {
  test('run after 1, 2 and 4 minutes, and then the work goes to the teacher', async () => {
    server.ports.scorer.analyze.mockRejectedValue(new Error('worker exited'));
    expect(await listRunMinutes()).toEqual([0, 1, 3, 7]);
    expect(await getSubmission()).toMatchObject({ state: 'failed', needsTeacher: true });
  });

  test('clear the failure when one succeeds', async () => {
    server.ports.scorer.analyze.mockRejectedValueOnce(new Error('worker exited'));
    expect(await listRunMinutes()).toEqual([0, 1]);
    expect(await getSubmission()).toMatchObject({
      state: 'scored',
      failureReason: null,
      needsTeacher: false,
    });
  });

  test('do not run for work that the model cannot judge, which gets no report', async () => {
    server.ports.scorer.analyze.mockResolvedValue({ status: 'unscorable', reason: 'no-speech' });
    expect(await listRunMinutes()).toEqual([0]);
    expect(await getSubmission()).toMatchObject({
      state: 'failed',
      failureReason: 'no-speech',
      needsTeacher: true,
    });
    expect(await server.listDocuments('reports')).toEqual([]);
  });
});

describe('an undelivered job', () => {
  test('is replaced by a new document, which fires the trigger and uses no retry', async () => {
    await server.runTick(MINUTE_MS);
    expect(await server.listDocuments('scoringJobs')).toMatchObject([
      { id: expect.not.stringContaining(submissionId), submissionId, state: 'queued', runCount: 0 },
    ]);
  });

  test('is still run by its original event', async () => {
    await server.runTick(MINUTE_MS);
    await server.runJob(submissionId);
    expect(await getSubmission()).toMatchObject({ state: 'scored' });
  });
});

describe('a slow worker', () => {
  test.each([
    ['commits just before its lease expires', LEASE_DURATION_MS - 1, 1],
    ['commits nothing once its lease has expired', LEASE_DURATION_MS, 0],
  ])('%s', async (_description, elapsedMs, expectedReportCount) => {
    const run = await startSuspendedRun(server, submissionId);
    server.now += elapsedMs;
    await run.resume(buildReadingAnalysis());
    expect(await server.listDocuments('reports')).toHaveLength(expectedReportCount);
  });

  test('cannot commit under the lease of the retry', async () => {
    const lateRun = await startSuspendedRun(server, submissionId);
    await server.runTick(LEASE_DURATION_MS);
    await server.runTick(MINUTE_MS);
    const retryRun = await startSuspendedRun(server, submissionId);
    await lateRun.resume(buildReadingAnalysis({ wrongIndexes: [0, 1, 2] }));
    await retryRun.resume(buildReadingAnalysis());
    expect(await server.listDocuments('reports')).toMatchObject([{ aiScore: 100 }]);
  });
});
