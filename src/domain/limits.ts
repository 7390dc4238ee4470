import { DAY_MS, MINUTE_MS } from './durations';

/** Every size, count and duration limit of the product. Lengths count Unicode code points. */
export const LIMITS = {
  smsCodeLength: 6,
  smsCodeLifetimeMs: 5 * MINUTE_MS,
  smsResendIntervalMs: MINUTE_MS,
  inviteCodeLength: 6,

  teacherNameLength: { min: 2, max: 20 },
  childNameLength: { min: 2, max: 10 },
  schoolNameLength: { min: 2, max: 40 },
  grade: { min: 1, max: 6 },
  classNumber: { min: 1, max: 30 },
  maxStudentsPerClass: 200,

  taskTitleLength: { min: 1, max: 40 },
  taskTextLength: { min: 1, max: 2000 },
  targetCharacterCount: { min: 1, max: 40 },
  chapterNumber: { min: 1, max: 999 },
  dailyMinutes: { min: 5, max: 120 },
  keyTermCount: { min: 6, max: 300 },
  keyTermLength: { min: 2, max: 12 },
  maxClassesPerPublish: 30,
  minTaskDurationMs: 10 * MINUTE_MS,
  maxDeadlineAheadMs: 60 * DAY_MS,
  reminderIntervalMs: 30 * MINUTE_MS,

  maxAttempts: 3,
  maxReadingDurationMs: 5 * MINUTE_MS,
  maxRetellingDurationMs: 3 * MINUTE_MS,
  maxAudioBytes: 12_000_000,
  maxPhotoCount: 3,
  maxPhotoEdgePx: 1600,
  maxPhotoBytes: 1_000_000,
  mediaUrlLifetimeMs: 10 * MINUTE_MS,

  loggedMinutes: { min: 0, max: 600 },
  maxLogNoteLength: 60,
  maxLogBackfillDays: 2,

  score: { min: 0, max: 100 },
  maxTeacherCommentLength: 200,
} as const;

export interface Range {
  min: number;
  max: number;
}

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}
