import { POEM_TEXT } from '../builders';
import { buildReadingAnalysis, FAKE_MODEL_NAME } from './support/fakePorts';
import { mapRange } from './support/outcomes';
import { startSuspendedRun } from './support/suspendedRun';
import {
  BOOK_CONTENT,
  createAssignment,
  FILE_BYTES,
  HANDWRITING_CONTENT,
  submitAndScore,
  submitWork,
  uploadFile,
} from './support/tasks';
import { setUpServer } from './support/TestServer';

const server = setUpServer('scoring-jobs');

describe('a completed job', () => {
  test('writes the report that the formula gives for the evidence', async () => {
    server.ports.scorer.analyze.mockResolvedValue(
      buildReadingAnalysis({ wrongIndexes: [0], missingIndexes: [19] }),
    );
    await submitAndScore(server, await createAssignment(server));
    expect(await server.listDocuments('reports')).toMatchObject([
      {
        text: POEM_TEXT,
        model: FAKE_MODEL_NAME,
        subScores: { accuracy: 90, fluency: 100, completeness: 95 },
        aiScore: 94,
        finalScore: 94,
        errors: [
          { char: '床', kind: 'wrong', index: 0 },
          { char: '乡', kind: 'missing', index: 19 },
        ],
      },
    ]);
  });

  test('marks the submission scored and is deleted', async () => {
    await submitAndScore(server, await createAssignment(server));
    expect(await server.listDocuments('submissions')).toMatchObject([{ state: 'scored' }]);
    expect(await server.listDocuments('scoringJobs')).toEqual([]);
  });

  test('compares the attempt with the previous one in its comment', async () => {
    const assignment = await createAssignment(server);
    server.ports.scorer.analyze.mockResolvedValueOnce(buildReadingAnalysis({ wrongIndexes: [0, 1] }));
    await submitAndScore(server, assignment);
    const submissionId = await submitAndScore(server, assignment);
    expect((await server.getDocument('reports', submissionId))?.comment).toContain('上一次');
  });
});

describe('the scoring request', () => {
  test('has every photo of a handwriting submission', async () => {
    const assignment = await createAssignment(server, { content: HANDWRITING_CONTENT });
    const mediaKeys = await Promise.all(
      mapRange(2, () => uploadFile(server, assignment.parentUserId, 'image/jpeg')),
    );
    await server.runJob(await submitWork(server, assignment, { mediaKeys }));
    expect(server.ports.scorer.analyze.mock.lastCall?.[0]).toEqual({
      type: 'handwriting',
      photos: [FILE_BYTES, FILE_BYTES],
      targetChars: '春风',
    });
  });

  test('has the key terms of a book task', async () => {
    await submitAndScore(server, await createAssignment(server, { content: BOOK_CONTENT }));
    expect(server.ports.scorer.analyze.mock.lastCall?.[0]).toEqual({
      type: 'book_reading',
      audio: FILE_BYTES,
      keyTerms: BOOK_CONTENT.keyTerms,
    });
  });
});

describe('duplicate deliveries run the scorer once', () => {
  let submissionId: string;

  beforeEach(async () => {
    submissionId = await submitWork(server, await createAssignment(server));
  });

  test('when they are simultaneous', async () => {
    await Promise.all(mapRange(3, () => server.runJob(submissionId)));
    expect(server.ports.scorer.analyze).toHaveBeenCalledTimes(1);
  });

  test('when one arrives during the run', async () => {
    const run = await startSuspendedRun(server, submissionId);
    await server.runJob(submissionId);
    await run.resume(buildReadingAnalysis());
    expect(server.ports.scorer.analyze).toHaveBeenCalledTimes(1);
  });

  test('when one arrives after the run', async () => {
    await server.runJob(submissionId);
    await server.runJob(submissionId);
    expect(server.ports.scorer.analyze).toHaveBeenCalledTimes(1);
  });
});
