import { createRequestId } from '../device/ids';
import type { CallResponse } from '../domain/calls';
import { callFunction } from '../firebase/calls';

/** The server skips any of `studentIds` who has submitted in the meantime. */
export function remindStudents(
  taskId: string,
  studentIds: string[],
): Promise<CallResponse<'remindStudents'>> {
  return callFunction('remindStudents', { requestId: createRequestId(), taskId, studentIds });
}
