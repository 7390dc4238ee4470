import type { EpochMs } from '../domain/time';
import { callFunction } from '../firebase/calls';

export async function endTask(taskId: string): Promise<void> {
  await callFunction('endTask', { taskId });
}

export async function extendDeadline(taskId: string, deadline: EpochMs): Promise<void> {
  await callFunction('extendDeadline', { taskId, deadline });
}

export async function withdrawTask(taskId: string): Promise<void> {
  await callFunction('withdrawTask', { taskId });
}
