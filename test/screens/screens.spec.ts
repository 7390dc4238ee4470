/** `npm run screens`: saves every screen as screens/STATE/LANGUAGE-WIDTH/NAME.png, and checks it with axe. */
import type { Page } from '@playwright/test';

import { getUrls, TEST_PROFILE } from '../../dev/profiles';
import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import { expect, expectNoSeriousAxeViolations, test } from '../e2e/support/fixtures';
import { disconnectPage } from '../e2e/support/offline';
import { navigateInApp } from '../e2e/support/navigation';
import { listDemoScreens, listEmptyScreens, type ScreenList } from './screenLists';

const VIEWPORTS = [
  { width: 320, height: 640 },
  { width: 390, height: 844 },
];
/** Longer than the app waits for the server before it shows an error. */
const SERVER_TIMEOUT_MS = 15_000;
/** Time for layout and images after the data has arrived. */
const RENDER_DELAY_MS = 300;
/** A tab that preloads no other screen's list. */
const START_PATH = '/me';

async function openScreen(page: Page, path: string, state: string): Promise<void> {
  await navigateInApp(page, path);
  await expect(async () => {
    if (state === 'failing') await page.clock.fastForward(SERVER_TIMEOUT_MS);
    await page.waitForTimeout(RENDER_DELAY_MS);
    expect(
      await page
        .getByLabel(/^(Loading|加载中|正在加载)$/)
        .filter({ visible: true })
        .count(),
    ).toBe(0);
  }).toPass({ timeout: 60_000, intervals: [0] });
}

async function captureScreens(page: Page, paths: ScreenList['paths'], state: string, language: string) {
  for (const [name, path] of Object.entries(paths)) {
    await openScreen(page, path, state);
    if (language === 'en') await expectNoSeriousAxeViolations(page);
    for (const viewport of VIEWPORTS) {
      await page.setViewportSize(viewport);
      await page.waitForTimeout(RENDER_DELAY_MS);
      await page.screenshot({
        path: `${ROOT_DIRECTORY}/screens/${state}/${language}-${viewport.width}/${name}.png`,
      });
    }
  }
}

/** Makes Firestore and the functions unreachable while the device stays online. */
async function blockBackend(page: Page): Promise<void> {
  const { firestore, functions } = getUrls(TEST_PROFILE);
  await page.clock.install();
  await page.route(
    ({ href }) => href.startsWith(firestore) || href.startsWith(functions),
    (route) => route.abort(),
  );
}

for (const language of ['zh', 'en'] as const) {
  test(`full and offline, ${language}`, async ({ openApp }) => {
    for (const { account, paths } of await listDemoScreens()) {
      const page = await openApp({ account, language, path: START_PATH });
      await page.getByRole('heading').first().waitFor();
      await captureScreens(page, paths, 'full', language);
      await (account ? disconnectPage(page) : page.context().setOffline(true));
      await captureScreens(page, paths, 'offline', language);
    }
  });

  test(`failing, ${language}`, async ({ openApp }) => {
    for (const { account, paths } of await listDemoScreens()) {
      const page = await openApp({ account, language, path: START_PATH });
      await page.getByRole('heading').first().waitFor();
      await blockBackend(page);
      await captureScreens(page, paths, 'failing', language);
    }
  });

  test(`empty, ${language}`, async ({ openApp }) => {
    for (const { account, paths } of await listEmptyScreens()) {
      const page = await openApp({ account, language, path: START_PATH });
      await page.getByRole('heading').first().waitFor();
      await captureScreens(page, paths, 'empty', language);
    }
  });
}
