import { randomUUID } from 'node:crypto';

import { loadLibrary } from '../../scripts/library/loadLibrary';
import { findClassic } from '../libraryFixtures';
import { backend, createTeacher } from './support/data';
import { expect, expectNoSeriousAxeViolations, test } from './support/fixtures';

test.describe('Library', { tag: '@library' }, () => {
  test("lists the teacher's grade until she picks another", async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher(), path: '/library' });
    const firstRow = page.getByTestId('library-row').first();
    await expect(firstRow).toContainText('Grade 3');
    await expect(page.getByRole('radio').first()).toHaveText('Grade 3');
    await expectNoSeriousAxeViolations(page);

    await page.getByRole('radio', { name: 'Grade 1' }).click();
    await expect(firstRow).toContainText('Grade 1');
  });

  test('searches every grade by title, author, line, pinyin and initials', async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher(), path: '/library' });
    const expectedTitles = {
      春晓: '春晓',
      骆宾王: '咏鹅',
      白日依山: '登鹳雀楼',
      jiangxue: '江雪',
      jys: '静夜思',
    };
    for (const [query, expectedTitle] of Object.entries(expectedTitles)) {
      await page.getByRole('searchbox').fill(query);
      await expect(page.getByTestId('library-row').first()).toContainText(expectedTitle);
    }
  });

  test("shows a book's chapter list", async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher(), path: '/library' });
    await page.getByRole('searchbox').fill('曹文轩');
    await page.getByRole('button', { name: '草房子' }).click();

    await expect(page.getByText('白雀（一）')).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  test('opens a listed poem with its pinyin while offline', { tag: '@offline' }, async ({ openApp }) => {
    const page = await openApp({ account: await createTeacher(), path: '/library' });
    await expect(page.getByTestId('library-row').first()).toBeVisible();
    await page.context().setOffline(true);
    await page.getByRole('searchbox').fill('敕勒歌');
    await page.getByRole('button', { name: '敕勒歌' }).click();

    await expect(page.getByText('xiàn', { exact: true })).toBeVisible();
    await expectNoSeriousAxeViolations(page);
  });

  test.describe('after a console edit', () => {
    const itemId = `test-${randomUUID()}`;
    const itemReference = backend.firestore.collection('libraryItems').doc(itemId);

    test.afterEach(() => itemReference.delete());

    test('loading the content again keeps the edit', async () => {
      const item = { ...findClassic('zhu-shi'), id: itemId };
      await loadLibrary(backend.firestore, [item]);
      await itemReference.update({ author: '郑板桥' });

      await loadLibrary(backend.firestore, [{ ...item, grade: 5 }]);
      expect((await itemReference.get()).data()).toMatchObject({ author: '郑板桥', grade: 6 });
    });

    test('a malformed item is skipped', async ({ openApp }) => {
      await itemReference.set({ kind: 'classic', title: '望洞庭', text: 42 });
      const page = await openApp({ account: await createTeacher(), path: '/library' });
      await page.getByRole('searchbox').fill('望洞庭');

      await expect(page.getByTestId('library-row')).toHaveText([/刘禹锡/]);
    });
  });
});
