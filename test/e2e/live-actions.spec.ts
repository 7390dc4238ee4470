import type { Page } from '@playwright/test';

import type { Task } from '../../src/domain/entities';
import { createClassWithTask, downloadCsvLines } from './support/liveSteps';
import { seedAttempt } from './support/attempts';
import { backend, listDocuments, readPushes, type Family } from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { disconnectPage } from './support/offline';

async function chooseTaskAction(page: Page, name: string) {
  await page.getByRole('button', { name: 'Task actions' }).click();
  await page.getByRole('button', { name }).click();
}

async function listFlowerStudentIds(task: Task) {
  const flowers = await listDocuments(backend.collections.flowers.where('taskId', '==', task.id));
  return flowers.map((flower) => flower.studentId);
}

function countReminderPushes(families: Family[]) {
  return Promise.all(
    families.map(async ({ parent }) => {
      const pushes = await readPushes(parent.userId);
      return pushes.filter((push) => push.title.includes('提醒')).length;
    }),
  );
}

test.describe("the teacher's actions on a task", { tag: '@live' }, () => {
  test('undoing the flowers for everyone excellent keeps a flower given singly', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(4);
    await Promise.all(
      [98, 95, 90, 89].map((aiScore, index) => seedAttempt(task, students[index], { aiScore })),
    );
    const page = await openApp({ account: teacher, path });

    await page.getByRole('switch', { name: 'Flower for 安琪' }).click();
    await page.getByRole('button', { name: 'Flowers for 2 excellent' }).click();
    await expect(page.getByRole('switch', { checked: true })).toHaveCount(3);

    await page.getByRole('button', { name: 'Undo' }).click();
    await expect.poll(() => listFlowerStudentIds(task)).toEqual([students[0].id]);
  });

  test('a reminder goes only to the ticked students', async ({ openApp }) => {
    const { teacher, families, path } = await createClassWithTask(3);
    const page = await openApp({ account: teacher, path });
    await page.getByRole('tab', { name: 'Not submitted' }).click();
    await page.getByRole('checkbox', { name: 'Select 安琪' }).click();
    await page.getByRole('checkbox', { name: 'Select 陈晨' }).click();
    await expectNoSeriousAxeViolations(page);

    await page.getByRole('button', { name: 'Remind 2 selected' }).click();
    await page.getByRole('button', { name: 'Send reminder' }).click();

    await expect(page.getByText('2 pupils reminded')).toBeVisible();
    expect(await countReminderPushes(families)).toEqual([1, 0, 1]);
  });

  test('reminding one student starts the wait for the whole task', async ({ openApp }) => {
    const { teacher, path } = await createClassWithTask(2);
    const page = await openApp({ account: teacher, path });
    await page.getByRole('tab', { name: 'Not submitted' }).click();

    await page.getByRole('button', { name: 'Remind 安琪' }).click();
    await expect(page.getByText('nobody can be reminded about this task for 30 minutes')).toBeVisible();
    await page.getByRole('button', { name: 'Send reminder' }).click();

    await expect(page.getByText(/^Next reminder at .*\d\d:\d\d$/)).toBeVisible();
    await expect(page.getByRole('button', { name: 'Remind all' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Remind 白雪' })).toBeDisabled();
  });

  test('server actions say why they must wait while offline', async ({ openApp }) => {
    const { teacher, task, student, path } = await createClassWithTask(2);
    await seedAttempt(task, student);
    const page = await openApp({ account: teacher, path });
    const flowerToggle = page.getByRole('switch', { name: 'Flower for 安琪' });
    await expect(flowerToggle).toBeVisible();
    await disconnectPage(page);
    await expect(page.getByText(/^As of/)).toBeVisible();

    await flowerToggle.click();
    await expect(page.getByText('This step must wait until you are connected')).toBeVisible();
    await expect(flowerToggle).not.toBeChecked();

    await page.getByRole('tab', { name: 'Not submitted' }).click();
    await expect(page.getByText('Reminders must wait until you are online')).toBeVisible();
  });

  test('extending the deadline reopens a task that was ended early', async ({ openApp }) => {
    const { teacher, path } = await createClassWithTask(2);
    const page = await openApp({ account: teacher, path });
    await chooseTaskAction(page, 'End early');
    await expect(page.getByText('2 pupils have not submitted')).toBeVisible();
    await page.getByRole('button', { name: 'End task' }).click();
    await expect(page.getByText(/^三年级2班 · Ended/)).toBeVisible();

    await chooseTaskAction(page, 'Extend deadline');
    await page.getByRole('button', { name: 'Extend', exact: true }).click();

    await expect(page.getByText(/^三年级2班 · Due/)).toBeVisible();
  });

  test('an earlier deadline is refused beside its field', async ({ openApp }) => {
    const { teacher, path } = await createClassWithTask(1);
    const page = await openApp({ account: teacher, path });
    await chooseTaskAction(page, 'Extend deadline');

    await page.getByLabel('New deadline').fill('2020-01-01T21:00');

    await expect(page.getByText('The new deadline must be later than the current one.')).toBeVisible();
    await expect(page.getByRole('button', { name: 'Extend', exact: true })).toBeDisabled();
  });

  test('a withdrawn task leaves the list', async ({ openApp }) => {
    const { teacher } = await createClassWithTask(1);
    const page = await openApp({ account: teacher, path: '/tasks' });
    await page.getByRole('button', { name: '静夜思' }).click();

    await chooseTaskAction(page, 'Withdraw task');
    await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

    await expect(page.getByText('No tasks yet')).toBeVisible();
  });

  test('after the first submission a task can be published again, but not corrected or withdrawn', async ({
    openApp,
  }) => {
    const { teacher, task, student, path } = await createClassWithTask(1);
    const page = await openApp({ account: teacher, path });
    await page.getByRole('button', { name: 'Task actions' }).click();
    await expect(page.getByRole('button', { name: 'Correct task' })).toBeEnabled();

    await seedAttempt(task, student);

    await expect(page.getByRole('button', { name: 'Correct task' })).toBeDisabled();
    await expect(page.getByRole('button', { name: 'Withdraw task' })).toBeDisabled();
    await page.getByRole('button', { name: 'Publish again' }).click();
    await expect(page).toHaveURL(`/publish?copyTaskId=${task.id}`);
  });

  test("a task's export has a byte order mark and one row per student", async ({ openApp }) => {
    const { teacher, task, student, path } = await createClassWithTask(2);
    await seedAttempt(task, student, { wrongIndexes: [0, 9] });
    const page = await openApp({ account: teacher, path, language: 'zh' });
    await page.getByRole('button', { name: '任务操作' }).click();

    const lines = await downloadCsvLines(page.getByRole('button', { name: '导出成绩表' }));

    expect(lines).toEqual([
      expect.stringMatching(/^\uFEFF姓名,状态,最终得分,等级,/),
      expect.stringMatching(/^安琪,已评分,95,优秀,.*床 霜/),
      expect.stringMatching(/^白雪,未打开,,/),
    ]);
  });
});
