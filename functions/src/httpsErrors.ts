import { HttpsError, type FunctionsErrorCode } from 'firebase-functions/https';

import type { SerializedAppError } from '../../src/domain/calls';
import type { AppError, ErrorCode } from '../../src/domain/errors';

/** The status is for logs and monitoring. The app reads the code in `details`. */
const STATUS_BY_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  unauthenticated: 'unauthenticated',
  forbidden: 'permission-denied',
  'account-deleted': 'permission-denied',
  'not-found': 'not-found',
  'invalid-request': 'invalid-argument',
  invalid: 'invalid-argument',
  'rate-limited': 'resource-exhausted',
  'reminder-throttled': 'resource-exhausted',
  'provider-missing': 'unimplemented',
  'sms-failed': 'unavailable',
};

export function toHttpsError({ code, details }: AppError): HttpsError {
  const serializedError: SerializedAppError = { code, details };
  return new HttpsError(STATUS_BY_CODE[code] ?? 'failed-precondition', code, serializedError);
}
