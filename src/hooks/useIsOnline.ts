import { useSyncExternalStore } from 'react';

import { isOnline, subscribeToNetwork } from '../device/network';

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToNetwork, isOnline);
}
