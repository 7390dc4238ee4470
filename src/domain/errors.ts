import type { EpochMs } from './time';

/** Every failure that a user can be told about. Each code has a message in the `errors` catalogue. */
export const ERROR_CODES = [
  // Any call
  'unknown',
  'offline',
  'unreachable',
  'unauthenticated',
  'forbidden',
  'not-found',
  'invalid-request',
  'account-deleted',
  'provider-missing',
  // Sign-in and profile
  'phone-length',
  'phone-prefix',
  'sms-code-format',
  'invalid',
  'code-expired',
  'rate-limited',
  'sms-failed',
  'role-conflict',
  'name-length',
  'name-characters',
  // Classes
  'invite-code-format',
  'invite-code-unknown',
  'invite-closed',
  'name-taken',
  'class-full',
  'family-removed',
  'name-list-too-long',
  'class-has-active-tasks',
  // Tasks
  'text-required',
  'text-too-long',
  'text-not-chinese',
  'target-character-count',
  'chapter-range',
  'key-term-count',
  'key-term-length',
  'number-range',
  'class-required',
  'deadline-too-soon',
  'deadline-too-far',
  'deadline-not-later',
  'task-has-work',
  'task-not-started',
  'task-ended',
  'task-revised',
  'reminder-throttled',
  'no-recipients',
  // Submissions
  'attempts-exhausted',
  'log-date-out-of-range',
  'media-missing',
  'media-too-large',
  'media-unsupported',
] as const;

export type ErrorCode = (typeof ERROR_CODES)[number];

/** Values that the user-facing message interpolates. */
export interface ErrorDetails {
  min?: number;
  max?: number;
  retryAt?: EpochMs;
  taskTitles?: string[];
  provider?: 'SmsSender' | 'PushSender' | 'MediaStore';
}

/** An expected refusal. It crosses the callable boundary with its `code` and `details` intact. */
export class AppError extends Error {
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(code: ErrorCode, details: ErrorDetails = {}, options?: ErrorOptions) {
    super(`${code} ${JSON.stringify(details)}`, options);
    this.name = 'AppError';
    this.code = code;
    this.details = details;
  }
}

export function toAppError(error: unknown): AppError {
  return error instanceof AppError ? error : new AppError('unknown', {}, { cause: error });
}
