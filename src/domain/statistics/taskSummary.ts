import { getScoreBand, type ScoreBand } from '../bands';
import type { Flower, ReadingLog, Report, Student, Submission, TaskProgress } from '../entities';
import { listActiveStudents } from '../roster';
import type { DateKey } from '../time';
import { computeAverage, computePercent, groupBy } from './aggregates';
import {
  collectAttempts,
  isScoredWork,
  isSubmittedWork,
  type ScoredWork,
  type StudentWork,
  type SubmittedWork,
} from './studentWork';

export const TOP_SCORER_COUNT = 3;

/** The per-student documents of one task. */
export interface WorkRecords {
  submissions: readonly Submission[];
  reports: readonly Report[];
  flowers: readonly Flower[];
  progress: readonly TaskProgress[];
  readingLogs: readonly ReadingLog[];
}

export interface ScoreTotals {
  /** Scored students ÷ non-removed students. Null for a class without students. */
  completionPercent: number | null;
  /** Null when nothing is scored. */
  averageScore: number | null;
  bandCounts: Record<ScoreBand, number>;
}

/** The source of every figure and list shown for a task. Lists are in name order, except `topScorers`. */
export interface TaskSummary extends ScoreTotals {
  /** One entry per non-removed student. */
  roster: StudentWork[];
  submitted: SubmittedWork[];
  notSubmitted: StudentWork[];
  scored: ScoredWork[];
  /** Highest score first; the earlier submission wins a tie. */
  topScorers: ScoredWork[];
  /** A submission or a daily log, even a removed student's, blocks correcting and withdrawing the task. */
  hasAnyWork: boolean;
}

/** `students` may include removed students; they are left out of every list and figure. */
export function summarizeTask(students: readonly Student[], records: WorkRecords): TaskSummary {
  const roster = collectStudentWork(listActiveStudents(students), records);
  const submitted = roster.filter(isSubmittedWork);
  const scored = submitted.filter(isScoredWork);
  const scores = scored.map((work) => work.countedReport.finalScore);
  return {
    roster,
    submitted,
    notSubmitted: roster.filter((work) => !isSubmittedWork(work)),
    scored,
    topScorers: [...scored].sort(compareByRank).slice(0, TOP_SCORER_COUNT),
    hasAnyWork: records.submissions.length > 0 || records.readingLogs.length > 0,
    ...computeScoreTotals(scores, roster.length),
  };
}

export function computeScoreTotals(scores: readonly number[], studentCount: number): ScoreTotals {
  const bandCounts = { excellent: 0, good: 0, pass: 0, needsHelp: 0 };
  for (const score of scores) bandCounts[getScoreBand(score)] += 1;
  return {
    completionPercent: computePercent(scores.length, studentCount),
    averageScore: computeAverage(scores),
    bandCounts,
  };
}

/** Returns the "submitted/total" of a task row from `TaskStats`, without reading the task's submissions. */
export function countSubmitted(students: readonly Student[], submittedStudentIds: readonly string[]) {
  const submittedIds = new Set(submittedStudentIds);
  const activeStudents = students.filter((student) => !student.removed);
  return {
    submittedCount: activeStudents.filter((student) => submittedIds.has(student.id)).length,
    studentCount: activeStudents.length,
  };
}

export function listExcellentWithoutFlower(summary: TaskSummary): ScoredWork[] {
  return summary.scored.filter(
    (work) => work.flower === null && getScoreBand(work.countedReport.finalScore) === 'excellent',
  );
}

export function countLoggedOn({ roster }: TaskSummary, date: DateKey): number {
  return roster.filter((work) => work.readingLog?.entries.some((entry) => entry.date === date)).length;
}

function collectStudentWork(students: readonly Student[], records: WorkRecords): StudentWork[] {
  const submissions = groupBy(records.submissions, (submission) => submission.studentId);
  const reports = groupBy(records.reports, (report) => report.studentId);
  const flowers = indexByStudentId(records.flowers);
  const progress = indexByStudentId(records.progress);
  const readingLogs = indexByStudentId(records.readingLogs);

  return students.map((student) => ({
    student,
    ...collectAttempts(submissions.get(student.id) ?? [], reports.get(student.id) ?? []),
    flower: flowers.get(student.id) ?? null,
    progress: progress.get(student.id) ?? null,
    readingLog: readingLogs.get(student.id) ?? null,
  }));
}

function indexByStudentId<Item extends { studentId: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.studentId, item]));
}

function compareByRank({ countedReport: a }: ScoredWork, { countedReport: b }: ScoredWork): number {
  return b.finalScore - a.finalScore || a.submittedAt - b.submittedAt;
}
