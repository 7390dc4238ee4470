import { signInWithToken, subscribeToUserId } from '../firebase/auth';
import { callFunction } from '../firebase/calls';
import { createStore } from './store';

export type Session =
  { status: 'loading' } | { status: 'signedOut' } | { status: 'signedIn'; userId: string };

export const sessionStore = createStore<Session>({ status: 'loading' });

export function startSessionMonitor(): void {
  subscribeToUserId((userId) =>
    sessionStore.set(userId === null ? { status: 'signedOut' } : { status: 'signedIn', userId }),
  );
}

export function getSignedInUserId(): string | null {
  const session = sessionStore.get();
  return session.status === 'signedIn' ? session.userId : null;
}

export async function requestSmsCode(phone: string): Promise<void> {
  await callFunction('requestCode', { phone });
}

export async function signInWithCode(phone: string, code: string): Promise<void> {
  const { token } = await callFunction('verifyCode', { phone, code });
  await signInWithToken(token);
}
