import { DAY_MS, MINUTE_MS } from '../../src/domain/durations';
import { getSubmissionId } from '../../src/domain/entities';
import { ACTIVITY_TIMEOUT_MS } from '../../src/domain/statistics/board';
import { toDateKey } from '../../src/domain/time';
import { createClassWithTask, getRows, publishEndedTask, seedProgress } from './support/liveSteps';
import { CHARACTER_DURATION_MS, seedAttempt } from './support/attempts';
import { backend, buildBookContent, buildHandwritingContent, listDocuments } from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

/** The index of 霜 in 静夜思. */
const FROST_INDEX = 9;
const SECOND_HALF_INDEXES = Array.from({ length: 10 }, (_, index) => 10 + index);

test.describe('insights into a task', { tag: '@live' }, () => {
  test('the board shows each state in name order, and "practising now" expires', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(6);
    const page = await openApp({ account: teacher, path });
    await page.getByRole('button', { name: 'Class board' }).click();

    await Promise.all([
      seedAttempt(task, students[0], { aiScore: 92 }),
      seedProgress(task, students[1], { activity: 'practising', activityAt: Date.now() }),
      seedAttempt(task, students[2], { failureReason: 'no-speech' }),
      seedAttempt(task, students[4], { isScoring: true }),
      seedProgress(task, students[5], { activity: 'uploading', activityAt: Date.now() }),
    ]);

    const tiles = getRows(page, 'board-tile');
    const expectedNames = [
      '安琪, Scored 92',
      '白雪, Practising now',
      '陈晨, Needs you',
      '杜若, Not opened',
      '方圆, Scoring',
      '高远, Uploading',
    ];
    for (const [index, name] of expectedNames.entries())
      await expect(tiles.nth(index)).toHaveAccessibleName(name);
    await expectNoSeriousAxeViolations(page);

    await seedProgress(task, students[1], {
      activity: 'practising',
      activityAt: Date.now() - ACTIVITY_TIMEOUT_MS - MINUTE_MS,
    });
    await expect(tiles.nth(1)).toHaveAccessibleName('白雪, Opened');
  });

  test('"Listen to these first" gives each student a reason, most urgent first', async ({ openApp }) => {
    const { teacher, schoolClass, task, students, path } = await createClassWithTask(6);
    const earlierTasks = await Promise.all(
      [2, 3].map((dayCount) => publishEndedTask(schoolClass, '旧任务', dayCount)),
    );
    await seedAttempt(task, students[3], { reportFields: { teacherScore: 70, reviewedAt: Date.now() } });
    await Promise.all([
      ...earlierTasks.map((earlierTask) => seedAttempt(earlierTask, students[0], { aiScore: 98 })),
      seedAttempt(task, students[0], { aiScore: 80 }),
      seedAttempt(task, students[1], { wrongIndexes: [0, 4, 8, 12] }),
      seedAttempt(task, students[2], { missingIndexes: SECOND_HALF_INDEXES }),
      seedAttempt(task, students[3], { attempt: 2 }),
      seedAttempt(task, students[4], { failureReason: 'no-speech' }),
      seedAttempt(task, students[5]),
    ]);
    const page = await openApp({ account: teacher, path });

    await page.getByRole('button', { name: '5 Listen first' }).click();

    await expect(getRows(page, 'priority-row')).toHaveText([
      /方圆Could not be scored/,
      /杜若Resubmitted after your mark/,
      /陈晨Stopped halfway: 10 of 20 characters/,
      /白雪Low accuracy: 80/,
      /安琪18 below their own average of 98/,
    ]);
    await expect(getRows(page, 'improvement-row')).toHaveText([/杜若Up 30 from the first attempt/]);
    await expectNoSeriousAxeViolations(page);
  });

  test('a character of the heat map lists who missed it and plays them at that position', async ({
    openApp,
  }) => {
    const { teacher, task, students, path } = await createClassWithTask(3);
    await Promise.all([
      seedAttempt(task, students[0], { wrongIndexes: [FROST_INDEX] }),
      seedAttempt(task, students[1], { missingIndexes: [FROST_INDEX] }),
      seedAttempt(task, students[2]),
    ]);
    const page = await openApp({ account: teacher, path: `${path}/insights/characters` });
    await page.getByRole('button', { name: '霜, 2 of 3' }).click();
    await expect(getRows(page, 'character-miss-row')).toHaveText([/安琪Wrong/, /白雪Missing/]);
    await expectNoSeriousAxeViolations(page);

    // The player's audio element is not in the document, so it is reached through its prototype.
    const playback = await page.evaluateHandle(() => {
      const startPositionsMs: number[] = [];
      const { play } = HTMLMediaElement.prototype;
      HTMLMediaElement.prototype.play = function () {
        startPositionsMs.push(1000 * this.currentTime);
        return play.call(this);
      };
      return startPositionsMs;
    });
    await page.getByRole('button', { name: 'Hear 安琪 here' }).click();

    await expect.poll(() => playback.jsonValue()).not.toEqual([]);
    const [startPositionMs] = await playback.jsonValue();
    const leadInMs = (FROST_INDEX + 1) * CHARACTER_DURATION_MS - startPositionMs;
    expect(leadInMs).toBeGreaterThan(0);
    expect(leadInMs).toBeLessThan(2 * CHARACTER_DURATION_MS);
  });

  test("the heat map follows the teacher's correction of a verdict", async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(2);
    await Promise.all(students.map((student) => seedAttempt(task, student, { wrongIndexes: [FROST_INDEX] })));
    const page = await openApp({ account: teacher, path });
    await page.getByRole('button', { name: '霜 To reteach' }).click();
    await expect(page.getByRole('button', { name: '霜: 2 of 2' })).toBeVisible();

    await backend.call('reviewSubmission', teacher.userId, {
      submissionId: getSubmissionId(task.id, students[0].id, 1),
      teacherScore: null,
      teacherComment: '',
      corrections: [{ index: FROST_INDEX, verdict: 'correct' }],
    });

    await expect(page.getByRole('button', { name: '霜: 1 of 2' })).toBeVisible();
  });

  test('one tap prefills a follow-up task with the sentence that was missed', async ({ openApp }) => {
    const { teacher, task, student, path } = await createClassWithTask(1);
    await seedAttempt(task, student, { wrongIndexes: [FROST_INDEX] });
    const page = await openApp({ account: teacher, path: `${path}/insights/characters` });

    await page.getByRole('button', { name: 'Set a follow-up task' }).click();
    await page.getByRole('button', { name: /^Publish/ }).click();

    const classTasks = backend.collections.tasks.where('classId', '==', task.classId);
    await expect
      .poll(() => listDocuments(classTasks))
      .toContainEqual(
        expect.objectContaining({ title: '巩固练习：静夜思', text: expect.stringMatching(/疑是地上霜。$/) }),
      );
  });

  test('a handwriting task previews and opens its hardest characters', async ({ openApp }) => {
    const { teacher, task, student, path } = await createClassWithTask(1, {
      content: buildHandwritingContent('春风'),
    });
    await seedAttempt(task, student, { missingIndexes: [1] });
    const page = await openApp({ account: teacher, path });

    await page.getByRole('button', { name: /^风.*To reteach/ }).click();

    await expect(page.getByRole('heading', { name: 'Hardest characters' })).toBeVisible();
  });

  test('a daily log appears in the grid with its note before any submission', async ({ openApp }) => {
    const { teacher, parent, student, task, path } = await createClassWithTask(2, {
      content: buildBookContent(),
      startsAt: Date.now() - DAY_MS,
      deadline: Date.now() + 3 * DAY_MS,
    });
    const page = await openApp({ account: teacher, path });
    await page.getByRole('button', { name: '0 Read today' }).click();

    await backend.call('saveReadingLog', parent.userId, {
      taskId: task.id,
      studentId: student.id,
      date: toDateKey(Date.now()),
      minutes: 25,
      note: '石猴当上了美猴王',
      queuedAt: null,
    });

    await expect(getRows(page, 'reading-log-row')).toHaveText([
      /安琪1\/\d days25.*石猴当上了美猴王/,
      /白雪0\/\d days/,
    ]);
    await expectNoSeriousAxeViolations(page);
  });

  test('the activity feed lists events as they happen, newest first', async ({ openApp }) => {
    const { teacher, task, students, path } = await createClassWithTask(2);
    const page = await openApp({ account: teacher, path: `${path}/insights/activity` });
    await expect(page.getByText('No activity yet')).toBeVisible();

    await seedProgress(task, students[1], { openedAt: Date.now() - MINUTE_MS });
    await seedAttempt(task, students[0], { aiScore: 88 });

    await expect(getRows(page, 'activity-row')).toHaveText([
      /安琪Submitted attempt 1.*88/,
      /白雪Opened the task/,
    ]);
  });
});
