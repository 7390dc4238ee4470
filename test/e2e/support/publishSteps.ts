import type { Page } from '@playwright/test';

import { backend, createClass, createTeacher, listDocuments, type Account } from './data';
import { expect, type OpenApp } from './fixtures';
import { getButton } from './locators';

export async function createTeacherWithClasses() {
  const teacher = await createTeacher();
  const classes = await Promise.all([
    createClass(teacher),
    createClass(teacher, { number: 3, color: 'sky' }),
  ]);
  return { teacher, classes };
}

/** Opens `path` as a new teacher of 三年级2班 and 三年级3班. */
export async function openAsTeacher(openApp: OpenApp, path = '/publish') {
  const { teacher } = await createTeacherWithClasses();
  return { teacher, page: await openApp({ account: teacher, path }) };
}

export function listTeacherTasks(teacher: Account) {
  return listDocuments(backend.collections.tasks.where('teacherId', '==', teacher.userId));
}

/** Presses Publish and resolves to the teacher's tasks, newest first. */
export async function publishDraft(page: Page, teacher: Account) {
  await getButton(page, 'Publish').click();
  await expect(page.getByText('Published to')).toBeVisible();
  return (await listTeacherTasks(teacher)).sort((a, b) => b.createdAt - a.createdAt);
}
