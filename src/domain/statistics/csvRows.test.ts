import {
  buildBookTask,
  buildFlower,
  buildReadAloudTask,
  buildReadingLog,
  buildReadingReport,
  buildReport,
  buildStudent,
  buildSummary,
  NOW,
} from '../../../test/builders';
import type { Task } from '../entities';
import { summarizeClass } from './classStatistics';
import { buildTaskCsvRows, buildTermCsvRows } from './csvRows';
import type { WorkRecords } from './taskSummary';

const getLastKeySegment = (key: string) => key.slice(key.lastIndexOf('.') + 1);

/** Returns the exported row of student `a`, keyed by column name. */
function exportRow(task: Task, records: Partial<WorkRecords>) {
  const [header = [], row = []] = buildTaskCsvRows(
    task,
    buildSummary(['a'], records),
    NOW,
    getLastKeySegment,
  );
  return Object.fromEntries(header.map((name, index) => [name, row[index]]));
}

describe('buildTaskCsvRows', () => {
  it("exports a reading's scores, missed characters and feedback", () => {
    const review = { teacherScore: 85, teacherComment: '有进步', submittedAt: NOW };
    const reports = [buildReadingReport('a', { wrongIndexes: [0, 9] }, review)];
    expect(exportRow(buildReadAloudTask(), { reports, flowers: [buildFlower('a')] })).toEqual({
      name: 'a',
      state: 'scored',
      finalScore: 85,
      band: 'good',
      aiScore: 95,
      teacherScore: 85,
      accuracy: 90,
      fluency: 100,
      completeness: 100,
      missedCharacters: '床 霜',
      attemptCount: 1,
      submittedAt: '2027-03-10 20:00',
      flowerCount: 1,
      teacherComment: '有进步',
    });
  });

  it('leaves the score of a student without work empty', () => {
    expect(exportRow(buildReadAloudTask(), {})).toMatchObject({ state: 'notOpened', finalScore: null });
  });

  it('marks a score that daily logs can still change as provisional', () => {
    const logSummary = { metDayCount: 1, taskDayCount: 5, finalAt: NOW + 1 };
    const row = exportRow(buildBookTask(), { reports: [buildReport('a', { logSummary })] });
    expect(row).toMatchObject({ state: 'provisional' });
  });

  it('exports the days met of a book task before any submission', () => {
    const entries = [
      { date: '2027-03-10', minutes: 20 },
      { date: '2027-03-11', minutes: 19 },
    ];
    const row = exportRow(buildBookTask(), { readingLogs: [buildReadingLog('a', entries)] });
    expect(row).toMatchObject({ metDayCount: 1, attemptCount: 0 });
  });
});

test('buildTermCsvRows exports a student-by-task table with totals', () => {
  const statistics = summarizeClass(
    [buildReadAloudTask({ endedAt: NOW }), buildBookTask({ id: 'book' })],
    {
      students: [buildStudent('a'), buildStudent('b')],
      reports: [buildReport('a', { aiScore: 90 }), buildReport('a', { taskId: 'book', aiScore: 81 })],
      flowers: [buildFlower('a')],
    },
    NOW,
  );
  expect(buildTermCsvRows(statistics, getLastKeySegment)).toEqual([
    [
      'name',
      '静夜思 (2027-03-10)',
      '西游记 (2027-03-10)',
      'averageScore',
      'completionPercent',
      'flowerCount',
    ],
    ['a', 90, 81, 85.5, 100, 1],
    ['b', null, null, null, 0, 0],
    ['averageScore', 90, 81],
    ['completionPercent', 50, 50],
  ]);
});
