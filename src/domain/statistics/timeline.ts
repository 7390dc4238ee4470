import type { ReadingLogEntry, Reminder, Report, Student } from '../entities';
import type { EpochMs } from '../time';
import { compareAttempts, hasCharacterVerdicts, type AttemptChanges } from './missedCharacters';
import type { Attempt, StudentWork } from './studentWork';

/** `id` is unique within a task. */
export type TimelineEvent = { id: string; time: EpochMs } & (
  | { kind: 'opened' }
  | { kind: 'practised'; takeCount: number }
  | { kind: 'logged'; entry: ReadingLogEntry }
  | { kind: 'submitted'; attempt: Attempt; changes: AttemptChanges | null }
  | { kind: 'reminded'; recipientCount: number }
  | { kind: 'reviewed'; report: Report }
  | { kind: 'flower' }
);

/** Returns what one student did for one task and how the teacher responded, oldest first. */
export function buildTimeline(work: StudentWork, reminders: readonly Reminder[]): TimelineEvent[] {
  const ownReminders = reminders.filter(({ studentIds }) => studentIds.includes(work.student.id));
  return [...listStudentEvents(work), ...ownReminders.map(toReminderEvent), ...listFeedbackEvents(work)].sort(
    (a, b) => a.time - b.time,
  );
}

/** Returns the number of the attempt that `event` is about, or null. */
export function getEventAttempt(event: TimelineEvent): number | null {
  if (event.kind === 'submitted') return event.attempt.submission.attempt;
  return event.kind === 'reviewed' ? event.report.attempt : null;
}

export interface FeedItem {
  /** Null for a reminder, which is listed once for all its recipients. */
  student: Student | null;
  event: TimelineEvent;
}

/** Returns what every student did for one task, and the reminders, newest first. */
export function buildActivityFeed(
  roster: readonly StudentWork[],
  reminders: readonly Reminder[],
): FeedItem[] {
  return [
    ...roster.flatMap((work) => listStudentEvents(work).map((event) => ({ student: work.student, event }))),
    ...reminders.map((reminder) => ({ student: null, event: toReminderEvent(reminder) })),
  ].sort((a, b) => b.event.time - a.event.time);
}

function listStudentEvents({ student, progress, readingLog, attempts }: StudentWork): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  if (progress?.openedAt !== undefined) {
    events.push({ kind: 'opened', id: `opened-${student.id}`, time: progress.openedAt });
  }
  if (progress?.takeCount && progress.lastTakeAt !== undefined) {
    const { takeCount, lastTakeAt } = progress;
    events.push({ kind: 'practised', id: `practised-${student.id}`, time: lastTakeAt, takeCount });
  }
  for (const entry of readingLog?.entries ?? []) {
    events.push({ kind: 'logged', id: `logged-${student.id}-${entry.date}`, time: entry.loggedAt, entry });
  }
  return [...events, ...listAttemptEvents(attempts)];
}

function listAttemptEvents(attempts: readonly Attempt[]): TimelineEvent[] {
  const judgedReports = attempts.flatMap(({ report }) => report ?? []).filter(hasCharacterVerdicts);
  const changesBySubmissionId = new Map(
    judgedReports.map((report, index) => [
      report.submissionId,
      compareAttempts(judgedReports[index - 1] ?? null, report),
    ]),
  );
  return attempts.map((attempt) => ({
    kind: 'submitted',
    id: `submitted-${attempt.submission.id}`,
    time: attempt.submission.submittedAt,
    attempt,
    changes: changesBySubmissionId.get(attempt.submission.id) ?? null,
  }));
}

function listFeedbackEvents({ attempts, flower }: StudentWork): TimelineEvent[] {
  const events: TimelineEvent[] = [];
  for (const { report } of attempts) {
    if (report && report.reviewedAt !== null) {
      events.push({ kind: 'reviewed', id: `reviewed-${report.id}`, time: report.reviewedAt, report });
    }
  }
  if (flower) events.push({ kind: 'flower', id: `flower-${flower.id}`, time: flower.createdAt });
  return events;
}

function toReminderEvent({ id, sentAt, studentIds }: Reminder): TimelineEvent {
  return { kind: 'reminded', id: `reminded-${id}`, time: sentAt, recipientCount: studentIds.length };
}
