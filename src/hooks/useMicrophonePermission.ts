import { useEffect, useState } from 'react';

import { subscribeToForeground } from '../device/appState';
import {
  getMicrophonePermission,
  requestMicrophonePermission,
  type MicrophonePermission,
} from '../device/recorder';

export interface MicrophoneAccess {
  isDenied: boolean;
  /** Prompts if the system still allows it. Resolves to whether the permission is granted. */
  requestAccess: () => Promise<boolean>;
}

/** Checks the permission on mount and on each return to the app, such as from the system settings. */
export function useMicrophonePermission(): MicrophoneAccess {
  const [permission, setPermission] = useState<MicrophonePermission>('undetermined');

  useEffect(() => {
    const refreshPermission = () => void getMicrophonePermission().then(setPermission);
    refreshPermission();
    return subscribeToForeground(refreshPermission);
  }, []);

  async function requestAccess(): Promise<boolean> {
    if (permission === 'granted') return true;
    const nextPermission = await requestMicrophonePermission();
    setPermission(nextPermission);
    return nextPermission === 'granted';
  }

  return { isDenied: permission === 'denied', requestAccess };
}
