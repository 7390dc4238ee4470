import AsyncStorage from '@react-native-async-storage/async-storage';
import { addEventListener, getInitialURL } from 'expo-linking';

import {
  clearStoredInvite,
  openLaunchLink,
  openLink,
  pendingLinkStore,
  startLinkMonitor,
} from './linkService';

jest.mock('expo-linking', () => ({ addEventListener: jest.fn(), getInitialURL: jest.fn() }));

async function restartApp(initialUrl = null) {
  pendingLinkStore.set(null);
  getInitialURL.mockResolvedValue(initialUrl);
  await openLaunchLink();
}

beforeEach(() => AsyncStorage.clear());

test('receives the invite link that launched the app', async () => {
  await restartApp('inksprout://join/ab3k7m');
  expect(pendingLinkStore.get()).toEqual({ kind: 'invite', code: 'AB3K7M' });
});

test('receives a link opened while the app is in the background', async () => {
  startLinkMonitor();
  const [, handleUrl] = addEventListener.mock.calls[0];
  handleUrl({ url: 'inksprout://task/task-1/student-1' });
  expect(pendingLinkStore.get()).toEqual({ kind: 'task', taskId: 'task-1', studentId: 'student-1' });
});

test('restores an unfinished invite after a restart', async () => {
  openLink('inksprout://join/AB3K7M');
  await restartApp();
  expect(pendingLinkStore.get()).toEqual({ kind: 'invite', code: 'AB3K7M' });
});

test('prefers the launch link to a stored invite', async () => {
  openLink('inksprout://join/AB3K7M');
  await restartApp('inksprout://join/ZZ9K7M');
  expect(pendingLinkStore.get()).toEqual({ kind: 'invite', code: 'ZZ9K7M' });
});

test('does not restore a cleared invite', async () => {
  openLink('inksprout://join/AB3K7M');
  clearStoredInvite();
  await restartApp();
  expect(pendingLinkStore.get()).toBeNull();
});

test('ignores a URL that is not an app link', async () => {
  await restartApp('inksprout://');
  expect(pendingLinkStore.get()).toBeNull();
});
