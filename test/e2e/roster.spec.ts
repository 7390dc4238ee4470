import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';

import { readClipboard } from './support/accountSteps';
import { backend, createClassroom, createFamily, publishTask } from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

async function removeStudent(page: Page, name: string): Promise<void> {
  await page.getByRole('button', { name: `Manage ${name}` }).click();
  await page.getByRole('button', { name: 'Remove student' }).click();
}

async function deleteClass(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Manage class' }).click();
  await page.getByRole('button', { name: 'Delete class' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
}

test.describe('roster', { tag: '@invite' }, () => {
  test('the member count of a class tile is live', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom();
    const page = await openApp({ account: teacher });
    const tile = page.getByRole('button', { name: '三年级2班' });
    await expect(tile).toContainText('1 pupil');

    await createFamily(schoolClass, { name: '小红' });

    await expect(tile).toContainText('2 pupils');
  });

  test('the rows follow the sort order and the search', async ({ openApp }) => {
    const { teacher, schoolClass, student } = await createClassroom(['张三', '王小五', '李四']);
    await backend.collections.students.doc(student.id).update({ flowersTotal: 3 });
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });
    const rows = page.getByTestId('roster-row');

    await expect(rows).toHaveText([/李四/, /王小五/, /张三/]);
    await expectNoSeriousAxeViolations(page);
    await page.getByRole('button', { name: 'Sort: Pinyin' }).click();
    await expect(rows).toHaveText([/张三/, /李四/, /王小五/]);
    await page.getByLabel('Search pupils').pressSequentially('wxw');
    await expect(rows).toHaveText([/王小五/]);
  });

  test('a rename requires a name that is not taken', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom(['豆豆', '李四']);
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await page.getByRole('button', { name: 'Manage 豆豆' }).click();
    await page.getByRole('button', { name: 'Rename' }).click();
    await page.getByLabel("Pupil's name").fill('李四');
    await page.getByRole('button', { name: 'Save' }).click();
    await expect(page.getByText('This name is taken')).toBeVisible();
    await page.getByLabel("Pupil's name").fill('张三');
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByTestId('roster-row')).toHaveText([/李四/, /张三/]);
  });

  test('a removal can be undone from the snackbar', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom();
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await removeStudent(page, '小明');
    await expect(page.getByTestId('roster-row')).toHaveCount(0);
    await page.getByRole('button', { name: 'Undo' }).click();

    await expect(page.getByTestId('roster-row')).toContainText('小明');
  });

  test('a student who was removed earlier can be restored', async ({ openApp }) => {
    const { teacher, schoolClass, student } = await createClassroom();
    await backend.call('setStudentRemoved', teacher.userId, { studentId: student.id, removed: true });
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await page.getByRole('button', { name: 'Removed pupils' }).click();
    await page.getByRole('button', { name: 'Restore 小明' }).click();

    await expect(page.getByTestId('roster-row')).toContainText('小明');
  });

  test('the export is a CSV file of the active students', async ({ openApp }) => {
    const { teacher, schoolClass, student } = await createClassroom(['赵六', '张三', '李四']);
    await backend.call('setStudentRemoved', teacher.userId, { studentId: student.id, removed: true });
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}`, language: 'zh' });

    const [download] = await Promise.all([
      page.waitForEvent('download'),
      page.getByRole('button', { name: '导出' }).click(),
    ]);

    expect(await readFile(await download.path(), 'utf8')).toMatch(
      /^\uFEFF姓名,小红花,加入日期\r\n李四,0,[\d-]{10}\r\n张三,0,[\d-]{10}$/,
    );
  });

  test('a class is deleted only once its active tasks have ended', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom();
    const task = await publishTask(schoolClass);
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await deleteClass(page);
    await expect(page.getByText('These tasks are still active: “静夜思”')).toBeVisible();
    await page.getByRole('button', { name: 'Cancel' }).click();
    await backend.call('endTask', teacher.userId, { taskId: task.id });
    await deleteClass(page);

    await expect(page.getByText('No classes yet')).toBeVisible();
  });
});

test.describe('name list', { tag: '@invite' }, () => {
  test('a pasted list yields a reminder for the families who have not joined', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom(['张三']);
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}/names` });

    await page
      .getByLabel('Class list')
      .fill('学号\t姓名\t性别\n01\t张　三\t男\n02\t李四\t女\n03\t王小五\t男');
    await expect(page.getByRole('listitem')).toHaveText(['张三', '李四', '王小五']);
    await page.getByRole('button', { name: 'Confirm list' }).click();
    await expect(page.getByRole('heading', { name: '1/3 joined' })).toBeVisible();
    await createFamily(schoolClass, { name: '李四' });
    await expect(page.getByRole('listitem')).toHaveText(['王小五']);
    await page.getByRole('button', { name: 'Copy reminder' }).click();

    await expect.poll(() => readClipboard(page)).toContain('1 more on Inksprout: 王小五.');
  });

  test('a nickname is renamed to the suggested name from the list', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom(['小明']);
    await backend.call('updateClass', teacher.userId, { classId: schoolClass.id, expectedNames: ['王小明'] });
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await page.getByRole('button', { name: '0/1 joined' }).click();
    await page.getByRole('button', { name: 'Rename 小明' }).click();
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('heading', { name: '1/1 joined' })).toBeVisible();
  });

  test('a list of 201 names cannot be confirmed', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom([]);
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}/names` });

    await page
      .getByLabel('Class list')
      .fill(Array.from({ length: 201 }, (_, index) => `学生${index}`).join('\n'));

    await expect(page.getByText('A name list holds at most 200 names.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Confirm list' })).toBeDisabled();
  });
});
