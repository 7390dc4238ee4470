import { AppError, type ErrorCode, type ErrorDetails } from '../errors';

/** The normalized value of typed or pasted input, or the reason why it was refused. */
export type ParseResult<T> = { ok: true; value: T } | { ok: false; error: AppError };

export type Parser<T> = (text: string) => ParseResult<T>;

export function acceptInput<T>(value: T): ParseResult<T> {
  return { ok: true, value };
}

export function rejectInput(code: ErrorCode, details?: ErrorDetails): ParseResult<never> {
  return { ok: false, error: new AppError(code, details) };
}
