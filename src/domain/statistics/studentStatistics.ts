import { TASK_TYPES, type Flower, type Report, type Student, type Task, type TaskType } from '../entities';
import { findCountedReport } from '../reports';
import { isProvisionalScore } from '../results';
import { getTaskEndTime, getTaskStatus } from '../taskSchedule';
import type { EpochMs } from '../time';
import { computeAverage, computePercent, groupBy } from './aggregates';
import { hasCharacterVerdicts, listMissedCharacters } from './missedCharacters';

const MIN_RECURRING_MISS_COUNT = 2;

export interface TaskResult {
  task: Task;
  /** Null without a scored attempt. */
  score: number | null;
  isProvisional: boolean;
  hasFlower: boolean;
}

export type ScoredResult = TaskResult & { score: number };

export interface StudentStatistics {
  student: Student;
  /** In the order of `tasks`, without those that ended before the student joined. */
  results: TaskResult[];
  scoredResults: ScoredResult[];
  /** An active task without a score is not counted, since the student can still do it. */
  completionPercent: number | null;
  averageScore: number | null;
  flowerCount: number;
}

/** `reports` and `flowers` are those of `student`. Those of a task outside `tasks` are ignored. */
export function summarizeStudent(
  student: Student,
  tasks: readonly Task[],
  reports: readonly Report[],
  flowers: readonly Flower[],
  now: EpochMs,
): StudentStatistics {
  const reportsByTaskId = groupBy(reports, (report) => report.taskId);
  const flowerTaskIds = new Set(flowers.map((flower) => flower.taskId));
  const results = tasks
    .filter((task) => getTaskEndTime(task) > student.joinedAt)
    .map((task): TaskResult => {
      const report = findCountedReport(reportsByTaskId.get(task.id) ?? []);
      return {
        task,
        score: report?.finalScore ?? null,
        isProvisional: report !== null && isProvisionalScore(report, now),
        hasFlower: flowerTaskIds.has(task.id),
      };
    });
  const scoredResults = results.filter((result): result is ScoredResult => result.score !== null);
  const dueResults = results.filter(
    ({ task, score }) => score !== null || getTaskStatus(task, now) === 'ended',
  );
  return {
    student,
    results,
    scoredResults,
    completionPercent: computePercent(scoredResults.length, dueResults.length),
    averageScore: computeAverageResult(scoredResults),
    flowerCount: results.filter((result) => result.hasFlower).length,
  };
}

export function computeAverageResult(results: readonly ScoredResult[]): number | null {
  return computeAverage(results.map((result) => result.score));
}

export interface Trend {
  type: TaskType;
  results: ScoredResult[];
}

/** Returns one trend for each task type that has a final score. A provisional one would read as a drop. */
export function listTrends(scoredResults: readonly ScoredResult[]): Trend[] {
  return TASK_TYPES.map((type) => ({
    type,
    results: scoredResults.filter(({ task, isProvisional }) => task.type === type && !isProvisional),
  })).filter(({ results }) => results.length > 0);
}

export interface RecurringCharacter {
  char: string;
  /** The number of attempts, across tasks, that missed it. */
  missCount: number;
}

/**
 * Returns the characters that one student missed in several attempts of `type`, most missed first.
 * A character that was correct in the latest attempt containing it is left out.
 */
export function listRecurringCharacters(reports: readonly Report[], type: TaskType): RecurringCharacter[] {
  const attempts = reports
    .filter((report) => report.type === type && hasCharacterVerdicts(report))
    .sort((a, b) => b.submittedAt - a.submittedAt)
    .map((report) => ({
      text: report.text,
      missedChars: new Set(listMissedCharacters(report).map((error) => error.char)),
    }));
  const isStillMissed = (char: string) =>
    attempts.find(({ text }) => text.includes(char))?.missedChars.has(char);
  const missedChars = attempts.flatMap((attempt) => [...attempt.missedChars]);
  return [...groupBy(missedChars, (char) => char)]
    .map(([char, misses]) => ({ char, missCount: misses.length }))
    .filter(({ char, missCount }) => missCount >= MIN_RECURRING_MISS_COUNT && isStillMissed(char))
    .sort((a, b) => b.missCount - a.missCount);
}
