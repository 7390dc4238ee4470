import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

import { getUrls, TEST_PROFILE } from '../../../dev/profiles';

const CHROMIUM_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

/**
 * The omnibox popups cost a renderer process per context. Chromium reads only the last --disable-features, so
 * this list repeats the entries of Playwright's that keep it off the network and keep pages deterministic.
 */
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'DestroyProfileOnBrowserClose',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

export const PHONE_CONTEXT = {
  baseURL: getUrls(TEST_PROFILE).web,
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  // Not Asia/Shanghai, so that any use of the device's time zone shows.
  timezoneId: 'America/Los_Angeles',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error('Chromium was not found on PATH. Install it or set CHROMIUM_PATH.');
  return executablePath;
}

/** `microphone` is the path of a WAV file that the fake microphone plays once per recording, or "denied". */
export function getLaunchOptions(microphone?: string): LaunchOptions {
  const args = [
    '--use-fake-device-for-media-stream',
    '--autoplay-policy=no-user-gesture-required',
    '--disable-gpu',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join()}`,
  ];
  if (microphone === 'denied') args.push('--deny-permission-prompts');
  else args.push('--use-fake-ui-for-media-stream');
  if (microphone && microphone !== 'denied')
    args.push(`--use-file-for-fake-audio-capture=${microphone}%noloop`);
  return { executablePath: findChromium(), args };
}
