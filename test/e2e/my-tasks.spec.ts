import { randomUUID } from 'node:crypto';

import { DAY_MS } from '../../src/domain/durations';
import { seedAttempt } from './support/attempts';
import { backend, buildReadingContent, createClassroom, createFamily, publishTask } from './support/data';
import { getButton } from './support/locators';
import { expect, expectNoSeriousAxeViolations, test, type OpenApp } from './support/fixtures';

async function openAsParentOfTwins(openApp: OpenApp) {
  const { teacher, schoolClass, parent, student } = await createClassroom();
  await createFamily(schoolClass, { name: '小红', parent });
  const task = await publishTask(schoolClass);
  const page = await openApp({ account: parent });
  await expect(getButton(page, /静夜思/)).toHaveCount(2);
  return { page, teacher, student, task };
}

test('each child has a row with its own state and reminder', async ({ openApp }) => {
  const { page, teacher, student, task } = await openAsParentOfTwins(openApp);
  await seedAttempt(task, student, { aiScore: 88 });
  await backend.call('remindStudents', teacher.userId, {
    requestId: randomUUID(),
    taskId: task.id,
    studentIds: null,
  });

  await expect(getButton(page, /静夜思.*小明/)).toContainText(/Scored.*88/);
  await expect(getButton(page, /静夜思.*小红/)).toContainText(/To do.*Teacher's reminder/);
  await expectNoSeriousAxeViolations(page);

  await page.getByRole('radio', { name: '小红' }).click();
  await expect(getButton(page, /静夜思/)).toHaveText([/小红/]);
});

test('a removed child is explained, and the twin keeps the task', async ({ openApp }) => {
  const { page, teacher, student } = await openAsParentOfTwins(openApp);
  await backend.call('setStudentRemoved', teacher.userId, { studentId: student.id, removed: true });

  await expect(page.getByText('小明 is no longer in 三年级2班')).toBeVisible();
  await expect(getButton(page, /静夜思/)).toHaveText([/小红/]);
});

test('ended tasks load one page at a time', async ({ openApp }) => {
  const { schoolClass, parent } = await createClassroom();
  await Promise.all(
    [1, 2, 3, 4, 5, 6].map((daysAgo) => {
      const deadline = Date.now() - daysAgo * DAY_MS;
      const content = { ...buildReadingContent(), title: `朗读 ${daysAgo}` };
      return publishTask(schoolClass, { content, startsAt: deadline - DAY_MS, deadline });
    }),
  );
  const page = await openApp({ account: parent });
  await expect(getButton(page, /朗读/)).toHaveCount(5);

  await getButton(page, 'Load more').click();

  await expect(getButton(page, /朗读 6/)).toBeVisible();
});
