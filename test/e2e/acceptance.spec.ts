import type { Page } from '@playwright/test';

import { getClipPath, READING_CLIPS, type ReadingClip } from '../../dev/clips';
import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { toDateKey, toShanghaiClock } from '../../src/domain/time';
import { signInByPhone, submitChildName, submitInviteCode } from './support/accountSteps';
import { seedAttempt } from './support/attempts';
import {
  backend,
  createClass,
  createClassroom,
  createFamily,
  createRandomPhone,
  createTeacher,
  getDocument,
  listDocuments,
  publishTask,
  readPushes,
  rescheduleTask,
} from './support/data';
import { getTaskPath, listSubmissions, READING_MICROPHONE, recordTake } from './support/familySteps';
import { getButton, getHeading } from './support/locators';
import { expect, requireSpeechModel, test, type OpenApp } from './support/fixtures';
import { disconnectPage } from './support/offline';
import { listTeacherTasks, publishDraft } from './support/publishSteps';

const SCORING_TIMEOUT = { timeout: MINUTE_MS };

async function createAssignment(studentNames?: string[]) {
  const classroom = await createClassroom(studentNames);
  const task = await publishTask(classroom.schoolClass);
  return { ...classroom, task, taskPath: getTaskPath(task, classroom.student) };
}

/** Plays `clip` into the parent's microphone, submits the take and waits for its report. */
async function submitReading(openApp: OpenApp, { parent, taskPath }, clip: ReadingClip): Promise<Page> {
  const page = await openApp({ account: parent, path: taskPath, microphone: getClipPath(clip) });
  await recordTake(page, Math.ceil(clip.durationMs / 1000));
  await getButton(page, 'Submit').click();
  await expect(page.getByTestId('ai-score')).toBeVisible(SCORING_TIMEOUT);
  return page;
}

async function readReportScores(page: Page) {
  const text = await page.getByTestId('ai-score').innerText();
  const readScore = (label: string) => Number(new RegExp(`${label}\\D*(\\d+)`).exec(text)[1]);
  return {
    overall: readScore('AI 参考分'),
    accuracy: readScore('Accuracy'),
    fluency: readScore('Fluency'),
    completeness: readScore('Completeness'),
  };
}

test.describe('acceptance', { tag: '@acceptance' }, () => {
  test('1. New teacher setup', async ({ openApp }) => {
    const phone = createRandomPhone();
    const schoolName = `翠竹${phone.slice(-6)}小学`;
    const page = await openApp();

    await signInByPhone(page, phone);
    await getButton(page, /I am a teacher/).click();
    await page.getByLabel('Real name').fill('王芳');
    await page.getByLabel('Grade taught').selectOption({ label: 'Grade 3' });
    await page.getByLabel('Province', { exact: true }).selectOption({ label: '四川省' });
    await page.getByLabel('City', { exact: true }).selectOption({ label: '成都市' });
    await getButton(page, /^School/).click();
    await page.getByLabel('School name').fill(schoolName);
    await getButton(page, /^Add “/).click();
    await getButton(page, 'Save').click();

    await expect(page.getByText('No classes yet')).toBeVisible();
    const schools = await listDocuments(backend.collections.schools.where('name', '==', schoolName));
    expect(schools).toMatchObject([{ province: '四川省', city: '成都市' }]);
  });

  test('2. Create a class', async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher() });

    await getButton(page, 'Create class').click();
    await page.getByLabel('Grade', { exact: true }).selectOption({ label: 'Grade 3' });
    await page.getByLabel('Class number').selectOption('2');
    await getButton(page, 'Create class').click();

    const shareSheet = page.getByRole('dialog', { name: 'Share with the parent group' });
    await expect(shareSheet).toContainText('三年级2班');
    await expect(page.getByTestId('invite-code').first()).toHaveText(/^[A-HJ-NP-Z2-9]{6}$/);
  });

  test('3. Parent joins', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom([]);
    const teacherPage = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });
    const parentPage = await openApp();

    await signInByPhone(parentPage, createRandomPhone());
    await getButton(parentPage, /I am a parent/).click();
    await submitInviteCode(parentPage, schoolClass.inviteCode);
    await submitChildName(parentPage, '小明');

    await expect(parentPage.getByText('No tasks yet')).toBeVisible();
    await expect(teacherPage.getByTestId('roster-row')).toHaveText([/小明/]);
  });

  test('4. Publish to two classes', async ({ openApp }) => {
    const { teacher } = await createClassroom(['小明', '小红']);
    await createFamily(await createClass(teacher, { number: 3 }));
    const page = await openApp({ account: teacher, path: '/library' });

    await getButton(page, /^山行/).click();
    await getButton(page, 'Use in task').click();
    const tasks = await publishDraft(page, teacher);

    expect(tasks).toMatchObject([{ type: 'read_aloud' }, { type: 'read_aloud' }]);
    await expect(page.getByTestId('task-row').filter({ hasText: '三年级2班' })).toContainText('0/2');
    await expect(page.getByTestId('task-row').filter({ hasText: '三年级3班' })).toContainText('0/1');
  });

  test('5. Deadline validation', async ({ openApp }) => {
    const { teacher } = await createClassroom([]);
    const page = await openApp({ account: teacher, path: '/publish?libraryItemId=jing-ye-si' });
    const tomorrow = toDateKey(Date.now() + DAY_MS);

    await page.getByRole('radio', { name: 'Later' }).click();
    await page.getByLabel('Start time').fill(`${tomorrow}T19:00`);
    await page.getByLabel('Deadline', { exact: true }).fill(`${tomorrow}T19:05`);
    await getButton(page, 'Publish').click();

    await expect(page.getByText('The deadline must be more than 10 minutes after the start.')).toBeVisible();
    expect(await listTeacherTasks(teacher)).toEqual([]);
  });

  test('6. Read-aloud scoring: a clean reading scores at least 95 and is counted', async ({ openApp }) => {
    requireSpeechModel();
    const assignment = await createAssignment(['小明', '小红']);
    const teacherPage = await openApp({ account: assignment.teacher, path: '/tasks' });
    await expect(teacherPage.getByTestId('task-row')).toContainText('0/2');

    const parentPage = await submitReading(openApp, assignment, READING_CLIPS['jing-ye-si']);

    expect((await readReportScores(parentPage)).overall).toBeGreaterThanOrEqual(95);
    await expect(teacherPage.getByTestId('task-row')).toContainText('1/2');
  });

  test('6. Read-aloud scoring: a wrong word and a skipped line are marked and scored', async ({
    openApp,
  }) => {
    requireSpeechModel();
    const page = await submitReading(openApp, await createAssignment(), READING_CLIPS['jing-ye-si-errors']);

    const markedCharacters = page.getByRole('button', { name: /, (Wrong|Missing|Extra)/ });
    expect(
      await markedCharacters.evaluateAll((buttons) => buttons.map((button) => button.ariaLabel)),
    ).toEqual([...[...'疑是地上霜'].map((char) => `${char}, Missing`), '思, Wrong']);
    const { overall, accuracy, fluency, completeness } = await readReportScores(page);
    expect({ accuracy, completeness }).toEqual({ accuracy: 70, completeness: 75 });
    expect(overall).toBe(Math.round((5 * accuracy + 2 * fluency + 3 * completeness) / 10));
  });

  test('7. Teacher override', async ({ openApp }) => {
    const { teacher, task, student } = await createAssignment();
    await seedAttempt(task, student, { aiScore: 72 });
    const page = await openApp({ account: teacher, path: `/tasks/${task.id}` });
    await expect(page.getByLabel('Pass: 1')).toBeVisible();

    await page.getByTestId('submitted-row').getByText('小明').click();
    await page.getByLabel('Override score').fill('85');
    await getButton(page, 'Save and finish').click();

    await expect(page.getByLabel('Good: 1')).toBeVisible();
    await expect(page.getByLabel('Pass: 0')).toBeVisible();
    await expect(page.getByText(/^85\s*Average$/)).toBeVisible();
  });

  test('8. Flower', async ({ openApp }) => {
    const { teacher, parent, task, student } = await createAssignment();
    await seedAttempt(task, student);
    const readFlowersTotal = async () =>
      (await getDocument(backend.collections.students.doc(student.id))).flowersTotal;
    const parentPage = await openApp({ account: parent, path: '/results' });
    await parentPage.getByRole('tab', { name: 'Flowers' }).click();
    await expect(parentPage.getByText('No flowers yet')).toBeVisible();
    const teacherPage = await openApp({ account: teacher, path: `/tasks/${task.id}` });

    await teacherPage.getByLabel('Flower for 小明').click();
    await expect(parentPage.getByText('小明 got a flower!')).toBeVisible();
    await expect(parentPage.getByText('No flowers yet')).toBeHidden();
    expect(await readFlowersTotal()).toBe(1);

    await teacherPage.getByLabel('Flower for 小明').click();
    await expect(parentPage.getByText('No flowers yet')).toBeVisible();
    expect(await readFlowersTotal()).toBe(0);
  });

  test('9. Reminder throttle', async ({ openApp }) => {
    const { teacher, families, task } = await createAssignment(['小明', '小红']);
    const countPushes = async () =>
      (await Promise.all(families.map(({ parent }) => readPushes(parent.userId)))).flat().length;
    const initialPushCount = await countPushes();
    const page = await openApp({ account: teacher, path: `/tasks/${task.id}` });

    await page.getByRole('tab', { name: 'Not submitted' }).click();
    await getButton(page, 'Remind all').click();
    await getButton(page, 'Send reminder').click();
    await expect(page.getByText('2 pupils reminded')).toBeVisible();

    expect((await countPushes()) - initialPushCount).toBe(2);
    const [reminder] = await listDocuments(backend.collections.reminders.where('taskId', '==', task.id));
    const nextAllowedTime = toShanghaiClock(reminder.sentAt + 30 * MINUTE_MS).format('HH:mm');
    await expect(getButton(page, 'Remind all')).toBeDisabled();
    await expect(page.getByText('Next reminder at')).toContainText(nextAllowedTime);
  });

  test('10. Ended task', async ({ openApp }) => {
    const { parent, task } = await createAssignment();
    await rescheduleTask(task, { startsAt: Date.now() - DAY_MS, deadline: Date.now() - MINUTE_MS });
    const page = await openApp({ account: parent });

    await page.getByRole('button', { name: '静夜思' }).click();

    await expect(getHeading(page, '静夜思').first()).toBeVisible();
    await expect(page.getByText('Ended', { exact: true }).filter({ visible: true })).toBeVisible();
    await expect(getButton(page, /^(Submit|Record)$/)).toHaveCount(0);
  });

  test('11. Offline recording', async ({ openApp }) => {
    const { parent, task, taskPath } = await createAssignment();
    const page = await openApp({ account: parent, path: taskPath, microphone: READING_MICROPHONE });
    await expect(getButton(page, 'Record')).toBeVisible();
    await disconnectPage(page);

    await recordTake(page, 9);
    await getButton(page, 'Submit').click();
    await expect(getHeading(page, 'Saved on this phone')).toBeVisible();
    expect(await listSubmissions(task)).toEqual([]);

    await page.context().setOffline(false);
    await expect(page.getByTestId('ai-score')).toBeVisible(SCORING_TIMEOUT);
    expect(await listSubmissions(task)).toMatchObject([{ attempt: 1, state: 'scored' }]);
  });

  test('12. Microphone denied', async ({ openApp }) => {
    const { parent } = await createAssignment();
    const page = await openApp({ account: parent, microphone: 'denied' });

    await page.getByRole('button', { name: '静夜思' }).click();

    await expect(getHeading(page, 'Microphone access is off')).toBeVisible();
    await getButton(page, 'Open Settings').click();
    await expect(page.getByText('choose Allow under Site settings')).toBeVisible();
  });
});
