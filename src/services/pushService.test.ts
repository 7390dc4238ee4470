import i18next from 'i18next';

import { getDeviceToken, revokeDeviceToken, subscribeToNotificationLinks } from '../device/notifications';
import { deleteDocument, mergeDocument } from '../firebase/writes';
import { openLink } from './linkService';
import { registerForPush, startPushHandling, unregisterPush } from './pushService';

jest.mock('../device/notifications', () => ({
  getDeviceToken: jest.fn(async () => ({ token: 'apns-token', platform: 'ios' })),
  requestNotificationPermission: jest.fn(async () => {}),
  revokeDeviceToken: jest.fn(async () => {}),
  subscribeToNotificationLinks: jest.fn(() => () => {}),
}));
jest.mock('../firebase/writes', () => ({
  mergeDocument: jest.fn(async () => {}),
  deleteDocument: jest.fn(async () => {}),
}));
jest.mock('./linkService', () => ({ openLink: jest.fn() }));
jest.mock('./sessionService', () => ({ getSignedInUserId: () => 'parent' }));

beforeEach(async () => {
  jest.useFakeTimers();
  await i18next.changeLanguage('en');
  jest.clearAllMocks();
});

it('stores the token with the platform and the language', async () => {
  await registerForPush();
  await jest.runAllTimersAsync();
  expect(mergeDocument).toHaveBeenCalledWith('pushTokens', 'parent', {
    token: 'apns-token',
    platform: 'ios',
    language: 'en',
  });
});

it('stores nothing when the permission is denied', async () => {
  jest.mocked(getDeviceToken).mockResolvedValueOnce(null);
  await registerForPush();
  await jest.runAllTimersAsync();
  expect(mergeDocument).not.toHaveBeenCalled();
});

it('stores the new language when it changes', async () => {
  const stopPushHandling = startPushHandling();
  await jest.runAllTimersAsync();
  await i18next.changeLanguage('zh');
  await jest.runAllTimersAsync();
  stopPushHandling();
  expect(mergeDocument).toHaveBeenLastCalledWith(
    'pushTokens',
    'parent',
    expect.objectContaining({ language: 'zh' }),
  );
});

it('opens the link of a tapped notification', () => {
  const stopPushHandling = startPushHandling();
  jest.mocked(subscribeToNotificationLinks).mock.lastCall?.[0]('inksprout://task/task/ming');
  stopPushHandling();
  expect(openLink).toHaveBeenCalledWith('inksprout://task/task/ming');
});

it('deletes and revokes the token when unregistering', async () => {
  await unregisterPush();
  expect(deleteDocument).toHaveBeenCalledWith('pushTokens', 'parent');
  expect(revokeDeviceToken).toHaveBeenCalledTimes(1);
});

it('finishes unregistering while the delete is pending offline', async () => {
  jest.mocked(deleteDocument).mockReturnValueOnce(new Promise(() => {}));
  const result = unregisterPush();
  await jest.advanceTimersByTimeAsync(2000);
  await expect(result).resolves.toBeUndefined();
});
