import { createRequestId } from '../device/ids';
import type { CallResponse } from '../domain/calls';
import { callFunction } from '../firebase/calls';

/** A null `studentIds` reminds every student without a submission. */
export function remindStudents(
  taskId: string,
  studentIds: string[] | null,
): Promise<CallResponse<'remindStudents'>> {
  return callFunction('remindStudents', { requestId: createRequestId(), taskId, studentIds });
}
