import { defineConfig } from '@playwright/test';

import { getUrls, TEST_PROFILE } from './dev/profiles';
import { getLaunchOptions, PHONE_CONTEXT } from './test/e2e/support/browser';

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  workers: 2,
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    launchOptions: getLaunchOptions(),
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
  },
  webServer: {
    command: 'node --import tsx dev/serve-test-stack.ts',
    url: getUrls(TEST_PROFILE).web,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
    gracefulShutdown: { signal: 'SIGINT', timeout: 30_000 },
  },
});
