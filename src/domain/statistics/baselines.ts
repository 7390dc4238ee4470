import type { Report, Task } from '../entities';
import { findCountedReport } from '../reports';
import { computeAverage, groupBy } from './aggregates';
import { computeAttemptGain, type ScoredWork } from './studentWork';

/** Bounds the reports that one task's screen reads, however long the class's history is. */
const BASELINE_TASK_COUNT = 4;
const MIN_BASELINE_SCORE_COUNT = 2;
const MIN_IMPROVEMENT_POINTS = 8;

/** Each student's own average on earlier tasks, by student id. A student with too few scores is absent. */
export type Baselines = ReadonlyMap<string, number>;

/** Returns the latest tasks of the same class and type that started before `task`. */
export function selectBaselineTasks(task: Task, candidates: readonly Task[]): Task[] {
  return candidates
    .filter(
      ({ classId, type, startsAt }) =>
        classId === task.classId && type === task.type && startsAt < task.startsAt,
    )
    .sort((a, b) => b.startsAt - a.startsAt)
    .slice(0, BASELINE_TASK_COUNT);
}

export function computeBaselines(earlierReports: readonly Report[]): Baselines {
  const baselines = new Map<string, number>();
  for (const [studentId, reports] of groupBy(earlierReports, (report) => report.studentId)) {
    const scores = [...groupBy(reports, (report) => report.taskId).values()].flatMap(
      (taskReports) => findCountedReport(taskReports)?.finalScore ?? [],
    );
    const average = computeAverage(scores);
    if (average !== null && scores.length >= MIN_BASELINE_SCORE_COUNT) {
      baselines.set(studentId, Math.round(average));
    }
  }
  return baselines;
}

export interface Improvement {
  work: ScoredWork;
  comparedWith: 'firstAttempt' | 'ownAverage';
  gain: number;
}

/** Returns the students well above their first attempt or their own average, largest gain first. */
export function listImprovements(scored: readonly ScoredWork[], baselines: Baselines): Improvement[] {
  return scored
    .map((work): Improvement => {
      const { finalScore } = work.countedReport;
      const attemptGain = computeAttemptGain(work);
      const baselineGain = finalScore - (baselines.get(work.student.id) ?? finalScore);
      return attemptGain >= baselineGain
        ? { work, comparedWith: 'firstAttempt', gain: attemptGain }
        : { work, comparedWith: 'ownAverage', gain: baselineGain };
    })
    .filter(({ gain }) => gain >= MIN_IMPROVEMENT_POINTS)
    .sort((a, b) => b.gain - a.gain);
}
