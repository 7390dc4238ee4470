import { toNestErrors } from '@hookform/resolvers';
import type { FieldError, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

import { getIssueError } from '../domain/calls/fields';
import { formatError } from '../i18n/format';

/** Adapts a zod schema to react-hook-form, with messages from the `errors` catalogue. */
export function createFormResolver<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
): Resolver<Input, unknown, Output> {
  return (values, _context, options) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errorsByPath: Record<string, FieldError> = {};
    for (const issue of result.error.issues) {
      errorsByPath[issue.path.join('.')] ??= { type: issue.code, message: formatError(getIssueError(issue)) };
    }
    return { values: {}, errors: toNestErrors(errorsByPath, options) };
  };
}
