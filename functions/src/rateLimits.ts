import { DAY_MS, HOUR_MS } from '../../src/domain/durations';
import { AppError, type ErrorCode } from '../../src/domain/errors';
import { LIMITS } from '../../src/domain/limits';
import type { EpochMs } from '../../src/domain/time';
import type { RateLimitLog } from './database/documents';

interface RateLimit {
  errorCode: ErrorCode;
  /** Sliding windows. Each allows `maxCount` events within `durationMs`. */
  windows: { maxCount: number; durationMs: number }[];
}

const RATE_LIMITS = {
  /** Per phone number. */
  smsCodesSent: {
    errorCode: 'rate-limited',
    windows: [
      { maxCount: 5, durationMs: HOUR_MS },
      { maxCount: 10, durationMs: DAY_MS },
    ],
  },
  /** Per phone number. */
  wrongSmsCodes: { errorCode: 'rate-limited', windows: [{ maxCount: 15, durationMs: DAY_MS }] },
  /** Per account. */
  unknownInviteCodes: {
    errorCode: 'rate-limited',
    windows: [
      { maxCount: 10, durationMs: HOUR_MS },
      { maxCount: 20, durationMs: DAY_MS },
    ],
  },
  /** Per account. */
  schoolsAdded: { errorCode: 'rate-limited', windows: [{ maxCount: 10, durationMs: DAY_MS }] },
  /** Per task. */
  reminders: {
    errorCode: 'reminder-throttled',
    windows: [{ maxCount: 1, durationMs: LIMITS.reminderIntervalMs }],
  },
} satisfies Record<string, RateLimit>;

type RateLimitName = keyof typeof RATE_LIMITS;

/** One limit applied to one subject. The caller reads and writes `rateLimits/{id}` in its own transaction. */
export interface RateLimiter {
  id: string;
  /** Throws, with `retryAt`, when a window is full. */
  assertBelowLimit(log: RateLimitLog | undefined, now: EpochMs): void;
  /** Returns `log` with an event at `now`, and without the events that have left every window. */
  appendEvent(log: RateLimitLog | undefined, now: EpochMs): RateLimitLog;
}

export function createRateLimiter(name: RateLimitName, subjectId: string): RateLimiter {
  const { errorCode, windows } = RATE_LIMITS[name];
  const retentionMs = Math.max(...windows.map((window) => window.durationMs));
  const id = `${name}_${subjectId}`;
  return {
    id,
    assertBelowLimit(log, now) {
      const retryAt = Math.max(
        ...windows.map(
          ({ maxCount, durationMs }) => (log?.eventTimes.at(-maxCount) ?? -Infinity) + durationMs,
        ),
      );
      if (retryAt > now) throw new AppError(errorCode, { retryAt });
    },
    appendEvent(log, now) {
      const retainedTimes = log?.eventTimes.filter((time) => time > now - retentionMs) ?? [];
      return { id, eventTimes: [...retainedTimes, now], expiresAt: now + retentionMs };
    },
  };
}
