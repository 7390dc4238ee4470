import { FirebaseError } from 'firebase/app';

import type { SerializedAppError } from '../domain/calls';
import { AppError, ERROR_CODES, toAppError, type ErrorCode } from '../domain/errors';

const SDK_ERROR_CODES: Record<string, ErrorCode> = {
  'auth/network-request-failed': 'unreachable',
  // The SDK reports a failed fetch as `internal`.
  'functions/internal': 'unreachable',
  'functions/unavailable': 'unreachable',
  'functions/deadline-exceeded': 'unreachable',
  'functions/resource-exhausted': 'unreachable',
  'functions/unauthenticated': 'unauthenticated',
  'permission-denied': 'forbidden',
  unavailable: 'unreachable',
};

function isSerializedAppError(value: unknown): value is SerializedAppError {
  if (typeof value !== 'object' || value === null || !('code' in value)) return false;
  return ERROR_CODES.some((code) => code === value.code);
}

export function convertFirebaseError(error: unknown): AppError {
  if (!(error instanceof FirebaseError)) return toAppError(error);
  if ('details' in error && isSerializedAppError(error.details)) {
    return new AppError(error.details.code, error.details.details);
  }
  return new AppError(SDK_ERROR_CODES[error.code] ?? 'unknown', {}, { cause: error });
}
