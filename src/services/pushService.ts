import i18next from 'i18next';

import { subscribeToForeground } from '../device/appState';
import {
  getDeviceToken,
  requestNotificationPermission,
  revokeDeviceToken,
  subscribeToNotificationLinks,
} from '../device/notifications';
import { deleteDocument, mergeDocument } from '../firebase/writes';
import { getLanguage } from '../i18n';
import { openLink } from './linkService';
import { getSignedInUserId } from './sessionService';

const UNREGISTER_TIMEOUT_MS = 2000;

/** Push is optional, and a phone without Google Play services cannot get a token at all. */
function reportPushFailure(error: unknown): void {
  console.info('Push token operation failed', error);
}

async function savePushToken(): Promise<void> {
  const deviceToken = await getDeviceToken();
  const userId = getSignedInUserId();
  if (!deviceToken || !userId) return;
  await mergeDocument('pushTokens', userId, { ...deviceToken, language: getLanguage() });
}

function refreshPushToken(): void {
  savePushToken().catch(reportPushFailure);
}

/** Asks for the notification permission and stores the device's token. Never rejects. */
export function registerForPush(): Promise<void> {
  return requestNotificationPermission(i18next.t('work.notificationChannel')).then(
    refreshPushToken,
    reportPushFailure,
  );
}

/** Deletes the stored token and revokes it on the device. Never rejects, and times out when offline. */
export async function unregisterPush(): Promise<void> {
  const userId = getSignedInUserId();
  if (!userId) return;
  await Promise.race([
    Promise.all(
      [deleteDocument('pushTokens', userId), revokeDeviceToken()].map((step) =>
        step.catch(reportPushFailure),
      ),
    ),
    new Promise((resolve) => setTimeout(resolve, UNREGISTER_TIMEOUT_MS)),
  ]);
}

/**
 * Opens tapped notifications and keeps the stored token current. The refresh on foreground picks up a rotated
 * token and a permission granted in the system settings. Returns the stop function.
 */
export function startPushHandling(): () => void {
  // A parent who signs in on a new phone joins no class, so the permission is requested here too.
  void registerForPush();
  i18next.on('languageChanged', refreshPushToken);
  const unsubscribeFromForeground = subscribeToForeground(refreshPushToken);
  const unsubscribeFromLinks = subscribeToNotificationLinks(openLink);
  return () => {
    i18next.off('languageChanged', refreshPushToken);
    unsubscribeFromForeground();
    unsubscribeFromLinks();
  };
}
