import { buildReadingAnalysis } from './support/fakePorts';
import { getOutcome } from './support/outcomes';
import { startSuspendedRun } from './support/suspendedRun';
import { createAssignment, reviewWork, submitAndScore, submitWork, type Assignment } from './support/tasks';
import { setUpServer, START_TIME } from './support/TestServer';

const server = setUpServer('reviews');
let assignment: Assignment;
let submissionId: string;

beforeEach(async () => {
  assignment = await createAssignment(server);
  submissionId = await submitWork(server, assignment);
});

const saveReview = (review?: Parameters<typeof reviewWork>[3]) =>
  reviewWork(server, assignment, submissionId, review);
const getReport = () => server.getDocument('reports', submissionId);
const getSubmission = () => server.getDocument('submissions', submissionId);

describe('on work that the model scored', () => {
  beforeEach(() => server.runJob(submissionId));

  test.each([85, 0])('an override of %i becomes the final score', async (teacherScore) => {
    await saveReview({ teacherScore, teacherComment: ' 有进步 ' });
    expect(await getReport()).toMatchObject({
      aiScore: 100,
      teacherScore,
      finalScore: teacherScore,
      teacherComment: '有进步',
      reviewedAt: START_TIME,
    });
  });

  test.each([101, -1, 85.5])('an override of %d is refused', async (teacherScore) => {
    expect(await getOutcome(saveReview({ teacherScore }))).toBe('invalid-request');
  });

  test('clearing the review restores the AI score', async () => {
    await saveReview({ teacherScore: 85 });
    await saveReview();
    expect(await getReport()).toMatchObject({ teacherScore: null, finalScore: 100 });
  });

  test('an empty review marks the report as reviewed', async () => {
    await saveReview();
    expect(await getReport()).toMatchObject({ reviewedAt: START_TIME });
  });

  test('an override stays on its attempt', async () => {
    await saveReview({ teacherScore: 85 });
    await submitAndScore(server, assignment);
    expect(await server.listDocuments('reports')).toMatchObject([
      { attempt: 1, finalScore: 85 },
      { attempt: 2, finalScore: 100 },
    ]);
  });

  test('a corrected verdict changes neither aiScore nor errors', async () => {
    const corrections = [{ index: 19, verdict: 'wrong' as const }];
    await saveReview({ corrections });
    expect(await getReport()).toMatchObject({ corrections, aiScore: 100, errors: [] });
  });

  test.each([
    ['beyond the text', [20]],
    ['of one character twice', [3, 3]],
  ])('a correction %s is refused', async (_description, indexes) => {
    const corrections = indexes.map((index) => ({ index, verdict: 'wrong' as const }));
    expect(await getOutcome(saveReview({ corrections }))).toBe('invalid-request');
  });
});

describe('on work that the model could not judge', () => {
  beforeEach(async () => {
    server.ports.scorer.analyze.mockResolvedValue({ status: 'unscorable', reason: 'no-speech' });
    await server.runJob(submissionId);
  });

  test('a manual score makes it scored, with no aiScore', async () => {
    await saveReview({ teacherScore: 70 });
    expect(await getReport()).toMatchObject({ aiScore: null, finalScore: 70, taskTitle: '静夜思' });
    expect(await getSubmission()).toMatchObject({ state: 'scored' });
  });

  test('a comment alone leaves it unscored', async () => {
    await saveReview({ teacherComment: '请再录一次' });
    expect(await getReport()).toMatchObject({ teacherComment: '请再录一次', finalScore: null });
    expect(await getSubmission()).toMatchObject({ state: 'failed' });
  });

  test('clearing the manual score returns it to the teacher', async () => {
    await saveReview({ teacherScore: 70 });
    await saveReview();
    expect(await getReport()).toBeUndefined();
    expect(await getSubmission()).toMatchObject({
      state: 'failed',
      failureReason: 'no-speech',
      needsTeacher: true,
    });
  });
});

describe('on work that is still being scored', () => {
  test("a late AI result does not replace the teacher's score", async () => {
    const run = await startSuspendedRun(server, submissionId);
    await saveReview({ teacherScore: 70 });
    await run.resume(buildReadingAnalysis());
    expect(await getReport()).toMatchObject({ aiScore: 100, teacherScore: 70, finalScore: 70 });
  });

  test('a late failure leaves the work scored', async () => {
    const run = await startSuspendedRun(server, submissionId);
    await saveReview({ teacherScore: 70 });
    await run.resume({ status: 'unscorable', reason: 'no-speech' });
    expect(await getSubmission()).toMatchObject({ state: 'scored' });
  });
});
