import type { ClientCollections, Task, TaskStats, WorkOwnership } from '../../../src/domain/entities';
import type { MediaContentType } from '../../../src/domain/media';
import type { EpochMs } from '../../../src/domain/time';

/** `requestId` is the `publishTasks` or `correctTask` request that wrote this revision. */
export type StoredTask = Task & { requestId: string };

/** `loggedStudentIds` lets a correction detect a daily log by reading one document. */
export type StoredTaskStats = TaskStats & { loggedStudentIds: string[] };

/** Document id: `getMemberId`. It exists while the parent has a child in the class who is not removed. */
export interface Member {
  id: string;
  classId: string;
  parentUserId: string;
  studentIds: string[];
}

/** Document id: the code. */
export interface InviteCode {
  id: string;
  classId: string;
  /** The `createClass` or `resetInviteCode` request that issued the code. */
  requestId: string;
}

/** A document whose id reserves a unique value: a class name of a teacher, or a slot of a class's roster. */
export interface ClassClaim {
  id: string;
  classId: string;
}

/** Document id: `getStudentNameId`. Held by each student who is not removed. */
export interface StudentNameClaim extends ClassClaim {
  rosterSlotId: string;
}

/** Document id: the media key. The rest of the ownership is set when a submission attaches the file. */
export interface Media extends Partial<WorkOwnership> {
  id: string;
  parentUserId: string;
  contentType: MediaContentType;
  byteCount: number;
  state: 'pending' | 'attached' | 'discarded';
  /** Null once attached. */
  expiresAt: EpochMs | null;
  /** See `pickShard`. */
  shard: number;
}

/** A submission has at most one job. Creating the document triggers `runScoringJob`. */
export interface ScoringJob extends WorkOwnership {
  id: string;
  submissionId: string;
  state: 'queued' | 'running' | 'backoff';
  /** Runs started so far, including the one in progress. */
  runCount: number;
  /** When the tick takes over: the delivery timeout, the end of the lease, or the retry time, by `state`. */
  dueAt: EpochMs;
  /** See `pickShard`. */
  shard: number;
}

/** Document id: an HMAC of the phone number. */
export interface SmsCode {
  id: string;
  codeHash: string;
  wrongTryCount: number;
  issuedAt: EpochMs;
  expiresAt: EpochMs;
}

export interface RateLimitLog {
  id: string;
  eventTimes: EpochMs[];
  expiresAt: EpochMs;
}

/** Document id: the id of the user, class, student or task whose remaining data the tick purges. */
export interface Deletion {
  id: string;
  /** A `tombstone` is a purged account whose ID token may still be valid. */
  kind: 'account' | 'tombstone' | 'class' | 'student' | 'task';
  dueAt: EpochMs;
}

/** Every collection of the database, with its document type. */
export interface ServerCollections extends ClientCollections {
  tasks: StoredTask;
  taskStats: StoredTaskStats;
  members: Member;
  inviteCodes: InviteCode;
  classNames: ClassClaim;
  rosterSlots: ClassClaim;
  studentNames: StudentNameClaim;
  media: Media;
  scoringJobs: ScoringJob;
  smsCodes: SmsCode;
  rateLimits: RateLimitLog;
  deletions: Deletion;
}
