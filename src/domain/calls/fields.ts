import { z } from 'zod';

import { AppError } from '../errors';
import type { Parser } from '../input/parseResult';
import type { Range } from '../limits';

/** A document id, media key or request id. Firestore reserves ids that start and end with `__`. */
export const idField = z.string().regex(/^(?!__)[\w-]{1,128}$/);

export const timeField = z.int().nonnegative();

export function createIntegerField(range: Range) {
  return z.int().min(range.min).max(range.max);
}

/** Wraps an input parser as a schema, so a form and its callable share one rule. */
export function createParsedField<T>(parse: Parser<T>) {
  return z.string().transform((text, context) => {
    const result = parse(text);
    if (result.ok) return result.value;
    context.addIssue({ code: 'custom', message: result.error.code, params: { error: result.error } });
    return z.NEVER;
  });
}

/** Returns the AppError that a parsed field attached to `issue`, or `invalid-request`. */
export function getIssueError(issue: z.core.$ZodIssue | undefined): AppError {
  const error: unknown = issue?.code === 'custom' ? issue.params?.error : undefined;
  return error instanceof AppError ? error : new AppError('invalid-request');
}
