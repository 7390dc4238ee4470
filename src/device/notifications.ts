import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import type { PushToken } from '../domain/entities';

export type DeviceToken = Pick<PushToken, 'token' | 'platform'>;

/** Must equal `defaultChannel` in app.json, which FCM uses while the app is in the background. */
const ANDROID_CHANNEL_ID = 'default';

/** Shows the system prompt if the user has not answered it yet. `channelName` appears in Android's settings. */
export async function requestNotificationPermission(channelName: string): Promise<void> {
  if (Platform.OS === 'android') {
    // Android 13 and later show the prompt only after a channel exists.
    await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
      name: channelName,
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
  await Notifications.requestPermissionsAsync();
}

/** Returns the APNs or FCM token, or null without the notification permission. Never prompts. */
export async function getDeviceToken(): Promise<DeviceToken | null> {
  const { granted } = await Notifications.getPermissionsAsync();
  if (!granted) return null;
  const { type, data } = await Notifications.getDevicePushTokenAsync();
  return type === 'ios' || type === 'android' ? { token: data, platform: type } : null;
}

/** Stops delivery to this device until `getDeviceToken` is called again. */
export function revokeDeviceToken(): Promise<void> {
  return Notifications.unregisterForNotificationsAsync();
}

/** Removes this app's delivered notifications from the system tray. */
export function dismissNotifications(): Promise<void> {
  return Notifications.dismissAllNotificationsAsync();
}

/**
 * Shows notifications that arrive in the foreground, and calls `onLink` with the `link` of each tapped
 * notification, including the one that launched the app. Returns the unsubscribe function.
 */
export function subscribeToNotificationLinks(onLink: (url: string) => void): () => void {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false,
    }),
  });

  function handleResponse(response: Notifications.NotificationResponse): void {
    // Otherwise the next subscription, after a sign-in, would open the same link again.
    Notifications.clearLastNotificationResponse();
    const link = getLink(response.notification.request);
    if (typeof link === 'string') onLink(link);
  }

  const launchResponse = Notifications.getLastNotificationResponse();
  if (launchResponse) handleResponse(launchResponse);
  const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
  return () => {
    subscription.remove();
    Notifications.setNotificationHandler(null);
  };
}

/** For a message sent directly through APNs, iOS exposes top-level custom fields only on the trigger. */
function getLink({ content, trigger }: Notifications.NotificationRequest): unknown {
  const apnsPayload = trigger && 'payload' in trigger ? trigger.payload : undefined;
  return content.data?.link ?? apnsPayload?.link;
}
