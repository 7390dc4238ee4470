import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import { subscribeToForeground } from './appState';

const listeners = new Set<() => void>();
let isConnected = true;

/** Ignores `isInternetReachable`: Android derives it from a probe that fails in mainland China. */
function applyNetworkState(state: NetworkState): void {
  const nextIsConnected = state.isConnected !== false;
  if (nextIsConnected === isConnected) return;
  isConnected = nextIsConnected;
  listeners.forEach((listener) => listener());
}

function refreshNetworkState(): void {
  void getNetworkStateAsync().then(applyNetworkState);
}

export function startNetworkMonitor(): void {
  addNetworkStateListener(applyNetworkState);
  // A suspended app receives no network events.
  subscribeToForeground(refreshNetworkState);
  refreshNetworkState();
}

export function isOnline(): boolean {
  return isConnected;
}

/** Calls `listener` whenever `isOnline()` changes. */
export function subscribeToNetwork(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}
