import { randomUUID } from 'node:crypto';

import { createSeededRandom, type Random } from '../../dev/pages/random';
import { claimJob } from '../../functions/src/jobs/jobStates';
import { MINUTE_MS } from '../../src/domain/durations';
import { getSubmissionId, getWorkId } from '../../src/domain/entities';
import { createClass, joinStudents } from './support/classes';
import { countOutcomes, mapRange } from './support/outcomes';
import { prepareSubmission, publishTask, submitAndScore, submitWork, type Assignment } from './support/tasks';
import { setUpServer } from './support/TestServer';

const server = setUpServer('bursts');
const SEED = 20_270_301;
/** Longer than the lease and than every retry delay. */
const RECOVERY_INTERVAL_MS = 5 * MINUTE_MS;

/** Creates a class and returns one assignment per student and task. */
async function createAssignments(studentCount: number, taskCount = 1): Promise<Assignment[]> {
  const schoolClass = await createClass(server);
  const taskIds = await Promise.all(mapRange(taskCount, () => publishTask(server, schoolClass)));
  const students = await joinStudents(server, schoolClass, studentCount);
  return taskIds.flatMap((taskId) => students.map((student) => ({ ...schoolClass, ...student, taskId })));
}

/** The first tick fails the jobs with an expired lease; the second enqueues their retries. */
async function runRecoveryTicks(): Promise<void> {
  await server.runTick(RECOVERY_INTERVAL_MS);
  await server.runTick(RECOVERY_INTERVAL_MS);
}

async function expectEachScoredOnce(assignments: Assignment[]): Promise<void> {
  const listWorkIds = (records: { taskId: string; studentId: string }[]) =>
    records.map(({ taskId, studentId }) => getWorkId(taskId, studentId)).sort();
  const submissions = await server.listDocuments('submissions');
  const countedWork = (await server.listDocuments('taskStats')).flatMap((stats) =>
    stats.submittedStudentIds.map((studentId) => ({ taskId: stats.id, studentId })),
  );
  const expectedIds = listWorkIds(assignments);
  expect(listWorkIds(submissions)).toEqual(expectedIds);
  expect(listWorkIds(await server.listDocuments('reports'))).toEqual(expectedIds);
  expect(listWorkIds(countedWork)).toEqual(expectedIds);
  expect(submissions.filter((submission) => submission.state !== 'scored')).toEqual([]);
  expect(await server.listDocuments('scoringJobs')).toEqual([]);
}

/** Sends one take as the upload queue does: under one request id, again and again until a response arrives. */
async function submitOverUnreliableNetwork(assignment: Assignment, random: Random): Promise<void> {
  const requestId = randomUUID();
  for (let isAcknowledged = false; !isAcknowledged;) {
    const request = await prepareSubmission(server, assignment, { requestId });
    const isUploadInterrupted = random() < 0.15;
    if (isUploadInterrupted) {
      for (const key of request.mediaKeys) server.ports.mediaStore.files.delete(key);
    }
    const deliveryCount = random() < 0.15 ? 2 : 1;
    const outcomes = await countOutcomes(
      mapRange(deliveryCount, () => submitWork(server, assignment, request)),
    );
    const isResponseLost = random() < 0.15;
    expect(Object.keys(outcomes)).toEqual([expect.stringMatching(/^(ok|media-missing)$/)]);
    isAcknowledged = 'ok' in outcomes && !isResponseLost;
  }
}

/** Loses the event, crashes the worker after it takes the lease, delivers the event twice, or runs normally. */
async function runJobUnreliably(submissionId: string, sample: number): Promise<void> {
  if (sample < 0.1) return;
  if (sample < 0.25) {
    await claimJob(server.context, submissionId);
    return;
  }
  await server.runJob(submissionId);
  if (sample < 0.4) await server.runJob(submissionId);
}

test('96 students submitting at once are each scored once', async () => {
  const assignments = await createAssignments(96);
  await Promise.all(assignments.map((assignment) => submitAndScore(server, assignment)));
  await expectEachScoredOnce(assignments);
});

test('a restart in a burst loses neither the running jobs nor the queued ones', async () => {
  const assignments = await createAssignments(30);
  const submissionIds = await Promise.all(assignments.map((assignment) => submitWork(server, assignment)));
  await Promise.all(submissionIds.slice(0, 10).map((id) => server.runJob(id)));
  await Promise.all(submissionIds.slice(10, 20).map((id) => claimJob(server.context, id)));

  await runRecoveryTicks();
  await server.runAllJobs();

  await expectEachScoredOnce(assignments);
  expect(server.ports.scorer.analyze).toHaveBeenCalledTimes(30);
});

test(
  `200 submissions with random cuts, repeats and crashes are each stored once (seed ${SEED})`,
  async () => {
    const assignments = await createAssignments(40, 5);
    // One generator per take, so the faults do not depend on the order in which calls complete.
    const takes = assignments.map((assignment, index) => ({
      assignment,
      random: createSeededRandom(SEED + index),
    }));
    await Promise.all(takes.map(({ assignment, random }) => submitOverUnreliableNetwork(assignment, random)));

    for (let round = 0; round < 3; round++) {
      await Promise.all(
        takes.map(({ assignment: { taskId, studentId }, random }) =>
          runJobUnreliably(getSubmissionId(taskId, studentId, 1), random()),
        ),
      );
      await runRecoveryTicks();
    }
    await server.runAllJobs();

    await expectEachScoredOnce(assignments);
    expect(server.ports.scorer.analyze).toHaveBeenCalledTimes(200);
  },
  3 * MINUTE_MS,
);
