import { getUrls, TEST_PROFILE } from '../../dev/profiles';
import { buildInviteUrl } from '../../src/domain/links';
import { readClipboard, signInByPhone, submitChildName, submitInviteCode } from './support/accountSteps';
import {
  backend,
  createAccount,
  createClass,
  createClassroom,
  createRandomPhone,
  createTeacher,
  listDocuments,
} from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

const UNKNOWN_CODE = 'ZZZZZZ';
const HOURLY_MISS_LIMIT = 10;

function getInviteUrl(code: string): string {
  return buildInviteUrl(`${getUrls(TEST_PROFILE).functions}/invitePage`, code);
}

test.describe('creating and sharing', { tag: '@invite' }, () => {
  test('a double tap creates one class and opens the share sheet', async ({ openApp }) => {
    const teacher = await createTeacher();
    const page = await openApp({ account: teacher, path: '/new-class' });

    await page.getByLabel('Grade').selectOption('4');
    await page.getByLabel('Class number').selectOption('12');
    await page.getByRole('radio', { name: 'Lilac' }).click();
    await expect(page.getByRole('heading', { name: '四年级12班' })).toBeVisible();
    await page.getByRole('button', { name: 'Create class' }).dblclick();

    await expect(page.getByRole('dialog', { name: 'Share with the parent group' })).toContainText(
      '四年级12班',
    );
    const classes = await listDocuments(backend.collections.classes.where('teacherId', '==', teacher.userId));
    expect(classes).toMatchObject([{ name: '四年级12班', color: 'lilac' }]);
  });

  test('an existing class is offered in place of a duplicate', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom([]);
    const page = await openApp({ account: teacher, path: '/new-class' });

    await page.getByLabel('Class number').selectOption('2');
    await page.getByRole('button', { name: 'Open 三年级2班' }).click();

    await expect(page.getByTestId('invite-code')).toHaveText(schoolClass.inviteCode);
  });

  test('every form of the invite carries the class code', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom([]);
    const inviteUrl = getInviteUrl(schoolClass.inviteCode);
    const page = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await page.getByRole('button', { name: 'Copy code' }).click();
    await expect.poll(() => readClipboard(page)).toBe(schoolClass.inviteCode);

    await page.getByRole('button', { name: 'Copy message' }).click();
    for (const expectedPart of [
      '青溪实验小学',
      '三年级2班',
      '李文静',
      `code: ${schoolClass.inviteCode}`,
      inviteUrl,
    ]) {
      await expect.poll(() => readClipboard(page)).toContain(expectedPart);
    }

    await page.getByRole('button', { name: 'Share invite' }).click();
    await page.getByRole('button', { name: 'Copy link' }).click();
    await expect.poll(() => readClipboard(page)).toBe(inviteUrl);

    await page.getByRole('button', { name: 'QR card' }).click();
    await expect(page.getByRole('img', { name: 'QR code to join 三年级2班' })).toBeVisible();
  });

  test('a reset invalidates the old code and keeps the members', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom();
    const teacherPage = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await teacherPage.getByRole('button', { name: 'Manage class' }).click();
    await teacherPage.getByRole('button', { name: 'Reset code' }).click();
    await teacherPage.getByRole('button', { name: 'Reset', exact: true }).click();
    await expect(teacherPage.getByTestId('invite-code')).not.toHaveText(schoolClass.inviteCode);
    await expect(teacherPage.getByTestId('roster-row')).toHaveCount(1);

    const parentPage = await openApp({
      account: await createAccount(),
      path: `/join/${schoolClass.inviteCode}`,
    });
    await expect(parentPage.getByText('ask the teacher for the latest one')).toBeVisible();
    await submitInviteCode(parentPage, await teacherPage.getByTestId('invite-code').innerText());
    await expect(parentPage.getByRole('heading', { name: '三年级2班' })).toBeVisible();
  });

  test('a closed class rejects its code until it is reopened', async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom([]);
    const teacherPage = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });

    await teacherPage.getByRole('button', { name: 'Manage class' }).click();
    await teacherPage.getByRole('button', { name: 'Close joining' }).click();
    await expect(teacherPage.getByText('Families cannot join for now')).toBeVisible();
    const parentPage = await openApp({
      account: await createAccount(),
      path: `/join/${schoolClass.inviteCode}`,
    });
    await expect(parentPage.getByText('Ask the teacher to reopen it')).toBeVisible();

    await teacherPage.getByRole('button', { name: 'Reopen joining' }).click();
    await expect(teacherPage.getByText('Open to join')).toBeVisible();
    await parentPage.getByRole('button', { name: 'Find class' }).click();
    await expect(parentPage.getByRole('heading', { name: '三年级2班' })).toBeVisible();
  });

  test('the invite page copies its code', async ({ openApp }) => {
    const page = await openApp({ path: getInviteUrl(UNKNOWN_CODE) });

    await page.getByRole('button', { name: 'Copy' }).click();

    expect(await readClipboard(page)).toBe(UNKNOWN_CODE);
    await expectNoSeriousAxeViolations(page);
  });
});

test.describe('joining', { tag: '@invite' }, () => {
  test("a family that joins by link appears on the teacher's open roster", async ({ openApp }) => {
    const { teacher, schoolClass } = await createClassroom([]);
    const teacherPage = await openApp({ account: teacher, path: `/classes/${schoolClass.id}` });
    await expect(teacherPage.getByText('Waiting for families')).toBeVisible();

    const parentPage = await openApp({ path: getInviteUrl(schoolClass.inviteCode) });
    await parentPage.getByRole('link', { name: 'Open the app' }).click();
    await signInByPhone(parentPage, createRandomPhone());
    await expect(parentPage.getByText('青溪实验小学')).toBeVisible();
    await expect(parentPage.getByText('Teacher: 李文静')).toBeVisible();
    await expectNoSeriousAxeViolations(parentPage);
    await submitChildName(parentPage, ' 李　明 ');

    await expect(parentPage.getByText('No tasks yet')).toBeVisible();
    await expect(teacherPage.getByTestId('roster-row')).toContainText('李明');
  });

  test('the code of a link survives a restart before sign-in', async ({ openApp }) => {
    const { schoolClass } = await createClassroom([]);
    const page = await openApp({ path: `/join/${schoolClass.inviteCode}` });
    await expect(page.getByText(`Invite ${schoolClass.inviteCode} is waiting`)).toBeVisible();

    await page.goto('/');
    await signInByPhone(page, createRandomPhone());

    await expect(page.getByRole('heading', { name: '三年级2班' })).toBeVisible();
  });

  test("a teacher who opens an invite can switch to a parent's number", async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher(), path: `/join/${UNKNOWN_CODE}` });
    await expect(page.getByText("Joining needs a parent's number")).toBeVisible();

    await page.getByRole('button', { name: 'Use another number' }).click();

    await expect(page.getByText(`Invite ${UNKNOWN_CODE} is waiting`)).toBeVisible();
  });

  test('each rejection of a code states the next step', async ({ openApp }) => {
    const account = await createAccount();
    for (let missCount = 1; missCount < HOURLY_MISS_LIMIT; missCount++) {
      await expect(backend.call('previewInvite', account.userId, { code: UNKNOWN_CODE })).rejects.toThrow(
        'invite-code-unknown',
      );
    }
    const page = await openApp({ account, path: '/join' });

    await submitInviteCode(page, 'AB3K7O');
    await expect(page.getByText('never O, 0, I or 1')).toBeVisible();
    await submitInviteCode(page, UNKNOWN_CODE);
    await expect(page.getByText('No class has this code')).toBeVisible();
    await submitInviteCode(page, UNKNOWN_CODE);
    await expect(page.getByText(/Too many tries\. Try again after .*\d\d:\d\d/)).toBeVisible();
  });

  test('no name is stored without the guardian consent', async ({ openApp }) => {
    const { schoolClass } = await createClassroom([]);
    const page = await openApp({ account: await createAccount(), path: `/join/${schoolClass.inviteCode}` });

    await page.getByLabel("Child's name").fill('小明');
    await page.getByRole('button', { name: 'Join class' }).click();

    await expect(page.getByText('Tick the guardian consent first')).toBeVisible();
    expect(await listDocuments(backend.collections.students.where('classId', '==', schoolClass.id))).toEqual(
      [],
    );
  });

  test('pinyin composition may exceed the name length limit', async ({ openApp }) => {
    const { schoolClass } = await createClassroom([]);
    const page = await openApp({ account: await createAccount(), path: `/join/${schoolClass.inviteCode}` });
    const nameField = page.getByLabel("Child's name");
    const devtools = await page.context().newCDPSession(page);

    await nameField.focus();
    await devtools.send('Input.imeSetComposition', {
      text: 'ouyangzixuan',
      selectionStart: 12,
      selectionEnd: 12,
    });
    await expect(nameField).toHaveValue('ouyangzixuan');
    await page.keyboard.insertText('欧阳子轩');

    await expect(nameField).toHaveValue('欧阳子轩');
  });

  test('a taken name is accepted once it has a mark', async ({ openApp }) => {
    const { schoolClass } = await createClassroom(['王子涵']);
    const page = await openApp({ account: await createAccount(), path: `/join/${schoolClass.inviteCode}` });

    await submitChildName(page, '王子涵');
    await expect(page.getByText('This name is taken in the class. Add a mark')).toBeVisible();
    await submitChildName(page, '王子涵（小）');

    await expect(page.getByText('王子涵(小) joined 三年级2班')).toBeVisible();
  });

  test('a family that has already joined is sent to its tasks', async ({ openApp }) => {
    const { parent, schoolClass } = await createClassroom();
    const page = await openApp({ account: parent, path: `/join/${schoolClass.inviteCode}` });

    await expect(page.getByText('Already in this class: 小明')).toBeVisible();
    await page.getByRole('button', { name: 'Go to My tasks' }).click();

    await expect(page.getByText('No tasks yet')).toBeVisible();
  });

  test('a parent adds a second child from Me by pasting the whole message', async ({ openApp }) => {
    const { teacher, parent } = await createClassroom();
    const { inviteCode } = await createClass(teacher, { grade: 1, number: 5 });
    const page = await openApp({ account: parent, path: '/me' });
    const message = `请家长加入一年级5班，邀请码：${inviteCode}\n${getInviteUrl(inviteCode)}?from=groupmessage`;
    await page.evaluate((text) => navigator.clipboard.writeText(text), message);

    await page.getByRole('button', { name: 'Add a child or class' }).click();
    await page.getByRole('button', { name: 'Paste' }).click();
    await submitChildName(page, '小红');
    await page.getByRole('tab', { name: 'Me', exact: true }).click();

    await expect(page.getByTestId('child-row')).toHaveText([/小明三年级2班/, /小红一年级5班Current/]);
  });
});
