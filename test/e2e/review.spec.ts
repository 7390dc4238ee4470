import type { Page } from '@playwright/test';

import { getSubmissionId, type Student, type Task } from '../../src/domain/entities';
import { seedAttempt } from './support/attempts';
import { backend, createClassroom, getDocument, publishTask } from './support/data';
import { expect, expectNoSeriousAxeViolations, test, type OpenApp } from './support/fixtures';

/** Opens the review of the first student's reading of 静夜思. */
async function openReview(
  openApp: OpenApp,
  attempt: Parameters<typeof seedAttempt>[2],
  studentNames?: string[],
) {
  const { teacher, schoolClass, student, students } = await createClassroom(studentNames);
  const task = await publishTask(schoolClass);
  await seedAttempt(task, student, attempt);
  const page = await openApp({ account: teacher, path: `/tasks/${task.id}/review/${student.id}` });
  await expect(page.getByRole('heading', { name: student.name })).toBeVisible();
  return { page, task, student, students };
}

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getScoreField = (page: Page) => page.getByRole('textbox', { name: 'Override score' });
const getCommentField = (page: Page) => page.getByRole('textbox', { name: 'Comment' });

function pollFirstReport(task: Task, student: Student) {
  return expect.poll(() =>
    getDocument(backend.collections.reports.doc(getSubmissionId(task.id, student.id, 1))),
  );
}

test.describe('Submission review', { tag: '@live' }, () => {
  test('tapping a character plays only that part, and the text follows the audio', async ({ openApp }) => {
    const { page } = await openReview(openApp, { wrongIndexes: [9] });
    await expect(getButton(page, 'Play')).toBeEnabled();
    const highlight = page.waitForFunction(
      () => document.querySelector('[role=button][aria-current=true]')?.ariaLabel,
    );

    await getButton(page, '霜, Wrong').click();

    expect(['地', '上', '霜, Wrong', '举']).toContain(await (await highlight).jsonValue());
    await expect(getButton(page, 'Play')).toBeVisible();
    await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /0:0[5-7]/);
  });

  test('the player starts from the chosen position at 1.5×', async ({ openApp }) => {
    const { page } = await openReview(openApp, {});
    await expect(getButton(page, 'Play')).toBeEnabled();
    // The audio element is not in the document, so its state is read when it is told to play.
    const playback = page.evaluate(
      () =>
        new Promise((resolve) => {
          HTMLMediaElement.prototype.play = async function () {
            resolve({ startSecond: Math.floor(this.currentTime), rate: this.playbackRate });
          };
        }),
    );

    await page.getByRole('slider').click();
    await page.getByRole('switch', { name: '1.5× speed' }).check();
    await getButton(page, 'Play').click();

    expect(await playback).toEqual({ startSecond: 5, rate: 1.5 });
  });

  test('a corrected verdict offers the recomputed score and leaves aiScore alone', async ({ openApp }) => {
    const { page, task, student } = await openReview(openApp, { wrongIndexes: [4, 9] });

    await getButton(page, '光, Wrong').click();
    await page.getByRole('radio', { name: 'Correct' }).click();
    await getButton(page, 'Use 98').click();
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Save').click();

    await pollFirstReport(task, student).toMatchObject({
      aiScore: 95,
      finalScore: 98,
      corrections: [{ index: 4, verdict: 'correct' }],
    });
  });

  test('clearing the override restores the AI score', async ({ openApp }) => {
    const { page, task, student } = await openReview(openApp, {
      aiScore: 72,
      reportFields: { teacherScore: 0 },
    });
    await expect(getScoreField(page)).toHaveValue('0');

    await getButton(page, 'Clear score').click();
    await getButton(page, 'Save').click();

    await pollFirstReport(task, student).toMatchObject({ teacherScore: null, finalScore: 72 });
  });

  test('failed work is scored by hand, with a quick phrase as the comment', async ({ openApp }) => {
    const { page, task, student } = await openReview(openApp, { failureReason: 'text-mismatch' });
    await expect(page.getByText('What was heard does not match the text.')).toBeVisible();

    await getScoreField(page).fill('101');
    await getButton(page, 'Save').click();
    await expect(page.getByText('Enter a whole number from 0 to 100.')).toBeVisible();
    await getScoreField(page).fill('80');
    await getButton(page, '有进步！').click();
    await getButton(page, 'Save').click();

    await pollFirstReport(task, student).toMatchObject({
      aiScore: null,
      finalScore: 80,
      teacherComment: '有进步！',
    });
  });

  test('"Save and next" opens urgent work first and closes after the last pupil', async ({ openApp }) => {
    const { page, task, students } = await openReview(openApp, {}, ['小明', '安然', '周洲']);
    await seedAttempt(task, students[2], { failureReason: 'no-speech' });
    await seedAttempt(task, students[1]);

    await getScoreField(page).fill('90');
    await getButton(page, 'Save and next').click();
    await expect(page.getByRole('heading', { name: '周洲' })).toBeVisible();
    await expect(getScoreField(page)).toHaveValue('');
    await getButton(page, 'Save and next').click();
    await expect(page.getByRole('heading', { name: '安然' })).toBeVisible();
    await getScoreField(page).fill('99');
    await getButton(page, 'Save and finish').click();

    await expect(page).not.toHaveURL(/review/);
  });

  test('an unsaved comment survives a resubmission until the teacher discards it', async ({ openApp }) => {
    const { page, task, student } = await openReview(openApp, { aiScore: 72 });
    await getCommentField(page).fill('再读一遍');

    await seedAttempt(task, student, { attempt: 2 });
    await expect(page.getByText('This pupil has a newer attempt.')).toBeVisible();
    await expect(getCommentField(page)).toHaveValue('再读一遍');
    await page.getByRole('tab', { name: 'Attempt 2' }).click();
    await getButton(page, 'Discard and switch').click();

    await expect(page.getByText('Up 28 points')).toBeVisible();
  });

  test('going back asks before it discards an unsaved review', async ({ openApp }) => {
    const { page } = await openReview(openApp, {});
    await getScoreField(page).fill('90');

    await getButton(page, 'Back').click();
    await getButton(page, 'Keep editing').click();

    await expect(getScoreField(page)).toHaveValue('90');
  });

  test('a save that fails offline keeps what was typed', async ({ openApp }) => {
    const { page } = await openReview(openApp, {});
    await getCommentField(page).fill('读得真好');

    await page.context().setOffline(true);
    await getButton(page, 'Save and finish').click();

    await expect(page.getByRole('alert').filter({ hasText: 'You are offline' }).last()).toBeVisible();
    await expect(getCommentField(page)).toHaveValue('读得真好');
  });
});
