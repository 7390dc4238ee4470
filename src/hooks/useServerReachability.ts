import { useEffect } from 'react';

import { createStore } from '../services/store';
import { useStore } from './useStore';

/** Longer than a normal reconnection, so that returning to the app does not flash the offline banner. */
const UNREACHABLE_DELAY_MS = 5000;

const isReachableStore = createStore(true);

/** False when the phone has a network but the server does not answer. */
export function useIsServerReachable(): boolean {
  return useStore(isReachableStore);
}

/** Drives `useIsServerReachable` from a listener that is open for the whole session. */
export function useTrackServerReachability(isConfirmedByServer: boolean): void {
  useEffect(() => {
    if (isConfirmedByServer) return;
    const timer = setTimeout(() => isReachableStore.set(false), UNREACHABLE_DELAY_MS);
    return () => {
      clearTimeout(timer);
      isReachableStore.set(true);
    };
  }, [isConfirmedByServer]);
}
