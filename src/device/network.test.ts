import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { isOnline, startNetworkMonitor, subscribeToNetwork } from './network';

jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn(), getNetworkStateAsync: jest.fn() }));

async function startMonitor(initialState) {
  jest.clearAllMocks();
  getNetworkStateAsync.mockResolvedValue(initialState);
  startNetworkMonitor();
  await Promise.resolve();
  return {
    emitNetworkState: addNetworkStateListener.mock.calls[0][0],
    emitAppState: AppState.addEventListener.mock.calls[0][1],
  };
}

test('starts offline in airplane mode', async () => {
  await startMonitor({ isConnected: false });
  expect(isOnline()).toBe(false);
});

test('stays online when only the reachability probe fails', async () => {
  await startMonitor({ isConnected: true, isInternetReachable: false });
  expect(isOnline()).toBe(true);
});

test('notifies a subscriber once per change', async () => {
  const { emitNetworkState } = await startMonitor({ isConnected: true });
  const listener = jest.fn();
  subscribeToNetwork(listener);
  emitNetworkState({ isConnected: false });
  emitNetworkState({ isConnected: false });
  expect(listener).toHaveBeenCalledTimes(1);
});

test('reads the network state again on return to the foreground', async () => {
  const { emitAppState } = await startMonitor({ isConnected: false });
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  emitAppState('active');
  await Promise.resolve();
  expect(isOnline()).toBe(true);
});
