import type { Page } from '@playwright/test';
import sharp from 'sharp';

import { drawPage } from '../../dev/pages/drawPage';
import { addDeskBackground } from '../../dev/pages/addDeskBackground';
import type { Task } from '../../src/domain/entities';
import { LIMITS } from '../../src/domain/limits';
import { backend, buildHandwritingContent, createClassroom, publishTask } from './support/data';
import { getTaskPath, listSubmissions } from './support/familySteps';
import { getButton, getHeading } from './support/locators';
import { expect, expectNoSeriousAxeViolations, test, type OpenApp } from './support/fixtures';

const SCORING_TIMEOUT = { timeout: 60_000 };

async function openHandwritingTask(openApp: OpenApp) {
  const classroom = await createClassroom();
  const task = await publishTask(classroom.schoolClass, {
    content: buildHandwritingContent('春眠不觉晓处闻鸟'),
  });
  const page = await openApp({ account: classroom.parent, path: getTaskPath(task, classroom.student) });
  return { ...classroom, task, page };
}

/** In a browser, the camera and the gallery are both a file chooser. */
async function choosePhotos(page: Page, buttonName: string, photos: Buffer[]): Promise<void> {
  await expect(getButton(page, buttonName)).toBeEnabled();
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, buttonName).click(),
  ]);
  await chooser.setFiles(
    photos.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: 'image/jpeg', buffer })),
  );
}

async function submitPhoto(page: Page, photo: Buffer): Promise<void> {
  await choosePhotos(page, 'Take a photo', [photo]);
  await getButton(page, 'Submit').click();
}

async function downloadSubmittedPhoto(task: Task): Promise<Buffer> {
  await expect.poll(() => listSubmissions(task), SCORING_TIMEOUT).toHaveLength(1);
  const [{ mediaKeys }] = await listSubmissions(task);
  const { url } = await backend.call('getMediaUrl', task.teacherId, { key: mediaKeys[0] });
  return Buffer.from(await (await fetch(url)).arrayBuffer());
}

async function expectReportContents(page: Page): Promise<void> {
  await expect(page.getByTestId('character-mark')).toHaveCount(7, SCORING_TIMEOUT);
  await expect(page.getByRole('group', { name: 'Best written' }).getByRole('button')).toHaveCount(3);
  await expect(
    page.getByRole('group', { name: 'Illegible characters' }).getByRole('button'),
  ).toHaveAccessibleName('鸟, illegible');
}

test.describe('handwriting', { tag: '@handwriting' }, () => {
  test('a photo is scored and reaches both reports and the class view', async ({ openApp }) => {
    const { page, teacher, task, student } = await openHandwritingTask(openApp);
    await submitPhoto(page, (await drawPage({ characters: '春眠不觉晓处闻', jitter: 0.6 })).jpeg);

    await test.step("the family's report", async () => {
      await expectReportContents(page);
      await expectNoSeriousAxeViolations(page);
      await page.getByRole('group', { name: 'Best written' }).getByRole('button').first().click();
      await expect(page.getByRole('dialog').getByRole('progressbar')).toHaveCount(3);
    });

    const teacherPage = await openApp({ account: teacher, path: `/tasks/${task.id}/insights/characters` });
    await test.step('the class view', async () => {
      await expect(getHeading(teacherPage, "Everyone's 鸟")).toBeVisible();
      await teacherPage.getByRole('radio', { name: '春' }).click();
      await expect(teacherPage.getByRole('img', { name: '春' })).toBeAttached();
      await expectNoSeriousAxeViolations(teacherPage);
    });

    await test.step("the teacher's report", async () => {
      await getButton(teacherPage, new RegExp(`^${student.name}, score`)).click();
      await expectReportContents(teacherPage);
    });
  });

  test('the uploaded photo is upright, cropped, within the limits and without location data', async ({
    openApp,
  }) => {
    const { page, task } = await openHandwritingTask(openApp);
    const cameraOriginal = await sharp(
      await addDeskBackground((await drawPage({ characters: '春眠不觉晓处闻鸟' })).jpeg),
    )
      .rotate(270)
      .resize(2700)
      .withMetadata({ orientation: 6 })
      .withExifMerge({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '30/1 15/1 0/1' } })
      .toBuffer();

    await submitPhoto(page, cameraOriginal);

    const uploaded = await downloadSubmittedPhoto(task);
    const { format, width, height, exif } = await sharp(uploaded).metadata();
    expect({ format, height, exif }).toEqual({
      format: 'jpeg',
      height: LIMITS.maxPhotoEdgePx,
      exif: undefined,
    });
    // The page's proportions are 3:4; with the desk they would be 5:6.
    expect(width / height).toBeCloseTo(3 / 4, 1);
    expect(uploaded.length).toBeLessThanOrEqual(LIMITS.maxPhotoBytes);
  });

  test('a page without the targets goes to the teacher with its photo', async ({ openApp }) => {
    const { page, task } = await openHandwritingTask(openApp);
    await submitPhoto(page, (await drawPage({ characters: '' })).jpeg);
    await expect
      .poll(() => listSubmissions(task), SCORING_TIMEOUT)
      .toMatchObject([{ state: 'failed', failureReason: 'no-targets-found', needsTeacher: true }]);
    await expect(getHeading(page, 'Photos')).toBeVisible();
  });

  test('a draft holds at most three photos', async ({ openApp }) => {
    const { page } = await openHandwritingTask(openApp);
    const { jpeg } = await drawPage({ characters: '春眠' });

    await choosePhotos(page, 'Choose from gallery', [jpeg, jpeg, jpeg, jpeg]);
    await expect(page.getByText('3/3 photos')).toBeVisible();
    await expect(getButton(page, 'Take another')).toBeHidden();
    await expectNoSeriousAxeViolations(page);

    await getButton(page, 'Remove photo 2').click();
    await expect(page.getByText('2/3 photos')).toBeVisible();
    await expect(getButton(page, 'Take another')).toBeVisible();
  });

  test('a photo zooms in the viewer', async ({ openApp }) => {
    const { page } = await openHandwritingTask(openApp);
    await choosePhotos(page, 'Take a photo', [(await drawPage({ characters: '春眠' })).jpeg]);
    await getButton(page, 'Enlarge photo 1').click();
    const image = page.getByRole('dialog').getByRole('img', { name: 'Photo 1' });
    const getWidth = async () => (await image.boundingBox())?.width ?? 0;
    const fittedWidth = await getWidth();

    await getButton(page, 'Zoom in').click();

    await expect.poll(getWidth).toBeGreaterThan(fittedWidth * 1.5);
  });

  test('tapping a target shows its stroke order', async ({ openApp }) => {
    const { page } = await openHandwritingTask(openApp);
    await getButton(page, '春, show stroke order').click();
    await expect(page.getByRole('dialog', { name: '春 chūn' })).toContainText('9 strokes');
    await getButton(page, 'Next character').click();
    await expect(page.getByRole('dialog', { name: '眠 mián' })).toContainText('10 strokes');
  });
});
