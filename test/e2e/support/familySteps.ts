import { expect, type Page } from '@playwright/test';

import { getClipPath, READING_CLIPS } from '../../../dev/clips';
import type { Student, Task } from '../../../src/domain/entities';
import { backend, createClassroom, listDocuments, publishTask } from './data';
import { getButton } from './locators';
import type { OpenApp } from './fixtures';

export const READING_MICROPHONE = getClipPath(READING_CLIPS['jing-ye-si']);

export function getTaskPath(task: Task, student: Student): string {
  return `/task/${task.id}/${student.id}`;
}

/** Publishes a read-aloud task to a new class and opens it as the parent. */
export async function openReadingTask(openApp: OpenApp, microphone = READING_MICROPHONE) {
  const classroom = await createClassroom();
  const task = await publishTask(classroom.schoolClass);
  const page = await openApp({
    account: classroom.parent,
    path: getTaskPath(task, classroom.student),
    microphone,
  });
  await expect(page.getByText('3 attempts left')).toBeVisible();
  return { ...classroom, task, page };
}

/** Taps Record or Re-record and waits until the timer shows `durationSeconds`. */
export async function startRecording(page: Page, durationSeconds = 2): Promise<void> {
  await getButton(page, /^(Re-record|Record)$/).click();
  const readSeconds = async () => Number(/^0:(\d\d)/.exec(await page.getByRole('timer').innerText())?.[1]);
  await expect
    .poll(readSeconds, { intervals: [100], timeout: 60_000 })
    .toBeGreaterThanOrEqual(durationSeconds);
}

export async function recordTake(page: Page, durationSeconds?: number): Promise<void> {
  await startRecording(page, durationSeconds);
  await getButton(page, 'Stop').click();
  await expect(page.getByRole('timer')).toBeHidden();
}

export function listSubmissions(task: Task) {
  return listDocuments(backend.collections.submissions.where('taskId', '==', task.id));
}
