import { buildFlower, buildReport, buildSubmission, buildWorkRecords, NOW } from '../../test/builders';
import { findPreviousReport, isProvisionalScore, listFamilyResults, listScoreTrends } from './results';

function buildResults(records: Parameters<typeof buildWorkRecords>[0]) {
  return listFamilyResults(buildWorkRecords(records));
}

describe('listFamilyResults', () => {
  it('orders tasks by their latest attempt', () => {
    const reports = [
      buildReport('a', { taskId: 'first', submittedAt: 1 }),
      buildReport('a', { taskId: 'second', submittedAt: 2 }),
      buildReport('a', { taskId: 'first', attempt: 2, submittedAt: 3 }),
    ];
    expect(buildResults({ reports }).map((result) => result.taskId)).toEqual(['first', 'second']);
  });

  it('keeps the earlier score while a new attempt is being scored', () => {
    const [result] = buildResults({
      reports: [buildReport('a', { aiScore: 70 })],
      submissions: [buildSubmission('a', { attempt: 2 })],
    });
    expect(result).toMatchObject({ latestAttempt: { report: null }, countedReport: { finalScore: 70 } });
  });

  it('attaches a flower only to its own task', () => {
    const results = buildResults({
      reports: [buildReport('a', { taskId: 'first' }), buildReport('a', { taskId: 'second' })],
      flowers: [buildFlower('a', { taskId: 'second' })],
    });
    expect(results.filter((result) => result.hasFlower)).toMatchObject([{ taskId: 'second' }]);
  });
});

describe('findPreviousReport', () => {
  it('skips an attempt without a score', () => {
    const [result] = buildResults({
      reports: [buildReport('a'), buildReport('a', { attempt: 3 })],
      submissions: [buildSubmission('a', { attempt: 2, state: 'failed' })],
    });
    expect(findPreviousReport(result?.attempts ?? [], 3)?.attempt).toBe(1);
  });
});

describe('isProvisionalScore', () => {
  const logSummary = { metDayCount: 1, taskDayCount: 5, finalAt: 1000 };

  it.each([
    [999, true],
    [1000, false],
  ])('at time %d, for a task that ends at 1000, is %s', (now, expected) => {
    expect(isProvisionalScore(buildReport('a', { logSummary }), now)).toBe(expected);
  });

  it("is false for a teacher's score", () => {
    expect(isProvisionalScore(buildReport('a', { logSummary, teacherScore: 90 }), 0)).toBe(false);
  });
});

describe('listScoreTrends', () => {
  it('lists the five latest scores, oldest first', () => {
    const reports = [50, 60, 70, 80, 90, 100].map((aiScore) =>
      buildReport('a', { taskId: `task-${aiScore}`, aiScore, submittedAt: aiScore }),
    );
    const [trend] = listScoreTrends(buildResults({ reports }), NOW);
    expect(trend?.reports.map((report) => report.finalScore)).toEqual([60, 70, 80, 90, 100]);
  });

  it('leaves out a provisional score', () => {
    const logSummary = { metDayCount: 1, taskDayCount: 5, finalAt: NOW + 1 };
    const reports = [
      buildReport('a', { taskId: 'ended', type: 'book_reading' }),
      buildReport('a', { taskId: 'active', type: 'book_reading', logSummary }),
    ];
    expect(listScoreTrends(buildResults({ reports }), NOW)).toEqual([]);
  });

  it('does not join scores of different task types', () => {
    const reports = [buildReport('a'), buildReport('a', { taskId: 'other', type: 'handwriting' })];
    expect(listScoreTrends(buildResults({ reports }), NOW)).toEqual([]);
  });
});
