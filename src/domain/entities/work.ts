import type { DateKey, EpochMs } from '../time';
import type { Evidence, UnscorableReason } from './evidence';
import type { TaskType } from './tasks';

/** Carried by every per-child document, so the security rules need no look-up. */
export interface WorkOwnership {
  taskId: string;
  studentId: string;
  classId: string;
  teacherId: string;
  parentUserId: string;
}

export interface ReadingLogEntry {
  date: DateKey;
  minutes: number;
  note: string;
  /** When the server received the entry. */
  loggedAt: EpochMs;
  /** Entered on a later date than `date`. */
  late: boolean;
  /** Entered without a connection and sent afterwards. */
  offline: boolean;
}

/** Document id: `getWorkId`. Entries are sorted by date, one per date. */
export interface ReadingLog extends WorkOwnership {
  id: string;
  entries: ReadingLogEntry[];
}

/** The server never stores `uploading`: the phone reports that through `TaskProgress.activity`. */
export type SubmissionState = 'scoring' | 'scored' | 'failed';

export type FailureReason = UnscorableReason | 'scoring-error';

/** Document id: `getSubmissionId`. */
export interface Submission extends WorkOwnership {
  id: string;
  /** Starts at 1. */
  attempt: number;
  requestId: string;
  type: TaskType;
  taskTitle: string;
  mediaKeys: string[];
  readingLog: ReadingLogEntry[] | null;
  state: SubmissionState;
  failureReason: FailureReason | null;
  /** True when no automatic retry remains. It matters only while `state` is `failed`. */
  needsTeacher: boolean;
  submittedAt: EpochMs;
}

export interface ReadingSubScores {
  accuracy: number;
  fluency: number;
  completeness: number;
}

export interface HandwritingSubScores {
  stroke: number;
  structure: number;
  neatness: number;
}

export interface BookSubScores {
  /** Days that met `dailyMinutes` ÷ task days × 100. */
  logCompletion: number;
  relevance: number;
}

export type SubScores = ReadingSubScores | HandwritingSubScores | BookSubScores;

export interface CharacterError {
  /** For `extra`, the character of the text that follows the extra syllable. */
  char: string;
  kind: 'missing' | 'wrong' | 'extra' | 'illegible';
  index: number;
}

export const VERDICTS = ['correct', 'wrong', 'missing'] as const;
export type Verdict = (typeof VERDICTS)[number];

/** The teacher's verdict on one character read aloud. It never changes `aiScore` or `errors`. */
export interface VerdictCorrection {
  index: number;
  verdict: Verdict;
}

/** Document id: the submission id. */
export interface Report extends WorkOwnership {
  id: string;
  submissionId: string;
  attempt: number;
  submittedAt: EpochMs;

  /** Copied from the task, which a removed family cannot read. */
  type: TaskType;
  taskTitle: string;
  /** The task's `text`, `targetChars` or `bookTitle`, by `type`. */
  text: string;
  /** Empty for a book. */
  pinyin: string[];

  /** The AI fields are null or empty when no model scored the work. */
  aiScore: number | null;
  subScores: SubScores | null;
  errors: CharacterError[];
  comment: string;
  model: string | null;
  evidence: Evidence | null;
  /** Book tasks only: the counts behind `logCompletion`, which can change until `finalAt`. */
  logSummary: { metDayCount: number; taskDayCount: number; finalAt: EpochMs } | null;
  scoredAt: EpochMs | null;

  teacherScore: number | null;
  teacherComment: string | null;
  corrections: VerdictCorrection[];
  reviewedAt: EpochMs | null;

  /** `teacherScore ?? aiScore`. Null when the teacher only commented on unscored work. */
  finalScore: number | null;
}

/** Document id: `getWorkId`. */
export interface Flower extends WorkOwnership {
  id: string;
  taskTitle: string;
  createdAt: EpochMs;
}

export type Activity = 'idle' | 'practising' | 'uploading';

/** Document id: `getWorkId`. The parent and the server each merge in their own fields, so all are optional. */
export interface TaskProgress extends WorkOwnership {
  id: string;
  openedAt?: EpochMs;
  takeCount?: number;
  lastTakeAt?: EpochMs;
  activity?: Activity;
  activityAt?: EpochMs;
  /** Written by the server only. */
  remindedAt?: EpochMs;
}

/** While its activity is not `idle`, a phone refreshes `TaskProgress.activityAt` at this interval. */
export const ACTIVITY_HEARTBEAT_MS = 45_000;

export function getWorkId(taskId: string, studentId: string): string {
  return `${taskId}_${studentId}`;
}

export function getSubmissionId(taskId: string, studentId: string, attempt: number): string {
  return `${getWorkId(taskId, studentId)}_${attempt}`;
}
