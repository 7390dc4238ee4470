import { getSubmissionId, type Student, type Task } from '../../../src/domain/entities';
import { AppError } from '../../../src/domain/errors';
import { LIMITS } from '../../../src/domain/limits';
import type { EpochMs } from '../../../src/domain/time';
import { assertTaskActive } from '../guards';

/** Returns the ids of every possible attempt. Reading them by id avoids the range lock of a query. */
export function listAttemptIds(taskId: string, studentId: string): string[] {
  return Array.from({ length: LIMITS.maxAttempts }, (_, index) =>
    getSubmissionId(taskId, studentId, index + 1),
  );
}

export function assertTaskAcceptsWork(task: Task | undefined, student: Student, now: EpochMs): asserts task {
  if (student.removed) throw new AppError('family-removed');
  if (!task) throw new AppError('not-found');
  if (task.classId !== student.classId) throw new AppError('forbidden');
  assertTaskActive(task, now);
}
