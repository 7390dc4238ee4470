import { DAY_MS } from '../../src/domain/durations';
import { fromShanghaiClock, toDateKey } from '../../src/domain/time';
import {
  createTeacherWithClasses,
  listTeacherTasks,
  openAsTeacher,
  publishDraft,
} from './support/publishSteps';
import { getButton } from './support/locators';
import { backend, buildBookContent, getDocument, publishTask, publishTasks } from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

test.describe('publishing each type', { tag: '@library' }, () => {
  test('a library poem goes to two classes in four taps', async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp, '/tasks');
    await getButton(page, 'New task').click();
    await getButton(page, 'Pick from Library').click();
    await page.getByRole('button', { name: /^山行/ }).click();
    await expectNoSeriousAxeViolations(page);

    const expectedTask = { type: 'read_aloud', title: '山行', libraryItemId: 'shan-xing', status: 'active' };
    expect(await publishDraft(page, teacher)).toMatchObject([expectedTask, expectedTask]);
    await expect(page.getByTestId('task-row')).toHaveCount(2);
  });

  test('an excerpt keeps a corrected reading', async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp, '/library/shan-xing');
    await getButton(page, 'Use in task').click();
    await getButton(page, 'Fix pinyin').click();
    await getButton(page, '斜').click();
    await page.getByLabel('Another reading').fill('xia2');
    await getButton(page, 'Done').click();
    await getButton(page, 'Trim').click();
    await page.getByRole('checkbox', { name: '停车坐爱' }).click();
    await getButton(page, 'Done').click();

    const [task] = await publishDraft(page, teacher);
    expect(task).toMatchObject({
      title: '山行（节选）',
      text: '远上寒山石径斜，白云生处有人家。',
      pinyin: 'yuǎn shàng hán shān shí jìng xiá bái yún shēng chù yǒu rén jiā'.split(' '),
    });
  });

  test('a pasted text is scheduled with a deadline shortcut', async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp);
    const tomorrow = toDateKey(Date.now() + DAY_MS);
    await page.getByLabel('Text to read').fill('\u3000\u3000秋天的雨，是一把钥匙。');
    await page.getByRole('radio', { name: 'Later' }).click();
    await page.getByLabel('Start time').fill(`${tomorrow}T20:00`);
    await page.getByRole('radio', { name: 'Tomorrow' }).click();

    const [task] = await publishDraft(page, teacher);
    expect(task).toMatchObject({
      title: '秋天的雨',
      status: 'scheduled',
      startsAt: fromShanghaiClock(`${tomorrow}T20:00`),
      deadline: fromShanghaiClock(`${tomorrow}T21:00`),
    });
  });

  test("handwriting targets are chosen from a textbook lesson's characters", async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp);
    await page.getByRole('tab', { name: 'Handwriting' }).click();
    await getButton(page, 'Textbook lesson').click();
    await page.getByRole('button', { name: '日月山川' }).click();
    await getButton(page, 'Choose characters').click();
    await page.getByRole('checkbox', { name: '火' }).click();
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Done').click();

    const [task] = await publishDraft(page, teacher);
    expect(task).toMatchObject({ type: 'handwriting', targetChars: '日田禾', pinyin: ['rì', 'tián', 'hé'] });
  });

  test('a library book carries its chapters, daily minutes and key terms', async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp, '/publish?libraryItemId=xi-you-ji');
    await page.getByLabel('From chapter').selectOption('27');
    await getButton(page, 'Increase Daily reading').click();
    await expectNoSeriousAxeViolations(page);

    const [task] = await publishDraft(page, teacher);
    expect(task).toMatchObject({
      dailyMinutes: 25,
      chapters: [{ no: 27, title: '尸魔三戏唐三藏 圣僧恨逐美猴王' }],
    });
    const keyTerms = await getDocument(backend.collections.taskKeyTerms.doc(task.id));
    expect(keyTerms?.rangeTerms).toContain('白骨精');
  });

  test('a typed book asks for key terms', async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp);
    await page.getByRole('tab', { name: 'Whole-book' }).click();
    await page.getByLabel('Book', { exact: true }).fill('青铜葵花');
    await page.getByLabel('To chapter').fill('2');
    await getButton(page, 'Publish').click();
    await getButton(page, 'Add terms').click();
    await page.getByRole('textbox', { name: 'Key terms' }).fill('青铜 葵花 大麦地 干校 小木船 嘎鱼');

    const [task] = await publishDraft(page, teacher);
    expect(task).toMatchObject({ title: '《青铜葵花》第1–2章', libraryItemId: null, chapters: [] });
  });
});

test.describe('the Publish form', { tag: '@library' }, () => {
  test('previews typed targets with a dictionary reading that the teacher chose', async ({ openApp }) => {
    const { page } = await openAsTeacher(openApp);
    await page.getByRole('tab', { name: 'Handwriting' }).click();
    await page.getByLabel('Target characters').fill('春、长');
    await getButton(page, 'Fix pinyin').click();
    await getButton(page, '长').click();
    await page.getByRole('radio', { name: 'zhǎng' }).click();
    await expectNoSeriousAxeViolations(page);
    await getButton(page, 'Done').click();
    await getButton(page, 'Preview').click();

    await expect(page.getByRole('dialog')).toContainText(/chūn.*zhǎng/);
  });

  test('restores a draft after a restart', async ({ openApp }) => {
    const { page } = await openAsTeacher(openApp);
    await page.getByLabel('Text to read').fill('春天来了。');
    await page.reload();

    await expect(page.getByText('Draft restored')).toBeVisible();
    await expect(page.getByLabel('Text to read')).toHaveValue('春天来了。');
  });

  test('publishes once despite a lost response and a double tap', async ({ openApp }) => {
    const { page, teacher } = await openAsTeacher(openApp, '/publish?libraryItemId=chun-xiao');
    await page.route('**/publishTasks', (route) => route.fetch().then(() => route.abort()), { times: 1 });
    await getButton(page, 'Publish').click();
    await expect(page.getByRole('alert')).toBeVisible();

    await getButton(page, 'Publish').dblclick();
    await expect(page.getByText('Published to 2 classes')).toBeVisible();
    expect(await listTeacherTasks(teacher)).toHaveLength(2);
  });

  test('is disabled only while offline', { tag: '@offline' }, async ({ openApp }) => {
    const { page } = await openAsTeacher(openApp, '/publish?libraryItemId=chun-xiao');
    await expect(getButton(page, 'Publish')).toBeEnabled();

    await page.context().setOffline(true);
    await expect(getButton(page, 'Publish')).toBeDisabled();
    await page.context().setOffline(false);
    await expect(getButton(page, 'Publish')).toBeEnabled();
  });
});

test.describe('prefilling Publish from a task', { tag: '@library' }, () => {
  test('a book task is published again', async ({ openApp }) => {
    const { teacher, classes } = await createTeacherWithClasses();
    const original = await publishTask(classes[0], { content: buildBookContent('xi-you-ji', 4, 7) });
    const page = await openApp({ account: teacher, path: `/publish?copyTaskId=${original.id}` });

    const expectedTask = { classId: original.classId, title: original.title, chapterFrom: 4, chapterTo: 7 };
    expect(await publishDraft(page, teacher)).toMatchObject([expectedTask, expectedTask]);
  });

  test('a task is corrected in both of its classes', async ({ openApp }) => {
    const { teacher, classes } = await createTeacherWithClasses();
    const [original] = await publishTasks(classes);
    const page = await openApp({ account: teacher, path: `/publish?correctTaskId=${original.id}` });
    await getButton(page, 'Edit').click();
    await page.getByLabel('Text to read').fill('床前明月光，疑是地上霜。');
    await page.getByRole('checkbox', { name: '三年级3班' }).click();
    await getButton(page, 'Save changes').click();
    await expect(page.getByText('Task corrected')).toBeVisible();

    const expectedTask = { text: '床前明月光，疑是地上霜。', revision: 2, deadline: original.deadline };
    expect(await listTeacherTasks(teacher)).toMatchObject([expectedTask, expectedTask]);
  });

  test('missed characters become a handwriting task for the same class', async ({ openApp }) => {
    const { teacher, classes } = await createTeacherWithClasses();
    const original = await publishTask(classes[1]);
    const page = await openApp({
      account: teacher,
      path: `/publish?followUpTaskId=${original.id}&characterIndexes=5,9`,
    });
    await page.getByRole('tab', { name: 'Handwriting' }).click();

    const [task] = await publishDraft(page, teacher);
    expect(task).toMatchObject({ classId: original.classId, targetChars: '疑霜', pinyin: ['yí', 'shuāng'] });
  });
});
