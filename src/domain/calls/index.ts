import type { z } from 'zod';

import type { ErrorCode, ErrorDetails } from '../errors';
import { accountRequests, type AccountResponses } from './accounts';
import { classRequests, type ClassResponses } from './classes';
import { submissionRequests, type SubmissionResponses } from './submissions';
import { taskRequests, type TaskResponses } from './tasks';

/** The request schema of every callable function, keyed by function name. */
export const requestSchemas = {
  ...accountRequests,
  ...classRequests,
  ...taskRequests,
  ...submissionRequests,
};

type Responses = AccountResponses & ClassResponses & TaskResponses & SubmissionResponses;

export type CallName = keyof typeof requestSchemas;

/** What the app sends. */
export type CallRequest<Name extends CallName> = z.input<(typeof requestSchemas)[Name]>;

/** What a handler receives after validation. */
export type ParsedRequest<Name extends CallName> = z.output<(typeof requestSchemas)[Name]>;

export type CallResponse<Name extends CallName> = Responses[Name];

/** The `details` of the HttpsError that carries an AppError to the app. */
export interface SerializedAppError {
  code: ErrorCode;
  details: ErrorDetails;
}
