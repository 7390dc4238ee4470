import { expect, type Page } from '@playwright/test';

/**
 * Cuts the connection of `page` once its SQLite worker has downloaded its WebAssembly module. An interrupted
 * download logs console errors, and cannot happen on a phone, where SQLite is built in.
 */
export async function disconnectPage(page: Page): Promise<void> {
  const listWorkerResources = () =>
    Promise.all(
      page
        .workers()
        .map((worker) =>
          worker.evaluate(() => performance.getEntriesByType('resource').map(({ name }) => name)),
        ),
    );
  await expect
    .poll(async () => (await listWorkerResources()).flat())
    .toContainEqual(expect.stringContaining('.wasm'));
  await page.context().setOffline(true);
}
