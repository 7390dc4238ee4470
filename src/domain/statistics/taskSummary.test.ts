import {
  buildFlower,
  buildReadingLog,
  buildReport,
  buildStudent,
  buildSubmission,
  buildSummary,
  buildWorkRecords,
  NOW,
} from '../../../test/builders';
import { isSameWork, type StudentWork } from './studentWork';
import { countLoggedOn, countSubmitted, listExcellentWithoutFlower, summarizeTask } from './taskSummary';

const listIds = (works: StudentWork[]) => works.map((work) => work.student.id);

describe('summarizeTask', () => {
  it('lists scoring and failed work as submitted', () => {
    const summary = buildSummary(['a', 'b', 'c'], {
      submissions: [buildSubmission('a'), buildSubmission('b', { state: 'failed' })],
    });
    expect(listIds(summary.submitted)).toEqual(['a', 'b']);
    expect(listIds(summary.notSubmitted)).toEqual(['c']);
  });

  it('computes completion, average and bands from scored work alone', () => {
    const summary = buildSummary(['a', 'b', 'c', 'd'], {
      reports: [buildReport('a', { aiScore: 90 }), buildReport('b', { aiScore: 59 })],
      submissions: [buildSubmission('c')],
    });
    expect(summary).toMatchObject({
      completionPercent: 50,
      averageScore: 74.5,
      bandCounts: { excellent: 1, good: 0, pass: 0, needsHelp: 1 },
    });
  });

  it('has no average when nothing is scored', () => {
    expect(buildSummary(['a']).averageScore).toBeNull();
  });

  it('has no completion rate for a class without students', () => {
    expect(buildSummary([]).completionPercent).toBeNull();
  });

  it("counts a teacher's score of 0", () => {
    expect(buildSummary(['a'], { reports: [buildReport('a', { teacherScore: 0 })] }).averageScore).toBe(0);
  });

  it('counts the latest scored attempt even when an earlier one was overridden', () => {
    const reports = [buildReport('a', { attempt: 2, aiScore: 70 }), buildReport('a', { teacherScore: 99 })];
    expect(buildSummary(['a'], { reports }).averageScore).toBe(70);
  });

  it('keeps the earlier score while a later attempt is scoring', () => {
    const summary = buildSummary(['a'], {
      reports: [buildReport('a', { aiScore: 70 })],
      submissions: [buildSubmission('a', { attempt: 2 })],
    });
    expect(summary.averageScore).toBe(70);
  });

  it('ignores a removed student', () => {
    const students = [buildStudent('a', { removed: true }), buildStudent('b')];
    const summary = summarizeTask(students, buildWorkRecords({ reports: [buildReport('a')] }));
    expect(summary).toMatchObject({ submitted: [], topScorers: [], completionPercent: 0 });
  });

  it('ignores a report until its submission arrives', () => {
    const records = { ...buildWorkRecords(), reports: [buildReport('a')] };
    expect(summarizeTask([buildStudent('a')], records).scored).toEqual([]);
  });

  it('ranks the top three by score, then by submission time', () => {
    const reports = [
      buildReport('a', { aiScore: 80 }),
      buildReport('b', { aiScore: 95, submittedAt: NOW }),
      buildReport('c', { aiScore: 95, submittedAt: NOW - 1 }),
      buildReport('d', { aiScore: 100 }),
    ];
    expect(listIds(buildSummary(['a', 'b', 'c', 'd'], { reports }).topScorers)).toEqual(['d', 'c', 'b']);
  });
});

test('countSubmitted ignores the submissions of removed students', () => {
  const students = [buildStudent('a', { removed: true }), buildStudent('b'), buildStudent('c')];
  expect(countSubmitted(students, ['a', 'b'])).toEqual({ submittedCount: 1, studentCount: 2 });
});

test('listExcellentWithoutFlower skips lower bands and students who have one', () => {
  const summary = buildSummary(['a', 'b', 'c'], {
    reports: [buildReport('a'), buildReport('b'), buildReport('c', { aiScore: 89 })],
    flowers: [buildFlower('a')],
  });
  expect(listIds(listExcellentWithoutFlower(summary))).toEqual(['b']);
});

test('isSameWork is false only for the student whose report changed', () => {
  const students = [buildStudent('a'), buildStudent('b')];
  const unchangedReport = buildReport('a');
  const records = buildWorkRecords({ reports: [unchangedReport, buildReport('b')] });
  const reports = [unchangedReport, buildReport('b', { teacherScore: 60 })];

  const before = summarizeTask(students, records).roster;
  const after = summarizeTask(students, { ...records, reports }).roster;

  expect(after.map((work) => before.some((other) => isSameWork(work, other)))).toEqual([true, false]);
});

describe('hasAnyWork', () => {
  it('is false without a submission or a daily log', () => {
    expect(buildSummary(['a']).hasAnyWork).toBe(false);
  });

  it('counts a daily log', () => {
    const readingLogs = [buildReadingLog('a', [{ date: '2027-03-10', minutes: 5 }])];
    expect(buildSummary(['a'], { readingLogs }).hasAnyWork).toBe(true);
  });

  it("counts a removed student's submission, as the server does", () => {
    const records = buildWorkRecords({ submissions: [buildSubmission('a')] });
    expect(summarizeTask([buildStudent('a', { removed: true })], records).hasAnyWork).toBe(true);
  });
});

test('countLoggedOn counts the students with an entry on that date', () => {
  const readingLogs = [
    buildReadingLog('a', [{ date: '2027-03-10', minutes: 5 }]),
    buildReadingLog('b', [{ date: '2027-03-09', minutes: 30 }]),
  ];
  expect(countLoggedOn(buildSummary(['a', 'b', 'c'], { readingLogs }), '2027-03-10')).toBe(1);
});
