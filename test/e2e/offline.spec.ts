import type { Page, Route } from '@playwright/test';

import { getUrls, TEST_PROFILE } from '../../dev/profiles';
import { DAY_MS } from '../../src/domain/durations';
import { getWorkId } from '../../src/domain/entities';
import { signInByPhone } from './support/accountSteps';
import { seedAttempt } from './support/attempts';
import { PHONE_CONTEXT } from './support/browser';
import {
  backend,
  buildBookContent,
  buildHandwritingContent,
  createClassroom,
  getDocument,
  publishTask,
} from './support/data';
import { getTaskPath, listSubmissions, openReadingTask, recordTake } from './support/familySteps';
import { getButton, getHeading } from './support/locators';
import { expect, expectNoSeriousAxeViolations, test, type OpenApp } from './support/fixtures';

const OFFLINE_BANNER = 'Offline. Showing what was last saved.';
/** The app writes snapshots to the mirror in the background, with no visible signal. */
const MIRROR_WRITE_DELAY_MS = 1500;

/**
 * Restarts the app with no network and returns the function that reconnects it. Unlike `setOffline`, this
 * leaves the app's own code available, as it is on a phone.
 */
async function restartOffline(page: Page): Promise<() => Promise<void>> {
  const context = page.context();
  const session = await context.newCDPSession(page);
  const overrideNetworkState = (offline: boolean) =>
    session.send('Network.overrideNetworkState', {
      offline,
      latency: 0,
      downloadThroughput: -1,
      uploadThroughput: -1,
    });
  const isServerUrl = (url: URL) => url.origin !== PHONE_CONTEXT.baseURL;

  await page.waitForTimeout(MIRROR_WRITE_DELAY_MS);
  await context.route(isServerUrl, (route) => route.abort('internetdisconnected'));
  await context.setOffline(false);
  await session.send('Network.enable');
  await overrideNetworkState(true);
  await page.reload();

  return async () => {
    await context.unroute(isServerUrl);
    await overrideNetworkState(false);
  };
}

async function queueTakeOffline(openApp: OpenApp) {
  const fixture = await openReadingTask(openApp);
  await fixture.page.context().setOffline(true);
  await recordTake(fixture.page);
  await getButton(fixture.page, 'Submit').click();
  await expect(getHeading(fixture.page, 'Saved on this phone')).toBeVisible();
  return fixture;
}

test.describe('upload queue', { tag: '@offline' }, () => {
  test('queued work survives a reload and is sent on reconnection', async ({ openApp }) => {
    const { page, task } = await queueTakeOffline(openApp);
    const reconnect = await restartOffline(page);
    await expect(getHeading(page, 'Saved on this phone')).toBeVisible();
    await expect(page.getByText('uploads by itself when you are back online')).toBeVisible();
    await expectNoSeriousAxeViolations(page);

    await reconnect();

    await expect(page).toHaveURL(/\/results\//);
    expect(await listSubmissions(task)).toHaveLength(1);
  });

  test('a connection cut during an upload costs no attempt', async ({ openApp }) => {
    const { page, task } = await openReadingTask(openApp);
    await recordTake(page);
    const pendingUploads: Route[] = [];
    await page.route(`${getUrls(TEST_PROFILE).standIns}/**`, (route) =>
      route.request().method() === 'PUT' && pendingUploads.length === 0
        ? pendingUploads.push(route)
        : route.continue(),
    );
    await getButton(page, 'Submit').click();
    await expect.poll(() => pendingUploads.length).toBe(1);
    await expect(getHeading(page, 'Uploading…')).toBeVisible();

    await page.context().setOffline(true);
    await pendingUploads[0]?.abort('connectionreset');
    await expect(getHeading(page, 'Saved on this phone')).toBeVisible();
    await page.context().setOffline(false);

    await expect(page).toHaveURL(/\/results\//);
    expect(await listSubmissions(task)).toMatchObject([{ attempt: 1 }]);
  });

  test('queued work survives a sign-out and is sent after the next sign-in', async ({ openApp }) => {
    const { page, task, parent } = await queueTakeOffline(openApp);
    await getButton(page, 'Back').click();
    await page.getByRole('tab', { name: 'Me' }).click();
    await getButton(page, 'Sign out').click();
    await expect(page.getByText('1 piece of work has not reached the teacher')).toBeVisible();
    await getButton(page, 'Sign out').last().click();
    await expect(page.getByLabel('Mobile number')).toBeVisible();
    await page.context().setOffline(false);

    await signInByPhone(page, parent.phone);

    await expect(getHeading(page, 'Submitted')).toBeVisible();
    expect(await listSubmissions(task)).toHaveLength(1);
  });

  test('late work is refused, kept, and sent when the deadline is extended', async ({ openApp }) => {
    const { page, task, teacher } = await queueTakeOffline(openApp);
    await getButton(page, 'Back').click();
    await backend.call('endTask', teacher.userId, { taskId: task.id });
    await page.context().setOffline(false);
    await expect(getButton(page, /静夜思/)).toContainText('The task had ended when this arrived');
    expect(await listSubmissions(task)).toEqual([]);

    await backend.call('extendDeadline', teacher.userId, {
      taskId: task.id,
      deadline: task.deadline + DAY_MS,
    });

    await expect(getHeading(page, 'Submitted')).toBeVisible();
    expect(await listSubmissions(task)).toHaveLength(1);
  });

  test('work for a withdrawn task stays reachable until the parent deletes it', async ({ openApp }) => {
    const { page, task, teacher } = await queueTakeOffline(openApp);
    await getButton(page, 'Back').click();
    await backend.call('withdrawTask', teacher.userId, { taskId: task.id });
    await page.context().setOffline(false);
    await getButton(page, /静夜思.*The teacher withdrew this task/).click();
    await expect(getButton(page, 'Play')).toBeVisible();

    await getButton(page, 'Delete this work').click();
    await getButton(page, 'Delete').click();

    await getButton(page, 'Go to My tasks').click();
    await expect(getHeading(page, 'No tasks yet')).toBeVisible();
  });

  test('daily logs entered offline are sent on reconnection and marked', async ({ openApp }) => {
    const { schoolClass, parent, student } = await createClassroom();
    const task = await publishTask(schoolClass, {
      content: buildBookContent(),
      startsAt: Date.now() - 2 * DAY_MS,
    });
    const page = await openApp({ account: parent, path: getTaskPath(task, student) });
    await page.getByRole('radio', { name: 'yesterday' }).click();
    await page.context().setOffline(true);
    await getButton(page, 'Log yesterday').click();
    await getButton(page, 'Log today').click();
    await expect(page.getByText('Saved on this phone')).toHaveCount(2);

    await page.context().setOffline(false);

    await expect(page.getByText('Logged offline')).toHaveCount(2);
    const log = await getDocument(backend.collections.readingLogs.doc(getWorkId(task.id, student.id)));
    expect(log?.entries).toMatchObject([
      { late: true, offline: true },
      { late: false, offline: true },
    ]);
  });
});

test.describe('cold start with no network', { tag: '@offline' }, () => {
  test('a family opens tasks that it has never opened', async ({ openApp }) => {
    const { schoolClass, parent } = await createClassroom();
    await publishTask(schoolClass);
    await publishTask(schoolClass, {
      content: buildHandwritingContent(),
      startsAt: Date.now() - 2 * DAY_MS,
      deadline: Date.now() - DAY_MS,
    });
    const page = await openApp({ account: parent });
    await expect(getButton(page, /生字练习/)).toContainText('Not submitted');

    await restartOffline(page);

    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await getButton(page, /静夜思/).click();
    await expect(page.getByText('乡').last()).toBeVisible();
    await expect(getButton(page, 'Record')).toBeEnabled();
    await getButton(page, 'Back').click();
    await getButton(page, /生字练习/).click();
    await expect(page.getByText('chūn')).toBeVisible();
  });

  test('a teacher sees her classes and tasks', async ({ openApp }) => {
    const { schoolClass, teacher, student } = await createClassroom(['小明', '小红']);
    await seedAttempt(await publishTask(schoolClass), student);
    const page = await openApp({ account: teacher, path: '/tasks' });
    await expect(getButton(page, /静夜思/)).toContainText('1/2');

    await restartOffline(page);

    await expect(page.getByText(OFFLINE_BANNER)).toBeVisible();
    await expect(getButton(page, /静夜思/)).toContainText('1/2');
    await page.getByRole('tab', { name: 'Classes' }).click();
    await expect(getButton(page, /三年级2班.*2 pupils/)).toBeVisible();
  });
});
