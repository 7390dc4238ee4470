import type { DeviceToken } from './notifications';

// Push is delivered through APNs and FCM only. In a browser, a reminder appears in My tasks.

export async function requestNotificationPermission(): Promise<void> {}

export async function getDeviceToken(): Promise<DeviceToken | null> {
  return null;
}

export async function revokeDeviceToken(): Promise<void> {}

export async function dismissNotifications(): Promise<void> {}

export function subscribeToNotificationLinks(): () => void {
  return () => {};
}
