import { DAY_MS } from '../../src/domain/durations';
import { createClassWithTask, getRows, publishEndedTask, seedProgress } from './support/liveSteps';
import { seedAttempt } from './support/attempts';
import {
  backend,
  createClass,
  createClassroom,
  createFamily,
  publishTask,
  publishTasks,
} from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';
import { disconnectPage } from './support/offline';

test.describe('live results', { tag: '@live' }, () => {
  test("a task row's count follows submissions and removals", async ({ openApp }) => {
    const { teacher, task, students } = await createClassWithTask(3);
    const page = await openApp({ account: teacher, path: '/tasks' });
    const row = getRows(page, 'task-row');
    await expect(row).toContainText('0/3');

    await seedAttempt(task, students[0], { isScoring: true });
    await expect(row).toContainText('1/3');

    await backend.call('setStudentRemoved', teacher.userId, { studentId: students[0].id, removed: true });
    await expect(row).toContainText('0/2');
  });

  test('Tasks groups by status, pages through old tasks and filters by class', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassWithTask(1);
    const otherClass = await createClass(teacher, { number: 3 });
    await publishTask(otherClass, { startsAt: Date.now() + DAY_MS });
    await Promise.all(
      Array.from({ length: 11 }, (_, index) => publishEndedTask(schoolClass, `第${index + 1}课`, index + 1)),
    );
    const page = await openApp({ account: teacher, path: '/tasks' });
    await expect(page.getByRole('heading')).toHaveText(['Tasks', 'Active', 'Scheduled', 'Ended']);
    await expect(getRows(page, 'task-row')).toHaveCount(12);

    await page.getByRole('button', { name: 'Load more' }).click();
    await expect(getRows(page, 'task-row').last()).toContainText('第11课');

    await page.getByRole('radio', { name: '三年级3班' }).click();
    await expect(getRows(page, 'task-row')).toHaveText([/三年级3班Starts tomorrow/]);
    await expectNoSeriousAxeViolations(page);
  });

  test('the header counts a submission once it is scored', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(4);
    await seedAttempt(task, students[0], { aiScore: 72 });
    await seedAttempt(task, students[1], { isScoring: true });
    const page = await openApp({ account: teacher, path });
    await expect(page.getByRole('tab', { name: 'Submitted 2', exact: true })).toBeVisible();
    await expect(page.getByLabel('Completion 25%')).toBeVisible();

    await seedAttempt(task, students[2], { aiScore: 95 });

    await expect(page.getByLabel('Completion 50%')).toBeVisible();
    await expect(page.getByLabel('Average 83.5')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: 'Excellent: 1' })).toBeVisible();
    await expect(page.getByRole('list', { name: 'Top three' }).getByRole('listitem')).toContainText([
      '陈晨',
      '安琪',
      'No one',
    ]);
    await expectNoSeriousAxeViolations(page);
  });

  test('the list follows the sort order, the band chart and the search', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(3);
    await Promise.all([95, 55, 91].map((aiScore, index) => seedAttempt(task, students[index], { aiScore })));
    const page = await openApp({ account: teacher, path });
    const rows = getRows(page, 'submitted-row');

    await page.getByRole('button', { name: 'Sort' }).click();
    await page.getByRole('button', { name: 'Lowest score first' }).click();
    await expect(rows).toHaveText([/白雪/, /陈晨/, /安琪/]);

    await page.getByRole('checkbox', { name: 'Excellent: 2' }).click();
    await expect(rows).toHaveText([/陈晨/, /安琪/]);

    await page.getByRole('searchbox').pressSequentially('anq');
    await expect(rows).toHaveText([/安琪/]);
  });

  test('a new result moves no row until the teacher asks for it', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(3);
    await seedAttempt(task, students[0], { aiScore: 80 });
    const page = await openApp({ account: teacher, path, animate: true });
    const rows = getRows(page, 'submitted-row');
    const existingRow = rows.filter({ hasText: '安琪' });
    const initialBox = await existingRow.boundingBox();

    await seedAttempt(task, students[1], { wrongIndexes: [0, 4, 8, 12] });
    await expect(rows).toHaveText([/安琪/, /白雪New/]);
    expect(await existingRow.boundingBox()).toEqual(initialBox);

    await page.getByRole('button', { name: '1 new result' }).click();
    await expect(rows).toHaveText([/白雪/, /安琪/]);
  });

  test('a student who submits keeps their row on the open Not submitted tab', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(2);
    await seedProgress(task, students[0], { activity: 'uploading', activityAt: Date.now() });
    const page = await openApp({ account: teacher, path });
    const rows = getRows(page, 'not-submitted-row');
    await page.getByRole('tab', { name: 'Not submitted 2' }).click();
    await expect(rows).toHaveText([/安琪.*Uploading/, /白雪.*Not opened/]);

    await seedAttempt(task, students[0]);
    await expect(rows).toHaveText([/安琪.*Just submitted/, /白雪/]);

    await page.getByRole('button', { name: 'Update list' }).click();
    await expect(rows).toHaveText([/白雪/]);
  });

  test('the screen says "as of" while offline and catches up on reconnection', async ({ openApp }) => {
    const { teacher, task, student, path } = await createClassWithTask(1);
    const page = await openApp({ account: teacher, path });
    const liveBadge = page.getByText('Live', { exact: true });
    await expect(liveBadge).toBeVisible();

    await disconnectPage(page);
    await expect(page.getByText(/^As of \d\d:\d\d$/)).toBeVisible();
    await expect(liveBadge).toBeHidden();
    await seedAttempt(task, student);

    await page.context().setOffline(false);
    await expect(liveBadge).toBeVisible();
    await expect(getRows(page, 'submitted-row')).toHaveText([/安琪/]);
  });

  test('the class switch opens the same task in the other class', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom(['安琪']);
    const otherClass = await createClass(teacher, { number: 3, color: 'sky' });
    const { student } = await createFamily(otherClass, { name: '罗兰' });
    const [task, otherTask] = await publishTasks([schoolClass, otherClass]);
    await seedAttempt(otherTask, student);
    const page = await openApp({ account: teacher, path: `/tasks/${task.id}` });
    await expect(page.getByText('Nobody has submitted')).toBeVisible();

    await page.getByRole('radio', { name: '三年级3班' }).click();

    await expect(getRows(page, 'submitted-row')).toHaveText([/罗兰/]);
  });
});
