import { resetLocation } from '../device/links';
import { dismissNotifications } from '../device/notifications';
import { signOutOfFirebase } from '../firebase/auth';
import { stopAllListeners } from './liveStores';
import { clearMediaUrls } from './mediaService';
import { clearMirror } from './mirror';
import { unregisterPush } from './pushService';
import { getSignedInUserId, sessionStore } from './sessionService';

export async function signOut(): Promise<void> {
  await unregisterPush();
  await signOutOfFirebase();
}

/**
 * Clears this device's copies of server data when the session of `userId` ends, whether by `signOut` or by a
 * revoked token. Queued work stays, bound to its account.
 */
export function clearDataOnSessionEnd(userId: string): () => void {
  return sessionStore.subscribe(() => {
    if (getSignedInUserId() === userId) return;
    stopAllListeners();
    clearMediaUrls();
    resetLocation();
    void clearMirror();
    void dismissNotifications();
  });
}
