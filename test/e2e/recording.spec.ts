import { randomUUID } from 'node:crypto';

import { getClipPath, SILENT_CLIP } from '../../dev/clips';
import { getWorkId } from '../../src/domain/entities';
import { seedAttempt } from './support/attempts';
import { backend, buildReadingContent, getDocument } from './support/data';
import { listSubmissions, openReadingTask, recordTake, startRecording } from './support/familySteps';
import { getButton } from './support/locators';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

test('leaving during a recording keeps a playable draft, also after a reload', async ({ openApp }) => {
  const { page } = await openReadingTask(openApp);
  await startRecording(page);
  await getButton(page, 'Back').click();
  await expect(getButton(page, /静夜思/)).toContainText('Not submitted yet');

  await page.reload();
  await getButton(page, /静夜思/).click();
  await getButton(page, 'Play').click();

  await expect(getButton(page, 'Pause')).toBeVisible();
  await expectNoSeriousAxeViolations(page);
});

test('a silent take cannot be submitted', async ({ openApp }) => {
  const { page } = await openReadingTask(openApp, getClipPath(SILENT_CLIP));
  await recordTake(page);
  await expect(page.getByText('We heard nothing.')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeHidden();
});

test('each take is reported to the teacher as practice and uses no attempt', async ({ openApp }) => {
  const { page, task, student } = await openReadingTask(openApp);
  await recordTake(page);
  await startRecording(page);
  await getButton(page, 'Stop').dblclick({ delay: 100 });

  await expect
    .poll(() => getDocument(backend.collections.taskProgress.doc(getWorkId(task.id, student.id))))
    .toMatchObject({ openedAt: expect.any(Number), takeCount: 2, activity: 'practising' });
  await expect(getButton(page, 'Submit')).toBeVisible();
  expect(await listSubmissions(task)).toEqual([]);
});

test('the last attempt is confirmed first and closes the recorder', async ({ openApp }) => {
  const { page, task, student } = await openReadingTask(openApp);
  await seedAttempt(task, student, { attempt: 1 });
  await seedAttempt(task, student, { attempt: 2 });
  await expect(page.getByText('1 attempt left')).toBeVisible();
  await recordTake(page);

  await getButton(page, 'Submit').click();
  await expect(page.getByText('replaces the current score, even if it is lower')).toBeVisible();
  await getButton(page, 'Submit again').click();

  await expect(page).toHaveURL(/\/results\/.*attempt=3/);
  await getButton(page, 'Back').click();
  await getButton(page, /静夜思/).click();
  await expect(page.getByText('All 3 attempts have been used.')).toBeVisible();
  await expect(getButton(page, 'Record')).toBeHidden();
});

test('a take for a corrected task is kept and the parent is told', async ({ openApp }) => {
  const { page, task, teacher } = await openReadingTask(openApp);
  await recordTake(page);

  await backend.call('correctTask', teacher.userId, {
    requestId: randomUUID(),
    taskId: task.id,
    content: buildReadingContent('chun-xiao'),
    startsAt: null,
    deadline: task.deadline,
  });

  await expect(page.getByRole('status').getByText('no attempt was used')).toBeVisible();
  await expect(getButton(page, 'Submit')).toBeHidden();
  await getButton(page, 'Use this one anyway').click();
  await expect(getButton(page, 'Submit')).toBeVisible();
});
