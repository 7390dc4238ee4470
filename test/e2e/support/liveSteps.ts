import { readFile } from 'node:fs/promises';

import type { Locator, Page } from '@playwright/test';

import { buildOwnership } from '../../../functions/src/database/ids';
import { DAY_MS, HOUR_MS } from '../../../src/domain/durations';
import {
  getWorkId,
  type SchoolClass,
  type Student,
  type Task,
  type TaskProgress,
} from '../../../src/domain/entities';
import { backend, buildReadingContent, createClassroom, publishTask } from './data';

/** In pinyin order. */
export const STUDENT_NAMES = ['安琪', '白雪', '陈晨', '杜若', '方圆', '高远'];

/** Creates a class of the first `studentCount` names, with one active task. */
export async function createClassWithTask(studentCount: number, options?: Parameters<typeof publishTask>[1]) {
  const classroom = await createClassroom(STUDENT_NAMES.slice(0, studentCount));
  const task = await publishTask(classroom.schoolClass, options);
  return { ...classroom, task, path: `/tasks/${task.id}` };
}

/** Publishes a reading of 静夜思 that started `dayCount` days ago and lasted one hour. */
export function publishEndedTask(schoolClass: SchoolClass, title: string, dayCount: number): Promise<Task> {
  const startsAt = Date.now() - dayCount * DAY_MS;
  return publishTask(schoolClass, {
    content: { ...buildReadingContent(), title },
    startsAt,
    deadline: startsAt + HOUR_MS,
  });
}

export async function seedProgress(
  task: Task,
  student: Student,
  fields: Partial<TaskProgress>,
): Promise<void> {
  const id = getWorkId(task.id, student.id);
  await backend.collections.taskProgress.doc(id).set({ ...buildOwnership(task.id, student), id, ...fields });
}

/** Screens lower in the stack stay mounted, so rows are filtered by visibility. */
export function getRows(page: Page, testId: string): Locator {
  return page.getByTestId(testId).filter({ visible: true });
}

export async function downloadCsvLines(button: Locator) {
  const [download] = await Promise.all([button.page().waitForEvent('download'), button.click()]);
  const text = await readFile(await download.path(), 'utf8');
  return text.split('\r\n');
}
