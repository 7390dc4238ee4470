import type { Role, User } from '../../src/domain/entities';
import { AppError } from '../../src/domain/errors';
import { getTaskStatus, type TaskSchedule } from '../../src/domain/taskSchedule';
import type { EpochMs } from '../../src/domain/time';

/** `deleteAccount` deletes the user document at once, while the caller's ID token stays valid. */
export function assertAccountExists(user: User | undefined): asserts user {
  if (!user) throw new AppError('account-deleted');
}

/** Passes for an account that has `role` or has no role yet. */
export function assertRoleAvailable(user: User | undefined, role: Role): asserts user {
  assertAccountExists(user);
  if (user.role !== null && user.role !== role) throw new AppError('role-conflict');
}

export function assertOwnedByTeacher(
  document: { teacherId: string } | undefined,
  callerId: string,
): asserts document {
  if (!document) throw new AppError('not-found');
  if (document.teacherId !== callerId) throw new AppError('forbidden');
}

export function assertOwnedByParent(
  document: { parentUserId: string } | undefined,
  callerId: string,
): asserts document {
  if (!document) throw new AppError('not-found');
  if (document.parentUserId !== callerId) throw new AppError('forbidden');
}

/** Throws the result of a `validate…` function of the domain, if it is an error. */
export function assertValid(error: AppError | null): void {
  if (error) throw error;
}

export function assertTaskActive(task: TaskSchedule, now: EpochMs): void {
  const status = getTaskStatus(task, now);
  if (status === 'scheduled') throw new AppError('task-not-started');
  if (status === 'ended') throw new AppError('task-ended');
}
