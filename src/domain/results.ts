import { TASK_TYPES, type Flower, type Report, type Submission, type TaskType } from './entities';
import { findCountedReport, type ScoredReport } from './reports';
import { groupBy } from './statistics/aggregates';
import { collectAttempts, type Attempt } from './statistics/studentWork';
import type { EpochMs } from './time';

const MIN_TREND_LENGTH = 2;
const MAX_TREND_LENGTH = 5;

/** One child's attempts at one task, as the family sees them. It needs no task document. */
export interface FamilyResult {
  taskId: string;
  /** In ascending attempt order. */
  attempts: Attempt[];
  latestAttempt: Attempt;
  countedReport: ScoredReport | null;
  hasFlower: boolean;
}

interface ChildRecords {
  submissions: readonly Submission[];
  reports: readonly Report[];
  flowers: readonly Flower[];
}

/** Returns one result per task that the child submitted to, most recently submitted first. */
export function listFamilyResults({ submissions, reports, flowers }: ChildRecords): FamilyResult[] {
  const reportsByTaskId = groupBy(reports, (report) => report.taskId);
  const flowerTaskIds = new Set(flowers.map((flower) => flower.taskId));

  return [...groupBy(submissions, (submission) => submission.taskId)]
    .flatMap(([taskId, taskSubmissions]) => {
      const taskReports = reportsByTaskId.get(taskId) ?? [];
      const { attempts, latestAttempt, countedReport } = collectAttempts(taskSubmissions, taskReports);
      if (!latestAttempt) return [];
      return { taskId, attempts, latestAttempt, countedReport, hasFlower: flowerTaskIds.has(taskId) };
    })
    .sort((a, b) => b.latestAttempt.submission.submittedAt - a.latestAttempt.submission.submittedAt);
}

/** Returns when an attempt of `result` was last submitted, scored or reviewed. */
export function getLastChangeTime(result: FamilyResult): EpochMs {
  return Math.max(
    ...result.attempts.flatMap(({ submission, report }) => [
      submission.submittedAt,
      report?.scoredAt ?? 0,
      report?.reviewedAt ?? 0,
    ]),
  );
}

export function findAttempt(attempts: readonly Attempt[], attemptNumber: number): Attempt | null {
  return attempts.find(({ submission }) => submission.attempt === attemptNumber) ?? null;
}

/** Returns the latest scored report before attempt `attemptNumber`. */
export function findPreviousReport(attempts: readonly Attempt[], attemptNumber: number): ScoredReport | null {
  return findCountedReport(
    attempts.flatMap(({ report }) => (report && report.attempt < attemptNumber ? report : [])),
  );
}

/** A book's AI score changes with each daily log until the task ends. A teacher's score is final. */
export function isProvisionalScore({ teacherScore, logSummary }: Report, now: EpochMs): boolean {
  return teacherScore === null && logSummary !== null && now < logSummary.finalAt;
}

export interface ScoreTrend {
  type: TaskType;
  /** Oldest first. */
  reports: ScoredReport[];
}

/** Returns the latest final scores of each task type that has enough of them. `results` is newest first. */
export function listScoreTrends(results: readonly FamilyResult[], now: EpochMs): ScoreTrend[] {
  const countedReports = results.flatMap((result) => result.countedReport ?? []);
  return TASK_TYPES.map((type) => ({
    type,
    reports: countedReports
      .filter((report) => report.type === type && !isProvisionalScore(report, now))
      .slice(0, MAX_TREND_LENGTH)
      .reverse(),
  })).filter(({ reports }) => reports.length >= MIN_TREND_LENGTH);
}
