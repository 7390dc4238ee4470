import { buildBookTask, buildReadAloudTask, buildReport, buildSummary } from '../../../test/builders';
import { computeBaselines, listImprovements, selectBaselineTasks } from './baselines';

describe('selectBaselineTasks', () => {
  const task = buildReadAloudTask({ startsAt: 10 });

  it('takes the four latest earlier tasks', () => {
    const candidates = [1, 2, 3, 4, 5, 10, 11].map((startsAt) => buildReadAloudTask({ startsAt }));
    expect(selectBaselineTasks(task, candidates).map(({ startsAt }) => startsAt)).toEqual([5, 4, 3, 2]);
  });

  it('skips other classes and other task types', () => {
    const candidates = [
      buildReadAloudTask({ startsAt: 1, classId: 'other' }),
      buildBookTask({ startsAt: 1 }),
    ];
    expect(selectBaselineTasks(task, candidates)).toEqual([]);
  });
});

describe('computeBaselines', () => {
  it('averages the counted attempt of each task', () => {
    const baselines = computeBaselines([
      buildReport('a', { taskId: 'first', aiScore: 10 }),
      buildReport('a', { taskId: 'first', attempt: 2, aiScore: 80 }),
      buildReport('a', { taskId: 'second', aiScore: 90 }),
    ]);
    expect(baselines.get('a')).toBe(85);
  });

  it('has no baseline from a single task', () => {
    expect(computeBaselines([buildReport('a')]).size).toBe(0);
  });
});

describe('listImprovements', () => {
  it('lists a gain over the first attempt', () => {
    const reports = [buildReport('a', { aiScore: 70 }), buildReport('a', { attempt: 2, aiScore: 92 })];
    expect(listImprovements(buildSummary(['a'], { reports }).scored, new Map())).toMatchObject([
      { comparedWith: 'firstAttempt', gain: 22 },
    ]);
  });

  it("lists a gain over the student's own average", () => {
    const { scored } = buildSummary(['a'], { reports: [buildReport('a', { aiScore: 92 })] });
    expect(listImprovements(scored, new Map([['a', 84]]))).toMatchObject([
      { comparedWith: 'ownAverage', gain: 8 },
    ]);
  });

  it('leaves out a gain under 8 points', () => {
    const { scored } = buildSummary(['a'], { reports: [buildReport('a', { aiScore: 92 })] });
    expect(listImprovements(scored, new Map([['a', 85]]))).toEqual([]);
  });
});
