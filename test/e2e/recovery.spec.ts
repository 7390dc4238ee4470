import { getUrls, TEST_PROFILE } from '../../dev/profiles';
import { backend, createClassroom, createTeacher, publishTask } from './support/data';
import { getButton } from './support/locators';
import { expect, test } from './support/fixtures';

test(
  'a first start without the server offers Retry, and never Role choice',
  { tag: '@offline' },
  async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher(), path: 'about:blank' });
    await page.route(`${getUrls(TEST_PROFILE).firestore}/**`, (route) => route.abort());
    await page.goto('/');
    await expect(page.getByText('We cannot reach the server.')).toBeVisible({ timeout: 40_000 });

    await getButton(page, 'Retry').click();
    await page.unrouteAll();

    await expect(page.getByText('No classes yet')).toBeVisible();
  },
);

test('an unexpected rendering error shows the recovery screen', async ({ openApp }) => {
  const { teacher, schoolClass } = await createClassroom();
  const task = await publishTask(schoolClass);
  const taskReference = backend.firestore.doc(`tasks/${task.id}`);
  await taskReference.update({ text: null });
  const page = await openApp({ account: teacher, path: `/tasks/${task.id}`, allowConsoleErrors: true });
  await expect(page.getByText('Your saved work and drafts are safe.')).toBeVisible();

  await getButton(page, 'Retry').click();

  await expect(page.getByRole('tab', { name: 'Classes' })).toBeVisible();
});
