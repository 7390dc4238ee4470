import { randomUUID } from 'node:crypto';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../src/domain/durations';
import { getSubmissionId } from '../../src/domain/entities';
import { fromShanghaiClock } from '../../src/domain/time';
import {
  createClassWithTask,
  downloadCsvLines,
  getRows,
  seedProgress,
  STUDENT_NAMES,
} from './support/liveSteps';
import { seedAttempt } from './support/attempts';
import {
  backend,
  buildReadingContent,
  createClass,
  createFamily,
  createTeacher,
  publishTask,
} from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

/** A fixed date, so that the seeded tasks always fall in one term. */
const TERM_START = fromShanghaiClock('2025-09-01T08:00');

/** Seeds two ended tasks. 安琪 scores 60, then 90 with a flower, and misses 霜 in both. 白雪 scores 80 once. */
async function seedTerm() {
  const teacher = await createTeacher();
  const schoolClass = await createClass(teacher);
  const [{ student }, { student: classmate }] = await Promise.all(
    STUDENT_NAMES.slice(0, 2).map((name) => createFamily(schoolClass, { name, joinedAt: TERM_START })),
  );
  const [firstTask, secondTask] = await Promise.all(
    ['第一课', '第二课'].map((title, index) => {
      const startsAt = TERM_START + index * DAY_MS;
      return publishTask(schoolClass, {
        content: { ...buildReadingContent(), title },
        startsAt,
        deadline: startsAt + HOUR_MS,
      });
    }),
  );
  await Promise.all([
    seedAttempt(firstTask, student, { aiScore: 60, wrongIndexes: [0, 9], submittedAt: firstTask.startsAt }),
    seedAttempt(secondTask, student, { aiScore: 90, wrongIndexes: [9], submittedAt: secondTask.startsAt }),
    seedAttempt(firstTask, classmate, { aiScore: 80, submittedAt: firstTask.startsAt }),
  ]);
  await backend.call('toggleFlower', teacher.userId, {
    taskId: secondTask.id,
    studentIds: [student.id],
    on: true,
  });
  return { teacher, student, statisticsPath: `/classes/${schoolClass.id}/statistics` };
}

test.describe('the learning process', { tag: '@live' }, () => {
  test("a student's timeline lists every step, and an attempt opens from it", async ({ openApp }) => {
    const { teacher, task, student, path } = await createClassWithTask(1, { startsAt: Date.now() - HOUR_MS });
    const getPastTime = (minuteCount: number) => Date.now() - minuteCount * MINUTE_MS;
    const reminder = { requestId: randomUUID(), taskId: task.id, studentIds: null };
    await backend.call('remindStudents', teacher.userId, reminder, getPastTime(50));
    await seedProgress(task, student, {
      openedAt: getPastTime(40),
      takeCount: 3,
      lastTakeAt: getPastTime(30),
    });
    await seedAttempt(task, student, { wrongIndexes: [0, 9], submittedAt: getPastTime(20) });
    await seedAttempt(task, student, { wrongIndexes: [9], submittedAt: getPastTime(10), attempt: 2 });
    await backend.call('reviewSubmission', teacher.userId, {
      submissionId: getSubmissionId(task.id, student.id, 2),
      teacherScore: 96,
      teacherComment: '进步很大',
      corrections: [],
    });
    await backend.call('toggleFlower', teacher.userId, {
      taskId: task.id,
      studentIds: [student.id],
      on: true,
    });
    const page = await openApp({ account: teacher, path: `${path}/insights/board` });

    await page.getByRole('button', { name: '安琪, Scored' }).click();

    await expect(getRows(page, 'timeline-event')).toHaveText([
      /You sent a reminder/,
      /Opened the task/,
      /Practised 3 times/,
      /Submitted attempt 1.*95.*Missed\s+床 霜/,
      /Submitted attempt 2.*Fixed\s+床.*Still missed\s+霜/,
      /attempt 2.*96.*进步很大/,
      /You sent a flower/,
    ]);
    await expectNoSeriousAxeViolations(page);

    await page.getByRole('button', { name: 'Submitted attempt 1' }).click();
    await expect(page).toHaveURL(`${path}/review/${student.id}?attempt=1`);
  });

  test('the student page shows the trend, completion, flowers and recurring characters', async ({
    openApp,
  }) => {
    const { teacher, student } = await seedTerm();

    const page = await openApp({ account: teacher, path: `/students/${student.id}` });

    await expect(page.getByRole('img', { name: 'Read aloud: 9/1 60, 9/2 90' })).toBeVisible();
    await expect(page.getByLabel('Completion 100%')).toBeVisible();
    await expect(page.getByLabel('Flowers 1')).toBeVisible();
    await expect(page.getByRole('group', { name: 'Characters that keep going wrong' })).toHaveText(
      /Read aloud霜2 times$/,
    );
    await expectNoSeriousAxeViolations(page);
  });

  test('class statistics show each task, the most improved and who has had no flower', async ({
    openApp,
  }) => {
    const { teacher, statisticsPath } = await seedTerm();

    const page = await openApp({ account: teacher, path: statisticsPath });

    await expect(page.getByRole('img', { name: 'Completion: 9/1 100%, 9/2 50%' })).toBeVisible();
    await expect(getRows(page, 'task-totals-row')).toHaveText([/第二课.*50% done90/, /第一课.*100% done70/]);
    await expect(page.getByRole('group', { name: 'Most improved' }).getByRole('button')).toHaveText([
      /安琪Average 60 → 90/,
    ]);
    await expect(page.getByRole('group', { name: 'No flower lately' }).getByRole('button')).toHaveText([
      '白雪',
    ]);
    await expectNoSeriousAxeViolations(page);
  });

  test("a term's export is a student-by-task table", async ({ openApp }) => {
    const { teacher, statisticsPath } = await seedTerm();
    const page = await openApp({ account: teacher, path: statisticsPath });

    const lines = await downloadCsvLines(page.getByRole('button', { name: 'Export these scores' }));

    expect(lines).toEqual([
      '\uFEFFName,第一课 (2025-09-01),第二课 (2025-09-02),Average,Completion (%),Flowers',
      '安琪,60,90,75,100,1',
      '白雪,80,,80,50,0',
      'Average,70,90',
      'Completion (%),100,50',
    ]);
  });
});
