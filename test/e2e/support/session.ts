import type { BrowserContextOptions } from '@playwright/test';
import { deleteApp, initializeApp } from 'firebase/app';
import { connectAuthEmulator, initializeAuth, signInWithCustomToken } from 'firebase/auth';

import { getUrls, TEST_PROFILE } from '../../../dev/profiles';

/** Signs in with `customToken` and returns the browser storage that the Auth SDK would have written. */
export async function createSignedInStorage(
  customToken: string,
): Promise<BrowserContextOptions['storageState']> {
  const urls = getUrls(TEST_PROFILE);
  const apiKey = TEST_PROFILE.projectId;
  const app = initializeApp({ apiKey }, crypto.randomUUID());
  const auth = initializeAuth(app);
  connectAuthEmulator(auth, urls.auth, { disableWarnings: true });
  const { user } = await signInWithCustomToken(auth, customToken);
  const value = JSON.stringify({ ...user.toJSON(), appName: '[DEFAULT]' });
  await deleteApp(app);
  return {
    cookies: [],
    origins: [{ origin: urls.web, localStorage: [{ name: `firebase:authUser:${apiKey}:[DEFAULT]`, value }] }],
  };
}
