import {
  connectAuthEmulator,
  initializeAuth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
  type Auth,
} from 'firebase/auth';

import { getFirebase } from './app';
import { authPersistence } from './authPersistence';
import { convertFirebaseError } from './errors';

let auth: Auth | undefined;

function getAuthClient(): Auth {
  if (auth) return auth;
  const { app, settings } = getFirebase();
  auth = initializeAuth(app, { persistence: authPersistence });
  if (settings.emulators) {
    const { host, authPort } = settings.emulators;
    connectAuthEmulator(auth, `http://${host}:${authPort}`, { disableWarnings: true });
  }
  return auth;
}

export function subscribeToUserId(listener: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getAuthClient(), (user) => listener(user?.uid ?? null));
}

export async function signInWithToken(token: string): Promise<void> {
  try {
    await signInWithCustomToken(getAuthClient(), token);
  } catch (error) {
    throw convertFirebaseError(error);
  }
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getAuthClient());
}
