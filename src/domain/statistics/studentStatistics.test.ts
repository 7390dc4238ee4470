import {
  buildBookTask,
  buildFlower,
  buildReadAloudTask,
  buildReadingReport,
  buildReport,
  buildStudent,
  NOW,
} from '../../../test/builders';
import { listRecurringCharacters, listTrends, summarizeStudent } from './studentStatistics';

const tasks = [
  buildReadAloudTask({ id: 'poem' }),
  buildBookTask({ id: 'book' }),
  buildReadAloudTask({ id: 'skipped', deadline: NOW - 1 }),
];
const reports = [
  buildReport('a', { taskId: 'poem', aiScore: 90 }),
  buildReport('a', { taskId: 'book', aiScore: 75 }),
];

describe('summarizeStudent', () => {
  it('computes completion, average and flowers across tasks', () => {
    const flowers = [buildFlower('a', { taskId: 'poem' })];
    expect(summarizeStudent(buildStudent('a'), tasks, reports, flowers, NOW)).toMatchObject({
      completionPercent: 67,
      averageScore: 82.5,
      flowerCount: 1,
    });
  });

  it('does not count an active task that has no score yet', () => {
    const withActiveTask = [...tasks, buildReadAloudTask({ id: 'active' })];
    expect(summarizeStudent(buildStudent('a'), withActiveTask, reports, [], NOW).completionPercent).toBe(67);
  });

  it('does not count a task that ended before the student joined', () => {
    const student = buildStudent('a', { joinedAt: NOW });
    expect(summarizeStudent(student, tasks, reports, [], NOW).completionPercent).toBe(100);
  });
});

test('listTrends has one series per task type with a score', () => {
  const { scoredResults } = summarizeStudent(buildStudent('a'), tasks, reports, [], NOW);
  expect(listTrends(scoredResults)).toMatchObject([
    { type: 'read_aloud', results: [{ score: 90 }] },
    { type: 'book_reading', results: [{ score: 75 }] },
  ]);
});

test('listTrends leaves out a provisional score', () => {
  const logSummary = { metDayCount: 1, taskDayCount: 5, finalAt: NOW + 1 };
  const bookReports = [buildReport('a', { taskId: 'book', logSummary })];
  const { scoredResults } = summarizeStudent(buildStudent('a'), tasks, bookReports, [], NOW);
  expect(listTrends(scoredResults)).toEqual([]);
});

describe('listRecurringCharacters', () => {
  const buildAttempts = (...wrongIndexLists: number[][]) =>
    wrongIndexLists.map((wrongIndexes, index) =>
      buildReadingReport('a', { wrongIndexes }, { taskId: `task-${index}`, submittedAt: index }),
    );

  it('lists a character missed in several attempts', () => {
    expect(listRecurringCharacters(buildAttempts([0, 9], [9]), 'read_aloud')).toEqual([
      { char: '霜', missCount: 2 },
    ]);
  });

  it('counts a character missed twice in one attempt once', () => {
    expect(listRecurringCharacters(buildAttempts([2, 13]), 'read_aloud')).toEqual([]);
  });

  it('drops a character that was correct in the latest attempt', () => {
    expect(listRecurringCharacters(buildAttempts([9], [9], []), 'read_aloud')).toEqual([]);
  });

  it('does not list reading errors under handwriting', () => {
    expect(listRecurringCharacters(buildAttempts([9], [9]), 'handwriting')).toEqual([]);
  });
});
