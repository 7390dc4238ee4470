import AxeBuilder from '@axe-core/playwright';
import { test as base, chromium, expect, type BrowserContext, type Page } from '@playwright/test';

import type { Account } from '../../../dev/seed/accounts';
import { getLaunchOptions, PHONE_CONTEXT } from './browser';
import { trackFirestoreChannels } from './firestoreChannels';
import { createSignedInStorage } from './session';

export interface OpenAppOptions {
  /** Starts signed in as this account. */
  account?: Account;
  /** The first screen. See `src/app/navigation/linking.ts`. */
  path?: string;
  language?: 'en' | 'zh';
  /** See `getLaunchOptions`. */
  microphone?: string;
  width?: number;
  /** Motion is reduced unless this is set. */
  animate?: boolean;
  /** For a test that provokes a crash. Otherwise a console error fails the test. */
  allowConsoleErrors?: boolean;
}

/** Opens the app on a new device: a browser context of its own. */
export type OpenApp = (options?: OpenAppOptions) => Promise<Page>;

/** Chromium's own log line for a refused or interrupted request. The app cannot suppress it. */
const NETWORK_LOG_LINE = /^Failed to load resource/;

function collectConsoleErrors(context: BrowserContext, consoleErrors: string[]): void {
  context.on('weberror', (webError) =>
    consoleErrors.push(webError.error().stack ?? webError.error().message),
  );
  context.on('console', (message) => {
    if (message.type() === 'error' && !NETWORK_LOG_LINE.test(message.text()))
      consoleErrors.push(message.text());
  });
}

export const test = base.extend<{ openApp: OpenApp }>({
  openApp: async ({ browser: sharedBrowser }, provide) => {
    const cleanupSteps: (() => Promise<unknown>)[] = [];
    const consoleErrors: string[] = [];

    await provide(async (options = {}) => {
      const {
        account,
        path = '/',
        language = 'en',
        microphone,
        width,
        animate,
        allowConsoleErrors,
      } = options;
      const browser = microphone ? await chromium.launch(getLaunchOptions(microphone)) : sharedBrowser;
      const context = await browser.newContext({
        ...PHONE_CONTEXT,
        ...(language === 'zh' && { locale: 'zh-CN' }),
        ...(width && { viewport: { ...PHONE_CONTEXT.viewport, width } }),
        reducedMotion: animate ? 'no-preference' : 'reduce',
        permissions: [
          'clipboard-read',
          'clipboard-write',
          ...(microphone === 'denied' ? [] : ['microphone']),
        ],
        storageState: account && (await createSignedInStorage(account.token)),
      });
      cleanupSteps.push(() => context.close(), trackFirestoreChannels(context));
      if (browser !== sharedBrowser) cleanupSteps.push(() => browser.close());

      if (!allowConsoleErrors) collectConsoleErrors(context, consoleErrors);
      // Against a development server, Fast Refresh would reload the page in the middle of a test.
      await context.routeWebSocket(/\/(hot|message|expo-dev-plugins)/, () => {});

      const page = await context.newPage();
      await page.goto(path);
      return page;
    });

    for (const cleanUp of cleanupSteps) await cleanUp();
    expect(consoleErrors, 'console errors').toEqual([]);
  },
});

export async function expectNoSeriousAxeViolations(page: Page): Promise<void> {
  const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
  const seriousViolations = violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${id}: ${nodes.map((node) => node.html.slice(0, 200)).join(' | ')}`);
  expect.soft(seriousViolations, `axe violations at ${page.url()}`).toEqual([]);
}

/** Skips the current test, visibly, when there are no speech weights. */
export function requireSpeechModel(): void {
  test.skip(!process.env.SPEECH_MODEL_DIR, 'SPEECH_MODEL_DIR is not set');
}

export { expect };
