import { defineConfig } from '@playwright/test';

import { ROOT_DIRECTORY } from '../../dev/stack/environment';
import baseConfig from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  testDir: '.',
  timeout: 600_000,
  globalSetup: './seed.ts',
  webServer: { ...baseConfig.webServer, cwd: ROOT_DIRECTORY },
});
