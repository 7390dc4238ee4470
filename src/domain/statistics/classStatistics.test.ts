import {
  buildBookTask,
  buildFlower,
  buildReadAloudTask,
  buildReport,
  buildStudent,
  NOW,
} from '../../../test/builders';
import { DAY_MS } from '../durations';
import type { Task } from '../entities';
import { listMostImproved, listWithoutRecentFlower, summarizeClass } from './classStatistics';

const poems = ['first', 'second'].map((id) => buildReadAloudTask({ id, endedAt: NOW }));

/** `scores` holds each student's scores in the order of `tasks`. */
function summarizeScores(tasks: Task[], scores: Record<string, number[]>) {
  return summarizeClass(
    tasks,
    {
      students: Object.keys(scores).map((id) => buildStudent(id)),
      reports: Object.entries(scores).flatMap(([id, values]) =>
        values.map((aiScore, index) => buildReport(id, { taskId: tasks[index]?.id, aiScore })),
      ),
      flowers: [],
    },
    NOW,
  );
}

test('summarizeClass gives completion and average per task and overall', () => {
  expect(summarizeScores(poems, { a: [80, 100], b: [60] })).toMatchObject({
    taskTotals: [
      { completionPercent: 100, averageScore: 70 },
      { completionPercent: 50, averageScore: 100 },
    ],
    completionPercent: 75,
    averageScore: 80,
  });
});

test('summarizeClass leaves an active task out of the overall completion', () => {
  expect(summarizeScores([...poems, buildReadAloudTask()], { a: [80, 100] }).completionPercent).toBe(100);
});

describe('listMostImproved', () => {
  it('lists rising students, largest gain first', () => {
    const { roster } = summarizeScores(poems, { a: [80, 85], b: [60, 90], c: [90, 70], d: [50] });
    expect(listMostImproved(roster)).toMatchObject([
      { student: { id: 'b' }, earlierAverage: 60, laterAverage: 90, gain: 30 },
      { student: { id: 'a' }, gain: 5 },
    ]);
  });

  it('does not compare scores of different task types', () => {
    const tasks = [buildBookTask({ id: 'book', endedAt: NOW }), buildReadAloudTask()];
    expect(listMostImproved(summarizeScores(tasks, { a: [60, 95] }).roster)).toEqual([]);
  });

  it('ignores the provisional score of an active book task', () => {
    const tasks = [buildBookTask({ id: 'ended', endedAt: NOW }), buildBookTask({ id: 'active' })];
    const logSummary = { metDayCount: 4, taskDayCount: 5, finalAt: NOW + DAY_MS };
    const reports = [
      buildReport('a', { taskId: 'ended', aiScore: 60 }),
      buildReport('a', { taskId: 'active', aiScore: 85, logSummary }),
    ];
    const { roster } = summarizeClass(tasks, { students: [buildStudent('a')], reports, flowers: [] }, NOW);
    expect(listMostImproved(roster)).toEqual([]);
  });
});

test('listWithoutRecentFlower lists who has had none for over 14 days, longest wait first', () => {
  const students = ['a', 'b', 'c'].map((id) => buildStudent(id));
  const flowers = [
    buildFlower('a', { createdAt: NOW - 15 * DAY_MS }),
    buildFlower('b', { createdAt: NOW - 14 * DAY_MS }),
  ];
  expect(listWithoutRecentFlower({ students, flowers }, NOW).map(({ id }) => id)).toEqual(['c', 'a']);
});
