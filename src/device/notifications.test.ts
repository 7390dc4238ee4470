import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { getDeviceToken, requestNotificationPermission, subscribeToNotificationLinks } from './notifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  clearLastNotificationResponse: jest.fn(),
  getDevicePushTokenAsync: jest.fn(async () => ({ type: 'ios', data: 'apns-token' })),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const notifications = jest.mocked(Notifications);
const LINK = 'inksprout://task/task/ming';

function buildResponse(data: object | undefined, payload: object = {}) {
  const request = { content: { data }, trigger: { type: 'push', payload } };
  return { notification: { request } } as Notifications.NotificationResponse;
}

function setPermission(granted: boolean): void {
  notifications.getPermissionsAsync.mockResolvedValue({
    granted,
  } as Notifications.NotificationPermissionsStatus);
}

/** Returns the links that a subscriber receives when `response` is tapped. */
function collectLinksOfTap(response: Notifications.NotificationResponse): string[] {
  const links: string[] = [];
  subscribeToNotificationLinks((link) => links.push(link));
  notifications.addNotificationResponseReceivedListener.mock.lastCall?.[0](response);
  return links;
}

afterEach(() => jest.clearAllMocks());

it('creates the Android channel before it prompts', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  const request = requestNotificationPermission('Tasks');
  expect(notifications.setNotificationChannelAsync).toHaveBeenCalledWith(
    'default',
    expect.objectContaining({ name: 'Tasks' }),
  );
  expect(notifications.requestPermissionsAsync).not.toHaveBeenCalled();
  await request;
  expect(notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  platform.restore();
});

it('returns the device token with its platform', async () => {
  setPermission(true);
  expect(await getDeviceToken()).toEqual({ token: 'apns-token', platform: 'ios' });
});

it('returns no token without the permission', async () => {
  setPermission(false);
  expect(await getDeviceToken()).toBeNull();
});

it('delivers the link in the data of a tapped notification', () => {
  expect(collectLinksOfTap(buildResponse({ link: LINK }))).toEqual([LINK]);
});

it('delivers the link at the top level of an APNs payload', () => {
  expect(collectLinksOfTap(buildResponse(undefined, { link: LINK }))).toEqual([LINK]);
});

it('ignores a notification without a link', () => {
  expect(collectLinksOfTap(buildResponse({}))).toEqual([]);
});

it('delivers and clears the notification that launched the app', () => {
  notifications.getLastNotificationResponse.mockReturnValueOnce(buildResponse({ link: LINK }));
  const onLink = jest.fn();
  subscribeToNotificationLinks(onLink);
  expect(onLink.mock.calls).toEqual([[LINK]]);
  expect(notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});
