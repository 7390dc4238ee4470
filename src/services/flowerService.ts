import { callFunction } from '../firebase/calls';

/** Gives or takes back the flower of each student for one task. Repeating a call changes nothing. */
export async function setFlowers(taskId: string, studentIds: string[], on: boolean): Promise<void> {
  await callFunction('toggleFlower', { taskId, studentIds, on });
}
