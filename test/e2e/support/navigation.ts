import type { Page } from '@playwright/test';

/** Opens `path` without a page load, as the browser's Forward button would. */
export function navigateInApp(page: Page, path: string): Promise<void> {
  return page.evaluate((url) => {
    history.pushState(null, '', url);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
}
