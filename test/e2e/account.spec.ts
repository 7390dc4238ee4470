import { requestSmsCode, signInByPhone, submitSmsCode } from './support/accountSteps';
import {
  backend,
  createAccount,
  createClass,
  createClassroom,
  createFamily,
  createRandomPhone,
  createTeacher,
  getDocument,
  publishTask,
} from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

const MAX_WRONG_TRIES = 5;

test.describe('sign-in', () => {
  test('a code request that cannot be sent states the cause', async ({ openApp }) => {
    const page = await openApp();
    const requestButton = page.getByRole('button', { name: 'Get code' });

    await page.getByLabel('Mobile number').fill('1380013800');
    await requestButton.click();
    await expect(page.getByText('A mobile number has 11 digits.')).toBeVisible();
    await expectNoSeriousAxeViolations(page);

    await page.route('**/requestCode', (route) => route.abort());
    await page.getByLabel('Mobile number').fill('+86 138-0013-8000');
    await requestButton.click();
    await expect(page.getByText('We cannot reach the server')).toBeVisible();
  });

  test('the correct code is rate-limited after five wrong ones', async ({ openApp }) => {
    const page = await openApp();
    const code = await requestSmsCode(page, createRandomPhone());
    const wrongCode = code === '000000' ? '111111' : '000000';

    for (let tryCount = 0; tryCount < MAX_WRONG_TRIES; tryCount++) {
      await submitSmsCode(page, wrongCode);
      await expect(page.getByText('That code is invalid')).toBeVisible();
    }
    await submitSmsCode(page, code);

    await expect(page.getByText('Too many tries')).toBeVisible();
  });

  test('a session lasts across restarts until sign-out', async ({ openApp }) => {
    const teacher = await createTeacher();
    const page = await openApp();
    await signInByPhone(page, teacher.phone);
    await page.getByRole('tab', { name: 'Me', exact: true }).click();

    await page.reload();
    await page.getByRole('button', { name: 'Sign out' }).click();
    await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

    await expect(page.getByLabel('Mobile number')).toBeVisible();
  });

  test('the chosen language overrides the device language after a restart', async ({ openApp }) => {
    const page = await openApp({ language: 'en' });
    await page.getByRole('radio', { name: '中文' }).click();
    await expect(page.getByLabel('手机号')).toBeVisible();

    await page.reload();

    await expect(page.getByRole('button', { name: '获取验证码' })).toBeVisible();
  });
});

test.describe('profile', () => {
  test('a role choice can be undone after confirming the loss of typed text', async ({ openApp }) => {
    const page = await openApp({ account: await createAccount() });
    await page.getByRole('button', { name: 'I am a teacher' }).click();
    await page.getByLabel('Real name').fill('王芳');

    await page.getByRole('button', { name: 'Back' }).click();
    await page.getByRole('button', { name: 'Discard' }).click();
    await page.getByRole('button', { name: 'I am a parent' }).click();

    await expect(page.getByLabel('Invite code')).toBeVisible();
  });

  test('a teacher moves to a school found by province, city and abbreviation', async ({ openApp }) => {
    const teacher = await createTeacher();
    await backend.call('addSchool', teacher.userId, {
      name: '实验第二小学',
      province: '湖北省',
      city: '仙桃市',
    });
    const page = await openApp({ account: teacher, path: '/me' });

    await page.getByRole('button', { name: 'Edit profile' }).click();
    await page.getByLabel('Province', { exact: true }).selectOption('湖北省');
    await page.getByLabel('City', { exact: true }).selectOption('仙桃市');
    await page.getByRole('button', { name: /^School/ }).click();
    await page.getByLabel('School name').fill('实验二小');
    await page.getByRole('button', { name: '实验第二小学' }).click();
    await expectNoSeriousAxeViolations(page);
    await page.getByRole('button', { name: 'Save' }).click();

    await expect(page.getByRole('button', { name: '实验第二小学 湖北省 仙桃市' })).toBeVisible();
  });
});

test.describe('Me', () => {
  test("selecting a child shows only that child's tasks", async ({ openApp }) => {
    const { teacher, schoolClass, parent } = await createClassroom(['小明']);
    await publishTask(schoolClass);
    await createFamily(await createClass(teacher, { grade: 1 }), { parent, name: '小红' });
    const page = await openApp({ account: parent, path: '/me' });

    await page.getByRole('button', { name: /^小红/ }).click();

    await expect(page.getByText('No tasks yet')).toBeVisible();
  });

  test('withdrawing one child keeps the sibling', async ({ openApp }) => {
    const { schoolClass, parent } = await createClassroom(['小明']);
    await createFamily(schoolClass, { parent, name: '小红' });
    const page = await openApp({ account: parent, path: '/me' });

    await page.getByRole('button', { name: 'Manage 小明' }).click();
    await page.getByRole('button', { name: 'Withdraw from class' }).click();
    await page.getByRole('button', { name: 'Withdraw', exact: true }).click();

    await expect(page.getByTestId('child-row')).toHaveText([/小红/]);
    await expectNoSeriousAxeViolations(page);
  });

  test('the privacy notice says that the teacher sees activity', async ({ openApp }) => {
    const { parent } = await createClassroom();
    const page = await openApp({ account: parent, path: '/me' });

    await page.getByRole('button', { name: 'Privacy notice' }).click();

    await expect(page.getByText('The teacher also sees activity')).toBeVisible();
  });

  for (const [role, expectedWarning] of [
    ['teacher', 'deletes your profile and all your classes'],
    ['parent', 'Your children leave their classes'],
  ] as const) {
    test(`deleting a ${role} account ends the session`, async ({ openApp }) => {
      const account = (await createClassroom())[role];
      const page = await openApp({ account, path: '/me' });

      await page.getByRole('button', { name: 'Delete account' }).click();
      await expect(page.getByText(expectedWarning)).toBeVisible();
      await page.getByRole('button', { name: 'Delete for good' }).click();

      await expect(page.getByText('Your account was deleted')).toBeVisible();
      expect(await getDocument(backend.collections.users.doc(account.userId))).toBeUndefined();
    });
  }
});
