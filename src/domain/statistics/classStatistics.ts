import { DAY_MS } from '../durations';
import type { Flower, Report, Student, Task } from '../entities';
import { listActiveStudents } from '../roster';
import { getTaskStatus } from '../taskSchedule';
import type { EpochMs } from '../time';
import { computePercent, groupBy } from './aggregates';
import {
  computeAverageResult,
  listTrends,
  summarizeStudent,
  type StudentStatistics,
} from './studentStatistics';
import { computeScoreTotals, type ScoreTotals } from './taskSummary';

export const RECENT_FLOWER_DAY_COUNT = 14;
const MIN_TERM_GAIN = 3;

export interface ClassRecords {
  /** May include removed students; they and their records are ignored. */
  students: readonly Student[];
  reports: readonly Report[];
  flowers: readonly Flower[];
}

export interface ClassStatistics {
  /** In the order of `tasks`. */
  taskTotals: (ScoreTotals & { task: Task; isEnded: boolean })[];
  /** One entry per non-removed student, in name order. */
  roster: StudentStatistics[];
  /** Of the ended tasks only: an active task would count work that is not due yet as missing. */
  completionPercent: number | null;
  averageScore: number | null;
}

export function summarizeClass(tasks: readonly Task[], records: ClassRecords, now: EpochMs): ClassStatistics {
  const reports = groupBy(records.reports, (report) => report.studentId);
  const flowers = groupBy(records.flowers, (flower) => flower.studentId);
  const roster = listActiveStudents(records.students).map((student) =>
    summarizeStudent(student, tasks, reports.get(student.id) ?? [], flowers.get(student.id) ?? [], now),
  );
  const scoredResults = roster.flatMap((statistics) => statistics.scoredResults);
  const resultsByTaskId = groupBy(scoredResults, (result) => result.task.id);
  const hasEnded = (task: Task) => getTaskStatus(task, now) === 'ended';
  return {
    taskTotals: tasks.map((task) => {
      const scores = (resultsByTaskId.get(task.id) ?? []).map((result) => result.score);
      return { task, isEnded: hasEnded(task), ...computeScoreTotals(scores, roster.length) };
    }),
    roster,
    completionPercent: computePercent(
      scoredResults.filter(({ task }) => hasEnded(task)).length,
      tasks.filter(hasEnded).length * roster.length,
    ),
    averageScore: computeAverageResult(scoredResults),
  };
}

export interface TermImprovement {
  student: Student;
  earlierAverage: number;
  laterAverage: number;
  gain: number;
}

/** Returns the students whose later scores exceed their earlier ones, largest gain first. */
export function listMostImproved(roster: readonly StudentStatistics[]): TermImprovement[] {
  return roster
    .flatMap((statistics) => computeTermImprovement(statistics) ?? [])
    .filter(({ gain }) => gain >= MIN_TERM_GAIN)
    .sort((a, b) => b.gain - a.gain);
}

/** Splits each task type's scores into equal halves, so a change in the mix of types is not read as a gain. */
function computeTermImprovement({ student, scoredResults }: StudentStatistics): TermImprovement | null {
  const trends = listTrends(scoredResults);
  const earlierMean = computeAverageResult(
    trends.flatMap(({ results }) => results.slice(0, Math.floor(results.length / 2))),
  );
  const laterMean = computeAverageResult(
    trends.flatMap(({ results }) => results.slice(Math.ceil(results.length / 2))),
  );
  if (earlierMean === null || laterMean === null) return null;
  const earlierAverage = Math.round(earlierMean);
  const laterAverage = Math.round(laterMean);
  return { student, earlierAverage, laterAverage, gain: laterAverage - earlierAverage };
}

/** Returns the students without a flower in the last `RECENT_FLOWER_DAY_COUNT` days, longest wait first. */
export function listWithoutRecentFlower(
  { students, flowers }: Pick<ClassRecords, 'students' | 'flowers'>,
  now: EpochMs,
): Student[] {
  const flowersByStudentId = groupBy(flowers, (flower) => flower.studentId);
  const getLastFlowerTime = (student: Student) =>
    Math.max(0, ...(flowersByStudentId.get(student.id) ?? []).map((flower) => flower.createdAt));
  return listActiveStudents(students)
    .filter((student) => now - getLastFlowerTime(student) > RECENT_FLOWER_DAY_COUNT * DAY_MS)
    .sort((a, b) => getLastFlowerTime(a) - getLastFlowerTime(b));
}
