import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { getSubmissionId } from '../../src/domain/entities';
import { toDateKey } from '../../src/domain/time';
import { seedAttempt } from './support/attempts';
import { backend, buildBookContent, createClassroom, createFamily, publishTask } from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

async function createAssignment(options?: Parameters<typeof publishTask>[1]) {
  const classroom = await createClassroom();
  const task = await publishTask(classroom.schoolClass, options);
  return { ...classroom, task, reportPath: `/results/${task.id}/${classroom.student.id}` };
}

test.describe('Results', { tag: '@live' }, () => {
  test('shows progress across attempts and tasks, and pages through older results', async ({ openApp }) => {
    const { parent, student, task } = await createAssignment();
    await Promise.all(
      Array.from({ length: 20 }, async (_, index) => {
        const olderTask = { ...task, id: `${task.id}-${index}`, title: `练习${index}` };
        const { id, classId, teacherId } = olderTask;
        await backend.collections.taskStats.doc(id).set({ id, classId, teacherId, submittedStudentIds: [] });
        await seedAttempt(olderTask, student, {
          aiScore: 80 - index,
          submittedAt: Date.now() - (index + 1) * DAY_MS,
        });
      }),
    );
    await seedAttempt(task, student, { aiScore: 72, submittedAt: Date.now() - MINUTE_MS });
    await seedAttempt(task, student, { aiScore: 95, attempt: 2 });
    const page = await openApp({ account: parent, path: '/results' });

    await expect(page.getByText('2 attempts: 72 → 95')).toBeVisible();
    await expect(page.getByRole('img', { name: /Recent scores.* 79, .* 80, .* 95$/ })).toBeVisible();
    await expectNoSeriousAxeViolations(page);
    await expect(page.getByText('练习17')).toBeVisible();
    await expect(page.getByText('练习19')).toBeHidden();
    await page.getByRole('button', { name: 'Load more' }).click();
    await expect(page.getByText('练习19')).toBeVisible();
  });

  test('shows one child at a time', async ({ openApp }) => {
    const { parent, schoolClass, student, task } = await createAssignment();
    await createFamily(schoolClass, { parent, name: '小红' });
    await seedAttempt(task, student);
    const page = await openApp({ account: parent, path: '/results' });
    await expect(page.getByRole('button', { name: task.title })).toBeVisible();

    await page.getByRole('radio', { name: '小红' }).click();

    await expect(page.getByText('No results yet')).toBeVisible();
  });

  test('opens a listed report while offline', async ({ openApp }) => {
    const { parent, student, task } = await createAssignment();
    await seedAttempt(task, student, { aiScore: 72 });
    const page = await openApp({ account: parent, path: '/results' });
    const row = page.getByRole('button', { name: task.title });
    await expect(row).toBeVisible();

    await page.context().setOffline(true);
    await row.click();

    await expect(page.getByTestId('ai-score')).toContainText('72');
  });

  test('celebrates a flower as it arrives, and drops it when it is taken back', async ({ openApp }) => {
    const { teacher, parent, student, task } = await createAssignment();
    await seedAttempt(task, student);
    const setFlower = (on: boolean) =>
      backend.call('toggleFlower', teacher.userId, { taskId: task.id, studentIds: [student.id], on });
    const page = await openApp({ account: parent, path: '/results', animate: true });
    await page.getByRole('tab', { name: 'Flowers 0' }).click();
    await expect(page.getByText('No flowers yet')).toBeVisible();

    await setFlower(true);
    await expect(page.getByText('小明 got a flower!')).toBeVisible();
    await expect(page.getByText('1 flower', { exact: true })).toBeVisible();

    await setFlower(false);
    await expect(page.getByText('No flowers yet')).toBeVisible();
  });
});

test.describe('Report', { tag: '@live' }, () => {
  test('follows an attempt from scoring, through a delay, to the teacher', async ({ openApp }) => {
    const { parent, student, task, reportPath } = await createAssignment();
    await seedAttempt(task, student, { isScoring: true });
    const submission = backend.collections.submissions.doc(getSubmissionId(task.id, student.id, 1));
    const page = await openApp({ account: parent, path: reportPath });
    await expect(page.getByRole('heading', { name: 'Scoring…' })).toBeVisible();

    await submission.update({ state: 'failed', failureReason: 'scoring-error' });
    await expect(page.getByRole('heading', { name: "Scoring delayed, we'll retry" })).toBeVisible();

    await submission.update({ needsTeacher: true, failureReason: 'no-speech' });
    await expect(page.getByText('No speech was heard in the recording.')).toBeVisible();
  });

  test("keeps the teacher's score and words apart from the AI score", async ({ openApp }) => {
    const { parent, student, task, reportPath } = await createAssignment();
    await seedAttempt(task, student, {
      aiScore: 72,
      reportFields: { teacherScore: 85, teacherComment: '读得很有感情。' },
    });
    const page = await openApp({ account: parent, path: reportPath });

    await expect(page.getByTestId('teacher-feedback')).toHaveText(/Good.*85.*读得很有感情。/);
    await expect(page.getByTestId('ai-score')).toHaveText(/^AI 参考分72/);
    await expect(page.getByText('Tones are not judged.')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  test('replays only the line that went wrong', async ({ openApp }) => {
    const { parent, student, task, reportPath } = await createAssignment();
    await seedAttempt(task, student, { wrongIndexes: [9] });
    const page = await openApp({ account: parent, path: reportPath });

    await page.getByRole('button', { name: 'Replay 疑是地上霜。' }).click();

    await expect(page.getByRole('button', { name: 'Pause' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Pause' })).toBeHidden();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /0:0[56]/);
  });

  test('shows what a new attempt fixed, and offers the remaining attempt', async ({ openApp }) => {
    const { parent, student, task, reportPath } = await createAssignment();
    await seedAttempt(task, student, { wrongIndexes: [4, 9] });
    await seedAttempt(task, student, { wrongIndexes: [9], attempt: 2 });
    const page = await openApp({ account: parent, path: reportPath });

    await expect(page.getByTestId('attempt-progress')).toHaveText(/Up 3 points.*Fixed光Still to practise霜/);
    await page.getByRole('button', { name: 'Try again (1 left)' }).click();

    await expect(page).toHaveURL(`/task/${task.id}/${student.id}`);
  });

  test('shows both parts of a provisional book score and the terms heard', async ({ openApp }) => {
    const { parent, student, task, reportPath } = await createAssignment({ content: buildBookContent() });
    await backend.call('saveReadingLog', parent.userId, {
      taskId: task.id,
      studentId: student.id,
      date: toDateKey(Date.now()),
      minutes: 25,
      note: '石猴出世了',
      queuedAt: null,
    });
    await seedAttempt(task, student);
    const page = await openApp({ account: parent, path: reportPath });

    await expect(page.getByTestId('ai-score')).toHaveText(
      /Provisional.*Log completion.*Retelling relevance80/,
    );
    await expect(page.getByTestId('heard-terms')).toHaveText('孙悟空花果山');
    await expect(page.getByText(/1 of \d days met/)).toBeVisible();
  });

  test('stays readable after the child is removed from the class', async ({ openApp }) => {
    const { teacher, parent, student, task, reportPath } = await createAssignment();
    await seedAttempt(task, student, { wrongIndexes: [9] });
    await backend.call('setStudentRemoved', teacher.userId, { studentId: student.id, removed: true });
    const page = await openApp({ account: parent, path: reportPath });

    await expect(page.getByRole('button', { name: '霜, Wrong' })).toBeVisible();
    await expect(page.getByRole('button', { name: 'Try again' })).toBeHidden();
  });
});
