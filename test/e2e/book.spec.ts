import { getClipPath, RETELLING_CLIPS } from '../../dev/clips';
import { DAY_MS, SECOND_MS } from '../../src/domain/durations';
import { getSubmissionId } from '../../src/domain/entities';
import { fromShanghaiClock, toDateKey } from '../../src/domain/time';
import { backend, buildBookContent, createClassroom, getDocument, publishTask } from './support/data';
import { getTaskPath, recordTake } from './support/familySteps';
import { getButton, getHeading } from './support/locators';
import { expect, expectNoSeriousAxeViolations, requireSpeechModel, test } from './support/fixtures';

const RETELLING = RETELLING_CLIPS['retelling-fair'];

/** Returns 19:00 in Asia/Shanghai, `dayOffset` days from today. */
function getEveningTime(dayOffset: number): number {
  return fromShanghaiClock(`${toDateKey(Date.now() + dayOffset * DAY_MS)}T19:00`);
}

/** Publishes a five-day task that ends tomorrow. Its first day met the 20-minute target and its second did not. */
async function publishRunningBookTask() {
  const classroom = await createClassroom();
  const { schoolClass, parent, student } = classroom;
  const task = await publishTask(schoolClass, {
    content: buildBookContent(),
    startsAt: getEveningTime(-3),
    deadline: getEveningTime(1),
  });
  for (const { time, minutes } of [
    { time: getEveningTime(-3), minutes: 25 },
    { time: getEveningTime(-2), minutes: 5 },
  ]) {
    const log = {
      taskId: task.id,
      studentId: student.id,
      date: toDateKey(time),
      minutes,
      note: '',
      queuedAt: null,
    };
    await backend.call('saveReadingLog', parent.userId, log, time);
  }
  return { ...classroom, task, path: getTaskPath(task, student) };
}

test.describe('whole-book reading', { tag: '@book' }, () => {
  test("daily logs fill the family's calendar and the teacher's live grid", async ({ openApp }) => {
    const { parent, teacher, task, path } = await publishRunningBookTask();
    const teacherPage = await openApp({ account: teacher, path: `/tasks/${task.id}/insights/logs` });
    await expect(teacherPage.getByText('1/5 days')).toBeVisible();
    const page = await openApp({ account: parent, path });

    await page.getByRole('radio', { name: '30 min' }).click();
    await page.getByLabel('One-line note').fill('孙悟空拿到了金箍棒');
    await getButton(page, 'Log today').click();
    await expect(getHeading(page, '2 of 5 days met')).toBeVisible();
    await getButton(page, 'Edit or add a day').click();
    await page.getByRole('radio', { name: 'yesterday' }).click();
    await expect(page.getByLabel('One-line note')).toHaveValue('');
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Log yesterday').click();

    await expect(getHeading(page, '3 of 5 days met')).toBeVisible();
    await expect(page.getByText('Logged late')).toBeVisible();
    await teacherPage.getByText('3/5 days').click();
    await expect(teacherPage.getByText('孙悟空拿到了金箍棒').last()).toBeVisible();
  });

  test("a back-filled day's input does not carry over to today", async ({ openApp }) => {
    const { parent, path } = await publishRunningBookTask();
    const page = await openApp({ account: parent, path });
    await page.getByLabel('One-line note').fill('石猴出世');
    await page.getByRole('radio', { name: 'yesterday' }).click();
    await getButton(page, 'Log yesterday').click();

    await expect(page.getByText('石猴出世')).toBeVisible();
    await expect(getButton(page, 'Log today')).toBeVisible();
    await expect(page.getByLabel('One-line note')).toHaveValue('');
  });

  test('a retelling gets a report, and a later log raises its score', async ({ openApp }) => {
    requireSpeechModel();
    const { parent, student, task, path } = await publishRunningBookTask();
    const readReport = () =>
      getDocument(backend.collections.reports.doc(getSubmissionId(task.id, student.id, 1)));
    const page = await openApp({ account: parent, path, microphone: getClipPath(RETELLING) });
    await page.getByRole('tab', { name: 'Retelling' }).click();
    await recordTake(page, Math.ceil(RETELLING.durationMs / SECOND_MS));
    await getButton(page, 'Submit').click();

    await expect(page.getByText('Terms heard')).toBeVisible({ timeout: 60_000 });
    await expect(page.getByText('1 of 5 days met')).toBeVisible();
    const evidence = (await readReport())?.evidence;
    const relevance = evidence?.type === 'book_reading' ? evidence.relevance : 0;
    expect(relevance).toBeGreaterThanOrEqual(75);

    await getButton(page, 'Keep logging').click();
    await expect(getButton(page, /View report/)).toContainText('Provisional');
    await getButton(page, 'Log today').click();
    await expect.poll(readReport).toMatchObject({ aiScore: Math.round((2 / 5) * 60 + relevance * 0.4) });
  });
});
