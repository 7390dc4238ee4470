import type { Flower, ReadingLog, Report, Student, Submission, TaskProgress } from '../entities';
import { findCountedReport, isScoredReport, type ScoredReport } from '../reports';

export interface Attempt {
  submission: Submission;
  report: Report | null;
}

/** Everything that one student has done for one task. */
export interface StudentWork {
  student: Student;
  /** In ascending attempt order. */
  attempts: Attempt[];
  latestAttempt: Attempt | null;
  countedReport: ScoredReport | null;
  flower: Flower | null;
  progress: TaskProgress | null;
  readingLog: ReadingLog | null;
}

export type SubmittedWork = StudentWork & { latestAttempt: Attempt };
export type ScoredWork = SubmittedWork & { countedReport: ScoredReport };

/** Pairs one student's `submissions` for one task with their reports. */
export function collectAttempts(
  submissions: readonly Submission[],
  reports: readonly Report[],
): Pick<StudentWork, 'attempts' | 'latestAttempt' | 'countedReport'> {
  const attempts = submissions
    .map((submission) => ({
      submission,
      report: reports.find((report) => report.submissionId === submission.id) ?? null,
    }))
    .sort((a, b) => a.submission.attempt - b.submission.attempt);
  return {
    attempts,
    latestAttempt: attempts.at(-1) ?? null,
    countedReport: findCountedReport(attempts.flatMap(({ report }) => report ?? [])),
  };
}

export function isSubmittedWork(work: StudentWork): work is SubmittedWork {
  return work.latestAttempt !== null;
}

export function isScoredWork(work: SubmittedWork): work is ScoredWork {
  return work.countedReport !== null;
}

/** `delayed` is a failure with an automatic retry remaining. */
export type AttemptState = 'scoring' | 'delayed' | 'needsTeacher' | 'scored';

/**
 * A submission and its report arrive in separate snapshots, in either order. The attempt is `scored` exactly
 * when its report has a score, so the state always agrees with the statistics.
 */
export function getAttemptState({ submission, report }: Attempt): AttemptState {
  if (report && isScoredReport(report)) return 'scored';
  if (submission.state !== 'failed') return 'scoring';
  return submission.needsTeacher ? 'needsTeacher' : 'delayed';
}

export function isReviewed({ report }: Attempt): boolean {
  return report !== null && report.reviewedAt !== null;
}

export function isResubmittedAfterReview(work: SubmittedWork): boolean {
  return !isReviewed(work.latestAttempt) && work.attempts.some(isReviewed);
}

/** Returns the counted score minus the score of the first scored attempt. */
export function computeAttemptGain({ attempts, countedReport }: ScoredWork): number {
  const [firstScore = countedReport.finalScore] = attempts.flatMap(({ report }) => report?.finalScore ?? []);
  return countedReport.finalScore - firstScore;
}

export function getCountedMediaKeys({ attempts, countedReport }: ScoredWork): string[] {
  return attempts.flatMap(({ submission, report }) => (report === countedReport ? submission.mediaKeys : []));
}

/** Compares by document identity, which subscriptions preserve for unchanged documents. */
export function isSameWork(a: StudentWork, b: StudentWork): boolean {
  return (
    a.student === b.student &&
    a.flower === b.flower &&
    a.progress === b.progress &&
    a.readingLog === b.readingLog &&
    a.attempts.length === b.attempts.length &&
    a.attempts.every(({ submission, report }, index) => {
      const other = b.attempts[index];
      return submission === other?.submission && report === other.report;
    })
  );
}
